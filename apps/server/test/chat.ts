import assert from 'node:assert/strict';
import { once } from 'node:events';
import { type ChatMessage, chatSocket, postMessage } from '@pumpfoil/core/api/chat';
import WebSocket from 'ws';
import type { createClient } from './client.ts';
import { eventually } from './eventually.ts';

export const say = (client: ReturnType<typeof createClient>, spotId: string, text: string, id?: string) =>
  client.call(postMessage, { params: { id: spotId }, body: { text, id } });

/** A socket that records what it gets. Without a token it stays silent. */
export function openSocket(serverUrl: string, spotId: string, token?: string) {
  const socket = new WebSocket(serverUrl.replace('http', 'ws') + chatSocket.path.replace(':id', spotId));
  const frames: string[] = [];
  const messages: ChatMessage[] = [];
  const ready = Promise.withResolvers<void>();
  socket.on('open', () => token && socket.send(JSON.stringify({ type: 'auth', token })));
  socket.on('message', (data) => {
    const frame = JSON.parse(String(data));
    frames.push(String(data));
    if (frame.type === 'ready') ready.resolve();
    if (frame.type === 'message') messages.push(frame.message);
  });
  return {
    socket,
    frames,
    messages,
    ready: ready.promise,
    /** Such as "4401 unauthorized". */
    closed: once(socket, 'close').then(([code, reason]) => `${code} ${reason}`.trim()),
    /** Waits until exactly these texts have come. */
    hears: (...texts: string[]) =>
      eventually(() =>
        assert.deepEqual(
          messages.map(({ text }) => text),
          texts,
        ),
      ),
  };
}

export async function joinRoom(serverUrl: string, spotId: string, token: string) {
  const listener = openSocket(serverUrl, spotId, token);
  assert.equal(await Promise.race([listener.ready, listener.closed]), undefined);
  return listener;
}
