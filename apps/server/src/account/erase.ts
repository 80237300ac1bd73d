import { eq } from 'drizzle-orm';
import { endAllSignIns } from '../auth/sign-ins.ts';
import { type Rider, users } from '../auth/tables.ts';
import { disownMessages } from '../chat/write.ts';
import { forgetHitsOf } from '../db/rate-limit-store.ts';
import { releaseSharedFoils } from '../foils/edit.ts';
import { dropHiddenSpots } from '../moderation/bans.ts';
import type { Services } from '../services.ts';
import { removeJobsOfDeletedSessions } from '../sessions/orphaned-jobs.ts';

/**
 * Erases a rider in one transaction, and gives the account as it was, unless it had gone already. Most rows follow
 * the rider's by their foreign keys.
 */
export function eraseAccount({ db, jobs }: Services<'db' | 'jobs'>, userId: string): Promise<Rider | undefined> {
  return db.transaction(async (tx) => {
    // Stronger than `withRiderLock`: no row that refers to the rider, such as a message, can be added from here on.
    const [rider] = await tx.select().from(users).where(eq(users.id, userId)).for('update');
    if (!rider) return undefined;
    await endAllSignIns(tx, userId);
    await disownMessages(tx, userId);
    await dropHiddenSpots(tx, userId);
    await releaseSharedFoils(tx, userId);
    await tx.delete(users).where(eq(users.id, userId));
    await removeJobsOfDeletedSessions(tx, jobs);
    await forgetHitsOf(tx, userId);
    return rider;
  });
}
