import assert from 'node:assert/strict';
import { hash } from 'node:crypto';
import { after, test } from 'node:test';
import { deleteMe } from '@pumpfoil/core/api/account';
import { eq } from 'drizzle-orm';
import { omit, pick } from 'es-toolkit';
import { readAllRows, rowsOnlyIn } from '../../test/all-rows.ts';
import { fallOut, useEverything } from '../../test/busy-rider.ts';
import { eventually } from '../../test/eventually.ts';
import { startTestServer } from '../../test/server.ts';
import { users } from '../auth/tables.ts';

const server = await startTestServer();
after(() => server.stop());

/** Tables that hold nothing of any rider. Any other must be filled by `useEverything`, or this test fails. */
const IMPERSONAL = [
  'drizzle.__drizzle_migrations',
  'used_nonces',
  'pgboss.bam',
  'pgboss.instance',
  'pgboss.job_dependency',
  'pgboss.queue',
  'pgboss.queue_stats',
  'pgboss.schedule',
  'pgboss.subscription',
  'pgboss.version',
  'pgboss.warning',
];

/** For each table, where the export has its rows, or why it has not. */
const EXPORTED_AS = {
  users: 'user',
  sign_ins: 'signIns',
  foils: 'foils',
  spots: 'spots',
  messages: 'messages',
  feedback: 'feedback',
  blocks: 'blocks',
  reports: 'reports',
  removals: 'removedByStaff',
  deleted_sessions: 'deletedSessions',
  sessions: 'sessions',
  session_recordings: 'sessions',
  session_figures: 'sessions',
  session_analyses: 'sessions',
};
const DERIVED_OR_SHORT_LIVED = [
  'chat_rooms',
  'shared_figures',
  'spot_bests',
  'sign_in_links',
  'rate_limits',
  'pgboss.job',
];

const readSettledRows = () =>
  eventually(async () => {
    const rows = await readAllRows(server.db);
    assert.ok(rows['pgboss.job'].every((job) => JSON.parse(job).state === 'completed'));
    return rows;
  });

test('of a deleted account only empty messages and ownerless spots and shared foils remain', async (t) => {
  const bystander = await server.signIn();
  const theirs = await useEverything(server, bystander, { lat: 46.2, lon: 6.1 });
  const bystandersSubject = hash('sha256', bystander.user.id, 'base64url');
  const personal = (rows) => ({
    ...omit(rows, IMPERSONAL),
    // What the bystander does about the rider is counted against the bystander.
    rate_limits: rows.rate_limits.filter((row) => !row.includes(bystandersSubject)),
    // Erasing sweeps up the jobs of every deleted session, whoever's it was.
    'pgboss.job': rows['pgboss.job'].filter((row) => !row.includes(theirs.deleted.id)),
  });
  const before = personal(await readSettledRows());

  const rider = await server.signIn('leaving');
  await server.link('leaving');
  await server.db.update(users).set({ appleSub: 'apple.0042' }).where(eq(users.id, rider.user.id));
  const things = await useEverything(server, rider);
  await fallOut({ rider, things }, { rider: bystander, things: theirs });
  const filled = rowsOnlyIn(personal(await readSettledRows()), before);
  assert.deepEqual(Object.keys(filled), Object.keys(before), 'Fill every table, or list it as impersonal.');

  await t.test('the export has something of every table, and nothing private of the bystander', async () => {
    const text = await (await rider.fetch('/me/export')).text();
    const exported = JSON.parse(text);
    for (const table of Object.keys(omit(filled, DERIVED_OR_SHORT_LIVED))) {
      assert.ok(Object.keys(exported[EXPORTED_AS[table]] ?? {}).length > 0, `The export lacks ${table}.`);
    }
    for (const secret of things.secrets) assert.ok(text.includes(secret), secret);
    const onlyTheirs = theirs.secrets.filter((secret) => !things.secrets.includes(secret));
    for (const secret of onlyTheirs) assert.ok(!text.includes(secret), secret);
  });

  await rider.call(deleteMe);
  const remaining = await readSettledRows();
  assert.deepEqual(rowsOnlyIn(before, personal(remaining)), {}, "The bystander's rows changed.");
  const { spots, foils, messages, chat_rooms: rooms, ...others } = rowsOnlyIn(personal(remaining), before);
  assert.deepEqual(others, {});
  const only = (rows, ...columns) => rows.map((row) => pick(row, columns));
  assert.deepEqual(only(spots, 'id', 'creator_id'), [{ id: things.spot.id, creator_id: null }]);
  assert.deepEqual(only(foils, 'id', 'owner_id'), [{ id: things.sharedFoil.id, owner_id: null }]);
  assert.deepEqual(only(messages, 'id', 'user_id', 'text'), [{ id: things.message.id, user_id: null, text: '' }]);
  assert.deepEqual(only(rooms, 'spot_id'), [{ spot_id: things.spot.id }]);

  const everything = JSON.stringify(remaining);
  const traces = [
    rider.user.id,
    'leaving',
    'apple.0042',
    things.displayName,
    things.message.text,
    things.sharedSession.id,
  ];
  const onlyOwn = things.secrets.filter((secret) => !theirs.secrets.includes(secret));
  for (const trace of [...traces, ...onlyOwn]) assert.ok(!everything.includes(trace), trace);
});
