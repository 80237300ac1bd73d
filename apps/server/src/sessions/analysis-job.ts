import { and, eq } from 'drizzle-orm';
import { z } from 'zod';
import { withRiderLock } from '../auth/riders.ts';
import { HttpError } from '../http/errors.ts';
import type { Queue } from '../jobs/jobs.ts';
import type { Services } from '../services.ts';
import { requireOwnSession } from './access.ts';
import { POOL_THREADS, TASK_TIMEOUT_S } from './recording-pool.ts';
import { AnalysisError, computeResult, storeResult, unchanged } from './results.ts';
import { type SessionRow, sessions } from './tables.ts';

export const analysisQueue: Queue<{ sessionId: string }> = {
  name: 'analysis',
  payload: z.object({ sessionId: z.guid() }),
  // The wait for a thread, and then the task.
  timeoutS: 2 * TASK_TIMEOUT_S,
};

const isWaiting = eq(sessions.status, 'analyzing');

/** Analyses and stores. Whoever has changed the session meanwhile sees to its new result. */
export async function analyseSession(
  services: Services<'db' | 'pool' | 'settings'>,
  session: SessionRow,
): Promise<void> {
  const result = await computeResult(services, session);
  if (!result) return;
  await withRiderLock(services.db, session.userId, (tx) => storeResult(tx, session, result)).catch((error: unknown) => {
    const accountDeleted = error instanceof HttpError && error.status === 401;
    if (!accountDeleted) throw error;
  });
}

export function workOnAnalyses(services: Services): Promise<void> {
  const { db, jobs, log } = services;
  return jobs.work(analysisQueue, {
    concurrency: POOL_THREADS,
    async run({ sessionId }) {
      const [session] = await db
        .select()
        .from(sessions)
        .where(and(eq(sessions.id, sessionId), isWaiting));
      if (!session) return;
      try {
        await analyseSession(services, session);
      } catch (err) {
        if (!(err instanceof AnalysisError)) throw err;
        log.error({ err }, 'analysis failed');
        await db
          .update(sessions)
          .set({ status: 'failed' })
          .where(and(unchanged(session), isWaiting));
      }
    },
    async giveUp({ sessionId }) {
      await db
        .update(sessions)
        .set({ status: 'failed' })
        .where(and(eq(sessions.id, sessionId), isWaiting));
    },
  });
}

/** Queues a failed analysis again. Any other session is left as it is. */
export function retryAnalysis({ db, jobs }: Services<'db' | 'jobs'>, userId: string, id: string) {
  return withRiderLock(db, userId, async (tx) => {
    const { status } = await requireOwnSession(tx, userId, id);
    if (status !== 'failed') return { id, status };
    await tx.update(sessions).set({ status: 'analyzing' }).where(eq(sessions.id, id));
    await jobs.enqueue(tx, analysisQueue, { sessionId: id });
    return { id, status: 'analyzing' as const };
  });
}
