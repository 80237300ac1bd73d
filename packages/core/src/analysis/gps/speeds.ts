import type { TrackPoint } from '../../recording/recording.ts';
import { sum } from '../numbers.ts';
import type { FixRange } from '../run-rule.ts';
import { chordSpeedMs, type Path, swerveAt } from './path.ts';

/** The hardest dock start gains this much in a second. */
const MAX_SPEED_GAIN_MS = 2;
/** Half a g: more than a foil turns or brakes with, and more than the noise of good fixes. */
const MAX_SWERVE_MS2 = 5;
/** Speed bursts last up to 6 s. Holes up to this length are filled from the speeds on both sides. */
const MAX_BRIDGE_MS = 8000;
/** Steps longer than this average their noise out by themselves. */
export const SPARSE_STEP_MS = 2500;

/** A chord that beats the steps around it by this factor has a leap in it. */
const LEAP_FACTOR = 1.15;

/** Where a speed comes from, best first. A bridged one lies between two of the receiver's. */
export const Source = { receiver: 0, bridged: 1, positions: 2, erraticPositions: 3 } as const;

export interface Speeds {
  speedMs: Float64Array;
  /** A `Source` for each speed. */
  source: Uint8Array;
}

/** A speed for every fix: the receiver's where it is believable, else that of the positions. */
export function measureSpeeds(fixes: TrackPoint[], path: Path): Speeds {
  const speeds = {
    speedMs: new Float64Array(fixes.length).fill(Number.NaN),
    source: new Uint8Array(fixes.length).fill(Source.bridged),
  };
  // Some programs write 0 throughout for a speed that they do not know.
  const hasReceiverSpeeds = fixes.some((fix) => (fix.speedMs ?? 0) > 0);
  for (const leg of path.legs) {
    if (hasReceiverSpeeds) takeReceiverSpeeds(speeds, fixes, path, leg);
    takePositionSpeeds(speeds, path, leg);
  }
  return speeds;
}

/** A burst is a speed that neither follows from the one before nor shows in the positions. */
function takeReceiverSpeeds({ speedMs, source }: Speeds, fixes: TrackPoint[], path: Path, leg: FixRange): void {
  let believedSpeedMs = 0;
  for (let i = leg.first; i <= leg.last; i++) {
    const reportedSpeedMs = fixes[i].speedMs;
    if (reportedSpeedMs === null || reportedSpeedMs < 0) continue;
    if (
      reportedSpeedMs > believedSpeedMs + MAX_SPEED_GAIN_MS &&
      reportedSpeedMs > positionSpeedMs(path, leg, i) + MAX_SPEED_GAIN_MS
    )
      continue;
    speedMs[i] = believedSpeedMs = reportedSpeedMs;
    source[i] = Source.receiver;
  }
  bridgeHoles(speedMs, path.t, leg);
}

function takePositionSpeeds({ speedMs, source }: Speeds, path: Path, leg: FixRange): void {
  for (let i = leg.first; i <= leg.last; i++) {
    if (!Number.isNaN(speedMs[i])) continue;
    const erratic = i > leg.first && i < leg.last && swerveAt(path, i) > MAX_SWERVE_MS2;
    source[i] = erratic ? Source.erraticPositions : Source.positions;
    if (!erratic) speedMs[i] = positionSpeedMs(path, leg, i);
  }
  bridgeHoles(speedMs, path.t, leg);
  for (let i = leg.first; i <= leg.last; i++) {
    if (Number.isNaN(speedMs[i])) speedMs[i] = positionSpeedMs(path, leg, i);
  }
}

/** The chord past the fix, which cancels jitter, unless the median of the four steps around it shows it to be a leap. */
function positionSpeedMs(path: Path, { first, last }: FixRange, i: number): number {
  const from = Math.max(first, i - 1);
  const to = Math.min(last, i + 1);
  if (i === first || i === last) return chordSpeedMs(path, from, to);
  const before = chordSpeedMs(path, from, i);
  const after = chordSpeedMs(path, i, to);
  // A chord this long would cut corners.
  if (path.t[to] - path.t[from] > 2 * SPARSE_STEP_MS) return (before + after) / 2;
  const pastSpeedMs = chordSpeedMs(path, from, to);
  if (from === first || to === last) return pastSpeedMs;
  const steps = [chordSpeedMs(path, from - 1, from), before, after, chordSpeedMs(path, to, to + 1)];
  const medianSpeedMs = (sum(steps) - Math.min(...steps) - Math.max(...steps)) / 2;
  return pastSpeedMs > LEAP_FACTOR * medianSpeedMs ? medianSpeedMs : pastSpeedMs;
}

function bridgeHoles(speedMs: Float64Array, t: Float64Array, { first, last }: FixRange): void {
  let known = -1;
  for (let i = first; i <= last; i++) {
    if (Number.isNaN(speedMs[i])) continue;
    if (known >= 0 && t[i] - t[known] <= MAX_BRIDGE_MS) {
      for (let hole = known + 1; hole < i; hole++) {
        speedMs[hole] = speedMs[known] + ((speedMs[i] - speedMs[known]) * (t[hole] - t[known])) / (t[i] - t[known]);
      }
    }
    known = i;
  }
}
