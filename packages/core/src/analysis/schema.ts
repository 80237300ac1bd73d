import { z } from 'zod';
import { spanSchema } from '../recording/recording.ts';

/** What could not be measured is null, never 0. */
const measured = z.number().nullable();

/** What the wrist and the pulse say, of a run or of the whole session. */
const bodyFigures = {
  pumpCount: measured,
  avgPumpHz: measured,
  distPerPumpM: measured,
  glideCount: measured,
  longestGlideS: measured,
  avgHr: measured,
  maxHr: measured,
};

/** One foiling phase with its glides. */
export const runSchema = spanSchema.extend({
  durationS: z.number(),
  distM: z.number(),
  avgSpeedMs: z.number(),
  maxSpeedMs: z.number(),
  max3sSpeedMs: z.number(),
  ...bodyFigures,
  /** Rejected by the analysis, but counted because the rider said so. */
  forced: z.boolean(),
});
export type Run = z.infer<typeof runSchema>;

const REJECTION_REASONS = ['vehicle', 'gps_drift', 'no_pumping', 'land_sport', 'excluded'] as const;
export type RejectionReason = (typeof REJECTION_REASONS)[number];

/** A stretch that is fast enough to be a run and does not count as one. `excluded` is the rider's own choice. */
export const rejectedSchema = spanSchema.extend({
  reason: z.enum(REJECTION_REASONS),
  distM: z.number(),
  avgSpeedMs: z.number(),
});
export type Rejected = z.infer<typeof rejectedSchema>;

export const phaseSchema = spanSchema.extend({ type: z.enum(['foiling', 'glide', 'off']) });
export type Phase = z.infer<typeof phaseSchema>;

/** The rider's verdict on the run or rejected stretch that the span covers. It is kept by time, to outlive re-analysis. */
export const overrideSchema = spanSchema.extend({ verdict: z.enum(['count', 'exclude']) });
export type Override = z.infer<typeof overrideSchema>;

/** The session's figures. Speeds, pumps and glides come from counted runs only. */
export const statsSchema = z.object({
  totalDistM: z.number(),
  totalTimeS: z.number(),
  foilDistM: z.number(),
  foilTimeS: z.number(),
  avgSpeedMs: measured,
  maxSpeedMs: measured,
  max3sSpeedMs: measured,
  ...bodyFigures,
  /** Needs a foil and a weight, so only the server fills it in. */
  powerW: measured,
  runCount: z.number(),
  longestRunS: measured,
  longestRunM: measured,
  /** Tries to get on the foil, and how many of them became runs. */
  startAttempts: z.number(),
  startSuccesses: z.number(),
  /** The share of the recorded time with a usable fix, 0 to 1. */
  gpsCoverage: z.number(),
});
export type Stats = z.infer<typeof statsSchema>;

export const analysisSchema = statsSchema.extend({
  version: z.number(),
  /** Tiles the session without overlap. */
  phases: z.array(phaseSchema),
  runs: z.array(runSchema),
  rejected: z.array(rejectedSchema),
  /** The times of the starts that did not become runs. */
  failedStartTimes: z.array(z.number()),
  pumpTimes: z.array(z.number()),
  /** One value per point of the recording. */
  pointPumpHz: z.array(measured),
});
export type Analysis = z.infer<typeof analysisSchema>;

/** The cleaned fixes, rounded for display, as columns of equal length. */
export const trackSchema = z.object({
  t: z.array(z.number()),
  lat: z.array(z.number()),
  lon: z.array(z.number()),
  speedMs: z.array(z.number()),
  hr: z.array(measured),
  pumpHz: z.array(measured),
  /** Indices of the fixes that no line leads to: they follow a pause or a lost fix. */
  breaks: z.array(z.number()),
});
export type Track = z.infer<typeof trackSchema>;

/** SVG path data of the runs (or, without any, of the whole track) in a 100 by 100 box. It holds no position. */
export const outlineSchema = z.string();

/** Everything that is derived from a recording. */
export interface AnalysedSession {
  /** The length of the cleaned track, on and off the foil. */
  rawDistanceM: number;
  analysis: Analysis;
  track: Track;
  outline: string;
}
