import type { Span } from '../../recording/recording.ts';
import { type CleanTrack, fixesIn, spanOf } from '../gps/clean-track.ts';
import { MAX_BLIND_MS } from '../limits.ts';
import type { FixRange } from '../run-rule.ts';
import { clipped, intersection, totalMs, widened } from '../spans.ts';
import { findGlides } from '../wrist/find-glides.ts';
import { findPumps, type Pumping } from '../wrist/find-pumps.ts';
import { type Heave, measureHeave, rmsG } from '../wrist/heave.ts';
import { findFastRanges } from './fast-ranges.ts';
import { judge, spreadVehicles } from './rejection.ts';
import { steadyCore, withoutAftermath } from './steady-core.ts';
import type { Evidence, Stretch, Strokes } from './stretch.ts';
import { type Edges, edgesFromTrack } from './track-edges.ts';
import { judgeTrack } from './track-verdict.ts';
import { spanFromWrist } from './wrist-edges.ts';

/** Less acceleration than this says nothing about a stretch. */
const MIN_COVERED_MS = 2000;

/** Everything that meets the speed rule, in order and apart, each either a run or rejected with a reason. */
export function findStretches(evidence: Evidence): Stretch[] {
  const { session, track } = evidence;
  const ranges = findFastRanges(evidence);
  const stretches: Stretch[] = [];
  ranges.forEach((range, i) => {
    const startT = stretches.at(-1)?.endT ?? session.startT;
    const endT = i + 1 < ranges.length ? track.t[ranges[i + 1].first] : session.endT;
    stretches.push(examine(range, roomAround(track, range, { startT, endT }), evidence));
  });
  return spreadVehicles(track, stretches);
}

/** The part of the `free` time that a stretch can reach without crossing a pause. */
function roomAround(track: CleanTrack, range: FixRange, free: Span): Span {
  const span = spanOf(track, range);
  const { startT, endT } = intersection(free, widened(span, MAX_BLIND_MS));
  return {
    startT: clipped(track.pauses, { startT, endT: span.startT }).at(-1)?.endT ?? startT,
    endT: clipped(track.pauses, { startT: span.endT, endT })[0]?.startT ?? endT,
  };
}

function examine(range: FixRange, room: Span, evidence: Evidence): Stretch {
  const { track, wrist, thresholds } = evidence;
  const flown = withoutAftermath(track, range, thresholds);
  const core = steadyCore(track, flown);
  const byTrack = judgeTrack(track, flown, core, thresholds);
  // What is rejected stays whole, so that the rider sees all of it and can count all of it.
  const fixes = byTrack ? range : core;
  const edges = edgesFromTrack(track, fixes, room, thresholds);
  const heave = measureHeave(wrist, edges.outer);
  const pumping = findPumps(heave, edges.inner);
  const { startT, endT, strokes } = pumping ? pumped(edges, pumping, evidence) : unpumped(edges, heave);
  const last = Math.min(fixes.last, fixesIn(track, { startT, endT }).last);
  const stretch = { startT, endT, fixes: { first: fixes.first, last }, strokes, rejection: byTrack, forced: false };
  return { ...stretch, rejection: judge(stretch, evidence) };
}

type Felt = Span & { strokes: Strokes | null };

function pumped(edges: Edges, pumping: Pumping, { track, thresholds }: Evidence): Felt {
  const { heave, rhythm, pumps } = pumping;
  const span = spanFromWrist(track, edges, pumping);
  const pumpTimes = pumps.map(({ t }) => t).filter((t) => t >= span.startT && t < span.endT);
  const glides = findGlides(heave, rhythm, pumpTimes, span, thresholds);
  const covered = clipped(heave.covered, span);
  return { ...span, strokes: { covered, rmsG: rmsG(heave, span), periodMs: rhythm.periodMs, pumpTimes, glides } };
}

function unpumped({ likely }: Edges, heave: Heave): Felt {
  const covered = clipped(heave.covered, likely);
  const strokes = { covered, rmsG: rmsG(heave, likely), periodMs: null, pumpTimes: [], glides: [] };
  return { ...likely, strokes: totalMs(covered) >= MIN_COVERED_MS ? strokes : null };
}
