/** Throws unless `actual` is within `tolerance` of `expected`. */
export function assertNear(actual: number | null | undefined, expected: number, tolerance: number): void {
  if (typeof actual !== 'number' || !(Math.abs(actual - expected) <= tolerance)) {
    throw new Error(`Expected ${expected} ± ${tolerance}, got ${actual}`);
  }
}
