import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { bytesSource } from '@pumpfoil/core/import/source';
import { sessionFile } from '../sync/testing/faulty-server.ts';
import { importFiles } from './import-files.ts';
import { KnownSessions } from './known-sessions.ts';

const DAY = 86_400_000;

function rideOn(day) {
  const id = randomUUID();
  const [startedAt, endedAt] = [day * DAY, day * DAY + 5000].map((time) => new Date(time).toISOString());
  return { id, startedAt, endedAt, source: bytesSource(`${day}.pfs`, sessionFile(id, day * DAY)) };
}

const offline = { call: () => Promise.reject(new Error('offline')) };

async function run(sources, { api = offline, lastSeenOnServer = [], deleting = [], room = 10 } = {}) {
  const { lines, end } = await importFiles(sources, {
    accountId: randomUUID(),
    queue: { add: async () => assert.ok(room-- > 0) },
    known: new KnownSessions(api, { onPhone: [], lastSeenOnServer, deleting }),
    signal: new AbortController().signal,
    onProgress() {},
  });
  return [...lines.map((line) => line.failure?.code ?? line.kind), end];
}

test('a file that cannot be opened is named, and the import goes on', async () => {
  const locked = { name: 'locked.fit', size: 100, read: () => Promise.reject(new Error('No permission')) };
  assert.deepEqual(await run([locked, rideOn(1).source]), ['file_unreadable', 'added', 'finished']);
});

test('full storage ends the import, and the report holds only what was stored', async () => {
  const sources = [1, 2, 3].map((day) => rideOn(day).source);
  assert.deepEqual(await run(sources, { room: 1 }), ['added', 'storage_full']);
});

test('offline, repeats are told by the local copy of History', async () => {
  const [old, fresh] = [rideOn(1), rideOn(2)];
  const result = await run([old.source, fresh.source, fresh.source], { lastSeenOnServer: [old] });
  assert.deepEqual(result, ['known', 'added', 'known', 'finished']);
});

test('a deleted session comes back, even while the server still lists it', async () => {
  const ride = rideOn(1);
  assert.deepEqual(await run([ride.source], { lastSeenOnServer: [ride], deleting: [ride.id] }), ['added', 'finished']);
});

test("the server's list is read only as far back as the files go", async () => {
  const rides = [9, 8, 7, 6, 5, 4].map(rideOn);
  const pagesRead = [];
  async function call(_, { query: { cursor = '0' } }) {
    const from = Number(cursor);
    pagesRead.push(from);
    return { items: rides.slice(from, from + 2), nextCursor: from < 4 ? String(from + 2) : null };
  }
  assert.deepEqual(await run([rides[2].source, rides[0].source], { api: { call } }), ['known', 'known', 'finished']);
  assert.deepEqual(pagesRead, [0, 2]);
});
