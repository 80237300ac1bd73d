import type { Span } from '@pumpfoil/core/recording/recording';
import { bisectLeft, bisectRight, range } from 'd3-array';
import { type Moment, momentAt } from './moment.ts';
import type { RideTrack } from './ride.ts';

export const wholeSpanOf = ({ t }: RideTrack): Span => ({ startT: t[0] ?? 0, endT: t.at(-1) ?? 0 });

/** The parts of a track within the spans, with a break before each. A span that ends between two fixes gets a fix there. */
export function clipTrack(track: RideTrack, spans: Span[]): RideTrack {
  const gapEnds = new Set(track.breaks.map((index) => track.t[index]));
  const fixes: (Moment & { t: number })[] = [];
  const breaks: number[] = [];

  for (const { startT, endT } of spans) {
    const inside = range(bisectRight(track.t, startT), bisectLeft(track.t, endT)).map((index) => track.t[index]);
    const first = fixes.length;
    for (const t of [startT, ...inside, endT]) {
      const moment = momentAt(track, t);
      if (!moment) continue;
      if (fixes.length > 0 && (fixes.length === first || gapEnds.has(t))) breaks.push(fixes.length);
      fixes.push({ t, ...moment });
    }
  }
  return {
    t: fixes.map(({ t }) => t),
    lon: fixes.map(({ position }) => position[0]),
    lat: fixes.map(({ position }) => position[1]),
    speedMs: fixes.map(({ speedMs }) => speedMs),
    hr: track.hr && fixes.map(({ hr }) => hr),
    pumpHz: fixes.map(({ pumpHz }) => pumpHz),
    breaks,
  };
}
