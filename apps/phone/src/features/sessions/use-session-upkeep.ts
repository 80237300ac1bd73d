import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { type Account, useAccount } from '../auth/account';
import { syncOf } from '../sync/account-sync';
import type { UploadQueue } from '../sync/upload-queue.ts';
import { followAnalyses } from './follow-analyses';
import { derivedKey } from './keys.ts';
import { extendWithCopy } from './listed-session.ts';
import { localCopies } from './local-copies';
import { forgetSession, listCopyQuery, sessionListQuery } from './session-cache';

/** The queue hides a deleted session only until the server knows. A list from before then may still hold it. */
function followDeletions(account: Account, queue: UploadQueue) {
  let hidden = queue.getState().deleting;
  return queue.subscribe(() => {
    const before = hidden;
    hidden = queue.getState().deleting;
    for (const id of before) if (!hidden.includes(id)) forgetSession(account, id);
  });
}

/** Keeps the list, its local copy and all that follows from sessions current, whichever screen is open. */
export function useSessionUpkeep() {
  const account = useAccount();
  const { queue } = syncOf(account);
  useEffect(() => followAnalyses(account, queue), [account, queue]);
  useEffect(() => followDeletions(account, queue), [account, queue]);

  const { data: list, hasNextPage } = useInfiniteQuery(sessionListQuery(account));
  const { isSuccess: copyIsRead } = useQuery(listCopyQuery(account));
  const isFirstList = useRef(true);

  useEffect(() => {
    if (!list || !copyIsRead) return;
    const { queryClient } = account;
    const { queryKey } = listCopyQuery(account);
    const fresh = list.pages.flatMap((page) => page.items);
    const copy = extendWithCopy(fresh, !hasNextPage, queryClient.getQueryData(queryKey) ?? []);
    queryClient.setQueryData(queryKey, copy);
    void localCopies(account.id).writeList(copy);
    if (!isFirstList.current) void queryClient.invalidateQueries({ queryKey: derivedKey });
    isFirstList.current = false;
  }, [account, list, hasNextPage, copyIsRead]);
}
