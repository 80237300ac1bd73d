import { getLeaderboard, getSharedSession, type LeaderboardQuery, listSpotSessions } from '@pumpfoil/core/api/sharing';
import { useIsFocused } from '@react-navigation/native';
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useAccount } from '../auth/account';
import { BY_CURSOR, usePagedList } from '../community/paging.ts';
import { communityKey } from '../community/queries.ts';

/** A rider may stop sharing at any time. So nothing shared outlives its screen, which asks again on each return. */
const useUncached = () => ({ staleTime: 0, gcTime: 0, enabled: useIsFocused() });

export function useSharedSession(id: string) {
  const { api } = useAccount();
  return useQuery({
    ...useUncached(),
    queryKey: [...communityKey, 'shared', id],
    queryFn: ({ signal }) => api.call(getSharedSession, { params: { id }, signal }),
  });
}

export function useSpotSessions(id: string) {
  const { api } = useAccount();
  const query = useInfiniteQuery({
    ...useUncached(),
    ...BY_CURSOR,
    queryKey: [...communityKey, 'sessions', id],
    queryFn: ({ pageParam, signal }) =>
      api.call(listSpotSessions, { params: { id }, query: { cursor: pageParam }, signal }),
  });
  return usePagedList(query);
}

export function useLeaderboard(id: string, query: LeaderboardQuery) {
  const { api } = useAccount();
  return useQuery({
    ...useUncached(),
    queryKey: [...communityKey, 'leaderboard', id, query],
    queryFn: async ({ signal }) => {
      const { items } = await api.call(getLeaderboard, { params: { id }, query, signal });
      return { items, metric: query.metric };
    },
    placeholderData: (previous) => previous,
  });
}
