import { pairs, range } from 'd3-array';
import type { Feature, FeatureCollection, MultiLineString, MultiPoint } from 'geojson';
import type { Position } from '../../../map/bounds.ts';
import { momentAt } from './moment.ts';
import { COLOR_MODES, type RideTrack } from './ride.ts';

export const positionsOf = ({ lon, lat }: RideTrack): Position[] => lon.map((_, index) => [lon[index], lat[index]]);

/** The track, cut wherever it has a gap. */
export function linesOf(track: RideTrack): MultiLineString {
  const positions = positionsOf(track);
  const lines = pairs([0, ...track.breaks, positions.length], (from, to) => positions.slice(from, to));
  return { type: 'MultiLineString', coordinates: lines.filter((line) => line.length > 1) };
}

export const pointsOf = (track: RideTrack, times: number[]): MultiPoint => ({
  type: 'MultiPoint',
  coordinates: times.map((t) => momentAt(track, t)?.position).filter((position) => position !== undefined),
});

/** The indices of the fixes that a line leads to from the fix before. */
export function segmentEndsOf({ t, breaks }: RideTrack): number[] {
  const gapEnds = new Set(breaks);
  return range(1, t.length).filter((index) => !gapEnds.has(index));
}

/** A line from each fix to the next, with what was measured at its end. What was not measured is left out. */
export function segmentsOf(track: RideTrack): FeatureCollection {
  const positions = positionsOf(track);
  const segmentTo = (index: number): Feature => ({
    type: 'Feature',
    geometry: { type: 'LineString', coordinates: [positions[index - 1], positions[index]] },
    properties: Object.fromEntries(
      COLOR_MODES.map((mode) => [mode, track[mode]?.[index]]).filter(([, value]) => typeof value === 'number'),
    ),
  });
  return { type: 'FeatureCollection', features: segmentEndsOf(track).map(segmentTo) };
}
