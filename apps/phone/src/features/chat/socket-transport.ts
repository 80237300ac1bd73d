import {
  type ChatMessage,
  chatSocket,
  frameSchema,
  HEARTBEAT_MS,
  type Hello,
  postMessage,
  REFUSAL_CLOSE_BASE,
} from '@pumpfoil/core/api/chat';
import type { ApiClient } from '../../api/client.ts';
import type { Clock } from '../sync/clock.ts';
import type { ChatTransport, TransportStatus } from './transport.ts';

const FIRST_DELAY_MS = 1000;
const LONGEST_DELAY_MS = 15_000;
const READY_WITHIN_MS = 10_000;
/** A network that vanishes closes nothing. Only the missing heartbeat tells. */
const SILENCE_MS = HEARTBEAT_MS + 10_000;

/** Doubles with each failure. The random half keeps a whole room from returning at once after a restart. */
const backoffMs = (failures: number) =>
  Math.min(FIRST_DELAY_MS * 2 ** failures, LONGEST_DELAY_MS) * (0.5 + Math.random() / 2);

/** Listens on the room's WebSocket. It sends by request, so that each message gets an answer or a reason. */
export function createSocketTransport(api: ApiClient, spotId: string, clock: Clock): ChatTransport {
  const params = { id: spotId };
  const messageListeners = new Set<(message: ChatMessage) => void>();
  const statusListeners = new Set<(status: TransportStatus) => void>();
  const report = (status: TransportStatus) => {
    for (const listener of statusListeners) listener(status);
  };

  function connect(): () => void {
    let socket: WebSocket | undefined;
    let cancelTimer: (() => void) | undefined;
    let failures = 0;

    function setTimer(delayMs: number, run: () => void): void {
      cancelTimer?.();
      cancelTimer = clock.after(delayMs, run);
    }

    function hangUp(): void {
      cancelTimer?.();
      if (!socket) return;
      socket.onopen = socket.onmessage = socket.onclose = null;
      socket.close();
    }

    function retry(status: TransportStatus = 'reconnecting'): void {
      hangUp();
      setTimer(backoffMs(failures++), dial);
      report(status);
    }

    function receive(text: string): void {
      setTimer(SILENCE_MS, retry);
      // A newer server may know more kinds of frame.
      const frame = frameSchema.safeParse(JSON.parse(text)).data;
      if (frame?.type === 'message') for (const listener of messageListeners) listener(frame.message);
      if (frame?.type !== 'ready') return;
      failures = 0;
      report('live');
    }

    /** Reads the token anew each time, since it may have been renewed. */
    function dial(): void {
      const { url, headers } = api.prepare(chatSocket, { params });
      const hello: Hello = { type: 'auth', token: headers.authorization.replace('Bearer ', '') };
      socket = new WebSocket(url.replace(/^http/, 'ws'));
      socket.onopen = () => socket?.send(JSON.stringify(hello));
      socket.onmessage = ({ data }) => receive(data);
      socket.onclose = ({ code = 0 }) => retry(code >= REFUSAL_CLOSE_BASE ? 'refused' : 'reconnecting');
      setTimer(READY_WITHIN_MS, retry);
    }

    dial();
    return hangUp;
  }

  return {
    connect,
    send: (body) => api.call(postMessage, { params, body }),
    onMessage: (listener) => void messageListeners.add(listener),
    onStatus: (listener) => void statusListeners.add(listener),
  };
}
