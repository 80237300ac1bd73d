import { firstIndex, rounded } from './numbers.ts';
import type { Stretch } from './runs/stretch.ts';
import { spanAt } from './spans.ts';

const WINDOW_MS = 10_000;

/** Pumps per second over the 10 s around `t`, as far as the run and its acceleration reach. Null off the foil. */
export function pumpHzAt(runs: Stretch[], t: number): number | null {
  const strokes = spanAt(runs, t)?.strokes;
  const piece = strokes && spanAt(strokes.covered, t);
  if (!piece) return null;
  const { pumpTimes, periodMs } = strokes;
  if (periodMs === null) return 0;
  const startT = Math.max(piece.startT, t - WINDOW_MS / 2);
  const endT = Math.min(piece.endT, t + WINDOW_MS / 2);
  const pumps = pumpsUntil(pumpTimes, periodMs, endT) - pumpsUntil(pumpTimes, periodMs, startT);
  return rounded((1000 * pumps) / Math.max(periodMs, endT - startT), 100);
}

/** A stroke that is under way counts in part. Whole peaks would make the frequency flicker in steps of 0.1 Hz. */
function pumpsUntil(pumpTimes: number[], periodMs: number, t: number): number {
  let next = firstIndex(pumpTimes, (pumpT) => pumpT > t - periodMs / 2);
  let count = next;
  for (; next < pumpTimes.length && pumpTimes[next] < t + periodMs / 2; next++) {
    count += (t - pumpTimes[next]) / periodMs + 0.5;
  }
  return count;
}
