const INSTANT = /^(\d{4}-\d\d-\d\d)[T ](\d\d:\d\d:\d\d)(?:[.,](\d+))? ?(?:Z|UTC|([+-]\d\d):?(\d\d)?)?$/i;

/** Milliseconds since 1970. A time without a zone is UTC, as GPX and TCX define it. */
export function parseTime(text: string): number | undefined {
  const parts = INSTANT.exec(text.trim());
  if (!parts) return undefined;
  const [, date, clock, fraction = '0', offsetHours = '+00', offsetMinutes = '00'] = parts;
  // Engines agree on this one spelling only.
  const time = Date.parse(`${date}T${clock}${offsetHours}:${offsetMinutes}`);
  return Number.isNaN(time) ? undefined : time + Math.round(Number(`0.${fraction}`) * 1000);
}

/** Also reads the decimal comma of exporters that format numbers in the rider's language. */
export function parseNumber(text = ''): number | undefined {
  const value = Number(text.replace(',', '.'));
  return Number.isFinite(value) && text.trim() !== '' ? value : undefined;
}
