import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { SharedFile } from './share-file-types.ts';

/** Opens the system's share sheet, from which the file can also be saved. */
export async function shareFile({ name, mimeType, content }: SharedFile): Promise<void> {
  // The receiving app may read a file after the sheet has closed, so each one stays until the next is shared.
  const folder = new Directory(Paths.cache, 'shared');
  if (folder.exists) folder.delete();
  folder.create();

  const file = new File(folder, name);
  file.create();
  if (content instanceof Uint8Array) await file.write(content);
  else await content.body?.pipeTo(file.writableStream());
  await shareAsync(file.uri, { mimeType });
}
