import { positionAt } from '../../geo.ts';
import type { AccelBlock, Recording, TrackPoint } from '../../recording/recording.ts';

const START = '2026-06-01T09:00:00.000Z';
const DOCK = { lat: 47.35, lon: 8.54 };
const RATE_HZ = 50;

export interface Scene {
  s: number;
  kmh: number;
  /** The peak of the wrist's vertical swing. Without it the wrist is calm. */
  g?: number;
  hz?: number;
}

export const rest = (s = 20): Scene => ({ s, kmh: 0 });
export const pump = (s: number, changes: Partial<Scene> = {}): Scene => ({ s, kmh: 14.4, g: 0.8, hz: 1.5, ...changes });
export const coast = (s: number, kmh = 14.4): Scene => ({ s, kmh });

/** A noiseless ride due north, with a fix and a block of acceleration each second, so that its figures are known. */
export function scriptedRide(...scenes: Scene[]): Recording {
  const points: TrackPoint[] = [];
  const accel: AccelBlock[] = [];
  let northM = 0;
  for (const { s, kmh, g = 0, hz = 0 } of scenes) {
    for (let second = 0; second < s; second++) {
      const t = 1000 * points.length;
      northM += kmh / 7.2;
      points.push({ t: t + 500, ...positionAt(DOCK, { eastM: 0, northM }), speedMs: kmh / 3.6, hAccM: 4 });
      northM += kmh / 7.2;
      const samplesMg = new Int16Array(3 * RATE_HZ);
      for (let i = 0; i < RATE_HZ; i++) {
        samplesMg[3 * i + 2] = 1000 * (1 - g * Math.cos(2 * Math.PI * hz * (second + i / RATE_HZ)));
      }
      accel.push({ tStart: t, rateHz: RATE_HZ, samplesMg });
    }
  }
  const endedAt = new Date(Date.parse(START) + 1000 * points.length).toISOString();
  return { sessionId: '5d7c1c1e-6f0b-4c53-9a55-0d6c5b1f2a10', startedAt: START, endedAt, points, hr: [], accel };
}

/** Changes the fixes from one second up to another. A change that gives null removes the fix. */
export const withFixes = (
  recording: Recording,
  [fromS, toS]: [number, number],
  change: (point: TrackPoint) => Partial<TrackPoint> | null,
): Recording => ({
  ...recording,
  points: recording.points.flatMap((point) => {
    const changes = point.t >= 1000 * fromS && point.t < 1000 * toS ? change(point) : {};
    return changes ? { ...point, ...changes } : [];
  }),
});

export const withoutWrist = (recording: Recording): Recording => ({ ...recording, accel: [] });

export const positionsOnly = (recording: Recording): Recording =>
  withFixes(withoutWrist(recording), [0, Infinity], () => ({ speedMs: null, hAccM: null }));
