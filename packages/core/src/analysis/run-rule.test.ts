import assert from 'node:assert/strict';
import { test } from 'node:test';
import { findFastStretches } from './run-rule.ts';
import { speed3sAt } from './speed-3s.ts';
import { THRESHOLDS } from './thresholds.ts';

const series = (kmh, seconds = kmh.map((_, i) => i)) => ({
  t: seconds.map((s) => 1000 * s),
  speedMs: kmh.map((speed) => speed / 3.6),
});
const stretches = (...args) => findFastStretches(series(...args), THRESHOLDS).map(({ first, last }) => [first, last]);

test('a run needs 8 km/h for 3 s', () => {
  assert.deepEqual(stretches([0, 8, 8, 8, 8, 0]), [[1, 4]]);
  assert.deepEqual(stretches([0, 20, 20, 20, 7.9, 20, 20, 0]), []);
});

test('it ends after 2 s under 6 km/h, or at a long gap', () => {
  assert.deepEqual(stretches([9, 9, 9, 9, 5, 5, 6, 6, 5, 5, 5, 7]), [[0, 7]]);
  assert.deepEqual(stretches([9, 9, 9, 9], [0, 3, 18, 21]), [[0, 3]]);
  assert.deepEqual(stretches([9, 9, 9, 9], [0, 3, 19, 22]), [
    [0, 1],
    [2, 3],
  ]);
});

test('the 3-second speed is the mean of the fixes less than 3 s old', () => {
  const speeds = { t: [0, 1000, 2000, 3000, 9000], speedMs: [9, 1, 2, 6, 5] };
  assert.deepEqual(
    [0, 3, 4].map((i) => speed3sAt(speeds, i)),
    [9, 3, 5],
  );
});
