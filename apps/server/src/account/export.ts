import { Readable } from 'node:stream';
import { createGunzip } from 'node:zlib';
import { exportFileName } from '@pumpfoil/core/api/account';
import { and, eq, getTableColumns, gt } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { mapValues } from 'es-toolkit';
import { type Rider, signIns } from '../auth/tables.ts';
import { messages } from '../chat/tables.ts';
import type { Db } from '../db/database.ts';
import { feedback } from '../feedback/tables.ts';
import { foils } from '../foils/tables.ts';
import { HttpError } from '../http/errors.ts';
import type { Download } from '../http/route.ts';
import { exportModeration } from '../moderation/export.ts';
import { removals } from '../moderation/tables.ts';
import { readRecords } from '../records/read.ts';
import type { Services } from '../services.ts';
import { readOwnRecording } from '../sessions/downloads.ts';
import { readOwnSession } from '../sessions/read.ts';
import { deletedSessions, sessions } from '../sessions/tables.ts';
import { spots } from '../spots/tables.ts';
import { jsonArray, jsonObject, jsonValue } from './json-stream.ts';

const PAGE_ROWS = 500;
const CHUNK_BYTES = 256 * 1024;

type ExportServices = Services<'db' | 'pool'>;

/**
 * Everything stored about a rider. It is read as the client takes it, outside any transaction, so that a slow download
 * holds neither a connection nor a thread, and memory holds one session at a time.
 */
export async function exportAccount(services: ExportServices, rider: Rider): Promise<Download> {
  const { appleRefreshToken: _secret, ...user } = rider;
  const exportedAt = new Date();
  const { blocks, reports } = await exportModeration(services.db, rider);
  const ownRows = (owner: PgColumn, key: PgColumn) => jsonArray(rowsOf(services.db, rider.id, owner, key));
  const json = jsonObject({
    exportedAt: jsonValue(exportedAt),
    user: jsonValue(user),
    signIns: ownRows(signIns.userId, signIns.id),
    foils: ownRows(foils.ownerId, foils.id),
    spots: ownRows(spots.creatorId, spots.id),
    messages: ownRows(messages.userId, messages.id),
    feedback: ownRows(feedback.userId, feedback.id),
    blocks: jsonValue(blocks),
    reports: jsonValue(reports),
    removedByStaff: ownRows(removals.userId, removals.contentId),
    records: jsonValue(await readRecords(services.db, rider.id)),
    deletedSessions: ownRows(deletedSessions.userId, deletedSessions.sessionId),
    sessions: jsonArray(sessionsOf(services, rider.id), ({ session, recordingGzip }) =>
      jsonObject({
        ...mapValues(session, jsonValue),
        recording: createGunzip({ chunkSize: CHUNK_BYTES }).end(recordingGzip),
      }),
    ),
  });
  return { fileName: exportFileName(exportedAt), content: Readable.from(json, { objectMode: false }) };
}

/** The rows of a table whose `owner` is this rider, a page at a time. `key` is unique among them. */
async function* rowsOf(db: Db, userId: string, owner: PgColumn, key: PgColumn) {
  for (let after: unknown; ; ) {
    const page = await db
      .select({ key, row: getTableColumns(owner.table) })
      .from(owner.table)
      .where(and(eq(owner, userId), after ? gt(key, after) : undefined))
      .orderBy(key)
      .limit(PAGE_ROWS);
    for (const { row } of page) yield row;
    if (page.length < PAGE_ROWS) return;
    after = page[PAGE_ROWS - 1].key;
  }
}

async function* sessionsOf({ db, pool }: ExportServices, userId: string) {
  const listed = await db
    .select({ id: sessions.id })
    .from(sessions)
    .where(eq(sessions.userId, userId))
    .orderBy(sessions.startedAt, sessions.id);
  for (const { id } of listed) {
    try {
      const recordingGzip = await pool.withThread(async (run) =>
        run('writeGzippedJson', (await readOwnRecording(db, userId, id)).gzip),
      );
      yield { session: await readOwnSession(db, userId, id), recordingGzip };
    } catch (error) {
      const deletedMeanwhile = error instanceof HttpError && error.status === 404;
      if (!deletedMeanwhile) throw error;
    }
  }
}
