import type { NamedTotals } from '@pumpfoil/core/api/progress';
import { and, desc, eq } from 'drizzle-orm';
import type { Db } from '../db/database.ts';
import { foils } from '../foils/tables.ts';
import { countedFigures } from '../records/counted.ts';
import { sessionFigures, sessions } from '../sessions/tables.ts';
import { spots } from '../spots/tables.ts';
import { totalsColumns } from './totals.ts';

const NAMED = { foilId: foils, spotId: spots };

/** A rider's totals of all time for each foil or spot. Sessions that have none are left out. */
export function readTotalsBy(db: Db, userId: string, key: keyof typeof NAMED): Promise<NamedTotals[]> {
  const named = NAMED[key];
  return db
    .select({ id: named.id, name: named.name, ...totalsColumns })
    .from(sessionFigures)
    .innerJoin(sessions, eq(sessions.id, sessionFigures.sessionId))
    .innerJoin(named, eq(named.id, sessions[key]))
    .where(and(countedFigures(userId), eq(sessions.userId, userId)))
    .groupBy(named.id)
    .orderBy(desc(totalsColumns.foilTimeS), named.name, named.id);
}
