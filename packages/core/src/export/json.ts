import type { AccelBlock, Recording } from '../recording/recording.ts';

const PIECE_LENGTH = 1_000_000;
const MG_PER_G = 1000;

function inG({ samplesMg: mg, ...timing }: AccelBlock) {
  const samples: number[][] = [];
  for (let i = 0; i < mg.length; i += 3) samples.push([mg[i] / MG_PER_G, mg[i + 1] / MG_PER_G, mg[i + 2] / MG_PER_G]);
  return { ...timing, samples };
}

/**
 * A recording as JSON, with each block's `samples` as `[x, y, z]` in g. It comes in pieces, since a day of
 * acceleration makes a very long text.
 */
export function* recordingToJson({ accel, ...header }: Recording): Generator<string> {
  let piece = `${JSON.stringify(header).slice(0, -1)},"accel":[`;
  for (const [index, block] of accel.entries()) {
    piece += (index > 0 ? ',' : '') + JSON.stringify(inG(block));
    if (piece.length < PIECE_LENGTH) continue;
    yield piece;
    piece = '';
  }
  yield `${piece}]}`;
}
