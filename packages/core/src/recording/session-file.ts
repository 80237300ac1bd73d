import CRC32 from 'crc-32';
import { strFromU8, strToU8 } from 'fflate';
import { emptyFile, FileError, tooLarge, tooLong } from './file-error.ts';
import {
  type AccelBlock,
  type Header,
  headerSchema,
  MAX_RECORDING_BYTES,
  MAX_RECORDING_MS,
  type Recording,
} from './recording.ts';

// The layout is in docs/session-file.md. Samples are copied as they are: every platform we run on is little-endian.
const FAMILY = 'PFS';
const MAGIC = `${FAMILY}1`;
const WORD_BYTES = 4;
const HEADER_OFFSET = 8;
const BLOCK_HEAD_BYTES = 8;
const SAMPLE_BYTES = 6;
const CHECKSUM_SLICE_BYTES = 5000;
/** Five a second for the longest recording. Each costs far more memory than its 8 bytes in the file. */
const MAX_BLOCKS = MAX_RECORDING_MS / 200;

const damaged = (why: string) => new FileError('file_damaged', `The session file is damaged: ${why}.`);
const magicOf = (bytes: Uint8Array) => String.fromCharCode(...bytes.subarray(0, MAGIC.length));

/** Of all but the last word. In one long call the engine never settles on fast code for it, and takes twice the time. */
function checksum(bytes: Uint8Array): number {
  const body = bytes.subarray(0, -WORD_BYTES);
  let crc = 0;
  for (let at = 0; at < body.length; at += CHECKSUM_SLICE_BYTES) {
    crc = CRC32.buf(body.subarray(at, at + CHECKSUM_SLICE_BYTES), crc);
  }
  return crc >>> 0;
}

export const isSessionFile = (bytes: Uint8Array): boolean => magicOf(bytes).startsWith(FAMILY);

export function encodeSessionFile({ accel, ...header }: Recording): Uint8Array<ArrayBuffer> {
  const json = strToU8(JSON.stringify(header));
  const blockBytes = accel.reduce((sum, block) => sum + BLOCK_HEAD_BYTES + block.samplesMg.byteLength, 0);
  const bytes = new Uint8Array(HEADER_OFFSET + json.length + WORD_BYTES + blockBytes + WORD_BYTES);
  const view = new DataView(bytes.buffer);
  bytes.set(strToU8(MAGIC));
  view.setUint32(MAGIC.length, json.length, true);
  bytes.set(json, HEADER_OFFSET);
  let at = HEADER_OFFSET + json.length;
  view.setUint32(at, accel.length, true);
  at += WORD_BYTES;
  for (const { tStart, rateHz, samplesMg } of accel) {
    view.setUint32(at, tStart, true);
    view.setUint16(at + 4, rateHz, true);
    view.setUint16(at + 6, samplesMg.length / 3, true);
    bytes.set(new Uint8Array(samplesMg.buffer, samplesMg.byteOffset, samplesMg.byteLength), at + BLOCK_HEAD_BYTES);
    at += BLOCK_HEAD_BYTES + samplesMg.byteLength;
  }
  view.setUint32(at, checksum(bytes), true);
  return bytes;
}

/** Throws a `FileError` for anything but a whole session file within the limits. */
export function decodeSessionFile(bytes: Uint8Array): Recording {
  if (bytes.length === 0) throw emptyFile();
  if (bytes.length > MAX_RECORDING_BYTES) throw tooLarge();
  if (!isSessionFile(bytes)) throw new FileError('file_unknown_format', 'The file is not a session file (.pfs).');
  if (bytes.length < HEADER_OFFSET + 2 * WORD_BYTES) throw damaged('it is cut off');
  if (magicOf(bytes) !== MAGIC) {
    throw new FileError('file_newer_version', 'The session file is from a newer version. Update to open it.');
  }
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length - WORD_BYTES);
  const stored = new DataView(bytes.buffer, bytes.byteOffset + view.byteLength).getUint32(0, true);
  if (stored !== checksum(bytes)) throw damaged('its checksum does not match, so it is cut off or altered');
  const headerEnd = HEADER_OFFSET + view.getUint32(MAGIC.length, true);
  if (headerEnd + WORD_BYTES > view.byteLength) throw damaged('its header is cut off');
  return { ...readHeader(bytes.subarray(HEADER_OFFSET, headerEnd)), accel: readBlocks(view, headerEnd) };
}

function readHeader(json: Uint8Array): Header {
  let parsed: unknown;
  try {
    parsed = JSON.parse(strFromU8(json));
  } catch {
    throw damaged('its header is not JSON');
  }
  const { data: header, error } = headerSchema.safeParse(parsed);
  if (error) throw damaged(`its header has no valid "${error.issues[0].path.join('.')}"`);
  const durationMs = Date.parse(header.endedAt) - Date.parse(header.startedAt);
  if (durationMs < 0) throw damaged('it ends before it starts');
  if (durationMs > MAX_RECORDING_MS) throw tooLong();
  return header;
}

/** The blocks share one copy of the bytes, in which their samples are aligned. */
function readBlocks(file: DataView, offset: number): AccelBlock[] {
  const count = file.getUint32(offset, true);
  const view = new DataView(
    file.buffer.slice(file.byteOffset + offset + WORD_BYTES, file.byteOffset + file.byteLength),
  );
  if (count * BLOCK_HEAD_BYTES > view.byteLength) throw damaged('its acceleration is cut off');
  if (count > MAX_BLOCKS)
    throw new FileError('file_too_large', 'The session file has too many blocks of acceleration.');
  const blocks: AccelBlock[] = [];
  let at = 0;
  while (blocks.length < count) {
    const start = at + BLOCK_HEAD_BYTES;
    const sampleCount = start > view.byteLength ? 0 : view.getUint16(at + 6, true);
    const end = start + sampleCount * SAMPLE_BYTES;
    if (end > view.byteLength) throw damaged('its acceleration is cut off');
    const rateHz = view.getUint16(at + 4, true);
    if (rateHz === 0) throw damaged('a block of acceleration has no rate');
    blocks.push({
      tStart: view.getUint32(at, true),
      rateHz,
      samplesMg: new Int16Array(view.buffer, start, 3 * sampleCount),
    });
    at = end;
  }
  if (at !== view.byteLength) throw damaged('it has bytes after its last block');
  return blocks;
}
