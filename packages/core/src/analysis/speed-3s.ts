export const SPEED_WINDOW_MS = 3000;

/** Speeds over time, as columns of equal length in order of time. */
export interface SpeedSeries {
  t: ArrayLike<number>;
  speedMs: ArrayLike<number>;
}

/** The mean of the speeds in the 3 s up to fix `index`. A fix exactly 3 s older is outside. */
export function speed3sAt({ t, speedMs }: SpeedSeries, index: number): number {
  let sum = 0;
  let first = index;
  for (; first >= 0 && t[index] - t[first] < SPEED_WINDOW_MS; first--) sum += speedMs[first];
  return sum / (index - first);
}
