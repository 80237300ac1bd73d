import { powerModel } from '@pumpfoil/core/foils/power';
import { and, eq, type SQL, sql } from 'drizzle-orm';
import { users } from '../auth/tables.ts';
import type { Tx } from '../db/database.ts';
import { sessionFigures, sessions } from '../sessions/tables.ts';
import { foils } from './tables.ts';

// Stored power is kept right by whatever changes a session's result, its foil or the rider's weight, in the same
// transaction. Each `tx` here holds the rider's lock, so these changes cannot cross.

const setPower = (tx: Tx, where: SQL | undefined, powerW: SQL | null) =>
  tx
    .update(sessionFigures)
    .set({ powerW })
    .from(sessions)
    .where(and(eq(sessions.id, sessionFigures.sessionId), where));

/** One statement for each of the foils, however many sessions were ridden on it. */
async function recompute(tx: Tx, whichFoils: SQL, whichSessions?: SQL): Promise<void> {
  const found = await tx
    .select({ foil: foils, weightKg: users.riderWeightKg })
    .from(foils)
    .innerJoin(users, eq(users.id, foils.ownerId))
    .where(whichFoils);
  for (const { foil, weightKg } of found) {
    const model = weightKg === null ? null : powerModel(foil, weightKg);
    await setPower(
      tx,
      and(eq(sessions.foilId, foil.id), whichSessions),
      model &&
        sql`${model.friction} * ${sessionFigures.meanCubedSpeed} + ${model.induced} * ${sessionFigures.meanInverseSpeed}`,
    );
  }
}

export async function refreshSessionPower(tx: Tx, sessionId: string, foilId: string | null): Promise<void> {
  const isSession = eq(sessions.id, sessionId);
  await (foilId ? recompute(tx, eq(foils.id, foilId), isSession) : setPower(tx, isSession, null));
}

export const refreshFoilPower = (tx: Tx, foilId: string) => recompute(tx, eq(foils.id, foilId));

export const refreshRiderPower = (tx: Tx, userId: string) => recompute(tx, eq(foils.ownerId, userId));

export const clearFoilPower = (tx: Tx, foilId: string) => setPower(tx, eq(sessions.foilId, foilId), null);
