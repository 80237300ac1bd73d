import type { Units } from './api/user.ts';

const PER_METRE_PER_SECOND: Record<Units, number> = { kmh: 3.6, kn: 3600 / 1852 };

/** A speed in m/s, in the rider's units. */
export const speedIn = (units: Units, speedMs: number): number => speedMs * PER_METRE_PER_SECOND[units];

/** A speed in the rider's units, in m/s. */
export const speedMsFrom = (units: Units, speed: number): number => speed / PER_METRE_PER_SECOND[units];
