import type { Span } from '../../recording/recording.ts';
import { firstIndex } from '../numbers.ts';
import { carriesOn, type Pumping } from './find-pumps.ts';
import { type Heave, sampleAt, timeOf } from './heave.ts';

/** A fall jolts the wrist this much harder than anything in the seconds of riding before it. */
const FALL_CONTRAST = 1.5;
const RIDING_MS = 3000;
/** Less than this is no blow, however calm the glide before it. */
const MIN_FALL_G = 0.8;
/** The drop from the height of a mast takes about this long. */
const DROP_MS = 400;
/** The wrist is thrown about for this long before and after the blow. */
const TUMBLE_MS = 700;
/** A blow that the beat survives for this many strokes was a touchdown. */
const SURVIVING_STROKES = 4;

/** When the rider came off the board, if they did within `window`. */
export function findFallT(pumping: Pumping, { startT, endT }: Span): number | null {
  const blow = hardestJolt(pumping.heave, startT, endT + TUMBLE_MS);
  const riding = hardestJolt(pumping.heave, blow.t - TUMBLE_MS - RIDING_MS, blow.t - TUMBLE_MS);
  const fallT = blow.t - DROP_MS;
  const standsOut = blow.g >= Math.max(MIN_FALL_G, FALL_CONTRAST * riding.g);
  return standsOut && fallT > startT && !pumpsOnAfter(pumping, blow.t + DROP_MS) ? fallT : null;
}

function hardestJolt(heave: Heave, startT: number, endT: number): { t: number; g: number } {
  const { joltG } = heave;
  let top = sampleAt(heave, startT);
  for (let i = top, end = sampleAt(heave, endT); i < end; i++) if (joltG[i] > joltG[top]) top = i;
  return { t: timeOf(heave, top), g: joltG[top] ?? 0 };
}

function pumpsOnAfter(pumping: Pumping, afterT: number): boolean {
  const next = firstIndex(pumping.pumps, ({ t }) => t > afterT);
  for (let i = next; i < next + SURVIVING_STROKES; i++) if (!carriesOn(pumping, i, i + 1)) return false;
  return true;
}
