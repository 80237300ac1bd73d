import { listRecords } from '@pumpfoil/core/api/records';
import type { Route } from '../http/route.ts';
import type { Services } from '../services.ts';
import { readRecords } from './read.ts';

export function recordRoutes(route: Route, { db }: Services<'db'>): void {
  route(listRecords, async ({ rider }) => ({ items: await readRecords(db, rider.id), nextCursor: null }));
}
