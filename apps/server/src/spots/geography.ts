import type { Box } from '@pumpfoil/core/api/spots';
import { EARTH_RADIUS_M, type Position, RADIANS, wrapLon } from '@pumpfoil/core/geo';
import { and, between, gte, lte, or, type SQL, sql } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';

/** The columns of a table that hold a position. */
interface Located {
  lat: PgColumn;
  lon: PgColumn;
}

/** How many degrees a box reaches eastwards from its western edge. */
export const widthOf = ({ west, east }: Box) => Math.min(360, east >= west ? east - west : 360 - ((west - east) % 360));

export function inBox({ lat, lon }: Located, box: Box): SQL | undefined {
  const inLatitudes = between(lat, box.south, box.north);
  if (widthOf(box) === 360) return inLatitudes;
  const [west, east] = [box.west, box.east].map((edge) => (Math.abs(edge) > 180 ? wrapLon(edge) : edge));
  return and(inLatitudes, (west <= east ? and : or)(gte(lon, west), lte(lon, east)));
}

/** Core's `distanceM`, for the database to sort by. */
export const distanceFrom = ({ lat, lon }: Located, from: Position) =>
  sql<number>`${2 * EARTH_RADIUS_M}::float8 * asin(sqrt(least(1,
    sin(radians(${lat} - ${from.lat}) / 2) ^ 2 +
    ${Math.cos(from.lat * RADIANS)}::float8 * cos(radians(${lat})) * sin(radians(${lon} - ${from.lon}) / 2) ^ 2)))`;

/** The box around the circle lets an index do most of the work. */
export function within(table: Located, centre: Position, radiusM: number): SQL | undefined {
  const halfHeight = radiusM / EARTH_RADIUS_M / RADIANS;
  const holdsPole = Math.abs(centre.lat) + halfHeight >= 90;
  const halfWidth = holdsPole
    ? 180
    : Math.asin(Math.sin(halfHeight * RADIANS) / Math.cos(centre.lat * RADIANS)) / RADIANS;
  const box = {
    west: centre.lon - halfWidth,
    south: centre.lat - halfHeight,
    east: centre.lon + halfWidth,
    north: centre.lat + halfHeight,
  };
  return and(inBox(table, box), lte(distanceFrom(table, centre), radiusM));
}
