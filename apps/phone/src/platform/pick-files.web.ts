import { getDocumentAsync } from 'expo-document-picker';
import type { PickedFile } from './pick-files.ts';

export async function pickFiles(): Promise<PickedFile[]> {
  const { assets } = await getDocumentAsync({ multiple: true, base64: false });
  return (assets ?? []).flatMap(({ file, uri }): PickedFile[] => {
    if (!file) return [];
    const read = async (offset: number, length: number) =>
      new Uint8Array(await file.slice(offset, offset + length).arrayBuffer());
    return [{ name: file.name, size: file.size, read, close: () => URL.revokeObjectURL(uri) }];
  });
}
