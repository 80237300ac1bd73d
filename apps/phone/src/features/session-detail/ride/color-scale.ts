import { quantile } from 'd3-array';
import type { ColorMode, RideTrack } from './ride.ts';

export interface ColorScale {
  min: number;
  max: number;
  colors: readonly string[];
}

/**
 * After matplotlib's plasma, magma and viridis: lightness rises with the value, so the order holds for every kind of
 * colour vision. Each is cut short at the end that would vanish into the ground.
 */
export const RAMPS: Record<'light' | 'dark', Record<ColorMode, readonly string[]>> = {
  light: {
    speedMs: ['#2A0593', '#7E03A8', '#C23C81', '#EB7655', '#FDB42F'],
    hr: ['#2B0B1E', '#6E1232', '#B51F3C', '#E8544F', '#FBA08A'],
    pumpHz: ['#46207A', '#365C8D', '#24868E', '#2FB47C', '#9BD93C'],
  },
  dark: {
    speedMs: ['#7A3FE0', '#BC45B4', '#EE6B70', '#FCA636', '#F4EE3C'],
    hr: ['#B3243F', '#E2434B', '#F97A64', '#FDB596', '#FEEBDC'],
    pumpHz: ['#4F5FC0', '#2C8AA8', '#25B08C', '#7AD151', '#F4E82F'],
  },
};

/** Take-offs and touchdowns would stretch the scale until all cruising had one colour. */
const QUANTILES = [0.1, 0.97];

/** A narrower scale would paint noise, and its legend would repeat one number. */
const MIN_RANGE: Record<ColorMode, number> = { speedMs: 1.1, hr: 10, pumpHz: 0.1 };

/** The scale of what was measured along a track, or null if nothing was. */
export function colorScaleOf(track: RideTrack, mode: ColorMode, dark: boolean): ColorScale | null {
  const [low, high] = QUANTILES.map((share) => quantile(track[mode] ?? [], share));
  if (low === undefined || high === undefined) return null;

  const width = Math.max(high - low, MIN_RANGE[mode]);
  const min = Math.max(0, (low + high - width) / 2);
  return { min, max: min + width, colors: RAMPS[dark ? 'dark' : 'light'][mode] };
}
