import { extent } from 'd3-array';

/** Longitude, then latitude, as in GeoJSON. */
export type Position = [lon: number, lat: number];

export interface Bounds {
  west: number;
  south: number;
  east: number;
  north: number;
}

/** About 40 m. Any closer, a map shows GPS noise and no shore. */
const MIN_SPAN_DEG = 0.00036;

function widened([low = 0, high = 0]: (number | undefined)[]): [number, number] {
  const margin = Math.max(0, MIN_SPAN_DEG - (high - low)) / 2;
  return [low - margin, high + margin];
}

export function boundsAround(positions: Position[]): Bounds {
  const [west, east] = widened(extent(positions, ([lon]) => lon));
  const [south, north] = widened(extent(positions, ([, lat]) => lat));
  return { west, south, east, north };
}
