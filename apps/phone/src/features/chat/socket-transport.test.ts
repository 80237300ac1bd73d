import assert from 'node:assert/strict';
import { EventEmitter, once } from 'node:events';
import { test } from 'node:test';
import { WebSocketServer } from 'ws';
import { createApiClient } from '../../api/client.ts';
import { createSocketTransport } from './socket-transport.ts';

test('the socket returns after silence, backs off while refused, and takes up a new token', async (t) => {
  let token = 'good';
  const server = new WebSocketServer({ host: '127.0.0.1', port: 0, path: '/spots/dock/chat' });
  t.after(() => server.close());
  server.on('connection', async (socket) => {
    const hello = JSON.parse((await once(socket, 'message'))[0]);
    if (hello.token === 'good') socket.send('{"type":"ready"}');
    else socket.close(4401);
  });
  await once(server, 'listening');
  const baseUrl = `http://127.0.0.1:${server.address().port}`;
  const api = createApiClient({ baseUrl, credentials: { token: () => token } });
  let timer: { delayMs: number; run(): void } | undefined;
  const transport = createSocketTransport(api, 'dock', {
    after(delayMs, run) {
      timer = { delayMs, run };
      return () => {
        timer = undefined;
      };
    },
  });
  const events = new EventEmitter();
  transport.onStatus((status) => events.emit('status', status));
  const statusAfter = async (act) => (await Promise.all([once(events, 'status'), act()]))[0][0];
  const runTimer = () => timer.run();

  let disconnect: () => void;
  assert.equal(await statusAfter(() => (disconnect = transport.connect())), 'live');
  assert.equal(await statusAfter(runTimer), 'reconnecting');
  assert.equal(await statusAfter(runTimer), 'live');

  token = 'expired';
  assert.equal(await statusAfter(runTimer), 'reconnecting');
  for (const longestMs of [1000, 2000, 4000, 8000, 15_000, 15_000]) {
    assert.ok(timer.delayMs >= longestMs / 2 && timer.delayMs <= longestMs);
    assert.equal(await statusAfter(runTimer), 'refused');
  }
  token = 'good';
  assert.equal(await statusAfter(runTimer), 'live');
  disconnect();
  assert.equal(timer, undefined);
});
