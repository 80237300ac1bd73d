export interface Position {
  lat: number;
  lon: number;
}

export const EARTH_RADIUS_M = 6_371_008.8;
export const RADIANS = Math.PI / 180;
const METRES_PER_DEGREE = EARTH_RADIUS_M * RADIANS;

/** The same meridian, between -180 and 180. */
export const wrapLon = (lon: number) => lon - 360 * Math.round(lon / 360);

/** Along the great circle, by the haversine formula. */
export function distanceM(a: Position, b: Position): number {
  const north = Math.sin(((b.lat - a.lat) * RADIANS) / 2);
  const east = Math.sin(((b.lon - a.lon) * RADIANS) / 2);
  const haversine = north * north + Math.cos(a.lat * RADIANS) * Math.cos(b.lat * RADIANS) * east * east;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(Math.min(1, haversine)));
}

/** A place on the flat map around a nearby origin. */
export interface Offset {
  eastM: number;
  northM: number;
}

export const offsetFrom = (origin: Position, { lat, lon }: Position): Offset => ({
  eastM: wrapLon(lon - origin.lon) * METRES_PER_DEGREE * Math.cos(origin.lat * RADIANS),
  northM: (lat - origin.lat) * METRES_PER_DEGREE,
});

export const positionAt = (origin: Position, { eastM, northM }: Offset): Position => ({
  lat: origin.lat + northM / METRES_PER_DEGREE,
  lon: wrapLon(origin.lon + eastM / (METRES_PER_DEGREE * Math.cos(origin.lat * RADIANS))),
});
