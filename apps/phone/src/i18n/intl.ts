import { currentLocale } from './locale.ts';

// Only NumberFormat and DateTimeFormat are used, which Hermes has. Making one costs far more than using it.
const numberFormats = new Map<string, Intl.NumberFormat>();
const dateFormats = new Map<string, Intl.DateTimeFormat>();

function cached<Options, Formatter>(
  cache: Map<string, Formatter>,
  Formatter: new (tag: string, options: Options) => Formatter,
  options: Options,
): Formatter {
  const { tag } = currentLocale();
  const key = tag + JSON.stringify(options);
  const formatter = cache.get(key) ?? new Formatter(tag, options);
  cache.set(key, formatter);
  return formatter;
}

export function formatNumber(amount: number, digits = 0): string {
  const options: Intl.NumberFormatOptions = { minimumFractionDigits: digits, maximumFractionDigits: digits };
  return cached(numberFormats, Intl.NumberFormat, options).format(amount);
}

/** In the given time zone, or in the device's where none is given or the device does not know it. */
export function formatDate(instant: Date, options: Intl.DateTimeFormatOptions, timeZone?: string | null): string {
  try {
    return cached(dateFormats, Intl.DateTimeFormat, { ...options, timeZone: timeZone ?? undefined }).format(instant);
  } catch {
    return cached(dateFormats, Intl.DateTimeFormat, options).format(instant);
  }
}
