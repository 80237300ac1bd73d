import { Directory, File, Paths } from 'expo-file-system';
import type { FileStore } from './file-store-types.ts';

const PARTIAL = '.partial';

export const storedFile = (folder: string, name: string) => new File(Paths.document, folder, name);

export function openFileStore(folder: string): FileStore {
  const directory = new Directory(Paths.document, folder);
  return {
    async list() {
      const entries = directory.exists ? directory.list() : [];
      return entries.map((entry) => entry.name).filter((name) => !name.endsWith(PARTIAL));
    },
    async read(name) {
      const file = storedFile(folder, name);
      return file.exists ? file.bytes() : undefined;
    },
    async write(name, bytes) {
      directory.create({ intermediates: true, idempotent: true });
      const partial = storedFile(folder, name + PARTIAL);
      try {
        await partial.write(bytes);
      } catch (error) {
        if (partial.exists) partial.delete();
        throw error;
      }
      await partial.move(storedFile(folder, name), { overwrite: true });
    },
    async remove(name) {
      const file = storedFile(folder, name);
      if (file.exists) file.delete();
    },
    async clear() {
      if (directory.exists) directory.delete();
    },
  };
}
