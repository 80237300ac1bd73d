import { LEADERBOARD_LENGTH, type LeaderboardQuery, type Standing } from '@pumpfoil/core/api/sharing';
import { and, desc, eq, gt, type SQL } from 'drizzle-orm';
import { users } from '../auth/tables.ts';
import type { Db } from '../db/database.ts';
import { visibleTo } from '../moderation/visibility.ts';
import { sessions } from '../sessions/tables.ts';
import { publicRiderColumns } from './read.ts';
import { ALL_TIME, spotBests } from './tables.ts';

/** Of equal values, the earlier comes first. */
async function readBests(db: Db, where: SQL | undefined): Promise<Omit<Standing, 'rank'>[]> {
  const best = db
    .select()
    .from(spotBests)
    .where(where)
    .orderBy(desc(spotBests.value))
    .limit(LEADERBOARD_LENGTH)
    .as('best');
  const rows = await db
    .select({
      rider: publicRiderColumns,
      value: best.value,
      sessionId: sessions.id,
      startedAt: sessions.startedAt,
      timeZone: sessions.timeZone,
    })
    .from(best)
    .innerJoin(users, eq(users.id, best.userId))
    .innerJoin(sessions, eq(sessions.id, best.sessionId))
    .orderBy(desc(best.value), sessions.startedAt);
  return rows.map((row) => ({ ...row, startedAt: row.startedAt.toISOString() }));
}

export async function readLeaderboard(
  db: Db,
  viewerId: string,
  spotId: string,
  { metric, year = ALL_TIME }: LeaderboardQuery,
): Promise<Standing[]> {
  const onBoard = and(
    eq(spotBests.spotId, spotId),
    eq(spotBests.metric, metric),
    eq(spotBests.year, year),
    visibleTo(viewerId, spotBests.userId),
  );
  const best = await readBests(db, onBoard);
  const leaders = best.map((row) => ({ ...row, rank: 1 + best.findIndex(({ value }) => value === row.value) }));
  if (best.length < LEADERBOARD_LENGTH || best.some(({ rider }) => rider.id === viewerId)) return leaders;

  const [own] = await readBests(db, and(onBoard, eq(spotBests.userId, viewerId)));
  if (!own) return leaders;
  return [...leaders, { ...own, rank: 1 + (await db.$count(spotBests, and(onBoard, gt(spotBests.value, own.value)))) }];
}
