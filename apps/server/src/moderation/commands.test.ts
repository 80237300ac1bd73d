import assert from 'node:assert/strict';
import { once } from 'node:events';
import { test } from 'node:test';
import { listMessages, postMessage } from '@pumpfoil/core/api/chat';
import { reportContent } from '@pumpfoil/core/api/moderation';
import { patchMe } from '@pumpfoil/core/api/user';
import { createCluster } from '../../test/cluster.ts';
import { createTestDatabase } from '../../test/database.ts';
import { addSpot } from '../../test/poster.ts';

test('staff read, dismiss, remove, ban and unban on the command line', async (t) => {
  const database = await createTestDatabase();
  const cluster = createCluster(t, database);
  const first = await cluster.start('all');
  // With PostgreSQL, the commands reach another process than the riders do.
  if (database.databaseUrl) await cluster.start('api');
  const staff = async (...args) => (await cluster.run('staff', ...args)).stdout;
  const [author, reporter] = [await cluster.signIn(first), await cluster.signIn(first)];

  const spot = await addSpot(author.at(first));
  const params = { id: spot.id };
  await author.at(first).call(patchMe, { body: { displayName: 'Rider \u202eA' } });
  const text = 'Buy now\u001b[2J\u009b\rgone\nspot forged';
  const message = await author.at(first).call(postMessage, { params, body: { text } });
  await reporter.at(first).call(reportContent, { body: { kind: 'spot', id: spot.id } });
  await reporter.at(first).call(reportContent, { body: { kind: 'message', id: message.id, reason: 'spam' } });

  const listed = await staff('reports');
  assert.match(
    listed,
    new RegExp(`spam  from rider ${reporter.user.id}\nmessage ${message.id}  by rider ${author.user.id}`),
  );
  assert.ok(listed.includes('  | Buy now\\u001b[2J\\u009b\\u000dgone\n  | spot forged\n'), listed);
  assert.doesNotMatch(listed.replaceAll('\n', ''), /[\p{Control}\p{Bidi_Control}]/u);

  const [, spotReport] = /report (\S+) {2}other/.exec(listed);
  await Promise.all([staff('dismiss', spotReport), staff('remove', 'message', message.id)]);
  assert.deepEqual((await author.at(first).call(listMessages, { params })).items, []);
  assert.equal(await staff('reports'), 'No open reports.\n');
  await assert.rejects(staff('dismiss', spotReport), { code: 1, stderr: 'pumpfoil: There is no such report.\n' });

  const socket = new WebSocket(`${first.url.replace('http', 'ws')}/spots/${spot.id}/chat`);
  await once(socket, 'open');
  socket.send(JSON.stringify({ type: 'auth', token: author.token }));
  await once(socket, 'message');
  const closed = once(socket, 'close');
  assert.match(await staff('ban', author.user.id), /^Rider .*A is banned\.\n$/);
  assert.equal((await closed)[0].reason, 'banned');
  await assert.rejects(author.at(first).call(listMessages, { params }), { code: 'banned' });
  assert.match(await staff('bans'), new RegExp(`rider ${author.user.id}`));

  await staff('unban', author.user.id);
  await author.at(first).call(postMessage, { params, body: { text: 'Sorry' } });
});
