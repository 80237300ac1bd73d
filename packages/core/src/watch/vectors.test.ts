import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MAX_FOIL_SPEED_MS } from '../analysis/limits.ts';
import { findFastStretches } from '../analysis/run-rule.ts';
import { speed3sAt } from '../analysis/speed-3s.ts';
import { THRESHOLDS } from '../analysis/thresholds.ts';
import { MAX_RECORDING_MS } from '../recording/recording.ts';
import { speedMsFrom } from '../units.ts';
import { DEFAULT_WATCH_CONFIG, WATCH_FIELDS, watchConfigSchema } from './config.ts';
import vectors from './fixtures/vectors.json' with { type: 'json' };

// apps/phone/watch-tests/Tests/VectorTests.swift holds the watch to the same file.

test('defaults and limits are those of the watch', () => {
  assert.deepEqual(DEFAULT_WATCH_CONFIG, watchConfigSchema.parse(vectors.defaultConfig));
  assert.deepEqual(WATCH_FIELDS, vectors.fields);
  assert.equal(THRESHOLDS.maxHAccM, vectors.maxHAccM);
  assert.equal(MAX_FOIL_SPEED_MS, speedMsFrom('kmh', vectors.maxFoilSpeedKmh));
  assert.equal(MAX_RECORDING_MS, vectors.maxDurationMs);
});

for (const series of vectors.series) {
  test(`as on the watch: ${series.name}`, () => {
    const runs = findFastStretches(series, THRESHOLDS).map(({ first, last }) => [series.t[first], series.t[last]]);
    assert.deepEqual(runs, series.runs);
    for (const [index, expected] of (series.speed3sMs ?? []).entries()) {
      assert.ok(Math.abs(speed3sAt(series, index) - expected) < 1e-9, `3-second speed at ${series.t[index]}`);
    }
  });
}
