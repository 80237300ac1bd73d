import { z } from 'zod';
import { endpoint, idSchema, pageOf } from './endpoint.ts';
import { sessionSummarySchema } from './sessions.ts';

/** In the order in which they are listed: those of one run, then those of a whole session. */
export const RECORD_METRICS = [
  'longestRunDist',
  'longestRunTime',
  'runPumpCount',
  'longestGlide',
  'maxSpeed',
  'max3s',
  'foilDist',
  'foilTime',
  'pumpCount',
  'power',
] as const;
export type RecordMetric = (typeof RECORD_METRICS)[number];

/** The figure of a session that each record is the largest of. */
export const RECORD_FIGURES = {
  longestRunDist: 'longestRunM',
  longestRunTime: 'longestRunS',
  runPumpCount: 'mostRunPumps',
  longestGlide: 'longestGlideS',
  maxSpeed: 'maxSpeedMs',
  max3s: 'max3sSpeedMs',
  foilDist: 'foilDistM',
  foilTime: 'foilTimeS',
  pumpCount: 'pumpCount',
  power: 'powerW',
} as const satisfies Record<RecordMetric, string>;

const recordSchema = z.object({
  metric: z.enum(RECORD_METRICS),
  /** In metres, seconds, metres per second or watts, or a count. */
  value: z.number(),
  sessionId: idSchema,
  ...sessionSummarySchema.pick({ startedAt: true, timeZone: true, spotName: true, simulated: true }).shape,
});
export type PersonalRecord = z.infer<typeof recordSchema>;

export const listRecords = endpoint({
  method: 'GET',
  path: '/records',
  summary: "The rider's best value of each metric that was ever measured; of equal values, the earliest",
  response: pageOf(recordSchema),
});
