import { LEADERBOARD_METRICS, type SharedStats } from '@pumpfoil/core/api/sharing';
import { doublePrecision, index, json, pgTable, primaryKey, smallint, text, uuid } from 'drizzle-orm/pg-core';
import { ownerColumn } from '../auth/tables.ts';
import { sessionKey, sessions } from '../sessions/tables.ts';
import { spots } from '../spots/tables.ts';

/** The figures of a session's detected runs, which other riders see if it is shared. Every analysed session has them. */
export const sharedFigures = pgTable('shared_figures', {
  sessionId: sessionKey(),
  stats: json().$type<SharedStats>().notNull(),
  outline: text().notNull(),
});

/** The `year` of a rider's best of all years. */
export const ALL_TIME = 0;

/** Each rider's best shared session at a spot, so that a leaderboard costs the same however many sessions there are. */
export const spotBests = pgTable(
  'spot_bests',
  {
    userId: ownerColumn(),
    spotId: uuid()
      .notNull()
      .references(() => spots.id, { onDelete: 'cascade' }),
    metric: text({ enum: LEADERBOARD_METRICS }).notNull(),
    year: smallint().notNull(),
    value: doublePrecision().notNull(),
    sessionId: uuid()
      .notNull()
      .references(() => sessions.id, { onDelete: 'cascade' }),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.spotId, table.metric, table.year] }),
    index('spot_bests_ranking').on(table.spotId, table.metric, table.year, table.value),
    index('spot_bests_session').on(table.sessionId),
  ],
);
