import { nice, ticks } from 'd3-array';
import type { Metric } from './metrics.ts';

const TICK_COUNT = 3;
/** Beyond this, foiling time is counted in hours. */
const MAX_IN_MINUTES_S = 3 * 3600;

/** The unit that an axis counts in, and its size in the metric's own. */
function unitOf(metric: Metric, highest: number) {
  if (metric === 'startSuccess') return { unit: '%', size: 0.01 };
  if (metric !== 'foilTimeS') return { unit: 'm', size: 1 };
  return highest > MAX_IN_MINUTES_S ? { unit: 'h', size: 3600 } : { unit: 'min', size: 60 };
}

/** An axis from zero with whole, round ticks. A `share` counts from 0 to 1 up the chart. */
export function valueAxis(metric: Metric, highest: number) {
  const { unit, size } = unitOf(metric, highest);
  const [, top] = metric === 'startSuccess' ? [0, 100] : nice(0, Math.max(highest / size, TICK_COUNT), TICK_COUNT);
  return {
    unit,
    ticks: ticks(0, top, TICK_COUNT).map((value) => ({ value, share: value / top })),
    shareOf: (amount: number) => amount / size / top,
  };
}
