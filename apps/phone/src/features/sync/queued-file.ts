import { rawDistanceM } from '@pumpfoil/core/analysis/raw-distance';
import { sessionSummarySchema } from '@pumpfoil/core/api/sessions';
import { FileError } from '@pumpfoil/core/recording/file-error';
import type { Recording } from '@pumpfoil/core/recording/recording';
import { decodeSessionFile } from '@pumpfoil/core/recording/session-file';
import { z } from 'zod';

/** What History can show of a session before the server has it. */
const factsSchema = sessionSummarySchema.pick({
  id: true,
  startedAt: true,
  endedAt: true,
  timeZone: true,
  simulated: true,
  rawDistanceM: true,
});
export type Facts = z.infer<typeof factsSchema>;

/** What went wrong, as `errorText` reads it. */
const failureSchema = z.object({ code: z.string(), status: z.number().optional() });
export type Failure = z.infer<typeof failureSchema>;

/** A file's line in the queue's index. A lost line is rebuilt from the file, and costs one upload at most. */
export const entrySchema = z.object({
  facts: factsSchema,
  status: z.enum(['recorded', 'analyzing', 'failed']),
  attempts: z.number(),
  nextTryAt: z.number(),
  /** Of the last attempt. */
  failure: failureSchema.nullable(),
});
export type Entry = z.infer<typeof entrySchema>;

export interface QueuedFile extends Omit<Entry, 'status'> {
  name: string;
  status: Entry['status'] | 'uploading';
}

/** A session file on its way into the queue. */
export interface Arrival {
  bytes: Uint8Array;
  facts: Facts;
  /** What makes the file unreadable. */
  failure: Failure | null;
}

export const UNTRIED = { status: 'recorded', attempts: 0, nextTryAt: 0, failure: null } satisfies Partial<Entry>;

/** A session file ends in its own checksum. */
export const fingerprintOf = (bytes: Uint8Array) => [bytes.length, ...bytes.subarray(-4)].join('-');

export const isPending = ({ status }: QueuedFile) => status === 'recorded' || status === 'uploading';

export const firstEntry = ({ facts, failure }: Arrival): Entry =>
  failure ? { ...UNTRIED, facts, status: 'failed', failure } : { ...UNTRIED, facts };

export const arrivalOf = (bytes: Uint8Array, recording: Recording): Arrival => ({
  bytes,
  failure: null,
  facts: {
    id: recording.sessionId,
    startedAt: new Date(recording.startedAt).toISOString(),
    endedAt: new Date(recording.endedAt).toISOString(),
    timeZone: recording.timeZone ?? null,
    simulated: recording.simulated ?? false,
    rawDistanceM: rawDistanceM(recording),
  },
});

/** An unreadable file is kept too, under `fallbackId` and today's date, so that the rider learns of it. */
export function readArrival(bytes: Uint8Array, now: number, fallbackId: () => string): Arrival {
  try {
    return arrivalOf(bytes, decodeSessionFile(bytes));
  } catch (error) {
    if (!(error instanceof FileError)) throw error;
    const at = new Date(now).toISOString();
    const facts = { id: fallbackId(), startedAt: at, endedAt: at, timeZone: null, simulated: false, rawDistanceM: 0 };
    return { bytes, facts, failure: { code: error.code } };
  }
}
