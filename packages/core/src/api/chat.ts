import { v4 } from 'uuid';
import { z } from 'zod';
import { endpoint, idParams, idSchema, pageOf, pageQuery } from './endpoint.ts';
import { publicRiderSchema } from './sharing.ts';
import { typedText } from './text.ts';

export const MAX_MESSAGE_LENGTH = 1000;

export const messageSchema = z.object({
  id: idSchema,
  spotId: idSchema,
  /** Null, like `author`, once the account is gone. The text is then empty. */
  userId: idSchema.nullable(),
  author: publicRiderSchema.nullable(),
  text: z.string(),
  sentAt: z.iso.datetime(),
  /** Its place in the room, which never changes. */
  position: z.int(),
  /** The number, counted per room, of the last change to it. Of two copies, the higher one is the newer. */
  revision: z.int(),
  /** Deleted by its author or by staff. The text is then empty. */
  removed: z.boolean(),
});
export type ChatMessage = z.infer<typeof messageSchema>;

const messageQuery = pageQuery
  .extend({
    /** A revision. The answer is then what has changed since, oldest first, and `nextCursor` is the next `after`. */
    after: z.coerce.number<number>().pipe(z.int32().min(0)).optional(),
  })
  .refine(({ after, cursor }) => after === undefined || cursor === undefined, 'give either after or cursor');
export type MessageQuery = z.infer<typeof messageQuery>;

const messagePageSchema = pageOf(messageSchema);
export type MessagePage = z.infer<typeof messagePageSchema>;

export const listMessages = endpoint({
  method: 'GET',
  path: '/spots/:id/messages',
  summary: "A spot's chat, newest first; or, with after, its changes since that revision",
  community: true,
  params: idParams,
  query: messageQuery,
  response: messagePageSchema,
});

/** Characters that draw nothing do not make a message. */
export const messageTextSchema = typedText()
  .overwrite((text) => (/[^\s\p{Cc}\p{DI}]/u.test(text) ? text.replace(/\n(\s*\n)+/g, '\n\n') : ''))
  .min(1)
  .max(MAX_MESSAGE_LENGTH);

const newMessageSchema = z.object({ id: idSchema.optional(), text: messageTextSchema });
export type NewMessage = z.infer<typeof newMessageSchema>;

/** From 16 random bytes, which a browser gives even on plain HTTP, unlike `randomUUID`. */
export const messageIdOf = (random: Uint8Array): string => v4({ random });

export const postMessage = endpoint({
  method: 'POST',
  path: '/spots/:id/messages',
  summary: 'Send a message; sent again with the same id, it is not doubled',
  community: true,
  params: idParams,
  body: newMessageSchema,
  response: messageSchema,
});

export const deleteMessage = endpoint({
  method: 'DELETE',
  path: '/spots/:id/messages/:messageId',
  summary: "Delete one's own message",
  community: true,
  params: idParams.extend({ messageId: idSchema }),
  response: messageSchema,
});

/** The WebSocket on which a room's changes arrive. */
export const chatSocket = endpoint({
  method: 'GET',
  path: '/spots/:id/chat',
  summary: "A spot's chat, live",
  params: idParams,
});

/** The one frame that a client sends, first thing. A URL would carry the token into the logs of proxies. */
export const helloSchema = z.object({ type: z.literal('auth'), token: z.string() });
export type Hello = z.infer<typeof helloSchema>;

export const frameSchema = z.discriminatedUnion('type', [
  /** Every later change will arrive here. Fetch the earlier ones now. */
  z.object({ type: z.literal('ready') }),
  z.object({ type: z.literal('message'), message: messageSchema }),
  /** Scripts cannot see the protocol's own pings. */
  z.object({ type: z.literal('heartbeat') }),
]);
export type Frame = z.infer<typeof frameSchema>;

/** Under the 60 s after which common proxies drop a silent connection. */
export const HEARTBEAT_MS = 25_000;

/** A refused socket closes with this plus the HTTP status, and with the error's code as the reason. */
export const REFUSAL_CLOSE_BASE = 4000;
