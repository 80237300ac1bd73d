import type { Content, ContentKind } from '@pumpfoil/core/api/moderation';
import { and, eq } from 'drizzle-orm';
import { withRiderLock } from '../auth/riders.ts';
import { removeMessage } from '../chat/write.ts';
import type { Db, Tx } from '../db/database.ts';
import { foils } from '../foils/tables.ts';
import { notFound } from '../http/errors.ts';
import { sessions } from '../sessions/tables.ts';
import { refreshBestsOf } from '../sharing/bests.ts';
import { foldName } from '../spots/names.ts';
import { spots } from '../spots/tables.ts';
import { removals, reports } from './tables.ts';

const forbidSharing = (tx: Tx, userId: string, contentId: string) =>
  tx.insert(removals).values({ userId, contentId }).onConflictDoNothing();

/** Other riders' sessions and chat there remain, under a rough position in place of the name. */
async function takeDownSpot(db: Db, id: string): Promise<void> {
  const [spot] = await db.select().from(spots).where(eq(spots.id, id));
  if (!spot) throw notFound('spot');
  const name = `${spot.lat.toFixed(1)}, ${spot.lon.toFixed(1)}`;
  await db
    .update(spots)
    .set({ name, foldedName: foldName(name), retired: true, creatorId: null })
    .where(eq(spots.id, id));
}

async function takeDownSession(db: Db, id: string): Promise<void> {
  const [found] = await db.select({ userId: sessions.userId }).from(sessions).where(eq(sessions.id, id));
  if (!found) throw notFound('session');
  await withRiderLock(db, found.userId, async (tx) => {
    const [session] = await tx.update(sessions).set({ shared: false }).where(eq(sessions.id, id)).returning();
    if (session) await refreshBestsOf(tx, { ...session, shared: true });
    await forbidSharing(tx, found.userId, id);
  });
}

async function takeDownFoil(db: Db, id: string): Promise<void> {
  const [foil] = await db.select().from(foils).where(eq(foils.id, id));
  if (!foil) throw notFound('foil');
  const { ownerId } = foil;
  if (!ownerId) {
    await db.delete(foils).where(eq(foils.id, id));
    return;
  }
  await withRiderLock(db, ownerId, async (tx) => {
    await tx.update(foils).set({ shared: false }).where(eq(foils.id, id));
    await forbidSharing(tx, ownerId, id);
  });
}

const TAKE_DOWN: Record<ContentKind, (db: Db, id: string) => Promise<unknown>> = {
  message: removeMessage,
  spot: takeDownSpot,
  session: takeDownSession,
  foil: takeDownFoil,
};

/** Takes content out of the community and closes its reports. A rider keeps their session or foil, in private. */
export async function takeDown(db: Db, { kind, id }: Content): Promise<void> {
  await TAKE_DOWN[kind](db, id);
  await db.delete(reports).where(and(eq(reports.kind, kind), eq(reports.contentId, id)));
}
