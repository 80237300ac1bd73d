import type { Span } from '../../recording/recording.ts';
import { quantile } from '../numbers.ts';
import { clipped, lengthMs } from '../spans.ts';
import { type Heave, rmsG, sampleAt } from './heave.ts';
import { SAMPLE_MS } from './resample.ts';

/** Long enough for several strokes, short enough to fall between two glides. */
const WINDOW_MS = 4000;
const MIN_WINDOW_MS = 2000;
/** Riders pump at 1.4 to 1.9 Hz. Swimming is slower than this range, and a runner's steps are faster. */
const MAX_PERIOD_MS = 1300;
const MIN_PERIOD_MS = 385;
/** The search goes on to the top of the band, so that a faster rhythm is not taken for one of half its rate. */
const MIN_LAG = Math.floor(300 / SAMPLE_MS);
const MAX_LAG = Math.ceil(MAX_PERIOD_MS / SAMPLE_MS) + 1;
/**
 * A rhythm also repeats after two periods, so the shortest lag with this share of the best correlation wins.
 * One that is too fast for pumping needs more, since it may be a harmonic.
 */
const FUNDAMENTAL_SHARE = 0.4;
const TOO_FAST_SHARE = 0.85;
/** A window is rhythmic if it correlates this well with itself a period later. */
const MIN_CORRELATION = 0.4;
/** A car shakes the wrist by up to 0.04 g RMS, and the gentlest rider by 0.05 g; the band keeps 93% of either. */
const MIN_RMS_G = 0.042;
/** A driver's gesture or a bump in the road rings for a few seconds, so the rhythm has to fill a share of the windows. */
const MIN_RHYTHMIC_SHARE = { gentle: 0.4, ordinary: 0.1 };
const ORDINARY_RMS_G = 0.14;

/** The rider's own stroke, which every threshold for pumps and glides is scaled by. */
export interface Rhythm {
  periodMs: number;
  /** The peak of a typical stroke. */
  strokeG: number;
}

/** The pumping rhythm within a span, found by autocorrelation. Null if nobody pumps. */
export function findRhythm(heave: Heave, span: Span): Rhythm | null {
  const windows = clipped(heave.covered, span).flatMap(splitIntoWindows);
  const moving = windows
    .map((window) => ({ window, rmsG: rmsG(heave, window) }))
    .filter(({ rmsG }) => rmsG >= MIN_RMS_G)
    .map(({ window, rmsG }) => ({ rmsG, byLag: autocorrelation(heave, window) }));
  const total = new Float64Array(MAX_LAG + 1);
  for (const { byLag } of moving) for (let lag = MIN_LAG; lag <= MAX_LAG; lag++) total[lag] += byLag[lag];
  const lag = fundamentalLag(total);
  if (lag === null || lag * SAMPLE_MS < MIN_PERIOD_MS) return null;
  const nearest = Math.round(lag);
  const rhythmicRmsG = moving
    .filter(({ byLag }) => Math.max(byLag[nearest - 1], byLag[nearest], byLag[nearest + 1]) >= MIN_CORRELATION)
    .map(({ rmsG }) => rmsG);
  if (rhythmicRmsG.length === 0) return null;
  const typicalRmsG = quantile(rhythmicRmsG, 0.5);
  const minShare = MIN_RHYTHMIC_SHARE[typicalRmsG < ORDINARY_RMS_G ? 'gentle' : 'ordinary'];
  if (rhythmicRmsG.length < minShare * windows.length) return null;
  return { periodMs: lag * SAMPLE_MS, strokeG: Math.SQRT2 * typicalRmsG };
}

function splitIntoWindows(span: Span): Span[] {
  if (lengthMs(span) < MIN_WINDOW_MS) return [];
  const count = Math.round(lengthMs(span) / WINDOW_MS);
  const edgeT = (n: number) => span.startT + (n * lengthMs(span)) / count;
  return Array.from({ length: count }, (_, n) => ({ startT: edgeT(n), endT: edgeT(n + 1) }));
}

/** From about -1 to 1 for each lag. Every window weighs the same, so that a jump or a fall cannot outvote the strokes. */
function autocorrelation(heave: Heave, window: Span): number[] {
  const from = sampleAt(heave, window.startT);
  const to = sampleAt(heave, window.endT);
  const power = meanProduct(heave.g, from, to, 0);
  const byLag: number[] = [];
  for (let lag = 0; lag <= MAX_LAG; lag++) byLag.push(lag < MIN_LAG ? 0 : meanProduct(heave.g, from, to, lag) / power);
  return byLag;
}

/** Every third sample is enough for a signal that ends at 3 Hz. */
function meanProduct(g: Float32Array, from: number, to: number, lag: number): number {
  let total = 0;
  for (let i = from; i < to - lag; i += 3) total += g[i] * g[i + lag];
  return total / Math.ceil((to - lag - from) / 3);
}

/** In samples, with a fraction. */
function fundamentalLag(byLag: Float64Array): number | null {
  const peaks: number[] = [];
  for (let lag = MIN_LAG + 1; lag < MAX_LAG; lag++) {
    if (byLag[lag] > Math.max(0, byLag[lag - 1]) && byLag[lag] >= byLag[lag + 1]) peaks.push(lag);
  }
  const best = Math.max(...peaks.map((lag) => byLag[lag]));
  const lag = peaks.find(
    (peak) => byLag[peak] >= best * (peak * SAMPLE_MS < MIN_PERIOD_MS ? TOO_FAST_SHARE : FUNDAMENTAL_SHARE),
  );
  if (lag === undefined) return null;
  // The top of the parabola through the peak and its neighbours.
  return lag + (byLag[lag - 1] - byLag[lag + 1]) / (2 * (byLag[lag - 1] - 2 * byLag[lag] + byLag[lag + 1]));
}
