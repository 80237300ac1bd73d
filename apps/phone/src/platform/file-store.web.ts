import { createStore, del, get, promisifyRequest, set } from 'idb-keyval';
import type { FileStore } from './file-store-types.ts';

const files = createStore('pumpfoil', 'files');

export function openFileStore(folder: string): FileStore {
  const prefix = `${folder}/`;
  const inFolder = IDBKeyRange.bound(prefix, `${prefix}\uffff`);
  return {
    async list() {
      const keys = await files('readonly', (store) => promisifyRequest(store.getAllKeys(inFolder)));
      return keys.map((key) => String(key).slice(prefix.length));
    },
    read: (name) => get(prefix + name, files),
    // Of a view, IndexedDB would keep the whole buffer behind it.
    write: (name, bytes) => set(prefix + name, bytes.slice(), files),
    remove: (name) => del(prefix + name, files),
    clear: () => files('readwrite', (store) => promisifyRequest(store.delete(inFolder))),
  };
}
