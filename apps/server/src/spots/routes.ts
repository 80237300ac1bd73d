import { createSpot, deleteSpot, getSpot, listSpots, mapSpots, patchSpot } from '@pumpfoil/core/api/spots';
import { createRateLimit } from '../http/rate-limit.ts';
import type { Route } from '../http/route.ts';
import type { Services } from '../services.ts';
import { requireSpot, toSpot } from './access.ts';
import { addSpot, removeSpot, renameSpot } from './edit.ts';
import { searchSpots } from './search.ts';
import { groupSpots } from './viewport.ts';

/** Enough to enter every dock of a region in one sitting, and too few to litter the map. */
const SPOTS_PER_HOUR = 200;

export function spotRoutes(route: Route, { db }: Services<'db'>): void {
  const addLimit = createRateLimit(db, { name: 'spot', max: SPOTS_PER_HOUR, windowMs: 3_600_000 });

  route(listSpots, ({ query }) => searchSpots(db, query));

  route(mapSpots, async ({ query }) => ({ items: await groupSpots(db, query) }));

  route(createSpot, async ({ rider, body }) => {
    await addLimit.spend(rider.id);
    return toSpot(await addSpot(db, rider.id, body));
  });

  route(getSpot, async ({ rider, params }) => toSpot(await requireSpot(db, rider.id, params.id)));

  route(patchSpot, async ({ rider, params, body }) => toSpot(await renameSpot(db, rider.id, params.id, body.name)));

  route(deleteSpot, ({ rider, params }) => removeSpot(db, rider.id, params.id));
}
