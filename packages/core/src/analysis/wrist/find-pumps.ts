import type { Span } from '../../recording/recording.ts';
import { holds } from '../spans.ts';
import { type Heave, timeOf } from './heave.ts';
import { SAMPLE_MS } from './resample.ts';
import { findRhythm, type Rhythm } from './rhythm.ts';

/** Of two peaks closer than this many periods, the lower is a harmonic. */
const MIN_SPACING = 0.6;
/** A peak with this share of the typical stroke is a pump by itself. A fainter one also has to be on the beat. */
const CLEAR_STRENGTH = 0.35;
const FAINT_STRENGTH = 0.12;
/** How far from the beat a stroke may fall, in periods. */
const BEAT_TOLERANCE = 0.25;
/** Strokes may not show at all for this long, if the beat comes out of the silence unbroken. */
const MAX_HIDDEN_MS = 1500;
/** A peak this much stronger than a stroke is a jump or a fall. */
const BLOW_STRENGTH = 2;

interface Pump {
  t: number;
  /** 1 is the rider's typical stroke. */
  strength: number;
}

export interface Pumping {
  heave: Heave;
  rhythm: Rhythm;
  /** In order, and through all of the heave: a run's edges are found from those beyond them. */
  pumps: Pump[];
}

/** One pump for each stroke of the rhythm that `span` has. Null if it has none. */
export function findPumps(heave: Heave, span: Span): Pumping | null {
  const rhythm = findRhythm(heave, span);
  if (!rhythm) return null;
  return { heave, rhythm, pumps: withHiddenStrokes(believable(findPeaks(heave, rhythm), rhythm), heave, rhythm) };
}

const isOnBeat = (a: Pump, b: Pump, { periodMs }: Rhythm) =>
  Math.abs(Math.abs(b.t - a.t) / periodMs - 1) <= BEAT_TOLERANCE;

/** Whether pump `to` is an ordinary stroke, one beat from pump `from`. */
export const carriesOn = ({ pumps, rhythm }: Pumping, from: number, to: number): boolean =>
  from in pumps && to in pumps && pumps[to].strength < BLOW_STRENGTH && isOnBeat(pumps[from], pumps[to], rhythm);

function findPeaks(heave: Heave, { periodMs, strokeG }: Rhythm): Pump[] {
  const { g } = heave;
  const period = periodMs / SAMPLE_MS;
  const tops: number[] = [];
  for (let i = 1; i < g.length - 1; i++) {
    if (g[i] <= g[i - 1] || g[i] < g[i + 1]) continue;
    const last = tops.length - 1;
    if (last < 0 || i - tops[last] >= MIN_SPACING * period) tops.push(i);
    else if (g[i] > g[tops[last]]) tops[last] = i;
  }
  const reach = Math.round(MIN_SPACING * period);
  return tops.map((top) => ({ t: Math.round(timeOf(heave, top)), strength: swingG(g, top, reach) / strokeG }));
}

/** Half of the smaller drop on either side. A stroke has a trough on both, the filter's echo of one has not. */
function swingG(g: Float32Array, top: number, reach: number): number {
  let before = g[top];
  let after = g[top];
  for (let i = Math.max(0, top - reach); i < top; i++) if (g[i] < before) before = g[i];
  for (let i = Math.min(g.length - 1, top + reach); i > top; i--) if (g[i] < after) after = g[i];
  return (g[top] - Math.max(before, after)) / 2;
}

/** The clear peaks, and the faint ones that carry their beat on in either direction. */
function believable(peaks: Pump[], rhythm: Rhythm): Pump[] {
  const believed = peaks.map(({ strength }) => strength >= CLEAR_STRENGTH);
  const carryOn = (from: number, to: number) => {
    believed[to] ||= believed[from] && peaks[to].strength >= FAINT_STRENGTH && isOnBeat(peaks[from], peaks[to], rhythm);
  };
  for (let i = 1; i < peaks.length; i++) carryOn(i - 1, i);
  for (let i = peaks.length - 1; i > 0; i--) carryOn(i, i - 1);
  return peaks.filter((_, i) => believed[i]);
}

function withHiddenStrokes(pumps: Pump[], { covered }: Heave, { periodMs }: Rhythm): Pump[] {
  const all: Pump[] = [];
  pumps.forEach((pump, i) => {
    const startT = pumps[Math.max(0, i - 1)].t;
    const periods = (pump.t - startT) / periodMs;
    const strokes = Math.round(periods);
    const hidesStrokes =
      strokes > 1 && (strokes - 1) * periodMs <= MAX_HIDDEN_MS && Math.abs(periods - strokes) <= BEAT_TOLERANCE;
    if (hidesStrokes && holds(covered, { startT, endT: pump.t })) {
      for (let n = 1; n < strokes; n++)
        all.push({ t: Math.round(startT + (n * (pump.t - startT)) / strokes), strength: 0 });
    }
    all.push(pump);
  });
  return all;
}
