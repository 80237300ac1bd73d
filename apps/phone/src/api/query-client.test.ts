import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createStorage } from '../platform/stored-item.ts';
import { createQueryClient } from './query-client.ts';

const persisted = (key) => ({ queryKey: [key], queryFn: () => key, meta: { persist: true } });

function storageOn(map) {
  return createStorage({ getString: (key) => map.get(key), set: (key, value) => map.set(key, value) });
}

test('persisted queries outlive the cache and the launch, and others are not kept', async () => {
  const disk = new Map();
  const first = createQueryClient(storageOn(disk));
  await first.fetchQuery({ queryKey: ['track'], queryFn: () => 'large' });
  await first.fetchQuery(persisted('records'));
  // As the cache does with queries that no screen has used for a while.
  first.clear();
  await first.fetchQuery(persisted('foils'));

  const next = createQueryClient(storageOn(disk));
  assert.deepEqual(
    ['records', 'foils', 'track'].map((key) => next.getQueryData([key])),
    ['records', 'foils', undefined],
  );
  assert.equal(next.getQueryState(['records']).isInvalidated, true);
});

test('a damaged copy is an empty cache, and a full storage fails no query', async () => {
  const full = { get: () => '{"queries":', set: () => assert.fail('full') };
  assert.equal(await createQueryClient(storageOn(full)).fetchQuery(persisted('records')), 'records');
});
