import { type NewSpot, TWIN_RADIUS_M } from '@pumpfoil/core/api/spots';
import { and, eq, ne, sql } from 'drizzle-orm';
import { withRiderLock } from '../auth/riders.ts';
import { chatRooms, messages } from '../chat/tables.ts';
import type { Db, Tx } from '../db/database.ts';
import { HttpError } from '../http/errors.ts';
import { requireCivil } from '../moderation/filter.ts';
import { sessions } from '../sessions/tables.ts';
import { refreshBests } from '../sharing/bests.ts';
import { isOnMap, requireSpot } from './access.ts';
import { within } from './geography.ts';
import { foldName } from './names.ts';
import { fillInSpot } from './session-spots.ts';
import { type SpotRow, spots } from './tables.ts';

function named(name: string) {
  requireCivil(name);
  return { name, foldedName: foldName(name) };
}

/** A request that is sent again, or by two riders on one dock, gives the same spot. */
async function findOrInsert(tx: Tx, creatorId: string, { name, ...position }: NewSpot): Promise<SpotRow> {
  const values = { ...named(name), ...position, creatorId };
  await tx.execute(sql`select pg_advisory_xact_lock(hashtext(${`spot ${values.foldedName}`}))`);
  const [twin] = await tx
    .select()
    .from(spots)
    .where(and(isOnMap, eq(spots.foldedName, values.foldedName), within(spots, position, TWIN_RADIUS_M)))
    .for('key share');
  return twin ?? (await tx.insert(spots).values(values).returning())[0];
}

export function addSpot(db: Db, riderId: string, wanted: NewSpot): Promise<SpotRow> {
  return withRiderLock(db, riderId, async (tx) => {
    const spot = await findOrInsert(tx, riderId, wanted);
    await fillInSpot(tx, riderId, spot);
    await refreshBests(tx, riderId, spot.id);
    return spot;
  });
}

/** Until the transaction ends, no session can come to the spot. */
async function lockOwnSpot(tx: Tx, riderId: string, id: string): Promise<SpotRow> {
  await tx.select({ id: spots.id }).from(spots).where(eq(spots.id, id)).for('update');
  const spot = await requireSpot(tx, riderId, id);
  if (spot.creatorId !== riderId) throw new HttpError(403, 'not_creator', "Only a spot's creator can change it.");
  return spot;
}

export function renameSpot(db: Db, riderId: string, id: string, name: string): Promise<SpotRow> {
  return db.transaction(async (tx) => {
    const spot = await lockOwnSpot(tx, riderId, id);
    await tx.update(spots).set(named(name)).where(eq(spots.id, id));
    return { ...spot, name };
  });
}

async function isUsedByOthers(tx: Tx, creatorId: string, id: string): Promise<boolean> {
  // Waits for a message that is being written, and holds back the next.
  await tx.select().from(chatRooms).where(eq(chatRooms.spotId, id)).for('update');
  const ridden = and(eq(sessions.spotId, id), ne(sessions.userId, creatorId));
  const written = and(eq(messages.spotId, id), ne(messages.userId, creatorId), eq(messages.removed, false));
  return (await tx.$count(sessions, ridden)) > 0 || (await tx.$count(messages, written)) > 0;
}

/** The creator's sessions lose the spot. If other riders have used it, it stays for them, off the map. */
export function removeSpot(db: Db, riderId: string, id: string): Promise<void> {
  return withRiderLock(db, riderId, async (tx) => {
    await lockOwnSpot(tx, riderId, id);
    await tx
      .update(sessions)
      .set({ spotId: null })
      .where(and(eq(sessions.userId, riderId), eq(sessions.spotId, id)));
    await refreshBests(tx, riderId, id);
    if (await isUsedByOthers(tx, riderId, id)) await tx.update(spots).set({ retired: true }).where(eq(spots.id, id));
    else await tx.delete(spots).where(eq(spots.id, id));
  });
}
