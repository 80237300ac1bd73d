import assert from 'node:assert/strict';
import { test } from 'node:test';
import { signOut } from '@pumpfoil/core/api/auth';
import { listMessages } from '@pumpfoil/core/api/chat';
import { banRider } from '@pumpfoil/core/api/moderation';
import { createSpot } from '@pumpfoil/core/api/spots';
import { MESSAGES_PER_MINUTE } from '../../src/chat/routes.ts';
import { joinRoom, say } from '../chat.ts';
import { createClient } from '../client.ts';
import { createCluster } from '../cluster.ts';
import { createPostgresDatabase, runSql } from '../database.ts';
import { startPostgres } from '../postgres.ts';

test('two API processes hold one chat', async (t) => {
  const postgres = await startPostgres();
  const database = await createPostgresDatabase(postgres.url);
  const cluster = createCluster(t, database);
  t.after(postgres.stop);
  const [east, west] = await Promise.all([cluster.start('api'), cluster.start('api')]);
  const [first, second, third, fourth] = await Promise.all([east, west, east, west].map(cluster.signIn));
  const { id } = await first.at(east).call(createSpot, { body: { name: 'Dock', lat: 47, lon: 8 } });

  await t.test('with one order and one rate limit', async () => {
    const listeners = [await joinRoom(east.url, id, second.token), await joinRoom(west.url, id, second.token)];
    const sends = await Promise.allSettled(
      Array.from({ length: MESSAGES_PER_MINUTE + 2 }, (_, n) => say(first.at(n % 2 ? east : west), id, `${n}`)),
    );
    assert.deepEqual(
      sends.flatMap((send) => (send.status === 'rejected' ? [send.reason.code] : [])),
      ['rate_limited', 'rate_limited'],
    );
    const { items } = await second.at(west).call(listMessages, { params: { id }, query: { after: 0, limit: 200 } });
    assert.equal(items.length, MESSAGES_PER_MINUTE);
    for (const listener of listeners) await listener.hears(...items.map(({ text }) => text));
  });

  await t.test('which catches up on messages and sign-outs after its LISTEN connections drop', async () => {
    const [staying, leaving] = [await joinRoom(west.url, id, second.token), await joinRoom(west.url, id, fourth.token)];
    await runSql(database, "select pg_terminate_backend(pid) from pg_stat_activity where query like 'listen %'");
    await Promise.all([say(second.at(east), id, 'In the gap'), fourth.at(east).call(signOut)]);
    await staying.hears('In the gap');
    assert.equal(await leaving.closed, '4401 unauthorized');
  });

  await t.test('where a sign-out or a ban through one closes the sockets of the other', async () => {
    const [leaving, banned] = [await joinRoom(west.url, id, first.token), await joinRoom(west.url, id, third.token)];
    await first.at(east).call(signOut);
    const staff = createClient(east.url, cluster.environment.PUMPFOIL_STAFF_SECRET);
    await staff.call(banRider, { params: { id: third.user.id } });
    assert.deepEqual([await leaving.closed, await banned.closed], ['4401 unauthorized', '4403 banned']);
  });

  await t.test('and SIGTERM closes its sockets cleanly, without waiting for a stalled one', async () => {
    const [listener, stalled] = [
      await joinRoom(west.url, id, second.token),
      await joinRoom(west.url, id, second.token),
    ];
    stalled.socket.pause();
    assert.deepEqual(await west.end('SIGTERM'), [0, null]);
    assert.equal(await listener.closed, '1001 restarting');
    stalled.socket.terminate();
  });
});
