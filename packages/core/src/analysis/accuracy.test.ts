import assert from 'node:assert/strict';
import { test } from 'node:test';
import { simulateRide } from '../simulator/simulate-ride.ts';
import { analyse } from './analyse.ts';
import { missedTargets } from './testing/accuracy.ts';

test('simulated riders of every skill are analysed within the targets', () => {
  const trials = Array.from({ length: 30 }, (_, seed) => {
    const { recording, truth } = simulateRide({
      seed,
      startedAt: '2026-06-01T09:00:00Z',
      durationS: 1200,
      skill: (seed % 10) / 9,
      accelRateHz: [50, 25, 100][seed % 3],
    });
    return { truth, analysis: analyse(recording).analysis };
  });
  assert.deepEqual(missedTargets(trials), []);

  const failed = trials.flatMap(({ truth, analysis }) =>
    truth.failedStartTimes.map((t) => analysis.failedStartTimes.some((found) => Math.abs(found - t) < 1000)),
  );
  const foundCount = trials.flatMap(({ analysis }) => analysis.failedStartTimes).length;
  assert.ok((2 * failed.filter(Boolean).length) / (failed.length + foundCount) > 0.97);
});
