import { offsetFrom } from '../../geo.ts';
import type { Span, TrackPoint } from '../../recording/recording.ts';
import type { FixRange } from '../run-rule.ts';
import { reachingInto } from '../spans.ts';
import { isReachable } from './usable-fixes.ts';

/** The fixes laid out flat, step by step, so that nearby ones can be compared anywhere on Earth. */
export interface Path {
  t: Float64Array;
  eastM: Float64Array;
  northM: Float64Array;
  /** The track between its pauses and impossible leaps. Nothing is measured from one leg to the next. */
  legs: FixRange[];
}

export function layOutPath(fixes: TrackPoint[], pauses: Span[]): Path {
  const [t, eastM, northM] = [0, 1, 2].map(() => new Float64Array(fixes.length));
  const path: Path = { t, eastM, northM, legs: [] };
  for (let i = 0; i < fixes.length; i++) {
    t[i] = Math.round(fixes[i].t);
    if (i > 0) {
      const step = offsetFrom(fixes[i - 1], fixes[i]);
      eastM[i] = eastM[i - 1] + step.eastM;
      northM[i] = northM[i - 1] + step.northM;
    }
    const follows =
      i > 0 &&
      isReachable(chordM(path, i - 1, i), (t[i] - t[i - 1]) / 1000) &&
      (pauses.length === 0 || reachingInto(pauses, { startT: t[i - 1], endT: t[i] }).length === 0);
    if (follows) path.legs[path.legs.length - 1].last = i;
    else path.legs.push({ first: i, last: i });
  }
  return path;
}

/** The straight distance between two fixes. */
export function chordM({ eastM, northM }: Path, from: number, to: number): number {
  const east = eastM[to] - eastM[from];
  const north = northM[to] - northM[from];
  return Math.sqrt(east * east + north * north);
}

/** The speed that it takes to go straight from one fix to a later one. */
export const chordSpeedMs = (path: Path, from: number, to: number): number =>
  to > from ? (1000 * chordM(path, from, to)) / (path.t[to] - path.t[from]) : 0;

/** How sharply the velocity changes at a fix that has a neighbour on both sides, in m/s². */
export function swerveAt({ t, eastM, northM }: Path, i: number): number {
  const beforeS = (t[i] - t[i - 1]) / 1000;
  const afterS = (t[i + 1] - t[i]) / 1000;
  const east = (eastM[i + 1] - eastM[i]) / afterS - (eastM[i] - eastM[i - 1]) / beforeS;
  const north = (northM[i + 1] - northM[i]) / afterS - (northM[i] - northM[i - 1]) / beforeS;
  return Math.sqrt(east * east + north * north) / Math.max(1, Math.min(beforeS, afterS));
}
