import type { Format, Quantity } from '../../../i18n/format.ts';
import type { RideStats } from '../ride/ride.ts';

/** Every figure of a session or a run, with the way it is written. */
const FORMATS = {
  foilDistM: 'distance',
  foilTimeS: 'duration',
  totalDistM: 'distance',
  totalTimeS: 'duration',
  longestRunM: 'distance',
  longestRunS: 'duration',
  distM: 'distance',
  durationS: 'duration',
  avgSpeedMs: 'speed',
  maxSpeedMs: 'speed',
  max3sSpeedMs: 'speed',
  pumpCount: 'count',
  avgPumpHz: 'cadence',
  distPerPumpM: 'metres',
  glideCount: 'count',
  longestGlideS: 'seconds',
  avgHr: 'heartRate',
  maxHr: 'heartRate',
  powerW: 'power',
  gpsCoverage: 'percent',
} as const;

export type FigureName = keyof typeof FORMATS;

export const RUN_FIGURES: FigureName[] = [
  'distM',
  'durationS',
  'avgSpeedMs',
  'maxSpeedMs',
  'max3sSpeedMs',
  'pumpCount',
  'avgPumpHz',
  'distPerPumpM',
  'glideCount',
  'longestGlideS',
  'avgHr',
  'maxHr',
];

/** A figure that is left out is not shown; one that is null could not be measured. */
export type FigureValues = Partial<Record<FigureName, number | null>>;

export const quantityOf = (format: Format, values: FigureValues, name: FigureName): Quantity | null =>
  format[FORMATS[name]](values[name] ?? null);

/** The figures that answer "was that my best?". A large "no data" would answer nothing, so speed stands in for pumps. */
export function headlineOf(stats: RideStats): FigureName[] {
  if (stats.runCount === 0) return ['totalDistM', 'totalTimeS'];
  return ['foilDistM', 'foilTimeS', 'longestRunM', stats.pumpCount === null ? 'max3sSpeedMs' : 'pumpCount'];
}
