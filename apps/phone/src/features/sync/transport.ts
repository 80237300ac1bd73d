import { deleteSession, uploadSession } from '@pumpfoil/core/api/sessions';
import { ApiError } from '../../api/api-error.ts';
import { type ApiClient, REQUEST_TIMEOUT_MS } from '../../api/client.ts';
import type { UploadFile } from '../../platform/file-store-types.ts';
import { FIRST_DELAY_MS } from './backoff.ts';
import type { Clock } from './clock.ts';
import type { Failure } from './queued-file.ts';

export type Outcome =
  | { kind: 'accepted' | 'deleted' | 'id_taken' }
  /** `refused` is for good; `failed` is worth another attempt. */
  | { kind: 'refused' | 'failed'; failure: Failure }
  /** Nothing is wrong with the file, so this costs no attempt. */
  | { kind: 'postponed'; forMs: number };

export interface Transport {
  isOnline(): boolean;
  upload(name: string, options: { restore: boolean; signal: AbortSignal }): Promise<Outcome>;
  /** Resolves with whether the server is now without the session. */
  delete(id: string): Promise<boolean>;
}

interface TransportParts {
  api: ApiClient;
  /** Where the queue keeps its files. */
  folder: string;
  uploadFile: UploadFile;
  connectivity: { isOnline(): boolean; check(): Promise<void> };
  /** Whether the system, and not the app, now decides when bytes are sent. */
  isInBackground(): boolean;
  clock: Clock;
}

const SHORTEST_REST_MS = 1000;
/** The statuses that judge the file itself. Any other may come from a proxy or a passing fault. */
const REFUSALS = [400, 413, 415, 422];

function outcomeOf({ status, code, retryAfterMs }: ApiError): Outcome {
  if (code === 'id_taken') return { kind: 'id_taken' };
  if (code === 'session_deleted') return { kind: 'deleted' };
  if (status === 401 || status === 429) {
    return { kind: 'postponed', forMs: Math.max(retryAfterMs ?? FIRST_DELAY_MS, SHORTEST_REST_MS) };
  }
  return { kind: REFUSALS.includes(status) ? 'refused' : 'failed', failure: { code, status } };
}

/** Calls `onStall` after a stretch in the foreground without progress, however long the whole upload takes. */
function watchProgress({ clock, isInBackground }: TransportParts, onStall: () => void) {
  let cancel = () => {};
  const progress = () => {
    cancel();
    const since = clock.now();
    // A timer that fires very late shows that the app was suspended, while iOS may well have gone on sending.
    const wasSuspended = () => clock.now() - since > 2 * REQUEST_TIMEOUT_MS;
    cancel = clock.after(REQUEST_TIMEOUT_MS, () => (isInBackground() || wasSuspended() ? progress() : onStall()));
  };
  progress();
  return { progress, end: () => cancel() };
}

export function createTransport(parts: TransportParts): Transport {
  const { api, folder, uploadFile, connectivity } = parts;
  return {
    isOnline: connectivity.isOnline,

    async upload(name, { restore, signal }) {
      const request = new AbortController();
      const abort = () => request.abort();
      signal.addEventListener('abort', abort);
      const watch = watchProgress(parts, abort);
      try {
        const { url, headers } = api.prepare(uploadSession, { query: restore ? { restore: '1' } : {} });
        const upload = { folder, name, url, headers, signal: request.signal, onProgress: watch.progress };
        api.settle(uploadSession, await uploadFile(upload));
        return { kind: 'accepted' };
      } catch (error) {
        if (error instanceof ApiError) return outcomeOf(error);
        const failure = { code: request.signal.aborted ? 'timeout' : 'unreachable' };
        if (!signal.aborted) await connectivity.check();
        return signal.aborted || !connectivity.isOnline()
          ? { kind: 'postponed', forMs: 0 }
          : { kind: 'failed', failure };
      } finally {
        watch.end();
        signal.removeEventListener('abort', abort);
      }
    },

    async delete(id) {
      try {
        await api.call(deleteSession, { params: { id } });
        return true;
      } catch (error) {
        return error instanceof ApiError && error.status === 404;
      }
    },
  };
}
