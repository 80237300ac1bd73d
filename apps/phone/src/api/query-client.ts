import { type DehydratedState, dehydrate, hydrate, QueryClient } from '@tanstack/react-query';
import { z } from 'zod';
import type { Storage } from '../platform/stored-item.ts';
import { ApiError } from './api-error.ts';

declare module '@tanstack/react-query' {
  interface Register {
    /** `persist` keeps a small query's data across launches, for use offline. Change its key with its shape. */
    queryMeta: { persist?: boolean };
  }
}

const FRESH_MS = 30_000;
const MAX_RETRIES = 2;

const mayPass = (error: Error) => error instanceof ApiError && (error.status >= 500 || error.code === 'unreachable');

/** One account's cache, filled from its storage before the first render. */
export function createQueryClient(storage: Storage): QueryClient {
  // Offline, calls fail at once with a reason instead of waiting unseen, and queries keep the data they had.
  const client = new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        refetchOnReconnect: 'always',
        staleTime: FRESH_MS,
        retry: (failures, error) => failures < MAX_RETRIES && mayPass(error),
      },
      mutations: { networkMode: 'always' },
      hydrate: { queries: { gcTime: Number.POSITIVE_INFINITY } },
    },
  });

  const saved = storage.item('queries', z.custom<DehydratedState>());
  hydrate(client, saved.get() ?? {});
  // What was saved shows at once, and is checked as soon as a screen uses it.
  client.invalidateQueries();

  client.getQueryCache().subscribe((event) => {
    if (event.type !== 'updated' || event.action.type !== 'success' || !event.query.meta?.persist) return;
    // Merged into what is saved, since the cache forgets a query that no screen has used for a while.
    const others = saved.get()?.queries.filter(({ queryHash }) => queryHash !== event.query.queryHash) ?? [];
    const { queries } = dehydrate(client, { shouldDehydrateQuery: (query) => query === event.query });
    try {
      saved.set({ mutations: [], queries: [...others, ...queries] });
    } catch {
      // With the storage full, the copy in memory still serves and the server has the original.
    }
  });
  return client;
}
