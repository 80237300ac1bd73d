import type { Override } from '../schema.ts';
import { intersection, lengthMs } from '../spans.ts';
import type { Stretch } from './stretch.ts';

/** Edges move a little between versions of the analysis, so sharing this much of the shorter span is a match. */
const MIN_OVERLAP = 0.5;

/** Gives the rider the last word. Of several verdicts on one stretch, the last in the list stands. */
export function applyOverrides(stretches: Stretch[], overrides: Override[]): Stretch[] {
  return stretches.map((stretch) => {
    const verdict = overrides.findLast(
      (override) =>
        lengthMs(intersection(override, stretch)) >=
        MIN_OVERLAP * Math.max(0, Math.min(lengthMs(override), lengthMs(stretch))),
    )?.verdict;
    if (verdict === 'count' && stretch.rejection) return { ...stretch, rejection: null, forced: true };
    if (verdict === 'exclude' && !stretch.rejection) return { ...stretch, rejection: 'excluded' };
    return stretch;
  });
}
