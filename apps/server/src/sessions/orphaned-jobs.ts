import { sql } from 'drizzle-orm';
import type { Tx } from '../db/database.ts';
import type { Jobs } from '../jobs/jobs.ts';
import { reanalysisQueue } from './reanalysis-job.ts';
import { sessions } from './tables.ts';

const BEFORE_EVERY_ID = '00000000-0000-0000-0000-000000000000';

/** Removes the jobs, finished or not, that name a session which no longer exists. */
export async function removeJobsOfDeletedSessions(tx: Tx, jobs: Jobs): Promise<void> {
  const { rows } = await tx.execute<{ name: string; state: string }>(sql`
    delete from pgboss.job
    where data ? 'sessionId' and not exists (select from ${sessions} where ${sessions.id} = (data ->> 'sessionId')::uuid)
    returning name, state`);
  // Each reanalysis queues the next, so the chain needs a new start where its waiting link has gone.
  if (rows.some(({ name, state }) => name === reanalysisQueue.name && ['created', 'retry'].includes(state))) {
    await jobs.enqueue(tx, reanalysisQueue, { sessionId: BEFORE_EVERY_ID });
  }
}
