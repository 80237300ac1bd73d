import assert from 'node:assert/strict';
import { EventEmitter, once } from 'node:events';
import { test } from 'node:test';
import { signOut } from '@pumpfoil/core/api/auth';
import { createSpot } from '@pumpfoil/core/api/spots';
import { startTestServer } from '../../../../server/test/server.ts';
import { createApiClient } from '../../api/client.ts';
import { createSocketTransport } from './socket-transport.ts';

test('the socket returns after silence, backs off while refused, and takes up a new token', async (t) => {
  const server = await startTestServer();
  t.after(() => server.stop());
  let rider = await server.signIn();
  const { id } = await rider.call(createSpot, { body: { name: 'Dock', lat: 47, lon: 8 } });
  const api = createApiClient({ baseUrl: server.url, credentials: { token: () => rider.token } });
  let timer: { delayMs: number; run(): void } | undefined;
  const transport = createSocketTransport(api, id, {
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

  assert.equal(await statusAfter(() => rider.call(signOut)), 'refused');
  for (const longestMs of [1000, 2000, 4000, 8000, 15_000, 15_000]) {
    assert.ok(timer.delayMs >= longestMs / 2 && timer.delayMs <= longestMs);
    assert.equal(await statusAfter(runTimer), 'refused');
  }
  rider = await server.signIn();
  assert.equal(await statusAfter(runTimer), 'live');
  disconnect();
  assert.equal(timer, undefined);
});
