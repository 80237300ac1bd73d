import { z } from 'zod';
import { unitsSchema } from '../api/user.ts';
import { speedMsFrom } from '../units.ts';

export const MAX_PAGES = 4;
export const MAX_FIELDS_PER_PAGE = 4;
export const MAX_LIMIT_MS = speedMsFrom('kmh', 60);

export const WATCH_FIELDS = [
  'speed',
  'speed3s',
  'avg',
  'max',
  'hr',
  'time',
  'distance',
  'clock',
  'runTime',
  'lastRunTime',
  'lastRunDistance',
  'runCount',
] as const;
export type WatchField = (typeof WATCH_FIELDS)[number];

const speedSchema = z.number().min(0).max(MAX_LIMIT_MS);

const colorBandSchema = z.object({ upToMs: speedSchema, color: z.string().regex(/^#[0-9A-F]{6}$/) });
export type ColorBand = z.infer<typeof colorBandSchema>;

/** What the phone sends to the watch, as JSON. `WatchConfig.swift` reads it. */
export const watchConfigSchema = z
  .object({
    /** Rises with each send. 0 is the built-in config. */
    version: z.int32().min(0),
    pages: z
      .array(z.array(z.enum(WATCH_FIELDS)).min(1).max(MAX_FIELDS_PER_PAGE))
      .min(1)
      .max(MAX_PAGES),
    units: unitsSchema,
    alertLowMs: speedSchema.nullable(),
    alertHighMs: speedSchema.nullable(),
    vibrate: z.boolean(),
    /** Slowest first. */
    colorBands: z.array(colorBandSchema).min(1),
    /** Turns Water Lock on when a session starts. */
    waterLock: z.boolean(),
  })
  .superRefine(({ alertLowMs, alertHighMs, colorBands }, context) => {
    const report = (code: string, ...path: PropertyKey[]) =>
      context.addIssue({ code: 'custom', params: { code }, path });
    if (alertLowMs !== null && alertHighMs !== null && alertLowMs >= alertHighMs) {
      report('low_not_below_high', 'alertLowMs');
    }
    colorBands.slice(1).forEach((next, index) => {
      if (colorBands[index].upToMs >= next.upToMs) report('not_below_next', 'colorBands', index, 'upToMs');
    });
  });
export type WatchConfig = z.infer<typeof watchConfigSchema>;

/** What a watch shows before any config has arrived. Page one holds the essentials, since Water Lock blocks swiping. */
export const DEFAULT_WATCH_CONFIG: WatchConfig = {
  version: 0,
  pages: [
    ['speed', 'runTime', 'hr'],
    ['lastRunTime', 'lastRunDistance', 'runCount', 'max'],
    ['time', 'distance', 'avg', 'clock'],
  ],
  units: 'kmh',
  alertLowMs: null,
  alertHighMs: null,
  vibrate: true,
  // Off the foil, near the stall, cruising, fast. Each keeps a contrast of 7 on black, for sunlight.
  colorBands: [
    { upToMs: speedMsFrom('kmh', 8), color: '#FFFFFF' },
    { upToMs: speedMsFrom('kmh', 12), color: '#5CC8FF' },
    { upToMs: speedMsFrom('kmh', 17), color: '#FFE14D' },
    { upToMs: MAX_LIMIT_MS, color: '#FF7A5C' },
  ],
  waterLock: false,
};

/** The colour of the first band that reaches up to this speed. The last band also takes everything above it. */
export const bandColor = (bands: ColorBand[], speedMs: number): string =>
  (bands.find((band) => speedMs <= band.upToMs) ?? bands[bands.length - 1]).color;
