import { listSessions, type Session } from '@pumpfoil/core/api/sessions';
import { viewSession } from '@pumpfoil/core/api/sharing';
import { infiniteQueryOptions, queryOptions } from '@tanstack/react-query';
import { ApiError } from '../../api/api-error.ts';
import type { Account } from '../auth/account';
import { invalidateList, sessionKey, sessionListKey } from './keys.ts';
import { localCopies } from './local-copies';

const PAGE_SIZE = 50;
/** For analyses that this phone's queue does not follow: a retry, or an upload from another device. */
const POLL_MS = 1500;

export const isGone = (error: unknown) => error instanceof ApiError && error.status === 404;

const firstPage = (): string | undefined => undefined;

export const sessionListQuery = ({ api }: Account) =>
  infiniteQueryOptions({
    queryKey: sessionListKey,
    queryFn: ({ pageParam, signal }) =>
      api.call(listSessions, { query: { cursor: pageParam, limit: PAGE_SIZE }, signal }),
    initialPageParam: firstPage(),
    getNextPageParam: (page) => page.nextCursor ?? undefined,
    refetchInterval: ({ state }) =>
      state.data?.pages.some((page) => page.items.some((session) => session.status === 'analyzing')) && POLL_MS,
  });

export const listCopyQuery = ({ id }: Account) =>
  queryOptions({ queryKey: ['session-copies', 'list'], queryFn: localCopies(id).readList, staleTime: 'static' });

export const sessionCopyQuery = ({ id: accountId }: Account, id: string) =>
  queryOptions({
    queryKey: ['session-copies', id],
    queryFn: () => localCopies(accountId).readSession(id),
    staleTime: 'static',
    gcTime: 0,
  });

export const sessionQuery = (account: Account, id: string) =>
  queryOptions({
    queryKey: sessionKey(id),
    queryFn: ({ signal }) => fetchSession(account, id, signal),
    refetchInterval: ({ state }) => state.data?.status === 'analyzing' && POLL_MS,
  });

async function fetchSession(account: Account, id: string, signal: AbortSignal): Promise<Session> {
  const copies = localCopies(account.id);
  try {
    const session = await account.api.call(viewSession, { params: { id }, signal });
    // Another rider's shared session is none of this rider's, and must not be kept.
    if ('rider' in session) throw new ApiError('not_found', 404);
    void copies.writeSession(session);
    const before = account.queryClient.getQueryData<Session>(sessionKey(id));
    if (before && before.status !== session.status) void invalidateList(account.queryClient);
    return session;
  } catch (error) {
    if (isGone(error)) void copies.removeSession(id);
    throw error;
  }
}

/** Takes the server's newest word on a session, in place of any answer that is still on its way. */
export async function keepSession({ id: accountId, queryClient }: Account, session: Session) {
  await queryClient.cancelQueries({ queryKey: sessionKey(session.id) });
  queryClient.setQueryData(sessionKey(session.id), session);
  await localCopies(accountId).writeSession(session);
}

/** Takes a deleted session off every screen at once, without waiting for the server's next list. */
export function forgetSession(account: Account, id: string) {
  const { queryClient } = account;
  const isOther = (session: { id: string }) => session.id !== id;
  queryClient.setQueryData(
    sessionListQuery(account).queryKey,
    (list) => list && { ...list, pages: list.pages.map((page) => ({ ...page, items: page.items.filter(isOther) })) },
  );
  queryClient.setQueryData(listCopyQuery(account).queryKey, (copy) => copy?.filter(isOther));
  queryClient.removeQueries({ queryKey: sessionKey(id) });
  void localCopies(account.id).removeSession(id);
  void invalidateList(queryClient);
}
