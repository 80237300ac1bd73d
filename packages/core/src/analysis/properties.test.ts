import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { simulateRide } from '../simulator/simulate-ride.ts';
import { analyse } from './analyse.ts';
import { rawDistanceM } from './raw-distance.ts';
import { analysisSchema, trackSchema } from './schema.ts';
import { assertNear } from './testing/near.ts';
import { withoutWrist } from './testing/scripted-ride.ts';

const startedAt = '2026-06-01T09:00:00.000Z';
const check = (numRuns, ...args) => fc.assert(fc.property(...args), { seed: 1, numRuns });
const between = (min, max) => fc.double({ min, max, noNaN: true });
const ridesWith = (gpsFaults) =>
  fc
    .record({ seed: fc.nat(1e6), skill: between(0.2, 0.7) })
    .map((options) => simulateRide({ ...options, startedAt, durationS: 240, gpsFaults }).recording);
const rides = ridesWith(1);

const withSamples = (recording, change) => ({
  ...recording,
  accel: recording.accel.map((block) => ({ ...block, ...change(block) })),
});

function assertNearlySame(changed, original) {
  const [a, b] = [changed, original].map((recording) => analyse(recording).analysis);
  assert.equal(a.runCount, b.runCount);
  assertNear(a.foilDistM, b.foilDistM, 8 * b.runCount);
  assertNear(a.pumpCount, b.pumpCount, 2 * b.runCount);
  assertNear(a.glideCount, b.glideCount, 1);
}

/** What holds for every recording. The schemas refuse NaN and the infinities. */
function assertSound(recording, options) {
  const result = analyse(recording, options);
  const { phases, runs, rejected, pointPumpHz, pumpTimes, ...figures } = analysisSchema.parse(result.analysis);
  trackSchema.parse(result.track);
  assert.match(result.outline, /^(M\d+ \d+(L\d+ \d+)+)*$/);
  assert.equal(result.rawDistanceM, rawDistanceM(recording));
  assert.equal(pointPumpHz.length, recording.points.length);
  assert.equal(pumpTimes.length, figures.pumpCount ?? 0);
  assert.ok(figures.foilDistM >= 0 && figures.foilDistM <= figures.totalDistM);
  assert.ok(runs.every((run) => run.avgSpeedMs <= run.max3sSpeedMs && run.max3sSpeedMs <= run.maxSpeedMs + 1e-9));

  const edges = [0, ...phases.map(({ endT }) => endT)];
  assert.deepEqual(
    phases.map(({ startT }) => startT),
    edges.slice(0, -1),
  );
  assert.equal(edges.at(-1), Date.parse(recording.endedAt) - Date.parse(recording.startedAt));
  const times = [...runs, ...rejected]
    .sort((a, b) => a.startT - b.startT)
    .flatMap(({ startT, endT }) => [startT, endT]);
  assert.ok([0, ...times].every((t, i) => t <= (times[i] ?? edges.at(-1))));
}

test('turning the watch leaves the result nearly unchanged', () => {
  return check(15, rides, between(0, 7), between(0, 7), (recording, roll, yaw) => {
    const turn = (a, b, angle) => [
      a * Math.cos(angle) - b * Math.sin(angle),
      a * Math.sin(angle) + b * Math.cos(angle),
    ];
    const turned = withSamples(recording, (block) => {
      const samplesMg = block.samplesMg.slice();
      for (let i = 0; i < samplesMg.length; i += 3) {
        const [y, z] = turn(samplesMg[i + 1], samplesMg[i + 2], roll);
        samplesMg.set([...turn(samplesMg[i], y, yaw), z], i);
      }
      return { samplesMg };
    });
    assertNearlySame(turned, recording);
  });
});

test('shifting time leaves the result nearly unchanged', () => {
  return check(15, rides, fc.nat(20 * 3_600_000), (recording, byMs) => {
    const shifted = {
      ...withSamples(recording, ({ tStart }) => ({ tStart: tStart + byMs })),
      points: recording.points.map((point) => ({ ...point, t: point.t + byMs })),
      endedAt: new Date(Date.parse(recording.endedAt) + byMs).toISOString(),
    };
    assertNearlySame(shifted, recording);
  });
});

test('25 Hz gives nearly what 50 Hz does', () => {
  return check(15, rides, (recording) => {
    const halved = withSamples(recording, ({ samplesMg }) => ({
      rateHz: 25,
      samplesMg: samplesMg.filter((_, i) => i % 6 < 3),
    }));
    assertNearlySame(halved, recording);
  });
});

test('while the fix holds, the runs are nearly the same without acceleration', () => {
  return check(15, ridesWith(0), (recording) => {
    const [blind, seeing] = [withoutWrist(recording), recording].map((r) => analyse(r).analysis);
    assert.equal(blind.runCount, seeing.runCount);
    assertNear(blind.foilDistM, seeing.foilDistM, 0.08 * seeing.foilDistM);
  });
});

test('a gap in acceleration is never a glide', () => {
  return check(
    40,
    rides,
    fc.integer({ min: 1, max: 4 }),
    fc.integer({ min: 25, max: 500 }),
    (recording, index, lostSamples) => {
      const block = recording.accel[index];
      const cut = { ...block, samplesMg: block.samplesMg.subarray(0, 3 * (500 - lostSamples)) };
      const gap = { startT: block.tStart + 20 * (500 - lostSamples), endT: recording.accel[index + 1].tStart };
      const { phases } = analyse({ ...recording, accel: recording.accel.with(index, cut) }).analysis;
      assert.ok(phases.every(({ type, startT, endT }) => type !== 'glide' || endT <= gap.startT || startT >= gap.endT));
    },
  );
});

const anyNumber = fc.oneof(between(-10, 40), between(-1e308, 1e308), fc.constantFrom(0, -1, 90, -180));
const anyTime = fc.oneof({ arbitrary: between(-1000, 241_000), weight: 5 }, anyNumber);
const anySpan = fc.record({ startT: anyTime, endT: anyTime });
const anyPoint = {
  t: anyTime,
  lat: anyNumber,
  lon: anyNumber,
  speedMs: fc.option(anyNumber),
  hAccM: fc.option(anyNumber),
};
const anyBlock = fc.record({
  tStart: fc.oneof(fc.nat(240_000), fc.constant(2 ** 32 - 1)),
  rateHz: fc.constantFrom(1, 8, 50, 65_535),
  samplesMg: fc
    .int16Array({ maxLength: 300, size: 'max' })
    .map((values) => Int16Array.from([...values, ...values, ...values])),
});

test('a ride with any damage gives a sound result', () => {
  const damage = fc.record({
    edits: fc.array(fc.tuple(fc.nat(), fc.record(anyPoint, { requiredKeys: [] })), { maxLength: 60, size: 'max' }),
    blocks: fc.array(anyBlock),
    keptBlocks: fc.nat(30),
    pauses: fc.array(anySpan, { maxLength: 2 }),
    hr: fc.array(fc.record({ t: anyTime, bpm: fc.oneof(between(0, 300), anyNumber) })),
    overrides: fc.array(
      fc.tuple(anySpan, fc.constantFrom('count', 'exclude')).map(([span, verdict]) => ({ ...span, verdict })),
    ),
  });
  return check(200, rides, damage, (recording, { edits, blocks, keptBlocks, pauses, hr, overrides }) => {
    const points = [...recording.points];
    for (const [at, changes] of edits) points[at % points.length] = { ...points[at % points.length], ...changes };
    assertSound(
      { ...recording, points, pauses, hr, accel: [...blocks, ...recording.accel.slice(0, keptBlocks)] },
      { overrides },
    );
  });
});

test('noise alone, or nothing at all, gives a sound result', () => {
  const header = { sessionId: '', startedAt, hr: [] };
  return check(
    200,
    fc.array(fc.record(anyPoint)),
    fc.array(anyBlock),
    fc.constantFrom(0, 1, 240_000, 86_400_000),
    (points, accel, ms) => {
      assertSound({ ...header, endedAt: new Date(Date.parse(startedAt) + ms).toISOString(), points, accel });
    },
  );
});
