import { getMe, patchMe } from '@pumpfoil/core/api/user';
import { weightSchema } from '@pumpfoil/core/foils/limits';
import { z } from 'zod';
import { toUser } from '../auth/riders.ts';
import { requireValid } from '../http/require-valid.ts';
import type { Route } from '../http/route.ts';
import { requireCivil } from '../moderation/filter.ts';
import type { Services } from '../services.ts';
import { editProfile } from './profile.ts';

export function accountRoutes(route: Route, { db, settings }: Services<'db' | 'settings'>): void {
  route(getMe, async ({ rider }) => toUser(rider));

  route(patchMe, async ({ rider, body }) => {
    requireValid(z.object({ riderWeightKg: weightSchema(settings.foilLimits).nullish() }), body);
    if (body.displayName && body.displayName !== rider.displayName) requireCivil(body.displayName);
    return toUser(await editProfile(db, rider.id, body));
  });
}
