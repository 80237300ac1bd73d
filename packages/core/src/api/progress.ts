import { z } from 'zod';
import { statsSchema } from '../analysis/schema.ts';
import { endpoint, idSchema, pageOf } from './endpoint.ts';

export const PERIODS = ['week', 'month', 'year'] as const;
export type Period = (typeof PERIODS)[number];

/** What several sessions add up to. Averages weigh each second or pump alike, not each session. */
const totalsSchema = statsSchema
  .pick({
    foilTimeS: true,
    longestRunM: true,
    avgSpeedMs: true,
    distPerPumpM: true,
    startAttempts: true,
    startSuccesses: true,
  })
  .extend({ sessionCount: z.number() });
export type Totals = z.infer<typeof totalsSchema>;

const periodTotalsSchema = totalsSchema.extend({ firstDay: z.iso.date(), lastDay: z.iso.date() });
export type PeriodTotals = z.infer<typeof periodTotalsSchema>;

/** Those of one foil or one spot. */
const namedTotalsSchema = totalsSchema.extend({ id: idSchema, name: z.string() });
export type NamedTotals = z.infer<typeof namedTotalsSchema>;

const progressQuery = z.object({
  period: z.enum(PERIODS).default('week'),
  /** The IANA name of the zone whose midnights part the periods. Weeks begin on Monday. */
  timeZone: z.string().max(64).default('UTC'),
  foilId: idSchema.optional(),
  spotId: idSchema.optional(),
  /** A day of the last period. Without it, today. */
  cursor: z.iso.date().optional(),
});
export type ProgressQuery = z.infer<typeof progressQuery>;

export const getProgress = endpoint({
  method: 'GET',
  path: '/progress',
  summary: 'Totals of 12 weeks, 12 months or 5 years, oldest first; `nextCursor` leads to the last session before them',
  query: progressQuery,
  response: pageOf(periodTotalsSchema),
});

export const listFoilTotals = endpoint({
  method: 'GET',
  path: '/progress/foils',
  summary: 'Totals of each foil that the rider has ridden, the most ridden first',
  response: pageOf(namedTotalsSchema),
});

export const listSpotTotals = endpoint({
  method: 'GET',
  path: '/progress/spots',
  summary: 'Totals of each spot that the rider has ridden at, the most ridden first',
  response: pageOf(namedTotalsSchema),
});
