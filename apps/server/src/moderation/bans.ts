import type { PublicRider } from '@pumpfoil/core/api/sharing';
import { and, desc, eq, isNotNull, sql } from 'drizzle-orm';
import { users } from '../auth/tables.ts';
import { type Db, notify, type Tx } from '../db/database.ts';
import { notFound } from '../http/errors.ts';
import { publicRiderColumns } from '../sharing/read.ts';
import { isOnMap } from '../spots/access.ts';
import { spots } from '../spots/tables.ts';

/** Carries the id of a rider who was just banned, so that every process closes their sockets. */
export const BAN_CHANNEL = 'rider_banned';

/** The rider stays signed in, and keeps everything of their own. Their content is hidden, not erased. */
export function ban(db: Db, riderId: string): Promise<PublicRider> {
  return db.transaction(async (tx) => {
    const [rider] = await tx
      .update(users)
      .set({ bannedAt: sql`coalesce(${users.bannedAt}, now())` })
      .where(eq(users.id, riderId))
      .returning(publicRiderColumns);
    if (!rider) throw notFound('rider');
    await notify(tx, BAN_CHANNEL, riderId);
    return rider;
  });
}

export async function unban(db: Db, riderId: string): Promise<PublicRider> {
  const [rider] = await db
    .update(users)
    .set({ bannedAt: null })
    .where(eq(users.id, riderId))
    .returning(publicRiderColumns);
  if (!rider) throw notFound('rider');
  return rider;
}

export async function readBans(db: Db) {
  const rows = await db
    .select({ ...publicRiderColumns, bannedAt: users.bannedAt })
    .from(users)
    .where(isNotNull(users.bannedAt))
    .orderBy(desc(users.bannedAt));
  return rows.flatMap(({ bannedAt, ...rider }) => (bannedAt ? { ...rider, bannedAt: bannedAt.toISOString() } : []));
}

/** Before an account is deleted: the spots that its ban hides would otherwise return to the map, without a creator. */
export async function dropHiddenSpots(tx: Tx, riderId: string): Promise<void> {
  await tx.delete(spots).where(and(eq(spots.creatorId, riderId), eq(spots.retired, false), sql`not ${isOnMap}`));
}
