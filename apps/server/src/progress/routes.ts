import { getProgress, listFoilTotals, listSpotTotals } from '@pumpfoil/core/api/progress';
import type { Route } from '../http/route.ts';
import type { Services } from '../services.ts';
import { readTotalsBy } from './by-name.ts';
import { readProgress } from './by-period.ts';

export function progressRoutes(route: Route, { db }: Services<'db'>): void {
  route(getProgress, ({ rider, query }) => readProgress(db, rider.id, query));

  route(listFoilTotals, async ({ rider }) => ({ items: await readTotalsBy(db, rider.id, 'foilId'), nextCursor: null }));

  route(listSpotTotals, async ({ rider }) => ({ items: await readTotalsBy(db, rider.id, 'spotId'), nextCursor: null }));
}
