import { useSyncExternalStore } from 'react';
import { useAccount } from '../auth/account';
import { syncOf } from './account-sync';
import type { QueueState } from './upload-queue.ts';

export function useQueueState(): QueueState {
  const { queue } = syncOf(useAccount());
  return useSyncExternalStore(queue.subscribe, queue.getState);
}

/** How many sessions exist only on this phone, failed ones included. */
export function usePendingUploads(): number {
  const unsent = useQueueState().files.filter((file) => file.status !== 'analyzing');
  return new Set(unsent.map((file) => file.facts.id)).size;
}
