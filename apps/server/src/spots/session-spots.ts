import { SPOT_RADIUS_M } from '@pumpfoil/core/api/spots';
import type { Position } from '@pumpfoil/core/geo';
import { and, eq, isNull, type SQL, sql } from 'drizzle-orm';
import type { Tx } from '../db/database.ts';
import { notFound } from '../http/errors.ts';
import { sessions } from '../sessions/tables.ts';
import { isOnMap } from './access.ts';
import { distanceFrom, within } from './geography.ts';
import { type SpotRow, spots } from './tables.ts';

/** The lock keeps the spot from being deleted until the session that takes it is stored. */
const holdSpots = (tx: Tx, where: SQL | undefined) =>
  tx.select({ id: spots.id }).from(spots).where(and(isOnMap, where)).for('key share');

/** For a session that the rider moves to a spot. */
export async function requireSpotOnMap(tx: Tx, id: string): Promise<void> {
  const [spot] = await holdSpots(tx, eq(spots.id, id));
  if (!spot) throw notFound('spot');
}

/** Gives a session the nearest spot in reach, unless it has one. */
export async function takeNearestSpot(tx: Tx, sessionId: string, place: Position): Promise<void> {
  const [nearest] = await holdSpots(tx, within(spots, place, SPOT_RADIUS_M))
    .orderBy(distanceFrom(spots, place))
    .limit(1);
  if (!nearest) return;
  await tx
    .update(sessions)
    .set({ spotId: nearest.id })
    .where(and(eq(sessions.id, sessionId), isNull(sessions.spotId)));
}

/** Gives a spot to those of a rider's sessions there that have none. */
export async function fillInSpot(tx: Tx, userId: string, spot: SpotRow): Promise<void> {
  await tx
    .update(sessions)
    .set({ spotId: spot.id })
    .where(and(eq(sessions.userId, userId), isNull(sessions.spotId), within(sessions, spot, SPOT_RADIUS_M)));
}

/** A column for any query on sessions. */
export const spotNameColumn = sql<
  string | null
>`(select ${spots.name} from ${spots} where ${spots.id} = ${sessions.spotId})`;
