import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { namedSessionId } from '@pumpfoil/core/import/session-id';
import { readArrival } from './queued-file.ts';
import { faultyServer, RETRY_AFTER_S, sessionFile } from './testing/faulty-server.ts';
import { manualClock, settle } from './testing/manual-clock.ts';
import { memoryFiles, memoryInbox, memoryIndex } from './testing/memory-storage.ts';
import { launchPhone } from './testing/node-phone.ts';

const MINUTE = 60_000;

function setUp({ server = faultyServer(), accountId = randomUUID() } = {}) {
  const clock = manualClock('2026-06-01T10:00:00Z');
  const device = { online: true, full: false, files: new Map(), index: new Map() };
  const guard = (change) => assert.ok(change === 'remove' || !device.full, 'Storage is full.');
  const files = memoryFiles(device.files, guard);
  const inbox = memoryInbox();
  const launch = (options = {}) =>
    launchPhone({
      ...server.access(accountId, files, () => assert.ok(device.online)),
      ...{ accountId, clock, files, inbox, index: memoryIndex(device.index, guard), isOnline: () => device.online },
      ...options,
    });
  const id = randomUUID();
  return { server, accountId, clock, device, inbox, launch, id, bytes: sessionFile(id, clock.now()) };
}

const only = ({ queue }) => {
  assert.equal(queue.getState().files.length, 1);
  return queue.getState().files[0];
};

test('a watch file goes from recorded to analyzing, and stays until it is released', async () => {
  const { launch, inbox, server, device, id, bytes } = setUp();
  const phone = launch();
  await settle();
  const seen = new Set();
  phone.queue.subscribe(() => seen.add(phone.queue.getState().files[0]?.status));
  inbox.deliver(bytes);
  inbox.deliver(bytes);
  await phone.catchUp();

  assert.deepEqual([...seen].filter(Boolean), ['recorded', 'uploading', 'analyzing']);
  assert.deepEqual([[...server.sessions.keys()], server.uploads.length, inbox.files.size], [[id], 1, 0]);
  assert.ok(only(phone).facts.rawDistanceM > 15);
  await phone.queue.release(only(phone).name);
  assert.deepEqual([device.files.size, device.index.size], [0, 0]);
});

test('retries after 1, 5 and 30 minutes, then hourly, across a restart; the tenth failure waits for Retry', async () => {
  const { launch, inbox, server, clock, id, bytes } = setUp();
  server.faults.push('lost_request', 'captive_portal', ...Array(8).fill(503));
  let phone = launch();
  inbox.deliver(bytes);
  await phone.catchUp();
  for (const [tried, minutes] of [1, 5, 30, 60, 60, 60, 60, 60, 60].entries()) {
    await phone.queue.stop();
    phone = launch();
    await clock.advance(minutes * MINUTE - 1);
    assert.deepEqual([server.uploads.length, only(phone).status], [tried + 1, 'recorded']);
    await clock.advance(1);
  }
  await clock.advance(600 * MINUTE);
  assert.deepEqual([server.uploads.length, only(phone).status, only(phone).failure.status], [10, 'failed', 503]);

  await phone.queue.retry([id]);
  await settle();
  assert.equal(only(phone).status, 'analyzing');
});

test('being offline, a 401 and a 429 cost no attempt, and Retry-After holds', async () => {
  const { launch, inbox, server, clock, device, bytes } = setUp();
  device.online = false;
  const phone = launch();
  inbox.deliver(bytes);
  await phone.catchUp();
  await clock.advance(6000 * MINUTE);
  assert.equal(server.uploads.length, 0);

  device.online = true;
  server.faults.push(401, 429);
  await phone.catchUp();
  await clock.advance(MINUTE + RETRY_AFTER_S * 1000 - 1);
  await phone.catchUp();
  assert.deepEqual([server.uploads.length, only(phone).attempts], [2, 0]);
  await clock.advance(1);
  assert.equal(only(phone).status, 'analyzing');
});

/** A phone whose one upload is under way, and never ends by itself. */
async function uploading() {
  const setting = setUp();
  const uploads = [];
  const uploadFile = (started) =>
    new Promise((_, reject) => {
      uploads.push(started);
      started.signal.addEventListener('abort', reject);
    });
  const phone = setting.launch({ uploadFile, isInBackground: () => setting.device.inBackground });
  setting.inbox.deliver(setting.bytes);
  void phone.catchUp();
  await settle();
  return { ...setting, phone, upload: uploads[0] };
}

test('the timeout counts time without progress, and not time in the background', async () => {
  const { phone, upload, clock, device } = await uploading();
  for (let step = 0; step < 20; step++) {
    await clock.advance(14_000);
    upload.onProgress();
  }
  device.inBackground = true;
  await clock.advance(MINUTE);
  device.inBackground = false;
  clock.jump(10 * MINUTE);
  await clock.advance(14_000);
  assert.equal(only(phone).status, 'uploading');
  await clock.advance(1000);
  assert.deepEqual(
    [only(phone).status, only(phone).attempts, only(phone).failure],
    ['recorded', 1, { code: 'timeout' }],
  );
});

test('an upload that ends with the signal, or with the sign-in, costs no attempt', async () => {
  const cutOff = await uploading();
  cutOff.device.online = false;
  await cutOff.clock.advance(15_000);
  const signedOut = await uploading();
  await signedOut.phone.queue.stop();
  for (const { phone } of [cutOff, signedOut])
    assert.deepEqual([only(phone).status, only(phone).attempts], ['recorded', 0]);
});

test('a damaged file fails at once with its reason, and is kept', async () => {
  const { launch, inbox, server, device, bytes } = setUp();
  const phone = launch();
  inbox.deliver(bytes.subarray(0, 100));
  await phone.catchUp();
  assert.deepEqual(
    [only(phone).status, only(phone).failure.code, server.uploads.length],
    ['failed', 'file_damaged', 0],
  );

  await phone.queue.retry([only(phone).facts.id]);
  await settle();
  assert.deepEqual([only(phone).status, only(phone).failure], ['failed', { code: 'file_damaged', status: 400 }]);
  assert.equal(device.files.size, 1);
});

test('an id that another rider owns is replaced, by the same one every time', async () => {
  const first = setUp();
  first.inbox.deliver(first.bytes);
  await first.launch().catchUp();

  const { launch, inbox, accountId, clock } = setUp({ server: first.server });
  const phone = launch();
  for (const _ of [1, 2]) {
    inbox.deliver(first.bytes);
    await phone.catchUp();
    await clock.advance(0);
  }
  const derived = namedSessionId(accountId, first.id);
  assert.deepEqual([...first.server.sessions.keys()], [first.id, derived]);
  assert.deepEqual([only(phone).facts.id, phone.queue.getState().renamed], [derived, { [first.id]: derived }]);
});

test('a session deleted after a lost reply goes on the server too, stays gone, and returns on import', async () => {
  const { launch, inbox, server, clock, device, id, bytes } = setUp();
  server.faults.push('lost_reply');
  let phone = launch();
  inbox.deliver(bytes);
  await phone.catchUp();
  device.online = false;
  await phone.queue.discard(id);
  assert.deepEqual(phone.queue.getState().deleting, [id]);

  await phone.queue.stop();
  device.online = true;
  phone = launch();
  inbox.deliver(bytes);
  await phone.catchUp();
  assert.deepEqual([server.sessions.get(id).deleted, phone.queue.getState().files, inbox.files.size], [true, [], 0]);

  await phone.queue.add(readArrival(bytes, clock.now()), { restore: true });
  await settle();
  assert.equal(server.sessions.get(id).deleted, false);
});

test('a file whose session was deleted elsewhere is dropped', async () => {
  const { launch, inbox, server, accountId, device, id, bytes } = setUp();
  server.sessions.set(id, { owner: accountId, deleted: true });
  inbox.deliver(bytes);
  await launch().catchUp();
  assert.deepEqual([server.uploads.length, device.files.size], [1, 0]);
});

test('with full storage a watch file waits in the inbox, and a lost index is rebuilt', async () => {
  const { launch, inbox, server, device, id, bytes } = setUp();
  Object.assign(device, { full: true, online: false });
  const phone = launch();
  inbox.deliver(bytes);
  await phone.catchUp();
  assert.deepEqual([phone.watchDrain.getStranded(), inbox.files.size], [1, 1]);

  device.full = false;
  await phone.catchUp();
  assert.deepEqual([phone.watchDrain.getStranded(), inbox.files.size], [0, 0]);

  await phone.queue.stop();
  device.index.clear();
  Object.assign(device, { full: true, online: true });
  await launch().catchUp();
  assert.deepEqual([...server.sessions.keys()], [id]);
});

test('two tabs on one storage send a file once', async () => {
  const { launch, inbox, server, bytes } = setUp();
  let lock = Promise.resolve();
  const tabs = { exclusively: (work) => (lock = lock.then(work)), announceChange() {} };
  const [one, other] = [launch({ tabs }), launch({ tabs })];
  inbox.deliver(bytes);
  await one.watchDrain.run();
  await Promise.all([other.queue.reload(), one.queue.wake()]);
  assert.deepEqual([server.uploads.length, only(one).status, only(other).status], [1, 'analyzing', 'analyzing']);
});

test('a clock that is set back does not hold an upload up', async () => {
  const { launch, inbox, server, clock, bytes } = setUp();
  server.faults.push(500);
  const phone = launch();
  inbox.deliver(bytes);
  await phone.catchUp();
  clock.jump(-365 * 24 * 60 * MINUTE);
  await phone.catchUp();
  assert.equal(only(phone).status, 'analyzing');
});
