import assert from 'node:assert/strict';
import { once } from 'node:events';
import { request } from 'node:http';
import { json } from 'node:stream/consumers';
import { after, test } from 'node:test';
import { analyse } from '@pumpfoil/core/analysis/analyse';
import { deleteSession, getSession, listSessions, patchSession } from '@pumpfoil/core/api/sessions';
import { MAX_RECORDING_BYTES } from '@pumpfoil/core/recording/recording';
import { eq } from 'drizzle-orm';
import { fileForm } from '../../test/client.ts';
import { ride } from '../../test/rides.ts';
import { startTestServer } from '../../test/server.ts';
import { sessionAnalyses, sessionFigures, sessionRecordings } from './tables.ts';

const UPLOADS_PER_HOUR = 15;
const server = await startTestServer({ env: { PUMPFOIL_UPLOADS_PER_HOUR: String(UPLOADS_PER_HOUR) } });
after(() => server.stop());

const storedFile = async (rider, id) => (await rider.fetch(`/sessions/${id}/file`)).bytes();

test('acceptance 2: an upload is analysed by itself, to the result that core gives', async () => {
  const rider = await server.signIn();
  const { id, bytes, recording } = ride({}, { timeZone: 'Europe/Zurich' });
  assert.deepEqual(await rider.upload(bytes), { id, status: 'analyzing' });
  const { status, timeZone, stats, rawDistanceM, analysis, track, outline } = await rider.analysed(id);
  assert.deepEqual([status, timeZone], ['analyzed', 'Europe/Zurich']);
  assert.ok(stats.foilDistM > 0 && stats.pumpCount > 0);
  assert.deepEqual({ rawDistanceM, analysis, track, outline }, JSON.parse(JSON.stringify(analyse(recording))));
  assert.deepEqual(await storedFile(rider, id), bytes);
});

test('acceptance 11: a session without heart rate is analysed, and has none', async () => {
  const { status, stats } = await (await server.signIn()).addSession(ride({ heartRate: false }).bytes);
  assert.deepEqual([status, stats.avgHr, stats.maxHr], ['analyzed', null, null]);
});

test('a session without a single fix, from an unknown time zone, is kept', async () => {
  const { bytes } = ride({}, { points: [], timeZone: 'Lake\0Side' });
  const { status, stats, timeZone } = await (await server.signIn()).addSession(bytes);
  assert.deepEqual([status, stats.runCount, timeZone], ['analyzed', 0, null]);
});

test('repeats succeed and give one session, also when they race', async () => {
  const rider = await server.signIn();
  const { id, bytes } = ride();
  await Promise.all(Array.from({ length: 5 }, () => rider.upload(bytes)));
  await rider.analysed(id);
  assert.deepEqual(await rider.upload(bytes), { id, status: 'analyzed' });
  assert.equal((await rider.call(listSessions)).items.length, 1);
});

test('of a part and the whole, the whole is kept, in either order or at once', async () => {
  const rider = await server.signIn();
  const orders = [
    async (part, whole) => [await rider.addSession(part), await rider.upload(whole)],
    async (part, whole) => [await rider.upload(whole), await rider.upload(part)],
    (part, whole) => Promise.all([rider.upload(part), rider.upload(whole), rider.upload(part)]),
  ];
  for (const send of orders) {
    const { id, bytes } = ride({ durationS: 200 });
    await send(ride({ sessionId: id, durationS: 60 }).bytes, bytes);
    assert.equal((await rider.analysed(id)).stats.totalTimeS, 200);
    assert.deepEqual(await storedFile(rider, id), bytes);
  }
});

test("a longer recording keeps the rider's note", async () => {
  const rider = await server.signIn();
  const { id } = await rider.upload(ride({ durationS: 60 }).bytes);
  await rider.call(patchSession, { params: { id }, body: { note: 'Glassy' } });
  assert.equal((await rider.addSession(ride({ sessionId: id }).bytes)).note, 'Glassy');
});

test('a deleted session leaves nothing but its id, and comes back only on purpose', async () => {
  const rider = await server.signIn();
  const { id, bytes } = ride();
  await rider.addSession(bytes);
  await rider.call(deleteSession, { params: { id } });
  for (const table of [sessionRecordings, sessionFigures, sessionAnalyses]) {
    assert.equal(await server.db.$count(table, eq(table.sessionId, id)), 0);
  }
  for (const _again of [1, 2]) await assert.rejects(rider.upload(bytes), { status: 410, code: 'session_deleted' });
  await assert.rejects(rider.call(getSession, { params: { id } }), { status: 404 });

  await rider.upload(bytes, { restore: true });
  assert.equal((await rider.addSession(bytes)).status, 'analyzed');
});

test('of two riders who send one id at once, one gets it and the other is told', async () => {
  const riders = [await server.signIn(), await server.signIn()];
  const { bytes } = ride();
  const outcomes = await Promise.allSettled(riders.map((rider) => rider.upload(bytes)));
  assert.deepEqual(outcomes.map(({ reason }) => reason?.code).sort(), ['id_taken', undefined]);
});

test('a bad file is refused with its cause, and nothing is stored', async () => {
  const rider = await server.signIn();
  const { bytes } = ride();
  const refusals = [
    [new Uint8Array(), 'file_empty', /empty/],
    [Buffer.from('<html></html>'), 'file_unknown_format', /not a session file/],
    [bytes.subarray(0, 1000), 'file_damaged', /cut off/],
    [bytes.with(2000, bytes[2000] ^ 1), 'file_damaged', /checksum/],
    [bytes.with(3, '2'.charCodeAt(0)), 'file_newer_version', /newer version/],
    [ride({}, { endedAt: '2026-06-03T09:00:00Z' }).bytes, 'file_too_long', /24 hours/],
    [ride({}, { startedAt: '0000-01-01T00:00:00Z', endedAt: '0000-01-01T01:00:00Z' }).bytes, 'file_damaged', /date/],
  ];
  for (const [file, code, message] of refusals)
    await assert.rejects(rider.upload(file), { status: 400, code, message });
  await assert.rejects(rider.upload(new Uint8Array(MAX_RECORDING_BYTES + 1)), { status: 413, code: 'file_too_large' });
  assert.deepEqual((await rider.call(listSessions)).items, []);
});

test('a file that is announced as too large is refused before it is sent', async () => {
  const { token } = await server.signIn();
  const headers = {
    authorization: `Bearer ${token}`,
    'content-type': 'multipart/form-data; boundary=x',
    'content-length': 2 ** 30,
  };
  const upload = request(`${server.url}/sessions`, { method: 'POST', headers });
  upload.flushHeaders();
  const [response] = await once(upload, 'response');
  assert.equal((await json(response)).error.code, 'file_too_large');
  upload.destroy();
});

test('a body without a whole file in the field `file` is refused', async () => {
  const rider = await server.signIn();
  const multipart = { 'content-type': 'multipart/form-data; boundary=x' };
  const bodies = [
    {},
    { body: '{}', headers: { 'content-type': 'application/json' } },
    { body: new FormData() },
    { body: fileForm(ride().bytes, 'other') },
    { body: 'x', headers: { 'content-type': 'multipart/form-data' } },
    { body: '--x\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\nPFS1', headers: multipart },
  ];
  for (const init of bodies) {
    const response = await rider.fetch('/sessions', { method: 'POST', ...init });
    assert.equal(response.status, 400);
    assert.match((await response.json()).error.message, /^file: /);
  }
});

test('uploads are limited per rider', async () => {
  const rider = await server.signIn();
  const { bytes } = ride({ durationS: 30 });
  for (let count = 0; count < UPLOADS_PER_HOUR; count++) await rider.upload(bytes);
  await assert.rejects(rider.upload(bytes), { status: 429, code: 'rate_limited' });
  assert.equal((await (await server.signIn()).upload(ride().bytes)).status, 'analyzing');
});
