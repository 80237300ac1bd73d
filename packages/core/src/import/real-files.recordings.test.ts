import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import FitParser from 'fit-file-parser';
import { importAll, importOne, outcomesOf } from './testing/sample-files.ts';

const folder = process.env.PUMPFOIL_RECORDINGS;
const read = (path) => readFileSync(join(folder, path));

test('every FIT file gives the positions, speeds and heart rates that another decoder reads', async () => {
  const paths = readdirSync(folder, { recursive: true }).filter((path) => path.endsWith('.fit'));
  assert.ok(paths.length > 0);
  for (const path of paths) {
    const { records } = await new FitParser().parseAsync(read(path));
    const results = await importAll(read(path));
    // The other decoder makes a record of the bytes at which a file is cut off.
    if (results[0].notices?.includes('cut_off')) records.pop();
    const fixes = Map.groupBy(
      records.filter((record) => record.position_lat),
      ({ timestamp }) => timestamp.getTime(),
    );
    const recordings = results.flatMap(({ recording }) => recording ?? []);
    assert.equal(recordings.flatMap(({ points }) => points).length, fixes.size, path);
    for (const { startedAt, points, hr } of recordings) {
      const bpmAt = new Map(hr.map(({ t, bpm }) => [t, bpm]));
      for (const { t, lat, lon, speedMs } of points) {
        const [record] = fixes.get(Date.parse(startedAt) + t);
        assert.ok(Math.abs(lat - record.position_lat) + Math.abs(lon - record.position_long) < 2e-8, path);
        assert.equal(speedMs, record.enhanced_speed ?? record.speed ?? null, path);
        if (record.heart_rate) assert.equal(bpmAt.get(t), record.heart_rate, path);
      }
    }
  }
});

test("Garmin's FIT, GPX and TCX of one session give the same track", async () => {
  const tracks = [];
  for (const type of ['fit', 'gpx', 'tcx']) {
    const { recording } = await importOne(read(`other-sports/garmin_8998087955.${type}`));
    tracks.push(recording.points.map(({ t, lat, lon }) => [t, lat, lon]));
  }
  assert.deepEqual(tracks.slice(1), [tracks[0], tracks[0]]);
});

test("FoilMotion's acceleration covers the session and measures gravity", async () => {
  const { accel, startedAt, endedAt } = (await importOne(read('other-sports/wingfoil_fenix8_foilmotion_accel25hz.fit')))
    .recording;
  const coveredMs = accel.reduce((sum, { rateHz, samplesMg }) => sum + (samplesMg.length / 3 / rateHz) * 1000, 0);
  assert.ok(Math.abs(coveredMs / (Date.parse(endedAt) - Date.parse(startedAt)) - 1) < 0.02);
  const sizes = accel.map(({ samplesMg }) => Math.hypot(...samplesMg.subarray(0, 3))).sort((a, b) => a - b);
  assert.ok(Math.abs(sizes[sizes.length >> 1] - 1000) < 100);
});

test('odd files get the answer that fits them', async () => {
  const outcomes = {
    'gpxpy_route.gpx': ['file_no_times'],
    'settings_not_activity.fit': ['file_no_activity'],
    'garmin_pool_no_gps.fit': ['file_no_positions'],
    'garmin_31_days.fit': ['imported', 'imported'],
    'garmin_fr255_driving.zip': Array(6).fill('imported'),
  };
  for (const [name, expected] of Object.entries(outcomes))
    assert.deepEqual(await outcomesOf(read(`formats/${name}`)), expected, name);
  assert.deepEqual((await importOne(read('formats/unterminated.fit'))).notices, ['cut_off']);
});
