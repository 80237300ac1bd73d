import { getHealth } from '@pumpfoil/core/api/config';
import NetInfo from '@react-native-community/netinfo';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { ApiError } from '../api/api-error.ts';
import { publicApi } from '../api/public-api';
import { createReachability } from './reachability.ts';

// Any answer will do, even a refusal: it shows that the server is within reach.
const serverAnswers = () =>
  publicApi.call(getHealth).then(
    () => true,
    (error: unknown) => error instanceof ApiError && error.status > 0,
  );

export const connectivity = createReachability(serverAnswers);

export const useOnline = (): boolean => useSyncExternalStore(connectivity.subscribe, connectivity.isOnline);

/** Probes our server whenever the network changes or the app returns, until the returned function is called. */
export function watchConnectivity(): () => void {
  // Left alone, netinfo would poll Google.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const stopNetInfo = NetInfo.addEventListener(() => connectivity.check());
  const foreground = AppState.addEventListener('change', (state) => state === 'active' && connectivity.check());
  return () => {
    stopNetInfo();
    foreground.remove();
  };
}
