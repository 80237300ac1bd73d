import type { AccelBlock, Recording } from '../recording/recording.ts';

/** About 200 kB of text. */
const SAMPLES_PER_PIECE = 10_000;
const AXES = 3;
const MG_PER_G = 1000;

/**
 * A recording as JSON, with each block's `samples` as `[x, y, z]` in g. It comes in pieces, since a day of
 * acceleration makes a very long text.
 */
export function* recordingToJson({ accel, ...header }: Recording): Generator<string> {
  yield `${JSON.stringify(header).slice(0, -1)},"accel":[`;
  for (const [index, block] of accel.entries()) {
    if (index > 0) yield ',';
    yield* blockToJson(block);
  }
  yield ']}';
}

function* blockToJson({ samplesMg, ...timing }: AccelBlock): Generator<string> {
  yield `${JSON.stringify(timing).slice(0, -1)},"samples":[`;
  for (let start = 0; start < samplesMg.length; start += SAMPLES_PER_PIECE * AXES) {
    const mg = samplesMg.subarray(start, start + SAMPLES_PER_PIECE * AXES);
    const samples: number[][] = [];
    for (let i = 0; i < mg.length; i += AXES)
      samples.push([mg[i] / MG_PER_G, mg[i + 1] / MG_PER_G, mg[i + 2] / MG_PER_G]);
    yield (start > 0 ? ',' : '') + JSON.stringify(samples).slice(1, -1);
  }
  yield ']}';
}
