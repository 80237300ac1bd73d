import type { ProgressQuery } from '@pumpfoil/core/api/progress';
import { and, desc, eq, gte, inArray, lt, type SQL, sql } from 'drizzle-orm';
import type { Db } from '../db/database.ts';
import { countedFigures } from '../records/counted.ts';
import { sessionFigures, sessions } from '../sessions/tables.ts';
import { localDayOf, periodsOf } from './calendar.ts';
import { NO_TOTALS, totalsColumns } from './totals.ts';

const { startedAt } = sessionFigures;

/** Without a filter, the figures answer alone. */
function matchesFilter(db: Db, userId: string, { foilId, spotId }: ProgressQuery): SQL | undefined {
  const filter = and(
    foilId ? eq(sessions.foilId, foilId) : undefined,
    spotId ? eq(sessions.spotId, spotId) : undefined,
  );
  if (!filter) return undefined;
  const matching = db
    .select({ id: sessions.id })
    .from(sessions)
    .where(and(eq(sessions.userId, userId), filter));
  return inArray(sessionFigures.sessionId, matching);
}

/** A session belongs to the period in which it began. */
export async function readProgress(db: Db, userId: string, query: ProgressQuery) {
  const periods = periodsOf(query);
  const [{ start }, { end }] = [periods[0], periods[periods.length - 1]];
  const wanted = and(countedFigures(userId), matchesFilter(db, userId, query));
  const starts = sql.param(periods.map((period) => period.start.toISOString()));
  const periodIndex = sql<number>`width_bucket(${startedAt}, ${starts}::timestamptz[]) - 1`.as('period_index');

  const [rows, [earlier]] = await Promise.all([
    db
      .select({ periodIndex, totals: totalsColumns })
      .from(sessionFigures)
      .where(and(wanted, gte(startedAt, start), lt(startedAt, end)))
      .groupBy(periodIndex),
    db
      .select({ startedAt })
      .from(sessionFigures)
      .where(and(wanted, lt(startedAt, start)))
      .orderBy(desc(startedAt))
      .limit(1),
  ]);
  return {
    items: periods.map(({ firstDay, lastDay }, index) => ({
      firstDay,
      lastDay,
      ...(rows.find((row) => row.periodIndex === index)?.totals ?? NO_TOTALS),
    })),
    nextCursor: earlier ? localDayOf(earlier.startedAt, query.timeZone) : null,
  };
}
