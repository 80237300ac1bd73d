import { idSchema } from '@pumpfoil/core/api/endpoint';
import { type CatalogueEntry, MAX_CATALOGUE_RESULTS } from '@pumpfoil/core/api/foils';
import { MAKERS_WINGS } from '@pumpfoil/core/foils/makers-wings';
import { and, eq, type SQL, sql } from 'drizzle-orm';
import { uniqBy } from 'es-toolkit/array';
import type { Rider } from '../auth/tables.ts';
import type { Db } from '../db/database.ts';
import { visibleTo } from '../moderation/visibility.ts';
import type { Services } from '../services.ts';
import { findEntries } from './search.ts';
import { foils } from './tables.ts';

/** Nothing of the owner is read, so nothing of the owner can be shown. */
function readSharedFoils(db: Db, where: SQL): Promise<CatalogueEntry[]> {
  const { id, name, wingAreaCm2, spanMm, mastCm } = foils;
  return db
    .select({ id, source: sql<'rider'>`'rider'`, name, wingAreaCm2, spanMm, mastCm })
    .from(foils)
    .where(and(eq(foils.shared, true), where))
    .orderBy(name, foils.createdAt);
}

/** A wing that many riders share, or that its maker lists, comes once. */
export async function findInCatalogue({ db, settings }: Services<'db' | 'settings'>, rider: Rider, typed: string) {
  const inCommunity = settings.communityEnabled && !rider.bannedAt;
  const shared = inCommunity ? await readSharedFoils(db, visibleTo(rider.id, foils.ownerId)) : [];
  const entries = uniqBy(
    [...MAKERS_WINGS, ...shared],
    ({ name, wingAreaCm2, spanMm }) => `${wingAreaCm2} ${spanMm} ${name.toLowerCase()}`,
  );
  return findEntries(entries, typed).slice(0, MAX_CATALOGUE_RESULTS);
}

export async function readCatalogueEntry(db: Db, id: string): Promise<CatalogueEntry | undefined> {
  if (!idSchema.safeParse(id).success) return MAKERS_WINGS.find((wing) => wing.id === id);
  const [shared] = await readSharedFoils(db, eq(foils.id, id));
  return shared;
}
