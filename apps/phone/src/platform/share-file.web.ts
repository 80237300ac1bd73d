import type { SharedFile } from './share-file-types.ts';

/** A browser reads the address some time after the click, and never says when. */
const KEEP_ADDRESS_MS = 60_000;

/** Saves the file to the browser's downloads. */
export async function shareFile({ name, mimeType, content }: SharedFile): Promise<void> {
  const blob = new Blob([content instanceof Uint8Array ? content : await content.blob()], { type: mimeType });
  const link = Object.assign(document.createElement('a'), { href: URL.createObjectURL(blob), download: name });
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), KEEP_ADDRESS_MS);
}
