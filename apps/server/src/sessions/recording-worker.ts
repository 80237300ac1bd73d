import { gunzipSync, gzipSync } from 'node:zlib';
import { analyse } from '@pumpfoil/core/analysis/analyse';
import { rawDistanceM } from '@pumpfoil/core/analysis/raw-distance';
import { type AnalysedSession, analysisSchema, type Override, trackSchema } from '@pumpfoil/core/analysis/schema';
import type { Thresholds } from '@pumpfoil/core/analysis/thresholds';
import { sessionToGpx } from '@pumpfoil/core/export/gpx';
import { recordingToJson } from '@pumpfoil/core/export/json';
import { FileError, type FileErrorCode } from '@pumpfoil/core/recording/file-error';
import { decodeSessionFile } from '@pumpfoil/core/recording/session-file';

// Everything that reads a whole recording. It runs in the threads of recording-pool.ts, never on the request thread.

/** Acceleration is mostly noise: higher levels take several times as long and save a few percent. */
const GZIP_LEVEL = 1;
/** The years that every part of the product can store and show. */
const EARLIEST = new Date('1970-01-01');
const LATEST = new Date('9999-01-01');

export interface Upload {
  id: string;
  facts: { startedAt: Date; endedAt: Date; timeZone: string | null; simulated: boolean; rawDistanceM: number };
  recording: { sizeBytes: number; gzip: Uint8Array };
}

export interface AnalysisInput {
  gzip: Uint8Array;
  overrides: Override[];
  thresholds: Thresholds;
}

/** An error loses its class on the way out of a thread, so a file's fault is returned as data. */
export function prepareUpload(bytes: Uint8Array): Upload | { fault: FileErrorCode; message: string } {
  try {
    return readUpload(bytes);
  } catch (error) {
    if (error instanceof FileError) return { fault: error.code, message: error.message };
    throw error;
  }
}

function readUpload(bytes: Uint8Array): Upload {
  const recording = decodeSessionFile(bytes);
  const startedAt = new Date(recording.startedAt);
  const endedAt = new Date(recording.endedAt);
  if (startedAt < EARLIEST || endedAt > LATEST) {
    throw new FileError('file_damaged', 'The session file is damaged: its date is impossible.');
  }
  return {
    id: recording.sessionId,
    facts: {
      startedAt,
      endedAt,
      timeZone: knownTimeZone(recording.timeZone),
      simulated: recording.simulated ?? false,
      rawDistanceM: rawDistanceM(recording),
    },
    recording: { sizeBytes: bytes.length, gzip: gzipSync(bytes, { level: GZIP_LEVEL }) },
  };
}

/** Formatting a date in an unknown zone throws, so such a name must not reach the app. */
function knownTimeZone(timeZone: string | undefined): string | null {
  if (!timeZone) return null;
  try {
    new Intl.DateTimeFormat('en', { timeZone });
    return timeZone;
  } catch {
    return null;
  }
}

export function analyseRecording({ gzip, overrides, thresholds }: AnalysisInput): AnalysedSession {
  const result = analyse(decodeSessionFile(gunzipSync(gzip)), { overrides, thresholds });
  // A NaN would be stored as null and fail every later request. Here it fails only this analysis.
  return { ...result, analysis: analysisSchema.parse(result.analysis), track: trackSchema.parse(result.track) };
}

export function writeGpx({ gzip, name }: { gzip: Uint8Array; name: string }): Uint8Array {
  return new TextEncoder().encode(sessionToGpx(decodeSessionFile(gunzipSync(gzip)), name));
}

/** Gzip members in a row unpack as one stream, so the whole text never has to be in memory. */
export function writeGzippedJson(gzip: Uint8Array): Uint8Array {
  const pieces = recordingToJson(decodeSessionFile(gunzipSync(gzip)));
  return Buffer.concat(Array.from(pieces, (piece) => gzipSync(piece, { level: GZIP_LEVEL })));
}
