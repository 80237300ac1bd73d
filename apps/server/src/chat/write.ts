import { randomUUID } from 'node:crypto';
import type { ChatMessage, NewMessage } from '@pumpfoil/core/api/chat';
import { and, eq, sql } from 'drizzle-orm';
import { users } from '../auth/tables.ts';
import { type Db, notify, type Tx } from '../db/database.ts';
import { HttpError, notFound, unauthorized } from '../http/errors.ts';
import { spots } from '../spots/tables.ts';
import { readMessage } from './read.ts';
import { chatRooms, messages } from './tables.ts';

/** Carries the id of a spot whose chat has changed. */
export const CHAT_CHANNEL = 'chat_changed';

/** Takes the room's next `count` revisions and gives the last. The room hears of them on commit. */
async function takeRevisions(tx: Tx, spotId: string, count: number): Promise<number> {
  const [{ revision }] = await tx
    .insert(chatRooms)
    .values({ spotId, revision: count })
    .onConflictDoUpdate({ target: chatRooms.spotId, set: { revision: sql`${chatRooms.revision} + ${count}` } })
    .returning();
  await notify(tx, CHAT_CHANNEL, spotId);
  return revision;
}

/** Deleting a rider or a spot locks it and then the room, so a new message must take its locks in that order too. */
async function holdRiderAndSpot(tx: Tx, userId: string, spotId: string): Promise<void> {
  const [rider] = await tx.select({ id: users.id }).from(users).where(eq(users.id, userId)).for('key share');
  if (!rider) throw unauthorized();
  const [spot] = await tx.select({ id: spots.id }).from(spots).where(eq(spots.id, spotId)).for('key share');
  if (!spot) throw notFound('spot');
}

/** An id that the rider has already sent to this room gives that message. */
export async function addMessage(
  db: Db,
  userId: string,
  spotId: string,
  { id = randomUUID(), text }: NewMessage,
): Promise<ChatMessage> {
  await db.transaction(async (tx) => {
    await holdRiderAndSpot(tx, userId, spotId);
    const revision = await takeRevisions(tx, spotId, 1);
    // Unlike now(), this clock is read after the wait for the room, so times rise with positions.
    const sentAt = sql`clock_timestamp()`;
    await tx
      .insert(messages)
      .values({ id, spotId, userId, text, sentAt, position: revision, revision })
      .onConflictDoNothing({ target: messages.id });
  });
  const message = await readMessage(db, id);
  if (message?.userId === userId && message.spotId === spotId) return message;
  throw new HttpError(409, 'id_taken', 'Another message has this id.');
}

/** Erases a message's text and tells its room. The caller has checked who may. */
export function removeMessage(db: Db, id: string): Promise<ChatMessage> {
  return db.transaction(async (tx) => {
    const message = await readMessage(tx, id);
    if (!message) throw notFound('message');
    if (message.removed) return message;
    const change = { text: '', removed: true, revision: await takeRevisions(tx, message.spotId, 1) };
    await tx.update(messages).set(change).where(eq(messages.id, id));
    return { ...message, ...change };
  });
}

/** Leaves a rider's messages empty and without an author, and tells their rooms. Hold the rider's row `for update`. */
export async function disownMessages(tx: Tx, userId: string): Promise<void> {
  const rooms = await tx
    .select({ spotId: messages.spotId, count: sql`count(*)`.mapWith(Number) })
    .from(messages)
    .where(eq(messages.userId, userId))
    .groupBy(messages.spotId)
    .orderBy(messages.spotId);
  for (const { spotId, count } of rooms) {
    const earlier = (await takeRevisions(tx, spotId, count)) - count;
    const numbered = tx
      .select({ id: messages.id, number: sql`row_number() over (order by ${messages.position})`.as('number') })
      .from(messages)
      .where(and(eq(messages.userId, userId), eq(messages.spotId, spotId)))
      .as('numbered');
    await tx
      .update(messages)
      .set({ text: '', userId: null, revision: sql`${earlier} + ${numbered.number}` })
      .from(numbered)
      .where(eq(messages.id, numbered.id));
  }
}
