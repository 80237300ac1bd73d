import { postMessage } from '@pumpfoil/core/api/chat';
import { awardBadge, sendFeedback } from '@pumpfoil/core/api/feedback';
import { createFoil } from '@pumpfoil/core/api/foils';
import { acceptRules, blockRider, reportContent } from '@pumpfoil/core/api/moderation';
import { deleteSession, patchSession } from '@pumpfoil/core/api/sessions';
import { createSpot } from '@pumpfoil/core/api/spots';
import { patchMe } from '@pumpfoil/core/api/user';
import type { startTestServer } from '../../apps/server/test/server.ts';
import { type Fixtures, SESSION_IDS } from './releases.ts';

/** Has two riders store something of every kind. apps/server/test/releases.test.ts reads it back. */
export async function fillServer(server: Awaited<ReturnType<typeof startTestServer>>, { readSessionFile }: Fixtures) {
  const [rider, other] = [await server.signIn('first'), await server.signIn('second')];
  await rider.call(patchMe, { body: { displayName: 'Rider A', units: 'kn', riderWeightKg: 72.5 } });
  await other.call(patchMe, { body: { displayName: 'Rider B' } });
  for (const each of [rider, other]) await each.call(acceptRules);
  await rider.call(sendFeedback, { body: { text: 'Please show the wind, too.' } });
  await server.staff.call(awardBadge, { body: { rider: 'first', level: 2 } });

  const foil = await rider.call(createFoil, {
    body: { name: 'Flügel 1850', wingAreaCm2: 1850, spanMm: 1320, mastCm: 78, shared: true },
  });
  const spot = await rider.call(createSpot, { body: { name: 'Mythenquai, Zürich', lat: 47.3535, lon: 8.5378 } });

  for (const name of ['shared', 'overruled', 'deleted'] as const) await rider.addSession(readSessionFile(name));
  await rider.call(patchSession, {
    params: { id: SESSION_IDS.shared },
    body: { foilId: foil.id, spotId: spot.id, note: 'Glassy at 7° 🌊\nNew shim.', shared: true },
  });
  await rider.call(patchSession, {
    params: { id: SESSION_IDS.overruled },
    body: { overrides: [{ startT: 0, endT: 60_000, verdict: 'exclude' }] },
  });
  await rider.call(deleteSession, { params: { id: SESSION_IDS.deleted } });
  await other.addSession(readSessionFile('others'));
  await other.call(patchSession, { params: { id: SESSION_IDS.others }, body: { spotId: spot.id, shared: true } });

  await rider.call(postMessage, { params: { id: spot.id }, body: { text: 'Anyone on the dock tomorrow?' } });
  await other.call(postMessage, { params: { id: spot.id }, body: { text: 'À 7 h, oui 👍' } });
  await rider.call(reportContent, { body: { kind: 'session', id: SESSION_IDS.others, reason: 'false' } });
  await rider.call(blockRider, { params: { id: other.user.id } });
  return { rider, spot };
}
