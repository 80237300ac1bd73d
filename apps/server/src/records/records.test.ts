import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { coast, pump, rest, scriptedRide, withoutWrist } from '@pumpfoil/core/analysis/testing/scripted-ride';
import { createFoil, deleteFoil, patchFoil } from '@pumpfoil/core/api/foils';
import { listRecords } from '@pumpfoil/core/api/records';
import { deleteSession, getSession, listSessions, patchSession } from '@pumpfoil/core/api/sessions';
import { patchMe } from '@pumpfoil/core/api/user';
import { encodeSessionFile } from '@pumpfoil/core/recording/session-file';
import { ride } from '../../test/rides.ts';
import { startTestServer } from '../../test/server.ts';

const server = await startTestServer();
after(() => server.stop());

const FOIL = { name: 'Big', wingAreaCm2: 1900, spanMm: 1300, mastCm: 80 };
const add = (rider, recording) => rider.addSession(encodeSessionFile({ ...recording, sessionId: randomUUID() }));

async function recordsOf(rider) {
  const { items } = await rider.call(listRecords);
  return Object.fromEntries(items.map(({ metric, value, sessionId }) => [metric, { value, sessionId }]));
}

const holdersOf = async (rider) => [...new Set(Object.values(await recordsOf(rider)).map((best) => best.sessionId))];

/** The records as they follow from the sessions that the rider can open. */
async function expectedRecords(rider) {
  const expected = {};
  for (const { id } of (await rider.call(listSessions)).items.toReversed()) {
    const { analysis } = await rider.call(getSession, { params: { id } });
    const ofRuns = (figure) => Math.max(...analysis.runs.map((run) => run[figure]));
    const values = {
      foilDist: analysis.foilDistM,
      foilTime: analysis.foilTimeS,
      pumpCount: analysis.pumpCount,
      power: analysis.powerW,
      maxSpeed: ofRuns('maxSpeedMs'),
      max3s: ofRuns('max3sSpeedMs'),
      longestRunTime: ofRuns('durationS'),
      longestRunDist: ofRuns('distM'),
      runPumpCount: ofRuns('pumpCount'),
      longestGlide: ofRuns('longestGlideS'),
    };
    for (const [metric, value] of Object.entries(values)) {
      if (value > (expected[metric]?.value ?? 0)) expected[metric] = { value, sessionId: id };
    }
  }
  return expected;
}

test('each record is the best of its kind, and follows an exclusion and a deletion', async () => {
  const rider = await server.signIn();
  const long = await add(rider, scriptedRide(rest(), pump(60), coast(6), rest()));
  const fast = await add(rider, scriptedRide(rest(), pump(20, { kmh: 20 }), rest()));
  const many = await add(rider, scriptedRide(rest(), pump(40), rest(), pump(40), rest()));

  const records = await recordsOf(rider);
  const heldBy = ({ id }) => Object.keys(records).filter((metric) => records[metric].sessionId === id);
  assert.deepEqual(heldBy(long), ['longestRunDist', 'longestRunTime', 'runPumpCount', 'longestGlide']);
  assert.deepEqual(heldBy(fast), ['maxSpeed', 'max3s']);
  assert.deepEqual(heldBy(many), ['foilDist', 'foilTime', 'pumpCount']);
  assert.deepEqual(records, await expectedRecords(rider));
  assert.deepEqual(await recordsOf(await server.signIn()), {});

  const [{ startT, endT }] = long.analysis.runs;
  await rider.call(patchSession, {
    params: { id: long.id },
    body: { overrides: [{ startT, endT, verdict: 'exclude' }] },
  });
  await rider.call(deleteSession, { params: { id: fast.id } });
  assert.deepEqual(await holdersOf(rider), [many.id]);
  assert.equal((await recordsOf(rider)).runPumpCount.value, many.analysis.runs[0].pumpCount);
});

test('a tie goes to the session ridden first, whichever was uploaded first', async () => {
  const rider = await server.signIn();
  const on = (day) => rider.addSession(ride({ startedAt: `2026-06-${day}T09:00:00.000Z` }).bytes);
  const [, earliest] = [await on(12), await on(10), await on(11)];
  assert.deepEqual(await holdersOf(rider), [earliest.id]);
});

test('zero and what was not measured are no records', async () => {
  const rider = await server.signIn();
  await add(rider, scriptedRide(rest(60)));
  assert.deepEqual(await recordsOf(rider), {});

  await add(rider, withoutWrist(scriptedRide(rest(), pump(30), rest())));
  const measured = ['longestRunDist', 'longestRunTime', 'maxSpeed', 'max3s', 'foilDist', 'foilTime'];
  assert.deepEqual(Object.keys(await recordsOf(rider)), measured);
});

test('the demo session counts only while there is no real one, even one without a run', async () => {
  const rider = await server.signIn();
  const demo = await rider.addSession(ride({}, { simulated: true }).bytes);
  assert.deepEqual(await holdersOf(rider), [demo.id]);

  const real = await add(rider, scriptedRide(rest(60)));
  assert.deepEqual(await holdersOf(rider), []);

  await rider.call(deleteSession, { params: { id: real.id } });
  assert.deepEqual(await holdersOf(rider), [demo.id]);
});

test('records are right after analyses, a deletion and changes of foil and weight that race', async () => {
  const rider = await server.signIn();
  const rides = [1, 2, 3, 4, 5].map((seed) => ride({ seed, startedAt: `2026-06-0${seed}T09:00:00.000Z` }));
  const foil = await rider.call(createFoil, { body: FOIL });
  await rider.call(patchMe, { body: { riderWeightKg: 70 } });
  for (const { id, bytes } of rides.slice(0, 2)) {
    await rider.addSession(bytes);
    await rider.call(patchSession, { params: { id }, body: { foilId: foil.id } });
  }
  const before = await recordsOf(rider);

  await Promise.all([
    ...rides.slice(2).map(({ bytes }) => rider.addSession(bytes)),
    rider.call(deleteSession, { params: { id: before.power.sessionId } }),
    rider.call(patchMe, { body: { riderWeightKg: 110 } }),
    rider.call(patchFoil, { params: { id: foil.id }, body: { spanMm: 900 } }),
  ]);
  const records = await recordsOf(rider);
  assert.deepEqual(records, await expectedRecords(rider));
  assert.ok(records.power.value > before.power.value);

  await rider.call(deleteFoil, { params: { id: foil.id } });
  assert.equal((await recordsOf(rider)).power, undefined);
});
