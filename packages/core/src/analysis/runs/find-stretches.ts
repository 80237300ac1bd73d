import type { Span } from '../../recording/recording.ts';
import { type CleanTrack, fixesIn, spanOf } from '../gps/clean-track.ts';
import { type FixRange, findFastStretches } from '../run-rule.ts';
import { clipped, intersection, lengthMs, reachingInto, totalMs, widened } from '../spans.ts';
import type { Thresholds } from '../thresholds.ts';
import { findGlides } from '../wrist/find-glides.ts';
import { findPumps } from '../wrist/find-pumps.ts';
import { measureHeave, rmsG } from '../wrist/heave.ts';
import { findRhythm } from '../wrist/rhythm.ts';
import type { Wrist } from '../wrist/wrist.ts';
import { boundsFromTrack, spanFromWrist } from './edges.ts';
import { isLandSport, judgeTrack, judgeUnpumped, spreadVehicles } from './rejection.ts';
import { steadyCore, withoutAftermath } from './steady-core.ts';
import type { Stretch } from './stretch.ts';

/** The filters need this much signal beyond the part that is read. */
const FILTER_MARGIN_MS = 2000;
/** The wrist alone can carry a run this far without a fix. */
const MAX_BLIND_MS = 60_000;
/** The pumps that carry a run through a gap come at least this often. Glides are mostly under 4 s. */
const MAX_BLIND_REST_MS = 6000;
/** A wrist above this RMS is at work. At rest it has 0.01 to 0.03 g. */
const RESTLESS_G = 0.1;
/** Less acceleration than this says nothing about a stretch. */
const MIN_COVERED_MS = 2000;

export interface Evidence {
  session: Span;
  track: CleanTrack;
  wrist: Wrist;
  sport: string | undefined;
  thresholds: Thresholds;
}

/** Everything that meets the speed rule, in order and apart, each either a run or rejected with a reason. */
export function findStretches(evidence: Evidence): Stretch[] {
  const { session, track, thresholds } = evidence;
  const ranges = track.legs.flatMap(({ first, last }) => {
    const leg = { t: track.t.subarray(first, last + 1), speedMs: track.speedMs.subarray(first, last + 1) };
    const fast = findFastStretches(leg, thresholds).map((range) => ({
      first: first + range.first,
      last: first + range.last,
    }));
    return joinPumpedGaps(fast, evidence);
  });
  const stretches: Stretch[] = [];
  ranges.forEach((range, i) => {
    const free = {
      startT: stretches.at(-1)?.endT ?? session.startT,
      endT: track.t[ranges[i + 1]?.first] ?? session.endT,
    };
    stretches.push(examine(range, roomAround(spanOf(track, range), free, track.pauses), evidence));
  });
  return spreadVehicles(stretches);
}

function roomAround(span: Span, free: Span, pauses: Span[]): Span {
  const room = intersection(free, widened(span, MAX_BLIND_MS));
  return {
    startT: clipped(pauses, { startT: room.startT, endT: span.startT }).at(-1)?.endT ?? room.startT,
    endT: clipped(pauses, { startT: span.endT, endT: room.endT })[0]?.startT ?? room.endT,
  };
}

/** Two stretches with no fix between them are one run if the rider pumped from one to the other. */
function joinPumpedGaps(ranges: FixRange[], { track, wrist }: Evidence): FixRange[] {
  const isPumped = (gap: Span) => {
    if (lengthMs(gap) > MAX_BLIND_MS) return false;
    const heave = measureHeave(wrist, widened(gap, FILTER_MARGIN_MS));
    const rhythm = findRhythm(heave, gap);
    if (!rhythm) return false;
    const times = [gap.startT, ...findPumps(heave, rhythm).map(({ t }) => t), gap.endT].sort((a, b) => a - b);
    const restsBriefly = times.every((t, i) => i === 0 || t - times[i - 1] <= MAX_BLIND_REST_MS);
    return restsBriefly && times.length * rhythm.periodMs >= 0.7 * lengthMs(gap);
  };
  const joined: FixRange[] = [];
  for (const range of ranges) {
    const before = joined.at(-1);
    if (before?.last === range.first - 1 && isPumped(spanOf(track, { first: before.last, last: range.first })))
      before.last = range.last;
    else joined.push(range);
  }
  return joined;
}

function examine(range: FixRange, room: Span, { track, wrist, sport, thresholds }: Evidence): Stretch {
  const flown = withoutAftermath(track, range, thresholds);
  const core = steadyCore(track, flown);
  const byTrack = judgeTrack(track, flown, core, thresholds);
  const fixes = byTrack ? range : core;
  const bounds = boundsFromTrack(track, fixes, room, thresholds);
  const heave = measureHeave(wrist, widened(bounds.outer, FILTER_MARGIN_MS));
  const rhythm = findRhythm(heave, spanOf(track, fixes));
  if (rhythm) {
    const pumps = findPumps(heave, rhythm);
    const span = spanFromWrist(track, fixes, bounds, { heave, rhythm, pumps });
    const pumpTimes = pumps.map(({ t }) => t).filter((t) => t >= span.startT && t < span.endT);
    const glides = findGlides(heave, rhythm, pumpTimes, span, thresholds);
    const strokes = { covered: clipped(heave.covered, span), periodMs: rhythm.periodMs, pumpTimes, glides };
    return {
      ...span,
      fixes: { first: fixes.first, last: Math.min(fixes.last, fixesIn(track, span).last) },
      strokes,
      rejection: byTrack,
      forced: false,
    };
  }
  const covered = clipped(heave.covered, bounds.likely);
  const strokes = totalMs(covered) >= MIN_COVERED_MS ? { covered, periodMs: null, pumpTimes: [], glides: [] } : null;
  const stretch = { ...bounds.likely, fixes, strokes, rejection: byTrack, forced: false };
  const onLand = isLandSport(sport) && wrist.covered.length === 0;
  const restless = rmsG(heave, bounds.likely) > RESTLESS_G;
  return { ...stretch, rejection: onLand ? 'land_sport' : (byTrack ?? judgeUnpumped(track, stretch, restless)) };
}
