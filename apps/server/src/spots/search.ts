import type { ListedSpot, SpotQuery } from '@pumpfoil/core/api/spots';
import { distanceM, type Position } from '@pumpfoil/core/geo';
import { and, type SQL } from 'drizzle-orm';
import type { Db } from '../db/database.ts';
import { invalidRequest } from '../http/errors.ts';
import { isOnMap, toSpot } from './access.ts';
import { distanceFrom, within } from './geography.ts';
import { nameConditions } from './names.ts';
import { type SpotRow, spots } from './tables.ts';

/** Most pages are filled from nearby, which spares measuring the way to every spot on earth. */
const SEARCH_RADII_M = [50_000, 500_000];

interface Window {
  offset: number;
  limit: number;
}

function readOffset(cursor = '0'): number {
  if (!/^\d{1,9}$/.test(cursor)) throw invalidRequest('cursor: expected the nextCursor of an earlier page');
  return Number(cursor);
}

const selectSpots = (db: Db, where: SQL | undefined, { offset, limit }: Window) =>
  db.select().from(spots).where(and(isOnMap, where)).offset(offset).limit(limit);

async function nearestFirst(db: Db, where: SQL | undefined, window: Window, from: Position, withinM?: number) {
  let rows: SpotRow[] = [];
  for (const radiusM of withinM ? [withinM] : [...SEARCH_RADII_M, undefined]) {
    const inReach = radiusM ? within(spots, from, radiusM) : undefined;
    rows = await selectSpots(db, and(where, inReach), window).orderBy(distanceFrom(spots, from), spots.id);
    if (rows.length === window.limit) break;
  }
  return rows;
}

/** Slips are allowed for only where no spot has the words as they were typed. */
async function nameCondition(db: Db, typed: string): Promise<SQL> {
  const { exact, rough } = nameConditions(typed);
  const found = await selectSpots(db, exact, { offset: 0, limit: 1 });
  return found.length > 0 ? exact : rough;
}

export async function searchSpots(db: Db, { q, lat, lon, withinM, cursor, limit }: SpotQuery) {
  const from = lat === undefined || lon === undefined ? undefined : { lat, lon };
  const offset = readOffset(cursor);
  // One more than asked for, to learn whether a page follows.
  const window = { offset, limit: limit + 1 };
  const where = q ? await nameCondition(db, q) : undefined;
  const rows = from
    ? await nearestFirst(db, where, window, from, withinM)
    : await selectSpots(db, where, window).orderBy(spots.foldedName, spots.id);

  const listed = (row: SpotRow): ListedSpot => ({ ...toSpot(row), distanceM: from ? distanceM(from, row) : null });
  return { items: rows.slice(0, limit).map(listed), nextCursor: rows.length > limit ? String(offset + limit) : null };
}
