import type { Span } from '../../recording/recording.ts';
import { type Heave, sampleAt, timeOf } from './heave.ts';

/** A fall jolts the wrist this much harder than anything in the strokes just before it. */
const FALL_CONTRAST = 1.5;
const STROKES_MS = 3000;
/** The rider is off the board for about this long before the wrist hits the water. */
const FALLING_MS = 300;
const TUMBLE_MS = 700;
/** Less than this is no blow, however calm the glide before it. */
const MIN_FALL_G = 0.8;

/** When the rider came off the board, if the hardest jolt within `window` is a fall. */
export function findFallT(heave: Heave, window: Span): number | null {
  const hardest = (startT: number, endT: number) => {
    let top = sampleAt(heave, startT);
    for (let i = top, end = sampleAt(heave, endT); i < end; i++) if (heave.joltG[i] > heave.joltG[top]) top = i;
    return { t: timeOf(heave, top), g: heave.joltG[top] ?? 0 };
  };
  const blow = hardest(window.startT, window.endT);
  const strokes = hardest(blow.t - TUMBLE_MS - STROKES_MS, blow.t - TUMBLE_MS);
  return blow.g >= Math.max(MIN_FALL_G, FALL_CONTRAST * strokes.g) ? blow.t - FALLING_MS : null;
}
