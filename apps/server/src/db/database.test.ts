import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sql } from 'drizzle-orm';
import { createTestDatabase, openForTest } from '../../test/database.ts';
import { eventually } from '../../test/eventually.ts';
import { notify } from './database.ts';
import { countHit, readHits } from './rate-limit-store.ts';
import { rateLimits } from './tables.ts';

const counterOf = (subject) => ({ name: 'test', subject });
const HOUR_MS = 3_600_000;

test('the database', async (t) => {
  const { db, listen } = await openForTest(t, await createTestDatabase());

  await t.test('delivers a notification only if its transaction commits', async () => {
    const heard = [];
    await listen('spotChat', (payload) => heard.push(payload), assert.fail);
    const rolledBack = db.transaction(async (tx) => {
      await notify(tx, 'spotChat', 'rolled back');
      tx.rollback();
    });
    await assert.rejects(rolledBack);
    await db.transaction((tx) => notify(tx, 'spotChat', "it's committed"));
    await eventually(() => assert.deepEqual(heard, ["it's committed"]));
  });

  await t.test('counts simultaneous hits once each, and leaves other commits synchronous', async () => {
    const windows = await Promise.all([1, 2, 3, 4].map(() => countHit(db, counterOf('rider'), HOUR_MS)));
    assert.deepEqual(windows.map(({ current }) => current).sort(), [1, 2, 3, 4]);
    assert.ok(windows.every(({ ttl }) => ttl > 0 && ttl <= HOUR_MS));
    assert.equal((await readHits(db, counterOf('rider'))).current, 4);
    assert.deepEqual((await db.execute(sql`show synchronous_commit`)).rows, [{ synchronous_commit: 'on' }]);
  });

  await t.test('counts afresh when a window has ended, and forgets ended windows', async () => {
    await countHit(db, counterOf('returning'), HOUR_MS);
    await countHit(db, counterOf('gone'), HOUR_MS);
    await db.update(rateLimits).set({ resetsAt: new Date(0) });
    assert.deepEqual(await readHits(db, counterOf('returning')), { current: 0, ttl: 0 });
    assert.equal((await countHit(db, counterOf('returning'), HOUR_MS)).current, 1);
    assert.equal(await db.$count(rateLimits), 1);
  });
});
