import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { analyse } from '../analysis/analyse.ts';
import { coast, pump, rest, scriptedRide } from '../analysis/testing/scripted-ride.ts';
import { placeOf, sharedRideOf } from './shared-ride.ts';

const drive = () => coast(60, 60);
const scenes = fc.array(fc.constantFrom(pump(15), pump(30, { kmh: 17, hz: 1.2 }), drive(), coast(40)), {
  minLength: 1,
  maxLength: 5,
});

test('whatever is forced to count, the shared ride stays the same and lies within the detected runs', () =>
  fc.assert(
    fc.property(scenes, (stretches) => {
      const recording = scriptedRide(rest(), ...stretches.flatMap((stretch) => [stretch, rest(90)]));
      const detected = analyse(recording);
      const overrides = detected.analysis.rejected.map(({ startT, endT }) => ({ startT, endT, verdict: 'count' }));
      const forced = analyse(recording, { overrides });
      const shared = sharedRideOf(forced);
      assert.deepEqual(shared, sharedRideOf(detected));
      assert.deepEqual(placeOf(forced), placeOf(detected));

      const { runs } = detected.analysis;
      const inRun = (t) => runs.some(({ startT, endT }) => t >= startT && t <= endT);
      assert.deepEqual(shared.track.t, detected.track.t.filter(inRun));
      assert.equal(shared.track.breaks.length, Math.max(0, runs.length - 1));
      assert.ok(shared.phases.every(({ startT, endT }) => inRun((startT + endT) / 2)));
      assert.equal(shared.outline === '', runs.length === 0);
    }),
    { seed: 1, numRuns: 25 },
  ));

test("without a forced stretch, the shared figures are the rider's own", () => {
  const result = analyse(scriptedRide(rest(), pump(20), coast(4), pump(10), rest(), pump(60, { hz: 1.1 }), rest()));
  for (const [name, value] of Object.entries(sharedRideOf(result).stats)) {
    assert.ok(Math.abs(value / result.analysis[name] - 1) < 0.01, `${name}: ${value}, not ${result.analysis[name]}`);
  }
});

test('a session was ridden where its first run began, not where the watch was started', () => {
  const result = analyse(scriptedRide(rest(), drive(), rest(90), pump(20), rest()));
  const { lat, lon } = sharedRideOf(result).track;
  assert.deepEqual(placeOf(result), { lat: lat[0], lon: lon[0] });
  assert.ok(lat[0] - result.track.lat[0] > 0.008);
});
