import assert from 'node:assert/strict';
import { test } from 'node:test';
import { analyse } from '../analyse.ts';
import { assertNear } from '../testing/near.ts';
import { coast, positionsOnly, rest, scriptedRide, withFixes, withoutWrist } from '../testing/scripted-ride.ts';

const ride = withoutWrist(scriptedRide(rest(), coast(60), rest()));
const frozenAt =
  ({ lat, lon }) =>
  () => ({ lat, lon });

const FAULTS = {
  'first fixes on another continent': (r) => withFixes(r, [0, 12], () => ({ lat: -33.9, lon: 151.2 })),
  'fixes at latitude and longitude 0': (r) => withFixes(r, [40, 44], () => ({ lat: 0, lon: 0 })),
  'a latitude out of range': (r) => withFixes(r, [40, 42], () => ({ lat: 470 })),
  'a spike of 40 m': (r) => withFixes(r, [40, 41], ({ lon }) => ({ lon: lon + 0.0005 })),
  'a leap of 2 km for 4 s': (r) => withFixes(r, [40, 44], ({ lat }) => ({ lat: lat + 0.02 })),
  'inaccurate fixes': (r) => withFixes(r, [40, 45], ({ lon }) => ({ lon: lon + 0.0004, hAccM: 21 })),
  'invalid fixes': (r) => withFixes(r, [40, 45], ({ lon }) => ({ lon: lon + 0.0004, hAccM: -1 })),
  'a speed of -1': (r) => withFixes(r, [30, 60], () => ({ speedMs: -1 })),
  'a speed of 0 throughout': (r) => withFixes(r, [0, 100], () => ({ speedMs: 0 })),
  'a burst inside the run': (r) => withFixes(r, [40, 46], () => ({ speedMs: 8 })),
  'a burst on the dock': (r) => withFixes(r, [5, 11], () => ({ speedMs: 28 })),
  'a burst on the last point': (r) => withFixes(r, [99, 100], () => ({ speedMs: 28 })),
  'a gap of 8 s': (r) => withFixes(r, [40, 48], () => null),
  'a fix frozen for 6 s': (r) => withFixes(r, [40, 46], frozenAt(r.points[39])),
  'points in reverse and twice': (r) => ({ ...r, points: [...r.points, ...r.points].reverse() }),
  'a track across the antimeridian': (r) => withFixes(r, [0, 100], ({ t }) => ({ lon: t < 50_000 ? 180 : -180 })),
};

for (const [name, damage] of Object.entries(FAULTS)) {
  test(`the run survives ${name}`, () => {
    for (const recording of [damage(ride), damage(positionsOnly(ride))]) {
      const { analysis, rawDistanceM } = analyse(recording);
      assert.deepEqual([analysis.runCount, analysis.startAttempts, analysis.rejected], [1, 1, []]);
      assertNear(analysis.foilDistM, 240, 5);
      assertNear(rawDistanceM, 240, 5);
      assertNear(analysis.maxSpeedMs, 4, 0.1);
    }
  });
}

test('points up to 10 s apart still give the run', () => {
  for (const everyS of [2, 5, 10]) {
    const points = positionsOnly(ride).points.filter((_, i) => i % everyS === 0);
    const { analysis } = analyse({ ...ride, points });
    assert.equal(analysis.runCount, 1);
    assertNear(analysis.foilDistM, 240, 4 * everyS);
    assertNear(analysis.gpsCoverage, 1, 0.01);
  }
});

test('nothing is measured across a pause, and it does not count as a lost fix', () => {
  const paused = { ...withFixes(ride, [45, 55], () => null), pauses: [{ startT: 45_000, endT: 55_000 }] };
  const { analysis, track, rawDistanceM } = analyse(paused);
  assert.deepEqual([analysis.runs[0].endT, analysis.runs[1].startT], [45_000, 55_000]);
  assertNear(rawDistanceM, 196, 1);
  assert.deepEqual([track.breaks, analysis.gpsCoverage], [[45], 1]);
});

test('a cached fix that repeats is no run and no coverage', () => {
  const { analysis } = analyse(withFixes(ride, [0, 100], () => ({ lat: 47, lon: 8, speedMs: 4 })));
  assert.deepEqual([analysis.runCount, analysis.totalDistM, analysis.gpsCoverage], [0, 0, 0]);
});

test('jitter on the dock adds no distance', () => {
  const jittering = withFixes(scriptedRide(rest(100)), [0, 100], ({ t, lat }) => ({
    lat: lat + 2e-5 * Math.sin(t),
    speedMs: 0.01,
  }));
  assertNear(analyse(jittering).rawDistanceM, 1, 0.1);
});
