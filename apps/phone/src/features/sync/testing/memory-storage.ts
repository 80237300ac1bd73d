import type { WatchInbox } from '../../../../modules/watch-link/watch-link.ts';
import type { FileStore } from '../../../platform/file-store-types.ts';
import type { EntryIndex } from '../outbox.ts';
import type { Entry } from '../queued-file.ts';

/** Is called before each change, and throws to refuse it. */
export type Guard = (change: 'write' | 'remove') => void;

export function memoryFiles(files = new Map<string, Uint8Array<ArrayBuffer>>(), guard: Guard = () => {}): FileStore {
  return {
    list: async () => [...files.keys()],
    read: async (name) => files.get(name),
    async write(name, bytes) {
      guard('write');
      files.set(name, bytes.slice());
    },
    async remove(name) {
      guard('remove');
      files.delete(name);
    },
    clear: async () => files.clear(),
  };
}

export function memoryIndex(entries = new Map<string, Entry>(), guard: Guard = () => {}): EntryIndex {
  return {
    get: (name) => entries.get(name),
    set(name, entry) {
      guard('write');
      entries.set(name, entry);
    },
    remove(name) {
      guard('remove');
      entries.delete(name);
    },
  };
}

/** The folder that the watch link fills. `deliver` is the watch. */
export function memoryInbox() {
  const files = new Map<string, Uint8Array<ArrayBuffer>>();
  const listeners = new Set<() => void>();
  let delivered = 0;
  const inbox: WatchInbox = {
    list: async () => [...files.keys()],
    read: async (name) => files.get(name) ?? Promise.reject(new Error(`${name} is gone.`)),
    remove: async (name) => void files.delete(name),
    onFile(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
  function deliver(bytes: Uint8Array) {
    files.set(`transfer-${delivered++}`, bytes.slice());
    for (const listener of listeners) listener();
  }
  return { ...inbox, files, deliver };
}
