import { once } from 'node:events';
import type { WebSocket } from '@fastify/websocket';
import { type Frame, HEARTBEAT_MS, helloSchema, REFUSAL_CLOSE_BASE } from '@pumpfoil/core/api/chat';
import { type HttpError, unauthorized } from '../http/errors.ts';

const HELLO_WITHIN_MS = 5000;
/** Room for one full batch of the longest messages. A reader further behind catches up over HTTP. */
const MAX_BUFFERED_BYTES = 1_000_000;
/** How long a peer has to answer our close. */
const FAREWELL_MS = 1000;
const INTERNAL_ERROR = 1011;

export const encode = (frame: Frame): Buffer => Buffer.from(JSON.stringify(frame));
const HEARTBEAT = encode({ type: 'heartbeat' });

/** The token in a socket's first frame. Anything else, or silence, is refused. */
export async function readToken(socket: WebSocket): Promise<string> {
  try {
    const [data] = await once(socket, 'message', { signal: AbortSignal.timeout(HELLO_WITHIN_MS) });
    return helloSchema.parse(JSON.parse(String(data))).token;
  } catch {
    throw unauthorized();
  }
}

export function send(socket: WebSocket, frame: Buffer): void {
  if (socket.bufferedAmount > MAX_BUFFERED_BYTES) socket.terminate();
  else socket.send(frame, { binary: false });
}

export function close(socket: WebSocket, code: number, reason: string): void {
  socket.close(code, reason);
  setTimeout(() => socket.terminate(), FAREWELL_MS).unref();
}

export const closeOnFailure = (socket: WebSocket) => close(socket, INTERNAL_ERROR, 'internal');

export const refuse = (socket: WebSocket, { status, code }: HttpError) =>
  close(socket, REFUSAL_CLOSE_BASE + status, code);

/** Until the socket closes: sends heartbeats, drops a peer that has missed one, and closes when the token expires. */
export function keepAlive(socket: WebSocket, expiresAtMs: number): void {
  let answered = true;
  let timer: NodeJS.Timeout;

  function waitForNextBeat(): void {
    const leftMs = expiresAtMs - Date.now();
    timer =
      leftMs > HEARTBEAT_MS
        ? setTimeout(beat, HEARTBEAT_MS)
        : setTimeout(() => refuse(socket, unauthorized()), Math.max(0, leftMs));
  }

  function beat(): void {
    if (!answered) {
      socket.terminate();
      return;
    }
    answered = false;
    socket.ping();
    send(socket, HEARTBEAT);
    waitForNextBeat();
  }

  socket.on('pong', () => {
    answered = true;
  });
  socket.once('close', () => clearTimeout(timer));
  waitForNextBeat();
}
