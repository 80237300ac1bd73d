import { strFromU8 } from 'fflate';

export interface FieldLayout {
  offset: number;
  size: number;
  /** Unset for a developer field, whose type is in a message of its own. */
  baseType?: number;
}

export interface MessageLayout {
  /** The global message number. */
  type: number;
  littleEndian: boolean;
  fields: Map<number, FieldLayout>;
  size: number;
}

export const TIMESTAMP_FIELD = 253;
const FIT_EPOCH = Date.UTC(1989, 11, 31);

/** Places a developer's fields above the 256 standard ones. */
export const developerFieldKey = (developer: number, field: number): number => ((developer + 1) << 8) | field;

interface NumberType {
  size: number;
  /** The value that stands for "not measured". */
  invalid: number;
  read(view: DataView, at: number, littleEndian: boolean): number;
}

const UINT8: NumberType = { size: 1, invalid: 0xff, read: (view, at) => view.getUint8(at) };
const BASE_TYPE_NUMBER = 0x1f;
const NUMBER_TYPES: Partial<Record<number, NumberType>> = {
  0: UINT8,
  1: { size: 1, invalid: 0x7f, read: (view, at) => view.getInt8(at) },
  2: UINT8,
  3: { size: 2, invalid: 0x7fff, read: (view, at, little) => view.getInt16(at, little) },
  4: { size: 2, invalid: 0xffff, read: (view, at, little) => view.getUint16(at, little) },
  5: { size: 4, invalid: 0x7fffffff, read: (view, at, little) => view.getInt32(at, little) },
  6: { size: 4, invalid: 0xffffffff, read: (view, at, little) => view.getUint32(at, little) },
  8: { size: 4, invalid: Number.NaN, read: (view, at, little) => view.getFloat32(at, little) },
  13: UINT8,
};

/** One data message. Fields are decoded only when asked for; most never are. */
export class FitMessage {
  /** Since FIT's epoch. */
  seconds: number | undefined;
  private readonly view: DataView;
  private readonly start: number;
  private readonly layout: MessageLayout;

  constructor(view: DataView, start: number, layout: MessageLayout) {
    this.view = view;
    this.start = start;
    this.layout = layout;
  }

  get type(): number {
    return this.layout.type;
  }

  /** In milliseconds since 1970. */
  get time(): number | undefined {
    return this.seconds === undefined ? undefined : FIT_EPOCH + this.seconds * 1000;
  }

  /** A field's value, or one of its values if it is an array. A field too short for its type has none. */
  number(key: number, index = 0): number | undefined {
    const field = this.layout.fields.get(key);
    if (field?.baseType === undefined) return undefined;
    const type = NUMBER_TYPES[field.baseType & BASE_TYPE_NUMBER];
    if (!type || (index + 1) * type.size > field.size) return undefined;
    const value = type.read(this.view, this.start + field.offset + index * type.size, this.layout.littleEndian);
    return value !== type.invalid && Number.isFinite(value) ? value : undefined;
  }

  bytes(key: number): Uint8Array {
    const { offset = 0, size = 0 } = this.layout.fields.get(key) ?? {};
    return new Uint8Array(this.view.buffer, this.view.byteOffset + this.start + offset, size);
  }

  /** Read as Latin-1, which cannot fail: only ASCII words are ever looked for. */
  text(key: number): string {
    return strFromU8(this.bytes(key), true).split('\0')[0];
  }
}
