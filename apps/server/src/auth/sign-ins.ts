import { eq, type SQL } from 'drizzle-orm';
import { type Db, notify } from '../db/database.ts';
import { signIns } from './tables.ts';

/** Carries the id of each sign-in that has ended, so that every process can close the sockets opened with it. */
export const SIGN_IN_ENDED_CHANNEL = 'sign_in_ended';

function endWhere(db: Db, condition: SQL): Promise<void> {
  return db.transaction(async (tx) => {
    const ended = await tx.delete(signIns).where(condition).returning({ id: signIns.id });
    for (const { id } of ended) await notify(tx, SIGN_IN_ENDED_CHANNEL, id);
  });
}

/** Ends one device's token and its renewals. */
export const endSignIn = (db: Db, signInId: string) => endWhere(db, eq(signIns.id, signInId));

/** Ends the rider's tokens on every device. */
export const endAllSignIns = (db: Db, userId: string) => endWhere(db, eq(signIns.userId, userId));
