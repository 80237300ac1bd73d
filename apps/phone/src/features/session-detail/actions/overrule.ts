import type { Override } from '@pumpfoil/core/analysis/schema';
import { isRun, type Stretch } from '../ride/ride.ts';

/** The verdicts that turn a stretch the other way. Where an earlier verdict turned it, that one is taken back. */
export function overrule(overrides: Override[], stretch: Stretch): Override[] {
  const { startT, endT } = stretch;
  const others = overrides.filter((override) => override.endT <= startT || override.startT >= endT);
  const overruled = isRun(stretch) ? stretch.forced : stretch.reason === 'excluded';
  return overruled ? others : [...others, { startT, endT, verdict: isRun(stretch) ? 'exclude' : 'count' }];
}
