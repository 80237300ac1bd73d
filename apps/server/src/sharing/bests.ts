import { LEADERBOARD_METRICS } from '@pumpfoil/core/api/sharing';
import { and, eq } from 'drizzle-orm';
import type { Tx } from '../db/database.ts';
import { type SessionRow, sessions } from '../sessions/tables.ts';
import { ALL_TIME, sharedFigures, spotBests } from './tables.ts';

/** The calendar year where the session was ridden. */
function yearOf({ startedAt, timeZone }: Pick<SessionRow, 'startedAt' | 'timeZone'>): number {
  return Number(startedAt.toLocaleDateString('en', { year: 'numeric', timeZone: timeZone ?? 'UTC' }));
}

/** Call it, holding the rider's lock, after any change to their shared sessions at this spot. */
export async function refreshBests(tx: Tx, userId: string, spotId: string): Promise<void> {
  const candidates = await tx
    .select({ id: sessions.id, startedAt: sessions.startedAt, timeZone: sessions.timeZone, stats: sharedFigures.stats })
    .from(sessions)
    .innerJoin(sharedFigures, eq(sharedFigures.sessionId, sessions.id))
    .where(
      and(
        eq(sessions.userId, userId),
        eq(sessions.spotId, spotId),
        eq(sessions.shared, true),
        eq(sessions.simulated, false),
      ),
    )
    .orderBy(sessions.startedAt, sessions.id);

  const bests = new Map<string, typeof spotBests.$inferInsert>();
  for (const session of candidates) {
    for (const year of [ALL_TIME, yearOf(session)]) {
      for (const metric of LEADERBOARD_METRICS) {
        const key = `${metric} ${year}`;
        const value = session.stats[metric] ?? 0;
        if (value <= (bests.get(key)?.value ?? 0)) continue;
        bests.set(key, { userId, spotId, metric, year, value, sessionId: session.id });
      }
    }
  }
  await tx.delete(spotBests).where(and(eq(spotBests.userId, userId), eq(spotBests.spotId, spotId)));
  if (bests.size > 0) await tx.insert(spotBests).values([...bests.values()]);
}

type Placed = Pick<SessionRow, 'userId' | 'spotId' | 'shared'>;

/** Keeps the leaderboards in step with a changed session. Give it as it was, as it is, or both. */
export async function refreshBestsOf(tx: Tx, ...states: Placed[]): Promise<void> {
  const spotIds = new Set(states.flatMap(({ shared, spotId }) => (shared && spotId ? spotId : [])));
  for (const spotId of spotIds) await refreshBests(tx, states[0].userId, spotId);
}
