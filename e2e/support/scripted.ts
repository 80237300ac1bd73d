import { randomUUID } from 'node:crypto';
import { rest, type Scene, scriptedRide } from '@pumpfoil/core/analysis/testing/scripted-ride';
import { encodeSessionFile } from '@pumpfoil/core/recording/session-file';

/** The file of a session with known figures: one run for each scene, with a rest around it. */
export function sessionOf(start: string | number, ...runs: Scene[]): Uint8Array {
  const recording = scriptedRide(rest(), ...runs.flatMap((run) => [run, rest()]));
  const startedAt = new Date(start);
  const endedAt = new Date(startedAt.getTime() + Date.parse(recording.endedAt) - Date.parse(recording.startedAt));
  return encodeSessionFile({
    ...recording,
    sessionId: randomUUID(),
    startedAt: startedAt.toISOString(),
    endedAt: endedAt.toISOString(),
  });
}
