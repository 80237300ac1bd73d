import { z } from 'zod';
import { endpoint, idSchema } from './endpoint.ts';
import { typedName } from './text.ts';

export const MAX_DISPLAY_NAME_LENGTH = 40;

export const unitsSchema = z.enum(['kmh', 'kn']);
export type Units = z.infer<typeof unitsSchema>;

export const badgeLevelSchema = z.int().min(0).max(3);

export const userSchema = z.object({
  id: idSchema,
  displayName: z.string(),
  units: unitsSchema,
  riderWeightKg: z.number().nullable(),
  badgeLevel: badgeLevelSchema,
  createdAt: z.iso.datetime(),
});
export type User = z.infer<typeof userSchema>;

export const getMe = endpoint({ method: 'GET', path: '/me', summary: 'The signed-in rider', response: userSchema });

const userPatchSchema = z
  .strictObject({
    displayName: typedName().max(MAX_DISPLAY_NAME_LENGTH),
    units: unitsSchema,
    /** Within the limits of /config. The power of every session follows. */
    riderWeightKg: z.number().nullable(),
  })
  .partial();
export type UserPatch = z.infer<typeof userPatchSchema>;

export const patchMe = endpoint({
  method: 'PATCH',
  path: '/me',
  summary: "Change the rider's profile",
  body: userPatchSchema,
  response: userSchema,
});
