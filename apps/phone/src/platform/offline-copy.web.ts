import { useEffect } from 'react';
import { useOnline } from './connectivity';

/** The copy is a download of megabytes, which must not compete with the first screen or the map's code. */
const START_AFTER_MS = 3000;

export function useOfflineCopy(): void {
  const online = useOnline();
  useEffect(() => {
    // Browsers offer no service workers on plain HTTP, except on loopback.
    if (!online || !('serviceWorker' in navigator)) return;
    // The app works without the copy, and the next launch or reconnection tries again.
    const register = () =>
      navigator.serviceWorker.register(`${process.env.EXPO_BASE_URL}/service-worker.js`).catch(() => {});
    const timer = setTimeout(register, START_AFTER_MS);
    return () => clearTimeout(timer);
  }, [online]);
}
