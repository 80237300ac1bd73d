import type { Spot } from '@pumpfoil/core/api/spots';
import { eq } from 'drizzle-orm';
import type { Db } from '../db/database.ts';
import { notFound } from '../http/errors.ts';
import { type SpotRow, spots } from './tables.ts';

/** The condition for a spot that can be found, and that sessions can come to. */
export const isOnMap = eq(spots.retired, false);

/** The endpoint's schema drops the columns that are not part of an answer. */
export const toSpot = (row: SpotRow): Spot => ({ ...row, createdAt: row.createdAt.toISOString() });

/** A spot whose page and chat this rider may open. A retired one is gone only for its creator. */
export async function requireSpot(db: Db, riderId: string, id: string): Promise<SpotRow> {
  const [spot] = await db.select().from(spots).where(eq(spots.id, id));
  if (!spot || (spot.retired && spot.creatorId === riderId)) throw notFound('spot');
  return spot;
}
