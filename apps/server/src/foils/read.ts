import { and, desc, eq, isNotNull, max, sql } from 'drizzle-orm';
import type { Db } from '../db/database.ts';
import { notFound } from '../http/errors.ts';
import { sessions } from '../sessions/tables.ts';
import { type FoilRow, foils } from './tables.ts';

/** By the time of the ride, so that putting an old session right does not change what the next one takes. */
const lastUsedAt = (db: Db) =>
  sql`(${db
    .select({ startedAt: max(sessions.startedAt) })
    .from(sessions)
    .where(eq(sessions.foilId, foils.id))})`;

const lastUsedFirst = (db: Db) => [sql`${lastUsedAt(db)} desc nulls last`, desc(foils.createdAt)];

export const listOwnFoils = (db: Db, userId: string): Promise<FoilRow[]> =>
  db
    .select()
    .from(foils)
    .where(eq(foils.ownerId, userId))
    .orderBy(...lastUsedFirst(db));

/** A column's value for a new session: the foil of the rider's latest session that has one. */
export const lastUsedFoilId = (db: Db, userId: string) =>
  sql<string | null>`(${db
    .select({ id: foils.id })
    .from(foils)
    .where(and(eq(foils.ownerId, userId), isNotNull(lastUsedAt(db))))
    .orderBy(...lastUsedFirst(db))
    .limit(1)})`;

export async function requireOwnFoil(db: Db, userId: string, id: string): Promise<FoilRow> {
  const [foil] = await db
    .select()
    .from(foils)
    .where(and(eq(foils.id, id), eq(foils.ownerId, userId)));
  if (!foil) throw notFound('foil');
  return foil;
}
