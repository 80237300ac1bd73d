import assert from 'node:assert/strict';
import { test } from 'node:test';
import { momentAt } from './moment.ts';
import { boundsOf, linesOf, pointsOf, segmentsOf, wholeSpanOf } from './track-geometry.ts';

/** Due east, with the fix lost between the third and the fourth point. */
const track = {
  t: [0, 1000, 2000, 30_000, 31_000],
  lon: [0, 1, 2, 8, 9],
  lat: [0, 0, 0, 0, 0],
  speedMs: [2, 4, 4, 1, 1],
  hr: [100, 110, null, null, 130],
  pumpHz: [null, 1.5, 1.5, null, null],
  breaks: [3],
};
const whole = [wholeSpanOf(track)];
const longitudes = (lines: number[][][]) => lines.map((line) => [...new Set(line.map(([lon]) => lon))]);

test('a moment glides between two fixes, and there is none in a gap or off the ends', () => {
  assert.deepEqual(momentAt(track, 750), { position: [0.75, 0], speedMs: 3.5, hr: 110, pumpHz: 1.5 });
  assert.deepEqual(momentAt(track, 2000)?.position, [2, 0]);
  assert.deepEqual(momentAt(track, 31_000)?.position, [9, 0]);
  for (const t of [-1, 10_000, 31_001]) assert.equal(momentAt(track, t), null);
});

test('no line and no dot is drawn across a gap', () => {
  assert.deepEqual(longitudes(linesOf(track, whole).coordinates), [
    [0, 1, 2],
    [8, 9],
  ]);
  assert.deepEqual(pointsOf(track, [500, 10_000]).coordinates, [[0.5, 0]]);
});

test('a glide begins and ends between fixes', () => {
  assert.deepEqual(longitudes(linesOf(track, [{ startT: 500, endT: 1250 }]).coordinates), [[0.5, 1, 1.25]]);
});

test('segments carry only what was measured', () => {
  assert.deepEqual(
    segmentsOf(track, whole).features.map(({ properties }) => properties),
    [
      { speedMs: 4, hr: 110, pumpHz: 1.5 },
      { speedMs: 4, pumpHz: 1.5 },
      { speedMs: 1, hr: 130 },
    ],
  );
});

test('bounds fit the spans alone, and never shrink to a line', () => {
  const { west, east, south, north } = boundsOf(track, [{ startT: 0, endT: 2000 }]);
  assert.deepEqual([west, east], [0, 2]);
  assert.ok(south < 0 && north > 0);
});
