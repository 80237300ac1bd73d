import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import fs from 'node:fs';
import { join } from 'node:path';
import { after, test } from 'node:test';
import { createEmbeddedDatabase } from '../../../test/database.ts';
import { databaseDir } from './data-folder.ts';
import { openPglite } from './durable-pglite.ts';

const { dataDir, remove } = await createEmbeddedDatabase();
const pglite = await openPglite(databaseDir(dataDir));
after(() => pglite.close().finally(remove));

const firstRow = async (text, params) => (await pglite.query(text, params)).rows[0];

test('a commit syncs the log before it returns, and a checkpoint syncs folders', async (t) => {
  const inodeOf = (path) => fs.statSync(join(databaseDir(dataDir), path)).ino;
  const synced = new Set();
  const { fsyncSync } = fs;
  t.mock.method(fs, 'fsyncSync', (descriptor) => {
    synced.add(fs.fstatSync(descriptor).ino);
    fsyncSync(descriptor);
  });

  await pglite.query('create table notes (text text)');
  const { segment } = await firstRow('select pg_walfile_name(pg_current_wal_lsn()) as segment');
  assert.ok(synced.has(inodeOf(`pg_wal/${segment}`)));

  await pglite.query('checkpoint');
  assert.ok(synced.has(inodeOf('pg_xact')));
});

test("binary values bypass PGlite's slow codec, in both directions", async (t) => {
  const bytes = new Uint8Array(randomBytes(100_000)).subarray(7, 90_007);
  const encodeText = t.mock.method(TextEncoder.prototype, 'encodeInto');

  const { echo } = await firstRow('select $1::bytea as echo', [bytes]);

  const textLengths = encodeText.mock.calls.map((call) => call.arguments[0].length);
  assert.ok(textLengths.length > 0 && Math.max(...textLengths) < bytes.length);
  assert.deepEqual(echo, Buffer.from(bytes));
});
