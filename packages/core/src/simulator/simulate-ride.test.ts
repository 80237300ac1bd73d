import assert from 'node:assert/strict';
import { test } from 'node:test';
import { analyse } from '../analysis/analyse.ts';
import { distanceM } from '../geo.ts';
import { decodeSessionFile, encodeSessionFile } from '../recording/session-file.ts';
import { demoRecording } from './demo-session.ts';
import { simulateRide } from './simulate-ride.ts';

const options = { seed: 3, startedAt: '2026-06-01T09:00:00.000Z', durationS: 600 };

test('a seed gives one ride, which is a valid session file, whichever sensors are on', () => {
  const ride = simulateRide(options);
  assert.deepEqual(simulateRide(options), ride);
  assert.deepEqual(decodeSessionFile(encodeSessionFile(ride.recording)), ride.recording);
  assert.notEqual(simulateRide({ ...options, seed: 4 }).recording.sessionId, ride.recording.sessionId);
  const bare = simulateRide({ ...options, heartRate: false, accelRateHz: 0 });
  assert.deepEqual(bare, { ...ride, recording: { ...ride.recording, hr: [], accel: [] } });
});

test('even 30 s have a run that ends in time, near the dock', () => {
  const origin = { lat: -41, lon: 179.9999 };
  for (let seed = 0; seed < 50; seed++) {
    const { recording, truth } = simulateRide({ ...options, seed, origin, durationS: 30, accelRateHz: 0 });
    assert.ok(truth.runs.length > 0 && truth.runs.at(-1).endT < 30_000, `seed ${seed}`);
    assert.ok(recording.points.every((point) => distanceM(origin, point) < 100));
  }
});

test('skill brings longer runs and fewer failed starts', () => {
  const [beginner, expert] = [0, 1].map(
    (skill) => simulateRide({ ...options, durationS: 3600, accelRateHz: 0, skill }).truth,
  );
  const longestM = ({ runs }) => Math.max(...runs.map((run) => run.distM));
  assert.ok(longestM(expert) > 5 * longestM(beginner));
  assert.ok(beginner.failedStartTimes.length > 5 * expert.failedStartTimes.length);
});

test('the demo is marked as simulated and has something for every figure', () => {
  const recording = demoRecording({ sessionId: '5d7c1c1e-6f0b-4c53-9a55-0d6c5b1f2a10', startedAt: options.startedAt });
  const { powerW, ...figures } = analyse(recording).analysis;
  assert.equal(recording.simulated, true);
  assert.ok(Object.values(figures).every((figure) => figure !== null));
  assert.ok(figures.runCount >= 5 && figures.startAttempts > figures.runCount);
});
