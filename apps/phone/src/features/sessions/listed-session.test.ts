import assert from 'node:assert/strict';
import { test } from 'node:test';
import { extendWithCopy, mergeSessions } from './listed-session.ts';

const at = (day, minute = 0) => new Date(Date.UTC(2026, 5, day, 9, minute)).toISOString();
const onServer = (day) => ({ id: `day-${day}`, startedAt: at(day), status: 'analyzed', note: 'Glassy' });
const queued = (day, status, minutes = 30) => ({
  facts: { id: `day-${day}`, startedAt: at(day), endedAt: at(day, minutes), rawDistanceM: minutes },
  status,
  failure: null,
});
const ids = (sessions) => sessions.map((session) => session.id);

test('sessions from phone and server make one list, newest first, each once and none that is being deleted', () => {
  const files = [queued(2, 'recorded'), queued(3, 'analyzing'), queued(5, 'analyzing'), queued(1, 'uploading')];
  const merged = mergeSessions([onServer(4), onServer(3), onServer(1)], { files, deleting: ['day-4'] });
  assert.deepEqual(
    merged.map(({ id, status, onPhone, note }) => [id, status, onPhone, note]),
    [
      ['day-5', 'analyzing', false, ''],
      ['day-3', 'analyzed', false, 'Glassy'],
      ['day-2', 'recorded', true, ''],
      ['day-1', 'uploading', false, 'Glassy'],
    ],
  );
});

test('of a recovered part and the whole, the list shows the whole', () => {
  const files = [queued(1, 'recorded', 60), queued(1, 'recorded', 20)];
  for (const order of [files, files.toReversed()]) {
    assert.deepEqual(
      mergeSessions([], { files: order, deleting: [] }).map((session) => session.rawDistanceM),
      [60],
    );
  }
});

test('the local copy adds only what lies before the pages that the server gave', () => {
  const copy = [5, 4, 3, 2, 1].map(onServer);
  const fresh = [6, 5, 3].map(onServer);
  assert.deepEqual(ids(extendWithCopy(fresh, false, copy)), ['day-6', 'day-5', 'day-3', 'day-2', 'day-1']);
  assert.deepEqual(extendWithCopy(fresh, true, copy), fresh);
});
