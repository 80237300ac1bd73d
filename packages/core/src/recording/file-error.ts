import { MAX_RECORDING_BYTES, MAX_RECORDING_MS } from './recording.ts';

export const FILE_ERROR_CODES = [
  'file_empty',
  'file_unknown_format',
  'file_newer_version',
  'file_damaged',
  'file_encrypted',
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

export const emptyFile = (): FileError => new FileError('file_empty', 'The file is empty.');

export const tooLarge = (subject = 'The file'): FileError =>
  new FileError('file_too_large', `${subject} is larger than ${MAX_RECORDING_BYTES / 2 ** 20} MB.`);

export const tooLong = (): FileError =>
  new FileError('file_too_long', `The recording is longer than ${MAX_RECORDING_MS / 3_600_000} hours.`);
