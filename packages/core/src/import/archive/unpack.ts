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
/** Deflate expands a thousandfold at most, so one slice gives 4 MB at worst. */
const SLICE_BYTES = 4 * 1024;
const GZIP_TRAILER_BYTES = 8;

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
      try {
        decompressor.push(piece.subarray(at, at + SLICE_BYTES), offset + at + SLICE_BYTES >= packed.size);
      } catch {
        throw damaged();
      }
      await onUnpacked(size - sizeBefore);
    }
  }
  return { parts, size, checksum };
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

export async function gunzip(packed: FileSource, onUnpacked: OnUnpacked): Promise<Uint8Array> {
  if (packed.size < GZIP_TRAILER_BYTES) throw damaged();
  const unpacked = await unpack(packed, (onData) => new Gunzip(onData), MAX_RECORDING_BYTES, onUnpacked);
  if (unpacked.size > MAX_RECORDING_BYTES) throw unpacksTooLarge();
  const trailer = viewOf(await packed.read(packed.size - GZIP_TRAILER_BYTES, GZIP_TRAILER_BYTES));
  if (trailer.getInt32(0, true) !== unpacked.checksum) throw damaged();
  return joined(unpacked);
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
