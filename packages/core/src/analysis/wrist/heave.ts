import type { Span } from '../../recording/recording.ts';
import { clamp } from '../numbers.ts';
import { clipped, lengthMs, reachingInto } from '../spans.ts';
import { highPass, lowPass } from './filters.ts';
import type { Wrist } from './wrist.ts';

/** Every watch is brought to one rate, so that what follows does not depend on its own. */
const RATE_HZ = 25;
export const SAMPLE_MS = 1000 / RATE_HZ;
/** The wrist turns more slowly than this, and pumps much faster: what is left below it is gravity. */
const GRAVITY_HZ = 0.25;
const BAND_LOW_HZ = 0.5;
const BAND_HIGH_HZ = 3;
/** Gravity cannot be told from motion in less. */
const MIN_PIECE_MS = 1000;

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

export function measureHeave(wrist: Wrist, window: Span): Heave {
  const covered = clipped(wrist.covered, window).filter((piece) => lengthMs(piece) >= MIN_PIECE_MS);
  const startT = covered[0]?.startT ?? window.startT;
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

/** The three axes in g. Each value is the mean of the samples nearest to it in time, else the value before. */
function resample({ blocks }: Wrist, startT: number, length: number): Float32Array[] {
  const [x, y, z, counts] = [0, 1, 2, 3].map(() => new Float32Array(length));
  for (const { tStart, rateHz, samplesMg } of reachingInto(blocks, { startT, endT: startT + length * SAMPLE_MS })) {
    const stride = RATE_HZ / rateHz;
    const offset = (tStart - startT) / SAMPLE_MS + 0.5;
    const end = Math.min(samplesMg.length / 3, (length - offset) / stride);
    for (let sample = Math.max(0, Math.ceil(-offset / stride)); sample < end; sample++) {
      const i = (offset + sample * stride) | 0;
      x[i] += samplesMg[3 * sample];
      y[i] += samplesMg[3 * sample + 1];
      z[i] += samplesMg[3 * sample + 2];
      counts[i]++;
    }
  }
  for (const axis of [x, y, z]) {
    const first = counts.findIndex((count) => count > 0);
    let valueG = first < 0 ? 0 : axis[first] / (1000 * counts[first]);
    for (let i = 0; i < length; i++) {
      if (counts[i] > 0) valueG = axis[i] / (1000 * counts[i]);
      axis[i] = valueG;
    }
  }
  return [x, y, z];
}

function projectOnGravity([x, y, z]: Float32Array[], verticalG: Float32Array): void {
  const [upX, upY, upZ] = [x, y, z].map((axis) => axis.slice());
  for (const axis of [upX, upY, upZ]) lowPass(axis, GRAVITY_HZ / RATE_HZ);
  for (let i = 0; i < verticalG.length; i++) {
    const size = Math.sqrt(upX[i] * upX[i] + upY[i] * upY[i] + upZ[i] * upZ[i]);
    verticalG[i] = size > 0 ? (x[i] * upX[i] + y[i] * upY[i] + z[i] * upZ[i]) / size : 0;
  }
}

function measureJolts([x, y, z]: Float32Array[], joltG: Float32Array): void {
  for (let i = 1; i < x.length; i++) {
    const dx = x[i] - x[i - 1];
    const dy = y[i] - y[i - 1];
    const dz = z[i] - z[i - 1];
    joltG[i] = Math.sqrt(dx * dx + dy * dy + dz * dz);
  }
}
