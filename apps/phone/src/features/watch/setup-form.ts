import { type Units, unitsSchema } from '@pumpfoil/core/api/user';
import { parseDecimal } from '@pumpfoil/core/decimal';
import { speedIn, speedMsFrom } from '@pumpfoil/core/units';
import {
  DEFAULT_WATCH_CONFIG,
  MAX_LIMIT_MS,
  WATCH_FIELDS,
  type WatchConfig,
  watchConfigSchema,
} from '@pumpfoil/core/watch/config';
import { z } from 'zod';
import { formatNumber } from '../../i18n/intl.ts';

/** Speeds are text, as typed in `units`. */
const valuesSchema = z.object({
  pages: z.array(z.array(z.enum(WATCH_FIELDS))),
  units: unitsSchema,
  alertLow: z.string(),
  alertHigh: z.string(),
  vibrate: z.boolean(),
  /** Where each colour ends, but for the last, which has no end. */
  bandLimits: z.array(z.string()),
  waterLock: z.boolean(),
});
export type SetupValues = z.infer<typeof valuesSchema>;

export const BAND_COLORS = DEFAULT_WATCH_CONFIG.colorBands.map((band) => band.color);

const toTenths = (speed: number) => Math.round(speed * 10) / 10;
const asText = (speed: number) => formatNumber(speed, Number.isInteger(speed) ? 0 : 1);

export const speedText = (units: Units, speedMs: number): string => asText(toTenths(speedIn(units, speedMs)));

function typedSpeedMs(units: Units, text: string): number {
  const speed = parseDecimal(text);
  // In knots the limit is shown rounded up, and what is shown must be accepted.
  return speed === toTenths(speedIn(units, MAX_LIMIT_MS)) ? MAX_LIMIT_MS : speedMsFrom(units, speed);
}

export function valuesOf(config: WatchConfig, units: Units): SetupValues {
  const { pages, vibrate, waterLock } = config;
  const shown = (speedMs: number | null) => (speedMs === null ? '' : speedText(units, speedMs));
  const bandLimits = config.colorBands.slice(0, -1).map((band) => shown(band.upToMs));
  return {
    pages,
    units,
    alertLow: shown(config.alertLowMs),
    alertHigh: shown(config.alertHighMs),
    vibrate,
    bandLimits,
    waterLock,
  };
}

/** Not yet checked: a speed that is no number is NaN. The version is given on sending. */
export function draftOf({ alertLow, alertHigh, bandLimits, ...values }: SetupValues): WatchConfig {
  const alertMs = (text: string) => (text.trim() === '' ? null : typedSpeedMs(values.units, text));
  const limitsMs = [...bandLimits.map((text) => typedSpeedMs(values.units, text)), MAX_LIMIT_MS];
  return {
    ...values,
    version: 0,
    alertLowMs: alertMs(alertLow),
    alertHighMs: alertMs(alertHigh),
    colorBands: limitsMs.map((upToMs, index) => ({ upToMs, color: BAND_COLORS[index] })),
  };
}

/** The same speeds in other units. Whole numbers survive the way there and back. */
export function inUnits(values: SetupValues, units: Units): SetupValues {
  function convert(text: string): string {
    const speed = parseDecimal(text);
    if (Number.isNaN(speed)) return text;
    const exact = speedIn(units, speedMsFrom(values.units, speed));
    const whole = Math.round(exact);
    return asText(toTenths(speedIn(values.units, speedMsFrom(units, whole))) === speed ? whole : toTenths(exact));
  }
  const { alertLow, alertHigh, bandLimits } = values;
  return {
    ...values,
    units,
    alertLow: convert(alertLow),
    alertHigh: convert(alertHigh),
    bandLimits: bandLimits.map(convert),
  };
}

function inputAt([key, index]: PropertyKey[]): PropertyKey[] {
  if (key === 'colorBands') return ['bandLimits', index];
  if (key === 'alertLowMs') return ['alertLow'];
  return key === 'alertHighMs' ? ['alertHigh'] : [key];
}

/** Checks the form by the config's own rules, and reports each fault at the input that it came from. */
export const setupSchema = valuesSchema.transform((values, context) => {
  const draft = draftOf(values);
  for (const issue of watchConfigSchema.safeParse(draft).error?.issues ?? []) {
    const params = issue.code === 'custom' ? issue.params : { code: 'out_of_range' };
    context.addIssue({ code: 'custom', params, path: inputAt(issue.path) });
  }
  return draft;
});
