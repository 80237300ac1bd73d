import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import fs from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { sql } from 'drizzle-orm';
import { createEmbeddedDatabase, createTemporaryDir, openForTest, rethrow } from '../../../test/database.ts';
import { eventually } from '../../../test/eventually.ts';
import { databaseDir } from './data-folder.ts';
import { openEmbedded } from './open-embedded.ts';
import { UPKEEP_INTERVAL_MS } from './upkeep.ts';

function spawnScript(t, script) {
  const prelude = `import { openEmbedded } from '${import.meta.resolve('./open-embedded.ts')}';`;
  const child = spawn(process.execPath, ['--expose-gc', '--input-type=module', '--eval', prelude + script], {
    stdio: ['pipe', 'pipe', 'inherit'],
  });
  t.after(() => child.kill('SIGKILL'));
  return child;
}

const firstRow = async (db, query) => (await db.execute(query)).rows[0];

test('a commit syncs the log before it returns, and a checkpoint syncs folders', async (t) => {
  const created = await createEmbeddedDatabase();
  const { db } = await openForTest(t, created);
  const inodeOf = (path) => fs.statSync(join(databaseDir(created.dataDir), path)).ino;
  const synced = new Set();
  const { fsyncSync } = fs;
  t.mock.method(fs, 'fsyncSync', (descriptor) => {
    synced.add(fs.fstatSync(descriptor).ino);
    fsyncSync(descriptor);
  });

  await db.execute(sql`create table notes (text text)`);
  const { segment } = await firstRow(db, sql`select pg_walfile_name(pg_current_wal_lsn()) as segment`);
  assert.ok(synced.has(inodeOf(`pg_wal/${segment}`)));

  await db.execute(sql`checkpoint`);
  assert.ok(synced.has(inodeOf('pg_xact')));
});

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

test("binary values bypass PGlite's slow codec, in both directions", async (t) => {
  const { db } = await openForTest(t, await createEmbeddedDatabase());
  const bytes = new Uint8Array(randomBytes(100_000)).subarray(7, 90_007);
  const encodeText = t.mock.method(TextEncoder.prototype, 'encodeInto');

  const { echo } = await firstRow(db, sql`select ${bytes}::bytea as echo`);

  const textLengths = encodeText.mock.calls.map((call) => call.arguments[0].length);
  assert.ok(textLengths.length > 0 && Math.max(...textLengths) < bytes.length);
  assert.deepEqual(echo, Buffer.from(bytes));
});

test('queued transactions leave room for other work, also after one has failed', async (t) => {
  const { db } = await openForTest(t, await createEmbeddedDatabase());
  const events = [];
  await Promise.allSettled([
    db.transaction(async (tx) => {
      setImmediate(() => events.push('other work'));
      tx.rollback();
    }),
    db.transaction(async () => events.push('second')),
  ]);
  assert.deepEqual(events, ['other work', 'second']);
});

test('a kill in the middle of the first start leaves a folder that opens', async (t) => {
  const dataDir = await createTemporaryDir();
  const first = spawnScript(
    t,
    `import fs from 'node:fs';
     const { writeSync } = fs;
     fs.writeSync = (...args) => {
       if (fs.globSync('*/PG_VERSION', { cwd: ${JSON.stringify(dataDir)} }).length) process.kill(process.pid, 'SIGKILL');
       return writeSync(...args);
     };
     await openEmbedded(${JSON.stringify(dataDir)}, console.error);`,
  );
  assert.deepEqual(await once(first, 'exit'), [null, 'SIGKILL']);

  const { db } = await openForTest(t, { dataDir, remove: () => fs.rmSync(dataDir, { recursive: true }) });
  assert.deepEqual((await db.execute(sql`select * from users`)).rows, []);
});
