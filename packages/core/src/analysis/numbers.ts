export const sum = (values: number[]): number => values.reduce((total, value) => total + value, 0);

export const clamp = (value: number, low: number, high: number): number => Math.min(high, Math.max(low, value));

/** To the nearest multiple of 1 / `per`. */
export const rounded = (value: number, per: number): number => Math.round(value * per) / per;

/** Null where there is nothing to divide by. */
export const ratio = (amount: number, per: number): number | null => (per > 0 ? amount / per : null);

/** The largest of the values that were measured. */
export const largest = (values: (number | null)[]): number | null =>
  values.reduce((best, value) => (best === null || (value !== null && value > best) ? value : best), null);

/** Of at least one value. A share of 0.5 gives the median. */
export function quantile(values: ArrayLike<number>, share: number): number {
  return new Float64Array(values).sort()[Math.floor(share * (values.length - 1) + 0.5)];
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
