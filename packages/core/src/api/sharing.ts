import { z } from 'zod';
import { outlineSchema, phaseSchema, runSchema, statsSchema, trackSchema } from '../analysis/schema.ts';
import { endpoint, idParams, idSchema, pageOf, pageQuery } from './endpoint.ts';
import { getSession, sessionSchema, sessionSummarySchema } from './sessions.ts';
import { userSchema } from './user.ts';

// Each schema here names what it takes, so that a field added to the rider's own view stays private.

/** All that one rider learns of another. */
export const publicRiderSchema = userSchema.pick({ id: true, displayName: true, badgeLevel: true });
export type PublicRider = z.infer<typeof publicRiderSchema>;

const SPEEDS_AND_STROKES = {
  avgSpeedMs: true,
  maxSpeedMs: true,
  max3sSpeedMs: true,
  pumpCount: true,
  avgPumpHz: true,
  distPerPumpM: true,
  glideCount: true,
  longestGlideS: true,
} as const;

/** Of the detected runs alone. The total distance would tell of the way home, and power of the rider's weight. */
const sharedStatsSchema = statsSchema.pick({
  ...SPEEDS_AND_STROKES,
  foilDistM: true,
  foilTimeS: true,
  runCount: true,
  longestRunS: true,
  longestRunM: true,
});
export type SharedStats = z.infer<typeof sharedStatsSchema>;

const sharedSummarySchema = sessionSummarySchema
  .pick({ id: true, startedAt: true, endedAt: true, timeZone: true, simulated: true, spotId: true, spotName: true })
  .extend({ rider: publicRiderSchema, stats: sharedStatsSchema, outline: outlineSchema });
export type SharedSummary = z.infer<typeof sharedSummarySchema>;

export const sharedRideSchema = z.object({
  stats: sharedStatsSchema,
  outline: outlineSchema,
  runs: z.array(runSchema.pick({ ...SPEEDS_AND_STROKES, startT: true, endT: true, durationS: true, distM: true })),
  /** Within the runs only. */
  phases: z.array(phaseSchema),
  pumpTimes: z.array(z.number()),
  track: trackSchema.pick({ t: true, lat: true, lon: true, speedMs: true, pumpHz: true, breaks: true }),
});
export type SharedRide = z.infer<typeof sharedRideSchema>;

/** A session as other riders see it. */
const sharedSessionSchema = sharedSummarySchema.extend(sharedRideSchema.shape);
export type SharedSession = z.infer<typeof sharedSessionSchema>;

/** The whole of the route that `getSession` describes for a session's own rider. */
export const viewSession = endpoint({
  ...getSession,
  summary: "A session with its analysis, or the shared view of another rider's",
  response: z.union([sessionSchema, sharedSessionSchema]),
});

export const getSharedSession = endpoint({
  method: 'GET',
  path: '/sessions/:id/shared',
  summary: 'The shared view of a session; its own rider can preview it before sharing',
  community: true,
  params: idParams,
  response: sharedSessionSchema,
});

export const listSpotSessions = endpoint({
  method: 'GET',
  path: '/spots/:id/sessions',
  summary: "A spot's shared sessions, newest first",
  community: true,
  params: idParams,
  query: pageQuery,
  response: pageOf(sharedSummarySchema),
});

export const LEADERBOARD_METRICS = ['longestRunM', 'max3sSpeedMs'] as const;
export type LeaderboardMetric = (typeof LEADERBOARD_METRICS)[number];
export const LEADERBOARD_LENGTH = 10;

const leaderboardQuery = z.object({
  metric: z.enum(LEADERBOARD_METRICS).default('longestRunM'),
  /** A calendar year, as it was where each session was ridden. Without it, all time. */
  year: z.coerce.number<number>().int().min(1970).max(9999).optional(),
});
export type LeaderboardQuery = z.infer<typeof leaderboardQuery>;

const standingSchema = z.object({
  /** Equal values share a rank. */
  rank: z.int(),
  rider: publicRiderSchema,
  value: z.number(),
  sessionId: idSchema,
  startedAt: z.iso.datetime(),
  timeZone: z.string().nullable(),
});
export type Standing = z.infer<typeof standingSchema>;

export const getLeaderboard = endpoint({
  method: 'GET',
  path: '/spots/:id/leaderboard',
  summary: `A spot's best ${LEADERBOARD_LENGTH} riders, followed by the caller if further down`,
  community: true,
  params: idParams,
  query: leaderboardQuery,
  response: z.object({ items: z.array(standingSchema) }),
});
