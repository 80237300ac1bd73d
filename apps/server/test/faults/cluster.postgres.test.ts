import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { after, describe, test } from 'node:test';
import { signInWithLink, signOut } from '@pumpfoil/core/api/auth';
import { getHealth } from '@pumpfoil/core/api/config';
import { listSessions } from '@pumpfoil/core/api/sessions';
import { getMe } from '@pumpfoil/core/api/user';
import pg from 'pg';
import { createClient } from '../client.ts';
import { createCluster } from '../cluster.ts';
import { createEmbeddedDatabase, createPostgresDatabase } from '../database.ts';
import { eventually } from '../eventually.ts';
import { startPostgres } from '../postgres.ts';
import { ride } from '../rides.ts';
import { surviveRandomKills } from './random-kills.ts';
import { createSabotagedCluster } from './sabotage.ts';

const postgres = await startPostgres();
after(postgres.stop);
const newDatabase = () => createPostgresDatabase(postgres.url);
const startAll = (cluster, ...roles) => Promise.all(roles.map((role) => cluster.start(role)));
const assertAnalysed = async (client, id) => assert.equal((await client.analysed(id)).status, 'analyzed');

/** Uploads a session and returns once a worker is stuck in its analysis, where it stays until `mend`. */
async function holdInAnalysis(cluster, client) {
  const { id, bytes } = ride();
  const { struck, mend } = cluster.sabotage(id, 'hang');
  await client.upload(bytes);
  await struck();
  return { id, mend };
}

// Several of these mostly wait for a lost job to be noticed, so they run side by side.
describe('servers on PostgreSQL', { concurrency: 3 }, () => {
  test("take over from a worker that freezes while it holds a rider's lock", async (t) => {
    const database = await newDatabase();
    const cluster = createSabotagedCluster(t, database);
    const [api, worker] = await startAll(cluster, 'api', 'worker');
    const rider = (await cluster.signIn(api)).at(api);
    const { id, mend } = await holdInAnalysis(cluster, rider);

    // The worker queues for the lock behind us, freezes, and is then given the lock.
    const blocker = new pg.Client(database.databaseUrl);
    await blocker.connect();
    await blocker.query('begin; select from users for update');
    mend();
    const waiters = 'select from pg_locks where not granted and pg_backend_pid() = any(pg_blocking_pids(pid))';
    await eventually(async () => assert.equal((await blocker.query(waiters)).rowCount, 1));
    worker.signal('SIGSTOP');
    await blocker.end();

    const relief = await cluster.start('worker');
    await assertAnalysed(rider, id);
    await relief.end('SIGTERM');
    worker.signal('SIGCONT');
    assert.equal((await rider.addSession(ride().bytes)).status, 'analyzed');
  });

  test('analyse every acknowledged session exactly once, whenever they are killed', async (t) => {
    await surviveRandomKills(t, await newDatabase());
  });

  test('outlive a crash of the database, and finish the analysis that it interrupted', async (t) => {
    const crashing = await startPostgres();
    const cluster = createSabotagedCluster(t, await createPostgresDatabase(crashing.url));
    t.after(crashing.stop);
    const [api, worker] = await startAll(cluster, 'api', 'worker');
    const rider = (await cluster.signIn(api)).at(api);
    const { id, mend } = await holdInAnalysis(cluster, rider);
    const later = ride();

    await crashing.restart(async () => {
      mend();
      await assert.rejects(rider.call(getHealth), { status: 503 });
      // Only a 5xx makes the phone keep both the file and its sign-in.
      await assert.rejects(rider.upload(later.bytes), ({ status }) => status >= 500);
    });

    assert.equal((await rider.addSession(later.bytes)).status, 'analyzed');
    await assertAnalysed(rider, id);
    for (const server of [api, worker]) assert.deepEqual(await server.end('SIGTERM'), [0, null]);
  });

  test('finish the analysis of a worker that is killed, and let one that is told to stop finish its own', async (t) => {
    const cluster = createSabotagedCluster(t, await newDatabase());
    const [api, killed] = await startAll(cluster, 'api', 'worker');
    const rider = (await cluster.signIn(api)).at(api);
    const orphan = await holdInAnalysis(cluster, rider);
    await killed.end('SIGKILL');
    orphan.mend();

    const stopped = await cluster.start('worker');
    await assertAnalysed(rider, orphan.id);

    const last = await holdInAnalysis(cluster, rider);
    stopped.signal('SIGTERM');
    last.mend();
    assert.deepEqual(await stopped.exited, [0, null]);
    await assertAnalysed(rider, last.id);
  });

  test('behave as one with two API and two worker processes', async (t) => {
    const limits = { PUMPFOIL_UPLOADS_PER_HOUR: '20', PUMPFOIL_FAILED_SIGN_INS_PER_MINUTE: '2' };
    const cluster = createCluster(t, await newDatabase(), limits);
    const apis = (await startAll(cluster, 'api', 'api', 'worker', 'worker')).slice(0, 2);
    const rider = await cluster.signIn(apis[0]);
    const clients = apis.map(rider.at);

    const rides = Array.from({ length: 10 }, () => ride());
    await Promise.all(rides.flatMap(({ bytes }) => clients.map((client) => client.upload(bytes))));
    for (const { id } of rides) await assertAnalysed(clients[1], id);
    const { items } = await clients[0].call(listSessions);
    assert.deepEqual(items.map(({ id }) => id).sort(), rides.map(({ id }) => id).sort());
    for (const client of clients) await assert.rejects(client.upload(ride().bytes), { status: 429 });

    const guess = ({ url }) => createClient(url).call(signInWithLink, { body: { code: 'x'.repeat(43) } });
    for (const api of apis) await assert.rejects(guess(api), { status: 401 });
    for (const api of apis) await assert.rejects(guess(api), { status: 429 });

    await clients[0].call(signOut);
    await assert.rejects(clients[1].call(getMe), { status: 401 });
  });

  test('carry on from an embedded database, with its riders signed in and its waiting analysis', async (t) => {
    const source = await createEmbeddedDatabase();
    const embedded = createCluster(t, source);
    const api = await embedded.start('api');
    const rider = await embedded.signIn(api);
    const { id, bytes } = ride();
    await rider.at(api).upload(bytes);
    await api.end('SIGTERM');

    const { tokenSecret } = JSON.parse(readFileSync(join(source.dataDir, 'secrets.json'), 'utf8'));
    const cluster = createCluster(t, await newDatabase(), { PUMPFOIL_TOKEN_SECRET: tokenSecret });
    await cluster.run('move-to-postgres', '--data', source.dataDir);

    await assertAnalysed(rider.at(await cluster.start()), id);
    await assert.rejects(cluster.run('backup', join(source.dataDir, 'backup')), { code: 1, stderr: /pg_dump/ });
  });
});
