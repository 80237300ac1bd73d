import assert from 'node:assert/strict';
import { test } from 'node:test';
import { analyse } from './analyse.ts';
import { assertNear } from './testing/near.ts';
import { coast, pump, rest, scriptedRide, withFixes, withoutWrist } from './testing/scripted-ride.ts';

const twoRuns = scriptedRide(rest(), pump(20), coast(4), pump(20), rest(), pump(10, { kmh: 18 }), rest());
const readings = (fromS, toS, bpm) =>
  Array.from({ length: (toS - fromS) / 2 }, (_, i) => ({ t: 1000 * (fromS + 2 * i), bpm }));

test('each run has its own figures', () => {
  const hr = [...readings(0, 42, 120), ...readings(42, 114, 160)];
  const [first, second] = analyse({ ...twoRuns, hr }).analysis.runs;
  assertNear(first.durationS, 44, 0.5);
  assertNear(first.distM, 176, 2);
  assertNear(first.avgSpeedMs, 4, 0.01);
  assert.equal(first.pumpCount, 60);
  assertNear(first.avgPumpHz, 1.5, 0.01);
  assertNear(first.distPerPumpM, 176 / 60, 0.05);
  assert.equal(first.glideCount, 1);
  assertNear(first.longestGlideS, 4, 0.2);
  assertNear(first.avgHr, 140, 0.5);
  assert.equal(first.maxHr, 160);
  assert.deepEqual([second.pumpCount, second.glideCount, second.longestGlideS, second.maxSpeedMs], [15, 0, null, 5]);
});

test('the session sums its runs up', () => {
  const { analysis, track, outline } = analyse(twoRuns);
  assertNear(analysis.foilDistM, 226, 3);
  assertNear(analysis.foilTimeS, 54, 1);
  assertNear(analysis.longestRunM, 176, 2);
  assertNear(analysis.max3sSpeedMs, 5, 0.001);
  assert.deepEqual([analysis.totalTimeS, analysis.pumpCount, analysis.gpsCoverage], [114, 75, 1]);
  assert.deepEqual([analysis.startAttempts, analysis.startSuccesses], [2, 2]);
  assert.equal(analysis.phases.map(({ type }) => type).join(), 'off,foiling,glide,foiling,off,foiling,off');
  assert.deepEqual([analysis.pointPumpHz[5], analysis.pointPumpHz[30]], [null, 1.5]);
  assertNear(analysis.pointPumpHz[42], 0.9, 0.05);
  assert.deepEqual(track.pumpHz, analysis.pointPumpHz);
  assert.equal(outline.match(/M/g).length, 2);
});

test('what was not measured is null, and what was measured as nothing is 0', () => {
  const { analysis } = analyse(withoutWrist(twoRuns));
  for (const figures of [analysis, ...analysis.runs]) {
    for (const name of ['pumpCount', 'avgPumpHz', 'distPerPumpM', 'glideCount', 'longestGlideS', 'avgHr', 'maxHr']) {
      assert.equal(figures[name], null, name);
    }
  }
  const idle = analyse(scriptedRide(rest())).analysis;
  assert.deepEqual([idle.pumpCount, idle.foilDistM, idle.avgSpeedMs, idle.maxSpeedMs], [0, 0, null, null]);
  const deadSensor = twoRuns.accel.map((block) => ({ ...block, samplesMg: block.samplesMg.map(() => 0) }));
  assert.deepEqual(analyse({ ...twoRuns, accel: deadSensor }).analysis, analysis);
});

test('a heart rate expires, a stuck or impossible one is dropped, and points can carry it', () => {
  const long = scriptedRide(rest(400));
  const hr = [...readings(0, 20, 100), { t: 25_000, bpm: 0 }, ...readings(50, 400, 170)];
  const { analysis, track } = analyse({ ...long, hr });
  assert.deepEqual([track.hr[27], track.hr[28], track.hr[55], track.hr[200]], [100, null, 170, null]);
  assertNear(analysis.avgHr, (28 * 100 + 10 * 170) / 38, 0.01);
  assert.equal(analyse(withFixes(long, [0, 60], () => ({ hr: 133 }))).analysis.maxHr, 133);
});

test('the rider can exclude a run and count a rejected stretch, by spans that only roughly match', () => {
  const recording = scriptedRide(rest(), pump(20), rest(), coast(30, 18), rest());
  const exclude = { startT: 23_000, endT: 42_000, verdict: 'exclude' };
  const count = { startT: 58_000, endT: 85_000, verdict: 'count' };
  const { analysis } = analyse(recording, { overrides: [exclude, count] });
  assert.deepEqual(
    analysis.rejected.map(({ reason }) => reason),
    ['excluded'],
  );
  assert.deepEqual(
    analysis.runs.map(({ forced }) => forced),
    [true],
  );
  assertNear(analysis.foilDistM, 150, 3);
  assert.deepEqual([analysis.maxSpeedMs, analysis.pumpTimes, analysis.startAttempts], [5, [], 1]);

  const undone = [exclude, { ...exclude, verdict: 'count' }, { startT: 39_000, endT: 61_000, verdict: 'exclude' }];
  assert.deepEqual(analyse(recording, { overrides: undone }), analyse(recording));
});
