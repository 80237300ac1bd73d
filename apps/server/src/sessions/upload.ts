import { randomUUID } from 'node:crypto';
import type { SessionStatus } from '@pumpfoil/core/api/sessions';
import { FileError } from '@pumpfoil/core/recording/file-error';
import { and, eq } from 'drizzle-orm';
import { withRiderLock } from '../auth/riders.ts';
import type { Tx } from '../db/database.ts';
import { lastUsedFoilId } from '../foils/read.ts';
import { HttpError } from '../http/errors.ts';
import type { Services } from '../services.ts';
import { ownSession } from './access.ts';
import { analysisQueue } from './analysis-job.ts';
import type { Upload } from './recording-worker.ts';
import { deletedSessions, sessionRecordings, sessions } from './tables.ts';

/** Stores a session file and queues its analysis in one transaction: an answer means that both are on disk. */
export function saveUpload(
  { db, jobs, pool }: Services<'db' | 'jobs' | 'pool'>,
  userId: string,
  readFile: () => Promise<Uint8Array>,
  { restore = false },
): Promise<{ id: string; status: SessionStatus }> {
  return pool.withThread(async (run) => {
    const upload = await run('prepareUpload', await readFile());
    if ('fault' in upload) throw new FileError(upload.fault, upload.message);
    const { id } = upload;

    return withRiderLock(db, userId, async (tx) => {
      const [stored] = await tx
        .select({ session: sessions, sizeBytes: sessionRecordings.sizeBytes })
        .from(sessions)
        .innerJoin(sessionRecordings, eq(sessionRecordings.sessionId, sessions.id))
        .where(ownSession(userId, id));
      if (!stored) {
        await liftTombstone(tx, userId, id, restore);
        await insertSession(tx, userId, upload);
      } else if (
        isLonger({ ...upload.facts, ...upload.recording }, { ...stored.session, sizeBytes: stored.sizeBytes })
      ) {
        await replaceRecording(tx, upload);
      } else {
        return { id, status: stored.session.status };
      }
      await jobs.enqueue(tx, analysisQueue, { sessionId: id });
      return { id, status: 'analyzing' };
    });
  });
}

interface Extent {
  startedAt: Date;
  endedAt: Date;
  sizeBytes: number;
}

/** A watch may send a recovered part and the whole under one id, in either order. Of equal times, more data wins. */
function isLonger(one: Extent, other: Extent): boolean {
  const durationMs = ({ startedAt, endedAt }: Extent) => endedAt.getTime() - startedAt.getTime();
  return (durationMs(one) - durationMs(other) || one.sizeBytes - other.sizeBytes) > 0;
}

/** A refusal rolls the transaction back, and the tombstone with it. */
async function liftTombstone(tx: Tx, userId: string, id: string, restore: boolean): Promise<void> {
  const [tombstone] = await tx
    .delete(deletedSessions)
    .where(and(eq(deletedSessions.userId, userId), eq(deletedSessions.sessionId, id)))
    .returning();
  if (tombstone && !restore) {
    throw new HttpError(
      410,
      'session_deleted',
      'This session was deleted. Upload it with ?restore=1 to bring it back.',
    );
  }
}

async function insertSession(tx: Tx, userId: string, { id, facts, recording }: Upload): Promise<void> {
  // Two riders hold different locks, so between them the primary key decides.
  const [inserted] = await tx
    .insert(sessions)
    .values({ id, userId, ...facts, status: 'analyzing', foilId: lastUsedFoilId(tx, userId) })
    .onConflictDoNothing()
    .returning({ id: sessions.id });
  if (!inserted) throw new HttpError(409, 'id_taken', "Another rider has a session with this file's id.");
  await tx.insert(sessionRecordings).values({ sessionId: id, ...recording });
}

/** What the rider has added stays, and so does the earlier result until the new one is stored. */
async function replaceRecording(tx: Tx, { id, facts, recording }: Upload): Promise<void> {
  await tx
    .update(sessions)
    .set({ ...facts, status: 'analyzing', inputsId: randomUUID() })
    .where(eq(sessions.id, id));
  await tx.update(sessionRecordings).set(recording).where(eq(sessionRecordings.sessionId, id));
}
