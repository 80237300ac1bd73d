import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { decodeSessionFile } from '../recording/session-file.ts';
import { analyse } from './analyse.ts';
import { measureAccuracy, missedTargets } from './testing/accuracy.ts';
import { withoutWrist } from './testing/scripted-ride.ts';

const folder = join(process.env.PUMPFOIL_RECORDINGS, 'simulated');
const rides = readdirSync(folder)
  .filter((name) => name.endsWith('.pfs'))
  .map((name) => ({
    recording: decodeSessionFile(readFileSync(join(folder, name))),
    truth: JSON.parse(readFileSync(join(folder, name.replace('.pfs', '.truth.json')), 'utf8')),
  }));
const trialsOf = (change) =>
  rides.map(({ recording, truth }) => ({ truth, analysis: analyse(change(recording)).analysis }));

test('sessions from an independent simulator are analysed within the targets', () => {
  assert.deepEqual(missedTargets(trialsOf((recording) => recording)), []);
});

test('their runs are found as well without acceleration', () => {
  const { runF1, foilDistError } = measureAccuracy(trialsOf(withoutWrist));
  assert.ok(runF1 >= 0.993 && foilDistError <= 0.015, `F1 ${runF1}, distance error ${foilDistError}`);
});
