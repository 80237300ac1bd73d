import type { Wrist } from './wrist.ts';

/** Landing on the board gives 5 to 7 g; a slowly sampling watch may miss the very top. */
const IMPACT_MG = 4000;
/** Samples this close together belong to one blow. */
const IMPACT_MS = 500;

/** The times of the hard blows to the wrist, in order. */
export function findImpacts({ blocks }: Wrist): number[] {
  const times: number[] = [];
  const limit = IMPACT_MG * IMPACT_MG;
  for (const { tStart, rateHz, samplesMg } of blocks) {
    for (let i = 0; i < samplesMg.length; i += 3) {
      const x = samplesMg[i];
      const y = samplesMg[i + 1];
      const z = samplesMg[i + 2];
      if (x * x + y * y + z * z < limit) continue;
      const t = Math.round(tStart + (1000 * i) / 3 / rateHz);
      if (t > (times.at(-1) ?? -Infinity) + IMPACT_MS) times.push(t);
    }
  }
  return times;
}
