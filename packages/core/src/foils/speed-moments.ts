import { clamp, firstIndex, ratio } from '../analysis/numbers.ts';
import type { Run, Track } from '../analysis/schema.ts';
import { speedMsFrom } from '../units.ts';

/** Pump wings stall near here. In a slower touchdown the board carries the rider, and 1 / v would grow without bound. */
const SLOWEST_FLIGHT_MS = speedMsFrom('kmh', 9);

/**
 * The means of v³ and 1 / v over foiling time, null without any. A session's mean power on any foil and at any weight
 * is `friction · meanCubedSpeed + induced · meanInverseSpeed`, so a change of either needs no track.
 */
export function speedMoments(
  runs: Pick<Run, 'startT' | 'endT' | 'avgSpeedMs' | 'maxSpeedMs'>[],
  { t, speedMs }: Pick<Track, 't' | 'speedMs'>,
) {
  let [totalMs, cubed, inverse] = [0, 0, 0];
  for (const { startT, endT, avgSpeedMs, maxSpeedMs } of runs) {
    const add = (measuredMs: number, forMs: number) => {
      // A fix that was too doubtful to be the run's top speed must not count cubed.
      const speed = clamp(measuredMs, SLOWEST_FLIGHT_MS, Math.max(maxSpeedMs, SLOWEST_FLIGHT_MS));
      totalMs += forMs;
      cubed += forMs * speed ** 3;
      inverse += forMs / speed;
    };
    const first = firstIndex(t, (time) => time >= startT);
    const last = firstIndex(t, (time) => time > endT) - 1;
    if (first > last) add(avgSpeedMs, endT - startT);
    // Each fix stands for the part of the run that is nearer to it than to another.
    for (let i = first; i <= last; i++) {
      add(speedMs[i], (i === last ? endT : (t[i] + t[i + 1]) / 2) - (i === first ? startT : (t[i - 1] + t[i]) / 2));
    }
  }
  return { meanCubedSpeed: ratio(cubed, totalMs), meanInverseSpeed: ratio(inverse, totalMs) };
}
