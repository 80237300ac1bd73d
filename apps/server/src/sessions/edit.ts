import { randomUUID } from 'node:crypto';
import type { Override } from '@pumpfoil/core/analysis/schema';
import type { SessionPatch } from '@pumpfoil/core/api/sessions';
import { eq } from 'drizzle-orm';
import { withRiderLock } from '../auth/riders.ts';
import type { Rider } from '../auth/tables.ts';
import type { Db, Tx } from '../db/database.ts';
import { refreshSessionPower } from '../foils/power.ts';
import { requireOwnFoil } from '../foils/read.ts';
import { requireCommunity } from '../http/community.ts';
import { HttpError } from '../http/errors.ts';
import { requireShareable, requireUnbanned } from '../moderation/access.ts';
import type { Services } from '../services.ts';
import { refreshBestsOf } from '../sharing/bests.ts';
import { requireSpotOnMap } from '../spots/session-spots.ts';
import { requireOwnSession } from './access.ts';
import { AnalysisError, computeResult, storeResult } from './results.ts';
import { deletedSessions, type SessionRow, sessions } from './tables.ts';

type Fields = Omit<SessionPatch, 'overrides'>;
type EditServices = Services<'db' | 'pool' | 'settings' | 'log'>;

/** Applies all of a patch or none of it. New overrides are stored together with the result that follows from them. */
export async function editSession(
  services: EditServices,
  userId: string,
  id: string,
  patch: SessionPatch,
): Promise<void> {
  const { db } = services;
  const { overrides, ...fields } = patch;
  // Taking a session out of the community stays possible while that is switched off.
  if (fields.shared || fields.spotId) requireCommunity(services.settings);
  if (!overrides) {
    return withRiderLock(db, userId, (tx, rider) => setFields(tx, rider, id, fields));
  }
  // The analysis runs outside the lock. A round is repeated only if another change to this session got in first.
  for (let stored = false; !stored; ) {
    const session = await requireOwnSession(db, userId, id);
    const result = await analyseWith(services, session, overrides);
    if (!result) continue;
    stored = await withRiderLock(db, userId, async (tx, rider) => {
      if (!(await storeResult(tx, session, result))) return false;
      await tx.update(sessions).set({ overrides, inputsId: randomUUID() }).where(eq(sessions.id, id));
      await setFields(tx, rider, id, fields);
      return true;
    });
  }
}

function analyseWith(services: EditServices, session: SessionRow, overrides: Override[]) {
  return computeResult(services, session, overrides).catch((err: unknown) => {
    if (!(err instanceof AnalysisError)) throw err;
    services.log.error({ err }, 'analysis with new overrides failed');
    throw new HttpError(
      422,
      'analysis_failed',
      'The session could not be analysed with this change, so it is as it was.',
    );
  });
}

async function setFields(tx: Tx, rider: Rider, id: string, fields: Fields): Promise<void> {
  const session = await requireOwnSession(tx, rider.id, id);
  if (fields.shared) await requireShareable(tx, rider, id);
  if (fields.spotId) requireUnbanned(rider);
  if (fields.foilId) await requireOwnFoil(tx, session.userId, fields.foilId);
  if (fields.spotId && fields.spotId !== session.spotId) await requireSpotOnMap(tx, fields.spotId);
  if (Object.keys(fields).length > 0) await tx.update(sessions).set(fields).where(eq(sessions.id, session.id));
  if (fields.foilId !== undefined) await refreshSessionPower(tx, session.id, fields.foilId);
  if ('shared' in fields || 'spotId' in fields) await refreshBestsOf(tx, session, { ...session, ...fields });
}

/** The recording, figures and analysis go with the row. Only the id is remembered. */
export function removeSession(db: Db, userId: string, id: string): Promise<void> {
  return withRiderLock(db, userId, async (tx) => {
    const session = await requireOwnSession(tx, userId, id);
    await tx.delete(sessions).where(eq(sessions.id, id));
    await refreshBestsOf(tx, session);
    await tx.insert(deletedSessions).values({ userId, sessionId: id });
  });
}
