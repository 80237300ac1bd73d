import { MAX_DISPLAY_NAME_LENGTH, type User } from '@pumpfoil/core/api/user';
import { eq } from 'drizzle-orm';
import type { Db, Tx } from '../db/database.ts';
import { unauthorized } from '../http/errors.ts';
import { type Rider, users } from './tables.ts';

/** For riders who withhold their name from Apple, until they choose one. */
export const DEFAULT_DISPLAY_NAME = 'Rider';

/** A name that the rider did not type here is shortened rather than refused. */
export const fitDisplayName = (name: string) =>
  name
    .slice(0, MAX_DISPLAY_NAME_LENGTH)
    .replace(/\p{Surrogate}$/u, '')
    .trim();

export function toUser({ id, displayName, units, riderWeightKg, badgeLevel, createdAt }: Rider): User {
  return { id, displayName, units, riderWeightKg, badgeLevel, createdAt: createdAt.toISOString() };
}

/**
 * A transaction that holds the rider's row, and so runs after or before every other one of that rider, in whichever
 * process. Every write to a rider's figures, or to anything that they derive from, goes through here.
 */
export function withRiderLock<Result>(
  db: Db,
  userId: string,
  work: (tx: Tx, rider: Rider) => Promise<Result>,
): Promise<Result> {
  return db.transaction(async (tx) => {
    // Unlike a full update lock, this one lets rows that merely refer to the rider be inserted meanwhile.
    const [rider] = await tx.select().from(users).where(eq(users.id, userId)).for('no key update');
    if (!rider) throw unauthorized();
    return work(tx, rider);
  });
}
