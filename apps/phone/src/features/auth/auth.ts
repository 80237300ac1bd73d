import { type SignedIn, signOut } from '@pumpfoil/core/api/auth';
import { idSchema } from '@pumpfoil/core/api/endpoint';
import { type User, userSchema } from '@pumpfoil/core/api/user';
import type { QueryClient } from '@tanstack/react-query';
import { type ApiClient, createApiClient } from '../../api/client.ts';
import { createQueryClient } from '../../api/query-client.ts';
import { serverUrl } from '../../api/server-url';
import { connectivity } from '../../platform/connectivity';
import { secureToken } from '../../platform/secure-token';
import { accountStorage, deviceStorage, type Storage } from '../../platform/storage';

/** One sign-in of one rider. Nothing that is reached through it is shared with another rider. */
export interface Account {
  id: string;
  /** Carries this sign-in's token, and refuses to call once the sign-in has ended. */
  api: ApiClient;
  storage: Storage;
  queryClient: QueryClient;
  rider(): User;
  /** Takes what the server last said of the rider. */
  saveRider(rider: User): void;
  /** Leads to Sign-in at once. The rider's storage and files stay for their return. */
  signOut(): void;
}

const storedAccountId = deviceStorage.item('account', idSchema);
const storedRider = (accountId: string) => accountStorage(accountId).item('rider', userSchema);

const listeners = new Set<() => void>();
let current: Account | undefined;
let restored = false;

function announce(): void {
  for (const listener of listeners) listener();
}

function openAccount(signedIn: SignedIn): Account {
  let token: string | null = signedIn.token;
  let rider = signedIn.user;
  // A later sign-in, perhaps in another tab, may have stored its own token since.
  const ownsStoredToken = () => secureToken.get() === token;

  function renew(renewed: string): void {
    if (token === null) return;
    if (ownsStoredToken()) secureToken.set(renewed);
    token = renewed;
  }

  function expire(): void {
    if (ownsStoredToken()) {
      storedAccountId.remove();
      secureToken.remove();
    }
    token = null;
    if (current === account) current = undefined;
    announce();
  }

  const storage = accountStorage(rider.id);
  const account: Account = {
    id: rider.id,
    api: createApiClient({ baseUrl: serverUrl, credentials: { token: () => token, renew, expire }, connectivity }),
    storage,
    queryClient: createQueryClient(storage),
    rider: () => rider,
    saveRider(saved) {
      rider = saved;
      announce();
      storedRider(rider.id).set(rider);
    },
    signOut() {
      // Offline, the server cannot be told, and the forgotten token runs out by itself.
      account.api.call(signOut).catch(() => {});
      expire();
    },
  };
  return account;
}

function restore(): Account | undefined {
  // The keychain outlives an uninstall and the storage does not, so a fresh install starts signed out.
  const accountId = storedAccountId.get();
  const user = accountId ? storedRider(accountId).get() : undefined;
  const token = user && secureToken.get();
  return user && token ? openAccount({ token, user }) : undefined;
}

/** Who is signed in. It lives outside React, for work that goes on in the background. */
export const auth = {
  current(): Account | undefined {
    if (!restored) current = restore();
    restored = true;
    return current;
  },

  signIn({ token, user }: SignedIn): Account {
    const previous = auth.current();
    if (previous?.id !== user.id) previous?.signOut();
    storedRider(user.id).set(user);
    secureToken.set(token);
    storedAccountId.set(user.id);
    const account = openAccount({ token, user });
    current = account;
    announce();
    return account;
  },

  /** Hears of each change of account, and of the rider's details. */
  subscribe(listener: () => void): () => void {
    listeners.add(listener);
    return () => listeners.delete(listener);
  },
};
