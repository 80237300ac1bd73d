import type { ImportNotice } from '@pumpfoil/core/import/notices';
import { readActivities } from '@pumpfoil/core/import/read-activities';
import { namedSessionId } from '@pumpfoil/core/import/session-id';
import type { FileSource } from '@pumpfoil/core/import/source';
import { arrivalOf, type Facts, type Failure } from '../sync/queued-file.ts';
import type { UploadQueue } from '../sync/upload-queue.ts';
import type { KnownSessions } from './known-sessions.ts';

interface ImportedSession {
  kind: 'added' | 'known';
  name: string;
  facts: Facts;
  notices: ImportNotice[];
}

export type ImportLine = ImportedSession | { kind: 'refused'; name: string; failure: Failure };

export interface ImportReport {
  lines: ImportLine[];
  /** What came in before an early end stays. */
  end: 'finished' | 'cancelled' | 'storage_full';
}

export interface ImportProgress {
  /** The file at hand. */
  name: string;
  /** Of all files, 0 to 1. */
  share: number;
  found: number;
}

interface ImportJob {
  accountId: string;
  queue: Pick<UploadQueue, 'add'>;
  known: KnownSessions;
  signal: AbortSignal;
  onProgress(progress: ImportProgress): void;
}

/** How long the import may hold the thread before the screen gets its turn. */
const SLICE_MS = 12;

class StorageFull extends Error {}

/** Puts every activity in the files into the upload queue, and says what became of each. */
export async function importFiles(sources: FileSource[], job: ImportJob): Promise<ImportReport> {
  const { accountId, queue, known, signal } = job;
  const lines: ImportLine[] = [];
  const totalBytes = sources.reduce((sum, source) => sum + source.size, 0);
  const progress: ImportProgress = { name: '', share: 0, found: 0 };
  let doneBytes = 0;
  let sliceEnd = 0;

  async function pause() {
    if (Date.now() < sliceEnd) return;
    job.onProgress({ ...progress });
    await new Promise<void>((resolve) => setTimeout(resolve));
    if (signal.aborted) throw signal.reason;
    sliceEnd = Date.now() + SLICE_MS;
  }

  async function importSource(source: FileSource) {
    const onProgress = (share: number) => {
      progress.share = (doneBytes + share * source.size) / Math.max(totalBytes, 1);
    };
    for await (const result of readActivities(source, { accountId, pause, onProgress })) {
      const { name } = result;
      if ('error' in result) {
        lines.push({ kind: 'refused', name, failure: { code: result.error.code } });
        continue;
      }
      await pause();
      const arrival = arrivalOf(result.sessionFile, result.recording);
      const { facts } = arrival;
      // The second id is the one that the session got if another rider holds its own.
      const knownId = await known.find([facts.id, namedSessionId(accountId, facts.id)], facts);
      if (!knownId) {
        await queue.add(arrival, { restore: true }).catch(() => Promise.reject(new StorageFull()));
        known.add(facts);
      }
      const id = knownId ?? facts.id;
      lines.push({ kind: knownId ? 'known' : 'added', name, facts: { ...facts, id }, notices: result.notices });
      progress.found++;
    }
  }

  for (const source of sources) {
    progress.name = source.name;
    try {
      await pause();
      await importSource(source);
    } catch (error) {
      if (error instanceof StorageFull) return { lines, end: 'storage_full' };
      if (signal.aborted) break;
      lines.push({ kind: 'refused', name: source.name, failure: { code: 'file_unreadable' } });
    }
    doneBytes += source.size;
  }
  return { lines, end: signal.aborted ? 'cancelled' : 'finished' };
}
