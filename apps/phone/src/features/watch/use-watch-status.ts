import { useSyncExternalStore } from 'react';
import { watchLink } from '../../../modules/watch-link';

export const useWatchStatus = () => useSyncExternalStore(watchLink.onStatus, watchLink.status);
