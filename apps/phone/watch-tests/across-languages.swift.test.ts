import assert from 'node:assert/strict';
import { test } from 'node:test';
import { analyse } from '@pumpfoil/core/analysis/analyse';
import { decodeSessionFile } from '@pumpfoil/core/recording/session-file';
import { simulateRide } from '@pumpfoil/core/simulator/simulate-ride';
import { DEFAULT_WATCH_CONFIG, WATCH_FIELDS } from '@pumpfoil/core/watch/config';
import { startTestServer } from '../../server/test/server.ts';
import { noWatch } from '../modules/watch-link/no-watch.ts';
import { createApiClient } from '../src/api/client.ts';
import { memoryInbox } from '../src/features/sync/testing/memory-storage.ts';
import { launchPhone } from '../src/features/sync/testing/node-phone.ts';
import { sendConfig } from '../src/features/watch/config-sender.ts';
import { exampleReadout } from '../src/features/watch/example-readout.ts';
import { setupSchema, valuesOf } from '../src/features/watch/setup-form.ts';
import { adoptLocale, LANGUAGES } from '../src/i18n/locale.ts';
import { event, eventsOf, rideSwiftWatch } from './scripted-watch.ts';

const startedAt = '2026-06-01T09:00:00.123Z';

function assertNear(actual, expected, share, name) {
  assert.ok(Math.abs(actual - expected) <= share * expected, `${name}: ${actual} is not near ${expected}`);
}

test("a ride goes through the Swift recorder and the phone's queue to the server, which finds it again", async (t) => {
  const { recording, truth } = simulateRide({ seed: 4, startedAt, durationS: 600, accelRateHz: 64 });
  const inTheWaterT = truth.runs[0].endT + 10_000;
  const end = [event('pause', 601_000), event('resume', 605_000)];
  const watch = await rideSwiftWatch(startedAt, [...eventsOf(recording), event('crash', inTheWaterT), ...end]);
  assert.equal(watch.sentFiles.length, 1);
  const bytes = new Uint8Array(Buffer.from(watch.sentFiles[0], 'base64'));
  const written = decodeSessionFile(bytes);
  const awayFromCrash = (sample) => Math.abs(sample.t - inTheWaterT) > 5000;
  assert.equal(written.startedAt, startedAt);
  assert.deepEqual(written.points.filter(awayFromCrash), recording.points.filter(awayFromCrash));
  assert.deepEqual(written.hr.filter(awayFromCrash), recording.hr.filter(awayFromCrash));
  assert.deepEqual(written.pauses, [{ startT: 601_000, endT: 605_000 }]);
  assert.ok(written.accel.every(({ rateHz }) => rateHz === 50));

  const server = await startTestServer();
  t.after(() => server.stop());
  const rider = await server.signIn();
  const inbox = memoryInbox();
  const credentials = { token: () => rider.token, renew() {}, expire() {} };
  const phone = launchPhone({
    accountId: rider.user.id,
    api: createApiClient({ baseUrl: server.url, credentials }),
    inbox,
  });
  inbox.deliver(bytes);
  await phone.catchUp();
  await phone.queue.stop();
  assert.deepEqual(await inbox.list(), []);

  const { analysis } = await rider.analysed(written.sessionId);
  assert.equal(analysis.runCount, truth.runs.length);
  assertNear(analysis.pumpCount, truth.pumpTimes.length, 0.08, 'pumps');
  assertNear(analysis.max3sSpeedMs, truth.max3sSpeedMs, 0.08, '3-second speed');
  const unrecorded = analyse(recording).analysis;
  assertNear(analysis.pumpCount, unrecorded.pumpCount, 0.02, 'pumps, against the samples before the watch');
  assertNear(analysis.foilDistM, unrecorded.foilDistM, 0.01, 'foil distance, against the same');

  assert.equal(watch.runCount, analysis.runCount, 'The wrist showed the runs that the phone shows.');
  assertNear(watch.foilDistanceM, analysis.foilDistM, 0.05, 'foil distance on the wrist');
  assertNear(watch.maxSpeedMs, analysis.maxSpeedMs, 0.05, 'maximum on the wrist');
});

test('a disk that is full for a while warns the rider once, and costs nothing', async () => {
  const { recording } = simulateRide({ seed: 1, startedAt, durationS: 60 });
  const trouble = [event('diskFull', 1, 5000), event('diskFreed', 40_000)];
  const watch = await rideSwiftWatch(startedAt, [...eventsOf(recording), ...trouble]);
  assert.deepEqual(watch.haptics, ['start', 'trouble', 'stop']);
  assert.deepEqual(decodeSessionFile(Buffer.from(watch.sentFiles[0], 'base64')).points, recording.points);
});

test("acceptance 6: three pages from the phone's form are three pages in Swift, as its preview shows them", async () => {
  const pages = [WATCH_FIELDS.slice(0, 4), WATCH_FIELDS.slice(4, 8), WATCH_FIELDS.slice(8)];
  const draft = setupSchema.parse({ ...valuesOf(DEFAULT_WATCH_CONFIG, 'kn'), pages, alertHigh: '12,5' });
  const sent = [];
  const link = { ...noWatch, sendConfig: async (json) => void sent.push(json) };
  await sendConfig(draft, link, { get: () => ({ ...DEFAULT_WATCH_CONFIG, version: 2 }), set() {} });

  const watch = await rideSwiftWatch(startedAt, [event('fix', 1000, 47, 8, 14.6 / 3.6, 4)], sent[0]);
  assert.equal(watch.configVersion, 3);
  for (const language of LANGUAGES) {
    adoptLocale([language]);
    const preview = pages.map((page) => page.map((field) => exampleReadout(field, draft)));
    const labelsOf = (shown) => shown.map((page) => page.map(({ label }) => label));
    assert.deepEqual(labelsOf(watch.pages[language]), labelsOf(preview));
    assert.deepEqual(watch.pages[language][0][0], preview[0][0]);
  }
});
