import assert from 'node:assert/strict';
import { test } from 'node:test';
import { simulateRide } from '../simulator/simulate-ride.ts';
import { analyse } from './analyse.ts';
import { outlineOf } from './outline.ts';

const corner = { t: [0, 1, 2, 3], lat: [60, 60.001, 60.001, 61], lon: [179.999, 179.999, -179.9, 0] };

test('the outline is of the runs, in true proportions with north up', () => {
  assert.equal(
    outlineOf({ ...corner, lon: [179.9995, 179.9995, -179.9995, 0] }, [{ startT: 0, endT: 2 }]),
    'M25 100L25 0L75 0',
  );
});

test('without runs it is of the whole track, and without a track it is empty', () => {
  assert.equal(outlineOf(corner, []).split('L').length, 4);
  assert.equal(outlineOf({ t: [], lat: [], lon: [] }, []), '');
});

test('it stays near 1 kB however long the session', () => {
  const { recording } = simulateRide({ seed: 1, startedAt: '2026-06-01T09:00:00Z', durationS: 7200, accelRateHz: 0 });
  assert.ok(analyse(recording).outline.length < 1300);
});
