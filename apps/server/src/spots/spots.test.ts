import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { listMessages, postMessage } from '@pumpfoil/core/api/chat';
import { getSession, listSessions, patchSession } from '@pumpfoil/core/api/sessions';
import { listSpotSessions } from '@pumpfoil/core/api/sharing';
import { createSpot, deleteSpot, getSpot, listSpots, mapSpots, patchSpot } from '@pumpfoil/core/api/spots';
import { distanceM, positionAt } from '@pumpfoil/core/geo';
import { placeOf } from '@pumpfoil/core/sharing/shared-ride';
import { eq } from 'drizzle-orm';
import * as fc from 'fast-check';
import { ride } from '../../test/rides.ts';
import { startTestServer } from '../../test/server.ts';
import { users } from '../auth/tables.ts';
import { spots } from './tables.ts';

const server = await startTestServer();
after(() => server.stop());

const NOT_FOUND = { status: 404, code: 'not_found' };
const northOf = (position, northM) => positionAt(position, { eastM: 0, northM });
const add = (rider, name, position) => rider.call(createSpot, { body: { name, ...position } });
const search = async (rider, query) => (await rider.call(listSpots, { query })).items.map(({ name }) => name);
const read = (rider, { id }) => rider.call(getSession, { params: { id } });
const patch = (rider, { id }, body) => rider.call(patchSession, { params: { id }, body });
const rideAt = (rider, origin) => rider.addSession(ride({ origin }).bytes);

test('a spot needs a name and a place on earth, and a repeated request makes no twin', async () => {
  const [rider, other] = [await server.signIn(), await server.signIn()];
  const place = { lat: 10, lon: 10 };
  for (const name of ['', '  ', '\u200b\0', 'x'.repeat(61)]) {
    await assert.rejects(add(rider, name, place), { status: 400, message: /^name: / });
  }
  await assert.rejects(add(rider, 'Dock', { lat: 91, lon: 0 }), { status: 400, message: /^lat: / });

  const repeats = await Promise.all([rider, other, rider].map((who) => add(who, ' Old \n <b>dock</b> ', place)));
  assert.equal(repeats[0].name, 'Old <b>dock</b>');
  assert.equal(new Set(repeats.map(({ id }) => id)).size, 1);
  assert.equal((await add(rider, 'old <B>DOCK</B>', northOf(place, 90))).id, repeats[0].id);

  await add(rider, 'Old <b>dock</b>', northOf(place, 110));
  await add(rider, 'Slipway', northOf(place, 50));
  assert.deepEqual(await search(rider, { ...place, withinM: 100 }), ['Old <b>dock</b>', 'Slipway']);
});

test('search forgives case, accents, order, spacing and one slip, and takes no character as a wildcard', async () => {
  const rider = await server.signIn();
  const names = ['Zürichsee Mythenquai', 'Lac Léman – L’Île', 'Großer Müggelsee', '100% Ærø'];
  for (const name of names) await add(rider, name, { lat: 20, lon: 20 });
  const typings = [
    ['ZURICH', 'zuerich see', ' mythen  zürich ', 'mytenquai', 'mythnequai'],
    ['leman', "l'ile", 'lac-leman', 'lemann'],
    ['grosser mueggel', 'müggelzee'],
    ['%', 'aero'],
  ];
  for (const [index, words] of typings.entries()) {
    for (const q of words) assert.deepEqual(await search(rider, { q }), [names[index]], q);
  }
  for (const q of ['_', '.*', 'zurich leman', "'; --", '(((((a+']) assert.deepEqual(await search(rider, { q }), [], q);
});

test('any viewport counts exactly its spots, and any list is in order of distance', async () => {
  const rider = await server.signIn();
  const lat = fc.double({ min: -90, max: 90, noNaN: true });
  const near = (middle, spread) => fc.integer({ min: -1e6, max: 1e6 }).map((step) => middle + (spread * step) / 1e6);
  const lon = fc.oneof(near(0, 180), near(179.5, 0.5), near(-179.5, 0.5));
  const position = fc.record({ lat: fc.oneof(near(0, 90), near(-17, 0.5)), lon });
  const strewn = await fc.sample(position, { seed: 1, numRuns: 1500 });
  await server.db.insert(spots).values(strewn.map((place) => ({ ...place, name: 'Strewn', foldedName: 'strewn' })));
  const all = await server.db.select().from(spots);

  const viewports = fc.record({ west: near(0.1234567, 500), width: near(200.1, 200), lats: fc.tuple(lat, lat) });
  await fc.assert(
    fc.asyncProperty(viewports, fc.boolean(), async ({ west, width, lats }, wrapped) => {
      const [south, north] = lats.map((edge) => Math.round(edge) + 0.0001234).sort((a, b) => a - b);
      const east = west + width - (wrapped && width < 360 ? 360 : 0);
      const { items } = await rider.call(mapSpots, { query: { west, south, east, north } });
      const inside = all.filter(
        (spot) => spot.lat >= south && spot.lat <= north && (spot.lon - west + 1080) % 360 <= width,
      );
      assert.equal(
        items.reduce((sum, { count }) => sum + count, 0),
        inside.length,
      );
      assert.ok(items.length <= 22 * 22);
      assert.ok(items.every(({ count, spot }) => (count === 1) === inside.some(({ id }) => id === spot?.id)));
    }),
    { seed: 1, numRuns: 40 },
  );

  await fc.assert(
    fc.asyncProperty(position, async (from) => {
      const first = await rider.call(listSpots, { query: { ...from, limit: 20 } });
      const second = await rider.call(listSpots, { query: { ...from, limit: 20, cursor: first.nextCursor } });
      const nearest = all.map((spot) => Math.round(distanceM(from, spot))).sort((a, b) => a - b);
      const listed = [...first.items, ...second.items];
      assert.deepEqual(
        listed.map((spot) => Math.round(spot.distanceM)),
        nearest.slice(0, 40),
      );
      assert.equal(new Set(listed.map(({ id }) => id)).size, 40);
    }),
    { seed: 1, numRuns: 20, examples: [[{ lat: -17, lon: 180 }], [{ lat: 90, lon: 0 }]] },
  );
  await server.db.delete(spots).where(eq(spots.name, 'Strewn'));
});

test("a new spot fills in its rider's sessions, and a new session takes the nearest spot within 500 m", async () => {
  const [rider, other] = [await server.signIn(), await server.signIn()];
  const origin = { lat: -16.8, lon: 179.9999 };
  const [early, chosen, others] = [
    await rideAt(rider, origin),
    await rideAt(rider, origin),
    await rideAt(other, origin),
  ];
  const place = placeOf(early);
  const far = await add(rider, 'Too far', northOf(place, 520));
  assert.equal((await read(rider, early)).spotId, null);
  assert.equal((await rideAt(other, origin)).spotId, null);
  await patch(rider, chosen, { spotId: far.id });

  await add(rider, 'In reach', positionAt(place, { eastM: 480, northM: 0 }));
  await add(rider, 'Nearest', northOf(place, -200));
  const { items } = await rider.call(listSessions);
  assert.deepEqual(items.map(({ spotName }) => spotName).sort(), ['In reach', 'Too far']);
  assert.equal((await read(other, others)).spotId, null);

  const late = await rideAt(other, origin);
  assert.deepEqual([late.spotName, late.shared], ['Nearest', false]);
  await patch(other, late, { spotId: null });
  assert.equal((await patch(other, late, { overrides: [] })).spotId, null);
  await assert.rejects(patch(other, late, { spotId: randomUUID() }), NOT_FOUND);
});

test('only its creator renames a spot, cached sessions follow, and it outlives the account', async () => {
  const [creator, other] = [await server.signIn(), await server.signIn()];
  const origin = { lat: 30, lon: 30 };
  const params = { id: (await add(creator, 'Before', origin)).id };
  const session = await rideAt(other, origin);
  const revalidate = (etag) => other.wire(`/sessions/${session.id}`, { 'if-none-match': etag });
  const { etag } = (await revalidate('')).headers;
  assert.equal((await revalidate(etag)).status, 304);

  const NOT_CREATOR = { status: 403, code: 'not_creator' };
  await assert.rejects(other.call(patchSpot, { params, body: { name: 'Mine' } }), NOT_CREATOR);
  await assert.rejects(other.call(deleteSpot, { params }), NOT_CREATOR);
  await creator.call(patchSpot, { params, body: { name: 'Renamed' } });
  assert.equal(JSON.parse((await revalidate(etag)).body).spotName, 'Renamed');
  assert.deepEqual(await search(other, { q: 'renamed' }), ['Renamed']);

  await server.db.delete(users).where(eq(users.id, creator.user.id));
  assert.equal((await other.call(getSpot, { params })).creatorId, null);
});

test("a deleted spot leaves the map and its creator's sessions, and stays for the riders who used it", async () => {
  const [creator, other] = [await server.signIn(), await server.signIn()];
  const origin = { lat: 40, lon: 40 };
  const unused = { id: (await add(creator, 'Unused', origin)).id };
  const own = await rideAt(creator, origin);
  await creator.call(deleteSpot, { params: unused });
  await assert.rejects(other.call(getSpot, { params: unused }), NOT_FOUND);

  const params = { id: (await add(creator, 'Used', origin)).id };
  const others = await patch(other, await rideAt(other, origin), { shared: true });
  await creator.call(deleteSpot, { params });
  await assert.rejects(creator.call(getSpot, { params }), NOT_FOUND);
  assert.deepEqual(await read(creator, own), { ...own, spotId: null, spotName: null });
  assert.deepEqual(await read(other, others), others);
  assert.equal((await other.call(getSpot, { params })).retired, true);
  assert.equal((await other.call(listSpotSessions, { params })).items.length, 1);

  assert.deepEqual(await search(other, { ...origin, withinM: 1000 }), []);
  assert.deepEqual((await other.call(mapSpots, { query: { west: 39, south: 39, east: 41, north: 41 } })).items, []);
  assert.equal((await rideAt(other, origin)).spotId, null);
});

test("another rider's message keeps a deleted spot's chat, and the creator's own does not", async () => {
  const [creator, other] = [await server.signIn(), await server.signIn()];
  async function deleteAfterMessageFrom(author) {
    const params = { id: (await add(creator, 'Talked about', { lat: 50, lon: 50 })).id };
    await author.call(postMessage, { params, body: { text: 'Flat water today' } });
    await creator.call(deleteSpot, { params });
    return other.call(listMessages, { params });
  }
  await assert.rejects(deleteAfterMessageFrom(creator), NOT_FOUND);
  assert.equal((await deleteAfterMessageFrom(other)).items[0].text, 'Flat water today');
});
