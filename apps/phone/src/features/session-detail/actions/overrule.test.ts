import assert from 'node:assert/strict';
import { test } from 'node:test';
import { analyse } from '@pumpfoil/core/analysis/analyse';
import { simulateRide } from '@pumpfoil/core/simulator/simulate-ride';
import { overrule } from './overrule.ts';

const ride = { seed: 2, startedAt: '2026-06-05T15:00:00Z', durationS: 900 };

test('two runs are excluded one after the other, and counting one again leaves the other out', () => {
  const { recording } = simulateRide(ride);
  const { runs } = analyse(recording).analysis;
  const both = overrule(overrule([], runs[0]), runs[1]);
  const without = analyse(recording, { overrides: both }).analysis;
  assert.equal(without.runCount, runs.length - 2);

  const [first] = without.rejected.filter(({ reason }) => reason === 'excluded');
  assert.deepEqual(overrule(both, first), [both[1]]);
});

test('a rejected stretch counts, and excluding it brings back its own reason', () => {
  const recording = { ...simulateRide({ ...ride, accelRateHz: 0 }).recording, sport: 'cycling' };
  const counted = overrule([], analyse(recording).analysis.rejected[0]);
  const { runs } = analyse(recording, { overrides: counted }).analysis;

  assert.deepEqual(
    runs.map(({ forced }) => forced),
    [true],
  );
  assert.deepEqual(overrule(counted, runs[0]), []);
});
