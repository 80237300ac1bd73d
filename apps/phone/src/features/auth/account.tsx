import { getMe, type User } from '@pumpfoil/core/api/user';
import { QueryClientProvider, useQuery } from '@tanstack/react-query';
import { createContext, type ReactNode, use, useMemo, useSyncExternalStore } from 'react';
import { createFormat, type Format } from '../../i18n/format.ts';
import { type Account, auth } from './auth';

export type { Account };

const AccountContext = createContext<Account | null>(null);

export function AccountProvider({ account, children }: { account: Account; children: ReactNode }) {
  return (
    <AccountContext value={account}>
      <QueryClientProvider client={account.queryClient}>{children}</QueryClientProvider>
    </AccountContext>
  );
}

export function useAccount(): Account {
  const account = use(AccountContext);
  if (!account) throw new Error('This component needs a signed-in rider.');
  return account;
}

export const useRider = (): User => useSyncExternalStore(auth.subscribe, useAccount().rider);

export function useFormat(): Format {
  const { units } = useRider();
  return useMemo(() => createFormat(units), [units]);
}

/** Picks up what changed elsewhere, such as the units on another device or a new badge. */
export function useRiderRefresh(): void {
  const { api, saveRider } = useAccount();
  useQuery({
    queryKey: ['rider'],
    queryFn: async ({ signal }) => {
      const rider = await api.call(getMe, { signal });
      saveRider(rider);
      return rider;
    },
  });
}
