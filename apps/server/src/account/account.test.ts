import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { deleteMe, receiveAppleNotification } from '@pumpfoil/core/api/account';
import { signInWithApple } from '@pumpfoil/core/api/auth';
import { deleteSession, listSessions } from '@pumpfoil/core/api/sessions';
import { getMe, patchMe } from '@pumpfoil/core/api/user';
import { decodeSessionFile } from '@pumpfoil/core/recording/session-file';
import { eq, sql } from 'drizzle-orm';
import { generateKeyPair } from 'jose';
import { readAllRows } from '../../test/all-rows.ts';
import { startApple } from '../../test/apple.ts';
import { createClient } from '../../test/client.ts';
import { eventually } from '../../test/eventually.ts';
import { ride } from '../../test/rides.ts';
import { startTestServer } from '../../test/server.ts';
import { users } from '../auth/tables.ts';
import { feedback } from '../feedback/tables.ts';
import { sessionFigures } from '../sessions/tables.ts';

const apple = await startApple();
const server = await startTestServer({ env: apple.env });
after(() => Promise.all([server.stop(), apple.stop()]));

const SIGNED_OUT = { status: 401, code: 'unauthorized' };

async function signIn(sub = randomUUID()) {
  const body = await apple.credential(sub);
  const { token, user } = await server.anonymous.call(signInWithApple, { body });
  return { ...createClient(server.url, token), sub, user, refreshToken: `refresh-${body.authorizationCode}` };
}
const exists = async ({ user }) => (await server.db.$count(users, eq(users.id, user.id))) === 1;
const notify = async (claims, signer) =>
  server.anonymous.call(receiveAppleNotification, { body: { payload: await apple.sign(claims, signer) } });

test('an abusive name and an impossible weight are refused', async () => {
  const rider = await signIn();
  await assert.rejects(rider.call(patchMe, { body: { displayName: 'fuck you' } }), { code: 'abusive_text' });
  await assert.rejects(rider.call(patchMe, { body: { riderWeightKg: 7 } }), { status: 400, message: /riderWeightKg/ });
  assert.deepEqual(await rider.call(getMe), rider.user);
});

test('the export has every recording in full and every row of a long list, but no credential', async () => {
  const rider = await signIn();
  const rides = [ride({ durationS: 600 }), ride({ startedAt: '2026-06-02T09:00:00.000Z' }, { accel: [], hr: [] })];
  const sessions = [await rider.addSession(rides[0].bytes), await rider.addSession(rides[1].bytes)];
  const texts = Array.from({ length: 1001 }, (_, index) => `"Zürich" \\ ${index}\n🌊`);
  await server.db.insert(feedback).values(texts.map((text) => ({ userId: rider.user.id, text })));

  const response = await rider.fetch('/me/export');
  assert.match(response.headers.get('content-disposition'), /^attachment; filename="pumpfoil-export-[\d-]+\.json"$/);
  const text = await response.text();
  const exported = JSON.parse(text);
  assert.ok(!text.includes(rider.refreshToken));
  assert.partialDeepStrictEqual(exported.user, { ...rider.user, appleSub: rider.sub });
  assert.deepEqual(exported.feedback.map((row) => row.text).sort(), texts.toSorted());
  for (const [index, { bytes }] of rides.entries()) {
    const { recording, ...session } = exported.sessions[index];
    const { id, analysis, track } = sessions[index];
    assert.deepEqual([session.id, session.analysis, session.track], [id, analysis, track]);
    const accel = recording.accel.map(({ samples, ...timing }) => ({
      ...timing,
      samplesMg: Int16Array.from(samples.flat(), (g) => Math.round(g * 1000)),
    }));
    const { accel: originalAccel, ...header } = decodeSessionFile(bytes);
    assert.deepEqual({ ...recording, accel }, { ...JSON.parse(JSON.stringify(header)), accel: originalAccel });
  }
});

test('a stalled export holds up nobody, and leaves out a session that is deleted meanwhile', async () => {
  const rider = await signIn();
  // Far more text than the sockets' buffers hold, so that the export waits within the first session.
  const samplesMg = new Int16Array(3 * 50_000).fill(-1234);
  const accel = Array.from({ length: 40 }, (_, index) => ({ tStart: index * 1_000_000, rateHz: 50, samplesMg }));
  const long = ride({}, { accel, endedAt: '2026-06-01T21:00:00.000Z' });
  const later = ride({ startedAt: '2026-06-02T09:00:00.000Z' });
  await rider.upload(long.bytes);
  await rider.upload(later.bytes);
  const response = await rider.fetch('/me/export', { headers: { 'accept-encoding': 'identity' } });

  await (await signIn()).addSession(ride().bytes);
  await rider.call(deleteSession, { params: { id: later.id } });
  const { sessions } = await response.json();
  assert.deepEqual(
    sessions.map(({ id, recording }) => [id, recording.accel.length]),
    [[long.id, accel.length]],
  );
});

test("deleting ends every device's token and revokes Apple's, and the next sign-in starts afresh", async () => {
  const phone = await signIn();
  const tablet = await signIn(phone.sub);
  await phone.addSession(ride().bytes);
  await phone.call(deleteMe);
  for (const device of [phone, tablet]) await assert.rejects(device.call(getMe), SIGNED_OUT);
  assert.ok(apple.state.revoked.includes(tablet.refreshToken));

  const again = await signIn(phone.sub);
  assert.notEqual(again.user.id, phone.user.id);
  assert.deepEqual((await again.call(listSessions)).items, []);
});

test('the account goes although Apple is down', async (t) => {
  const rider = await signIn();
  apple.state.down = true;
  t.after(() => (apple.state.down = false));
  await rider.call(deleteMe);
  assert.equal(await exists(rider), false);
});

test('uploads and analyses that race the deletion leave nothing behind', async () => {
  const rider = await signIn();
  const rides = Array.from({ length: 8 }, () => ride({ durationS: 600 }));
  const uploads = rides.map(({ bytes }) => rider.upload(bytes).catch((refusal) => refusal));
  await Promise.race(uploads);
  await rider.call(deleteMe);
  for (const { status } of await Promise.all(uploads)) assert.ok(['analyzing', 401].includes(status), String(status));

  await server.restart();
  const everything = JSON.stringify(await readAllRows(server.db));
  for (const id of [rider.user.id, ...rides.map((each) => each.id)]) assert.ok(!everything.includes(id));
});

test("other riders' reanalysis goes on when the waiting one was a deleted rider's", async () => {
  const [leaving, staying] = [await signIn(), await signIn()];
  const { id } = await leaving.addSession(ride().bytes);
  await staying.addSession(ride().bytes);
  const isTheirs = eq(sessionFigures.userId, staying.user.id);
  await server.db.update(sessionFigures).set({ method: 'earlier' }).where(isTheirs);
  // Not due yet, so that it is certain to be waiting.
  await server.db.execute(sql`
    insert into pgboss.job (name, data, start_after)
    values ('reanalysis', jsonb_build_object('sessionId', ${id}::text), now() + interval '1 day')`);
  await leaving.call(deleteMe);
  const isOutdated = eq(sessionFigures.method, 'earlier');
  await eventually(async () => assert.equal(await server.db.$count(sessionFigures, isOutdated), 0));
});

test("Apple's consent-revoked ends the tokens and erases nothing", async () => {
  const [rider, other] = [await signIn(), await signIn()];
  await notify({ events: JSON.stringify({ type: 'email-disabled', sub: rider.sub }) });
  await rider.call(getMe);
  await notify({ events: JSON.stringify({ type: 'consent-revoked', sub: rider.sub }) });
  await assert.rejects(rider.call(getMe), SIGNED_OUT);
  await other.call(getMe);
  assert.deepEqual((await signIn(rider.sub)).user, rider.user);
});

test("Apple's word of a deleted account erases it, under either name, in either form, and twice", async () => {
  for (const [type, write] of [
    ['account-delete', JSON.stringify],
    ['account-deleted', (event) => event],
  ]) {
    const rider = await signIn();
    const claims = { events: write({ type, sub: rider.sub }) };
    await notify(claims);
    assert.equal(await exists(rider), false);
    await notify(claims);
  }
});

test('a notification that is not from Apple, not for this app, expired or without an event changes nothing', async () => {
  const rider = await signIn();
  const events = { type: 'account-deleted', sub: rider.sub };
  await assert.rejects(notify({ events }, { key: (await generateKeyPair('RS256')).privateKey }), { status: 401 });
  await assert.rejects(notify({ events, aud: 'org.example.other' }), { status: 401 });
  await assert.rejects(notify({ events, exp: 1 }), { status: 401 });
  await assert.rejects(notify({ sub: rider.sub }), { status: 400 });
  await assert.rejects(notify({ events: '{' }), { status: 400 });
  await rider.call(getMe);
});
