import type { InfiniteData, UseInfiniteQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';

interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

const firstPage = (): string | undefined => undefined;

/** The options of an infinite query that follows `nextCursor`. */
export const BY_CURSOR = {
  initialPageParam: firstPage(),
  getNextPageParam: (page: Page<unknown>) => page.nextCursor ?? undefined,
};

/** The pages of such a query as one list, undefined until the first is there. */
export function usePagedList<Item>(query: UseInfiniteQueryResult<InfiniteData<Page<Item>>>) {
  const items = useMemo(() => query.data?.pages.flatMap((page) => page.items), [query.data]);
  const loadMore = () => void (query.hasNextPage && query.fetchNextPage({ cancelRefetch: false }));
  return { query, items, loadMore };
}
