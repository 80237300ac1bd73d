import type { ChatMessage, MessagePage, MessageQuery } from '@pumpfoil/core/api/chat';
import { and, desc, eq, gt, lt, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import { users } from '../auth/tables.ts';
import type { Db } from '../db/database.ts';
import { invalidRequest } from '../http/errors.ts';
import { notBanned, ridersBlockedWith, visibleTo } from '../moderation/visibility.ts';
import { publicRiderColumns } from '../sharing/read.ts';
import { chatRooms, messages } from './tables.ts';

/** All that leaves the server of a message. Socket frames pass no schema, so each column is named. */
const messageColumns = {
  id: messages.id,
  spotId: messages.spotId,
  userId: messages.userId,
  author: publicRiderColumns,
  text: messages.text,
  sentAt: messages.sentAt,
  position: messages.position,
  revision: messages.revision,
  removed: messages.removed,
};

const byAuthor = eq(users.id, messages.userId);

const selectMessages = (db: Db, ...conditions: (SQL | undefined)[]) =>
  db
    .select(messageColumns)
    .from(messages)
    .leftJoin(users, byAuthor)
    .where(and(...conditions));

const toMessage = (row: Omit<ChatMessage, 'sentAt'> & { sentAt: Date }): ChatMessage => ({
  ...row,
  sentAt: row.sentAt.toISOString(),
});

export async function readMessage(db: Db, id: string): Promise<ChatMessage | undefined> {
  const [row] = await selectMessages(db, eq(messages.id, id));
  return row && toMessage(row);
}

const positionSchema = z.coerce.number().pipe(z.int32());

function before(cursor: string | undefined): SQL | undefined {
  if (cursor === undefined) return undefined;
  const position = positionSchema.safeParse(cursor);
  if (!position.success) throw invalidRequest('cursor: expected the nextCursor of an earlier page');
  return lt(messages.position, position.data);
}

export async function readMessages(
  db: Db,
  viewerId: string,
  spotId: string,
  { after, cursor, limit }: MessageQuery,
): Promise<MessagePage> {
  const inView = and(eq(messages.spotId, spotId), visibleTo(viewerId, messages.userId));
  const query =
    after === undefined
      ? selectMessages(db, inView, eq(messages.removed, false), before(cursor)).orderBy(desc(messages.position))
      : selectMessages(db, inView, gt(messages.revision, after)).orderBy(messages.revision);
  const rows = await query.limit(limit + 1);
  const items = rows.slice(0, limit).map(toMessage);
  if (rows.length <= limit) return { items, nextCursor: null };
  const last = items[limit - 1];
  return { items, nextCursor: String(after === undefined ? last.position : last.revision) };
}

export async function readRevision(db: Db, spotId: string): Promise<number> {
  const [room] = await db.select().from(chatRooms).where(eq(chatRooms.spotId, spotId));
  return room?.revision ?? 0;
}

/** A room's changes for all its listeners at once, each with the riders who must not get it. */
export async function readChanges(db: Db, spotId: string, after: number, limit: number) {
  const rows = await db
    .select({ ...messageColumns, hiddenFrom: ridersBlockedWith(messages.userId) })
    .from(messages)
    .leftJoin(users, byAuthor)
    .where(and(eq(messages.spotId, spotId), gt(messages.revision, after), notBanned(messages.userId)))
    .orderBy(messages.revision)
    .limit(limit);
  return rows.map(({ hiddenFrom, ...row }) => ({ message: toMessage(row), hiddenFrom: new Set(hiddenFrom) }));
}
