import type { AccelBlock } from '../../recording/recording.ts';

/** Landing on the board gives 5 to 7 g; a slowly sampling watch may miss the very top. */
const IMPACT_MG = 4000;
/** Samples this close together belong to one blow. */
const IMPACT_MS = 500;

/** The times of the hard blows to the wrist. */
export function findImpacts({ tStart, rateHz, samplesMg }: AccelBlock): number[] {
  const times: number[] = [];
  for (let i = 0, end = samplesMg.length; i < end; i += 3) {
    const x = samplesMg[i];
    const y = samplesMg[i + 1];
    const z = samplesMg[i + 2];
    if (x * x + y * y + z * z < IMPACT_MG * IMPACT_MG) continue;
    const t = Math.round(tStart + (1000 * i) / 3 / rateHz);
    if (times.length === 0 || t > times[times.length - 1] + IMPACT_MS) times.push(t);
  }
  return times;
}
