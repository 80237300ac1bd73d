import type { Analysis, Override, Track } from '@pumpfoil/core/analysis/schema';
import { RECORD_FIGURES } from '@pumpfoil/core/api/records';
import { boolean, doublePrecision, index, integer, json, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { ownerColumn } from '../auth/tables.ts';
import { bytea, instant } from '../db/columns.ts';
import { foils } from '../foils/tables.ts';
import { spots } from '../spots/tables.ts';

// A session is spread over four tables by size, so that lists and records never read a recording or a track.

export const sessions = pgTable(
  'sessions',
  {
    id: uuid().primaryKey(),
    userId: ownerColumn(),
    startedAt: instant().notNull(),
    endedAt: instant().notNull(),
    timeZone: text(),
    status: text({ enum: ['analyzing', 'analyzed', 'failed'] }).notNull(),
    simulated: boolean().notNull(),
    rawDistanceM: doublePrecision().notNull(),
    foilId: uuid().references(() => foils.id, { onDelete: 'set null' }),
    spotId: uuid().references(() => spots.id, { onDelete: 'set null' }),
    /** Where it was ridden, to match it with spots. Known once it is analysed, and in no answer. */
    lat: doublePrecision(),
    lon: doublePrecision(),
    note: text().notNull().default(''),
    shared: boolean().notNull().default(false),
    overrides: json().$type<Override[]>().notNull().default([]),
    /** Drawn anew when the recording or the overrides change. An analysis of earlier inputs is not stored. */
    inputsId: uuid().notNull().defaultRandom(),
  },
  (table) => [
    index('sessions_history').on(table.userId, table.startedAt, table.id),
    index('sessions_on_foil').on(table.foilId, table.startedAt),
    index('sessions_filter').on(table.userId, table.startedAt, table.foilId, table.spotId, table.id),
    index('sessions_at_spot').on(table.spotId, table.shared, table.startedAt, table.id),
  ],
);
export type SessionRow = typeof sessions.$inferSelect;

export const sessionKey = () =>
  uuid()
    .primaryKey()
    .references(() => sessions.id, { onDelete: 'cascade' });

export const sessionRecordings = pgTable('session_recordings', {
  sessionId: sessionKey(),
  /** The size of the session file before compression. */
  sizeBytes: integer().notNull(),
  gzip: bytea().notNull(),
});

/** The stats of the latest analysis, a column each: narrow enough to scan, sum and index. */
export const sessionFigures = pgTable(
  'session_figures',
  {
    sessionId: sessionKey(),
    userId: ownerColumn(),
    /** These two repeat the session's, so that records and progress need no other table to find and order rows. */
    startedAt: instant().notNull(),
    simulated: boolean().notNull(),
    /** The analysis version and thresholds that gave these figures. */
    method: text().notNull(),
    totalDistM: doublePrecision().notNull(),
    totalTimeS: doublePrecision().notNull(),
    foilDistM: doublePrecision().notNull(),
    foilTimeS: doublePrecision().notNull(),
    avgSpeedMs: doublePrecision(),
    maxSpeedMs: doublePrecision(),
    max3sSpeedMs: doublePrecision('max_3s_speed_ms'),
    pumpCount: integer(),
    avgPumpHz: doublePrecision(),
    distPerPumpM: doublePrecision(),
    glideCount: integer(),
    longestGlideS: doublePrecision(),
    avgHr: doublePrecision(),
    maxHr: doublePrecision(),
    powerW: doublePrecision(),
    /** See `speedMoments`: power follows from these two, the foil and the weight. */
    meanCubedSpeed: doublePrecision(),
    meanInverseSpeed: doublePrecision(),
    runCount: integer().notNull(),
    longestRunS: doublePrecision(),
    longestRunM: doublePrecision(),
    /** A record, and no part of a session's stats. */
    mostRunPumps: integer(),
    startAttempts: integer().notNull(),
    startSuccesses: integer().notNull(),
    gpsCoverage: doublePrecision().notNull(),
  },
  (table) => [
    // Holds all that progress adds up, since a rider's rows lie scattered among everybody else's.
    index('session_figures_progress').on(
      table.userId,
      table.simulated,
      table.startedAt,
      table.sessionId,
      table.foilDistM,
      table.foilTimeS,
      table.longestRunM,
      table.distPerPumpM,
      table.pumpCount,
      table.startAttempts,
      table.startSuccesses,
    ),
    ...Object.entries(RECORD_FIGURES).map(([metric, figure]) =>
      index(`session_figures_record_${metric}`).on(
        table.userId,
        table.simulated,
        table[figure].desc(),
        table.startedAt,
        table.sessionId,
      ),
    ),
  ],
);

/** The bulk of the latest analysis. Where it repeats a figure, `sessionFigures` rules. */
export const sessionAnalyses = pgTable('session_analyses', {
  sessionId: sessionKey(),
  outline: text().notNull(),
  analysis: json().$type<Analysis>().notNull(),
  track: json().$type<Track>().notNull(),
});

/** Keeps a deleted session deleted when the watch sends it again. */
export const deletedSessions = pgTable(
  'deleted_sessions',
  { userId: ownerColumn(), sessionId: uuid().notNull() },
  (table) => [primaryKey({ columns: [table.userId, table.sessionId] })],
);
