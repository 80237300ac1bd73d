import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { createFoil } from '@pumpfoil/core/api/foils';
import { getProgress, listFoilTotals, listSpotTotals } from '@pumpfoil/core/api/progress';
import { patchSession } from '@pumpfoil/core/api/sessions';
import { createSpot } from '@pumpfoil/core/api/spots';
import { ride } from '../../test/rides.ts';
import { startTestServer } from '../../test/server.ts';

const server = await startTestServer();
after(() => server.stop());

const rider = await server.signIn();
const add = (startedAt, options, header?) => rider.addSession(ride({ startedAt, ...options }, header).bytes);
const old = await add('2019-08-14T09:00:00.000Z', { seed: 1 });
// In Zurich, half an hour into Monday the first of June.
const midnight = await add('2026-05-31T22:30:00.000Z', { seed: 2 });
const long = await add('2026-06-03T09:00:00.000Z', { seed: 3, durationS: 600 });
const gpsOnly = await add('2026-06-17T09:00:00.000Z', { seed: 4, accelRateHz: 0 });
await add('2026-06-10T09:00:00.000Z', { seed: 5 }, { simulated: true });

const addFoil = (name) => rider.call(createFoil, { body: { name, wingAreaCm2: 1900, spanMm: 1300, mastCm: 80 } });
const [big, small] = [await addFoil('Big'), await addFoil('Small'), await addFoil('Never ridden')];
const spot = await rider.call(createSpot, { body: { name: 'Far dock', lat: 10, lon: 10 } });
const patch = ({ id }, body) => rider.call(patchSession, { params: { id }, body });
await patch(midnight, { foilId: big.id, spotId: spot.id });
await patch(long, { foilId: big.id });
await patch(gpsOnly, { foilId: small.id, spotId: spot.id });

const progress = (query) =>
  rider.call(getProgress, { query: { timeZone: 'Europe/Zurich', cursor: '2026-06-20', ...query } });
const ridden = async (query) =>
  (await progress(query)).items.flatMap(({ firstDay, sessionCount }) =>
    sessionCount ? [[firstDay, sessionCount]] : [],
  );
const total = (sessions, figure) => sessions.reduce((sum, { stats }) => sum + stats[figure], 0);
const assertClose = (actual, expected) => assert.ok(Math.abs(actual - expected) < 1e-6, `${actual} is not ${expected}`);

test("sessions fall into the weeks, months and years of the rider's time zone, without the demo session", async () => {
  assert.deepEqual(await ridden({ period: 'week' }), [
    ['2026-06-01', 2],
    ['2026-06-15', 1],
  ]);
  assert.deepEqual(await ridden({ period: 'month' }), [['2026-06-01', 3]]);
  assert.deepEqual(await ridden({ period: 'month', timeZone: 'UTC' }), [
    ['2026-05-01', 1],
    ['2026-06-01', 2],
  ]);
  assert.deepEqual(await ridden({ period: 'year' }), [['2026-01-01', 3]]);
});

test('an empty period is listed, and nothing in it counts as measured', async () => {
  const { items } = await progress({ period: 'week' });
  assert.equal(items.length, 12);
  assert.deepEqual(items.at(-2), {
    firstDay: '2026-06-08',
    lastDay: '2026-06-14',
    sessionCount: 0,
    foilTimeS: 0,
    longestRunM: null,
    avgSpeedMs: null,
    distPerPumpM: null,
    startAttempts: 0,
    startSuccesses: 0,
  });
});

test('totals weigh each second and pump alike, and metres without counted pumps stay out of metres per pump', async () => {
  const june = (await progress({ period: 'month' })).items.at(-1);
  const all = [midnight, long, gpsOnly];
  for (const figure of ['foilTimeS', 'startAttempts', 'startSuccesses']) assertClose(june[figure], total(all, figure));
  assert.equal(june.longestRunM, Math.max(...all.map(({ stats }) => stats.longestRunM)));
  assertClose(june.avgSpeedMs, total(all, 'foilDistM') / total(all, 'foilTimeS'));
  assertClose(june.distPerPumpM, total([midnight, long], 'foilDistM') / total([midnight, long], 'pumpCount'));
});

test('the cursor skips to the last earlier session that the filter lets through', async () => {
  const { nextCursor: cursor } = await progress({ period: 'week' });
  const earlier = await progress({ period: 'week', cursor });
  assert.deepEqual([earlier.items.at(-1).foilTimeS, earlier.nextCursor], [old.stats.foilTimeS, null]);
  assert.equal((await progress({ foilId: big.id })).nextCursor, null);
});

test('filters narrow it to a foil, a spot or both', async () => {
  assert.deepEqual(await ridden({ foilId: big.id }), [['2026-06-01', 2]]);
  assert.deepEqual(await ridden({ spotId: spot.id }), [
    ['2026-06-01', 1],
    ['2026-06-15', 1],
  ]);
  assert.deepEqual(await ridden({ foilId: small.id, spotId: spot.id }), [['2026-06-15', 1]]);
});

test('foils and spots have the totals of their sessions, the most ridden first', async () => {
  const [first, second, ...others] = (await rider.call(listFoilTotals)).items;
  assert.deepEqual(
    [first.name, first.sessionCount, second.name, second.distPerPumpM, others],
    ['Big', 2, 'Small', null, []],
  );
  assertClose(first.avgSpeedMs, total([midnight, long], 'foilDistM') / total([midnight, long], 'foilTimeS'));
  const { items } = await rider.call(listSpotTotals);
  assert.deepEqual(
    items.map(({ id, sessionCount }) => [id, sessionCount]),
    [[spot.id, 2]],
  );
});

test('another rider sees none of it, and by default the window ends today', async () => {
  const other = await server.signIn();
  const { items } = await other.call(getProgress, { query: { period: 'year', cursor: '2026-06-20', foilId: big.id } });
  assert.equal(items.at(-1).sessionCount, 0);
  for (const list of [listFoilTotals, listSpotTotals]) assert.deepEqual((await other.call(list)).items, []);

  const today = () => new Date().toISOString().slice(0, 10);
  const [before, { firstDay, lastDay }] = [today(), (await other.call(getProgress)).items.at(-1)];
  assert.ok(firstDay <= today() && before <= lastDay);
});

test('an unknown time zone, period or day is refused by name', async () => {
  for (const query of [
    { timeZone: 'Lake/Zurich' },
    { period: 'day' },
    { cursor: '0001-01-01' },
    { cursor: '9999-12-31' },
  ]) {
    await assert.rejects(progress(query), { status: 400, message: new RegExp(Object.keys(query)[0]) });
  }
});
