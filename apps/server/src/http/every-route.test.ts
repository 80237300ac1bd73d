import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { signOut } from '@pumpfoil/core/api/auth';
import { omit, partition, pickBy } from 'es-toolkit';
import { readAllRows, rowsOnlyIn } from '../../test/all-rows.ts';
import { useEverything } from '../../test/busy-rider.ts';
import { fileForm } from '../../test/client.ts';
import { ride } from '../../test/rides.ts';
import { startTestServer } from '../../test/server.ts';

const server = await startTestServer();
after(() => server.stop());

const owner = await server.signIn();
const { spot, foil, sharedFoil, session, sharedSession, message, secrets } = await useEverything(server, owner);
const sessionIds = [session.id, sharedSession.id];
const foilIds = [foil.id, sharedFoil.id];

const PUBLIC = ['GET /health', 'GET /config', 'POST /auth/apple', 'POST /auth/link', 'POST /auth/apple/notifications'];

const FOR_STAFF = [
  'POST /staff/links',
  'GET /staff/feedback',
  'POST /staff/badges',
  'GET /staff/reports',
  'DELETE /staff/reports/{id}',
  'DELETE /staff/content/{kind}/{id}',
  'GET /staff/bans',
  'PUT /staff/bans/{id}',
  'DELETE /staff/bans/{id}',
];

/** Requests that any rider may make, aimed at the owner's things wherever a route can name them. */
const FOR_ANY_RIDER = {
  'GET /me': {},
  'PATCH /me': { body: { displayName: 'Rider B', riderWeightKg: 60 } },
  'DELETE /me': {},
  'GET /me/export': {},
  'POST /auth/sign-out': {},
  'POST /feedback': { body: { text: 'Some feedback', userId: owner.user.id } },
  'GET /sessions': {},
  'POST /sessions': { file: ride().bytes },
  'GET /sessions/{id}': { ids: [sharedSession.id] },
  'GET /sessions/{id}/shared': { ids: [sharedSession.id] },
  'GET /records': {},
  'GET /progress': { query: `period=year&timeZone=UTC&spotId=${spot.id}` },
  'GET /progress/foils': {},
  'GET /progress/spots': {},
  'GET /foils': {},
  'GET /foils/catalogue': { query: 'q=wing' },
  'POST /foils': { body: { ...foil, name: 'Another wing' } },
  'GET /spots': {},
  'GET /spots/map': { query: 'west=8&south=47&east=9&north=48' },
  'POST /spots': { body: { ...spot, name: 'Another dock', lat: 10 } },
  'GET /spots/{id}': { ids: [spot.id] },
  'GET /spots/{id}/sessions': { ids: [spot.id] },
  'GET /spots/{id}/leaderboard': { ids: [spot.id] },
  'GET /spots/{id}/messages': { ids: [spot.id] },
  'POST /spots/{id}/messages': { ids: [spot.id], body: { text: 'Hello', userId: owner.user.id } },
  'GET /me/rules': {},
  'PUT /me/rules': {},
  'GET /me/blocks': {},
  'PUT /me/blocks/{id}': { ids: [owner.user.id] },
  'DELETE /me/blocks/{id}': { ids: [owner.user.id] },
  'POST /reports': { body: { kind: 'session', id: sharedSession.id } },
};

/** Requests that only the owner may make. The deletions come last, since the owner does make them. */
const FOR_THE_OWNER = {
  'POST /sessions': { file: session.bytes },
  'GET /sessions/{id}': { ids: [session.id] },
  'GET /sessions/{id}/file': { ids: sessionIds },
  'GET /sessions/{id}/gpx': { ids: sessionIds },
  'POST /sessions/{id}/retry': { ids: sessionIds },
  'PATCH /sessions/{id}': { ids: sessionIds, body: { note: 'Changed', shared: true } },
  'GET /foils/{id}': { ids: foilIds },
  'PATCH /foils/{id}': { ids: foilIds, body: { name: 'Changed' } },
  'PATCH /spots/{id}': { ids: [spot.id], body: { name: 'Changed' } },
  'DELETE /spots/{id}/messages/{messageId}': { ids: [spot.id] },
  'DELETE /sessions/{id}': { ids: sessionIds },
  'DELETE /foils/{id}': { ids: foilIds },
  'DELETE /spots/{id}': { ids: [spot.id] },
};

const { paths } = await (await server.anonymous.fetch('/openapi.json')).json();
const operations = Object.entries(paths).flatMap(([path, methods]) =>
  Object.entries(methods).map(([method, { security }]) => ({ route: `${method.toUpperCase()} ${path}`, security })),
);

/** Makes a request once for each of its ids, and gives the answers. */
async function send(client, route, { ids = [owner.user.id], query = '', body, file } = {}) {
  const [method, path] = route.split(' ');
  const content = body ? { body: JSON.stringify(body), headers: { 'content-type': 'application/json' } } : {};
  const answers = [];
  for (const id of ids) {
    const init = { method, ...content, ...(file && { body: fileForm(file) }) };
    const response = await client.fetch(
      `${path.replace('{messageId}', message.id).replaceAll(/{\w+}/g, id)}?${query}`,
      init,
    );
    answers.push({ status: response.status, text: await response.text() });
  }
  return answers;
}

test('every route of the OpenAPI document is on a list here', () => {
  const listed = [...PUBLIC, ...FOR_STAFF, ...Object.keys({ ...FOR_ANY_RIDER, ...FOR_THE_OWNER })];
  assert.deepEqual(operations.map(({ route }) => route).sort(), listed.sort());
});

test('every route needs a valid token of its own kind, unless it is listed as public', async () => {
  const signedOut = await server.signIn();
  await signedOut.call(signOut);
  const [open, guarded] = partition(operations, ({ route }) => PUBLIC.includes(route));
  for (const { route, security } of open) {
    assert.deepEqual(security, [], route);
    assert.notEqual((await send(server.anonymous, route))[0].status, 401, route);
  }
  for (const { route, security } of guarded) {
    const [kind, otherKind] = FOR_STAFF.includes(route) ? ['staff', owner] : ['rider', server.staff];
    assert.deepEqual(security, [{ [kind]: [] }], route);
    for (const client of [server.anonymous, signedOut, otherKind]) {
      assert.equal((await send(client, route))[0].status, 401, route);
    }
  }
});

test("a second rider can neither read nor change the first one's things", async () => {
  // Jobs move on by themselves, and a chat room counts every rider's messages.
  const isOwned = (table) => !table.startsWith('pgboss.') && table !== 'chat_rooms';
  const readRows = async () => pickBy(await readAllRows(server.db), (_, table) => isOwned(table));
  const before = await readRows();

  for (const [requests, isExpected] of [
    [FOR_ANY_RIDER, (status) => status < 300],
    [FOR_THE_OWNER, (status) => [403, 404, 409].includes(status)],
  ]) {
    for (const [route, request] of Object.entries(requests)) {
      // A new rider each time, since some routes end a sign-in or an account.
      for (const { status, text } of await send(await server.signIn(), route, request)) {
        assert.ok(isExpected(status), `${route} gave ${status} ${text.slice(0, 200)}`);
        for (const secret of secrets) assert.ok(!text.includes(secret), `${route} gave ${secret}`);
      }
    }
  }
  const second = await server.signIn();
  const { id } = await second.addSession(ride().bytes);
  const [borrowing] = await send(second, 'PATCH /sessions/{id}', { ids: [id], body: { foilId: foil.id } });
  assert.equal(borrowing.status, 404);

  const now = await readRows();
  assert.deepEqual(rowsOnlyIn(before, now), {}, 'Rows were changed or deleted.');
  const added = omit(rowsOnlyIn(now, before), ['blocks', 'reports']);
  assert.ok(!JSON.stringify(added).includes(owner.user.id), "Rows were added in the owner's name.");

  // The refusals were for who asked, not for what was asked.
  for (const [route, request] of Object.entries(FOR_THE_OWNER)) {
    for (const { status } of await send(owner, route, request)) assert.ok(status < 300, `${route} gave ${status}`);
  }
});
