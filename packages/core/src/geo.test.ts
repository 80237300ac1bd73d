import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { distanceM, offsetFrom, positionAt } from './geo.ts';

test('distances are right across the antimeridian and around the world', () => {
  assert.equal(Math.round(distanceM({ lat: 0, lon: 179.9995 }, { lat: 0, lon: -179.9995 })), 111);
  assert.equal(Math.round(distanceM({ lat: 0, lon: 0 }, { lat: 0, lon: 180 }) / 1000), 20_015);
});

test('the flat map agrees with the globe nearby', () => {
  const within = (limit) => fc.double({ min: -limit, max: limit, noNaN: true });
  const origins = fc.record({ lat: within(75), lon: within(180) });
  const property = fc.property(origins, within(500), within(500), (origin, eastM, northM) => {
    const position = positionAt(origin, { eastM, northM });
    const back = offsetFrom(origin, position);
    assert.ok(Math.abs(position.lon) <= 180);
    assert.ok(Math.hypot(back.eastM - eastM, back.northM - northM) < 0.001);
    assert.ok(Math.abs(distanceM(origin, position) - Math.hypot(eastM, northM)) < 0.2);
  });
  return fc.assert(property, { seed: 1 });
});
