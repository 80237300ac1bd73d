import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sql } from 'drizzle-orm';
import { z } from 'zod';
import { createEmbeddedDatabase, createPostgresDatabase, rethrow, runSql } from '../../test/database.ts';
import { eventually } from '../../test/eventually.ts';
import { startPostgres } from '../../test/postgres.ts';
import { openDatabase } from '../db/open-database.ts';
import { startJobs } from '../jobs/jobs.ts';
import { moveToPostgres } from './move-to-postgres.ts';

/** What later features may bring: odd names and types, identities, generated columns, keys in a circle. */
const AWKWARD_TABLES = `
  create table "Odd things" (
    id bigint generated always as identity primary key, "order" text, bytes bytea, document jsonb, ratio float8,
    tags text[], at timestamptz, doubled float8 generated always as (ratio * 2) stored, partner int);
  create table partners (id serial primary key, thing bigint not null references "Odd things");
  alter table "Odd things" add foreign key (partner) references partners`;

const AWKWARD_ROWS = String.raw`
  insert into users (display_name) values ('Rider A');
  insert into "Odd things" ("order", bytes, document, ratio, tags, at) values
    (E'"quoted", \\ back\nslash 🌊', '\x00ff', 'null', 0.1::float8 + 0.2, '{"a,b",NULL}', '2027-01-02 03:04:05.678901+02'),
    ('', '', '{"a": [1.10]}', 'NaN', '{}', 'infinity'),
    (null, null, null, null, null, null);
  insert into "Odd things" (bytes) select decode(repeat(md5(n::text), 100000), 'hex') from generate_series(1, 6) n;
  insert into partners (thing) select 1 from generate_series(1, 6000);
  update "Odd things" set partner = 6000 where id = 1`;

const queue = { name: 'numbers', payload: z.object({ n: z.number() }), timeoutS: 60 };

async function using(settings, work) {
  const database = await openDatabase({ ...settings, onError: rethrow });
  return work(database).finally(database.close);
}

async function fingerprints({ db }) {
  const ofTable = (table) => `select count(*)::int, md5(string_agg(t::text, '' order by id)) from ${table} t`;
  return (await db.execute(['users', '"Odd things"', 'partners'].map(ofTable).join(' union all '))).rows;
}

test('moving to PostgreSQL', async (t) => {
  const postgres = await startPostgres();
  const [source, target] = [await createEmbeddedDatabase(), await createPostgresDatabase(postgres.url)];
  t.after(() => Promise.all([source.remove(), target.remove()]).finally(postgres.stop));
  const move = () => moveToPostgres(source.dataDir, target.databaseUrl, rethrow);

  const expected = await using(source, async (database) => {
    await database.jobConnection.executeSql(`${AWKWARD_TABLES}; ${AWKWARD_ROWS}`);
    const jobs = await startJobs(database, [queue], rethrow);
    await jobs.enqueue(database.db, queue, { n: 7 });
    await jobs.stop();
    return fingerprints(database);
  });
  await runSql(target, `${AWKWARD_TABLES}; alter table partners add constraint few check (id < 9)`);

  await t.test('leaves nothing behind if it fails', async () => {
    await assert.rejects(move());
    await using(target, async (database) => {
      assert.deepEqual(await fingerprints(database), Array(3).fill({ count: 0, md5: null }));
      await database.db.execute(sql`alter table partners drop constraint few`);
    });
  });

  await t.test('carries every value, key, sequence and waiting job', async () => {
    await move();
    await using(target, async (database) => {
      assert.deepEqual(await fingerprints(database), expected);
      const { rows } = await database.db.execute(sql`insert into partners (thing) values (1) returning id`);
      assert.deepEqual(rows, [{ id: 6001 }]);
      await assert.rejects(database.db.execute(sql`insert into partners (thing) values (999)`));

      const done = [];
      const jobs = await startJobs(database, [queue], rethrow);
      await jobs.work(queue, { concurrency: 1, run: async ({ n }) => done.push(n), giveUp: assert.fail });
      await eventually(() => assert.deepEqual(done, [7])).finally(jobs.stop);
    });
  });

  await t.test('refuses a database that is in use', () => assert.rejects(move(), /is in use: .* has rows/));
});
