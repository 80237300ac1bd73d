import { type PersonalRecord, RECORD_FIGURES, RECORD_METRICS, type RecordMetric } from '@pumpfoil/core/api/records';
import { and, eq, gt, sql } from 'drizzle-orm';
import { unionAll } from 'drizzle-orm/pg-core';
import type { Db } from '../db/database.ts';
import { sessionFigures, sessions } from '../sessions/tables.ts';
import { spotNameColumn } from '../spots/session-spots.ts';
import { countedFigures } from './counted.ts';

/** Reads the first entry of the metric's index, which has this order. */
function selectBest(db: Db, userId: string, metric: RecordMetric) {
  const figure = sessionFigures[RECORD_FIGURES[metric]];
  return db
    .select({
      metric: sql<RecordMetric>`${metric}::text`.as('metric'),
      value: sql<number>`${figure}::float8`.as('value'),
      sessionId: sessionFigures.sessionId,
    })
    .from(sessionFigures)
    .where(and(countedFigures(userId), gt(figure, 0)))
    .orderBy(sql`${figure} desc nulls last`, sessionFigures.startedAt, sessionFigures.sessionId)
    .limit(1);
}

/** Records are never stored. One statement derives them all, so no change to a session can leave one out of step. */
export async function readRecords(db: Db, userId: string): Promise<PersonalRecord[]> {
  const [first, second, ...others] = RECORD_METRICS.map((metric) => selectBest(db, userId, metric));
  const bests = unionAll(first, second, ...others).as('bests');
  const rows = await db
    .select({
      metric: bests.metric,
      value: bests.value,
      sessionId: sessions.id,
      startedAt: sessions.startedAt,
      timeZone: sessions.timeZone,
      spotName: spotNameColumn,
      simulated: sessions.simulated,
    })
    .from(bests)
    .innerJoin(sessions, eq(sessions.id, bests.sessionId));
  return rows
    .map((row) => ({ ...row, startedAt: row.startedAt.toISOString() }))
    .sort((a, b) => RECORD_METRICS.indexOf(a.metric) - RECORD_METRICS.indexOf(b.metric));
}
