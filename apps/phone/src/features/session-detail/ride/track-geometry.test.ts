import assert from 'node:assert/strict';
import { test } from 'node:test';
import { clipTrack } from './clip-track.ts';
import { momentAt } from './moment.ts';
import { linesOf, pointsOf, segmentsOf } from './track-geometry.ts';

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

test('a moment glides between two fixes, and there is none in a gap or off the ends', () => {
  assert.deepEqual(momentAt(track, 750), { position: [0.75, 0], speedMs: 3.5, hr: 110, pumpHz: 1.5 });
  assert.deepEqual(momentAt(track, 2000)?.position, [2, 0]);
  assert.deepEqual(momentAt(track, 31_000)?.position, [9, 0]);
  for (const t of [-1, 10_000, 31_001]) assert.equal(momentAt(track, t), null);
});

const longitudes = (lines: number[][][]) => lines.map((line) => line.map(([lon]) => lon));

test('no line and no dot is drawn across a gap', () => {
  assert.deepEqual(longitudes(linesOf(track).coordinates), [
    [0, 1, 2],
    [8, 9],
  ]);
  assert.deepEqual(pointsOf(track, [500, 10_000]).coordinates, [[0.5, 0]]);
});

test('a clipped track begins and ends between fixes, and breaks between spans and at gaps', () => {
  const spans = [
    { startT: 250, endT: 500 },
    { startT: 1500, endT: 30_500 },
  ];
  assert.deepEqual(longitudes(linesOf(clipTrack(track, spans)).coordinates), [
    [0.25, 0.5],
    [1.5, 2],
    [8, 8.5],
  ]);
  assert.deepEqual(clipTrack(track, [{ startT: -5, endT: 99_000 }]), track);
});

test('segments carry only what was measured', () => {
  assert.deepEqual(
    segmentsOf(track).features.map(({ properties }) => properties),
    [
      { speedMs: 4, hr: 110, pumpHz: 1.5 },
      { speedMs: 4, pumpHz: 1.5 },
      { speedMs: 1, hr: 130 },
    ],
  );
});
