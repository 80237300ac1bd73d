import { FitEncoder } from 'fit-file-parser/encoder';

// FitEncoder writes well-formed files only, with neither developer fields nor compressed timestamps.

const TYPES = {
  enum: { id: 0, size: 1, setter: 'setUint8' },
  sint8: { id: 1, size: 1, setter: 'setInt8' },
  uint8: { id: 2, size: 1, setter: 'setUint8' },
  string: { id: 7, size: 1, setter: 'setUint8' },
  sint16: { id: 0x83, size: 2, setter: 'setInt16' },
  uint16: { id: 0x84, size: 2, setter: 'setUint16' },
  sint32: { id: 0x85, size: 4, setter: 'setInt32' },
  uint32: { id: 0x86, size: 4, setter: 'setUint32' },
  float32: { id: 0x88, size: 4, setter: 'setFloat32' },
} as const;

/** `size` cuts or pads the field, whatever its type needs. */
export type Field = [number: number, type: keyof typeof TYPES, value: number | number[] | string, size?: number];

export interface Message {
  type: number;
  fields: Field[];
  developerFields?: Field[];
  /** Goes into the record's lead byte, in place of a timestamp field. */
  compressedSeconds?: number;
  bigEndian?: boolean;
}

function fieldBytes([, type, value, size]: Field, bigEndian = false): number[] {
  const values = typeof value === 'string' ? [...FitEncoder.string(value)] : [value].flat();
  const { size: width, setter } = TYPES[type];
  const view = new DataView(new ArrayBuffer(values.length * width));
  for (const [i, item] of values.entries()) view[setter](i * width, item, !bigEndian);
  const bytes = new Uint8Array(view.buffer);
  return Array.from({ length: size ?? bytes.length }, (_, i) => bytes[i] ?? 0);
}

function definitionBytes({ type, fields, developerFields, bigEndian }: Message): number[] {
  const list = (of: Field[], third: (field: Field) => number) => [
    of.length,
    ...of.flatMap((field) => [field[0], fieldBytes(field).length, third(field)]),
  ];
  return [
    ...[developerFields ? 0x60 : 0x40, 0, bigEndian ? 1 : 0, ...fieldBytes([0, 'uint16', type], bigEndian)],
    ...list(fields, ([, fieldType]) => TYPES[fieldType].id),
    ...(developerFields ? list(developerFields, () => 0) : []),
  ];
}

export function writeFit(messages: Message[]): Uint8Array {
  let lastDefinition = '';
  const data = messages.flatMap((message) => {
    const { fields, developerFields = [], compressedSeconds, bigEndian } = message;
    const definition = definitionBytes(message);
    const isNew = definition.join() !== lastDefinition;
    lastDefinition = definition.join();
    return [
      ...(isNew ? definition : []),
      compressedSeconds === undefined ? 0 : 0x80 | (compressedSeconds % 32),
      ...[...fields, ...developerFields].flatMap((field) => fieldBytes(field, bigEndian)),
    ];
  });
  const header = [12, 0x20, 0, 0, ...fieldBytes([0, 'uint32', data.length]), ...fieldBytes([0, 'string', '.FIT', 4])];
  const file = header.concat(data);
  return Uint8Array.from(file.concat(fieldBytes([0, 'uint16', FitEncoder.calculateCRC(file)])));
}
