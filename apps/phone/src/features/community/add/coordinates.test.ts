import assert from 'node:assert/strict';
import { test } from 'node:test';
import { distanceM } from '@pumpfoil/core/geo';
import * as fc from 'fast-check';
import { parseCoordinates, writeCoordinates } from './coordinates.ts';

test('coordinates read the same however they are typed or pasted', () => {
  const typings = [
    '-33.85, 151.2',
    ' −33,85  151,2 ',
    '-33,85, 151,2',
    '-33.85,151.2',
    '(-33.85; +151.2)',
    '33.85° S, 151.2° e',
  ];
  for (const text of typings) assert.deepEqual(parseCoordinates(text), { lat: -33.85, lon: 151.2 }, text);
});

test('half a position, or one that is not on earth, is none', () => {
  for (const text of ['', '47.35', '47,35', '91, 8', '47, 181', 'Zurich', '47, 8, 400']) {
    assert.equal(parseCoordinates(text), undefined, text);
  }
});

test('a written position is read back to within a metre', () => {
  const degrees = (limit) => fc.double({ min: -limit, max: limit, noNaN: true });
  return fc.assert(
    fc.property(fc.record({ lat: degrees(90), lon: degrees(180) }), (position) => {
      assert.ok(distanceM(parseCoordinates(writeCoordinates(position)), position) < 1);
    }),
    { seed: 1 },
  );
});
