import type { UserPatch } from '@pumpfoil/core/api/user';
import { eq } from 'drizzle-orm';
import { withRiderLock } from '../auth/riders.ts';
import { type Rider, users } from '../auth/tables.ts';
import type { Db } from '../db/database.ts';
import { refreshRiderPower } from '../foils/power.ts';

export function editProfile(db: Db, userId: string, patch: UserPatch): Promise<Rider> {
  return withRiderLock(db, userId, async (tx, rider) => {
    if (Object.keys(patch).length > 0) await tx.update(users).set(patch).where(eq(users.id, userId));
    if ('riderWeightKg' in patch && patch.riderWeightKg !== rider.riderWeightKg) await refreshRiderPower(tx, userId);
    return { ...rider, ...patch };
  });
}
