import { and, eq } from 'drizzle-orm';
import type { Rider } from '../auth/tables.ts';
import type { Db } from '../db/database.ts';
import { HttpError } from '../http/errors.ts';
import { removals } from './tables.ts';

export function requireUnbanned({ bannedAt }: Pick<Rider, 'bannedAt'>): void {
  if (bannedAt) throw new HttpError(403, 'banned', 'Staff have closed the community to this account.');
}

/** For a session or foil that the rider is about to share. Call it holding the rider's lock. */
export async function requireShareable(db: Db, rider: Rider, contentId: string): Promise<void> {
  requireUnbanned(rider);
  if (await db.$count(removals, and(eq(removals.userId, rider.id), eq(removals.contentId, contentId)))) {
    throw new HttpError(403, 'content_removed', 'Staff took this out of the community, so it cannot be shared again.');
  }
}
