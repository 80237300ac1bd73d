import type { Offset } from '../geo.ts';
import type { Span } from '../recording/recording.ts';

export const STEP_MS = 100;
export const STEP_S = STEP_MS / 1000;

export type Activity = 'rest' | 'jump' | 'pump' | 'glide' | 'touchdown' | 'fall' | 'swim';

/** Where the rider is, measured from the dock, and what they do. */
export interface Moment extends Offset {
  activity: Activity;
  speedMs: number;
  /** Clockwise from north. */
  headingRad: number;
}

/** One cycle of the wrist, from trough to trough. Its peak, half-way, is the pump. */
export interface Stroke extends Span {
  peakG: number;
}

/** What really happened, before any sensor measured it. */
export interface Motion {
  /** One every `STEP_MS`. */
  moments: Moment[];
  strokes: Stroke[];
  runs: (Span & { distM: number })[];
  glides: Span[];
  failedStartTimes: number[];
}

export const momentAt = ({ moments }: Motion, t: number): Moment =>
  moments[Math.min(moments.length - 1, Math.floor(t / STEP_MS))];
