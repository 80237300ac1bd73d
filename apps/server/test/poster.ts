import { randomUUID } from 'node:crypto';
import { listMessages, postMessage } from '@pumpfoil/core/api/chat';
import { createFoil, searchCatalogue } from '@pumpfoil/core/api/foils';
import { patchSession } from '@pumpfoil/core/api/sessions';
import { getLeaderboard, listSpotSessions } from '@pumpfoil/core/api/sharing';
import { createSpot, listSpots } from '@pumpfoil/core/api/spots';
import { ride } from './rides.ts';

export const WING = { wingAreaCm2: 1500, spanMm: 1100, mastCm: 80 };

export const addSpot = (rider, name = `Dock ${randomUUID()}`) =>
  rider.call(createSpot, { body: { name, lat: 0, lon: 0 } });

/** A message and a session at `place`, a foil, and a spot that nobody rides at. Each text holds the same new `word`. */
export async function postEverything(rider, place) {
  const word = randomUUID().slice(0, 8);
  const { id } = await rider.addSession(ride().bytes);
  return {
    word,
    message: await rider.call(postMessage, { params: { id: place.id }, body: { text: word } }),
    spot: await addSpot(rider, word),
    session: await rider.call(patchSession, { params: { id }, body: { spotId: place.id, shared: true } }),
    foil: await rider.call(createFoil, { body: { ...WING, name: word, shared: true } }),
  };
}

/** The lists in which the viewer finds what `postEverything` gave. */
export async function sightings(viewer, place, posted) {
  const params = { id: place.id };
  const query = { q: posted.word };
  const lists = {
    message: [await viewer.call(listMessages, { params }), posted.message],
    spot: [await viewer.call(listSpots, { query }), posted.spot],
    session: [await viewer.call(listSpotSessions, { params }), posted.session],
    standing: [await viewer.call(getLeaderboard, { params }), posted.session],
    foil: [await viewer.call(searchCatalogue, { query }), posted.foil],
  };
  return Object.keys(lists).filter((name) => {
    const [{ items }, { id }] = lists[name];
    return items.some((item) => (item.sessionId ?? item.id) === id);
  });
}
