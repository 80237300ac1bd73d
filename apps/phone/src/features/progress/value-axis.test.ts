import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { valueAxis } from './value-axis.ts';

test('foiling time counts in minutes, and in hours once those grow many', () => {
  const labels = ({ unit, ticks }) => [unit, ...ticks.map(({ value }) => value)];
  assert.deepEqual(labels(valueAxis('foilTimeS', 25 * 60)), ['min', 0, 10, 20, 30]);
  assert.deepEqual(labels(valueAxis('foilTimeS', 55 * 3600)), ['h', 0, 20, 40, 60]);
  assert.deepEqual(labels(valueAxis('startSuccess', 0.3)), ['%', 0, 50, 100]);
});

test('the highest bar fits, and ticks are whole numbers, also when there is nothing to show', () => {
  const metrics = fc.constantFrom('foilTimeS', 'longestRunM', 'distPerPumpM');
  return fc.assert(
    fc.property(metrics, fc.double({ min: 0, max: 1e7, noNaN: true }), (metric, highest) => {
      const { ticks, shareOf } = valueAxis(metric, highest);
      assert.ok(shareOf(highest) >= 0 && shareOf(highest) <= 1);
      assert.ok(ticks.length > 1 && ticks.every(({ value }) => Number.isInteger(value)));
    }),
    { seed: 1 },
  );
});
