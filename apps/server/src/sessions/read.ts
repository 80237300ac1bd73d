import type { Session, SessionSummary } from '@pumpfoil/core/api/sessions';
import { and, eq, getTableColumns, type SQL } from 'drizzle-orm';
import type { Db } from '../db/database.ts';
import { notFound } from '../http/errors.ts';
import { newestFirst, type PageRequest } from '../http/pages.ts';
import { spotNameColumn } from '../spots/session-spots.ts';
import { ownSession } from './access.ts';
import { sessionAnalyses, sessionFigures, sessions } from './tables.ts';

const {
  sessionId: _sessionId,
  userId: _userId,
  startedAt: _startedAt,
  simulated: _simulated,
  mostRunPumps: _mostRunPumps,
  meanCubedSpeed: _meanCubedSpeed,
  meanInverseSpeed: _meanInverseSpeed,
  method,
  ...statsColumns
} = getTableColumns(sessionFigures);

const summaryColumns = {
  session: sessions,
  spotName: spotNameColumn,
  stats: statsColumns,
  method,
  outline: sessionAnalyses.outline,
};

const selectSummaries = (db: Db, where: SQL | undefined) =>
  db
    .select(summaryColumns)
    .from(sessions)
    .leftJoin(sessionFigures, eq(sessionFigures.sessionId, sessions.id))
    .leftJoin(sessionAnalyses, eq(sessionAnalyses.sessionId, sessions.id))
    .where(where);
type SummaryRow = Awaited<ReturnType<typeof selectSummaries>>[number];

/** The endpoint's schema drops the columns that are not part of an answer. */
const toSummary = ({ session, spotName, stats, outline }: SummaryRow): SessionSummary => ({
  ...session,
  startedAt: session.startedAt.toISOString(),
  endedAt: session.endedAt.toISOString(),
  spotName,
  stats,
  outline,
});

export async function listOwnSessions(db: Db, userId: string, request: PageRequest) {
  const page = newestFirst(sessions.startedAt, sessions.id, request);
  const rows = await selectSummaries(db, and(eq(sessions.userId, userId), page.where))
    .orderBy(...page.orderBy)
    .limit(page.limit);
  return page.of(rows.map(toSummary), (session) => session.startedAt);
}

/** Everything that a session's detail depends on, without reading its track. */
export async function readSessionState(db: Db, userId: string, id: string): Promise<SummaryRow | undefined> {
  const [row] = await selectSummaries(db, ownSession(userId, id));
  return row;
}

/** One query, so that figures and track are always of the same analysis. */
export async function readOwnSession(db: Db, userId: string, id: string): Promise<Session> {
  const [row] = await db
    .select({ ...summaryColumns, analysis: sessionAnalyses.analysis, track: sessionAnalyses.track })
    .from(sessions)
    .leftJoin(sessionFigures, eq(sessionFigures.sessionId, sessions.id))
    .leftJoin(sessionAnalyses, eq(sessionAnalyses.sessionId, sessions.id))
    .where(ownSession(userId, id));
  if (!row) throw notFound('session');
  const { session, stats, analysis, track } = row;
  return {
    ...toSummary(row),
    userId,
    overrides: session.overrides,
    analysis: analysis && { ...analysis, ...stats },
    track,
  };
}
