import type { Span } from '../../recording/recording.ts';
import { speedMsFrom } from '../../units.ts';
import type { CleanTrack } from '../gps/clean-track.ts';
import { Source } from '../gps/speeds.ts';
import { clamp } from '../numbers.ts';
import type { FixRange } from '../run-rule.ts';
import type { Thresholds } from '../thresholds.ts';

/** Fixes this many usual intervals apart still count as neighbours. */
const NEIGHBOUR_INTERVALS = 1.5;
/** Speed builds up smoothly, so a start between fixes this close is known for sure. A fall is sudden, and never is. */
const SURE_START_MS = 1500;

/** What the track knows of a run's start and end, each of which falls somewhere between two fixes. */
export interface Edges {
  /** From the first fix to the last. */
  inner: Span;
  likely: Span;
  /** The furthest that the run can reach. */
  outer: Span;
}

/** `room` is the time that neither a pause nor another stretch has a claim to. */
export function edgesFromTrack(track: CleanTrack, fixes: FixRange, room: Span, thresholds: Thresholds): Edges {
  const flyingSpeedMs = speedMsFrom('kmh', thresholds.foilStartKmh);
  const inner = { startT: track.t[fixes.first], endT: track.t[fixes.last] };
  const lead = reachBeyond(track, fixes.first, -1, flyingSpeedMs);
  const tail = reachBeyond(track, fixes.last, 1, flyingSpeedMs);
  const reaching = (beforeMs: number, afterMs: number) => ({
    startT: Math.round(Math.max(room.startT, inner.startT - beforeMs)),
    endT: Math.round(Math.min(room.endT, inner.endT + afterMs)),
  });
  return {
    inner,
    likely: reaching(lead.likelyMs, tail.likelyMs),
    outer: reaching(lead.unknownMs <= SURE_START_MS ? lead.likelyMs : lead.unknownMs, tail.unknownMs),
  };
}

/** How far it is from an outer fix to the next measured speed, and to where the speed probably crossed `flyingSpeedMs`. */
function reachBeyond(
  { t, speedMs, source, intervalMs }: CleanTrack,
  inside: number,
  step: 1 | -1,
  flyingSpeedMs: number,
) {
  let outside = inside + step;
  while (source[outside] === Source.bridged) outside += step;
  const unknownMs = outside in t ? Math.abs(t[outside] - t[inside]) : Infinity;
  const crosses =
    unknownMs <= NEIGHBOUR_INTERVALS * intervalMs && speedMs[outside] < Math.min(flyingSpeedMs, speedMs[inside]);
  const likelyMs = crosses
    ? unknownMs * clamp((speedMs[inside] - flyingSpeedMs) / (speedMs[inside] - speedMs[outside]), 0, 1)
    : Math.min(unknownMs, intervalMs) / 2;
  return { unknownMs, likelyMs };
}
