import type { Span } from '../../recording/recording.ts';
import { speedMsFrom } from '../../units.ts';
import { averageSpeedMs, type CleanTrack, fixesIn, spanOf } from '../gps/clean-track.ts';
import { Source } from '../gps/speeds.ts';
import { MAX_GLIDE_MS, MAX_JITTER_SPEED_MS } from '../limits.ts';
import { clamp, firstIndex } from '../numbers.ts';
import type { FixRange } from '../run-rule.ts';
import { holds } from '../spans.ts';
import type { Thresholds } from '../thresholds.ts';
import { findFallT } from '../wrist/find-fall.ts';
import { calmUntilT } from '../wrist/find-glides.ts';
import { isOnBeat, type Pump } from '../wrist/find-pumps.ts';
import type { Heave } from '../wrist/heave.ts';
import type { Rhythm } from '../wrist/rhythm.ts';

/** A peak this much stronger than a stroke is a jump or a fall. */
const BLOW_STRENGTH = 2;
/** After a fall the watch invents about 4 s of track. */
const MAX_INVENTED_MS = 6000;
const CLOSE_FIXES_MS = 1500;
const MIN_FLIGHT_MS = 2000;
const SPLASH_MS = 700;
const SURVIVING_STROKES = 4;

/** What the fixes know of a run's start and end, which fall somewhere between two of them. */
export interface Bounds {
  likely: Span;
  /** The furthest that the run can reach. */
  outer: Span;
}

/** `room` is the time that neither a pause nor another stretch has a claim to. */
export function boundsFromTrack(
  track: CleanTrack,
  { first, last }: FixRange,
  room: Span,
  thresholds: Thresholds,
): Bounds {
  const { t, speedMs, source, intervalMs } = track;
  const flyingMs = speedMsFrom('kmh', thresholds.foilStartKmh);
  const edge = (inside: number, direction: 1 | -1) => {
    let outside = inside + direction;
    while (source[outside] === Source.bridged) outside += direction;
    const unknownMs = Math.abs((t[outside] ?? direction * Infinity) - t[inside]);
    const crosses = unknownMs <= 1.5 * intervalMs && speedMs[outside] < Math.min(flyingMs, speedMs[inside]);
    const likelyMs = crosses
      ? unknownMs * clamp((speedMs[inside] - flyingMs) / (speedMs[inside] - speedMs[outside]), 0, 1)
      : Math.min(unknownMs, intervalMs) / 2;
    // Speed builds up smoothly, so a start between two close fixes is known well. A fall is sudden.
    const outerMs = crosses && direction < 0 && unknownMs <= CLOSE_FIXES_MS ? likelyMs : unknownMs;
    return [likelyMs, outerMs].map((ms) => Math.round(clamp(t[inside] + direction * ms, room.startT, room.endT)));
  };
  const [start, end] = [edge(first, -1), edge(last, 1)];
  return { likely: { startT: start[0], endT: end[0] }, outer: { startT: start[1], endT: end[1] } };
}

interface Pumping {
  heave: Heave;
  rhythm: Rhythm;
  pumps: Pump[];
}

/** The wrist knows better than the fixes: a run lasts as long as its beat and the glide after it, or until a fall. */
export function spanFromWrist(track: CleanTrack, fixes: FixRange, bounds: Bounds, pumping: Pumping): Span {
  const startT = Math.round(startFromWrist(spanOf(track, fixes), bounds, pumping));
  return { startT, endT: Math.round(endFromWrist(track, spanOf(track, fixes), bounds, pumping)) };
}

function startFromWrist(fixed: Span, { likely, outer }: Bounds, pumping: Pumping): number {
  const { pumps, rhythm } = pumping;
  let first = firstIndex(pumps, ({ t }) => t >= fixed.startT);
  if (first === pumps.length) return likely.startT;
  while (carriesOn(pumping, first, first - 1) && pumps[first - 1].t > outer.startT) first--;
  return clamp(pumps[first].t - rhythm.periodMs / 2, outer.startT, likely.startT);
}

function endFromWrist(track: CleanTrack, fixed: Span, { likely, outer }: Bounds, pumping: Pumping): number {
  const { heave, rhythm, pumps } = pumping;
  const earliestT = Math.max(fixed.startT + MIN_FLIGHT_MS, fixed.endT - MAX_INVENTED_MS);
  const fallT = findFallT(heave, {
    startT: earliestT,
    endT: Math.min(outer.endT, fixed.endT + MAX_INVENTED_MS) + SPLASH_MS,
  });
  const fell = fallT !== null && fallT > earliestT && !pumpsOnAfter(pumping, fallT);
  const limitT = fell ? Math.min(fallT, outer.endT) : outer.endT;

  let last = pumps.findLastIndex(({ t }, i) => t <= Math.min(fixed.endT, limitT) && carriesOn(pumping, i - 1, i));
  if (last < 0 || pumps[last].t < fixed.startT) return Math.min(likely.endT, limitT);
  while (carriesOn(pumping, last, last + 1) && pumps[last + 1].t < limitT) last++;
  const lastT = pumps[last].t;
  if (fell && fallT <= Math.max(likely.endT, lastT) + 2 * rhythm.periodMs) return limitT;

  const calmT = calmUntilT(heave, rhythm, lastT);
  const staysCalm = calmT - lastT >= MAX_GLIDE_MS || (calmT > limitT && !fell);
  const unseen = !holds(heave.covered, { startT: lastT, endT: likely.endT });
  if (staysCalm || unseen || !isAftermath(track, { startT: calmT, endT: likely.endT })) {
    return clamp(lastT + rhythm.periodMs / 2, likely.endT, outer.endT);
  }
  return Math.min(calmT, limitT);
}

const carriesOn = ({ pumps, rhythm }: Pumping, from: number, to: number) =>
  from in pumps && to in pumps && pumps[to].strength < BLOW_STRENGTH && isOnBeat(pumps[from], pumps[to], rhythm);

/** A blow that the beat survives was a touchdown. */
function pumpsOnAfter(pumping: Pumping, blowT: number): boolean {
  const next = firstIndex(pumping.pumps, ({ t }) => t > blowT + SPLASH_MS);
  return Array.from({ length: SURVIVING_STROKES }, (_, n) => next + n).every((i) => carriesOn(pumping, i, i + 1));
}

/** Whether the track after the last stroke can be what a submerged watch makes up. */
function isAftermath(track: CleanTrack, tail: Span): boolean {
  const jitter = fixesIn(track, { startT: tail.startT + MAX_INVENTED_MS, endT: tail.endT });
  return jitter.last < jitter.first || averageSpeedMs(track, jitter) <= MAX_JITTER_SPEED_MS;
}
