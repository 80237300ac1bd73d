import { randomUUID } from 'node:crypto';
import type { Recording } from '@pumpfoil/core/recording/recording';
import { encodeSessionFile } from '@pumpfoil/core/recording/session-file';
import { simulateRide } from '@pumpfoil/core/simulator/simulate-ride';

/** A short simulated ride under a new id, as a watch would record it: not marked as the demo session. */
export function ride(options: Partial<Parameters<typeof simulateRide>[0]> = {}, header: Partial<Recording> = {}) {
  const defaults = { seed: 1, startedAt: '2026-06-01T09:00:00.000Z', durationS: 120, sessionId: randomUUID() };
  const recording = { ...simulateRide({ ...defaults, ...options }).recording, simulated: undefined, ...header };
  return { id: recording.sessionId, recording, bytes: encodeSessionFile(recording) };
}
