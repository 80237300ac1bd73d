import { FileError } from '@pumpfoil/core/recording/file-error';
import type { Recording } from '@pumpfoil/core/recording/recording';
import { decodeSessionFile, encodeSessionFile } from '@pumpfoil/core/recording/session-file';
import { ApiError } from '../../../api/api-error.ts';
import { createApiClient } from '../../../api/client.ts';
import type { FileStore, UploadFile } from '../../../platform/file-store-types.ts';

type Fault = 'lost_request' | 'lost_reply' | 'captive_portal' | 401 | 429 | 500 | 503;

export const RETRY_AFTER_S = 120;

/** A session file with one fix a second. */
export function sessionFile(sessionId: string, startedAt: number, durationS = 5) {
  const fix = (s: number) => ({ t: s * 1000, lat: 47 + s * 4e-5, lon: 9, speedMs: 4.4, hAccM: 3 });
  return encodeSessionFile({
    sessionId,
    startedAt: new Date(startedAt).toISOString(),
    endedAt: new Date(startedAt + durationS * 1000).toISOString(),
    points: Array.from({ length: durationS }, (_, s) => fix(s)),
    hr: [],
    accel: [],
  });
}

const answer = (status: number, body: unknown) => ({
  status,
  header: (name: string) => (status === 429 && name === 'retry-after' ? String(RETRY_AFTER_S) : null),
  text: JSON.stringify(body),
});
const refusal = (status: number, code: string) => answer(status, { error: { code, message: code } });

/**
 * The server's rules for uploads and deletions, behind a network that goes wrong to order: each request takes the next
 * of `faults`. A rider's token is their id. The browser tests hold the queue to the real server.
 */
export function faultyServer() {
  const sessions = new Map<string, { owner: string; recording: Recording; deleted: boolean }>();
  const faults: Fault[] = [];
  const uploads: { rider: string; bytes: Uint8Array }[] = [];

  function store(owner: string, recording: Recording, restore: boolean) {
    const id = recording.sessionId;
    const held = sessions.get(id);
    if (held && held.owner !== owner) return refusal(409, 'id_taken');
    if (held?.deleted && !restore) return refusal(410, 'session_deleted');
    if (!held || held.deleted || recording.endedAt > held.recording.endedAt) {
      sessions.set(id, { owner, recording, deleted: false });
    }
    return answer(200, { id, status: 'analyzing' });
  }

  function through(serve: () => ReturnType<typeof answer>) {
    const fault = faults.shift();
    if (typeof fault === 'number') return refusal(fault, 'fault');
    if (fault === 'captive_portal') return answer(200, 'Welcome to the marina');
    if (fault === 'lost_request') throw new Error('No answer.');
    const served = serve();
    if (fault === 'lost_reply') throw new Error('No answer.');
    return served;
  }

  /** One rider's way to this server. `connect` throws when there is none. */
  function access(rider: string, files: FileStore, connect = () => {}) {
    const credentials = { token: () => rider, renew() {}, expire() {} };
    const client = createApiClient({ baseUrl: '', credentials });

    const uploadFile: UploadFile = async ({ name, url, headers }) => {
      const bytes = (await files.read(name)) ?? new Uint8Array();
      connect();
      const sender = headers.authorization.replace('Bearer ', '');
      uploads.push({ rider: sender, bytes });
      return through(() => {
        try {
          return store(sender, decodeSessionFile(bytes), url.includes('restore=1'));
        } catch (error) {
          if (error instanceof FileError) return refusal(400, error.code);
          throw error;
        }
      });
    };

    /** The queue's only call is the deletion of a session. */
    async function call(_: unknown, { params }: { params: { id: string } }) {
      connect();
      const { status } = through(() => {
        const held = sessions.get(params.id);
        if (held?.owner !== rider || held.deleted) return refusal(404, 'not_found');
        held.deleted = true;
        return answer(204, null);
      });
      if (status !== 204) throw new ApiError('fault', status);
    }

    return { api: Object.assign(client, { call }), uploadFile };
  }

  return { sessions, faults, uploads, access };
}
