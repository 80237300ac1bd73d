import assert from 'node:assert/strict';
import { setTimeout } from 'node:timers/promises';
import * as fc from 'fast-check';
import { createCluster } from '../cluster.ts';
import { runSql } from '../database.ts';
import { ride } from '../rides.ts';

const ROUNDS = Number(process.env.PUMPFOIL_KILL_ROUNDS ?? 3);
const PARALLEL_UPLOADS = 3;

/** A kill comes `delayMs` after the round's first `acknowledgements`. Some rounds also lose a server as it starts. */
const rounds = await fc.sample(
  fc.noBias(
    fc.record({
      acknowledgements: fc.integer({ min: 1, max: 6 }),
      delayMs: fc.nat(100),
      killStartAfterMs: fc.option(fc.nat(1500), { freq: 2 }),
    }),
  ),
  { seed: 8, numRuns: ROUNDS },
);

/** Notes every result that is ever committed, so that a second one would show although it replaces the first. */
const LOG_RESULTS = `
  create table stored_results (session_id uuid);
  create function log_result() returns trigger language plpgsql as
    'begin insert into stored_results values (new.session_id); return null; end';
  create trigger log_result after insert or update on session_analyses for each row execute function log_result()`;

/** Uploads as phones do, sending again what got no answer, while the server is killed round after round. */
export async function surviveRandomKills(t, database) {
  const cluster = createCluster(t, database);
  await runSql(database, LOG_RESULTS);
  let server = await cluster.start();
  const rider = await cluster.signIn(server);
  const acknowledged = [];
  const unanswered = [];

  async function uploadUntilKilled(onAcknowledged) {
    for (;;) {
      const file = unanswered.pop() ?? ride({ durationS: 600 });
      try {
        await rider.at(server).upload(file.bytes);
      } catch (error) {
        if (error.status) throw error;
        return unanswered.push(file);
      }
      acknowledged.push({ id: file.id, bytes: file.bytes });
      onAcknowledged();
    }
  }

  for (const { acknowledgements, delayMs, killStartAfterMs } of rounds) {
    const goal = acknowledged.length + acknowledgements;
    const killAtGoal = () => acknowledged.length === goal && setTimeout(delayMs, 'SIGKILL').then(server.end);
    await Promise.all(Array.from({ length: PARALLEL_UPLOADS }, () => uploadUntilKilled(killAtGoal)));
    assert.deepEqual(await server.exited, [null, 'SIGKILL']);
    if (killStartAfterMs !== null) await setTimeout(killStartAfterMs, 'SIGKILL').then(cluster.launch().end);
    server = await cluster.start();
  }

  const client = rider.at(server);
  for (const { bytes } of unanswered) await client.upload(bytes);
  const files = [...acknowledged, ...unanswered];
  for (const { id, bytes } of files) {
    assert.equal((await client.analysed(id)).status, 'analyzed');
    assert.deepEqual(await (await client.fetch(`/sessions/${id}/file`)).bytes(), bytes);
  }
  assert.deepEqual(await server.end('SIGTERM'), [0, null]);
  const results = await runSql(database, 'select session_id from stored_results');
  assert.deepEqual(results.map((row) => row.session_id).sort(), files.map(({ id }) => id).sort());
  t.diagnostic(`${files.length} sessions over ${ROUNDS} rounds`);
}
