import { speedMsFrom } from '../units.ts';
import type { SpeedSeries } from './speed-3s.ts';
import type { Thresholds } from './thresholds.ts';

/** Without a fix for longer than this, nobody can say that the run went on. Gaps of 8 s do occur inside runs. */
export const MAX_GAP_MS = 15_000;

/** Indices into a series, both included. */
export interface FixRange {
  first: number;
  last: number;
}

/**
 * The run rule on speeds alone. A stretch begins at the first of the fixes that hold the start speed for `foilStartS`.
 * It ends before the first of those that stay under the end speed for `foilEndS`, before a long gap, or with the series.
 */
export function findFastStretches({ t, speedMs }: SpeedSeries, thresholds: Thresholds): FixRange[] {
  const startSpeedMs = speedMsFrom('kmh', thresholds.foilStartKmh);
  const endSpeedMs = speedMsFrom('kmh', thresholds.foilEndKmh);
  const stretches: FixRange[] = [];
  let open: FixRange | null = null;
  let turningSince = -1;
  for (let i = 0; i < t.length; i++) {
    if (i > 0 && t[i] - t[i - 1] > MAX_GAP_MS) {
      open = null;
      turningSince = -1;
    }
    if (open ? speedMs[i] >= endSpeedMs : speedMs[i] < startSpeedMs) {
      if (open) open.last = i;
      turningSince = -1;
      continue;
    }
    if (turningSince < 0) turningSince = i;
    if (t[i] - t[turningSince] < 1000 * (open ? thresholds.foilEndS : thresholds.foilStartS)) continue;
    open = open ? null : { first: turningSince, last: i };
    if (open) stretches.push(open);
    turningSince = -1;
  }
  return stretches;
}
