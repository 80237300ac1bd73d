import type { Box, SpotGroup } from '@pumpfoil/core/api/spots';
import { and, inArray, sql } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import type { Db } from '../db/database.ts';
import { isOnMap } from './access.ts';
import { inBox, widthOf } from './geography.ts';
import { spots } from './tables.ts';

/** Along each side of the viewport, at most. On a phone a cell is then smaller than a marker. */
const CELLS_A_SIDE = 20;
/** About a centimetre. */
const MIN_CELL_DEG = 1e-7;

/** Cells are a power of two wide and fixed to the earth, so that groups stay as they are while the map is dragged. */
function cellOf(column: PgColumn, spanDeg: number) {
  const cellDeg = 2 ** Math.ceil(Math.log2(Math.max(spanDeg / CELLS_A_SIDE, MIN_CELL_DEG)));
  return sql`floor(${column} / ${cellDeg})`;
}

/** Counts every spot in the box, and yet the answer stays small. */
export async function groupSpots(db: Db, box: Box): Promise<SpotGroup[]> {
  const cells = await db
    .select({
      count: sql<number>`count(*)::int`,
      box: {
        west: sql<number>`min(${spots.lon})`,
        south: sql<number>`min(${spots.lat})`,
        east: sql<number>`max(${spots.lon})`,
        north: sql<number>`max(${spots.lat})`,
      },
    })
    .from(spots)
    .where(and(isOnMap, inBox(spots, box)))
    .groupBy(cellOf(spots.lon, widthOf(box)), cellOf(spots.lat, Math.min(180, box.north - box.south)));

  const lone = cells.filter(({ count }) => count === 1).map(({ box: at }) => at);
  const named = await db
    .select()
    .from(spots)
    .where(
      and(
        isOnMap,
        inArray(
          spots.lat,
          lone.map(({ south }) => south),
        ),
        inArray(
          spots.lon,
          lone.map(({ west }) => west),
        ),
      ),
    );
  const spotAt = ({ south, west }: Box) => named.find(({ lat, lon }) => lat === south && lon === west);
  return cells.map((cell) => ({ ...cell, spot: (cell.count === 1 && spotAt(cell.box)) || null }));
}
