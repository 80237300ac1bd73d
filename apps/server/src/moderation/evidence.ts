import type { Content, ContentKind } from '@pumpfoil/core/api/moderation';
import { and, eq } from 'drizzle-orm';
import { messages } from '../chat/tables.ts';
import type { Db } from '../db/database.ts';
import { foils } from '../foils/tables.ts';
import { notFound } from '../http/errors.ts';
import { readSharedSession } from '../sharing/read.ts';
import { requireSpot } from '../spots/access.ts';
import { visibleTo } from './visibility.ts';

/** What staff need to judge content, whatever becomes of it afterwards. */
interface Evidence {
  authorId: string | null;
  text: string;
}

type Reader = (db: Db, viewerId: string, id: string) => Promise<Evidence | undefined>;

const READERS: Record<ContentKind, Reader> = {
  async message(db, viewerId, id) {
    const [message] = await db
      .select()
      .from(messages)
      .where(and(eq(messages.id, id), eq(messages.removed, false), visibleTo(viewerId, messages.userId)));
    if (!message?.userId) return undefined;
    await requireSpot(db, viewerId, message.spotId);
    return { authorId: message.userId, text: message.text };
  },

  async spot(db, viewerId, id) {
    const { creatorId, name, lat, lon } = await requireSpot(db, viewerId, id);
    return { authorId: creatorId, text: `${name} (${lat.toFixed(5)}, ${lon.toFixed(5)})` };
  },

  async session(db, viewerId, id) {
    const { rider, startedAt, spotName, stats } = await readSharedSession(db, viewerId, id);
    const figures = `${stats.runCount} runs, ${Math.round(stats.foilDistM)} m on foil`;
    return { authorId: rider.id, text: `${startedAt} at ${spotName ?? 'no spot'}: ${figures}` };
  },

  async foil(db, viewerId, id) {
    const [foil] = await db
      .select({ authorId: foils.ownerId, text: foils.name })
      .from(foils)
      .where(and(eq(foils.id, id), eq(foils.shared, true), visibleTo(viewerId, foils.ownerId)));
    return foil;
  },
};

/** Content as this rider sees it now. What they cannot see does not exist. */
export async function readEvidence(db: Db, viewerId: string, { kind, id }: Content): Promise<Evidence> {
  const evidence = await READERS[kind](db, viewerId, id);
  if (!evidence) throw notFound(kind);
  return evidence;
}
