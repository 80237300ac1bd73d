import type { AccelBlock, Span } from '../../recording/recording.ts';
import { clipped, merged } from '../spans.ts';

/** Slower sampling cannot show the 3 Hz that the pump band reaches. */
const MIN_RATE_HZ = 8;
/** Blocks leave slivers between them, because the sensor's clock is off. Longer holes are unknown time. */
const MAX_SLIVER_MS = 250;

type TimedBlock = AccelBlock & Span;

/** The session's acceleration, in order. */
export interface Wrist {
  /** None lies wholly inside another. */
  blocks: TimedBlock[];
  /** The time that has acceleration. */
  covered: Span[];
}

export function orderWrist(accel: AccelBlock[], session: Span): Wrist {
  const usable = accel
    // A sensor that does not even feel gravity is off.
    .filter(({ rateHz, samplesMg }) => rateHz >= MIN_RATE_HZ && samplesMg.some((mg) => mg !== 0))
    .sort((a, b) => a.tStart - b.tStart);
  const blocks: TimedBlock[] = [];
  for (const { tStart, rateHz, samplesMg } of usable) {
    const endT = tStart + (1000 * samplesMg.length) / 3 / rateHz;
    if (endT > (blocks.at(-1)?.endT ?? 0)) blocks.push({ tStart, rateHz, samplesMg, startT: tStart, endT });
  }
  return { blocks, covered: clipped(merged(blocks, MAX_SLIVER_MS), session) };
}
