import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useOnline } from '../../platform/connectivity';
import { useAccount } from '../auth/account';
import { syncOf } from '../sync/account-sync';
import { useQueueState } from '../sync/use-queue';
import { extendWithCopy, mergeSessions } from './listed-session.ts';
import { listCopyQuery, sessionListQuery } from './session-cache';

/** The rider's sessions on the server and on the phone, newest first. Without the server, its last known ones. */
export function useSessions() {
  const account = useAccount();
  const queue = useQueueState();
  const list = useInfiniteQuery(sessionListQuery(account));
  const { data: copy } = useQuery(listCopyQuery(account));
  const { data, hasNextPage } = list;
  const canPage = useOnline() && !list.isError;

  const sessions = useMemo(() => {
    const fresh = data?.pages.flatMap((page) => page.items);
    if (!fresh) return mergeSessions(copy ?? [], queue);
    return mergeSessions(extendWithCopy(fresh, canPage || !hasNextPage, copy ?? []), queue);
  }, [data, hasNextPage, canPage, copy, queue]);

  return {
    sessions,
    isPending: sessions.length === 0 && (list.isPending || !copy || !queue.loaded),
    /** May come with sessions, which are then the local copies. */
    error: list.error,
    async refresh() {
      void syncOf(account).catchUp();
      await list.refetch();
    },
    loadMore() {
      if (hasNextPage && canPage) void list.fetchNextPage({ cancelRefetch: false });
    },
    isLoadingMore: list.isFetchingNextPage,
  };
}
