import type { Header, Span, TrackPoint } from '../../recording/recording.ts';
import { clamp, firstIndex, quantile } from '../numbers.ts';
import { type FixRange, MAX_GAP_MS } from '../run-rule.ts';
import { clipped, lengthMs, merged, sessionSpan, totalMs } from '../spans.ts';
import type { Thresholds } from '../thresholds.ts';
import { chordM, layOutPath, type Path } from './path.ts';
import { measureSpeeds, Source, SPARSE_STEP_MS, type Speeds } from './speeds.ts';
import { usableFixes } from './usable-fixes.ts';

/** A step of more than this many usual intervals is a gap. */
const GAP_INTERVALS = 3;

/** What the receiver says about the session, once everything that cannot be true is gone. */
export interface CleanTrack extends Path, Speeds {
  fixes: TrackPoint[];
  /** The distance from the start to each fix. */
  travelledM: Float64Array;
  lengthM: number;
  /** The usual time between two fixes, and the time beyond which some are missing. */
  intervalMs: number;
  gapMs: number;
  pauses: Span[];
}

export function cleanTrack(header: Header, thresholds: Thresholds): CleanTrack {
  const session = sessionSpan(header);
  const pauses = clipped(merged(header.pauses ?? []), session);
  const fixes = usableFixes(header.points, session, thresholds);
  const path = layOutPath(fixes, pauses);
  const speeds = measureSpeeds(fixes, path);
  const { intervalMs, gapMs } = measurePace(path);
  const travelledM = measureTravel(path, speeds);
  return { ...path, ...speeds, fixes, travelledM, lengthM: travelledM.at(-1) ?? 0, intervalMs, gapMs, pauses };
}

function measurePace({ t }: Path): Pick<CleanTrack, 'intervalMs' | 'gapMs'> {
  if (t.length < 2) return { intervalMs: 0, gapMs: 0 };
  const stepsMs = t.subarray(1).map((nextT, i) => nextT - t[i]);
  const intervalMs = Math.min(quantile(stepsMs, 0.5), MAX_GAP_MS);
  // Watches that save space write a point only when something changes, so long steps are ordinary for them.
  return {
    intervalMs,
    gapMs: clamp(1.5 * quantile(stepsMs, 0.9), Math.min(GAP_INTERVALS * intervalMs, MAX_GAP_MS), MAX_GAP_MS),
  };
}

/** Speed times time, since jitter lengthens a sum of steps. Over a long step without speeds, the straight line. */
function measureTravel(path: Path, { speedMs, source }: Speeds): Float64Array {
  const travelledM = new Float64Array(path.t.length);
  let totalM = 0;
  for (const { first, last } of path.legs) {
    travelledM[first] = totalM;
    for (let i = first + 1; i <= last; i++) {
      const stepMs = path.t[i] - path.t[i - 1];
      const byPositions = Math.max(source[i - 1], source[i]) >= Source.positions;
      totalM +=
        stepMs > (byPositions ? SPARSE_STEP_MS : MAX_GAP_MS)
          ? chordM(path, i - 1, i)
          : ((speedMs[i - 1] + speedMs[i]) * stepMs) / 2000;
      travelledM[i] = totalM;
    }
  }
  return travelledM;
}

export const spanOf = ({ t }: CleanTrack, { first, last }: FixRange): Span => ({ startT: t[first], endT: t[last] });

/** The fixes within a span. Without any, `last` is less than `first`. */
export const fixesIn = (track: CleanTrack, { startT, endT }: Span): FixRange => ({
  first: firstIndex(track.t, (t) => t >= startT),
  last: firstIndex(track.t, (t) => t > endT) - 1,
});

export function averageSpeedMs({ t, speedMs, travelledM }: CleanTrack, { first, last }: FixRange): number {
  return last > first ? (1000 * (travelledM[last] - travelledM[first])) / (t[last] - t[first]) : speedMs[first];
}

/** The share of the recorded time with a usable fix. */
export function gpsCoverage({ t, legs, intervalMs, gapMs, pauses }: CleanTrack, session: Span): number {
  let coveredMs = 0;
  for (const { first, last } of legs) {
    coveredMs += intervalMs;
    for (let i = first + 1; i <= last; i++) coveredMs += t[i] - t[i - 1] > gapMs ? intervalMs : t[i] - t[i - 1];
  }
  return clamp(coveredMs / Math.max(1, lengthMs(session) - totalMs(pauses)), 0, 1);
}
