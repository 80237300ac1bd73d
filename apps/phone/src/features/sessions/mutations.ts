import { deleteSession, patchSession, retrySession, type SessionPatch } from '@pumpfoil/core/api/sessions';
import { useMutation } from '@tanstack/react-query';
import { useAccount } from '../auth/account';
import { syncOf } from '../sync/account-sync';
import type { UploadQueue } from '../sync/upload-queue.ts';
import { invalidateList, invalidateSessions } from './keys.ts';
import { forgetSession, isGone, keepSession } from './session-cache';

const filesOf = (queue: UploadQueue, id: string) => queue.getState().files.filter((file) => file.facts.id === id);

export function usePatchSession(id: string) {
  const account = useAccount();
  return useMutation({
    // One at a time, so that the last tap wins.
    scope: { id },
    mutationFn: (body: SessionPatch) => account.api.call(patchSession, { params: { id }, body }),
    async onSuccess(session) {
      await keepSession(account, session);
      void invalidateList(account.queryClient);
    },
  });
}

/** A session that is still in the queue can be deleted offline too. */
export function useDeleteSession(id: string) {
  const account = useAccount();
  const { queue } = syncOf(account);
  return useMutation({
    async mutationFn() {
      if (filesOf(queue, id).length > 0) return queue.discard(id);
      await account.api.call(deleteSession, { params: { id } }).catch((error: unknown) => {
        if (!isGone(error)) throw error;
      });
    },
    onSuccess: () => forgetSession(account, id),
  });
}

/** Repeats whichever step failed: the upload or the server's analysis. */
export function useRetrySession(id: string) {
  const account = useAccount();
  const { queue } = syncOf(account);
  return useMutation({
    async mutationFn() {
      if (filesOf(queue, id).some((file) => file.status !== 'analyzing')) return queue.retry([id]);
      await account.api.call(retrySession, { params: { id } });
      await invalidateSessions(account.queryClient);
    },
  });
}
