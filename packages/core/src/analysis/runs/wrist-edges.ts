import type { Span } from '../../recording/recording.ts';
import { averageSpeedMs, type CleanTrack, fixesIn } from '../gps/clean-track.ts';
import { MAX_GLIDE_MS, MAX_JITTER_SPEED_MS } from '../limits.ts';
import { clamp, firstIndex } from '../numbers.ts';
import { holds } from '../spans.ts';
import { findFallT } from '../wrist/find-fall.ts';
import { calmUntilT } from '../wrist/find-glides.ts';
import { carriesOn, type Pumping } from '../wrist/find-pumps.ts';
import type { Edges } from './track-edges.ts';

/** After a fall the watch invents about 4 s of track. */
const MAX_INVENTED_MS = 6000;
/** Until then, a blow is the landing on the board. */
const LANDING_MS = 2000;
/** A fall this many periods after the last sign of riding is still what ended the run. */
const MAX_STUMBLE_PERIODS = 2;

/** The wrist knows better than the track: a run lasts as long as its beat and the glide after it, or until a fall. */
export const spanFromWrist = (track: CleanTrack, edges: Edges, pumping: Pumping): Span => ({
  startT: Math.round(startOfBeat(edges, pumping)),
  endT: Math.round(endOfFlight(track, edges, pumping)),
});

function startOfBeat({ inner, likely, outer }: Edges, pumping: Pumping): number {
  const { pumps, rhythm } = pumping;
  let first = firstIndex(pumps, ({ t }) => t >= inner.startT);
  if (first === pumps.length) return likely.startT;
  while (carriesOn(pumping, first, first - 1) && pumps[first - 1].t > outer.startT) first--;
  return clamp(pumps[first].t - rhythm.periodMs / 2, outer.startT, likely.startT);
}

function endOfFlight(track: CleanTrack, edges: Edges, pumping: Pumping): number {
  const { inner, likely, outer } = edges;
  const { heave, rhythm } = pumping;
  const fallT = findFallT(pumping, {
    startT: Math.max(inner.startT + LANDING_MS, inner.endT - MAX_INVENTED_MS),
    endT: Math.min(outer.endT, inner.endT + MAX_INVENTED_MS),
  });
  const limitT = Math.min(fallT ?? Infinity, outer.endT);
  const lastPumpT = endOfBeat(inner, limitT, pumping);
  if (lastPumpT === null) return Math.min(likely.endT, limitT);
  if (fallT !== null && fallT <= Math.max(likely.endT, lastPumpT) + MAX_STUMBLE_PERIODS * rhythm.periodMs)
    return limitT;

  const calmT = calmUntilT(heave, rhythm, lastPumpT);
  const seesGlideEnd =
    calmT - lastPumpT < MAX_GLIDE_MS &&
    (calmT <= limitT || fallT !== null) &&
    holds(heave.covered, { startT: lastPumpT, endT: likely.endT }) &&
    canBeInvented(track, { startT: calmT, endT: likely.endT });
  return seesGlideEnd ? Math.min(calmT, limitT) : clamp(lastPumpT + rhythm.periodMs / 2, likely.endT, outer.endT);
}

/** The last pump that is on the beat, which may carry on beyond the last fix. */
function endOfBeat(inner: Span, limitT: number, pumping: Pumping): number | null {
  const { pumps } = pumping;
  let last = pumps.findLastIndex(({ t }, i) => t <= Math.min(inner.endT, limitT) && carriesOn(pumping, i - 1, i));
  if (last < 0 || pumps[last].t < inner.startT) return null;
  while (carriesOn(pumping, last, last + 1) && pumps[last + 1].t < limitT) last++;
  return pumps[last].t;
}

/** Whether this much track can be the work of a submerged watch: a few seconds of anything, then jitter. */
function canBeInvented(track: CleanTrack, { startT, endT }: Span): boolean {
  const rest = fixesIn(track, { startT: startT + MAX_INVENTED_MS, endT });
  return rest.last < rest.first || averageSpeedMs(track, rest) <= MAX_JITTER_SPEED_MS;
}
