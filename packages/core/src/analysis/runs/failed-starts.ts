import { type CleanTrack, fixesIn } from '../gps/clean-track.ts';
import { chordM, chordSpeedMs } from '../gps/path.ts';
import { Source } from '../gps/speeds.ts';
import { holds, merged, spanAt, widened } from '../spans.ts';
import { findImpacts } from '../wrist/impacts.ts';
import type { Evidence, Stretch } from './stretch.ts';

/** A jump, its fall and the climb back take longer than this, so whatever happens within it is one attempt. */
const ATTEMPT_MS = 10_000;
/** From the jump until the foil flies or has sunk. A rider stands for at least as long before it. */
const LAUNCH_MS = 4000;
/** Below this speed a rider stands. */
const STANDING_SPEED_MS = 0.5;
/** A dock start has about 2 m/s in its second second, which nobody swims. */
const LAUNCH_SPEED_MS = 1.7;
const LAUNCH_DISTANCE_M = 3;
/** With a blow to the wrist, this much speed shows that it was a jump and not a knock. */
const MOVED_SPEED_MS = 1;

/** The times of the starts that did not become runs: by the wrist where it was recorded, else by the track. */
export function findFailedStarts({ track, wrist, onLand }: Evidence, stretches: Stretch[]): number[] {
  if (onLand) return [];
  const felt = (t: number) => spanAt(wrist.covered, t) !== undefined;
  const explained = merged(
    stretches.filter(({ rejection }) => rejection !== 'gps_drift').map((stretch) => widened(stretch, ATTEMPT_MS)),
  );
  const jumps = wrist.blocks
    .filter((block) => !holds(explained, block))
    .flatMap(findImpacts)
    .filter((t) => felt(t) && leavesTheDock(track, t));
  const launches = findLaunches(track).filter((t) => !felt(t));
  return [...jumps, ...launches]
    .sort((a, b) => a - b)
    .filter((t, i, times) => i === 0 || t - times[i - 1] > ATTEMPT_MS)
    .filter((t) => !spanAt(explained, t));
}

function speedsIn(track: CleanTrack, startT: number, endT: number): Float64Array {
  const { first, last } = fixesIn(track, { startT, endT });
  return track.speedMs.subarray(first, last + 1);
}

/** Before a jump the rider stands. After it they move, or are under water and have no fix. */
function leavesTheDock(track: CleanTrack, t: number): boolean {
  const stood = speedsIn(track, t - Math.max(ATTEMPT_MS, track.gapMs), t).some((speedMs) => speedMs < MOVED_SPEED_MS);
  const after = speedsIn(track, t, t + LAUNCH_MS);
  const lostFix = after.length < Math.floor(LAUNCH_MS / track.intervalMs);
  return stood && (lostFix || after.length === 0 || after.some((speedMs) => speedMs >= MOVED_SPEED_MS));
}

/** The moments at which a rider who has stood for a while shoots off. */
function findLaunches(track: CleanTrack): number[] {
  const { t, speedMs, gapMs } = track;
  const times: number[] = [];
  let standingSinceT = Infinity;
  for (let i = 1; i < t.length; i++) {
    if (t[i] - t[i - 1] > gapMs) standingSinceT = Infinity;
    if (speedMs[i] < STANDING_SPEED_MS) {
      standingSinceT = Math.min(standingSinceT, t[i]);
    } else {
      if (t[i - 1] - standingSinceT >= LAUNCH_MS && shootsOff(track, i)) times.push(t[i]);
      standingSinceT = Infinity;
    }
  }
  return times;
}

function shootsOff(track: CleanTrack, first: number): boolean {
  const { last } = fixesIn(track, { startT: track.t[first], endT: track.t[first] + LAUNCH_MS });
  if (chordM(track, first - 1, last) < LAUNCH_DISTANCE_M) return false;
  for (let i = first; i <= last; i++) {
    // Speeds from positions are smoothed over more seconds than a failed start lasts.
    const speedMs = track.source[i] === Source.positions ? chordSpeedMs(track, i - 1, i) : track.speedMs[i];
    if (speedMs >= LAUNCH_SPEED_MS && track.source[i] !== Source.erraticPositions) return true;
  }
  return false;
}
