import { type ReactNode, useEffect } from 'react';
import { useAccount } from '../auth/account';
import { prepareAnalyser } from '../sessions/preview/analyser';
import { useSessionUpkeep } from '../sessions/use-session-upkeep';
import { syncOf } from './account-sync';
import { allowBackgroundUploads } from './background-upload';

/** Keeps sessions moving between watch, phone and server while a rider is signed in. */
export function SyncProvider({ children }: { children: ReactNode }) {
  const account = useAccount();
  useSessionUpkeep();
  useEffect(() => {
    allowBackgroundUploads();
    prepareAnalyser();
    return syncOf(account).hold();
  }, [account]);
  return children;
}
