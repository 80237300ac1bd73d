import { execFile } from 'node:child_process';
import { join } from 'node:path';
import { promisify } from 'node:util';
import type { Recording } from '@pumpfoil/core/recording/recording';

interface Event {
  kind: 'fix' | 'heartRate' | 'accel' | 'tick' | 'pause' | 'resume' | 'crash' | 'diskFull' | 'diskFreed';
  t: number;
  values: number[];
}

export const event = (kind: Event['kind'], t: number, ...values: number[]): Event => ({ kind, t, values });

/** What the sensors and the clock of a watch would have said during this recording. */
export function eventsOf({ startedAt, endedAt, points, hr, accel }: Recording): Event[] {
  const durationS = Math.ceil((Date.parse(endedAt) - Date.parse(startedAt)) / 1000);
  return [
    ...points.map(({ t, lat, lon, speedMs, hAccM }) => event('fix', t, lat, lon, speedMs ?? -1, hAccM ?? 0)),
    ...hr.map(({ t, bpm }) => event('heartRate', t, bpm)),
    ...accel.flatMap(({ tStart, rateHz, samplesMg }) =>
      Array.from({ length: samplesMg.length / 3 }, (_, index) => {
        const g = Array.from(samplesMg.subarray(3 * index, 3 * index + 3), (milliG) => milliG / 1000);
        return event('accel', tStart + (index * 1000) / rateHz, ...g);
      }),
    ),
    ...Array.from({ length: durationS }, (_, second) => event('tick', 1000 * (second + 1))),
  ];
}

/** Plays events to the Swift recorder, between a start and a stop. ScriptedWatch/main.swift defines the answer. */
export async function rideSwiftWatch(startedAt: string, events: Event[], config?: string) {
  const command = ['swift', 'run', '--package-path', 'apps/phone', '--scratch-path', '.build', 'scripted-watch'];
  const cwd = join(import.meta.dirname, '../../..');
  const running = promisify(execFile)('scripts/swift-env.sh', command, { cwd, maxBuffer: 2 ** 28 });
  const script = { startedAtMs: Date.parse(startedAt), config, events: events.toSorted((a, b) => a.t - b.t) };
  // If the build fails, its message matters, not the pipe that it broke.
  running.child.stdin?.on('error', () => {}).end(JSON.stringify(script));
  return JSON.parse((await running).stdout);
}
