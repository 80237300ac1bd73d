import assert from 'node:assert/strict';
import { join } from 'node:path';
import { describe, test } from 'node:test';
import { getSession, retrySession } from '@pumpfoil/core/api/sessions';
import { TASK_TIMEOUT_S } from '../../src/sessions/recording-pool.ts';
import { createCluster } from '../cluster.ts';
import { createEmbeddedDatabase, runSql } from '../database.ts';
import { eventually } from '../eventually.ts';
import { ride } from '../rides.ts';
import { surviveRandomKills } from './random-kills.ts';
import { createSabotagedCluster } from './sabotage.ts';

// The first test mostly waits for a timeout, so the others run meanwhile.
describe('a server on the embedded database', { concurrency: 2 }, () => {
  test('fails only the session whose analysis hangs, throws or ends its thread, and Retry works', async (t) => {
    const cluster = createSabotagedCluster(t, await createEmbeddedDatabase());
    const server = await cluster.start();
    const rider = (await cluster.signIn(server)).at(server);
    const broken = [];
    for (const fault of ['hang', 'throw', 'endThread']) {
      const { id, bytes } = ride();
      const { struck, mend } = cluster.sabotage(id, fault);
      await rider.upload(bytes);
      await struck();
      broken.push({ id, mend });
      assert.equal((await rider.addSession(ride().bytes)).status, 'analyzed');
    }

    for (const { id, mend } of broken) {
      const hasFailed = async () => assert.equal((await rider.call(getSession, { params: { id } })).status, 'failed');
      await eventually(hasFailed, 3 * TASK_TIMEOUT_S * 1000);
      mend();
      await rider.call(retrySession, { params: { id } });
      assert.equal((await rider.analysed(id)).status, 'analyzed');
    }
  });

  test('analyses every acknowledged session exactly once, whenever it is killed', async (t) => {
    await surviveRandomKills(t, await createEmbeddedDatabase());
  });

  test('gives up on a recording that kills it every time, rather than die for ever', async (t) => {
    const database = await createEmbeddedDatabase();
    const cluster = createSabotagedCluster(t, database);
    const api = await cluster.start('api');
    const rider = await cluster.signIn(api);
    const { id, bytes } = ride();
    await rider.at(api).upload(bytes);
    await api.end('SIGTERM');

    // Two tries show as much as five, and each costs a start.
    await runSql(database, 'update pgboss.job set retry_limit = 1');
    cluster.sabotage(id, 'killProcess');
    for (let tries = 0; tries < 2; tries++) assert.deepEqual(await cluster.launch().exited, [null, 'SIGKILL']);

    assert.equal((await rider.at(await cluster.start()).analysed(id)).status, 'failed');
  });

  test('is backed up while it runs, and the restored one finishes the waiting analysis', async (t) => {
    const database = await createEmbeddedDatabase();
    const cluster = createCluster(t, database);
    const api = await cluster.start('api');
    const rider = await cluster.signIn(api);
    const [before, after] = [ride(), ride()];
    const file = join(database.dataDir, 'backup.tar.gz');

    await rider.at(api).upload(before.bytes);
    await cluster.run('backup', file);
    await rider.at(api).upload(after.bytes);
    await api.end('SIGTERM');
    await assert.rejects(cluster.run('restore', file), { code: 1, stderr: /^pumpfoil: .* --replace .*\n$/ });
    await cluster.run('restore', file, '--replace');

    const restored = rider.at(await cluster.start());
    assert.equal((await restored.analysed(before.id)).status, 'analyzed');
    await assert.rejects(restored.call(getSession, { params: { id: after.id } }), { status: 404 });
  });
});
