import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sql } from 'drizzle-orm';
import { eventually } from '../../../test/eventually.ts';
import { startPostgres } from '../../../test/postgres.ts';
import { notify } from '../database.ts';
import { openPostgres } from './open-postgres.ts';

const ignore = () => {};

test('PostgreSQL', async (t) => {
  const postgres = await startPostgres();
  t.after(postgres.stop);

  await t.test('is migrated once when several processes start together', async () => {
    const databases = await Promise.all([1, 2, 3, 4].map(() => openPostgres(postgres.url, assert.fail)));
    const { rows } = await databases[0].db.execute(sql`select hash from drizzle.__drizzle_migrations`);
    await Promise.all(databases.map((database) => database.close()));
    assert.ok(rows.length > 0);
    assert.equal(new Set(rows.map(({ hash }) => hash)).size, rows.length);
  });

  await t.test('may crash under idle, listening and busy connections, and all of them recover', async (t) => {
    const { db, listen, close } = await openPostgres(postgres.url, ignore);
    t.after(close);
    const heard = [];
    await listen(
      'news',
      (payload) => heard.push(payload),
      () => heard.push('reconnected'),
    );
    const interrupted = db.transaction(async (tx) => {
      await db.execute(sql`select 'leaves an idle connection'`);
      await postgres.restart(async () => {
        await assert.rejects(db.execute(sql`select 1`));
        await assert.rejects(openPostgres(postgres.url, ignore), /Cannot connect to PostgreSQL.*DATABASE_URL/);
      });
      await tx.execute(sql`select 1`);
    });
    await assert.rejects(interrupted);

    await eventually(() => assert.deepEqual(heard, ['reconnected']));
    await db.transaction((tx) => notify(tx, 'news', 'back'));
    await eventually(() => assert.deepEqual(heard, ['reconnected', 'back']));
  });

  await t.test('keeps its whole pool when transactions fail to begin', async (t) => {
    const { db, close } = await openPostgres(postgres.url, ignore);
    t.after(close);
    for (let count = 0; count < 20; count++) await assert.rejects(db.transaction(ignore, { isolationLevel: 'none' }));
    assert.equal(await db.transaction(async () => 'works'), 'works');
  });
});
