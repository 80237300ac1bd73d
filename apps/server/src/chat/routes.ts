import { deleteMessage, listMessages, postMessage } from '@pumpfoil/core/api/chat';
import { notFound } from '../http/errors.ts';
import { createRateLimit } from '../http/rate-limit.ts';
import type { Route } from '../http/route.ts';
import { requireCivil } from '../moderation/filter.ts';
import type { Services } from '../services.ts';
import { requireSpot } from '../spots/access.ts';
import { readMessage, readMessages } from './read.ts';
import { addMessage, removeMessage } from './write.ts';

/** More than anybody types, over all rooms together. */
export const MESSAGES_PER_MINUTE = 30;

export function chatRoutes(route: Route, { db }: Services<'db'>): void {
  const limit = createRateLimit(db, { name: 'chat', max: MESSAGES_PER_MINUTE, windowMs: 60_000 });

  route(listMessages, async ({ rider, params, query }) => {
    await requireSpot(db, rider.id, params.id);
    return readMessages(db, rider.id, params.id, query);
  });

  route(postMessage, async ({ rider, params, body }) => {
    await limit.spend(rider.id);
    await requireSpot(db, rider.id, params.id);
    requireCivil(body.text);
    return addMessage(db, rider.id, params.id, body);
  });

  route(deleteMessage, async ({ rider, params }) => {
    const message = await readMessage(db, params.messageId);
    if (message?.userId !== rider.id || message.spotId !== params.id) throw notFound('message');
    return removeMessage(db, message.id);
  });
}
