import { clamp, firstIndex, rounded } from './numbers.ts';
import type { Stretch } from './runs/stretch.ts';
import { intersection, lengthMs } from './spans.ts';

const WINDOW_MS = 10_000;

/** Pumps per second over the 10 s around `t`, as far as the run and its acceleration reach. Null off the foil. */
export function pumpHzAt(runs: Stretch[], t: number): number | null {
  const strokes = runs[firstIndex(runs, ({ endT }) => endT >= t)]?.strokes;
  const piece = strokes?.covered[firstIndex(strokes.covered, ({ endT }) => endT >= t)];
  if (!strokes || !piece || piece.startT > t) return null;
  const { pumpTimes, periodMs } = strokes;
  if (periodMs === null) return 0;
  // A stroke that the window cuts counts in part. Whole peaks would make the colour flicker in steps of 0.1 Hz.
  const pumpsUntil = (untilT: number) => {
    let i = firstIndex(pumpTimes, (pumpT) => pumpT > untilT - periodMs / 2);
    let count = i;
    for (; pumpTimes[i] < untilT + periodMs / 2; i++) count += clamp((untilT - pumpTimes[i]) / periodMs + 0.5, 0, 1);
    return count;
  };
  const window = intersection(piece, { startT: t - WINDOW_MS / 2, endT: t + WINDOW_MS / 2 });
  return rounded(
    (1000 * (pumpsUntil(window.endT) - pumpsUntil(window.startT))) / Math.max(periodMs, lengthMs(window)),
    2,
  );
}
