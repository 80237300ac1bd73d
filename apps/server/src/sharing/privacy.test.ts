import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { coast, pump, rest, scriptedRide } from '@pumpfoil/core/analysis/testing/scripted-ride';
import { patchSession } from '@pumpfoil/core/api/sessions';
import { createSpot } from '@pumpfoil/core/api/spots';
import { encodeSessionFile } from '@pumpfoil/core/recording/session-file';
import { eq } from 'drizzle-orm';
import { startTestServer } from '../../test/server.ts';
import { users } from '../auth/tables.ts';
import { sessionFigures } from '../sessions/tables.ts';

const server = await startTestServer();
after(() => server.stop());

const SECRETS = { bpm: 187, note: 'a private note', riderWeightKg: 83.25, appleSub: 'apple.0042', powerW: 291.75 };
const PRIVATE_FIELD = /^(hr|avgHr|maxHr|bpm|note|powerW|foilId|riderWeightKg|appleSub|handle|forced|totalDistM)$/;

/** From the front door by car, two runs with a drift between them, and on by car. The rider counts both drives. */
async function rideFromHome(rider, spotId, shared) {
  const [drive, drift] = [coast(90, 60), coast(90, 2)];
  const recording = scriptedRide(rest(), drive, drift, pump(30), drift, pump(20), drift, drive, rest());
  const hr = recording.points.map(({ t }) => ({ t, bpm: SECRETS.bpm }));
  const { id, analysis } = await rider.addSession(encodeSessionFile({ ...recording, hr, sessionId: randomUUID() }));
  const overrides = analysis.rejected.map(({ startT, endT }) => ({ startT, endT, verdict: 'count' }));
  return rider.call(patchSession, { params: { id }, body: { overrides, note: SECRETS.note, spotId, shared } });
}

/** Every value of a JSON answer, with the name of the field that holds it. */
function leavesOf(value, name = '') {
  if (value === null || typeof value !== 'object') return [[name, value]];
  return Object.entries(value).flatMap(([key, inner]) => leavesOf(inner, Array.isArray(value) ? name : key));
}

test('no route gives another rider a heart rate, note, weight, Apple id, or a position outside the detected runs', async () => {
  const [owner, other] = [await server.signIn(), await server.signIn()];
  const spot = await owner.call(createSpot, { body: { name: 'Dock', lat: 47.3, lon: 8.5 } });
  const [shared, unshared] = [await rideFromHome(owner, spot.id, true), await rideFromHome(owner, spot.id, false)];
  const { riderWeightKg, appleSub, powerW } = SECRETS;
  await server.db.update(users).set({ riderWeightKg, appleSub }).where(eq(users.id, owner.user.id));
  await server.db.update(sessionFigures).set({ powerW });

  const { analysis, track } = shared;
  const detected = analysis.runs.filter((run) => !run.forced);
  assert.deepEqual([detected.length, analysis.runs.length, analysis.avgHr], [2, 4, SECRETS.bpm]);
  const runLats = track.lat.filter((_, i) =>
    detected.some((run) => track.t[i] >= run.startT && track.t[i] <= run.endT),
  );
  // The ride leads due north, so a latitude tells where on it a position lies.
  const isOffRuns = (value) =>
    value >= track.lat[0] - 1e-5 && value <= track.lat.at(-1) + 1e-5 && !runLats.includes(value);
  const { foilDistM, totalDistM, longestRunM, maxSpeedMs } = analysis;
  const telling = [...Object.values(SECRETS), foilDistM, totalDistM, longestRunM, maxSpeedMs, shared.outline];

  const { paths } = await (await other.fetch('/openapi.json')).json();
  const operations = Object.entries(paths).flatMap(([path, methods]) =>
    Object.entries(methods).map(([method, { requestBody }]) => ({ path, method: method.toUpperCase(), requestBody })),
  );
  const answered = new Set();
  for (const { path, method, requestBody } of operations) {
    // A new rider each time, since some routes end a sign-in or an account.
    const viewer = await server.signIn();
    const query = path === '/spots/map' ? '?west=8&south=47&east=9&north=48' : '';
    const body = requestBody && { body: '{}', headers: { 'content-type': 'application/json' } };
    for (const id of path.includes('{') ? [shared.id, unshared.id, spot.id, owner.user.id] : ['']) {
      const answer = await viewer.fetch(path.replace(/{\w+}/g, id) + query, { method, ...body });
      const text = await answer.text();
      const route = `${method} ${path}`;
      assert.ok(answer.status < 500 && !text.includes(unshared.id), route);
      if (!answer.ok || text === '') continue;
      assert.match(answer.headers.get('content-type'), /json/, `${route} gave a file`);
      const aboutOwner = [shared.id, owner.user.id].some((ownersId) => text.includes(ownersId));
      if (aboutOwner) answered.add(route);
      for (const [name, value] of leavesOf(JSON.parse(text))) {
        assert.ok(!(aboutOwner && PRIVATE_FIELD.test(name)), `${route} has the field ${name}`);
        assert.ok(!telling.includes(value) && !isOffRuns(value), `${route} gave ${name}: ${value}`);
      }
    }
  }
  for (const path of ['/sessions/{id}', '/sessions/{id}/shared', '/spots/{id}/sessions', '/spots/{id}/leaderboard']) {
    assert.ok(answered.has(`GET ${path}`), `${path} showed nothing of the shared session`);
  }
});
