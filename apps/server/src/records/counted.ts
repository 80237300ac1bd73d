import { type SQL, sql } from 'drizzle-orm';
import { sessionFigures, sessions } from '../sessions/tables.ts';

/** The figures that count for a rider's records and progress: the demo session's only while there is no real one. */
export function countedFigures(userId: string): SQL {
  // EXISTS would tempt the planner to scan all riders' sessions for a match. The order keeps it on this rider's index.
  const firstRealSession = sql`(
    select real.id from ${sessions} as real
    where real.user_id = ${userId} and not real.simulated order by real.started_at limit 1
  )`;
  return sql`${sessionFigures.userId} = ${userId} and ${sessionFigures.simulated} = (${firstRealSession} is null)`;
}
