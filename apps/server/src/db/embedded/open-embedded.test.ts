import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs';
import { test } from 'node:test';
import { sql } from 'drizzle-orm';
import { createEmbeddedDatabase, createTemporaryDir, openForTest, rethrow } from '../../../test/database.ts';
import { eventually } from '../../../test/eventually.ts';
import { openEmbedded } from './open-embedded.ts';
import { UPKEEP_INTERVAL_MS } from './upkeep.ts';

function spawnScript(t, script, env = {}) {
  const prelude = `import { openEmbedded } from '${import.meta.resolve('./open-embedded.ts')}';`;
  const child = spawn(process.execPath, ['--expose-gc', '--input-type=module', '--eval', prelude + script], {
    stdio: ['pipe', 'pipe', 'inherit'],
    env,
  });
  t.after(() => child.kill('SIGKILL'));
  return child;
}

const firstRow = async (db, query) => (await db.execute(query)).rows[0];

test('a second process is refused while the first lives, and finds its rows once it is killed', async (t) => {
  const created = await createEmbeddedDatabase();
  const first = spawnScript(
    t,
    `const { db } = await openEmbedded(${JSON.stringify(created.dataDir)}, console.error);
     await db.execute("create table notes as select 'kept' as text");
     gc();
     console.log('ready');
     process.stdin.resume();`,
  );
  await once(first.stdout, 'data');
  await assert.rejects(openEmbedded(created.dataDir, rethrow), /Another process is using the database/);

  first.kill('SIGKILL');
  await once(first, 'exit');
  const { db } = await openForTest(t, created);
  assert.deepEqual(await firstRow(db, sql`select * from notes`), { text: 'kept' });
});

test('upkeep frees the space of deleted rows, refreshes statistics and makes a checkpoint', async (t) => {
  t.mock.timers.enable({ apis: ['setInterval'] });
  const { db } = await openForTest(t, await createEmbeddedDatabase());
  await db.execute(sql`create table numbers as select generate_series(1, 20000) as n`);
  await db.execute(sql`delete from numbers where n > 10`);
  const { written } = await firstRow(db, sql`select pg_current_wal_lsn() as written, pg_stat_force_next_flush()`);

  t.mock.timers.tick(UPKEEP_INTERVAL_MS);

  const state = sql`
    select (pg_relation_size('numbers') / 8192)::int as pages,
      exists (select from pg_stats where tablename = 'numbers') as analysed,
      redo_lsn >= ${written} as checkpointed
    from pg_control_checkpoint()`;
  await eventually(async () => {
    assert.deepEqual(await firstRow(db, state), { pages: 1, analysed: true, checkpointed: true });
  });
});

test('a statement does not wait for the queued transactions, which go on after one has failed', async (t) => {
  const { db } = await openForTest(t, await createEmbeddedDatabase());
  const events = [];
  await Promise.allSettled([
    db.transaction(async (tx) => {
      db.execute(sql`select 1`).then(() => events.push('statement'));
      await tx.execute(sql`select 1`);
      tx.rollback();
    }),
    db.transaction(async () => events.push('second')),
  ]);
  assert.deepEqual(events, ['statement', 'second']);
});

test('a transaction that swallows a failure does not pass for committed, nor outlive its end', async (t) => {
  const { db } = await openForTest(t, await createEmbeddedDatabase());
  const swallow = (tx) => tx.execute(sql`select 1 / 0`).catch((error) => assert.equal(error.cause.code, '22012'));
  await assert.rejects(db.transaction(swallow), /rolled back/);

  const ended = await db.transaction(async (tx) => tx);
  await assert.rejects(ended.execute(sql`select 1`), ({ cause }) => /has ended/.test(cause.message));
});

test('a kill in the middle of the first start leaves a folder that opens', async (t) => {
  const dataDir = await createTemporaryDir();
  const killWhenHalfMade = `import fs from 'node:fs';
    const { writeSync } = fs;
    fs.writeSync = (...args) => {
      if (fs.globSync('*/PG_VERSION', { cwd: ${JSON.stringify(dataDir)} }).length) process.kill(process.pid, 'SIGKILL');
      return writeSync(...args);
    };`;
  const first = spawnScript(t, `await openEmbedded(${JSON.stringify(dataDir)}, console.error);`, {
    NODE_OPTIONS: `--import=data:text/javascript,${encodeURIComponent(killWhenHalfMade)}`,
  });
  assert.deepEqual(await once(first, 'exit'), [null, 'SIGKILL']);

  const { db } = await openForTest(t, { dataDir, remove: () => fs.rmSync(dataDir, { recursive: true }) });
  assert.deepEqual((await db.execute(sql`select * from users`)).rows, []);
});
