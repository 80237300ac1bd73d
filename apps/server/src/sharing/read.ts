import type { SharedSession, SharedSummary } from '@pumpfoil/core/api/sharing';
import { sharedRideOf } from '@pumpfoil/core/sharing/shared-ride';
import { and, eq, or } from 'drizzle-orm';
import { users } from '../auth/tables.ts';
import type { Db } from '../db/database.ts';
import { notFound } from '../http/errors.ts';
import { newestFirst, type PageRequest } from '../http/pages.ts';
import { visibleTo } from '../moderation/visibility.ts';
import { sessionAnalyses, sessions } from '../sessions/tables.ts';
import { spotNameColumn } from '../spots/session-spots.ts';
import { sharedFigures } from './tables.ts';

export const publicRiderColumns = { id: users.id, displayName: users.displayName, badgeLevel: users.badgeLevel };

const captionColumns = {
  id: sessions.id,
  startedAt: sessions.startedAt,
  endedAt: sessions.endedAt,
  timeZone: sessions.timeZone,
  simulated: sessions.simulated,
  spotId: sessions.spotId,
  spotName: spotNameColumn,
  rider: publicRiderColumns,
};

const withTextTimes = <Row extends { startedAt: Date; endedAt: Date }>({ startedAt, endedAt, ...row }: Row) => ({
  ...row,
  startedAt: startedAt.toISOString(),
  endedAt: endedAt.toISOString(),
});

const isSharedWith = (viewerId: string) => and(eq(sessions.shared, true), visibleTo(viewerId, sessions.userId));

/** The shared view of a session that is shared with the viewer, or is the viewer's own. */
export async function readSharedSession(db: Db, viewerId: string, id: string): Promise<SharedSession> {
  const [row] = await db
    .select({ ...captionColumns, analysis: sessionAnalyses.analysis, track: sessionAnalyses.track })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .innerJoin(sessionAnalyses, eq(sessionAnalyses.sessionId, sessions.id))
    .where(and(eq(sessions.id, id), or(eq(sessions.userId, viewerId), isSharedWith(viewerId))));
  if (!row) throw notFound('session');
  const { analysis, track, ...caption } = row;
  return { ...withTextTimes(caption), ...sharedRideOf({ analysis, track }) };
}

export async function listSharedSessions(db: Db, viewerId: string, spotId: string, request: PageRequest) {
  const page = newestFirst(sessions.startedAt, sessions.id, request);
  const rows = await db
    .select({ ...captionColumns, stats: sharedFigures.stats, outline: sharedFigures.outline })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .innerJoin(sharedFigures, eq(sharedFigures.sessionId, sessions.id))
    .where(and(eq(sessions.spotId, spotId), isSharedWith(viewerId), page.where))
    .orderBy(...page.orderBy)
    .limit(page.limit);
  return page.of<SharedSummary>(rows.map(withTextTimes), (session) => session.startedAt);
}
