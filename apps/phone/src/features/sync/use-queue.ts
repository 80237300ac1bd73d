import { useCallback, useSyncExternalStore } from 'react';
import { useAccount } from '../auth/account';
import { syncOf } from './account-sync';
import type { QueueState, UploadQueue } from './upload-queue.ts';

/** A big import changes the queue many times a second, and drawing each change would take most of its time. */
const REDRAW_MS = 300;

/** Tells of a first change at once, and of those that follow it once per `REDRAW_MS`. */
function subscribeCalmly(queue: UploadQueue, listener: () => void) {
  let rest: ReturnType<typeof setTimeout> | undefined;
  let told = queue.getState();
  function tell() {
    if (rest || told === queue.getState()) return;
    told = queue.getState();
    rest = setTimeout(() => {
      rest = undefined;
      tell();
    }, REDRAW_MS);
    listener();
  }
  const unsubscribe = queue.subscribe(tell);
  return () => {
    clearTimeout(rest);
    unsubscribe();
  };
}

export function useQueueState(): QueueState {
  const { queue } = syncOf(useAccount());
  const subscribe = useCallback((listener: () => void) => subscribeCalmly(queue, listener), [queue]);
  return useSyncExternalStore(subscribe, queue.getState);
}

/** How many sessions exist only on this phone, failed ones included. */
export function usePendingUploads(): number {
  const unsent = useQueueState().files.filter((file) => file.status !== 'analyzing');
  return new Set(unsent.map((file) => file.facts.id)).size;
}
