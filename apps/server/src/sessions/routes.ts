import {
  deleteSession,
  downloadSessionFile,
  downloadSessionGpx,
  listSessions,
  patchSession,
  retrySession,
  uploadSession,
} from '@pumpfoil/core/api/sessions';
import { viewSession } from '@pumpfoil/core/api/sharing';
import { notFound } from '../http/errors.ts';
import { createRateLimit } from '../http/rate-limit.ts';
import { clientHasCurrent } from '../http/revalidate.ts';
import type { Route } from '../http/route.ts';
import { withUploadedFile } from '../http/uploaded-file.ts';
import type { Services } from '../services.ts';
import { readSharedSession } from '../sharing/read.ts';
import { retryAnalysis } from './analysis-job.ts';
import { gpxFile, originalFile } from './downloads.ts';
import { editSession, removeSession } from './edit.ts';
import { listOwnSessions, readOwnSession, readSessionState } from './read.ts';
import { saveUpload } from './upload.ts';

export function sessionRoutes(route: Route, services: Services): void {
  const { db, settings } = services;
  const uploadLimit = createRateLimit(db, { name: 'upload', max: settings.uploadsPerHour, windowMs: 3_600_000 });

  route(uploadSession, async ({ rider, query, request }) => {
    await uploadLimit.spend(rider.id);
    return withUploadedFile(request, (readFile) => saveUpload(services, rider.id, readFile, query));
  });

  route(listSessions, ({ rider, query }) => listOwnSessions(db, rider.id, query));

  route(viewSession, async ({ rider, params, reply }) => {
    const own = await readSessionState(db, rider.id, params.id);
    if (!own && (!settings.communityEnabled || rider.bannedAt)) throw notFound('session');
    // No cache may keep the shared view, so that unsharing takes effect at once.
    if (!own) return readSharedSession(db, rider.id, params.id);
    if (clientHasCurrent(reply, own)) return reply.code(304).send();
    return readOwnSession(db, rider.id, params.id);
  });

  route(patchSession, async ({ rider, params, body }) => {
    await editSession(services, rider.id, params.id, body);
    return readOwnSession(db, rider.id, params.id);
  });

  route(deleteSession, ({ rider, params }) => removeSession(db, rider.id, params.id));

  route(retrySession, ({ rider, params }) => retryAnalysis(services, rider.id, params.id));

  route(downloadSessionFile, ({ rider, params }) => originalFile(db, rider.id, params.id));

  route(downloadSessionGpx, ({ rider, params }) => gpxFile(services, rider.id, params.id));
}
