import type { Header, Span } from '../recording/recording.ts';
import { largest, ratio, sum } from './numbers.ts';
import { intersection, lengthMs, reachingInto, spanAt } from './spans.ts';

/** The sensor drops out in water, so a reading stands for this long at most. */
const EXPIRY_MS = 10_000;
/** A sensor that repeats one value for this long has lost the pulse. */
const STUCK_MS = 300_000;
const MIN_BPM = 25;
const MAX_BPM = 250;

type Reading = Header['hr'][number];

/** A reading with the time that it stands for. */
export type Pulse = Span & { bpm: number };

/** The believable readings in order: those of the header's list, else those on its points. */
export function cleanPulse({ hr, points }: Header, session: Span): Pulse[] {
  const given = hr.length > 0 ? hr : points.map((point) => ({ t: point.t, bpm: point.hr ?? 0 }));
  const readings = withoutStuck(
    given
      .filter(({ t, bpm }) => t >= session.startT && t <= session.endT && bpm >= MIN_BPM && bpm <= MAX_BPM)
      .sort((a, b) => a.t - b.t),
  );
  return readings.map(({ t, bpm }, i) => ({
    startT: t,
    endT: Math.min(t + EXPIRY_MS, readings[i + 1]?.t ?? Infinity),
    bpm,
  }));
}

function withoutStuck(readings: Reading[]): Reading[] {
  let stuck = false;
  return readings.filter(({ t, bpm }, i) => {
    if (i > 0 && readings[i - 1].bpm === bpm) return !stuck;
    let last = i;
    while (last + 1 < readings.length && readings[last + 1].bpm === bpm) last++;
    stuck = readings[last].t - t >= STUCK_MS;
    return true;
  });
}

export const bpmAt = (pulse: Pulse[], t: number): number | null => spanAt(pulse, t)?.bpm ?? null;

/** The average is over time, since watches read more often during effort. */
export function heartRateIn(pulse: Pulse[], span: Span): { avgHr: number | null; maxHr: number | null } {
  const readings = reachingInto(pulse, span);
  const weightsMs = readings.map((reading) => lengthMs(intersection(reading, span)));
  return {
    avgHr: ratio(sum(readings.map(({ bpm }, i) => bpm * weightsMs[i])), sum(weightsMs)),
    maxHr: largest(readings.map(({ bpm }) => bpm)),
  };
}
