import type { MMKV } from 'react-native-mmkv';
import type { z } from 'zod';

export interface StoredItem<T> {
  /** Undefined when nothing valid is stored. The same object until the item changes. */
  get(): T | undefined;
  /** Throws when the storage is full. */
  set(value: T): void;
  remove(): void;
  subscribe(listener: () => void): () => void;
}

/** Small values, read and written at once. Recordings and tracks belong in the file store. */
export interface Storage {
  item<T>(key: string, schema: z.ZodType<T>): StoredItem<T>;
  clear(): void;
}

type Backend = Pick<MMKV, 'getString' | 'set' | 'remove' | 'clearAll' | 'addOnValueChangedListener'>;

export const createStorage = (backend: Backend): Storage => ({
  item: (key, schema) => createItem(backend, key, schema),
  clear: () => backend.clearAll(),
});

function createItem<T>(backend: Backend, key: string, schema: z.ZodType<T>): StoredItem<T> {
  let last: { json?: string; value?: T } = {};
  return {
    get() {
      const json = backend.getString(key);
      if (json !== last.json) last = { json, value: json ? parse(json, schema) : undefined };
      return last.value;
    },
    set: (value) => backend.set(key, JSON.stringify(value)),
    remove: () => void backend.remove(key),
    subscribe(listener) {
      // In browsers, MMKV's `clearAll` reports each key with the storage's id in front.
      const subscription = backend.addOnValueChangedListener((changed) => changed.endsWith(key) && listener());
      return () => subscription.remove();
    },
  };
}

function parse<T>(json: string, schema: z.ZodType<T>): T | undefined {
  try {
    return schema.parse(JSON.parse(json));
  } catch {
    return undefined;
  }
}
