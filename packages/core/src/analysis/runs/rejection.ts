import { averageSpeedMs, type CleanTrack, fixesIn, spanOf } from '../gps/clean-track.ts';
import { Source } from '../gps/speeds.ts';
import { MAX_JITTER_SPEED_MS } from '../limits.ts';
import type { FixRange } from '../run-rule.ts';
import type { RejectionReason } from '../schema.ts';
import { lengthMs, totalMs, widened } from '../spans.ts';
import type { Evidence, Stretch } from './stretch.ts';
import { MAX_STEADY_DRIFT_MS } from './track-verdict.ts';

/** Nobody foils this long without pumping. */
const MAX_UNPUMPED_MS = 20_000;
/** A wrist above this RMS is at work. At rest it has 0.01 to 0.03 g. */
const RESTLESS_G = 0.1;
/** A doubtful stretch this short is believed only if the fix is sound for some seconds around it. */
const BRIEF_MS = 8000;
const SURROUNDINGS_MS = 6000;
/** About as long as a red light. */
const MAX_TRAFFIC_STOP_MS = 60_000;
/** A dock start gains about 3 m/s in the 3 s around take-off; traffic that creeps on gains 2 at most. */
const JUMP_SPEED_GAIN_MS = 2.4;
const JUMP = { beforeMs: 2000, afterMs: 1000 };

/** Why a stretch is no run, if it is none. It arrives with the verdict of the track alone. */
export function judge(stretch: Stretch, { track, onLand, thresholds }: Evidence): RejectionReason | null {
  const { fixes, strokes, rejection } = stretch;
  if (onLand) return 'land_sport';
  if (rejection) return rejection;
  // The wrist can show that the rider fell at once, and that the rest of the track is invented.
  if (lengthMs(stretch) < 1000 * thresholds.foilStartS) return 'gps_drift';
  if (strokes?.periodMs) return null;
  if (strokes && totalMs(strokes.covered) >= MAX_UNPUMPED_MS) return 'no_pumping';

  const atJitterSpeed = averageSpeedMs(track, fixes) <= MAX_JITTER_SPEED_MS;
  const swimming = atJitterSpeed && strokes !== null && strokes.rmsG > RESTLESS_G;
  const byPositions = track.source.subarray(fixes.first, fixes.last + 1).some((source) => source >= Source.positions);
  const doubtful = (atJitterSpeed || byPositions) && lengthMs(spanOf(track, fixes)) < BRIEF_MS;
  return swimming || (doubtful && hasTroubleAround(track, fixes)) ? 'gps_drift' : null;
}

/** Whether the fix wanders or gets lost. */
function hasTroubleAround(track: CleanTrack, fixes: FixRange): boolean {
  const { t, source, gapMs } = track;
  const { first, last } = fixesIn(track, widened(spanOf(track, fixes), SURROUNDINGS_MS));
  for (let i = Math.max(1, first); i <= Math.min(t.length - 1, last + 1); i++) {
    if (source[i] === Source.erraticPositions || t[i] - t[i - 1] > gapMs) return true;
  }
  return false;
}

/** A drive has slow parts too: what is only a stop away from a vehicle, and shows no sign of foiling, is that vehicle. */
export function spreadVehicles(track: CleanTrack, stretches: Stretch[]): Stretch[] {
  const driven = stretches.map((stretch) => stretch.rejection === 'vehicle' && lengthMs(stretch) > MAX_STEADY_DRIFT_MS);
  const showsFoiling = ({ strokes, fixes }: Stretch) =>
    strokes ? strokes.periodMs !== null : startsWithJump(track, fixes);
  const spread = (from: number, to: number) => {
    const stopMs = stretches[Math.max(from, to)].startT - stretches[Math.min(from, to)].endT;
    driven[to] ||= driven[from] && stopMs <= MAX_TRAFFIC_STOP_MS && !showsFoiling(stretches[to]);
  };
  for (let i = 1; i < stretches.length; i++) spread(i - 1, i);
  for (let i = stretches.length - 1; i > 0; i--) spread(i, i - 1);
  return stretches.map((stretch, i) => (driven[i] ? { ...stretch, rejection: 'vehicle' } : stretch));
}

function startsWithJump(track: CleanTrack, { first }: FixRange): boolean {
  const jump = fixesIn(track, { startT: track.t[first] - JUMP.beforeMs, endT: track.t[first] + JUMP.afterMs });
  const standingSpeedMs = jump.first < first ? track.speedMs[jump.first] : 0;
  return track.speedMs[jump.last] - standingSpeedMs >= JUMP_SPEED_GAIN_MS;
}
