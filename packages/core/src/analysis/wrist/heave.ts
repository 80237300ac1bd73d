import type { Span } from '../../recording/recording.ts';
import { clamp } from '../numbers.ts';
import { clipped, lengthMs, widened } from '../spans.ts';
import { highPass, lowPass } from './filters.ts';
import { type Axes, RATE_HZ, resample, SAMPLE_MS } from './resample.ts';
import type { Wrist } from './wrist.ts';

/** The wrist turns more slowly than this, and pumps much faster: what is left below it is gravity. */
const GRAVITY_HZ = 0.25;
/** So slow a signal needs only one value for this many samples. */
const GRAVITY_STRIDE = 4;
const BAND_LOW_HZ = 0.5;
const BAND_HIGH_HZ = 3;
/** Gravity cannot be told from motion in less. */
const MIN_PIECE_MS = 1000;
/** The filters need this much signal beyond the part that is read. */
const MARGIN_MS = 2000;

/** The wrist's acceleration along gravity, in the band of 0.5 to 3 Hz. */
export interface Heave {
  startT: number;
  /** One sample every `SAMPLE_MS`, and 0 outside `covered`. */
  g: Float32Array;
  /** How far the whole acceleration moved since the sample before: small in a stroke, large in a blow. */
  joltG: Float32Array;
  covered: Span[];
}

export const sampleAt = ({ startT, g }: Heave, t: number): number =>
  clamp(Math.round((t - startT) / SAMPLE_MS), 0, g.length);

export const timeOf = ({ startT }: Heave, sample: number): number => startT + sample * SAMPLE_MS;

/** For a span and a margin around it. Only fast stretches are worth the work, so the rest of a session is never filtered. */
export function measureHeave(wrist: Wrist, span: Span): Heave {
  const covered = clipped(wrist.covered, widened(span, MARGIN_MS)).filter((piece) => lengthMs(piece) >= MIN_PIECE_MS);
  const startT = covered[0]?.startT ?? span.startT;
  const endT = covered.at(-1)?.endT ?? startT;
  const length = Math.round((endT - startT) / SAMPLE_MS);
  const heave = { startT, g: new Float32Array(length), joltG: new Float32Array(length), covered };
  for (const piece of covered) {
    const first = sampleAt(heave, piece.startT);
    const g = heave.g.subarray(first, sampleAt(heave, piece.endT));
    const axes = resample(wrist, timeOf(heave, first), g.length);
    measureJolts(axes, heave.joltG.subarray(first));
    projectOnGravity(axes, g);
    highPass(g, BAND_LOW_HZ / RATE_HZ);
    lowPass(g, BAND_HIGH_HZ / RATE_HZ);
  }
  return heave;
}

export function rmsG(heave: Heave, span: Span): number {
  const { g } = heave;
  const from = sampleAt(heave, span.startT);
  const to = sampleAt(heave, span.endT);
  let energy = 0;
  for (let i = from; i < to; i++) energy += g[i] * g[i];
  return Math.sqrt(energy / Math.max(1, to - from));
}

function projectOnGravity(axes: Axes, verticalG: Float32Array): void {
  const [x, y, z] = axes;
  const [upX, upY, upZ] = axes.map(gravityAlong);
  for (let up = 0, i = 0; up < upX.length; up++) {
    const size = Math.sqrt(upX[up] * upX[up] + upY[up] * upY[up] + upZ[up] * upZ[up]);
    const scale = size > 0 ? 1 / size : 0;
    for (const end = Math.min(x.length, i + GRAVITY_STRIDE); i < end; i++) {
      verticalG[i] = (x[i] * upX[up] + y[i] * upY[up] + z[i] * upZ[up]) * scale;
    }
  }
}

function gravityAlong(axis: Float32Array): Float32Array {
  const gravity = new Float32Array(Math.ceil(axis.length / GRAVITY_STRIDE));
  for (let up = 0, i = 0; up < gravity.length; up++) {
    const count = Math.min(GRAVITY_STRIDE, axis.length - i);
    let total = 0;
    for (const end = i + count; i < end; i++) total += axis[i];
    gravity[up] = total / count;
  }
  lowPass(gravity, (GRAVITY_HZ * GRAVITY_STRIDE) / RATE_HZ);
  return gravity;
}

function measureJolts([x, y, z]: Axes, joltG: Float32Array): void {
  for (let i = 1; i < x.length; i++) {
    const dx = x[i] - x[i - 1];
    const dy = y[i] - y[i - 1];
    const dz = z[i] - z[i - 1];
    joltG[i] = Math.sqrt(dx * dx + dy * dy + dz * dz);
  }
}
