export const FILE_ERROR_CODES = [
  'file_empty',
  'file_unknown_format',
  'file_newer_version',
  'file_damaged',
  'file_too_large',
  'file_too_long',
  'file_no_activity',
  'file_no_positions',
  'file_no_times',
] as const;
export type FileErrorCode = (typeof FILE_ERROR_CODES)[number];

/** A file that can never become a session. The message names the cause; the app translates the code. */
export class FileError extends Error {
  readonly code: FileErrorCode;

  constructor(code: FileErrorCode, message: string) {
    super(message);
    this.name = 'FileError';
    this.code = code;
  }
}
