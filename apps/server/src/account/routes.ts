import { getMe, patchMe } from '@pumpfoil/core/api/user';
import { toUser } from '../auth/riders.ts';
import type { Route } from '../http/route.ts';
import type { Services } from '../services.ts';
import { editProfile } from './profile.ts';

export function accountRoutes(route: Route, { db }: Services<'db'>): void {
  route(getMe, async ({ rider }) => toUser(rider));

  route(patchMe, async ({ rider, body }) => toUser(await editProfile(db, rider.id, body)));
}
