import { isSessionFile } from '../recording/session-file.ts';
import { isFit } from './fit/messages.ts';
import { rootElementOf } from './xml/elements.ts';

export type Format = 'pfs' | 'fit' | 'gpx' | 'tcx' | 'gzip' | 'zip';

/** Enough for an XML file's declaration and opening comments. */
export const HEAD_BYTES = 16 * 1024;

const XML_ROOTS = new Map<string | undefined, Format>([
  ['gpx', 'gpx'],
  ['trainingcenterdatabase', 'tcx'],
]);

const startsWith = (head: Uint8Array, ...magic: number[]) => magic.every((byte, i) => head[i] === byte);

/** Tells a file's format from its first bytes, whatever its name says. */
export function formatOf(head: Uint8Array): Format | undefined {
  if (isSessionFile(head)) return 'pfs';
  if (isFit(head)) return 'fit';
  if (startsWith(head, 0x1f, 0x8b)) return 'gzip';
  if (startsWith(head, 0x50, 0x4b, 3, 4) || startsWith(head, 0x50, 0x4b, 5, 6)) return 'zip';
  return XML_ROOTS.get(rootElementOf(head));
}
