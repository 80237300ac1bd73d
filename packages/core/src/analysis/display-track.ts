import type { CleanTrack } from './gps/clean-track.ts';
import { bpmAt, type Pulse } from './heart-rate.ts';
import { rounded } from './numbers.ts';
import { pumpHzAt } from './pump-frequency.ts';
import { MAX_GAP_MS } from './run-rule.ts';
import type { Stretch } from './runs/stretch.ts';
import type { Track } from './schema.ts';
import { holds } from './spans.ts';

/** A millionth of a degree is 11 cm. */
const STEPS_PER_DEGREE = 1e6;

/** The cleaned track as the map and the chart draw it. */
export function displayTrack({ fixes, speedMs, legs }: CleanTrack, runs: Stretch[], pulse: Pulse[]): Track {
  const breaks: number[] = [];
  for (const { first, last } of legs) {
    if (first > 0) breaks.push(first);
    for (let i = first + 1; i <= last; i++) {
      const [startT, endT] = [fixes[i - 1].t, fixes[i].t];
      if (endT - startT > MAX_GAP_MS && !holds(runs, { startT, endT })) breaks.push(i);
    }
  }
  return {
    t: fixes.map(({ t }) => t),
    lat: fixes.map(({ lat }) => rounded(lat, STEPS_PER_DEGREE)),
    lon: fixes.map(({ lon }) => rounded(lon, STEPS_PER_DEGREE)),
    speedMs: fixes.map((_, i) => rounded(speedMs[i], 100)),
    hr: fixes.map(({ t }) => bpmAt(pulse, t)),
    pumpHz: fixes.map(({ t }) => pumpHzAt(runs, t)),
    breaks,
  };
}
