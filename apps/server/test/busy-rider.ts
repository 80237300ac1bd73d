import { randomUUID } from 'node:crypto';
import { postMessage } from '@pumpfoil/core/api/chat';
import { sendFeedback } from '@pumpfoil/core/api/feedback';
import { createFoil } from '@pumpfoil/core/api/foils';
import { acceptRules, blockRider, removeContent, reportContent } from '@pumpfoil/core/api/moderation';
import { deleteSession, patchSession } from '@pumpfoil/core/api/sessions';
import { createSpot } from '@pumpfoil/core/api/spots';
import { patchMe } from '@pumpfoil/core/api/user';
import { ride } from './rides.ts';

const DIMENSIONS = { wingAreaCm2: 1800, spanMm: 1300, mastCm: 80 };

/** Has a rider use every feature that stores something. Gives their things, and the `secrets` that only they may see. */
export async function useEverything(server, rider, place = { lat: 47.3, lon: 8.5 }) {
  const unique = (what) => `${what} ${randomUUID().slice(0, 8)}`;
  const [displayName, note, foilName, feedback] = ['Rider', 'Note', 'Wing', 'Feedback'].map(unique);
  const riderWeightKg = 83.125;
  await rider.call(patchMe, { body: { displayName, riderWeightKg } });
  await rider.call(acceptRules);
  await rider.call(sendFeedback, { body: { text: feedback } });
  const spot = await rider.call(createSpot, { body: { name: 'Dock', ...place } });
  const foil = await rider.call(createFoil, { body: { name: foilName, ...DIMENSIONS } });
  const sharedFoil = await rider.call(createFoil, { body: { name: 'Shared wing', ...DIMENSIONS, shared: true } });
  const message = await rider.call(postMessage, { params: { id: spot.id }, body: { text: unique('Message') } });

  async function addSession(fields) {
    const { id, bytes, recording } = ride();
    await rider.addSession(bytes);
    const body = { note, foilId: foil.id, spotId: spot.id, ...fields };
    return { ...(await rider.call(patchSession, { params: { id }, body })), bytes, recording };
  }
  const session = await addSession({});
  const sharedSession = await addSession({ shared: true });
  const removed = await addSession({ shared: true });
  await server.staff.call(removeContent, { params: { kind: 'session', id: removed.id } });
  const deleted = await addSession({});
  await rider.call(deleteSession, { params: { id: deleted.id } });

  const secrets = [note, foilName, feedback, String(riderWeightKg), foil.id, session.id, removed.id, deleted.id];
  return { displayName, spot, foil, sharedFoil, session, sharedSession, deleted, message, secrets };
}

/** Has each of two riders report the other's message, and then block the other. */
export async function fallOut(...sides) {
  const pairs = [sides, sides.toReversed()];
  for (const [{ rider }, { things }] of pairs) {
    await rider.call(reportContent, { body: { kind: 'message', id: things.message.id } });
  }
  for (const [{ rider }, other] of pairs) await rider.call(blockRider, { params: { id: other.rider.user.id } });
}
