import type { QueryClient, QueryKey } from '@tanstack/react-query';

const sessionsKey = ['sessions'];
export const sessionListKey = [...sessionsKey, 'list'];
export const sessionKey = (id: string) => [...sessionsKey, 'one', id];

/** The root for whatever follows from sessions. It is invalidated when one is analysed, changed or deleted. */
export const derivedKey = ['from-sessions'];

async function invalidate(queryClient: QueryClient, roots: QueryKey[]) {
  await Promise.all(roots.map((queryKey) => queryClient.invalidateQueries({ queryKey })));
}

/** After a change to one session whose own query is already up to date. */
export const invalidateList = (queryClient: QueryClient) => invalidate(queryClient, [sessionListKey, derivedKey]);

/** After a change that may touch any session, such as a foil's dimensions or the rider's weight. */
export const invalidateSessions = (queryClient: QueryClient) => invalidate(queryClient, [sessionsKey, derivedKey]);
