import type { FileSource } from '@pumpfoil/core/import/source';
import { getDocumentAsync } from 'expo-document-picker';
import { File, FileMode } from 'expo-file-system';

export interface PickedFile extends FileSource {
  /** Frees what the picker holds for the file. */
  close(): void;
}

/** Of any type, since files are recognised by their content. Empty when the rider cancels. */
export async function pickFiles(): Promise<PickedFile[]> {
  const { assets } = await getDocumentAsync({ multiple: true, copyToCacheDirectory: true });
  return (assets ?? []).map(({ name, uri }) => {
    const copy = new File(uri);
    return {
      name,
      size: copy.size,
      async read(offset, length) {
        const handle = copy.open(FileMode.ReadOnly);
        try {
          handle.offset = offset;
          return await handle.readBytes(length);
        } finally {
          handle.close();
        }
      },
      close() {
        if (copy.exists) copy.delete();
      },
    };
  });
}
