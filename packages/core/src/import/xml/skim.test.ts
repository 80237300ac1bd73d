import assert from 'node:assert/strict';
import { test } from 'node:test';
import { gpxAt, seconds, tcxLap, tcxOf } from '../testing/sample-files.ts';
import { skimForLength } from './skim.ts';

/** A point every 5 s from one hour to another. */
const between = (fromHour, toHour) => seconds((toHour - fromHour) * 720).map((i) => fromHour * 3600 + 5 * i);
const skim = (xml) => () => [...skimForLength(xml)];

test('a track that runs on for over a day is refused without being parsed', () => {
  assert.throws(skim(gpxAt(between(0, 25))), { code: 'file_too_long' });
  assert.throws(skim(tcxOf([[tcxLap(between(0, 12)), tcxLap(between(12, 25))]])), { code: 'file_too_long' });
});

test('a full day, two outings, activities in a row and a plan are left to the parser', () => {
  assert.doesNotThrow(skim(gpxAt(between(0, 24))));
  assert.doesNotThrow(skim(gpxAt([...between(0, 12), ...between(16, 30)])));
  assert.doesNotThrow(skim(tcxOf([[tcxLap(between(0, 13))], [tcxLap(between(13, 26))]])));
  assert.doesNotThrow(skim(`<TrainingCenterDatabase><Courses>${tcxLap(between(0, 26))}</Courses>`));
});
