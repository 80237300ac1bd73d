import assert from 'node:assert/strict';
import { test } from 'node:test';
import { clustersOf } from './clusters.ts';

const groupAt = (lon, count = 1) => ({
  count,
  box: { west: lon, south: 47, east: lon, north: 47 },
  spot: count === 1 ? { id: String(lon), name: 'Dock' } : null,
});

test('markers that would overlap become one that counts all their spots, until the zoom parts them', () => {
  const groups = [groupAt(8), groupAt(8.001), groupAt(8.1, 40), groupAt(100)];
  const counts = (zoom) =>
    clustersOf(groups, zoom)
      .map(({ count }) => count)
      .sort((a, b) => a - b);
  assert.deepEqual(
    [counts(-0.5), counts(10), counts(20)],
    [
      [1, 42],
      [1, 2, 40],
      [1, 1, 1, 40],
    ],
  );
  const { box, spot } = clustersOf(groups, 2).find(({ count }) => count === 42);
  assert.deepEqual([box.west, box.east, spot], [8, 8.1, null]);
});
