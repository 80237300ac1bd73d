import assert from 'node:assert/strict';
import { once } from 'node:events';
import { test } from 'node:test';
import { HEARTBEAT_MS } from '@pumpfoil/core/api/chat';
import { WebSocket, WebSocketServer } from 'ws';
import { keepAlive } from './connection.ts';

test('a peer gets heartbeats while it answers them, and is dropped once it has missed one', async (t) => {
  const server = new WebSocketServer({ host: '127.0.0.1', port: 0 });
  t.after(() => server.close());
  await once(server, 'listening');
  const peer = new WebSocket(`ws://127.0.0.1:${server.address().port}`, { autoPong: false });
  const [[socket]] = await Promise.all([once(server, 'connection'), once(peer, 'open')]);
  t.mock.timers.enable({ apis: ['setTimeout'] });
  keepAlive(socket, Number.POSITIVE_INFINITY);

  async function beat() {
    t.mock.timers.tick(HEARTBEAT_MS);
    assert.equal(String(await once(peer, 'message').then(([data]) => data)), '{"type":"heartbeat"}');
  }
  await beat();
  peer.pong();
  await once(socket, 'pong');
  await beat();
  t.mock.timers.tick(HEARTBEAT_MS);
  assert.equal((await once(peer, 'close'))[0], 1006);
});
