import type { Random } from './random.ts';

export interface Rider {
  cruiseMs: number;
  cadenceHz: number;
  /** The peak of a typical stroke at the wrist. */
  strokeG: number;
  /** The second harmonic's share of a stroke, which makes naive counters count double. */
  harmonic: number;
  /** The share of strokes that barely show at the wrist. */
  weakStrokeShare: number;
  typicalRunS: number;
  startSuccessRate: number;
  /** How often a run ends in the water before the rider is back at the dock. */
  fallRate: number;
  restingBpm: number;
}

/** A rider within the ranges seen in the field. `skill` goes from 0, a first day, to 1, runs of minutes. */
export function inventRider(random: Random, skill: number): Rider {
  return {
    cruiseMs: 3.45 + 0.9 * skill + random.between(-0.15, 0.15),
    cadenceHz: 1.74 - 0.27 * skill + random.between(-0.1, 0.1),
    strokeG: random.between(0.25, 1.3),
    harmonic: random.between(0.1, 0.6),
    weakStrokeShare: random.between(0, 0.2),
    typicalRunS: 11 * 12 ** skill,
    startSuccessRate: 0.4 + 0.55 * skill,
    fallRate: 0.8 - 0.7 * skill,
    restingBpm: random.between(78, 94),
  };
}
