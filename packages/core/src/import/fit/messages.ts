import type { Parsing } from '../activity.ts';
import type { ImportNotice } from '../notices.ts';
import { viewOf } from '../source.ts';
import { developerFieldKey, type FieldLayout, FitMessage, type MessageLayout, TIMESTAMP_FIELD } from './message.ts';

// FIT's framing is read here because the FIT libraries decode a file in one call, which holds up a phone for seconds,
// and give nothing of a file that is cut off.

const SIGNATURE = '.FIT';
const SIGNATURE_OFFSET = 8;
const MIN_HEADER_BYTES = 12;
const CHECKSUM_BYTES = 2;
const FIELD_DEFINITION_BYTES = 3;
const SLICE_BYTES = 16 * 1024;

// The bits of the byte that leads each record.
const COMPRESSED_TIME = 0x80;
const DEFINITION = 0x40;
const DEVELOPER_FIELDS = 0x20;
const LOCAL_TYPE = 0x0f;
const COMPRESSED_SECONDS = 0x1f;

/** CRC-16/ARC. */
const CHECKSUM_TABLE = Uint16Array.from({ length: 256 }, (_, byte) => {
  let crc = byte;
  for (let bit = 0; bit < 8; bit++) crc = (crc >>> 1) ^ (crc & 1 ? 0xa001 : 0);
  return crc;
});

function extendChecksum(crc: number, bytes: Uint8Array, from: number, to: number): number {
  for (let at = from; at < to; at++) crc = (crc >>> 8) ^ CHECKSUM_TABLE[(crc ^ bytes[at]) & 0xff];
  return crc;
}

export const isFit = (bytes: Uint8Array): boolean =>
  bytes[0] >= MIN_HEADER_BYTES &&
  String.fromCharCode(...bytes.subarray(SIGNATURE_OFFSET, MIN_HEADER_BYTES)) === SIGNATURE;

/**
 * Hands over each data message of the FIT file at `start`, as far as it can be read. Returns where the file ends,
 * since another may be chained to it, and what is wrong with it.
 */
export function* readMessages(
  bytes: Uint8Array,
  start: number,
  onMessage: (message: FitMessage) => void,
): Parsing<{ end: number; fault?: ImportNotice }> {
  const view = viewOf(bytes);
  const dataBytes = view.getUint32(start + 4, true);
  let at = start + bytes[start];
  // A watch fills in the length last, so after a crash it is still zero.
  const isFinished = dataBytes > 0 && at + dataBytes + CHECKSUM_BYTES <= bytes.length;
  const dataEnd = dataBytes > 0 ? Math.min(at + dataBytes, bytes.length) : bytes.length;
  const layouts: (MessageLayout | undefined)[] = [];
  let seconds: number | undefined;
  let checksum = 0;
  let sliceStart = start;

  while (at < dataEnd) {
    const lead = bytes[at++];
    const isCompressed = (lead & COMPRESSED_TIME) !== 0;
    if (!isCompressed && lead & DEFINITION) {
      const definition = readDefinition(bytes, at, (lead & DEVELOPER_FIELDS) !== 0);
      layouts[lead & LOCAL_TYPE] = definition.layout;
      at = definition.end;
    } else {
      const layout = layouts[isCompressed ? (lead >> 5) & 3 : lead & LOCAL_TYPE];
      if (!layout || at + layout.size > dataEnd) return { end: bytes.length, fault: 'cut_off' };
      const message = new FitMessage(view, at, layout);
      message.seconds = message.number(TIMESTAMP_FIELD);
      if (isCompressed && seconds !== undefined) message.seconds ??= seconds + ((lead - seconds) & COMPRESSED_SECONDS);
      seconds = message.seconds ?? seconds;
      onMessage(message);
      at += layout.size;
    }
    if (at - sliceStart >= SLICE_BYTES) {
      checksum = extendChecksum(checksum, bytes, sliceStart, at);
      sliceStart = at;
      yield Math.min(at / bytes.length, 1);
    }
  }

  if (!isFinished || at !== dataEnd) return { end: bytes.length, fault: 'cut_off' };
  const isIntact = extendChecksum(checksum, bytes, sliceStart, at) === view.getUint16(at, true);
  return { end: at + CHECKSUM_BYTES, fault: isIntact ? undefined : 'bad_checksum' };
}

/** A definition that is cut off ends past the last byte. */
function readDefinition(bytes: Uint8Array, start: number, hasDeveloperFields: boolean) {
  const littleEndian = bytes[start + 1] === 0;
  const [first, second] = bytes.subarray(start + 2, start + 4);
  const type = littleEndian ? first | (second << 8) : (first << 8) | second;
  const fields = new Map<number, FieldLayout>();
  let size = 0;
  let at = start + 4;
  for (const isDeveloper of hasDeveloperFields ? [false, true] : [false]) {
    for (let left = bytes[at++]; left > 0; left--, at += FIELD_DEFINITION_BYTES) {
      if (isDeveloper) fields.set(developerFieldKey(bytes[at + 2], bytes[at]), { offset: size, size: bytes[at + 1] });
      else fields.set(bytes[at], { offset: size, size: bytes[at + 1], baseType: bytes[at + 2] });
      size += bytes[at + 1];
    }
  }
  const layout: MessageLayout = { type, littleEndian, fields, size };
  return { layout, end: at };
}
