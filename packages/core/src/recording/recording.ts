import { z } from 'zod';

/** One recording may last this long and be this large, also after unpacking. */
export const MAX_RECORDING_MS = 24 * 3_600_000;
export const MAX_RECORDING_BYTES = 64 * 1024 * 1024;

/** A stretch of a session, in milliseconds since its start. */
export const spanSchema = z.object({ startT: z.number(), endT: z.number() });
export type Span = z.infer<typeof spanSchema>;

const trackPointSchema = z.object({
  t: z.number(),
  lat: z.number(),
  lon: z.number(),
  /** Null or negative when unknown. */
  speedMs: z.number().nullable().default(null),
  /** Null when unknown, negative for an invalid fix. */
  hAccM: z.number().nullable().default(null),
  hr: z.number().nullish(),
});
export type TrackPoint = z.infer<typeof trackPointSchema>;

const instant = z.iso.datetime({ offset: true });

/** The JSON header of a session file. Unknown keys are ignored. */
export const headerSchema = z.object({
  sessionId: z.guid().toLowerCase(),
  startedAt: instant,
  endedAt: instant,
  points: z.array(trackPointSchema),
  hr: z.array(z.object({ t: z.number(), bpm: z.number() })).default([]),
  /** IANA name of the zone that the session was ridden in. */
  timeZone: z.string().max(64).optional().catch(undefined),
  /** Stretches in which the recorder stood still. No distance or speed is measured across one. */
  pauses: z.array(spanSchema).optional().catch(undefined),
  /** The sport that an imported file declares, in lower case. */
  sport: z.string().max(64).optional().catch(undefined),
  /** Marks the demo session. */
  simulated: z.boolean().optional().catch(undefined),
});
export type Header = z.infer<typeof headerSchema>;

export interface AccelBlock {
  tStart: number;
  rateHz: number;
  /** x, y, z, x, y, z, ... in milli-g along the watch's own axes, gravity included. */
  samplesMg: Int16Array;
}

/** Everything that a watch measured in one session. */
export interface Recording extends Header {
  accel: AccelBlock[];
}
