import assert from 'node:assert/strict';
import { test } from 'node:test';
import { SAXParser } from 'sax';
import { analyse } from '../analysis/analyse.ts';
import { importOne, isoAt } from '../import/testing/sample-files.ts';
import { simulateRide } from '../simulator/simulate-ride.ts';
import { sessionToGpx } from './gpx.ts';

const point = (t, more) => ({ t, lat: 47, lon: 0.0000001, speedMs: null, hAccM: null, ...more });
const SESSION = {
  sessionId: '0b0c7a52-3f0e-4c59-8d55-0d6f1f3c9a11',
  startedAt: isoAt(0),
  endedAt: isoAt(100),
  points: [
    point(0, { speedMs: 4.25, hAccM: 3.5 }),
    point(1000, { hAccM: -1 }),
    point(2500, { speedMs: -1 }),
    point(60_000),
  ],
  hr: [{ t: 0, bpm: 120.4 }],
  pauses: [{ startT: 3000, endT: 59_000 }],
  accel: [],
};

function runsOf(recording) {
  const start = Date.parse(recording.startedAt);
  return analyse(recording).analysis.runs.map((run) => ({
    ...run,
    startT: start + run.startT,
    endT: start + run.endT,
  }));
}

test('writes what is known of each valid fix, with a new segment after a pause', () => {
  const garmin = (content) => `<gpxtpx:TrackPointExtension>${content}</gpxtpx:TrackPointExtension>`;
  const trkpt = (second, extensions) =>
    `<trkpt lat="47.00000000" lon="0.00000010"><time>${isoAt(second)}</time>${extensions ? `<extensions>${extensions}</extensions>` : ''}</trkpt>`;
  assert.deepEqual(sessionToGpx(SESSION, 'Morning').split('\n').slice(3, -3), [
    '<trk><name>Morning</name>',
    '<trkseg>',
    trkpt(
      0,
      `${garmin('<gpxtpx:hr>120</gpxtpx:hr><gpxtpx:speed>4.25</gpxtpx:speed>')}<pumpfoil:hAcc>3.5</pumpfoil:hAcc>`,
    ),
    trkpt(2.5, garmin('<gpxtpx:hr>120</gpxtpx:hr>')),
    '</trkseg>',
    '<trkseg>',
    trkpt(60),
    '</trkseg>',
  ]);
});

test("a rider's text stays text in well-formed XML", () => {
  const name = '</name><trkpt/> & "Zürich" ]]> 🏄';
  const parser = new SAXParser(true, { xmlns: true });
  const texts = [];
  parser.onerror = assert.ifError;
  parser.ontext = (text) => texts.push(text);
  parser.write(sessionToGpx({ ...SESSION, sport: '<&>' }, `${name}\0\ud800`)).close();
  assert.ok(texts.includes(`${name}  `) && texts.includes('<&>'));
});

test('a session without acceleration imports again to the same runs', async () => {
  for (const seed of [1, 2, 3]) {
    const { recording } = simulateRide({ seed, startedAt: isoAt(0), durationS: 900, accelRateHz: 0 });
    const [before, after] = [runsOf(recording), runsOf((await importOne(sessionToGpx(recording, 'Ride'))).recording)];
    assert.ok(before.length > 0);
    assert.deepEqual(
      after.map(({ startT, endT }) => [startT, endT]),
      before.map(({ startT, endT }) => [startT, endT]),
    );
    before.forEach((run, i) => {
      assert.ok(Math.abs(after[i].distM - run.distM) < 0.5 && Math.abs(after[i].avgHr - run.avgHr) < 2);
    });
  }
});

test("a watch's session imports again to the same runs, now without pumps", async () => {
  for (const seed of [1, 2, 3]) {
    const { recording } = simulateRide({ seed, startedAt: isoAt(0), durationS: 900 });
    const [before, after] = [runsOf(recording), runsOf((await importOne(sessionToGpx(recording, 'Ride'))).recording)];
    assert.equal(after.length, before.length);
    before.forEach((run, i) => {
      // Acceleration sharpens the edges of a run, and bridges a fix that is lost at one.
      assert.ok(Math.abs(after[i].startT - run.startT) <= 8000 && Math.abs(after[i].endT - run.endT) <= 8000);
      assert.equal(after[i].pumpCount, null);
    });
  }
});
