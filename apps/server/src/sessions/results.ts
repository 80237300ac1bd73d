import { ANALYSIS_VERSION } from '@pumpfoil/core/analysis/analyse';
import { largest } from '@pumpfoil/core/analysis/numbers';
import { type AnalysedSession, type Override, statsSchema } from '@pumpfoil/core/analysis/schema';
import type { Thresholds } from '@pumpfoil/core/analysis/thresholds';
import { speedMoments } from '@pumpfoil/core/foils/speed-moments';
import { and, eq } from 'drizzle-orm';
import type { Tx } from '../db/database.ts';
import { refreshSessionPower } from '../foils/power.ts';
import type { Services } from '../services.ts';
import { storeForCommunity } from '../sharing/store.ts';
import { type SessionRow, sessionAnalyses, sessionFigures, sessionRecordings, sessions } from './tables.ts';

/** Names the way in which results are computed. A stored result with another name is out of date. */
export const methodOf = (thresholds: Thresholds) => `v${ANALYSIS_VERSION} ${Object.values(thresholds).join(' ')}`;

/** Matches the session only while its recording and overrides are those that it had when it was read. */
export const unchanged = ({ id, inputsId }: SessionRow) => and(eq(sessions.id, id), eq(sessions.inputsId, inputsId));

/** The analysis itself threw or hung, so that trying again at once would not help. */
export class AnalysisError extends Error {}

export interface Result extends AnalysedSession {
  method: string;
}

/** Analyses off the request thread and outside any transaction. Undefined if the session has changed or gone. */
export function computeResult(
  { db, pool, settings: { thresholds } }: Services<'db' | 'pool' | 'settings'>,
  session: SessionRow,
  overrides: Override[] = session.overrides,
): Promise<Result | undefined> {
  return pool.withThread(async (run) => {
    const [recording] = await db
      .select({ gzip: sessionRecordings.gzip })
      .from(sessionRecordings)
      .innerJoin(sessions, eq(sessions.id, sessionRecordings.sessionId))
      .where(unchanged(session));
    if (!recording) return undefined;
    const analysed = await run('analyseRecording', { ...recording, overrides, thresholds }).catch((cause: unknown) => {
      throw new AnalysisError(`The analysis of session ${session.id} failed.`, { cause });
    });
    return { ...analysed, method: methodOf(thresholds) };
  });
}

/**
 * The one place where a result is stored. `tx` holds the rider's lock, and `session` is the row that the result was
 * computed from. If that has changed or gone since, nothing is stored and the answer is false.
 */
export async function storeResult(tx: Tx, session: SessionRow, result: Result): Promise<boolean> {
  const { rawDistanceM, method, ...bulk } = result;
  const [current] = await tx
    .update(sessions)
    .set({ status: 'analyzed', rawDistanceM })
    .where(unchanged(session))
    .returning({ foilId: sessions.foilId });
  if (!current) return false;

  const { startedAt, simulated } = session;
  const mostRunPumps = largest(result.analysis.runs.map((run) => run.pumpCount));
  const moments = speedMoments(result.analysis.runs, result.track);
  const figures = { ...statsSchema.parse(result.analysis), ...moments, startedAt, simulated, mostRunPumps, method };
  await tx
    .insert(sessionFigures)
    .values({ sessionId: session.id, userId: session.userId, ...figures })
    .onConflictDoUpdate({ target: sessionFigures.sessionId, set: figures });
  if (current.foilId) await refreshSessionPower(tx, session.id, current.foilId);
  // An upsert would send the track to the database twice.
  await tx.delete(sessionAnalyses).where(eq(sessionAnalyses.sessionId, session.id));
  await tx.insert(sessionAnalyses).values({ sessionId: session.id, ...bulk });
  await storeForCommunity(tx, session, result);
  return true;
}
