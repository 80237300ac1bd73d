import { distanceM, type Position, positionAt, wrapLon } from '@pumpfoil/core/geo';
import type { Bounds, Position as MapPosition } from '../../../map/bounds.ts';
import type { Viewport } from '../../../map/description.ts';

/** The latitudes at which people foil. */
export const WHOLE_WORLD: Bounds = { west: -170, south: -50, east: 170, north: 65 };
/** Close enough to part a spot from its neighbours. */
export const SPOT_VIEW_M = 400;
/** From further out, the middle of the map is no place that the rider means. */
const MIN_ZOOM_FOR_PIN = 7;
/** The map ends here. */
const MAX_LAT = 85;

export const onMap = ({ lat, lon }: Position): MapPosition => [lon, lat];

/** The bounds that reach `radiusM` from a position. Their longitudes may pass 180, so that they stay in order. */
export function frameAround({ lat, lon }: Position, radiusM: number): Bounds {
  const middle = Math.max(-MAX_LAT, Math.min(MAX_LAT, lat));
  const corner = positionAt({ lat: middle, lon: 0 }, { eastM: radiusM, northM: radiusM });
  const halfWidth = Math.abs(corner.lon);
  return { west: lon - halfWidth, south: 2 * middle - corner.lat, east: lon + halfWidth, north: corner.lat };
}

/** Where a new spot's pin starts: at the rider if they are in view, else in the middle of a map that is close enough. */
export function pinIn(viewport: Viewport | undefined, rider: Position | undefined): Position | undefined {
  if (!viewport || viewport.zoom < MIN_ZOOM_FOR_PIN) return rider;
  const { west, south, east, north } = viewport.bounds;
  const middle = { lat: (south + north) / 2, lon: wrapLon(west + wrapLon(east - west) / 2) };
  return rider && distanceM(rider, middle) < distanceM({ ...middle, lat: north }, middle) ? rider : middle;
}
