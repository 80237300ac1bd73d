import { averageSpeedMs, type CleanTrack, fixesIn, spanOf } from '../gps/clean-track.ts';
import { Source } from '../gps/speeds.ts';
import { MAX_FOIL_AVERAGE_MS, MAX_FOIL_SPEED_MS, MAX_JITTER_SPEED_MS } from '../limits.ts';
import type { FixRange } from '../run-rule.ts';
import type { RejectionReason } from '../schema.ts';
import { lengthMs, totalMs, widened } from '../spans.ts';
import type { Thresholds } from '../thresholds.ts';
import { isSteadyStep } from './steady-core.ts';
import type { Stretch } from './stretch.ts';

/** Drift does not keep a steady course for this long. */
const SURE_MS = 15_000;
/** Positions alone cannot tell a run shorter than this from a wandering fix, unless all is quiet around it. */
const BRIEF_MS = 8000;
const SURROUNDINGS_MS = 6000;
/** A short run needs this share of its stretch to be steady. */
const MIN_STEADY_SHARE = 0.6;
/** Steady travel above a foil's top speed for this long takes an engine, or a sail. */
const MIN_SPEEDING_MS = 5000;
/** Nobody foils this long without pumping. */
const MAX_UNPUMPED_MS = 20_000;
/** Nobody gets from a foil into a moving car in less. A red light lasts about as long. */
const MAX_TRAFFIC_STOP_MS = 60_000;

/** As FIT names them. Running and walking are here, though some riders record with those profiles, and can overrule. */
const LAND_SPORTS = new Set([
  'alpine_skiing',
  'cross_country_skiing',
  'cycling',
  'driving',
  'e_biking',
  'golf',
  'hiking',
  'horseback_riding',
  'ice_skating',
  'inline_skating',
  'motorcycling',
  'mountaineering',
  'running',
  'snowboarding',
  'snowmobiling',
  'snowshoeing',
  'soccer',
  'walking',
]);

export const isLandSport = (sport: string | undefined): boolean => LAND_SPORTS.has(sport ?? '');

/** Why the track alone rules a stretch out, if it does. `core` is its steady part. */
export function judgeTrack(
  track: CleanTrack,
  stretch: FixRange,
  core: FixRange,
  thresholds: Thresholds,
): RejectionReason | null {
  let steadyMs = 0;
  let speedingMs = 0;
  for (let i = stretch.first + 1; i <= stretch.last; i++) {
    if (!isSteadyStep(track, stretch, i)) continue;
    steadyMs += track.t[i] - track.t[i - 1];
    if (track.speedMs[i] > MAX_FOIL_SPEED_MS) speedingMs += track.t[i] - track.t[i - 1];
  }
  const stretchMs = lengthMs(spanOf(track, stretch));
  const coreMs = lengthMs(spanOf(track, core));
  const mostlySteady = steadyMs >= MIN_STEADY_SHARE * stretchMs;
  if (mostlySteady && (speedingMs >= MIN_SPEEDING_MS || averageSpeedMs(track, stretch) > MAX_FOIL_AVERAGE_MS))
    return 'vehicle';
  if (coreMs >= SURE_MS) return null;
  return coreMs < 1000 * thresholds.foilStartS || coreMs < MIN_STEADY_SHARE * stretchMs ? 'gps_drift' : null;
}

/** Why a stretch that the track allows is no run, given that the wrist shows no pumping or was not recorded. */
export function judgeUnpumped(
  track: CleanTrack,
  { fixes, strokes }: Stretch,
  restless: boolean,
): RejectionReason | null {
  if (totalMs(strokes?.covered ?? []) >= MAX_UNPUMPED_MS) return 'no_pumping';
  // A wrist that works without the rhythm, at the speed of jitter, is swimming.
  if (restless && averageSpeedMs(track, fixes) <= MAX_JITTER_SPEED_MS) return 'gps_drift';
  const span = spanOf(track, fixes);
  const byPositions = track.source.subarray(fixes.first, fixes.last + 1).some((source) => source >= Source.positions);
  const doubtful = byPositions || averageSpeedMs(track, fixes) <= MAX_JITTER_SPEED_MS;
  return doubtful && lengthMs(span) < BRIEF_MS && isTroubled(track, fixesIn(track, widened(span, SURROUNDINGS_MS)))
    ? 'gps_drift'
    : null;
}

/** Whether the fix wanders or gets lost among these fixes, or right beside them. */
function isTroubled({ t, source, gapMs }: CleanTrack, { first, last }: FixRange): boolean {
  for (let i = Math.max(1, first); i <= Math.min(t.length - 1, last + 1); i++) {
    if (source[i] === Source.erraticPositions || t[i] - t[i - 1] > gapMs) return true;
  }
  return false;
}

/** A drive has slow parts too: whatever is not pumped, and is only a stop away from a vehicle, is the same vehicle. */
export function spreadVehicles(stretches: Stretch[]): Stretch[] {
  const driven = stretches.map((stretch) => stretch.rejection === 'vehicle' && lengthMs(stretch) >= SURE_MS);
  const spread = (from: number, to: number) => {
    const stopMs = stretches[Math.max(from, to)].startT - stretches[Math.min(from, to)].endT;
    driven[to] ||= driven[from] && stopMs <= MAX_TRAFFIC_STOP_MS && !stretches[to].strokes?.periodMs;
  };
  for (let i = 1; i < stretches.length; i++) spread(i - 1, i);
  for (let i = stretches.length - 1; i > 0; i--) spread(i, i - 1);
  return stretches.map((stretch, i) => (driven[i] ? { ...stretch, rejection: 'vehicle' } : stretch));
}
