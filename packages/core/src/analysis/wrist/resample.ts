import { reachingInto } from '../spans.ts';
import type { Wrist } from './wrist.ts';

/** Every watch is brought to one rate, so that what follows does not depend on its own. */
export const RATE_HZ = 25;
export const SAMPLE_MS = 1000 / RATE_HZ;

export type Axes = [x: Float32Array, y: Float32Array, z: Float32Array];

/** In g. Each value is the mean of the samples nearest to it in time or, without any, that of the next ones. */
export function resample({ blocks }: Wrist, startT: number, length: number): Axes {
  const axes: Axes = [new Float32Array(length), new Float32Array(length), new Float32Array(length)];
  const [x, y, z] = axes;
  let filled = 0;
  for (const { tStart, rateHz, samplesMg } of reachingInto(blocks, { startT, endT: startT + length * SAMPLE_MS })) {
    const count = samplesMg.length / 3;
    const samplesPerMs = rateHz / 1000;
    let sample = Math.max(0, Math.ceil((startT + (filled - 0.5) * SAMPLE_MS - tStart) * samplesPerMs));
    for (; filled < length && sample < count; filled++) {
      const end = Math.min(count, Math.ceil((startT + (filled + 0.5) * SAMPLE_MS - tStart) * samplesPerMs));
      let sumX = 0;
      let sumY = 0;
      let sumZ = 0;
      let at = sample;
      do {
        sumX += samplesMg[3 * at];
        sumY += samplesMg[3 * at + 1];
        sumZ += samplesMg[3 * at + 2];
      } while (++at < end);
      const scale = 0.001 / (at - sample);
      x[filled] = sumX * scale;
      y[filled] = sumY * scale;
      z[filled] = sumZ * scale;
      if (end > sample) sample = end;
    }
  }
  if (filled > 0) for (const axis of axes) axis.fill(axis[filled - 1], filled);
  return axes;
}
