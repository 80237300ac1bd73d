import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DEFAULT_WATCH_CONFIG, MAX_LIMIT_MS } from '@pumpfoil/core/watch/config';
import * as fc from 'fast-check';
import { inUnits, setupSchema, valuesOf } from './setup-form.ts';

const defaults = valuesOf(DEFAULT_WATCH_CONFIG, 'kmh');
const parse = (changes) => setupSchema.parse({ ...defaults, ...changes });
const faults = (changes) =>
  setupSchema
    .safeParse({ ...defaults, ...changes })
    .error?.issues.map(({ path, params }) => `${path.join('.')} ${params.code}`) ?? [];

test('an untouched form gives the built-in config', () => {
  assert.deepEqual(parse({}), DEFAULT_WATCH_CONFIG);
});

test('limits are read as people type them, and an empty one is no limit', () => {
  const { alertLowMs, alertHighMs } = parse({ alertLow: ' 12,6 ', alertHigh: ' ' });
  assert.deepEqual([alertLowMs, alertHighMs], [3.5, null]);
});

test('low must be less than high, and both 0 to 60 km/h', () => {
  assert.deepEqual(faults({ alertLow: '20', alertHigh: '15' }), ['alertLow low_not_below_high']);
  assert.deepEqual(faults({ alertLow: '15', alertHigh: '15' }), ['alertLow low_not_below_high']);
  assert.deepEqual(faults({ alertLow: '0', alertHigh: '60' }), []);
  assert.deepEqual(faults({ alertLow: '-1', alertHigh: '60.1' }), ['alertLow out_of_range', 'alertHigh out_of_range']);
  for (const alertHigh of ['fast', '1e1', '1,2,3']) assert.deepEqual(faults({ alertHigh }), ['alertHigh out_of_range']);
});

test('the limit in knots is accepted as it is shown', () => {
  assert.equal(parse({ units: 'kn', alertHigh: '32.4' }).alertHighMs, MAX_LIMIT_MS);
  assert.deepEqual(faults({ units: 'kn', alertHigh: '32.5' }), ['alertHigh out_of_range']);
});

test('colour limits must be there and rise', () => {
  assert.deepEqual(faults({ bandLimits: ['8', '', '17'] }), ['bandLimits.1 out_of_range']);
  assert.deepEqual(faults({ bandLimits: ['12', '8', '60'] }), [
    'bandLimits.0 not_below_next',
    'bandLimits.2 not_below_next',
  ]);
});

test('a change of units converts what was typed, and changing back restores whole numbers', () => {
  const inKnots = inUnits({ ...defaults, alertHigh: '20' }, 'kn');
  assert.deepEqual([inKnots.alertLow, inKnots.alertHigh, inKnots.bandLimits], ['', '10.8', ['4.3', '6.5', '9.2']]);
  fc.assert(
    fc.property(fc.nat(32), fc.constantFrom(['kmh', 'kn'], ['kn', 'kmh']), (speed, [units, other]) => {
      const values = { ...valuesOf(DEFAULT_WATCH_CONFIG, units), alertHigh: String(speed) };
      assert.equal(inUnits(inUnits(values, other), units).alertHigh, values.alertHigh);
    }),
    { seed: 1 },
  );
});
