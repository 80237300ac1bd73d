import type { Units } from '@pumpfoil/core/api/user';
import { easiestSpeedMs, mostEfficientSpeedMs, type PowerModel, powerWAt } from '@pumpfoil/core/foils/power';
import { speedIn, speedMsFrom } from '@pumpfoil/core/units';
import { nice, range, ticks } from 'd3-array';

/** Far enough to each side to show the curve rise again. */
const SLOWEST_OF_STALL = 0.65;
const FASTEST_OF_EFFICIENT = 1.6;
const POWER_TICKS = 4;
const SPEED_TICKS = 6;
const STEPS = 32;

/** Both count from 0 to 1, from the top left corner of the plot. */
export interface CurvePoint {
  x: number;
  y: number;
}

/** Power over speed, with ticks in the rider's units. */
export function layOutCurve(model: PowerModel, units: Units) {
  const fromMs = SLOWEST_OF_STALL * model.stallSpeedMs;
  const toMs = FASTEST_OF_EFFICIENT * mostEfficientSpeedMs(model);
  const [, topW] = nice(0, Math.max(powerWAt(model, fromMs), powerWAt(model, toMs)), POWER_TICKS);
  const xOf = (speedMs: number) => (speedMs - fromMs) / (toMs - fromMs);
  const pointAt = (speedMs: number): CurvePoint => ({ x: xOf(speedMs), y: 1 - powerWAt(model, speedMs) / topW });
  const between = (slowMs: number, fastMs: number) =>
    range(STEPS + 1).map((step) => pointAt(slowMs + ((fastMs - slowMs) * step) / STEPS));
  return {
    stalled: between(fromMs, model.stallSpeedMs),
    flying: between(model.stallSpeedMs, toMs),
    easiest: pointAt(easiestSpeedMs(model)),
    mostEfficient: pointAt(mostEfficientSpeedMs(model)),
    powerTicks: ticks(0, topW, POWER_TICKS).map((value) => ({ value, at: 1 - value / topW })),
    speedTicks: ticks(speedIn(units, fromMs), speedIn(units, toMs), SPEED_TICKS).map((value) => ({
      value,
      at: xOf(speedMsFrom(units, value)),
    })),
  };
}
