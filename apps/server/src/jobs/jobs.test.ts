import assert from 'node:assert/strict';
import { once } from 'node:events';
import { describe, test } from 'node:test';
import { sql } from 'drizzle-orm';
import { z } from 'zod';
import { createTestDatabase, openForTest } from '../../test/database.ts';
import { eventually } from '../../test/eventually.ts';
import { startJobs } from './jobs.ts';

const queue = { name: 'numbers', payload: z.object({ n: z.number() }), timeoutS: 60 };

async function start(t, { timeoutS } = queue) {
  // Hooks run in the order given, and the jobs must stop before the database closes.
  t.after(() => jobs.stop());
  const database = await openForTest(t, await createTestDatabase());
  const errors = [];
  const jobs = await startJobs(database, [{ ...queue, timeoutS }], (error) => errors.push(error.message));
  return { db: database.db, jobs, errors };
}

const work = (jobs, run, giveUp = assert.fail) => jobs.work(queue, { concurrency: 1, run, giveUp });

describe('jobs', { concurrency: true }, () => {
  test('run if their transaction commits, and back to back', async (t) => {
    const { db, jobs } = await start(t);
    const rolledBack = db.transaction(async (tx) => {
      await jobs.enqueue(tx, queue, { n: -1 });
      tx.rollback();
    });
    await assert.rejects(rolledBack);
    const numbers = Array.from({ length: 100 }, (_, n) => n);
    await db.transaction(async (tx) => {
      for (const n of numbers) await jobs.enqueue(tx, queue, { n });
    });

    const done = [];
    await work(jobs, async ({ n }) => done.push(n));

    // A worker that slept between jobs would need 200 s.
    await eventually(() => assert.equal(done.length, 100));
    assert.deepEqual(new Set(done), new Set(numbers));
  });

  test('that keep throwing are given up after five tries, and hold up no others', async (t) => {
    const { db, jobs, errors } = await start(t);
    const events = [];
    await work(
      jobs,
      async ({ n }) => {
        if (n === 1) throw new Error('broken');
        events.push(`done ${n}`);
      },
      async ({ n }) => events.push(`gave up ${n}`),
    );
    await jobs.enqueue(db, queue, { n: 1 });
    await jobs.enqueue(db, queue, { n: 2 });

    await eventually(() => assert.deepEqual(events, ['done 2', 'gave up 1']));
    assert.deepEqual(errors, Array(5).fill('broken'));
  });

  test('that hang are aborted and tried again', async (t) => {
    const { db, jobs } = await start(t, { timeoutS: 1 });
    const events = [];
    await work(jobs, async (_, signal) => {
      if (events.push('started') > 1) return;
      await once(signal, 'abort');
      events.push('aborted');
    });
    await jobs.enqueue(db, queue, { n: 1 });
    await eventually(() => assert.deepEqual(events.slice(0, 3), ['started', 'aborted', 'started']));
  });

  test('that are running finish before a stop, and the rest wait for the next start', async (t) => {
    const { db, jobs } = await start(t);
    const [started, released] = [Promise.withResolvers(), Promise.withResolvers()];
    for (const n of [1, 2]) await jobs.enqueue(db, queue, { n });
    await work(jobs, () => {
      started.resolve();
      return released.promise;
    });
    await started.promise;
    const states = async () => (await db.execute(sql`select state from pgboss.job order by state`)).rows;

    const stopped = jobs.stop();
    assert.deepEqual(await states(), [{ state: 'created' }, { state: 'active' }]);
    released.resolve();
    await stopped;

    assert.deepEqual(await states(), [{ state: 'created' }, { state: 'completed' }]);
  });
});
