import { createGunzip } from 'node:zlib';
import { eq } from 'drizzle-orm';
import type { Db } from '../db/database.ts';
import { notFound } from '../http/errors.ts';
import type { Download } from '../http/route.ts';
import type { Services } from '../services.ts';
import { ownSession } from './access.ts';
import { sessionRecordings, sessions } from './tables.ts';

export async function readOwnRecording(db: Db, userId: string, id: string) {
  const [found] = await db
    .select({ startedAt: sessions.startedAt, gzip: sessionRecordings.gzip })
    .from(sessions)
    .innerJoin(sessionRecordings, eq(sessionRecordings.sessionId, sessions.id))
    .where(ownSession(userId, id));
  if (!found) throw notFound('session');
  return { gzip: found.gzip, baseName: `pumpfoil-${found.startedAt.toISOString().slice(0, 10)}-${id.slice(0, 8)}` };
}

export async function originalFile(db: Db, userId: string, id: string): Promise<Download> {
  const { gzip, baseName } = await readOwnRecording(db, userId, id);
  return { fileName: `${baseName}.pfs`, content: createGunzip().end(gzip) };
}

export function gpxFile({ db, pool }: Services<'db' | 'pool'>, userId: string, id: string): Promise<Download> {
  return pool.withThread(async (run) => {
    const { gzip, baseName } = await readOwnRecording(db, userId, id);
    const gpx = await run('writeGpx', { gzip, name: 'Pump foiling' });
    return { fileName: `${baseName}.gpx`, content: Buffer.from(gpx.buffer, gpx.byteOffset, gpx.length) };
  });
}
