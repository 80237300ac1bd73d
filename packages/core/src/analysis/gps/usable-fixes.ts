import { distanceM } from '../../geo.ts';
import type { Span, TrackPoint } from '../../recording/recording.ts';
import type { Thresholds } from '../thresholds.ts';

/** Faster receivers are thinned to about a fix a second: closer fixes differ mostly by noise. */
const MIN_INTERVAL_MS = 700;
/** Nobody stays on the very same spot at this speed. */
const MOVING_SPEED_MS = 1.5;
/** 250 km/h, with some room for the error of the fixes themselves. */
const MAX_TRAVEL_SPEED_MS = 70;
const POSITION_ERROR_M = 10;
/** A leap out and straight back is a spike from this speed on. */
const SPIKE_SPEED_MS = 10;
/** A part of the track that cannot be reached from the rest is kept if it has this many fixes and goes somewhere. */
const MIN_ISLAND_FIXES = 60;

const secondsBetween = (a: TrackPoint, b: TrackPoint) => Math.abs(b.t - a.t) / 1000;

export const isReachable = (lengthM: number, seconds: number): boolean =>
  lengthM <= MAX_TRAVEL_SPEED_MS * seconds + POSITION_ERROR_M;

const canReach = (a: TrackPoint, b: TrackPoint) => isReachable(distanceM(a, b), secondsBetween(a, b));

/** The points that are valid, accurate and physically possible, in order of time. */
export function usableFixes(points: TrackPoint[], session: Span, { maxHAccM }: Thresholds): TrackPoint[] {
  const valid = points.filter(
    ({ t, lat, lon, hAccM }) =>
      t >= session.startT &&
      t <= session.endT &&
      Math.abs(lat) <= 90 &&
      Math.abs(lon) <= 180 &&
      // Receivers without a fix report latitude and longitude 0.
      (lat !== 0 || lon !== 0) &&
      (hAccM === null || (hAccM >= 0 && hAccM <= maxHAccM)),
  );
  return withoutIslands(withoutSpikes(withoutFrozen(thinned(valid.sort((a, b) => a.t - b.t)))));
}

function thinned(fixes: TrackPoint[]): TrackPoint[] {
  let lastT = -Infinity;
  return fixes.filter(({ t }) => {
    if (t - lastT < MIN_INTERVAL_MS) return false;
    lastT = t;
    return true;
  });
}

/** A repeated position is a stale one if it claims a speed, or if the next shows that the rider had moved on. */
function withoutFrozen(fixes: TrackPoint[]): TrackPoint[] {
  const kept: TrackPoint[] = [];
  for (let i = 0, next = 1; i < fixes.length; i = next++) {
    const fix = fixes[i];
    kept.push(fix);
    while (next < fixes.length && fixes[next].lat === fix.lat && fixes[next].lon === fix.lon) next++;
    if (next === i + 1) continue;
    const after = fixes[next];
    if (after && distanceM(fix, after) > MOVING_SPEED_MS * secondsBetween(fix, after) + POSITION_ERROR_M / 2) continue;
    for (let repeat = i + 1; repeat < next; repeat++) {
      if ((fixes[repeat].speedMs ?? 0) < MOVING_SPEED_MS) kept.push(fixes[repeat]);
    }
  }
  return kept;
}

function withoutSpikes(fixes: TrackPoint[]): TrackPoint[] {
  return fixes.filter((fix, i) => {
    if (i === 0 || i === fixes.length - 1) return true;
    const before = fixes[i - 1];
    const after = fixes[i + 1];
    const outM = distanceM(before, fix);
    if (outM < SPIKE_SPEED_MS * secondsBetween(before, fix)) return true;
    return Math.min(outM, distanceM(fix, after)) < distanceM(before, after) + POSITION_ERROR_M;
  });
}

/** Drops what lies out of reach of the main part of the track, such as first fixes from the last holiday. */
function withoutIslands(fixes: TrackPoint[]): TrackPoint[] {
  const parts: TrackPoint[][] = [];
  fixes.forEach((fix, i) => {
    if (i > 0 && canReach(fixes[i - 1], fix)) parts[parts.length - 1].push(fix);
    else parts.push([fix]);
  });
  if (parts.length < 2) return fixes;
  const main = parts.reduce((best, part, i) => (part.length > parts[best].length ? i : best), 0);
  const earlier = parts.slice(0, main + 1).map((part) => [...part].reverse());
  return [
    ...reachedFromFirst(earlier.reverse()).reverse(),
    ...reachedFromFirst(parts.slice(main)).slice(parts[main].length),
  ];
}

function reachedFromFirst([first, ...others]: TrackPoint[][]): TrackPoint[] {
  const kept = [first];
  let last = first[first.length - 1];
  for (const part of others) {
    const goesSomewhere =
      part.length >= MIN_ISLAND_FIXES && part.some((fix) => distanceM(part[0], fix) > POSITION_ERROR_M);
    if (!goesSomewhere && !canReach(last, part[0])) continue;
    kept.push(part);
    last = part[part.length - 1];
  }
  return kept.flat();
}
