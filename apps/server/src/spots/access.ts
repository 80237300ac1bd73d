import type { Spot } from '@pumpfoil/core/api/spots';
import { and, eq, sql } from 'drizzle-orm';
import type { Db } from '../db/database.ts';
import { notFound } from '../http/errors.ts';
import { notBanned } from '../moderation/visibility.ts';
import { sessions } from '../sessions/tables.ts';
import { type SpotRow, spots } from './tables.ts';

/** A ban takes a rider's spots away, except those that others ride at. */
const survivesBans = sql`(${notBanned(spots.creatorId)} or exists (
  select from ${sessions} where ${sessions.spotId} = ${spots.id} and ${sessions.userId} <> ${spots.creatorId}))`;

/** The condition for a spot that can be found, and that sessions can come to. */
export const isOnMap = and(eq(spots.retired, false), survivesBans);

/** The endpoint's schema drops the columns that are not part of an answer. */
export const toSpot = (row: SpotRow): Spot => ({ ...row, createdAt: row.createdAt.toISOString() });

/** A spot whose page and chat this rider may open. A retired one is gone only for its creator. */
export async function requireSpot(db: Db, riderId: string, id: string): Promise<SpotRow> {
  const [spot] = await db
    .select()
    .from(spots)
    .where(and(eq(spots.id, id), survivesBans));
  if (!spot || (spot.retired && spot.creatorId === riderId)) throw notFound('spot');
  return spot;
}
