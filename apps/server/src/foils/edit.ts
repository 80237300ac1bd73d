import { type FoilPatch, MAX_FOILS_PER_RIDER, type NewFoil } from '@pumpfoil/core/api/foils';
import { dimensionsSchema } from '@pumpfoil/core/foils/limits';
import { and, eq } from 'drizzle-orm';
import { withRiderLock } from '../auth/riders.ts';
import type { Db, Tx } from '../db/database.ts';
import { requireCommunity } from '../http/community.ts';
import { HttpError } from '../http/errors.ts';
import { requireValid } from '../http/require-valid.ts';
import { requireShareable, requireUnbanned } from '../moderation/access.ts';
import { requireCivil } from '../moderation/filter.ts';
import { notBanned } from '../moderation/visibility.ts';
import type { Services } from '../services.ts';
import type { Settings } from '../settings.ts';
import { readCatalogueEntry } from './catalogue.ts';
import { clearFoilPower, refreshFoilPower } from './power.ts';
import { requireOwnFoil } from './read.ts';
import { type FoilRow, foils } from './tables.ts';

type EditServices = Services<'db' | 'settings'>;

async function checkFoil(tx: Tx, settings: Settings, foil: NewFoil, saved?: FoilRow): Promise<void> {
  if (foil.shared && !saved?.shared) requireCommunity(settings);
  if (foil.shared) requireCivil(foil.name);
  // An entry that has left the catalogue meanwhile is no fault. It only exempts nothing from the limits.
  const entry = foil.catalogueId ? await readCatalogueEntry(tx, foil.catalogueId) : undefined;
  requireValid(dimensionsSchema(settings.foilLimits, [entry, saved]), foil);
}

export function addFoil({ db, settings }: EditServices, ownerId: string, foil: NewFoil): Promise<FoilRow> {
  return withRiderLock(db, ownerId, async (tx, rider) => {
    if (foil.shared) requireUnbanned(rider);
    await checkFoil(tx, settings, foil);
    if ((await tx.$count(foils, eq(foils.ownerId, ownerId))) >= MAX_FOILS_PER_RIDER) {
      throw new HttpError(409, 'too_many_foils', `A rider can have ${MAX_FOILS_PER_RIDER} foils. Delete one first.`);
    }
    const [added] = await tx
      .insert(foils)
      .values({ ...foil, ownerId })
      .returning();
    return added;
  });
}

export function editFoil({ db, settings }: EditServices, ownerId: string, id: string, patch: FoilPatch) {
  return withRiderLock(db, ownerId, async (tx, rider): Promise<FoilRow> => {
    const saved = await requireOwnFoil(tx, ownerId, id);
    const foil = { ...saved, ...patch };
    if (foil.shared) await requireShareable(tx, rider, id);
    await checkFoil(tx, settings, foil, saved);
    await tx.update(foils).set(foil).where(eq(foils.id, id));
    await refreshFoilPower(tx, id);
    return foil;
  });
}

/** Its sessions keep everything but the foil and the power that followed from it. */
export function removeFoil(db: Db, ownerId: string, id: string): Promise<void> {
  return withRiderLock(db, ownerId, async (tx) => {
    await requireOwnFoil(tx, ownerId, id);
    await clearFoilPower(tx, id);
    await tx.delete(foils).where(eq(foils.id, id));
  });
}

/** Before an account is deleted: its shared foils stay in the catalogue, without an owner. */
export async function releaseSharedFoils(tx: Tx, ownerId: string): Promise<void> {
  await tx
    .update(foils)
    .set({ ownerId: null })
    .where(and(eq(foils.ownerId, ownerId), eq(foils.shared, true), notBanned(foils.ownerId)));
}
