import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { deleteSession, getSession, listSessions, patchSession, retrySession } from '@pumpfoil/core/api/sessions';
import { ride } from '../../test/rides.ts';
import { startTestServer } from '../../test/server.ts';

const server = await startTestServer();
after(() => server.stop());

const NOT_FOUND = { status: 404, code: 'not_found' };
const exclude = ({ startT, endT }) => ({ startT, endT, verdict: 'exclude' });

test("one rider can never read, change or overwrite another's session", async () => {
  const [owner, other] = [await server.signIn(), await server.signIn()];
  const { id, bytes } = ride();
  const before = await owner.addSession(bytes);
  const params = { id };
  const etag = (await owner.fetch(`/sessions/${id}`)).headers.get('etag');

  assert.deepEqual((await other.call(listSessions)).items, []);
  for (const endpoint of [getSession, retrySession, deleteSession])
    await assert.rejects(other.call(endpoint, { params }), NOT_FOUND);
  for (const body of [{}, { note: 'Mine' }, { shared: true }, { overrides: [] }]) {
    await assert.rejects(other.call(patchSession, { params, body }), NOT_FOUND);
  }
  for (const path of ['', '/file', '/gpx']) {
    assert.equal((await other.fetch(`/sessions/${id}${path}`, { headers: { 'if-none-match': etag } })).status, 404);
  }
  for (const restore of [false, true]) {
    await assert.rejects(other.upload(ride({ sessionId: id, durationS: 300 }).bytes, { restore }), {
      status: 409,
      code: 'id_taken',
    });
  }
  assert.deepEqual(await owner.call(getSession, { params }), before);
  assert.deepEqual(await (await owner.fetch(`/sessions/${id}/file`)).bytes(), bytes);
});

test('history pages newest first, with nothing missed or doubled at equal times or after a deletion', async () => {
  const rider = await server.signIn();
  const rides = [3, 1, 2, 2, 2, 4].map((day) => ride({ durationS: 30, startedAt: `2026-06-0${day}T09:00:00.000Z` }));
  for (const { bytes } of rides) await rider.upload(bytes);
  const newestFirst = rides
    .map(({ id, recording }) => `${recording.startedAt} ${id}`)
    .sort()
    .reverse();

  const first = await rider.call(listSessions, { query: { limit: 3 } });
  await rider.call(deleteSession, { params: { id: first.items[2].id } });
  const second = await rider.call(listSessions, { query: { limit: 3, cursor: first.nextCursor } });
  assert.deepEqual(
    [...first.items, ...second.items].map(({ id, startedAt }) => `${startedAt} ${id}`),
    newestFirst,
  );
  assert.equal(second.nextCursor, null);
  await assert.rejects(rider.call(listSessions, { query: { cursor: 'x' } }), { status: 400, message: /^cursor: / });
});

test('a patch changes only what it names, and a refused one changes nothing', async () => {
  const rider = await server.signIn();
  const session = await rider.addSession(ride().bytes);
  const patch = (body) => rider.call(patchSession, { params: { id: session.id.toUpperCase() }, body });
  const note = `<b>"Glassy"</b>'; -- 🌊`;
  assert.deepEqual(await patch({ note: ` ${note}\0 `, foilId: null }), { ...session, note });

  await assert.rejects(patch({ note: 'x'.repeat(501) }), { status: 400, code: 'invalid_request', message: /^note: / });
  await assert.rejects(patch({ status: 'failed' }), { status: 400, message: /status/ });
  await assert.rejects(patch({ overrides: [{ startT: 0 }] }), { status: 400, message: /^overrides\.0\.endT: / });
  await assert.rejects(patch({ note: '', spotId: session.id }), NOT_FOUND);
  await assert.rejects(patch({ overrides: session.analysis.runs.map(exclude), foilId: session.id }), NOT_FOUND);
  assert.deepEqual(await patch({}), { ...session, note });
});

test('excluding a run answers with the new analysis, and undoing it with the old one', async () => {
  const rider = await server.signIn();
  const session = await rider.addSession(ride({ durationS: 600 }).bytes);
  const params = { id: session.id };
  const changed = await rider.call(patchSession, { params, body: { overrides: [exclude(session.analysis.runs[0])] } });
  assert.equal(changed.stats.runCount, session.stats.runCount - 1);
  assert.deepEqual((await rider.call(listSessions)).items[0].stats, changed.stats);
  assert.deepEqual(await rider.call(patchSession, { params, body: { overrides: [] } }), session);
});

test('whatever races, the stored analysis follows from the stored overrides and recording', async () => {
  const rider = await server.signIn();
  const { id, bytes } = ride({ durationS: 600 });
  const patch = (overrides) => rider.call(patchSession, { params: { id }, body: { overrides } });
  await rider.upload(ride({ sessionId: id, durationS: 300 }).bytes);
  await Promise.all([patch([]), rider.upload(bytes), patch([exclude({ startT: 0, endT: 600_000 })]), patch([])]);
  const raced = await rider.analysed(id);
  assert.equal(raced.stats.totalTimeS, 600);
  assert.deepEqual(await patch(raced.overrides), raced);
});

test('the detail of an hour is under 100 kB on the wire, and is sent again only after a change', async () => {
  const rider = await server.signIn();
  const { id, analysis } = await rider.addSession(ride({ durationS: 3600 }).bytes);
  const get = (headers) => rider.fetch(`/sessions/${id}`, { headers });
  for (const encoding of ['br', 'gzip']) {
    const { headers, body } = await rider.wire(`/sessions/${id}`, { 'accept-encoding': encoding });
    assert.equal(headers['content-encoding'], encoding);
    assert.ok(body.length < 100_000, `${body.length} bytes with ${encoding}`);
  }
  for (const body of [{ note: 'Glassy' }, { overrides: [exclude(analysis.runs[0])] }]) {
    const cached = { 'if-none-match': (await get()).headers.get('etag') };
    assert.equal((await get(cached)).status, 304);
    await rider.call(patchSession, { params: { id }, body });
    assert.equal((await get(cached)).status, 200);
  }
});

test('a session downloads as GPX', async () => {
  const rider = await server.signIn();
  const { id } = await rider.upload(ride().bytes);
  const response = await rider.fetch(`/sessions/${id}/gpx`);
  assert.equal(response.headers.get('content-type'), 'application/gpx+xml');
  assert.match(response.headers.get('content-disposition'), /^attachment; filename="pumpfoil-2026-06-01-\w+\.gpx"$/);
  assert.match(await response.text(), /<trkpt /);
});
