import type { Totals } from '@pumpfoil/core/api/progress';
import { count, max, sql, sum } from 'drizzle-orm';
import { sessionFigures } from '../sessions/tables.ts';

const { foilDistM, foilTimeS, longestRunM, distPerPumpM, pumpCount, startAttempts, startSuccesses } = sessionFigures;

/** The columns of `Totals`, for a query that groups `sessionFigures`. */
export const totalsColumns = {
  sessionCount: count(),
  foilTimeS: sum(foilTimeS).mapWith(Number),
  longestRunM: max(longestRunM),
  avgSpeedMs: sql<number | null>`sum(${foilDistM}) / nullif(sum(${foilTimeS}), 0)`,
  // Not the foiling distance: metres ridden without acceleration have pumps that nobody counted.
  distPerPumpM: sql<number | null>`sum(${distPerPumpM} * ${pumpCount}) / nullif(sum(${pumpCount}), 0)`,
  startAttempts: sum(startAttempts).mapWith(Number),
  startSuccesses: sum(startSuccesses).mapWith(Number),
};

export const NO_TOTALS: Totals = {
  sessionCount: 0,
  foilTimeS: 0,
  longestRunM: null,
  avgSpeedMs: null,
  distPerPumpM: null,
  startAttempts: 0,
  startSuccesses: 0,
};
