import { getLeaderboard, getSharedSession, listSpotSessions } from '@pumpfoil/core/api/sharing';
import type { Route } from '../http/route.ts';
import type { Services } from '../services.ts';
import { requireSpot } from '../spots/access.ts';
import { readLeaderboard } from './leaderboard.ts';
import { listSharedSessions, readSharedSession } from './read.ts';

export function sharingRoutes(route: Route, { db }: Services<'db'>): void {
  route(getSharedSession, ({ rider, params }) => readSharedSession(db, rider.id, params.id));

  route(listSpotSessions, async ({ rider, params, query }) => {
    await requireSpot(db, rider.id, params.id);
    return listSharedSessions(db, rider.id, params.id, query);
  });

  route(getLeaderboard, async ({ rider, params, query }) => {
    await requireSpot(db, rider.id, params.id);
    return { items: await readLeaderboard(db, rider.id, params.id, query) };
  });
}
