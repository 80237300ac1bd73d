import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useOnline } from '../../platform/connectivity';
import { useAccount } from '../auth/account';
import { syncOf } from '../sync/account-sync';
import type { QueuedFile } from '../sync/queued-file.ts';
import { useQueueState } from '../sync/use-queue';
import { extendWithCopy, type ListedSession, longestFiles, mergeSessions } from './listed-session.ts';
import { usePreview } from './preview/use-preview';
import { listCopyQuery, sessionListQuery } from './session-cache';

const MAX_FILES_FOR_OUTLINE = 5;

/** Home leads with the latest session's outline. Until the server has drawn it, the phone's preview does. */
function useLatestOutline(sessions: ListedSession[], files: QueuedFile[]): ListedSession[] {
  const latest = sessions.at(0);
  // In an import each file may be the latest for a moment, and analysing them all would hold it up.
  const isWorthIt = latest?.outline === null && files.length <= MAX_FILES_FOR_OUTLINE;
  const outline = usePreview(isWorthIt ? longestFiles(files).get(latest.id) : undefined)?.outline;
  return useMemo(() => (outline ? [{ ...sessions[0], outline }, ...sessions.slice(1)] : sessions), [sessions, outline]);
}

/** The rider's sessions on the server and on the phone, newest first. Without the server, its last known ones. */
export function useSessions() {
  const account = useAccount();
  const queue = useQueueState();
  const list = useInfiniteQuery(sessionListQuery(account));
  const { data: copy } = useQuery(listCopyQuery(account));
  const { data, hasNextPage } = list;
  const canPage = useOnline() && !list.isError;
  const hasMore = hasNextPage && canPage;

  const merged = useMemo(() => {
    const fresh = data?.pages.flatMap((page) => page.items);
    if (!fresh) return mergeSessions(copy ?? [], queue);
    return mergeSessions(extendWithCopy(fresh, canPage || !hasNextPage, copy ?? []), queue);
  }, [data, hasNextPage, canPage, copy, queue]);
  const sessions = useLatestOutline(merged, queue.files);

  return {
    sessions,
    isPending: sessions.length === 0 && (list.isPending || !copy || !queue.loaded),
    /** May come with sessions, which are then the local copies. */
    error: list.error,
    async refresh() {
      void syncOf(account).catchUp();
      await list.refetch();
    },
    hasMore,
    loadMore() {
      if (hasMore) void list.fetchNextPage({ cancelRefetch: false });
    },
    isLoadingMore: list.isFetchingNextPage,
  };
}
