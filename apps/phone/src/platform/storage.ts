import { useSyncExternalStore } from 'react';
import { createMMKV } from 'react-native-mmkv';
import { createStorage, type Storage, type StoredItem } from './stored-item.ts';

export type { Storage };

const opened = new Map<string, Storage>();

/** One instance per id, since listeners hear only of the changes made through their own. */
function open(id: string): Storage {
  const storage = opened.get(id) ?? createStorage(createMMKV({ id }));
  opened.set(id, storage);
  return storage;
}

/** What holds for this device, whoever is signed in. */
export const deviceStorage = open('device');

/** What belongs to one rider. It outlives a sign-out, and the next rider never sees it. */
export const accountStorage = (accountId: string): Storage => open(`account-${accountId}`);

/** The item's value, kept current. Make the item once, outside the render or in `useMemo`. */
export const useStored = <T>(item: StoredItem<T>): T | undefined => useSyncExternalStore(item.subscribe, item.get);
