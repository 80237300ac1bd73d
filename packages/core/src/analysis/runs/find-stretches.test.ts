import assert from 'node:assert/strict';
import { test } from 'node:test';
import { analyse } from '../analyse.ts';
import { assertNear } from '../testing/near.ts';
import { coast, positionsOnly, pump, rest, scriptedRide, withFixes, withoutWrist } from '../testing/scripted-ride.ts';

const verdicts = (recording) => {
  const { runs, rejected } = analyse(recording).analysis;
  return [...runs, ...rejected].sort((a, b) => a.startT - b.startT).map(({ reason }) => reason ?? 'run');
};
const ramp = (...kmh) => kmh.map((speed) => coast(1, speed));
const drive = [...ramp(10, 20, 30, 40), coast(60, 50), ...ramp(40, 30, 20, 10)];

/** A blow of 6 g at the start of a second. */
function withBlow(recording, atS) {
  recording.accel[atS].samplesMg.fill(3500, 0, 6);
  return recording;
}

test('the drive home is no run, its slow parts included, with or without acceleration', () => {
  const creep = [...ramp(3, 6, 9, 11), coast(12), ...ramp(9, 5)];
  const recording = scriptedRide(rest(), pump(30), rest(), ...creep, rest(), ...drive, rest());
  for (const variant of [recording, withoutWrist(recording), positionsOnly(recording)]) {
    assert.deepEqual(verdicts(variant), ['run', 'vehicle', 'vehicle']);
    assertNear(analyse(variant).analysis.maxSpeedMs, 4, 0.01);
  }
});

test('20 s without pumping are rejected, and less gets the benefit of the doubt', () => {
  const traffic = pump(60, { g: 0.055, hz: 1.6 });
  assert.deepEqual(verdicts(scriptedRide(rest(), traffic, rest(), coast(12), rest())), ['no_pumping', 'run']);
  assert.deepEqual(verdicts(scriptedRide(rest(), coast(80), pump(3), coast(80), rest())), ['no_pumping']);
  assert.deepEqual(verdicts(scriptedRide(rest(), pump(60, { hz: 2.8, kmh: 11 }), rest())), ['no_pumping']);
});

test('a land sport is rejected unless the wrist pumps', () => {
  const recording = { ...scriptedRide(rest(), pump(30), rest()), sport: 'cycling' };
  assert.deepEqual(verdicts(withoutWrist(recording)), ['land_sport']);
  assert.deepEqual(verdicts(recording), ['run']);
  assert.deepEqual(verdicts({ ...withoutWrist(recording), sport: 'surfing' }), ['run']);
});

test('speed that goes nowhere, and a swimming wrist, are drift', () => {
  const onTheSpot = withFixes(scriptedRide(rest(60)), [20, 35], ({ t, lat }) => ({
    lat: lat + 1e-5 * Math.sin(t),
    speedMs: t < 21_000 ? 1.5 : 2.7,
  }));
  assert.deepEqual(verdicts(withoutWrist(onTheSpot)), ['gps_drift']);
  assert.deepEqual(verdicts(scriptedRide(rest(), { s: 12, kmh: 9, g: 0.6, hz: 0.55 }, rest())), ['gps_drift']);
});

test('a fix that races off after a run costs neither the run nor the record', () => {
  const { analysis } = analyse(positionsOnly(scriptedRide(rest(), coast(60), coast(8, 55), rest())));
  assert.equal(analysis.runCount, 1);
  assertNear(analysis.foilDistM, 240, 8);
  assertNear(analysis.maxSpeedMs, 4, 0.1);
});

test('a touchdown splits no run, and jitter after a fall lengthens none', () => {
  const { runs } = analyse(
    withoutWrist(scriptedRide(rest(), coast(20), coast(4, 7), coast(20), ...ramp(3, 7, 9, 4, 7), rest())),
  ).analysis;
  assert.equal(runs.length, 1);
  assertNear(runs[0].endT, 64_000, 200);
});

test('the wrist carries a run through a long gap, but only while it pumps', () => {
  const lost = (...middle) =>
    withFixes(scriptedRide(rest(), pump(20), ...middle, pump(20), rest()), [40, 70], () => null);
  const { analysis, track } = analyse(lost(pump(30)));
  assert.deepEqual([analysis.runCount, analysis.pumpCount, track.breaks], [1, 105, []]);
  assertNear(analysis.foilDistM, 280, 3);
  assertNear(analysis.gpsCoverage, 80 / 110, 0.01);

  const [first, second] = analyse(lost(pump(4), rest(22), pump(4))).analysis.runs;
  assertNear(first.endT, 44_000, 300);
  assertNear(second.startT, 66_000, 300);
});

test('a fall ends the run, whatever track the watch invents under water', () => {
  const { runs } = analyse(withBlow(scriptedRide(rest(), pump(20), coast(4), rest()), 40)).analysis;
  assertNear(runs[0].endT, 40_000, 500);
  assert.deepEqual([runs[0].pumpCount >= 29, runs[0].glideCount], [true, 0]);
});

test('a beginner whose every start fails still sees the attempts', () => {
  const attempt = [rest(), ...ramp(3, 8, 9, 3)];
  const recording = [20, 44, 60].reduce(withBlow, scriptedRide(...attempt, ...attempt, rest(30)));
  for (const variant of [recording, withoutWrist(recording), positionsOnly(recording)]) {
    const { startAttempts, startSuccesses, failedStartTimes } = analyse(variant).analysis;
    assert.deepEqual([startAttempts, startSuccesses], [2, 0]);
    assertNear(failedStartTimes[1], 44_000, 1000);
  }
});
