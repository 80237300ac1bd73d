import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { deleteMe, exportMe } from '@pumpfoil/core/api/account';
import { deleteMessage, listMessages, postMessage } from '@pumpfoil/core/api/chat';
import { createFoil, getFoil, patchFoil } from '@pumpfoil/core/api/foils';
import * as api from '@pumpfoil/core/api/moderation';
import { getSession, patchSession } from '@pumpfoil/core/api/sessions';
import { viewSession } from '@pumpfoil/core/api/sharing';
import { getSpot, patchSpot } from '@pumpfoil/core/api/spots';
import { patchMe } from '@pumpfoil/core/api/user';
import { readAllRows } from '../../test/all-rows.ts';
import { addSpot, postEverything, sightings, WING } from '../../test/poster.ts';
import { ride } from '../../test/rides.ts';
import { startTestServer } from '../../test/server.ts';

const server = await startTestServer();
after(() => server.stop());

const EVERYWHERE = ['message', 'spot', 'session', 'standing', 'foil'];
const NOT_FOUND = { status: 404, code: 'not_found' };
const at = ({ id }, body?) => ({ params: { id }, body });
const report = (rider, kind, { id }) => rider.call(api.reportContent, { body: { kind, id, reason: 'abuse' } });

async function reportsOn({ user }) {
  const { items } = await server.staff.call(api.listReports, { query: { limit: 200 } });
  return items.filter(({ authorId }) => authorId === user.id);
}

async function scene() {
  const [author, viewer] = [await server.signIn(), await server.signIn()];
  const place = await addSpot(viewer);
  const posted = await postEverything(author, place);
  const seenBy = (rider) => sightings(rider, place, posted);
  assert.deepEqual(await seenBy(viewer), EVERYWHERE);
  return { author, viewer, place, posted, seenBy };
}

test('the rules are accepted once, for every device of the account', async () => {
  const rider = await server.signIn('careful');
  assert.deepEqual(await rider.call(api.getRules), { acceptedAt: null });
  const accepted = await rider.call(api.acceptRules);
  assert.ok(accepted.acceptedAt);
  const elsewhere = await server.signIn('careful');
  assert.deepEqual([await elsewhere.call(api.getRules), await elsewhere.call(api.acceptRules)], [accepted, accepted]);
});

test('abuse is refused wherever others would read it, and nowhere else', async () => {
  const rider = await server.signIn();
  const spot = await addSpot(rider, 'Étang de Bitche');
  const name = 'Fuck this';
  const foil = await rider.call(createFoil, { body: { ...WING, name } });
  await rider.call(patchSession, at(await rider.addSession(ride().bytes), { note: name }));
  for (const attempt of [
    () => addSpot(rider, name),
    () => rider.call(patchSpot, at(spot, { name })),
    () => rider.call(postMessage, at(spot, { text: name })),
    () => rider.call(patchMe, { body: { displayName: name } }),
    () => rider.call(createFoil, { body: { ...WING, name, shared: true } }),
    () => rider.call(patchFoil, at(foil, { shared: true })),
  ]) {
    await assert.rejects(attempt, { status: 400, code: 'abusive_text' }, String(attempt));
  }
});

test('a block hides two riders from each other and from nobody else, until it is lifted', async () => {
  const { author, viewer, place, posted, seenBy } = await scene();
  const own = await postEverything(viewer, place);
  const blockedBy = async (rider) => (await rider.call(api.listBlocked)).items.map(({ id }) => id);

  await viewer.call(api.blockRider, at(author.user));
  await viewer.call(api.blockRider, at(author.user));
  await author.call(api.unblockRider, at(viewer.user));
  assert.deepEqual([await seenBy(viewer), await sightings(author, place, own)], [['spot'], ['spot']]);
  await assert.rejects(viewer.call(viewSession, at(posted.session)), NOT_FOUND);
  await assert.rejects(report(viewer, 'message', posted.message), NOT_FOUND);
  assert.deepEqual(await seenBy(await server.signIn()), EVERYWHERE);
  assert.deepEqual([await blockedBy(viewer), await blockedBy(author)], [[author.user.id], []]);

  await viewer.call(api.unblockRider, at(author.user));
  assert.deepEqual([await seenBy(viewer), await blockedBy(viewer)], [EVERYWHERE, []]);
  await assert.rejects(viewer.call(api.blockRider, at(viewer.user)), { status: 400 });
  await assert.rejects(viewer.call(api.blockRider, at({ id: randomUUID() })), NOT_FOUND);
});

test("a report counts once, outlasts its author's edits, and goes with their account", async () => {
  const { author, viewer, place, posted } = await scene();
  const { word, message, spot, session, foil } = posted;
  await author.call(patchMe, { body: { displayName: `Name ${word}` } });
  for (const kind of api.CONTENT_KINDS) await Promise.all([1, 2].map(() => report(viewer, kind, posted[kind])));
  await assert.rejects(report(author, 'spot', spot), { status: 400 });

  await author.call(patchMe, { body: { displayName: 'Harmless' } });
  await author.call(deleteMessage, { params: { id: place.id, messageId: message.id } });
  await author.call(patchSpot, at(spot, { name: 'Harmless' }));
  await author.call(patchSession, at(session, { shared: false }));
  await author.call(patchFoil, at(foil, { name: 'Harmless', shared: false }));
  for (const kind of ['message', 'session', 'foil'])
    await assert.rejects(report(viewer, kind, posted[kind]), NOT_FOUND);
  await report(viewer, 'spot', spot);

  const reports = await reportsOn(author);
  assert.deepEqual(reports.map(({ content }) => content.kind).sort(), api.CONTENT_KINDS.toSorted());
  for (const { content, text, authorName, reporterId } of reports) {
    assert.deepEqual([content.id, authorName, reporterId], [posted[content.kind].id, `Name ${word}`, viewer.user.id]);
    assert.ok(text.includes(content.kind === 'session' ? place.name : word), text);
  }

  await author.call(deleteMe);
  const stored = JSON.stringify(await readAllRows(server.db));
  assert.deepEqual([stored.includes(word), stored.includes(author.user.id)], [false, false]);
});

test('reports are limited per rider', async () => {
  const [rider, other] = [await server.signIn(), await server.signIn()];
  const spot = await addSpot(await server.signIn());
  for (let sent = 0; sent < 30; sent++) await report(rider, 'spot', spot);
  await assert.rejects(report(rider, 'spot', spot), { status: 429 });
  await report(other, 'spot', spot);
});

test('removed content leaves the community for good, and takes nothing private or of others with it', async () => {
  const { author, viewer, posted, seenBy } = await scene();
  const { spot, session, foil } = posted;
  await viewer.call(postMessage, at(spot, { text: 'Still here' }));
  for (const kind of api.CONTENT_KINDS) {
    await report(viewer, kind, posted[kind]);
    await server.staff.call(api.removeContent, { params: { kind, id: posted[kind].id } });
    await assert.rejects(server.staff.call(api.removeContent, { params: { kind, id: randomUUID() } }), NOT_FOUND);
  }
  assert.deepEqual([await seenBy(viewer), await reportsOn(author)], [[], []]);

  const REMOVED = { status: 403, code: 'content_removed' };
  await assert.rejects(author.call(patchSession, at(session, { shared: true })), REMOVED);
  await assert.rejects(author.call(patchFoil, at(foil, { shared: true })), REMOVED);
  await assert.rejects(author.call(patchSpot, at(spot, { name: posted.word })), { status: 403 });
  assert.deepEqual((await author.call(getSession, at(session))).analysis, session.analysis);
  assert.equal((await author.call(getFoil, at(foil))).name, foil.name);
  assert.equal((await viewer.call(getSpot, at(spot))).name, '0.0, 0.0');
  assert.equal((await viewer.call(listMessages, at(spot))).items[0].text, 'Still here');
});

test('a ban closes the community and hides what was posted, and leaves the rider all that is theirs', async () => {
  const { author, viewer, place, posted, seenBy } = await scene();
  const busySpot = await addSpot(author);
  const others = await postEverything(viewer, busySpot);
  await server.staff.call(api.banRider, at(author.user));

  assert.deepEqual(await seenBy(viewer), []);
  await assert.rejects(viewer.call(viewSession, at(posted.session)), NOT_FOUND);
  assert.deepEqual(await sightings(viewer, busySpot, others), EVERYWHERE);
  await assert.rejects(author.call(viewSession, at(others.session)), NOT_FOUND);
  for (const attempt of [
    () => author.call(api.getRules),
    () => author.call(listMessages, at(place)),
    () => author.call(postMessage, at(place, { text: 'Hello' })),
    () => addSpot(author),
    () => author.call(patchSession, at(posted.session, { shared: true })),
    () => author.call(createFoil, { body: { ...WING, name: 'Wing', shared: true } }),
    () => report(author, 'spot', place),
  ]) {
    await assert.rejects(attempt, { status: 403, code: 'banned' }, String(attempt));
  }
  const later = await author.addSession(ride().bytes);
  await author.call(patchSession, at(later, { note: 'Mine', shared: false }));
  const exported = await (await author.fetch(exportMe.path)).json();
  assert.deepEqual(exported.sessions.map(({ id }) => id).sort(), [posted.session.id, later.id].sort());

  await server.staff.call(api.unbanRider, at(author.user));
  assert.deepEqual([await seenBy(viewer), await seenBy(author)], [EVERYWHERE, EVERYWHERE]);

  await server.staff.call(api.banRider, at(author.user));
  await author.call(deleteMe);
  assert.deepEqual(await seenBy(viewer), ['message'], 'only the empty row of a deleted user comes back');
});

test("staff routes refuse riders, and riders' routes close with the community", async (t) => {
  const rider = await server.signIn();
  await server.restart({ PUMPFOIL_COMMUNITY_ENABLED: 'false' });
  t.after(() => server.restart());
  const input = { params: { kind: 'spot', id: rider.user.id } };
  for (const endpoint of Object.values(api).filter(({ path }) => path)) {
    const refusal = endpoint.staff ? { status: 401 } : { status: 403, code: 'community_disabled' };
    await assert.rejects(rider.call(endpoint, input), refusal, endpoint.path);
  }
});
