import { type Box, getSpot, listSpots, mapSpots, type SpotQuery } from '@pumpfoil/core/api/spots';
import { keepPreviousData, skipToken, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useAccount } from '../auth/account';
import { derivedKey } from '../sessions/keys.ts';
import { BY_CURSOR, usePagedList } from './paging.ts';

/** The root of everything that the community shows. It is also invalidated when the rider's own sessions change. */
export const communityKey = [...derivedKey, 'community'];
export const spotKey = (id: string) => [...communityKey, 'spot', id];

export function useRefreshCommunity() {
  const { queryClient } = useAccount();
  return () => queryClient.invalidateQueries({ queryKey: communityKey });
}

/** Kept on the device, so that a spot and its chat have their name offline too. */
export function useSpot(id: string) {
  const { api } = useAccount();
  return useQuery({
    queryKey: spotKey(id),
    queryFn: ({ signal }) => api.call(getSpot, { params: { id }, signal }),
    staleTime: 0,
    meta: { persist: true },
  });
}

/** The last result stays while the next search is on its way. */
export function useSpots(search: Omit<SpotQuery, 'cursor' | 'limit'>, { enabled = true } = {}) {
  const { api } = useAccount();
  const query = useInfiniteQuery({
    ...BY_CURSOR,
    queryKey: [...communityKey, 'spots', search],
    queryFn: ({ pageParam, signal }) => api.call(listSpots, { query: { ...search, cursor: pageParam }, signal }),
    placeholderData: keepPreviousData,
    enabled,
  });
  return usePagedList(query);
}

export function useSpotGroups(box: Box | undefined) {
  const { api } = useAccount();
  return useQuery({
    queryKey: [...communityKey, 'map', box],
    queryFn: box ? ({ signal }) => api.call(mapSpots, { query: box, signal }) : skipToken,
    placeholderData: keepPreviousData,
  }).data?.items;
}
