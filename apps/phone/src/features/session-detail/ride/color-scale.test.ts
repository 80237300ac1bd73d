import assert from 'node:assert/strict';
import { test } from 'node:test';
import { analyse } from '@pumpfoil/core/analysis/analyse';
import { simulateRide } from '@pumpfoil/core/simulator/simulate-ride';
import { pairs } from 'd3-array';
import { clipTrack } from './clip-track.ts';
import { colorScaleOf, RAMPS } from './color-scale.ts';

const { recording } = simulateRide({ seed: 1, startedAt: '2026-06-05T15:00:00Z', durationS: 600, heartRate: false });
const analysed = analyse(recording);
const track = clipTrack(analysed.track, analysed.analysis.runs);

function luminanceOf(color: string) {
  const [red, green, blue] = [1, 3, 5].map((at) => (Number.parseInt(color.slice(at, at + 2), 16) / 255) ** 2.2);
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

test('the scale spans the runs, not the swim back', () => {
  const scale = colorScaleOf(track, 'speedMs', false);
  assert.ok(scale && scale.min > 2 && scale.max > scale.min && scale.max < 9);
});

test('what was not measured has no scale', () => {
  assert.equal(colorScaleOf(track, 'hr', false), null);
});

test('a steady value lies in the middle of a scale with two different ends', () => {
  const scale = colorScaleOf({ ...track, hr: track.t.map(() => 150) }, 'hr', false);
  assert.deepEqual([scale?.min, scale?.max], [145, 155]);
});

test('every ramp gets lighter at each step, so its order needs no colour vision', () => {
  for (const ramp of Object.values(RAMPS).flatMap((ramps) => Object.values(ramps))) {
    assert.ok(
      pairs(ramp.map(luminanceOf)).every(([darker, lighter]) => lighter > darker * 1.2),
      ramp.join(),
    );
  }
});
