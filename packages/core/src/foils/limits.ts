import { z } from 'zod';
import type { Config } from '../api/config.ts';
import type { CatalogueEntry, Dimensions } from '../api/foils.ts';
import { parseDecimal } from '../decimal.ts';

type Limits = Config['foilLimits'];

/** In a whole number, a mark before three last digits can only group thousands. */
const GROUPING = /^(\d{1,2})[.,'’\s](\d{3})$/;

/** Takes a number, or the text of a form's field. An empty field is a missing value. */
const typed = (schema: z.ZodNumber, read: (text: string) => number) =>
  z.preprocess((value: string | number) => {
    if (typeof value !== 'string') return value;
    return value.trim() ? read(value.trim()) : undefined;
  }, schema);

export const weightSchema = ({ riderWeightKg: { min, max } }: Limits) =>
  typed(z.number().min(min).max(max), parseDecimal);

/** For a field that may be left empty, which takes the weight away. */
export const optionalWeightSchema = (limits: Limits) =>
  z.preprocess((text: string) => text.trim() || null, weightSchema(limits).nullable());

/**
 * The limits of a foil's dimensions, for the form and the API alike. A dimension that is unchanged from one of
 * `origins` (its catalogue entry, or the foil as it was saved) is exempt: many real wings are beyond the limits.
 */
export function dimensionsSchema(limits: Limits, origins: (Dimensions | CatalogueEntry | undefined)[]) {
  const dimension = (name: keyof Dimensions) => {
    const { min, max } = limits[name];
    const withinLimits = z.int().superRefine((value, context) => {
      if (origins.some((origin) => origin?.[name] === value)) return;
      if (value < min) context.addIssue({ code: 'too_small', origin: 'number', minimum: min, inclusive: true });
      if (value > max) context.addIssue({ code: 'too_big', origin: 'number', maximum: max, inclusive: true });
    });
    return typed(withinLimits, (text) => parseDecimal(text.replace(GROUPING, '$1$2')));
  };
  return z.object({ wingAreaCm2: dimension('wingAreaCm2'), spanMm: dimension('spanMm'), mastCm: dimension('mastCm') });
}
