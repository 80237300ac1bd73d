import { z } from 'zod';
import { THRESHOLDS } from '../analysis/thresholds.ts';
import { endpoint } from './endpoint.ts';

const rangeSchema = z.object({ min: z.number(), max: z.number() });

export const configSchema = z.object({
  community_enabled: z.boolean(),
  /** Where riders reach the people who run this server. */
  contactEmail: z.string().nullable(),
  /** Null draws tracks on a plain background. */
  mapStyleUrl: z.string().nullable(),
  mapStyleUrlDark: z.string().nullable(),
  /** The thresholds that the server analyses with. */
  analysis: z.object({
    foilStartKmh: z.number(),
    foilStartS: z.number(),
    foilEndKmh: z.number(),
    foilEndS: z.number(),
    minGlideS: z.number(),
    maxHAccM: z.number(),
  }),
  foilLimits: z.object({
    wingAreaCm2: rangeSchema,
    spanMm: rangeSchema,
    mastCm: rangeSchema,
    riderWeightKg: rangeSchema,
  }),
});
export type Config = z.infer<typeof configSchema>;

/** The server's defaults, and the app's until it has heard from the server. */
export const DEFAULT_CONFIG: Config = {
  community_enabled: true,
  contactEmail: null,
  mapStyleUrl: 'https://tiles.openfreemap.org/styles/positron',
  mapStyleUrlDark: 'https://tiles.openfreemap.org/styles/dark',
  analysis: THRESHOLDS,
  foilLimits: {
    wingAreaCm2: { min: 300, max: 3000 },
    spanMm: { min: 300, max: 1500 },
    mastCm: { min: 40, max: 120 },
    riderWeightKg: { min: 30, max: 150 },
  },
};

export const getConfig = endpoint({
  method: 'GET',
  path: '/config',
  summary: 'Flags, limits and analysis thresholds',
  public: true,
  response: configSchema,
});

export const getHealth = endpoint({
  method: 'GET',
  path: '/health',
  summary: 'Answers while the server can reach its database',
  public: true,
  response: z.object({ status: z.literal('ok') }),
});
