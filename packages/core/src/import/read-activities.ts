import { emptyFile, FileError, tooLarge } from '../recording/file-error.ts';
import { MAX_RECORDING_BYTES } from '../recording/recording.ts';
import { gunzip, type OnUnpacked, STORED, unzip, unzipHead } from './archive/unpack.ts';
import { packedSource, type ZipEntry, zipEntries } from './archive/zip.ts';
import { convertFile, type Imported } from './convert-file.ts';
import { formatOf, HEAD_BYTES } from './format.ts';
import { bytesSource, type FileSource } from './source.ts';

/** `name` is a path within archives: `export.zip/activities/1.fit.gz`. */
export type ImportResult = { name: string } & (Imported | { error: FileError });

export interface ImportOptions {
  /** Makes the ids of converted files the account's own. */
  accountId: string;
  /** Is awaited after every small slice of work, so that a screen on the same thread can draw. */
  pause?: () => Promise<void>;
  /** Gets the share of the source that is done, from 0 to 1. */
  onProgress?: (share: number) => void;
}

/** What the reading of one file, or of one entry at any depth, needs to know. */
interface Job {
  accountId: string;
  depth: number;
  onSlice(share: number): Promise<void>;
  onUnpacked: OnUnpacked;
}

/** A .fit.gz in a zip in a zip, with a level to spare. */
const MAX_DEPTH = 4;
/** Tracks pack to a fortieth of their size at best. An archive that gives far more is made to keep its reader busy. */
const MAX_EXPANSION = 200;
const RECORDING_NAME = /\.(pfs|fit|gpx|tcx)(\.gz)?$|\.zip$/i;
const MACOS_METADATA = /(^|\/)(__MACOSX\/|\._)/;

/** Ends the whole import, where any other `FileError` ends one entry. */
class ExpansionError extends FileError {}

/**
 * Reads a session file, FIT, GPX or TCX, or a gzip or zip of them, and yields each activity or the reason for its
 * refusal: at least one result, and one file in memory at a time. It throws only what `source.read` or an option throws.
 */
export async function* readActivities(
  source: FileSource,
  { accountId, pause, onProgress }: ImportOptions,
): AsyncGenerator<ImportResult> {
  let allowanceBytes = 2 * MAX_RECORDING_BYTES + MAX_EXPANSION * source.size;
  const job: Job = {
    accountId,
    depth: 0,
    async onSlice(share) {
      onProgress?.(share);
      await pause?.();
    },
    async onUnpacked(bytes) {
      allowanceBytes -= bytes;
      if (allowanceBytes < 0) throw new ExpansionError('file_too_large', 'The archive unpacks to far too much data.');
      await pause?.();
    },
  };
  try {
    yield* readSource(source, job);
  } catch (error) {
    if (!(error instanceof FileError)) throw error;
    yield { name: source.name, error };
  }
  onProgress?.(1);
}

async function* readSource(source: FileSource, job: Job): AsyncGenerator<ImportResult> {
  const { name, size } = source;
  if (size === 0) throw emptyFile();
  if (job.depth > MAX_DEPTH) throw new FileError('file_damaged', 'The archive is nested too deeply.');
  const format = formatOf(await source.read(0, Math.min(size, HEAD_BYTES)));
  if (format === 'zip') return yield* readZip(source, job);
  if (size > MAX_RECORDING_BYTES) throw tooLarge();
  if (!format) throw new FileError('file_unknown_format', 'The file is not a FIT, GPX, TCX or session (.pfs) file.');
  if (format === 'gzip') {
    return yield* readSource(bytesSource(name, await gunzip(source, job.onUnpacked)), { ...job, depth: job.depth + 1 });
  }
  for await (const imported of convertFile(await source.read(0, size), format, job.accountId, job.onSlice)) {
    yield { name, ...imported };
  }
}

async function* readZip(zip: FileSource, job: Job): AsyncGenerator<ImportResult> {
  let hasResults = false;
  for await (const { entry, from, to } of zipEntries(zip)) {
    const onSlice = (share: number) => job.onSlice(Math.min(to, from + share * (to - from)));
    await onSlice(0);
    if (MACOS_METADATA.test(entry.path)) continue;
    for await (const result of readEntry(zip, entry, { ...job, depth: job.depth + 1, onSlice })) {
      hasResults = true;
      yield result;
    }
  }
  if (!hasResults) throw new FileError('file_no_activity', 'The archive holds no recorded activity.');
}

/** Exports are full of photos, tables and settings. Only an entry that looks like a recording is worth a refusal. */
async function* readEntry(zip: FileSource, entry: ZipEntry, job: Job): AsyncGenerator<ImportResult> {
  const name = `${zip.name}/${entry.path}`;
  let isRecording = RECORDING_NAME.test(entry.path);
  try {
    const packed = await packedSource(zip, entry, name);
    const format = formatOf(await unzipHead(packed, entry, job.onUnpacked));
    isRecording ||= format !== undefined && format !== 'gzip';
    if (!format && !isRecording) return;
    const isReadInPlace = format === 'zip' && entry.method === STORED;
    yield* readSource(isReadInPlace ? packed : bytesSource(name, await unzip(packed, entry, job.onUnpacked)), job);
  } catch (error) {
    if (!(error instanceof FileError) || error instanceof ExpansionError) throw error;
    if (isRecording && error.code !== 'file_no_activity') yield { name, error };
  }
}
