import { type Account, AccountProvider, useRiderRefresh } from '../features/auth/account';
import { useConfig } from '../features/config/use-config';
import { ImportProvider } from '../features/import/import-provider';
import { RulesProvider } from '../features/moderation/rules-gate';
import { SyncProvider } from '../features/sync/sync-provider';
import { PreloadMap } from '../map/engine';
import { useOfflineCopy } from '../platform/offline-copy';
import { Navigation, Screens } from './navigation';

/** Everything that exists while a rider is signed in. It is mounted anew for each account. */
export function SignedIn({ account }: { account: Account }) {
  return (
    <AccountProvider account={account}>
      <LaunchRequests />
      <PreloadMap />
      <Navigation>
        <SyncProvider>
          <ImportProvider>
            <RulesProvider>
              <Screens />
            </RulesProvider>
          </ImportProvider>
        </SyncProvider>
      </Navigation>
    </AccountProvider>
  );
}

function LaunchRequests() {
  useRiderRefresh();
  useConfig();
  useOfflineCopy();
  return null;
}
