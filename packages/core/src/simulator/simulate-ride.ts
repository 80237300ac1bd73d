import { v4 as uuidFrom } from 'uuid';
import type { Position } from '../geo.ts';
import type { Recording } from '../recording/recording.ts';
import { measureGps } from './gps.ts';
import { measureHeart } from './heart.ts';
import { type Motion, momentAt } from './motion.ts';
import { seededRandom } from './random.ts';
import { Ride } from './ride.ts';
import { inventRider, type Rider } from './rider.ts';
import { measureWrist } from './wrist.ts';

/** Off the Mythenquai in Lake Zurich, with open water to the east. */
const LAKE_ZURICH: Position = { lat: 47.3535, lon: 8.5378 };
const EAST_RAD = Math.PI / 2;

export interface RideOptions {
  seed: number;
  /** ISO 8601. */
  startedAt: string;
  /** From 30 s on, a ride has at least one run. */
  durationS: number;
  /** The dock. Runs lead east from it. */
  origin?: Position;
  /** By default it follows from the seed and the start. */
  sessionId?: string;
  heartRate?: boolean;
  /** 0 leaves acceleration out. */
  accelRateHz?: number;
  /** From 0, a first day, to 1, runs of minutes. */
  skill?: number;
  /** Replaces traits that otherwise follow from the seed and the skill. */
  rider?: Partial<Rider>;
  /** Scales lost fixes and speed bursts: 0 has none, 1 is an ordinary watch. */
  gpsFaults?: number;
}

/** What a perfect analysis would find. */
export interface Truth extends Pick<Motion, 'runs' | 'glides' | 'failedStartTimes'> {
  pumpTimes: number[];
  max3sSpeedMs: number;
}

/** A plausible session with its truth. The same options give the same ride; each sensor has noise of its own. */
export function simulateRide(options: RideOptions): { recording: Recording; truth: Truth } {
  const { seed, durationS, origin = LAKE_ZURICH, heartRate = true, accelRateHz = 50, gpsFaults = 1 } = options;
  const startMs = Date.parse(options.startedAt);
  const [forRide, forGps, forHeart, forWrist] = [0, 1, 2, 3].map((stream) => seededRandom(4 * seed + stream));
  const rider = { ...inventRider(forRide, options.skill ?? 0.5), ...options.rider };
  const motion = new Ride(forRide, rider, EAST_RAD).play(durationS);
  const recording: Recording = {
    sessionId: options.sessionId ?? sessionIdOf(seed, startMs),
    startedAt: new Date(startMs).toISOString(),
    endedAt: new Date(startMs + durationS * 1000).toISOString(),
    points: measureGps(forGps, motion, origin, durationS, gpsFaults),
    hr: heartRate ? measureHeart(forHeart, motion, rider.restingBpm, durationS) : [],
    accel: accelRateHz > 0 ? measureWrist(forWrist, motion, rider, durationS, accelRateHz) : [],
  };
  return { recording, truth: truthOf(motion) };
}

function sessionIdOf(seed: number, startMs: number): string {
  const [bySeed, byStart] = [seededRandom(seed), seededRandom(startMs / 1000)];
  return uuidFrom({ random: Uint8Array.from({ length: 16 }, (_, i) => (i % 2 ? bySeed : byStart).between(0, 256)) });
}

function truthOf(motion: Motion): Truth {
  const { runs, glides, failedStartTimes, strokes } = motion;
  const speedAt = (t: number) => momentAt(motion, t).speedMs;
  let max3sSpeedMs = 0;
  for (const { startT, endT } of runs) {
    for (let t = startT; t + 2000 <= endT; t += 500) {
      max3sSpeedMs = Math.max(max3sSpeedMs, (speedAt(t) + speedAt(t + 1000) + speedAt(t + 2000)) / 3);
    }
  }
  const pumpTimes = strokes.map(({ startT, endT }) => Math.round((startT + endT) / 2));
  return { runs, glides, failedStartTimes, pumpTimes, max3sSpeedMs };
}
