import assert from 'node:assert/strict';
import { test } from 'node:test';
import { analyse } from '../analyse.ts';
import { assertNear } from '../testing/near.ts';
import { coast, pump, rest, scriptedRide } from '../testing/scripted-ride.ts';

const ridden = (...scenes) => analyse(scriptedRide(rest(), ...scenes, rest())).analysis;

test('pumps are counted at any cadence and strength', () => {
  for (const hz of [0.9, 1.4, 1.9, 2.3]) {
    for (const g of [0.09, 0.5, 2]) {
      const { pumpCount, avgPumpHz, glideCount } = ridden(pump(40, { hz, g }));
      assertNear(pumpCount, 40 * hz, 1);
      assertNear(avgPumpHz, hz, 0.02);
      assert.equal(glideCount, 0);
    }
  }
});

test('a change of cadence within a run shows in the pump frequency', () => {
  for (const [slow, fast] of [
    [1.2, 1.8],
    [1.3, 2],
    [1.4, 1.6],
  ]) {
    const { pumpCount, pointPumpHz } = ridden(pump(30, { hz: slow }), pump(30, { hz: fast }));
    assertNear(pumpCount, 30 * (slow + fast), 1);
    assertNear(pointPumpHz[35], slow, 0.06);
    assertNear(pointPumpHz[65], fast, 0.06);
  }
});

test('a harmonic as strong as the stroke does not double the count', () => {
  const recording = scriptedRide(rest(), pump(40), rest());
  const overtone = scriptedRide(rest(), pump(40, { hz: 3 }), rest()).accel;
  recording.accel.forEach(({ samplesMg }, block) => {
    for (let i = 2; i < samplesMg.length; i += 3) samplesMg[i] += overtone[block].samplesMg[i] - 1000;
  });
  assertNear(analyse(recording).analysis.pumpCount, 60, 1);
});

test('weak strokes on the beat are pumps, not a glide', () => {
  const { pumpCount, glideCount } = ridden(pump(20), pump(6, { g: 0.16 }), pump(20));
  assert.deepEqual([pumpCount, glideCount], [69, 0]);
});

test('a glide lasts from 2 s to under 12 s, also at the end of a run', () => {
  const glideCounts = [1, 3, 11, 13].map((s) => ridden(pump(20), coast(s), pump(20)).glideCount);
  assert.deepEqual(glideCounts, [0, 1, 1, 0]);
  assertNear(ridden(pump(20), coast(4)).longestGlideS, 4, 0.3);
});

test('missing acceleration is neither pumps nor a glide, and leaves the rates as they are', () => {
  const recording = scriptedRide(rest(), pump(44), rest());
  recording.accel.splice(40, 4);
  const { analysis } = analyse(recording);
  assert.deepEqual([analysis.runCount, analysis.pumpCount, analysis.glideCount], [1, 60, 0]);
  assertNear(analysis.distPerPumpM, 4 / 1.5, 0.05);
  assert.deepEqual([analysis.pointPumpHz[38], analysis.pointPumpHz[42]], [1.5, null]);
});
