import assert from 'node:assert/strict';
import { test } from 'node:test';
import { PERIODS } from '@pumpfoil/core/api/progress';
import * as fc from 'fast-check';
import { periodsOf } from './calendar.ts';

const HOUR_MS = 3_600_000;

test('a week runs from Monday to Sunday, and is an hour short when the clocks go forward', () => {
  const week = periodsOf({ period: 'week', timeZone: 'Europe/Zurich', cursor: '2026-03-29' }).at(-1);
  assert.deepEqual([week.firstDay, week.lastDay], ['2026-03-23', '2026-03-29']);
  assert.equal(week.end - week.start, 167 * HOUR_MS);
});

test('in every zone, periods begin and end with their local days, and the last holds the cursor', () => {
  const days = fc.date({ min: new Date('2020-01-01'), max: new Date('2040-01-01'), noInvalidDate: true });
  const zones = fc.constantFrom(...Intl.supportedValuesOf('timeZone'));
  return fc.assert(
    fc.property(fc.constantFrom(...PERIODS), zones, days, (period, timeZone, day) => {
      const cursor = day.toISOString().slice(0, 10);
      const { format } = new Intl.DateTimeFormat('sv', { timeZone });
      const periods = periodsOf({ period, timeZone, cursor });
      for (const { start, end, firstDay, lastDay } of periods) {
        assert.deepEqual([format(start), format(end - 1)], [firstDay, lastDay]);
      }
      assert.ok(periods.at(-1).firstDay <= cursor && cursor <= periods.at(-1).lastDay);
    }),
    { seed: 1, numRuns: 200 },
  );
});
