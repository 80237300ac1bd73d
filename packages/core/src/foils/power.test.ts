import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { MAKERS_WINGS } from './makers-wings.ts';
import { easiestSpeedMs, mostEfficientSpeedMs, powerModel, powerWAt } from './power.ts';
import { speedMoments } from './speed-moments.ts';

const FOIL = { wingAreaCm2: 1940, spanMm: 1350, mastCm: 80 };
const near = (actual, expected, tolerance) =>
  assert.ok(Math.abs(actual - expected) <= tolerance, `${actual} is not within ${tolerance} of ${expected}`);

const anyFoil = fc.record({
  wingAreaCm2: fc.integer({ min: 300, max: 3100 }),
  spanMm: fc.integer({ min: 300, max: 2500 }),
  mastCm: fc.integer({ min: 40, max: 120 }),
});
const anyWeight = fc.integer({ min: 30, max: 150 });
const anySpeed = fc.double({ min: 2, max: 9, noNaN: true });

test('75 kg at 4 m/s take the power that is worked out by hand', () => {
  // Lift is 85 kg · 9.81 = 833.85 N, and the dynamic pressure is 500 · 4² = 8000 Pa.
  const inducedN = 17.859; // 833.85² / (8000 · π · 0.85 · 1.35²)
  const profileN = 23.28; // 8000 · 0.194 · 0.015
  const mastN = 3.686; // 8000 · (0.8 · 0.4 · 0.12) · 0.012
  near(powerWAt(powerModel(FOIL, 75), 4), (inducedN + profileN + mastN) * 4, 0.01);
});

test("the model is close to pumpfoil.org's 170 W at 14 km/h, and to its stall near 9 km/h", () => {
  const model = powerModel(FOIL, 75);
  near(powerWAt(model, 14 / 3.6), 170, 10);
  near(model.stallSpeedMs * 3.6, 9, 0.5);
});

test('power is U-shaped over speed', () => {
  return fc.assert(
    fc.property(anyFoil, anyWeight, (foil, weightKg) => {
      const model = powerModel(foil, weightKg);
      const powers = Array.from({ length: 100 }, (_, i) => powerWAt(model, 0.5 + i / 4));
      const lowest = powers.indexOf(Math.min(...powers));
      assert.ok(lowest > 0 && lowest < powers.length - 1);
      for (let i = 1; i < powers.length; i++) assert.equal(powers[i] > powers[i - 1], i > lowest);
    }),
    { seed: 1 },
  );
});

test('power rises with weight and mast, and falls with span, most of all at low speed', () => {
  return fc.assert(
    fc.property(anyFoil, anyWeight, anySpeed, (foil, weightKg, speedMs) => {
      const power = (change, kg = weightKg, at = speedMs) => powerWAt(powerModel({ ...foil, ...change }, kg), at);
      const savedBySpan = (at) => power({}, weightKg, at) - power({ spanMm: foil.spanMm + 100 }, weightKg, at);
      assert.ok(power({}, weightKg + 1) > power({}));
      assert.ok(power({ mastCm: foil.mastCm + 5 }) > power({}));
      assert.ok(savedBySpan(speedMs) > savedBySpan(speedMs + 1) && savedBySpan(speedMs + 1) > 0);
    }),
    { seed: 1 },
  );
});

test('no speed that the wing can fly beats the easiest for power, or the most efficient for energy per metre', () => {
  return fc.assert(
    fc.property(anyFoil, anyWeight, fc.double({ min: 1, max: 3, noNaN: true }), (foil, weightKg, ofStall) => {
      const model = powerModel(foil, weightKg);
      const dragN = (speedMs) => powerWAt(model, speedMs) / speedMs;
      const otherMs = ofStall * model.stallSpeedMs;
      assert.ok(easiestSpeedMs(model) >= model.stallSpeedMs);
      assert.ok(powerWAt(model, easiestSpeedMs(model)) <= powerWAt(model, otherMs) + 1e-9);
      assert.ok(dragN(mostEfficientSpeedMs(model)) <= dragN(otherMs) + 1e-9);
    }),
    { seed: 1 },
  );
});

test("every maker's wing has an id of its own, and is most efficient at a speed that people pump at", () => {
  assert.equal(new Set(MAKERS_WINGS.map(({ id }) => id)).size, MAKERS_WINGS.length);
  for (const wing of MAKERS_WINGS) near(mostEfficientSpeedMs(powerModel({ ...wing, mastCm: 80 }, 75)) * 3.6, 12.5, 4);
});

test('the moments weigh speeds by time, within runs only', () => {
  const track = { t: [0, 1000, 2000, 8000, 9000, 20_000], speedMs: [1, 3, 4, 5, 1, 9] };
  // The fixes at 1, 2 and 8 s stand for 1, 3.5 and 3.5 s.
  const { meanCubedSpeed, meanInverseSpeed } = speedMoments([{ startT: 500, endT: 8500, maxSpeedMs: 5 }], track);
  near(meanCubedSpeed, (27 + 3.5 * 64 + 3.5 * 125) / 8, 1e-9);
  near(meanInverseSpeed, (1 / 3 + 3.5 / 4 + 3.5 / 5) / 8, 1e-9);
  assert.deepEqual(speedMoments([], track), { meanCubedSpeed: null, meanInverseSpeed: null });
});

test('a standstill or a burst inside a run, or a run without a fix, gives no wild power', () => {
  const run = { startT: 0, endT: 1000, avgSpeedMs: 3, maxSpeedMs: 4 };
  const wild = speedMoments([run], { t: [0, 1000], speedMs: [0, 30] });
  near(wild.meanCubedSpeed, (2.5 ** 3 + 4 ** 3) / 2, 1e-9);
  near(wild.meanInverseSpeed, (1 / 2.5 + 1 / 4) / 2, 1e-9);
  near(speedMoments([run], { t: [5000], speedMs: [4] }).meanCubedSpeed, 27, 1e-9);
});
