import type { Session, SessionSummary } from '@pumpfoil/core/api/sessions';
import type { Failure, QueuedFile } from '../sync/queued-file.ts';
import type { QueueState } from '../sync/upload-queue.ts';

export interface ListedSession extends SessionSummary {
  /** The server does not have it yet, so it cannot be changed. */
  onPhone: boolean;
  /** What went wrong with the last upload. */
  failure: Failure | null;
}

export type OpenedSession = ListedSession & Pick<Session, 'overrides' | 'analysis' | 'track'>;

/** The file that speaks for each session in the queue: of a recovered part and the whole, the whole. */
export function longestFiles(files: QueuedFile[]): Map<string, QueuedFile> {
  const longest = new Map<string, QueuedFile>();
  for (const file of files) {
    const other = longest.get(file.facts.id);
    if (!other || file.facts.endedAt >= other.facts.endedAt) longest.set(file.facts.id, file);
  }
  return longest;
}

export const fromPhone = ({ facts, status, failure }: QueuedFile): ListedSession => ({
  ...facts,
  status,
  failure,
  onPhone: status !== 'analyzing',
  foilId: null,
  spotId: null,
  spotName: null,
  note: '',
  shared: false,
  stats: null,
  outline: null,
});

/** While more of a session waits on the phone, the status is that of its upload. */
export function fromServer<S extends SessionSummary>(session: S, file: QueuedFile | undefined): S & ListedSession {
  const unsent = file?.status === 'analyzing' ? undefined : file;
  return { ...session, onPhone: false, status: unsent?.status ?? session.status, failure: unsent?.failure ?? null };
}

const descending = (a: string, b: string) => (a < b ? 1 : a > b ? -1 : 0);

/** The server's order. */
const newestFirst = (a: SessionSummary, b: SessionSummary) =>
  descending(a.startedAt, b.startedAt) || descending(a.id, b.id);

/** The server's sessions and the phone's as one list, each session once. */
export function mergeSessions(
  onServer: SessionSummary[],
  { files, deleting }: Pick<QueueState, 'files' | 'deleting'>,
): ListedSession[] {
  const queued = longestFiles(files);
  const sessions = new Map<string, ListedSession>();
  for (const [id, file] of queued) sessions.set(id, fromPhone(file));
  for (const session of onServer) sessions.set(session.id, fromServer(session, queued.get(session.id)));
  for (const id of deleting) sessions.delete(id);
  return [...sessions.values()].sort(newestFirst);
}

/** The pages that the server just gave, followed by what the local copy knows of the time before them. */
export function extendWithCopy(fresh: SessionSummary[], complete: boolean, copy: SessionSummary[]): SessionSummary[] {
  const oldest = fresh.at(-1);
  return complete || !oldest ? fresh : [...fresh, ...copy.filter((session) => newestFirst(oldest, session) < 0)];
}
