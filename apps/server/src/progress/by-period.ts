import type { ProgressQuery } from '@pumpfoil/core/api/progress';
import { and, type Column, desc, eq, gte, inArray, lt, type SQL, sql } from 'drizzle-orm';
import type { Db } from '../db/database.ts';
import { countedFigures } from '../records/counted.ts';
import { sessionFigures, sessions } from '../sessions/tables.ts';
import { localDayOf, periodsOf } from './calendar.ts';
import { NO_TOTALS, totalsColumns } from './totals.ts';

const { startedAt } = sessionFigures;

type During = (startedAt: Column) => SQL | undefined;

/** The figures that count, of the sessions that began `during` a time and pass the filter. */
function wanted(db: Db, userId: string, { foilId, spotId }: ProgressQuery, during: During): SQL | undefined {
  const counted = and(countedFigures(userId), during(startedAt));
  const filter = and(
    foilId ? eq(sessions.foilId, foilId) : undefined,
    spotId ? eq(sessions.spotId, spotId) : undefined,
  );
  if (!filter) return counted;
  const matching = db
    .select({ id: sessions.id })
    .from(sessions)
    .where(and(eq(sessions.userId, userId), during(sessions.startedAt), filter));
  return and(counted, inArray(sessionFigures.sessionId, matching));
}

/** A session belongs to the period in which it began. */
export async function readProgress(db: Db, userId: string, query: ProgressQuery) {
  const periods = periodsOf(query);
  const [{ start }, { end }] = [periods[0], periods[periods.length - 1]];
  const starts = sql.param(periods.map((period) => period.start.toISOString()));
  const periodIndex = sql<number>`width_bucket(${startedAt}, ${starts}::timestamptz[]) - 1`.as('period_index');

  const [rows, [earlier]] = await Promise.all([
    db
      .select({ periodIndex, totals: totalsColumns })
      .from(sessionFigures)
      .where(wanted(db, userId, query, (at) => and(gte(at, start), lt(at, end))))
      .groupBy(periodIndex),
    db
      .select({ startedAt })
      .from(sessionFigures)
      .where(wanted(db, userId, query, (at) => lt(at, start)))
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
