/** One folder of files that may be large: recordings and tracks. */
export interface FileStore {
  list(): Promise<string[]>;
  read(name: string): Promise<Uint8Array<ArrayBuffer> | undefined>;
  /** The file appears whole or not at all. Rejects when storage is full. */
  write(name: string, bytes: Uint8Array): Promise<void>;
  /** A missing file is no error. */
  remove(name: string): Promise<void>;
  clear(): Promise<void>;
}

interface FileUpload {
  /** The file, by its place in a file store. It is sent as the multipart field `file`. */
  folder: string;
  name: string;
  url: string;
  headers: Record<string, string>;
  signal: AbortSignal;
  onProgress(): void;
}

/** Resolves with the answer, whatever its status, and rejects when there is none. */
export type UploadFile = (
  upload: FileUpload,
) => Promise<{ status: number; header(name: string): string | null; text: string }>;
