import { type CleanTrack, fixesIn } from '../gps/clean-track.ts';
import { chordM } from '../gps/path.ts';
import { Source } from '../gps/speeds.ts';
import { holds, merged } from '../spans.ts';
import { findImpacts } from '../wrist/impacts.ts';
import type { Evidence } from './find-stretches.ts';
import { isLandSport } from './rejection.ts';
import type { Stretch } from './stretch.ts';

/** A jump, its fall and the climb back take longer than this, so whatever happens within it is one attempt. */
const ATTEMPT_MS = 10_000;
/** From the jump until the foil flies or has sunk. */
const LAUNCH_MS = 4000;
/** Below this a rider stands; swimming is 0.5 to 1.2 m/s. */
const STANDING_MS = 0.5;
/** The second second of a dock start has about 2 m/s. */
const LAUNCH_SPEED_MS = 1.7;
const LAUNCH_DISTANCE_M = 3;
/** With a blow to the wrist, this much speed shows that it was a jump and not a knock. */
const MOVED_MS = 1;

/** The times of the starts that did not become runs: by the wrist where it was recorded, else by the track. */
export function findFailedStarts({ track, wrist, sport }: Evidence, stretches: Stretch[]): number[] {
  if (isLandSport(sport) && wrist.covered.length === 0) return [];
  const explained = merged(
    stretches
      .filter(({ rejection }) => rejection !== 'gps_drift')
      .map(({ startT, endT }) => ({ startT: startT - LAUNCH_MS, endT: endT + ATTEMPT_MS })),
  );
  const jumps = findImpacts(wrist).filter((t) => leavesTheDock(track, t));
  const launches = findLaunches(track).filter((t) => !holds(wrist.covered, { startT: t, endT: t }));
  const times: number[] = [];
  for (const t of [...jumps, ...launches].sort((a, b) => a - b)) {
    if (t > (times.at(-1) ?? -Infinity) + ATTEMPT_MS && !holds(explained, { startT: t, endT: t })) times.push(t);
  }
  return times;
}

/** After a jump the rider moves, or is under water and has no fix. */
function leavesTheDock(track: CleanTrack, t: number): boolean {
  const before = fixesIn(track, { startT: t - ATTEMPT_MS, endT: t });
  if (before.last < before.first) return false;
  const { first, last } = fixesIn(track, { startT: t - 1000, endT: t + LAUNCH_MS });
  const lostFix = (last - first + 1) * track.intervalMs < LAUNCH_MS;
  return lostFix || track.speedMs.subarray(first, last + 1).some((speedMs) => speedMs >= MOVED_MS);
}

/** The moments at which a rider who has stood for a while shoots off. */
function findLaunches(track: CleanTrack): number[] {
  const { t, speedMs, source, gapMs } = track;
  const times: number[] = [];
  let standingSinceT = Infinity;
  for (let i = 1; i < t.length; i++) {
    const standing = speedMs[i] < STANDING_MS && source[i] !== Source.erraticPositions;
    if (!standing && t[i - 1] - standingSinceT >= LAUNCH_MS) {
      const { last } = fixesIn(track, { startT: t[i], endT: t[i] + LAUNCH_MS });
      const fast = speedMs
        .subarray(i, last + 1)
        .some((speed, n) => speed >= LAUNCH_SPEED_MS && source[i + n] !== Source.erraticPositions);
      if (fast && t[i] - t[i - 1] <= gapMs && chordM(track, i - 1, last) >= LAUNCH_DISTANCE_M)
        times.push(Math.round(t[i]));
    }
    if (!standing) standingSinceT = Infinity;
    else if (standingSinceT === Infinity || t[i] - t[i - 1] > gapMs) standingSinceT = t[i];
  }
  return times;
}
