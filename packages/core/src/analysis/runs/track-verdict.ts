import { averageSpeedMs, type CleanTrack, spanOf } from '../gps/clean-track.ts';
import { MAX_AVERAGE_SPEED_MS, MAX_FOIL_SPEED_MS, MAX_JITTER_SPEED_MS } from '../limits.ts';
import type { FixRange } from '../run-rule.ts';
import { lengthMs } from '../spans.ts';
import type { Thresholds } from '../thresholds.ts';
import { isSteadyStep } from './steady-core.ts';

/** Drift does not keep a steady course for this long. */
export const MAX_STEADY_DRIFT_MS = 15_000;
/** Real travel is steady for at least this share of its time. */
const MIN_STEADY_SHARE = 0.6;
/** Steady travel above a foil's top speed for this long takes an engine, or a sail. */
const MIN_SPEEDING_MS = 5000;

/** Why the track alone rules a stretch out, if it does. `core` is the part of it that looks like foiling. */
export function judgeTrack(
  track: CleanTrack,
  stretch: FixRange,
  core: FixRange,
  { foilStartS }: Thresholds,
): 'vehicle' | 'gps_drift' | null {
  const timeWhere = (passes: (i: number) => boolean) => {
    let ms = 0;
    for (let i = stretch.first + 1; i <= stretch.last; i++) if (passes(i)) ms += track.t[i] - track.t[i - 1];
    return ms;
  };
  const coreMs = lengthMs(spanOf(track, core));
  const speeding = (i: number) => track.speedMs[i] > MAX_FOIL_SPEED_MS && isSteadyStep(track, stretch, i);
  // A few seconds of it after a long run are the fix wandering off, and must not cost the rider the run.
  const tooFast =
    timeWhere(speeding) >= Math.max(MIN_SPEEDING_MS, Math.min(coreMs / 2, MAX_STEADY_DRIFT_MS)) ||
    averageSpeedMs(track, coreMs >= MAX_STEADY_DRIFT_MS ? core : stretch) > MAX_AVERAGE_SPEED_MS;
  if (tooFast) {
    const steadyMs = timeWhere((i) => isSteadyStep(track, stretch, i));
    if (steadyMs >= MIN_STEADY_SHARE * lengthMs(spanOf(track, stretch))) return 'vehicle';
  }
  if (coreMs >= MAX_STEADY_DRIFT_MS) return null;
  // Jitter is to be expected around a short run. Fast wandering is not.
  const wanderingMs = timeWhere((i) => (i <= core.first || i > core.last) && track.speedMs[i] > MAX_JITTER_SPEED_MS);
  return coreMs < Math.max(1000 * foilStartS, MIN_STEADY_SHARE * (coreMs + wanderingMs)) ? 'gps_drift' : null;
}
