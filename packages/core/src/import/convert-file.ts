import { tooLarge } from '../recording/file-error.ts';
import { MAX_RECORDING_BYTES } from '../recording/recording.ts';
import { decodeSessionFile, encodeSessionFile } from '../recording/session-file.ts';
import { parseFit } from './fit/fit.ts';
import { type Converted, toRecordings } from './to-recordings.ts';
import { parseGpx } from './xml/gpx.ts';
import { parseTcx } from './xml/tcx.ts';

export interface Imported extends Converted {
  /** The recording as a `.pfs`. */
  sessionFile: Uint8Array;
}

const PARSERS = { fit: parseFit, gpx: parseGpx, tcx: parseTcx };

/** Converts one unpacked file, and awaits `onSlice` with the share that is done after each slice of the work. */
export async function* convertFile(
  bytes: Uint8Array,
  format: keyof typeof PARSERS | 'pfs',
  accountId: string,
  onSlice: (share: number) => Promise<void>,
): AsyncGenerator<Imported> {
  if (format === 'pfs') return yield { recording: decodeSessionFile(bytes), sessionFile: bytes, notices: [] };
  const parsing = PARSERS[format](bytes);
  let step = parsing.next();
  for (; !step.done; step = parsing.next()) await onSlice(step.value);
  for (const converted of toRecordings(step.value, accountId)) {
    await onSlice(1);
    const sessionFile = encodeSessionFile(converted.recording);
    if (sessionFile.length > MAX_RECORDING_BYTES) throw tooLarge('The recording');
    yield { ...converted, sessionFile };
  }
}
