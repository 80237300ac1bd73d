import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DEFAULT_CONFIG } from '../api/config.ts';
import { dimensionsSchema, optionalWeightSchema, weightSchema } from './limits.ts';

const LIMITS = DEFAULT_CONFIG.foilLimits;
const FOIL = { wingAreaCm2: 1200, spanMm: 1000, mastCm: 80 };
const faults = (change, origins = []) =>
  dimensionsSchema(LIMITS, origins)
    .safeParse({ ...FOIL, ...change })
    .error?.issues.map(({ path, code }) => `${path} ${code}`) ?? [];

test('numbers are read as people type them', () => {
  for (const text of ['1200', ' 1200 ', '1200,0', '1.200', '1,200', '1 200', '1’200']) {
    assert.equal(dimensionsSchema(LIMITS, []).parse({ ...FOIL, wingAreaCm2: text }).wingAreaCm2, 1200, text);
  }
  for (const text of ['', 'big', '1200.5', '1e3']) assert.deepEqual(faults({ spanMm: text }), ['spanMm invalid_type']);
  for (const typed of ['72,5', ' 72.5 ', '72,500', 72.5]) assert.equal(weightSchema(LIMITS).parse(typed), 72.5);
  assert.equal(optionalWeightSchema(LIMITS).parse(' '), null);
});

test('each limit includes its ends', () => {
  for (const name of Object.keys(FOIL)) {
    const { min, max } = LIMITS[name];
    const found = [min - 1, min, max, max + 1].map((value) => faults({ [name]: value }));
    assert.deepEqual(found, [[`${name} too_small`], [], [], [`${name} too_big`]]);
  }
  const accepted = [29.9, 30, 150, 150.1].map((kg) => weightSchema(LIMITS).safeParse(kg).success);
  assert.deepEqual(accepted, [false, true, true, false]);
});

test('only the dimensions that are unchanged from an origin are exempt', () => {
  const wing = { wingAreaCm2: 3100, spanMm: 2490, mastCm: null };
  assert.deepEqual(faults({ wingAreaCm2: 3100, spanMm: '2490' }, [undefined, wing]), []);
  assert.deepEqual(faults({ wingAreaCm2: 3100, spanMm: 2489, mastCm: 2490 }, [wing]), [
    'spanMm too_big',
    'mastCm too_big',
  ]);
});
