import { createFoil, deleteFoil, getFoil, listFoils, patchFoil, searchCatalogue } from '@pumpfoil/core/api/foils';
import type { Route } from '../http/route.ts';
import type { Services } from '../services.ts';
import { findInCatalogue } from './catalogue.ts';
import { addFoil, editFoil, removeFoil } from './edit.ts';
import { listOwnFoils, requireOwnFoil } from './read.ts';

export function foilRoutes(route: Route, services: Services<'db' | 'settings'>): void {
  const { db } = services;

  route(listFoils, async ({ rider }) => ({ items: await listOwnFoils(db, rider.id), nextCursor: null }));

  route(searchCatalogue, async ({ rider, query }) => ({
    items: await findInCatalogue(services, rider, query.q),
    nextCursor: null,
  }));

  route(createFoil, ({ rider, body }) => addFoil(services, rider.id, body));

  route(getFoil, ({ rider, params }) => requireOwnFoil(db, rider.id, params.id));

  route(patchFoil, ({ rider, params, body }) => editFoil(services, rider.id, params.id, body));

  route(deleteFoil, ({ rider, params }) => removeFoil(db, rider.id, params.id));
}
