import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { coast, pump, rest, scriptedRide } from '@pumpfoil/core/analysis/testing/scripted-ride';
import { deleteSession, patchSession } from '@pumpfoil/core/api/sessions';
import { getLeaderboard, getSharedSession, listSpotSessions, viewSession } from '@pumpfoil/core/api/sharing';
import { createSpot } from '@pumpfoil/core/api/spots';
import { encodeSessionFile } from '@pumpfoil/core/recording/session-file';
import { startTestServer } from '../../test/server.ts';

const server = await startTestServer();
after(() => server.stop());

const NOT_FOUND = { status: 404, code: 'not_found' };
const patch = (rider, { id }, body) => rider.call(patchSession, { params: { id }, body });
let spotCount = 0;
const newSpot = (rider) => rider.call(createSpot, { body: { name: 'Dock', lat: 0, lon: spotCount++ } });

async function share(rider, spot, scenes, { startedAt = '2026-06-01T09:00:00Z', ...header } = {}) {
  const recording = scriptedRide(rest(), ...scenes, rest());
  const endedAt = new Date(Date.parse(startedAt) + 1000 * recording.points.length).toISOString();
  const file = encodeSessionFile({ ...recording, sessionId: randomUUID(), startedAt, endedAt, ...header });
  return patch(rider, await rider.addSession(file), { spotId: spot.id, shared: true });
}

async function leaders(rider, { id }, query = {}) {
  const { items } = await rider.call(getLeaderboard, { params: { id }, query });
  return items.map(({ sessionId }) => sessionId);
}

test('others see exactly the preview, only while it is shared, and no cache may keep it', async () => {
  const [owner, other] = [await server.signIn(), await server.signIn()];
  const spot = await newSpot(owner);
  const session = await patch(owner, await share(owner, spot, [pump(20)]), { shared: false });
  const params = { id: session.id };
  const listed = async () => (await other.call(listSpotSessions, { params: { id: spot.id } })).items;
  async function assertHidden() {
    await assert.rejects(other.call(viewSession, { params }), NOT_FOUND);
    await assert.rejects(other.call(getSharedSession, { params }), NOT_FOUND);
    assert.deepEqual([await listed(), await leaders(other, spot)], [[], []]);
  }

  await assertHidden();
  const preview = await owner.call(getSharedSession, { params });
  await patch(owner, session, { shared: true });
  const answer = await other.wire(`/sessions/${session.id}`);
  assert.deepEqual(JSON.parse(answer.body), preview);
  assert.deepEqual([answer.headers['cache-control'], answer.headers.etag], ['no-store', undefined]);
  assert.deepEqual(preview.rider, { id: owner.user.id, displayName: owner.user.displayName, badgeLevel: 0 });
  assert.deepEqual((await listed())[0].stats, preview.stats);
  await assert.rejects(patch(other, session, { shared: false }), NOT_FOUND);

  await patch(owner, session, { shared: false });
  await assertHidden();
  await patch(owner, session, { shared: true });
  await owner.call(deleteSession, { params });
  await assertHidden();
});

test("a leaderboard holds each rider's best by metric and year, and follows every change", async () => {
  const [first, second] = [await server.signIn(), await server.signIn()];
  const [spot, elsewhere] = [await newSpot(first), await newSpot(first)];
  const long = await share(first, spot, [pump(60)], { startedAt: '2025-06-01T09:00:00Z' });
  const newYear = { startedAt: '2025-12-31T20:00:00Z', timeZone: 'Pacific/Auckland' };
  const fast = await share(first, spot, [pump(20, { kmh: 20 })], newYear);
  const middling = await share(second, spot, [pump(40, { kmh: 16 }), rest(90), coast(120, 60)]);
  await share(second, spot, [pump(120, { kmh: 22 })], { simulated: true });
  const [{ startT, endT }] = middling.analysis.rejected;
  const forced = await patch(second, middling, { overrides: [{ startT, endT, verdict: 'count' }] });
  assert.ok(forced.stats.longestRunM > 1500);

  assert.deepEqual(await leaders(second, spot), [long.id, middling.id]);
  assert.deepEqual(await leaders(second, spot, { metric: 'max3sSpeedMs' }), [fast.id, middling.id]);
  assert.deepEqual(await leaders(second, spot, { year: 2026 }), [middling.id, fast.id]);
  assert.deepEqual(await leaders(second, spot, { year: 2025 }), [long.id]);

  await patch(first, long, { spotId: elsewhere.id });
  assert.deepEqual([await leaders(first, spot), await leaders(first, elsewhere)], [[middling.id, fast.id], [long.id]]);
  await patch(first, long, { spotId: spot.id });
  await first.call(deleteSession, { params: { id: long.id } });
  assert.deepEqual(await leaders(first, spot), [middling.id, fast.id]);
  await patch(second, middling, { overrides: [{ ...middling.analysis.runs[0], verdict: 'exclude' }] });
  assert.deepEqual(await leaders(first, spot), [fast.id]);
});

test('a rider below the top ten sees their own rank, equals share one, and sessions come in pages', async () => {
  const riders = await Promise.all(Array.from({ length: 12 }, () => server.signIn()));
  const spot = await newSpot(riders[0]);
  const lengthsS = [40, 40, 36, 34, 32, 30, 28, 26, 24, 22, 20, 18];
  const sessions = await Promise.all(
    riders.map((rider, index) =>
      share(rider, spot, [pump(lengthsS[index])], { startedAt: `${2020 - index}-06-01T09:00:00Z` }),
    ),
  );
  const params = { id: spot.id };
  const ranks = async (rider) => (await rider.call(getLeaderboard, { params })).items.map(({ rank }) => rank);
  assert.deepEqual(await ranks(riders[0]), [1, 1, 3, 4, 5, 6, 7, 8, 9, 10]);
  assert.deepEqual(await ranks(riders[11]), [1, 1, 3, 4, 5, 6, 7, 8, 9, 10, 12]);

  const page = await riders[0].call(listSpotSessions, { params, query: { limit: 7 } });
  const last = await riders[0].call(listSpotSessions, { params, query: { limit: 7, cursor: page.nextCursor } });
  assert.deepEqual(
    [...page.items, ...last.items].map(({ id }) => id),
    sessions.map(({ id }) => id),
  );
  assert.equal(last.nextCursor, null);
});

test('with the community switched off, nothing of it answers, and a rider can still stop sharing', async (t) => {
  const [owner, other] = [await server.signIn(), await server.signIn()];
  const spot = await newSpot(owner);
  const session = await share(owner, spot, [pump(20)]);
  await server.restart({ PUMPFOIL_COMMUNITY_ENABLED: 'false' });
  t.after(() => server.restart());

  const { paths } = await (await other.fetch('/openapi.json')).json();
  for (const path of Object.keys(paths).filter((path) => /^\/spots|\/shared$/.test(path))) {
    for (const method of Object.keys(paths[path])) {
      const answer = await other.fetch(path.replace(/{\w+}/g, spot.id), { method: method.toUpperCase() });
      assert.deepEqual([answer.status, (await answer.json()).error.code], [403, 'community_disabled'], path);
    }
  }
  await assert.rejects(other.call(viewSession, { params: { id: session.id } }), NOT_FOUND);
  assert.equal((await patch(owner, session, { shared: false })).shared, false);
  await assert.rejects(patch(owner, session, { shared: true }), { code: 'community_disabled' });
});
