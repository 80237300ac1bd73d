import assert from 'node:assert/strict';
import { readdir, readFile, rm, stat, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { test } from 'node:test';
import { setImmediate } from 'node:timers/promises';
import { sql } from 'drizzle-orm';
import * as tar from 'tar';
import { createEmbeddedDatabase, createTemporaryDir, rethrow } from '../../test/database.ts';
import { openEmbedded } from '../db/embedded/open-embedded.ts';
import { UPKEEP_INTERVAL_MS } from '../db/embedded/upkeep.ts';
import { createBackup, restoreBackup } from './archive.ts';

/** Each entry is two rows in one transaction, so a backup that tore a transaction apart would not balance. */
const addEntry = (db, n) =>
  db.transaction(async (tx) => {
    await tx.execute(sql`insert into debits values (${n})`);
    await tx.execute(sql`insert into credits values (${n})`);
  });

async function countEntries(dataDir) {
  const { db, close } = await openEmbedded(dataDir, rethrow);
  const counts = await db.execute(sql`
    select (select count(*)::int from debits) as debits, (select count(*)::int from credits) as credits`);
  await close();
  assert.equal(counts.rows[0].debits, counts.rows[0].credits);
  return counts.rows[0].debits;
}

test('a backup', async (t) => {
  const { dataDir, remove } = await createEmbeddedDatabase();
  const elsewhere = await createTemporaryDir();
  t.after(() => Promise.all([remove(), rm(elsewhere, { recursive: true })]));
  const file = join(elsewhere, 'backup.tar.gz');
  let written = 0;
  let backedUp = 0;

  await t.test('of a database in use holds whole transactions, and all that came before it', async (t) => {
    t.mock.timers.enable({ apis: ['setInterval'] });
    const { db, close } = await openEmbedded(dataDir, rethrow);
    await db.execute(sql`create table debits (n int primary key)`);
    await db.execute(sql`create table credits (n int primary key)`);
    while (written < 50) await addEntry(db, written++);

    let running = true;
    const backup = createBackup(dataDir, file).finally(() => {
      running = false;
    });
    while (running) {
      await addEntry(db, written++);
      if (written % 50 === 10) t.mock.timers.tick(UPKEEP_INTERVAL_MS);
      await setImmediate();
    }
    await backup;
    await assert.rejects(restoreBackup(dataDir, file, true), /Another process is using the database/);
    await addEntry(db, written++);
    await close();

    const restored = join(elsewhere, 'restored');
    assert.equal(await restoreBackup(restored, file, false), null);
    backedUp = await countEntries(restored);
    assert.ok(backedUp >= 50 && backedUp < written);
    assert.equal((await stat(file)).mode & 0o777, 0o600);
  });

  await t.test('overwrites no file, and needs a database and a place to write', async () => {
    await assert.rejects(createBackup(dataDir, file), /already exists/);
    await assert.rejects(createBackup(elsewhere, `${file}2`), /There is no database/);
    await assert.rejects(createBackup(dataDir, join(elsewhere, 'missing', 'backup')), /Cannot write in/);
  });

  await t.test('that is missing, cut short or something else changes nothing', async () => {
    const bytes = await readFile(file);
    await writeFile(join(elsewhere, 'cut'), bytes.subarray(0, bytes.length / 2));
    await writeFile(join(elsewhere, 'text'), 'not a backup');
    await tar.create({ file: join(elsewhere, 'foreign'), cwd: elsewhere }, ['text']);
    const before = await readdir(dataDir);
    for (const name of ['missing', 'cut', 'text', 'foreign']) {
      await assert.rejects(
        restoreBackup(dataDir, join(elsewhere, name), true),
        /Cannot restore .* Nothing was changed/,
      );
    }
    assert.deepEqual(await readdir(dataDir), before);
    assert.equal(await countEntries(dataDir), written);
  });

  await t.test('replaces a database only when asked to, and keeps the old one', async () => {
    await assert.rejects(restoreBackup(dataDir, file, false), /already has a database.*--replace/);
    const keptAt = await restoreBackup(dataDir, file, true);
    assert.equal(await countEntries(dataDir), backedUp);
    assert.ok((await readdir(keptAt)).includes('PG_VERSION'));
  });
});
