import { getConfig, getHealth } from '@pumpfoil/core/api/config';
import { sql } from 'drizzle-orm';
import { HttpError } from '../http/errors.ts';
import type { Route } from '../http/route.ts';
import type { Services } from '../services.ts';
import { mapStyles } from './map-styles.ts';

export function configRoutes(route: Route, { settings, db }: Services<'settings' | 'db'>): void {
  route(getConfig, async () => ({
    community_enabled: settings.communityEnabled,
    contactEmail: settings.contactEmail ?? null,
    ...mapStyles(settings),
    analysis: settings.thresholds,
    foilLimits: settings.foilLimits,
  }));

  route(getHealth, async () => {
    await db.execute(sql`select 1`).catch((cause: unknown) => {
      throw new HttpError(503, 'database_unavailable', 'The database cannot be reached.', { cause });
    });
    return { status: 'ok' as const };
  });
}
