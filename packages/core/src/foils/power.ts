import type { Dimensions } from '../api/foils.ts';

// Steady, level flight, in which lift equals weight. The assumptions are in docs/power.md.

/** Fresh water, where most docks are. */
const WATER_KG_M3 = 1000;
const GRAVITY_MS2 = 9.81;
/** Board, foil and wet suit. */
export const GEAR_KG = 10;
/** Against an elliptical wing in deep water, which has 1. */
const SPAN_EFFICIENCY = 0.85;
/** On the front wing's area, with the stabiliser and the fuselage counted in. */
const PROFILE_DRAG_COEFFICIENT = 0.015;
/** On the wetted part's side area, with its spray. */
const MAST_DRAG_COEFFICIENT = 0.012;
const MAST_CHORD_M = 0.12;
const MAST_WETTED_SHARE = 0.4;
/** About where a cambered section stalls. */
const MAX_LIFT_COEFFICIENT = 1.3;

/** Drag times speed, which for one rider on one foil is `friction · v³ + induced / v` watts. */
export interface PowerModel {
  /** The wing's profile and the mast, in kg/m. */
  friction: number;
  /** The price of lift, in W·m/s. */
  induced: number;
  /** Any slower, and the wing cannot carry the rider. */
  stallSpeedMs: number;
}

export function powerModel({ wingAreaCm2, spanMm, mastCm }: Dimensions, riderWeightKg: number): PowerModel {
  const liftN = (riderWeightKg + GEAR_KG) * GRAVITY_MS2;
  const wingAreaM2 = wingAreaCm2 / 10_000;
  const spanM = spanMm / 1000;
  const mastAreaM2 = (mastCm / 100) * MAST_WETTED_SHARE * MAST_CHORD_M;
  return {
    friction: (WATER_KG_M3 / 2) * (PROFILE_DRAG_COEFFICIENT * wingAreaM2 + MAST_DRAG_COEFFICIENT * mastAreaM2),
    induced: liftN ** 2 / ((WATER_KG_M3 / 2) * Math.PI * SPAN_EFFICIENCY * spanM ** 2),
    stallSpeedMs: Math.sqrt(liftN / ((WATER_KG_M3 / 2) * MAX_LIFT_COEFFICIENT * wingAreaM2)),
  };
}

export const powerWAt = ({ friction, induced }: PowerModel, speedMs: number): number =>
  friction * speedMs ** 3 + induced / speedMs;

/** Where drag is least, so that a metre costs the least energy: the speed to go far at. */
export const mostEfficientSpeedMs = ({ friction, induced, stallSpeedMs }: PowerModel): number =>
  Math.max(stallSpeedMs, (induced / friction) ** 0.25);

/** Where power is least: the speed to stay up longest at. */
export const easiestSpeedMs = ({ friction, induced, stallSpeedMs }: PowerModel): number =>
  Math.max(stallSpeedMs, (induced / (3 * friction)) ** 0.25);
