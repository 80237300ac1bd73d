import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createFormat } from './format.ts';
import { adoptLocale } from './locale.ts';

function formatIn(tag, units = 'kmh') {
  adoptLocale([tag]);
  return createFormat(units);
}

test("figures follow the rider's units and locale", () => {
  assert.deepEqual(formatIn('en-GB').speed(5), { value: '18.0', unit: 'km/h' });
  assert.deepEqual(formatIn('de-DE', 'kn').speed(5), { value: '9,7', unit: 'kn' });
  assert.deepEqual(formatIn('fr-FR').distance(1234), { value: '1,23', unit: 'km' });
  assert.deepEqual(formatIn('en-GB').cadence(1.5), { value: '90', unit: '/min' });
});

test('what was not measured is "no data", and zero is zero', () => {
  const format = formatIn('en-GB');
  assert.equal(format.text(format.heartRate(null)), 'no data');
  assert.equal(format.text(format.count(0)), '0');
});

test('rounding carries into the next unit', () => {
  const { text, distance, duration, clock } = formatIn('en-GB');
  assert.deepEqual(
    [999.4, 999.6].map((metres) => text(distance(metres))),
    ['999 m', '1.00 km'],
  );
  assert.deepEqual(
    [59.4, 59.6, 3599.6, 7190].map((seconds) => text(duration(seconds))),
    ['59 s', '1:00 min', '1:00 h', '2:00 h'],
  );
  assert.deepEqual([5, 119.6, 3665].map(clock), ['0:05', '2:00', '1:01:05']);
});

test("a session keeps the date and time of the place where it was ridden, or takes the device's", () => {
  const format = formatIn('en-GB');
  const iso = '2024-12-31T23:30:00Z';
  assert.match(format.dateTime(iso, 'Pacific/Auckland'), /^Wed,? 1 Jan 2025, 12:30$/);
  assert.equal(format.month(iso, 'America/Los_Angeles'), 'December 2024');
  assert.equal(format.dateTime(iso, 'Not/AZone'), format.dateTime(iso));
  assert.doesNotMatch(format.date(new Date().toISOString()), /\d{4}/);
});
