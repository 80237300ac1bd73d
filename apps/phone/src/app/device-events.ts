import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { connectivity, watchConnectivity } from '../platform/connectivity';

/** Has queries refetch when the server is back within reach and when the app returns to the foreground. */
export function useDeviceEvents(): void {
  useEffect(() => {
    onlineManager.setEventListener(() => undefined);
    const stopOnline = connectivity.subscribe(() => onlineManager.setOnline(connectivity.isOnline()));
    const stopWatching = watchConnectivity();
    const foreground = AppState.addEventListener('change', (state) => focusManager.setFocused(state === 'active'));
    return () => {
      stopOnline();
      stopWatching();
      foreground.remove();
    };
  }, []);
}
