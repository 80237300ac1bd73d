import {
  acceptRules,
  blockRider,
  type Content,
  getRules,
  listBlocked,
  type ReportReason,
  reportContent,
  unblockRider,
} from '@pumpfoil/core/api/moderation';
import { queryOptions, useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';
import type { ApiClient } from '../../api/client.ts';
import { useAccount } from '../auth/account';
import { BY_CURSOR, usePagedList } from '../community/paging.ts';
import { communityKey, useRefreshCommunity } from '../community/queries.ts';

export const rulesQuery = (api: ApiClient) =>
  queryOptions({
    queryKey: [...communityKey, 'rules'],
    queryFn: () => api.call(getRules),
    meta: { persist: true },
  });

export const useRules = () => useQuery(rulesQuery(useAccount().api));

export function useAcceptRules() {
  const { api, queryClient } = useAccount();
  return useMutation({
    mutationFn: () => api.call(acceptRules),
    onSuccess: (rules) => queryClient.setQueryData(rulesQuery(api).queryKey, rules),
  });
}

export function useReport(content: Content) {
  const { api } = useAccount();
  return useMutation({
    mutationFn: (reason: ReportReason) => api.call(reportContent, { body: { ...content, reason } }),
  });
}

export function useBlockedRiders() {
  const { api } = useAccount();
  return usePagedList(
    useInfiniteQuery({
      ...BY_CURSOR,
      queryKey: [...communityKey, 'blocked'],
      queryFn: ({ pageParam, signal }) => api.call(listBlocked, { query: { cursor: pageParam }, signal }),
    }),
  );
}

/** `onDone` comes before the lists are read anew, which may take the caller off the screen. */
export function useBlocking(change: 'block' | 'unblock', riderId: string, onDone: () => void) {
  const { api } = useAccount();
  const refresh = useRefreshCommunity();
  return useMutation({
    mutationFn: () => api.call(change === 'block' ? blockRider : unblockRider, { params: { id: riderId } }),
    onSuccess() {
      onDone();
      return refresh();
    },
  });
}
