const DECIMAL = /^-?(\d+([.,]\d*)?|[.,]\d+)$/;

/** A number as people type it, with a decimal point or comma. NaN for anything else. */
export function parseDecimal(text: string): number {
  const typed = text.trim();
  return DECIMAL.test(typed) ? Number(typed.replace(',', '.')) : Number.NaN;
}
