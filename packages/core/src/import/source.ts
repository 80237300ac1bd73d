/** A file that is read in pieces, since an archive may be far larger than memory. */
export interface FileSource {
  name: string;
  size: number;
  /** Is never asked for bytes past the end. */
  read(offset: number, length: number): Promise<Uint8Array>;
}

export const bytesSource = (name: string, bytes: Uint8Array): FileSource => ({
  name,
  size: bytes.length,
  read: async (offset, length) => bytes.subarray(offset, offset + length),
});

export const viewOf = (bytes: Uint8Array): DataView => new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
