import type { AnalysedSession } from '@pumpfoil/core/analysis/schema';
import { placeOf, sharedRideOf } from '@pumpfoil/core/sharing/shared-ride';
import { eq } from 'drizzle-orm';
import type { Tx } from '../db/database.ts';
import { type SessionRow, sessions } from '../sessions/tables.ts';
import { takeNearestSpot } from '../spots/session-spots.ts';
import { refreshBestsOf } from './bests.ts';
import { sharedFigures } from './tables.ts';

/** Stores what the community takes from a new result. `session` is the row that the result was computed from. */
export async function storeForCommunity(tx: Tx, session: SessionRow, result: AnalysedSession): Promise<void> {
  const { stats, outline } = sharedRideOf(result);
  await tx
    .insert(sharedFigures)
    .values({ sessionId: session.id, stats, outline })
    .onConflictDoUpdate({ target: sharedFigures.sessionId, set: { stats, outline } });

  const place = placeOf(result);
  // Analysing again must not bring back a spot that the rider took off.
  if (place && session.status !== 'analyzed') await takeNearestSpot(tx, session.id, place);
  const [current] = await tx
    .update(sessions)
    .set(place ?? { lat: null, lon: null })
    .where(eq(sessions.id, session.id))
    .returning();
  await refreshBestsOf(tx, current);
}
