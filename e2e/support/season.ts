import { postMessage } from '@pumpfoil/core/api/chat';
import { awardBadge } from '@pumpfoil/core/api/feedback';
import { createFoil } from '@pumpfoil/core/api/foils';
import { acceptRules } from '@pumpfoil/core/api/moderation';
import { patchSession } from '@pumpfoil/core/api/sessions';
import { createSpot } from '@pumpfoil/core/api/spots';
import { patchMe } from '@pumpfoil/core/api/user';
import { ride } from '../../apps/server/test/rides.ts';
import type { Rider, Server } from './serve.ts';

const HOUR_MS = 3_600_000;
const SPOTS = [
  { name: 'Mythenquai', lat: 47.3535, lon: 8.5378 },
  { name: 'Strandbad Wollishofen', lat: 47.3412, lon: 8.5391 },
  { name: 'Zürichhorn', lat: 47.3519, lon: 8.5516 },
];
const FOILS = [
  { name: 'Gong TRAIL XL', wingAreaCm2: 1940, spanMm: 1350, mastCm: 80 },
  { name: 'AXIS Fireball 1350', wingAreaCm2: 1309, spanMm: 1350, mastCm: 75 },
];

async function join(server: Server, displayName: string, level: number) {
  const rider = await server.signIn();
  await rider.call(patchMe, { body: { displayName, riderWeightKg: 75 } });
  await rider.call(acceptRules);
  await server.staff.call(awardBadge, { body: { rider: rider.handle, level } });
  return rider;
}

function addRide(rider: Rider, hoursAgo: number, options: Parameters<typeof ride>[0]) {
  const startedAt = new Date(Date.now() - hoursAgo * HOUR_MS).toISOString();
  return rider.addSession(ride({ startedAt, durationS: 1200, accelRateHz: 25, ...options }).bytes);
}

const share = (rider: Rider, id: string) => rider.call(patchSession, { params: { id }, body: { shared: true } });

/** Fills a server with a rider who improves over `count` simulated sessions, and some company. Gives each screen's path. */
export async function rideSeason(server: Server, count: number) {
  const rider = await join(server, 'Rider A', 2);
  const spots = [];
  for (const body of SPOTS) spots.push(await rider.call(createSpot, { body }));
  const [first, second] = await Promise.all(FOILS.map((body) => rider.call(createFoil, { body })));

  const sessions = [];
  for (let index = 0; index < count; index++) {
    const options = { seed: index + 1, skill: 0.1 + (0.7 * index) / count, origin: SPOTS[index % 4 === 0 ? 1 : 0] };
    const { id } = await addRide(rider, 3 + 72 * (count - 1 - index), options);
    const foilId = index < count / 2 ? first.id : second.id;
    sessions.unshift(await rider.call(patchSession, { params: { id }, body: { foilId } }));
  }
  await share(rider, sessions[0].id);

  const other = await join(server, 'Rider B', 3);
  const { id: sharedId } = await addRide(other, 26, { seed: 99, skill: 0.75 });
  await share(other, sharedId);
  const params = { id: spots[0].id };
  await other.call(postMessage, { params, body: { text: 'Flat water all morning. Anyone at the dock around six?' } });
  await rider.call(postMessage, { params, body: { text: 'Yes! Bringing the small wing.' } });

  const screens = {
    home: '',
    history: 'history',
    session: `sessions/${sessions[0].id}`,
    records: 'records',
    progress: 'progress',
    compareRuns: 'compare/runs',
    compareFoils: 'compare/foils',
    foils: 'foils',
    foil: `foils/${second.id}`,
    addFoil: 'add-foil',
    editFoil: `foils/${second.id}/edit`,
    watch: 'watch',
    community: 'community',
    addSpot: 'add-spot',
    spot: `spots/${spots[0].id}`,
    shared: `shared/${sharedId}`,
    chat: `spots/${spots[0].id}/chat`,
    rules: 'rules',
    blocked: 'blocked',
    profile: 'profile',
    privacy: 'privacy',
  };
  return { rider, screens };
}
