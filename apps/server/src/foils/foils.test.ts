import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { deleteMe } from '@pumpfoil/core/api/account';
import {
  createFoil,
  deleteFoil,
  getFoil,
  listFoils,
  MAX_FOILS_PER_RIDER,
  patchFoil,
  searchCatalogue,
} from '@pumpfoil/core/api/foils';
import { deleteSession, getSession, listSessions, patchSession } from '@pumpfoil/core/api/sessions';
import { getMe, patchMe } from '@pumpfoil/core/api/user';
import { powerModel, powerWAt } from '@pumpfoil/core/foils/power';
import { speedMoments } from '@pumpfoil/core/foils/speed-moments';
import { eq } from 'drizzle-orm';
import { ride } from '../../test/rides.ts';
import { startTestServer } from '../../test/server.ts';
import { users } from '../auth/tables.ts';
import { foils } from './tables.ts';

const server = await startTestServer();
after(() => server.stop());

const FOIL = { name: 'Lake wing', wingAreaCm2: 1200, spanMm: 1100, mastCm: 80 };
const add = (rider, change = {}) => rider.call(createFoil, { body: { ...FOIL, ...change } });
const edit = (rider, { id }, body) => rider.call(patchFoil, { params: { id }, body });
const remove = (rider, { id }) => rider.call(deleteFoil, { params: { id } });
const search = async (rider, q) => (await rider.call(searchCatalogue, { query: { q } })).items;
const weigh = (rider, riderWeightKg) => rider.call(patchMe, { body: { riderWeightKg } });
const read = (rider, { id }) => rider.call(getSession, { params: { id } });
const patch = (rider, { id }, body) => rider.call(patchSession, { params: { id }, body });
const rideOn = (rider, day) => rider.addSession(ride({ startedAt: `2026-06-${day}T09:00:00.000Z` }).bytes);
const refused = (field) => ({ status: 400, message: new RegExp(`^${field}: `) });

/** Works the power out anew from the session's track, and compares it in the detail and in the list. */
async function assertPower(rider, { id }, foil, weightKg) {
  const { analysis, track, stats } = await read(rider, { id });
  const listed = (await rider.call(listSessions)).items.find((session) => session.id === id);
  assert.deepEqual([stats.powerW, listed.stats.powerW], [analysis.powerW, analysis.powerW]);
  if (!foil || !weightKg) return assert.equal(analysis.powerW, null);
  const { friction, induced } = powerModel(foil, weightKg);
  const { meanCubedSpeed, meanInverseSpeed } = speedMoments(analysis.runs, track);
  assert.ok(Math.abs(analysis.powerW - friction * meanCubedSpeed - induced * meanInverseSpeed) < 1e-6);
}

test('foils are added, changed and deleted within the limits, and only by their owner', async () => {
  const [rider, other] = [await server.signIn(), await server.signIn()];
  for (const change of [{ name: ' ' }, { wingAreaCm2: 100 }, { spanMm: 1501 }, { mastCm: 80.5 }]) {
    await assert.rejects(add(rider, change), refused(Object.keys(change)[0]));
  }
  await assert.rejects(weigh(rider, 29), refused('riderWeightKg'));
  const foil = await add(rider, { name: ' Lake \n wing' });
  assert.deepEqual(foil, { ...FOIL, id: foil.id, ownerId: rider.user.id, shared: false, catalogueId: null });
  await assert.rejects(edit(rider, foil, { mastCm: 121 }), refused('mastCm'));
  assert.deepEqual(await edit(rider, foil, { mastCm: 75 }), { ...foil, mastCm: 75 });

  const session = await rideOn(other, 10);
  await assert.rejects(other.call(getFoil, { params: { id: foil.id } }), { status: 404 });
  await assert.rejects(edit(other, foil, { name: 'Mine' }), { status: 404 });
  await assert.rejects(remove(other, foil), { status: 404 });
  await assert.rejects(patch(other, session, { foilId: foil.id }), { status: 404 });
  assert.deepEqual((await other.call(listFoils)).items, []);
  assert.deepEqual((await rider.call(listFoils)).items, [{ ...foil, mastCm: 75 }]);

  await server.db.insert(foils).values(Array(MAX_FOILS_PER_RIDER - 1).fill({ ...FOIL, ownerId: rider.user.id }));
  await assert.rejects(add(rider), { status: 409, code: 'too_many_foils' });
  await remove(rider, foil);
  await assert.rejects(rider.call(getFoil, { params: { id: foil.id } }), { status: 404 });
});

test('a wing from the catalogue keeps its real dimensions, and only those', async () => {
  const rider = await server.signIn();
  const [{ id: catalogueId, wingAreaCm2, spanMm }] = await search(rider, 'sirus 5xl');
  assert.deepEqual([wingAreaCm2, spanMm], [3100, 2490]);
  await assert.rejects(add(rider, { spanMm }), refused('spanMm'));
  await assert.rejects(add(rider, { spanMm, catalogueId: 'unknown' }), refused('spanMm'));
  await assert.rejects(add(rider, { spanMm: 2500, catalogueId }), refused('spanMm'));
  const foil = await add(rider, { wingAreaCm2, spanMm, catalogueId });
  assert.equal((await edit(rider, foil, { name: 'Big one' })).spanMm, spanMm);
  await assert.rejects(edit(rider, foil, { wingAreaCm2: 3050 }), refused('wingAreaCm2'));
});

test('a shared foil is found without its owner, and outlives the account', async () => {
  const [owner, banned, other] = [await server.signIn(), await server.signIn(), await server.signIn()];
  await assert.rejects(add(owner, { name: 'Shit wing', shared: true }), { code: 'abusive_text' });
  const foil = await add(owner, { name: 'Garage Albatross' });
  await add(owner, { name: 'Private Albatross' });
  await add(banned, { name: 'Banned Albatross', shared: true });
  await server.db.update(users).set({ bannedAt: new Date() }).where(eq(users.id, banned.user.id));
  assert.deepEqual(await search(other, 'albatros'), []);

  await edit(owner, foil, { shared: true });
  const twin = await add(other, { name: 'garage albatross', shared: true });
  const entry = { ...FOIL, id: foil.id, source: 'rider', name: 'Garage Albatross' };
  assert.equal((await search(other, 'albatros')).length, 1);
  await remove(other, twin);
  await Promise.all([owner.call(deleteMe), banned.call(deleteMe)]);
  assert.deepEqual((await (await other.fetch('/foils/catalogue?q=albatros')).json()).items, [entry]);
});

test('power follows the foil, its dimensions, the weight and the runs; a deleted foil leaves its sessions', async () => {
  const rider = await server.signIn();
  const session = await rideOn(rider, 10);
  const foil = await add(rider);
  await patch(rider, session, { foilId: foil.id });
  await assertPower(rider, session, foil, null);

  const path = `/sessions/${session.id}`;
  const etag = (await rider.wire(path)).headers.etag;
  await weigh(rider, 72.5);
  assert.equal((await rider.wire(path, { 'if-none-match': etag })).status, 200);
  await assertPower(rider, session, foil, 72.5);
  const { powerW, avgSpeedMs } = (await read(rider, session)).analysis;
  const overSteady = powerW / powerWAt(powerModel(foil, 72.5), avgSpeedMs);
  assert.ok(overSteady > 1 && overSteady < 1.15, 'an uneven speed costs a little more than a steady one');

  const wider = await edit(rider, foil, { spanMm: 1400 });
  await assertPower(rider, session, wider, 72.5);
  await patch(rider, session, {
    overrides: session.analysis.runs.map(({ startT, endT }) => ({ startT, endT, verdict: 'exclude' })),
  });
  await assertPower(rider, session, null, null);
  await patch(rider, session, { overrides: [] });
  await assertPower(rider, session, wider, 72.5);
  await weigh(rider, null);
  await assertPower(rider, session, wider, null);
  await weigh(rider, 80);
  await patch(rider, session, { foilId: null });
  await assertPower(rider, session, null, 80);

  await patch(rider, session, { foilId: foil.id });
  await remove(rider, foil);
  assert.deepEqual(await read(rider, session), session);
});

test('a new session takes the foil of the latest ride that has one', async () => {
  const rider = await server.signIn();
  await weigh(rider, 80);
  const [current, earlier] = [await add(rider), await add(rider, { spanMm: 900 })];
  const [old, recent] = [await rideOn(rider, 10), await rideOn(rider, 20)];
  assert.equal(recent.foilId, null);
  await patch(rider, recent, { foilId: current.id });
  await patch(rider, old, { foilId: earlier.id });
  assert.deepEqual((await rider.call(listFoils)).items, [current, earlier]);

  const next = await rideOn(rider, 21);
  assert.equal(next.foilId, current.id);
  await assertPower(rider, next, current, 80);
});

test('power is right when changes of foil and weight race with analyses and deletions', async () => {
  const rider = await server.signIn();
  const first = await rideOn(rider, 10);
  const [kept, doomed] = [await add(rider), await add(rider, { spanMm: 900 })];
  await patch(rider, first, { foilId: kept.id });
  const gone = (error) => assert.equal(error.status, 404);

  const uploads = await Promise.all(
    [0, 1, 2, 3, 4, 5].map(async (i) => {
      const upload = await rider.upload(ride({ seed: i + 1 }).bytes);
      await Promise.all([
        weigh(rider, 60 + i),
        edit(rider, kept, { spanMm: 1000 + 50 * i }),
        i % 2 === 1 && patch(rider, upload, { foilId: doomed.id }).catch(gone),
        i === 3 && remove(rider, doomed),
        i === 4 && rider.call(deleteSession, { params: { id: first.id } }),
      ]);
      return upload;
    }),
  );

  const { riderWeightKg } = await rider.call(getMe);
  const [foil] = (await rider.call(listFoils)).items;
  for (const upload of uploads) {
    const { foilId } = await rider.analysed(upload.id);
    assert.ok(foilId === null || foilId === kept.id);
    await assertPower(rider, upload, foilId && foil, riderWeightKg);
  }
  assert.ok((await rider.call(listSessions)).items.some(({ stats }) => stats.powerW > 0));
});
