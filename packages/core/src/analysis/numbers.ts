export const sum = (values: number[]): number => values.reduce((total, value) => total + value, 0);

export const clamp = (value: number, low: number, high: number): number => Math.min(high, Math.max(low, value));

export const rounded = (value: number, decimals: number): number => Math.round(value * 10 ** decimals) / 10 ** decimals;

/** Null where there is nothing to divide by. */
export const ratio = (amount: number, per: number): number | null => (per > 0 ? amount / per : null);

/** The largest of the values that were measured. */
export const largest = (values: (number | null)[]): number | null =>
  values.reduce((best, value) => (best === null || (value !== null && value > best) ? value : best), null);

/** Of at least one value. */
export function median(values: ArrayLike<number>): number {
  const sorted = Float64Array.from(values).sort();
  return (sorted[(sorted.length - 1) >> 1] + sorted[sorted.length >> 1]) / 2;
}

/** The index of the first item that passes, in a list where all later ones pass too. Its length if none does. */
export function firstIndex<Item>(items: ArrayLike<Item>, passes: (item: Item) => boolean): number {
  let low = 0;
  let high = items.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (passes(items[middle])) high = middle;
    else low = middle + 1;
  }
  return low;
}
