import { and, eq } from 'drizzle-orm';
import type { Db } from '../db/database.ts';
import { notFound } from '../http/errors.ts';
import { type SessionRow, sessions } from './tables.ts';

/** The condition that every query for one of a rider's own sessions starts from. */
export const ownSession = (userId: string, id: string) => and(eq(sessions.id, id), eq(sessions.userId, userId));

export async function requireOwnSession(db: Db, userId: string, id: string): Promise<SessionRow> {
  const [session] = await db.select().from(sessions).where(ownSession(userId, id));
  if (!session) throw notFound('session');
  return session;
}
