import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { getSession, patchSession, retrySession } from '@pumpfoil/core/api/sessions';
import { eq } from 'drizzle-orm';
import { eventually } from '../../test/eventually.ts';
import { ride } from '../../test/rides.ts';
import { startTestServer } from '../../test/server.ts';
import { sessionRecordings } from './tables.ts';

const server = await startTestServer({ env: { PUMPFOIL_ROLE: 'api', PUMPFOIL_LOG_LEVEL: 'silent' } });
after(() => server.stop());

const rider = await server.signIn();
const read = (id) => rider.call(getSession, { params: { id } });

/** Makes the session's analysis throw, until the returned function is called. */
async function breakRecording(id) {
  const matches = eq(sessionRecordings.sessionId, id);
  const [{ gzip }] = await server.db.select().from(sessionRecordings).where(matches);
  await server.db
    .update(sessionRecordings)
    .set({ gzip: Buffer.from('broken') })
    .where(matches);
  return () => server.db.update(sessionRecordings).set({ gzip }).where(matches);
}

test('uploads wait for a worker; one whose analysis throws fails alone, and Retry mends it', async () => {
  const [broken, sound, edited] = [ride(), ride(), ride()];
  for (const { bytes } of [broken, sound, edited]) await rider.upload(bytes);
  const waiting = await read(broken.id);
  assert.deepEqual([waiting.status, waiting.stats, waiting.analysis], ['analyzing', null, null]);
  assert.ok(waiting.rawDistanceM > 0);
  const overrides = [{ startT: 0, endT: 120_000, verdict: 'exclude' }];
  const overridden = await rider.call(patchSession, { params: { id: edited.id }, body: { overrides } });
  const mend = await breakRecording(broken.id);

  await server.restart({ PUMPFOIL_ROLE: 'all' });
  const params = { id: broken.id };
  assert.equal((await rider.analysed(broken.id)).status, 'failed');
  assert.equal((await rider.analysed(sound.id)).status, 'analyzed');
  await assert.rejects(rider.call(patchSession, { params, body: { overrides } }), {
    status: 422,
    code: 'analysis_failed',
  });

  await mend();
  assert.equal((await rider.call(retrySession, { params })).status, 'analyzing');
  assert.equal((await rider.analysed(broken.id)).status, 'analyzed');
  assert.equal((await rider.call(retrySession, { params })).status, 'analyzed');
  assert.deepEqual(await read(edited.id), overridden);
});

test('an analysis that outlasts its time is ended, and the next one runs', async (t) => {
  const { id } = await rider.addSession(ride().bytes);
  const reanalyse = () => rider.call(patchSession, { params: { id }, body: { overrides: [] } });
  const timeout = t.mock.method(AbortSignal, 'timeout', () => {
    const clock = new AbortController();
    queueMicrotask(() => clock.abort());
    return clock.signal;
  });
  await assert.rejects(reanalyse(), { status: 422, code: 'analysis_failed' });
  timeout.mock.restore();
  assert.equal((await reanalyse()).status, 'analyzed');
});

test('a new method recomputes in the background, keeping overrides, and the old result where it fails', async () => {
  const [broken, sound] = await Promise.all(
    ['00000000', 'ffffffff'].map((start) =>
      rider.addSession(ride({ sessionId: `${start}-0000-4000-8000-000000000000` }).bytes),
    ),
  );
  const overrides = [{ startT: 0, endT: 1, verdict: 'exclude' }];
  await rider.call(patchSession, { params: { id: sound.id }, body: { overrides } });
  await breakRecording(broken.id);
  assert.ok(sound.stats.runCount > 0);

  await server.restart({ PUMPFOIL_ROLE: 'all', PUMPFOIL_THRESHOLDS: '{"foilStartKmh": 50}' });
  await eventually(async () => assert.equal((await read(sound.id)).stats.runCount, 0));
  assert.deepEqual((await read(sound.id)).overrides, overrides);
  assert.deepEqual(await read(broken.id), broken);
});
