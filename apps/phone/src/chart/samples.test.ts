import assert from 'node:assert/strict';
import { test } from 'node:test';
import { range } from 'd3-array';
import * as fc from 'fast-check';
import { trackSamples } from './samples.ts';

const TEN_HOURS = { startT: 0, endT: 36_000_000 };
const everySecond = range(0, TEN_HOURS.endT + 1, 1000);

test('a short stretch keeps every fix, and none from outside it', () => {
  const samples = trackSamples({ t: [0, 1000, 2000, 3000], breaks: [] }, [1, 2, 3, 4], { startT: 1000, endT: 2000 });
  assert.deepEqual(samples, [
    { t: 1000, value: 2 },
    { t: 2000, value: 3 },
  ]);
});

test('ten hours thin out to a screenful that keeps a peak and a dip of one second', () => {
  const index = fc.integer({ min: 0, max: everySecond.length - 2 });
  fc.assert(
    fc.property(index, (peak) => {
      const values = everySecond.map((t) => 5 + Math.sin(t));
      values[peak] = 9;
      values[peak + 1] = 0;
      const samples = trackSamples({ t: everySecond, breaks: [] }, values, TEN_HOURS);

      assert.ok(samples.length < 700);
      assert.ok(samples.some(({ t, value }) => t === everySecond[peak] && value === 9));
      assert.ok(samples.some(({ value }) => value === 0));
    }),
    { seed: 1, numRuns: 10 },
  );
});

test('no line crosses a break in the track or a missing value, however thinned out', () => {
  const values = everySecond.map((_, index) => (index === 20_000 ? null : 5));
  const samples = trackSamples({ t: everySecond, breaks: [10_050] }, values, TEN_HOURS);

  const aroundGaps = samples.flatMap(({ value }, index) =>
    value === null ? [samples[index - 1].t, samples[index + 1].t] : [],
  );
  assert.deepEqual(aroundGaps, [10_049_000, 10_050_000, 19_999_000, 20_001_000]);
});
