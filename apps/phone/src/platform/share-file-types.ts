export interface SharedFile {
  name: string;
  mimeType: string;
  /** A response is read as it arrives, so it may be large. */
  content: Uint8Array<ArrayBuffer> | Response;
}
