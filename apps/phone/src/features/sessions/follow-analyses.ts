import { getSession } from '@pumpfoil/core/api/sessions';
import type { Account } from '../auth/account';
import type { QueuedFile } from '../sync/queued-file.ts';
import type { UploadQueue } from '../sync/upload-queue.ts';
import { derivedKey, sessionKey, sessionListKey } from './keys.ts';
import { isGone, keepSession } from './session-cache';

const FIRST_POLL_MS = 150;
const SLOWEST_POLL_MS = 5000;
const SLOWDOWN = 1.5;
/** The server works in order, so past a few unfinished sessions there is no use in asking on. */
const MAX_UNFINISHED = 3;
/** A new session gets a local copy unasked. Years of imported history would fill the phone. */
const RECENT_MS = 7 * 24 * 3_600_000;

const uploadedFiles = (queue: UploadQueue) => queue.getState().files.filter((file) => file.status === 'analyzing');

/** Whether the server is done with the file's session. */
async function hasResult(account: Account, { facts }: QueuedFile): Promise<boolean> {
  try {
    const session = await account.api.call(getSession, { params: { id: facts.id } });
    const isOpened = account.queryClient.getQueryState(sessionKey(facts.id)) !== undefined;
    if (isOpened || Date.now() - Date.parse(session.endedAt) < RECENT_MS) await keepSession(account, session);
    return session.status !== 'analyzing';
  } catch (error) {
    if (isGone(error)) return true;
    throw error;
  }
}

async function collectResults(account: Account, queue: UploadQueue) {
  const { queryClient } = account;
  const finished: QueuedFile[] = [];
  let unfinished = 0;
  for (const file of uploadedFiles(queue)) {
    if (await hasResult(account, file).catch(() => false)) finished.push(file);
    else if (++unfinished === MAX_UNFINISHED) break;
  }
  if (finished.length === 0) return;

  void queryClient.invalidateQueries({ queryKey: derivedKey });
  // The server's row must be in the list before the phone's leaves it, and a request from before the upload lacks it.
  await queryClient.cancelQueries({ queryKey: sessionListKey });
  await queryClient.refetchQueries({ queryKey: sessionListKey }, { throwOnError: true });
  for (const { name } of finished) await queue.release(name);
}

/** Fetches the result of each upload, at first quickly and then ever more slowly, until the returned function is called. */
export function followAnalyses(account: Account, queue: UploadQueue): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let state: 'idle' | 'polling' | 'stopped' = 'idle';
  let delayMs = FIRST_POLL_MS;
  let awaited = 0;

  function schedule() {
    clearTimeout(timer);
    if (state === 'idle' && awaited > 0) timer = setTimeout(poll, delayMs);
  }

  async function poll() {
    state = 'polling';
    delayMs = Math.min(delayMs * SLOWDOWN, SLOWEST_POLL_MS);
    // The files stay in the queue, so the next poll makes up for a failed one.
    await collectResults(account, queue).catch(() => {});
    if (state === 'polling') state = 'idle';
    schedule();
  }

  function onQueueChange() {
    const before = awaited;
    awaited = uploadedFiles(queue).length;
    // In a stream of uploads, a poll that is already near must not be put off again and again.
    if (awaited <= before || (before > 0 && delayMs === FIRST_POLL_MS)) return;
    delayMs = FIRST_POLL_MS;
    schedule();
  }

  const unsubscribe = queue.subscribe(onQueueChange);
  onQueueChange();
  return () => {
    state = 'stopped';
    clearTimeout(timer);
    unsubscribe();
  };
}
