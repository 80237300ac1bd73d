import { z } from 'zod';
import { analysisSchema, outlineSchema, overrideSchema, statsSchema, trackSchema } from '../analysis/schema.ts';
import { endpoint, idParams, idSchema, pageOf, pageQuery } from './endpoint.ts';
import { typedText } from './text.ts';

export const MAX_NOTE_LENGTH = 500;
const MAX_OVERRIDES = 2000;

/** The first two exist only on the phone. */
const statusSchema = z.enum(['recorded', 'uploading', 'analyzing', 'analyzed', 'failed']);
export type SessionStatus = z.infer<typeof statusSchema>;

/** A row of History. */
export const sessionSummarySchema = z.object({
  id: idSchema,
  startedAt: z.iso.datetime(),
  endedAt: z.iso.datetime(),
  timeZone: z.string().nullable(),
  status: statusSchema,
  /** The demo session. */
  simulated: z.boolean(),
  rawDistanceM: z.number(),
  foilId: idSchema.nullable(),
  spotId: idSchema.nullable(),
  spotName: z.string().nullable(),
  note: z.string(),
  shared: z.boolean(),
  /** Null until the first analysis. */
  stats: statsSchema.nullable(),
  outline: outlineSchema.nullable(),
});
export type SessionSummary = z.infer<typeof sessionSummarySchema>;

/** A session as its rider sees it. */
export const sessionSchema = sessionSummarySchema.extend({
  userId: idSchema,
  overrides: z.array(overrideSchema),
  analysis: analysisSchema.nullable(),
  track: trackSchema.nullable(),
});
export type Session = z.infer<typeof sessionSchema>;

const sessionPatchSchema = z
  .strictObject({
    foilId: idSchema.nullable(),
    spotId: idSchema.nullable(),
    note: typedText().max(MAX_NOTE_LENGTH),
    shared: z.boolean(),
    /** Replaces the rider's verdicts. The answer holds the analysis that follows from them. */
    overrides: z.array(overrideSchema).max(MAX_OVERRIDES),
  })
  .partial();
export type SessionPatch = z.infer<typeof sessionPatchSchema>;

const receiptSchema = z.object({ id: idSchema, status: statusSchema });

/** Refusals beyond a file's own faults: 409 `id_taken` (another rider owns the id) and 410 `session_deleted`. */
export const uploadSession = endpoint({
  method: 'POST',
  path: '/sessions',
  summary: 'Upload a session file in the multipart field `file`; a repeat succeeds',
  upload: true,
  query: z.object({ restore: z.stringbool().optional() }),
  response: receiptSchema,
});

export const listSessions = endpoint({
  method: 'GET',
  path: '/sessions',
  summary: "The rider's sessions, newest first",
  query: pageQuery,
  response: pageOf(sessionSummarySchema),
});

export const getSession = endpoint({
  method: 'GET',
  path: '/sessions/:id',
  summary: 'A session with its analysis',
  params: idParams,
  response: sessionSchema,
});

export const patchSession = endpoint({
  method: 'PATCH',
  path: '/sessions/:id',
  summary: 'Change a session',
  params: idParams,
  body: sessionPatchSchema,
  response: sessionSchema,
});

export const deleteSession = endpoint({
  method: 'DELETE',
  path: '/sessions/:id',
  summary: 'Delete a session with its recording, analysis and share',
  params: idParams,
});

export const retrySession = endpoint({
  method: 'POST',
  path: '/sessions/:id/retry',
  summary: 'Run a failed analysis again',
  params: idParams,
  response: receiptSchema,
});

export const downloadSessionFile = endpoint({
  method: 'GET',
  path: '/sessions/:id/file',
  summary: 'The session file, byte for byte as it was uploaded',
  params: idParams,
  download: 'application/octet-stream',
});

export const downloadSessionGpx = endpoint({
  method: 'GET',
  path: '/sessions/:id/gpx',
  summary: 'The recording as GPX',
  params: idParams,
  download: 'application/gpx+xml',
});
