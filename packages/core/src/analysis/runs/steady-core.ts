import { speedMsFrom } from '../../units.ts';
import { averageSpeedMs, type CleanTrack } from '../gps/clean-track.ts';
import { chordSpeedMs } from '../gps/path.ts';
import { Source } from '../gps/speeds.ts';
import { MAX_FOIL_SPEED_MS, MAX_JITTER_SPEED_MS } from '../limits.ts';
import type { FixRange } from '../run-rule.ts';
import type { Thresholds } from '../thresholds.ts';

/** Even in a U-turn a foil gets this share of its way from where it was. Jitter stays on the spot. */
const MIN_HEADWAY = 0.5;
/** Headway is judged over this many fixes to either side, unless they are far apart. */
const HEADWAY_FIXES = 2;
const HEADWAY_MS = 8000;
/** A second of doubtful track outweighs this many good ones. */
const DOUBT_WEIGHT = 2;

/** Whether the step that leads to fix `i` of a stretch is real travel. */
export function isSteadyStep(track: CleanTrack, stretch: FixRange, i: number): boolean {
  const { t, source, speedMs } = track;
  if (source[i] === Source.erraticPositions || source[i - 1] === Source.erraticPositions) return false;
  const first = Math.max(stretch.first, i - 1 - HEADWAY_FIXES);
  const last = Math.min(stretch.last, i + HEADWAY_FIXES);
  if (t[last] - t[first] > HEADWAY_MS)
    return chordSpeedMs(track, i - 1, i) >= (MIN_HEADWAY * (speedMs[i - 1] + speedMs[i])) / 2;
  return chordSpeedMs(track, first, last) >= MIN_HEADWAY * averageSpeedMs(track, { first, last });
}

export const isFoilStep = (track: CleanTrack, stretch: FixRange, i: number): boolean =>
  track.speedMs[i] <= MAX_FOIL_SPEED_MS && isSteadyStep(track, stretch, i);

/**
 * A stretch without the drift that a fall or a returning fix adds to its ends: the part in which good track outweighs
 * doubtful track by the most. Trouble in the middle of a run is outweighed from both sides, and so splits nothing.
 */
export function steadyCore(track: CleanTrack, stretch: FixRange): FixRange {
  let core = { first: stretch.first, last: stretch.first };
  let bestMs = 0;
  let first = stretch.first;
  let weightMs = 0;
  for (let i = stretch.first + 1; i <= stretch.last; i++) {
    const stepMs = Math.min(track.t[i] - track.t[i - 1], track.gapMs);
    weightMs += isFoilStep(track, stretch, i) ? stepMs : -DOUBT_WEIGHT * stepMs;
    if (weightMs < 0) {
      first = i;
      weightMs = 0;
    } else if (weightMs > bestMs) {
      core = { first, last: i };
      bestMs = weightMs;
    }
  }
  return core;
}

/**
 * A stretch without the jitter that keeps the speed rule alive after a fall. A dip, a gap or a hole in the speeds lies
 * inside the run only if the rider flies again after it: faster than any jitter, or at the start speed for its time.
 */
export function withoutAftermath(track: CleanTrack, { first, last }: FixRange, thresholds: Thresholds): FixRange {
  const { t, speedMs, source, gapMs } = track;
  const startSpeedMs = speedMsFrom('kmh', thresholds.foilStartKmh);
  const endSpeedMs = speedMsFrom('kmh', thresholds.foilEndKmh);
  let flown = last;
  let heldMs = 0;
  for (let i = last; i > first; i--) {
    const known = source[i] !== Source.bridged;
    if (known && (speedMs[i] > MAX_JITTER_SPEED_MS || heldMs >= 1000 * thresholds.foilStartS)) break;
    const interrupted = !known || speedMs[i] < endSpeedMs || t[i] - t[i - 1] > gapMs;
    if (interrupted) flown = i - 1;
    heldMs = interrupted || speedMs[i] < startSpeedMs ? 0 : heldMs + t[i] - t[i - 1];
  }
  return { first, last: flown };
}
