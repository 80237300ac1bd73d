import { and, eq, gt, ne } from 'drizzle-orm';
import type { Queue } from '../jobs/jobs.ts';
import type { Services } from '../services.ts';
import { analyseSession, analysisQueue } from './analysis-job.ts';
import { AnalysisError, methodOf } from './results.ts';
import { sessionFigures, sessions } from './tables.ts';

export const reanalysisQueue: Queue<{ sessionId: string }> = { ...analysisQueue, name: 'reanalysis' };

/**
 * Brings results up to date after the analysis or its thresholds have changed. Each job queues the next, in the order
 * of ids, so that new uploads never wait behind a backlog. Riders see the old result until the new one is stored. A
 * session that fails keeps its old one and is tried again at the next start.
 */
export async function workOnReanalyses(services: Services): Promise<void> {
  const { db, jobs, log, settings } = services;
  const isOutdated = ne(sessionFigures.method, methodOf(settings.thresholds));

  async function queueNext(after?: { sessionId: string }): Promise<void> {
    const [next] = await db
      .select({ sessionId: sessionFigures.sessionId })
      .from(sessionFigures)
      .where(and(isOutdated, after && gt(sessionFigures.sessionId, after.sessionId)))
      .orderBy(sessionFigures.sessionId)
      .limit(1);
    if (next) await jobs.enqueue(db, reanalysisQueue, next);
  }

  await jobs.work(reanalysisQueue, {
    concurrency: 1,
    async run({ sessionId }) {
      const [outdated] = await db
        .select({ session: sessions })
        .from(sessions)
        .innerJoin(sessionFigures, eq(sessionFigures.sessionId, sessions.id))
        .where(and(eq(sessions.id, sessionId), isOutdated));
      try {
        if (outdated) await analyseSession(services, outdated.session);
      } catch (err) {
        if (!(err instanceof AnalysisError)) throw err;
        log.error({ err }, 'reanalysis failed; the earlier result stays');
      }
      await queueNext({ sessionId });
    },
    giveUp: (failed) => queueNext(failed),
  });
  await queueNext();
}
