import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { FileError, tooLarge } from '../../recording/file-error.ts';
import { MAX_RECORDING_BYTES } from '../../recording/recording.ts';
import { type FileSource, viewOf } from '../source.ts';

// fflate reads a zip either whole or front to back. Going by the directory at its end instead leaves gigabytes of
// photos unread, and tells an entry's size before it is unpacked. Offsets are those of PKWARE's APPNOTE, section 4.3.

export interface ZipEntry {
  path: string;
  method: number;
  isEncrypted: boolean;
  checksum: number;
  size: number;
  packedSize: number;
  headerOffset: number;
}

const END = { signature: 0x06054b50, bytes: 22, maxCommentBytes: 0xffff };
const ZIP64_LOCATOR = { signature: 0x07064b50, bytes: 20 };
const ZIP64_END_BYTES = 56;
const ZIP64_EXTRA_ID = 1;
/** Stands in a 32-bit field whose value is in the entry's Zip64 extra field. */
const SEE_ZIP64 = 0xffffffff;
const DIRECTORY_ENTRY = { signature: 0x02014b50, bytes: 46 };
const LOCAL_HEADER_BYTES = 30;
const ENCRYPTED_FLAG = 1;

const damaged = () => new FileError('file_damaged', 'The archive is damaged or cut off. Download it again.');
const getUint64 = (view: DataView, at: number) => view.getUint32(at, true) + view.getUint32(at + 4, true) * 2 ** 32;

async function readPart(zip: FileSource, offset: number, length: number): Promise<Uint8Array> {
  if (offset + length > zip.size) throw damaged();
  return zip.read(offset, length);
}

async function locateDirectory(zip: FileSource): Promise<{ offset: number; length: number }> {
  const tailBytes = Math.min(zip.size, ZIP64_LOCATOR.bytes + END.bytes + END.maxCommentBytes);
  const tail = viewOf(await zip.read(zip.size - tailBytes, tailBytes));
  let end = tail.byteLength - END.bytes;
  while (end >= 0 && tail.getUint32(end, true) !== END.signature) end--;
  if (end < 0) throw damaged();
  const locator = end - ZIP64_LOCATOR.bytes;
  if (locator < 0 || tail.getUint32(locator, true) !== ZIP64_LOCATOR.signature) {
    return { offset: tail.getUint32(end + 16, true), length: tail.getUint32(end + 12, true) };
  }
  const end64 = viewOf(await readPart(zip, getUint64(tail, locator + 8), ZIP64_END_BYTES));
  return { offset: getUint64(end64, 48), length: getUint64(end64, 40) };
}

function zip64Values(extra: DataView): number[] {
  for (let at = 0; at + 4 <= extra.byteLength; at += 4 + extra.getUint16(at + 2, true)) {
    if (extra.getUint16(at, true) !== ZIP64_EXTRA_ID) continue;
    return [at + 4, at + 12, at + 20].filter((i) => i + 8 <= extra.byteLength).map((i) => getUint64(extra, i));
  }
  return [];
}

/** Lists the entries one by one, each with the shares of the list that lie before and up to it. */
export async function* zipEntries(zip: FileSource): AsyncGenerator<{ entry: ZipEntry; from: number; to: number }> {
  const { offset, length } = await locateDirectory(zip);
  if (offset + length > zip.size) throw damaged();
  if (length > MAX_RECORDING_BYTES) throw tooLarge("The archive's list of files");
  const directory = await zip.read(offset, length);
  const view = viewOf(directory);
  for (let at = 0; at < length; ) {
    const pathStart = at + DIRECTORY_ENTRY.bytes;
    if (pathStart > length || view.getUint32(at, true) !== DIRECTORY_ENTRY.signature) throw damaged();
    const pathEnd = pathStart + view.getUint16(at + 28, true);
    const extraEnd = pathEnd + view.getUint16(at + 30, true);
    const next = extraEnd + view.getUint16(at + 32, true);
    if (next > length) throw damaged();
    const wide = zip64Values(viewOf(directory.subarray(pathEnd, extraEnd)));
    const [size, packedSize, headerOffset] = [24, 20, 42]
      .map((field) => view.getUint32(at + field, true))
      .map((value) => (value === SEE_ZIP64 ? (wide.shift() ?? value) : value));
    const entry = {
      path: legacyHookDecode(directory.subarray(pathStart, pathEnd)),
      method: view.getUint16(at + 10, true),
      isEncrypted: (view.getUint16(at + 8, true) & ENCRYPTED_FLAG) !== 0,
      checksum: view.getInt32(at + 16, true),
      size,
      packedSize,
      headerOffset,
    };
    yield { entry, from: at / length, to: next / length };
    at = next;
  }
}

/** An entry's bytes as they lie in the archive. */
export async function packedSource(zip: FileSource, entry: ZipEntry, name: string): Promise<FileSource> {
  const header = viewOf(await readPart(zip, entry.headerOffset, LOCAL_HEADER_BYTES));
  const start = entry.headerOffset + LOCAL_HEADER_BYTES + header.getUint16(26, true) + header.getUint16(28, true);
  if (start + entry.packedSize > zip.size) throw damaged();
  return { name, size: entry.packedSize, read: (offset, length) => zip.read(start + offset, length) };
}
