import assert from 'node:assert/strict';
import { test } from 'node:test';
import { layOutChart } from './layout.ts';

const span = { startT: 60_000, endT: 120_000 };
const laneOf = (values: number[], fromZero = false) => ({
  height: 100,
  fromZero,
  lines: [
    { color: 'black', width: 1, samples: values.map((value, index) => ({ t: span.startT + index * 30_000, value })) },
  ],
});

test('a value lies on the grid line that names it, and lanes stack without overlap', () => {
  const { shapes, valueTicks } = layOutChart(span, [laneOf([0, 10, 19], true), laneOf([120, 150, 170])]);
  const [speed, heartRate] = shapes.lines.map(({ points }) => points);

  assert.deepEqual(speed[1], { x: 0.5, y: valueTicks.find(({ value }) => value === 10)?.at });
  assert.ok(Number(speed[0].y) < Number(heartRate[2].y));
  assert.equal(heartRate[0].y, 1);
});

test('time counts from the start of the span in round steps, and bands outside it are dropped', () => {
  const spans = [
    { startT: 0, endT: 30_000 },
    { startT: 75_000, endT: 90_000 },
  ];
  const { shapes, timeTicks } = layOutChart(span, [laneOf([1, 2, 3])], { spans, color: 'red' });

  assert.deepEqual(
    timeTicks.map(({ value }) => value),
    [0, 15, 30, 45],
  );
  assert.deepEqual(shapes.bands, [{ from: 0.25, to: 0.5, color: 'red' }]);
});

test('a value that never changes still gets an axis', () => {
  const { shapes } = layOutChart(span, [laneOf([130, 130, 130])]);
  assert.ok(shapes.lines[0].points.every(({ y }) => Number.isFinite(y)));
});
