import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { deleteMe } from '@pumpfoil/core/api/account';
import { signOut } from '@pumpfoil/core/api/auth';
import { deleteMessage, listMessages } from '@pumpfoil/core/api/chat';
import { banRider, blockRider, unblockRider } from '@pumpfoil/core/api/moderation';
import { createSpot, deleteSpot } from '@pumpfoil/core/api/spots';
import { eq, sql } from 'drizzle-orm';
import { decodeJwt, SignJWT } from 'jose';
import { joinRoom, openSocket, say } from '../../test/chat.ts';
import { eventually } from '../../test/eventually.ts';
import { startTestServer } from '../../test/server.ts';
import { users } from '../auth/tables.ts';
import { notify } from '../db/database.ts';
import { readSecret } from '../secrets.ts';
import { MESSAGES_PER_MINUTE } from './routes.ts';
import { CHAT_CHANNEL } from './write.ts';

const server = await startTestServer();
after(() => server.stop());

async function createRoom() {
  const [first, second] = [await server.signIn(), await server.signIn()];
  const { id } = await first.call(createSpot, { body: { name: randomUUID(), lat: 47, lon: 8 } });
  const read = (rider, query = {}) => rider.call(listMessages, { params: { id }, query });
  return {
    id,
    first,
    second,
    read,
    texts: async (rider, query?) => (await read(rider, query)).items.map(({ text }) => text),
    join: ({ token }) => joinRoom(server.url, id, token),
    remove: (rider, messageId) => rider.call(deleteMessage, { params: { id, messageId } }),
  };
}

test('a message reaches its room alone, and its frame tells of its author no more than name and badge', async () => {
  const { id, first, second, join, read } = await createRoom();
  const elsewhere = await createRoom();
  await server.db
    .update(users)
    .set({ displayName: 'Rider A', badgeLevel: 2, riderWeightKg: 71.5, appleSub: 'apple-id' })
    .where(eq(users.id, first.user.id));
  const [here, there] = [await join(second), await elsewhere.join(second)];

  const sent = await say(first, id, '  Flat at the <b>dock</b>\0 🌊\n\n\n\nCome ');
  await say(first, elsewhere.id, 'Choppy');
  await here.hears('Flat at the <b>dock</b> 🌊\n\nCome');
  await there.hears('Choppy');

  const author = { id: first.user.id, displayName: 'Rider A', badgeLevel: 2 };
  const { text, sentAt } = sent;
  const message = { id: sent.id, spotId: id, userId: author.id, author, text, sentAt, position: 1, revision: 1 };
  // Whole frames, so a heart rate, note, weight, Apple id or coordinate would show.
  assert.deepEqual(
    here.frames.map((frame) => JSON.parse(frame)),
    [{ type: 'ready' }, { type: 'message', message: { ...message, removed: false } }],
  );
  assert.deepEqual(await read(second), { items: [sent], nextCursor: null });
});

test('racing and repeated sends give one order, live, in pages and in a catch-up', async () => {
  const { id, first, second, join, read, texts } = await createRoom();
  const listener = await join(first);
  const sends = Array.from({ length: 12 }, (_, n) => ({
    rider: n % 2 ? first : second,
    text: `${n}`,
    id: randomUUID(),
  }));
  await Promise.all([...sends, ...sends].map((send) => say(send.rider, id, send.text, send.id)));

  const paged = [];
  for (let cursor: string | null | undefined; cursor !== null; ) {
    const page = await read(first, { limit: 5, cursor });
    paged.unshift(...page.items.toReversed());
    cursor = page.nextCursor;
  }
  const order = paged.map(({ text }) => text);
  assert.deepEqual(order.toSorted(), sends.map(({ text }) => text).toSorted());
  await listener.hears(...order);
  const { nextCursor } = await read(first, { after: paged[3].revision, limit: 2 });
  assert.deepEqual(await texts(first, { after: nextCursor }), order.slice(6));
  await assert.rejects(say(first, id, 'Mine now', sends[0].id), { code: 'id_taken' });
});

test('deleting a message or an account shows live and in a catch-up, and a spot takes no chat with it', async () => {
  const { id, first, second, join, read, remove } = await createRoom();
  const regretted = await say(second, id, 'One');
  await say(second, id, 'Two');
  const { revision } = await say(second, id, 'Three');
  const [listener, own] = [await join(first), await join(second)];

  await assert.rejects(remove(first, regretted.id), { status: 404 });
  await remove(second, regretted.id);
  assert.equal((await say(second, id, 'One', regretted.id)).removed, true);
  await listener.hears('');
  const third = await server.signIn();
  await first.call(deleteSpot, { params: { id } });
  await second.call(deleteMe);
  assert.equal(await own.closed, '4401 unauthorized');
  await listener.hears('', '', '', '');

  const changes = (await read(third, { after: revision })).items;
  assert.deepEqual(changes, listener.messages.slice(1));
  assert.deepEqual(
    changes.map(({ position, userId, author, removed }) => [position, userId, author, removed]),
    [
      [1, null, null, true],
      [2, null, null, false],
      [3, null, null, false],
    ],
  );
  assert.deepEqual((await read(third)).items, changes.slice(1).toReversed());
});

test('bad messages and queries are refused with their reason', async () => {
  const { id, first, second, read, texts } = await createRoom();
  for (const text of ['', ' \n\u200b', 'x'.repeat(1001)]) await assert.rejects(say(first, id, text), { status: 400 });
  await assert.rejects(say(first, id, 'fuck you'), { code: 'abusive_text' });
  await assert.rejects(say(first, randomUUID(), 'Hello'), { status: 404 });
  for (const query of [{ cursor: 'x' }, { cursor: '1e12' }, { after: 2 ** 31 }, { after: 1, cursor: '1' }])
    await assert.rejects(read(first, query), { status: 400 });
  assert.deepEqual(await texts(first), []);

  for (let n = 0; n < MESSAGES_PER_MINUTE; n++) await say(second, id, 'wave '.repeat(200));
  await assert.rejects(say(second, id, 'One more'), { code: 'rate_limited' });
});

test('a block hides both ways, live and in history, and a ban closes the socket', async () => {
  const { id, first, second, join, texts } = await createRoom();
  const third = await server.signIn();
  const [blocker, blocked, bystander] = [await join(first), await join(second), await join(third)];
  const params = { id: second.user.id };
  await first.call(blockRider, { params });
  await say(first, id, 'First');
  await say(second, id, 'Second');
  await say(third, id, 'Third');
  await blocker.hears('First', 'Third');
  await blocked.hears('Second', 'Third');
  await bystander.hears('First', 'Second', 'Third');
  assert.deepEqual(await texts(first), ['Third', 'First']);
  assert.deepEqual(await texts(first, { after: 0 }), ['First', 'Third']);
  await first.call(unblockRider, { params });
  assert.deepEqual(await texts(first), ['Third', 'Second', 'First']);

  await server.staff.call(banRider, { params });
  assert.equal(await blocked.closed, '4403 banned');
  assert.equal(await openSocket(server.url, id, second.token).closed, '4403 banned');
  assert.deepEqual(await texts(first), ['Third', 'First']);
});

test('a socket needs a good token soon, and lasts no longer than that token', async () => {
  const { id, first, second, join } = await createRoom();
  const silent = openSocket(server.url, id);
  const shortLived = await new SignJWT(decodeJwt(first.token))
    .setProtectedHeader({ alg: 'HS256' })
    .setExpirationTime('5s')
    .sign(Buffer.from(readSecret(server.settings, 'tokenSecret')));
  const expiring = openSocket(server.url, id, shortLived);
  const leaving = await join(second);
  await second.call(signOut);
  await say(first, id, 'Riders only');

  for (const { closed } of [silent, expiring, leaving, openSocket(server.url, id, 'no token')])
    assert.equal(await closed, '4401 unauthorized');
  assert.deepEqual(silent.frames, []);
  for (const spotId of ['x', randomUUID()])
    assert.equal(await openSocket(server.url, spotId, first.token).closed, '4404 not_found');
});

test('a reader that has stalled is dropped, and the room goes on', async () => {
  const { id, first, second, join } = await createRoom();
  const [stalled, healthy] = [await join(first), await join(second)];
  stalled.socket.pause();
  // 18 MB, more than the system's socket buffers hold.
  const count = 6000;
  await server.db.execute(sql`insert into chat_rooms (spot_id, revision) values (${id}, ${count})`);
  await server.db.execute(sql`
    insert into messages (spot_id, text, sent_at, position, revision)
    select ${id}::uuid, repeat('波', 1000), now(), n, n from generate_series(1, ${count}::int) n`);
  await notify(server.db, CHAT_CHANNEL, id);

  await eventually(() => assert.equal(healthy.messages.length, count));
  stalled.socket.resume();
  assert.equal(await stalled.closed, '1006');
  assert.ok(stalled.messages.length < count);
});

test('a client that offers HTTP/2 still gets its answer', async () => {
  const { status } = await server.anonymous.wire('/health', { connection: 'Upgrade', upgrade: 'h2c' });
  assert.equal(status, 200);
});

test('a stopping server says so, and with the community off no socket is admitted', async () => {
  const { id, first, join, read } = await createRoom();
  const listener = await join(first);
  await server.restart({ PUMPFOIL_COMMUNITY_ENABLED: 'false' });
  assert.equal(await listener.closed, '1001 restarting');
  assert.equal(await openSocket(server.url, id, first.token).closed, '4403 community_disabled');
  await assert.rejects(read(first), { code: 'community_disabled' });
});
