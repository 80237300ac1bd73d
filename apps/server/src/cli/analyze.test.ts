import assert from 'node:assert/strict';
import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { mkdirSync, mkdtempSync, rmSync, truncateSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { after, test } from 'node:test';
import { gzipSync } from 'node:zlib';
import { analyse } from '@pumpfoil/core/analysis/analyse';
import { sessionToGpx } from '@pumpfoil/core/export/gpx';
import { MAX_RECORDING_BYTES } from '@pumpfoil/core/recording/recording';
import { encodeSessionFile } from '@pumpfoil/core/recording/session-file';
import { simulateRide } from '@pumpfoil/core/simulator/simulate-ride';

const COMMAND = [join(import.meta.dirname, 'main.ts'), 'analyze'];
const cwd = mkdtempSync(join(tmpdir(), 'pumpfoil-analyze-'));
after(() => rmSync(cwd, { recursive: true }));

const { recording } = simulateRide({ seed: 1, startedAt: '2026-06-01T09:00:00.000Z', durationS: 600 });
const { rawDistanceM, analysis } = analyse(recording);
const sessionFile = encodeSessionFile(recording);
const FILES = {
  'ride.pfs': sessionFile,
  'unfinished.gpx.gz': gzipSync(sessionToGpx(recording, 'Ride').slice(0, -100)),
  'damaged.pfs': sessionFile.subarray(0, 5000),
  'empty.fit': '',
  'oversized.gpx': '<gpx>',
  'foreign.gpx': '%PDF-1.7',
};
for (const [name, content] of Object.entries(FILES)) writeFileSync(join(cwd, name), content);
truncateSync(join(cwd, 'oversized.gpx'), MAX_RECORDING_BYTES + 1);
mkdirSync(join(cwd, 'folder'));

const run = (...args) => spawnSync(process.execPath, [...COMMAND, ...args], { cwd, encoding: 'utf8' });

test('--json gives a line per file, names the cause of each refusal, goes on and exits 1', () => {
  const refusals = [
    ['damaged.pfs', 'file_damaged', /damaged.*cut off/],
    ['empty.fit', 'file_empty', /empty/],
    ['oversized.gpx', 'file_too_large', /larger than 64 MB/],
    ['foreign.gpx', 'file_unknown_format', /not a FIT, GPX, TCX/],
    ['missing.fit', 'file_not_found', /no such file/],
    ['folder', 'file_unreadable', /folder/],
  ];
  const { status, stdout, stderr } = run('--json', ...refusals.map(([file]) => file), 'ride.pfs');
  const lines = stdout
    .trimEnd()
    .split('\n')
    .map((line) => JSON.parse(line));
  assert.deepEqual([status, stderr, lines.length], [1, '', refusals.length + 1]);
  refusals.forEach(([file, code, cause], i) => {
    assert.deepEqual([lines[i].file, lines[i].error.code], [file, code]);
    assert.match(lines[i].error.message, cause);
  });
  const { elapsedMs, ...result } = lines.at(-1);
  assert.ok(elapsedMs > 0);
  assert.deepEqual(result, { file: 'ride.pfs', startedAt: recording.startedAt, rawDistanceM, analysis });
});

test('prints a summary and a row per run, says what was not measured, and exits 0', () => {
  const { status, stdout } = run('ride.pfs', 'unfinished.gpx.gz');
  const [watch, imported] = stdout.split('unfinished.gpx.gz');
  assert.equal(status, 0);
  assert.match(watch, /^ride\.pfs, 2026-06-01 09:00 UTC\n {2}Session +10:00,/);
  assert.match(watch, new RegExp(`Pumps +${analysis.pumpCount},`));
  const metres = [...watch.matchAll(/^ +\d+ +[\d:]+ +[\d:]+ +(\d+)/gm)].map((row) => Number(row[1]));
  assert.deepEqual(
    metres,
    analysis.runs.map(({ distM }) => Math.round(distM)),
  );
  assert.match(imported, /Note: The file is cut off/);
  assert.match(imported, /Pumps +no data/);
});

test('without --json a refusal goes to stderr, and a name cannot steer the terminal', () => {
  const { status, stdout, stderr } = run('\x1b[2Jgone.fit', 'ride.pfs');
  assert.deepEqual([status, stderr], [1, '?[2Jgone.fit: There is no such file.\n']);
  assert.match(stdout, /^ride\.pfs/);
});

test('ends quietly when the reader of its output leaves', async () => {
  const child = spawn(process.execPath, [...COMMAND, '--json', 'ride.pfs', 'missing.fit'], { cwd });
  child.stdout.destroy();
  const [[status], stderr] = await Promise.all([once(child, 'close'), text(child.stderr)]);
  assert.deepEqual([status, stderr], [0, '']);
});
