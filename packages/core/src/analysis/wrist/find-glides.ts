import type { Span } from '../../recording/recording.ts';
import { MAX_GLIDE_MS } from '../limits.ts';
import { holds, lengthMs } from '../spans.ts';
import type { Thresholds } from '../thresholds.ts';
import { type Heave, sampleAt, timeOf } from './heave.ts';
import type { Rhythm } from './rhythm.ts';

/** The hand still moves in a glide, but mostly by less than this share of a stroke. */
const CALM_LEVEL = 0.3;
/** Not all of it, since the filter spreads the strokes and the fall on either side into the glide. */
const MIN_CALM_SHARE = 0.65;
/** A single swing of this share of a stroke ends the calm. */
const CALM_PEAK = 0.7;

/** The calm stretches between a run's pumps. A stroke reaches half a period to either side of its peak. */
export function findGlides(
  heave: Heave,
  rhythm: Rhythm,
  pumpTimes: number[],
  run: Span,
  { minGlideS }: Thresholds,
): Span[] {
  const halfStrokeMs = Math.round(rhythm.periodMs / 2);
  const starts = [run.startT, ...pumpTimes.map((t) => t + halfStrokeMs)];
  const ends = [...pumpTimes.map((t) => t - halfStrokeMs), run.endT];
  return starts
    .map((startT, i) => ({ startT, endT: ends[i] }))
    .filter(
      (rest) =>
        lengthMs(rest) >= 1000 * minGlideS &&
        lengthMs(rest) < MAX_GLIDE_MS &&
        holds(heave.covered, rest) &&
        isCalm(heave, rhythm, rest),
    );
}

function isCalm(heave: Heave, { strokeG }: Rhythm, { startT, endT }: Span): boolean {
  const from = sampleAt(heave, startT);
  const to = sampleAt(heave, endT);
  let calm = 0;
  for (let i = from; i < to; i++) if (Math.abs(heave.g[i]) < CALM_LEVEL * strokeG) calm++;
  return calm >= MIN_CALM_SHARE * (to - from);
}

/** When the calm that follows the pump at `pumpT` ends. Without a period of calm, when its stroke does. */
export function calmUntilT(heave: Heave, { periodMs, strokeG }: Rhythm, pumpT: number): number {
  const strokeEndT = pumpT + periodMs / 2;
  let i = sampleAt(heave, pumpT + periodMs);
  while (i < heave.g.length && Math.abs(heave.g[i]) < CALM_PEAK * strokeG) i++;
  return timeOf(heave, i) - strokeEndT < periodMs ? strokeEndT : timeOf(heave, i);
}
