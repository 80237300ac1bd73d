import type { RecordMetric } from '@pumpfoil/core/api/records';

/** The column of `sessionFigures` that each record is the largest of. */
export const RECORD_FIGURES = {
  longestRunDist: 'longestRunM',
  longestRunTime: 'longestRunS',
  runPumpCount: 'mostRunPumps',
  longestGlide: 'longestGlideS',
  maxSpeed: 'maxSpeedMs',
  max3s: 'max3sSpeedMs',
  foilDist: 'foilDistM',
  foilTime: 'foilTimeS',
  pumpCount: 'pumpCount',
  power: 'powerW',
} as const satisfies Record<RecordMetric, string>;
