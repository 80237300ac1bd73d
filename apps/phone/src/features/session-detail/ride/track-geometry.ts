import type { Span } from '@pumpfoil/core/recording/recording';
import { bisectLeft, bisectRight, range } from 'd3-array';
import type { Feature, FeatureCollection, MultiLineString, MultiPoint } from 'geojson';
import { type Bounds, boundsAround, type Position } from '../../../map/bounds.ts';
import { momentAt } from './moment.ts';
import { COLOR_MODES, type RideTrack } from './ride.ts';

export const wholeSpanOf = ({ t }: RideTrack): Span => ({ startT: t[0] ?? 0, endT: t.at(-1) ?? 0 });

/** The indices of the fixes within the spans. */
export const fixesIn = ({ t }: RideTrack, spans: Span[]): number[] =>
  spans.flatMap(({ startT, endT }) => range(bisectLeft(t, startT), bisectRight(t, endT)));

const positionOf = ({ lon, lat }: RideTrack, index: number): Position => [lon[index], lat[index]];

export const boundsOf = (track: RideTrack, spans: Span[]): Bounds =>
  boundsAround(fixesIn(track, spans).map((index) => positionOf(track, index)));

/** The track within the spans, to the millisecond, cut wherever it has a gap. */
export function linesOf(track: RideTrack, spans: Span[]): MultiLineString {
  const breaks = new Set(track.breaks);
  const lines = spans.flatMap((span) => {
    const [start, end] = [span.startT, span.endT].map((t) => momentAt(track, t)?.position);
    const pieces: Position[][] = [start ? [start] : []];
    for (const index of fixesIn(track, [span])) {
      if (breaks.has(index)) pieces.push([]);
      pieces[pieces.length - 1].push(positionOf(track, index));
    }
    if (end) pieces[pieces.length - 1].push(end);
    return pieces.filter((piece) => piece.length > 1);
  });
  return { type: 'MultiLineString', coordinates: lines };
}

export const pointsOf = (track: RideTrack, times: number[]): MultiPoint => ({
  type: 'MultiPoint',
  coordinates: times.map((t) => momentAt(track, t)?.position).filter((position) => position !== undefined),
});

/** A line from each fix to the next, with what was measured at its end. What was not measured is left out. */
export function segmentsOf(track: RideTrack, spans: Span[]): FeatureCollection {
  const breaks = new Set(track.breaks);
  const segmentTo = (index: number): Feature => ({
    type: 'Feature',
    geometry: { type: 'LineString', coordinates: [positionOf(track, index - 1), positionOf(track, index)] },
    properties: Object.fromEntries(
      COLOR_MODES.map((mode) => [mode, track[mode]?.[index]]).filter(([, value]) => typeof value === 'number'),
    ),
  });
  const ends = spans.flatMap((span) => fixesIn(track, [span]).slice(1)).filter((index) => !breaks.has(index));
  return { type: 'FeatureCollection', features: ends.map(segmentTo) };
}
