import CRC32 from 'crc-32';
import { type FlateStreamHandler, Gunzip, Inflate } from 'fflate';
import { FileError, tooLarge } from '../../recording/file-error.ts';
import { MAX_RECORDING_BYTES } from '../../recording/recording.ts';
import { HEAD_BYTES } from '../format.ts';
import { type FileSource, viewOf } from '../source.ts';
import type { ZipEntry } from './zip.ts';

/** Is awaited after each slice of work, with the number of bytes that the slice gave. */
export type OnUnpacked = (bytes: number) => Promise<void>;

interface Decompressor {
  push(packed: Uint8Array, isLast: boolean): void;
}
type Method = (onData: FlateStreamHandler) => Decompressor;

const READ_BYTES = 64 * 1024;
/** Deflate expands a thousandfold at most, so one slice gives 2 MB at worst. */
const SLICE_BYTES = 2 * 1024;
const GZIP_TRAILER_BYTES = 8;
/** How much better than its start the whole of a file may pack. */
const MAX_RATIO_DRIFT = 4;

const GZIP: Method = (onData) => new Gunzip(onData);
export const STORED = 0;
const ZIP_METHODS: Partial<Record<number, Method>> = {
  [STORED]: (onData) => ({ push: (bytes, isLast) => onData(new Uint8Array(bytes), isLast) }),
  8: (onData) => new Inflate(onData),
};

const damaged = () => new FileError('file_damaged', 'The packed file is damaged or cut off.');
const unpacksTooLarge = () => tooLarge('Unpacked, the file');

/** Unpacks slice by slice, and stops early once it has more than `enough` bytes. */
async function unpack(packed: FileSource, method: Method, enough: number, onUnpacked: OnUnpacked) {
  const parts: Uint8Array[] = [];
  let size = 0;
  let packedSize = 0;
  let checksum = 0;
  const decompressor = method((part) => {
    parts.push(part);
    size += part.length;
    checksum = CRC32.buf(part, checksum);
  });
  for (let offset = 0; offset < packed.size && size <= enough; offset += READ_BYTES) {
    const piece = await packed.read(offset, Math.min(READ_BYTES, packed.size - offset));
    for (let at = 0; at < piece.length && size <= enough; at += SLICE_BYTES) {
      const sizeBefore = size;
      const slice = piece.subarray(at, at + SLICE_BYTES);
      packedSize += slice.length;
      try {
        decompressor.push(slice, packedSize === packed.size);
      } catch {
        throw damaged();
      }
      await onUnpacked(size - sizeBefore);
    }
  }
  return { parts, size, packedSize, checksum };
}

function joined({ parts, size }: { parts: Uint8Array[]; size: number }): Uint8Array {
  const bytes = new Uint8Array(size);
  let at = 0;
  for (const part of parts) {
    bytes.set(part, at);
    at += part.length;
  }
  return bytes;
}

/** A gzip that is cut off ends in noise where its size should be, so the size is held against how its start unpacks. */
async function couldUnpackTo(size: number, packed: FileSource, onUnpacked: OnUnpacked): Promise<boolean> {
  const head = await unpack(packed, GZIP, HEAD_BYTES, onUnpacked);
  return size <= (head.size / head.packedSize) * packed.size * MAX_RATIO_DRIFT;
}

export async function gunzip(packed: FileSource, onUnpacked: OnUnpacked): Promise<Uint8Array> {
  if (packed.size < GZIP_TRAILER_BYTES) throw damaged();
  const trailer = viewOf(await packed.read(packed.size - GZIP_TRAILER_BYTES, GZIP_TRAILER_BYTES));
  const declaredSize = trailer.getUint32(4, true);
  if (declaredSize > MAX_RECORDING_BYTES && (await couldUnpackTo(declaredSize, packed, onUnpacked))) {
    throw unpacksTooLarge();
  }
  const unpacked = await unpack(packed, GZIP, MAX_RECORDING_BYTES, onUnpacked);
  if (unpacked.size > MAX_RECORDING_BYTES) throw unpacksTooLarge();
  const bytes = joined(unpacked);
  // The trailer speaks for the last member only, which is nearly always the whole.
  const lastMember = bytes.subarray(bytes.length - declaredSize);
  const checksum = lastMember.length === bytes.length ? unpacked.checksum : CRC32.buf(lastMember);
  if (trailer.getInt32(0, true) !== checksum) throw damaged();
  return bytes;
}

function methodOf(entry: ZipEntry): Method {
  if (entry.isEncrypted) throw new FileError('file_encrypted', 'The archive has a password. Unpack it first.');
  const method = ZIP_METHODS[entry.method];
  if (!method) throw new FileError('file_unknown_format', 'The archive uses a rare compression. Unpack it first.');
  return method;
}

/** Just enough of an entry to tell its format. */
export async function unzipHead(packed: FileSource, entry: ZipEntry, onUnpacked: OnUnpacked): Promise<Uint8Array> {
  return joined(await unpack(packed, methodOf(entry), HEAD_BYTES, onUnpacked)).subarray(0, HEAD_BYTES);
}

export async function unzip(packed: FileSource, entry: ZipEntry, onUnpacked: OnUnpacked): Promise<Uint8Array> {
  if (entry.size > MAX_RECORDING_BYTES) throw unpacksTooLarge();
  const unpacked = await unpack(packed, methodOf(entry), entry.size, onUnpacked);
  if (unpacked.size !== entry.size || unpacked.checksum !== entry.checksum) throw damaged();
  return joined(unpacked);
}
