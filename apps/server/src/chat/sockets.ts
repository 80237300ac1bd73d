import type { IncomingMessage } from 'node:http';
import websocket, { type WebSocket } from '@fastify/websocket';
import { chatSocket } from '@pumpfoil/core/api/chat';
import type { FastifyInstance } from 'fastify';
import { decodeJwt } from 'jose';
import { SIGN_IN_ENDED_CHANNEL } from '../auth/sign-ins.ts';
import type { Tokens } from '../auth/tokens.ts';
import { requireCommunity } from '../http/community.ts';
import { HttpError, notFound } from '../http/errors.ts';
import { requireUnbanned } from '../moderation/access.ts';
import { BAN_CHANNEL } from '../moderation/bans.ts';
import type { Services } from '../services.ts';
import { requireSpot } from '../spots/access.ts';
import { close, closeOnFailure, keepAlive, readToken, refuse } from './connection.ts';
import { createRooms } from './rooms.ts';
import { CHAT_CHANNEL } from './write.ts';

const MAX_HELLO_BYTES = 4096;
const GOING_AWAY = 1001;

interface Guest {
  socket: WebSocket;
  token: string;
  riderId: string;
  signInId: string;
}

/** Some HTTP clients offer to upgrade every request to HTTP/2. Those must stay ordinary requests. */
export const asksForSocket = ({ headers }: IncomingMessage) => headers.upgrade?.toLowerCase() === 'websocket';

/** Decides who may listen to a room, and for how long. */
export async function serveChatSockets(
  app: FastifyInstance,
  services: Services<'db' | 'listen' | 'log' | 'settings'>,
  tokens: Tokens,
): Promise<void> {
  const { db, listen, log, settings } = services;
  const rooms = createRooms(services);
  const guests = new Set<Guest>();

  const authorise = async (token: string) => requireUnbanned((await tokens.verify(token)).rider);

  async function admit(socket: WebSocket, params: unknown): Promise<void> {
    requireCommunity(settings);
    const spotId = chatSocket.params.safeParse(params).data?.id;
    if (!spotId) throw notFound('spot');
    const token = await readToken(socket);
    const { rider, signInId } = await tokens.verify(token);
    if (socket.readyState !== socket.OPEN) return;

    const guest = { socket, token, riderId: rider.id, signInId };
    guests.add(guest);
    socket.once('close', () => guests.delete(guest));
    // Only now can a sign-out or a ban find this socket. One that came a moment ago shows in this second look.
    await authorise(token);
    await requireSpot(db, rider.id, spotId);
    if (socket.readyState !== socket.OPEN) return;
    keepAlive(socket, Number(decodeJwt(token).exp) * 1000);
    rooms.join(spotId, socket, rider.id);
  }

  const turnAway = (socket: WebSocket) => (err: unknown) => {
    if (err instanceof HttpError) return refuse(socket, err);
    log.error({ err }, 'a chat socket could not be authorised');
    closeOnFailure(socket);
  };

  function recheck(isConcerned: (guest: Guest) => boolean): void {
    for (const guest of guests) if (isConcerned(guest)) authorise(guest.token).catch(turnAway(guest.socket));
  }
  const recheckAll = () => recheck(() => true);

  await listen(CHAT_CHANNEL, rooms.changed, rooms.refreshAll);
  await listen(SIGN_IN_ENDED_CHANNEL, (id) => recheck(({ signInId }) => signInId === id), recheckAll);
  await listen(BAN_CHANNEL, (id) => recheck(({ riderId }) => riderId === id), recheckAll);

  await app.register(websocket, {
    options: { maxPayload: MAX_HELLO_BYTES },
    errorHandler: (_brokenFrame, socket) => socket.terminate(),
    async preClose() {
      app.websocketServer.close();
      for (const socket of app.websocketServer.clients) close(socket, GOING_AWAY, 'restarting');
    },
  });
  app.get(chatSocket.path, { websocket: true }, (socket, { params }) => admit(socket, params).catch(turnAway(socket)));
}
