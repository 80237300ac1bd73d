import assert from 'node:assert/strict';
import { test } from 'node:test';
import { analyse } from '../../analysis/analyse.ts';
import {
  gpxAt,
  gpxOf,
  gpxPoint,
  importAll,
  importOne,
  isoAt,
  latAt,
  outcomesOf,
  seconds,
  tcxLap,
  tcxOf,
} from '../testing/sample-files.ts';

const CLEAN = { GPX: gpxAt(seconds(3)), TCX: tcxOf([[tcxLap(seconds(3))]]) };
const timesOf = async (file) => (await importOne(file)).recording.points.map(({ t }) => t);
const utf16 = (text) => Buffer.from(`\ufeff${text.replace('UTF-8', 'UTF-16')}`, 'utf16le');

const SAVED_AS = {
  'a UTF-8 byte-order mark': (xml) => `\ufeff${xml}`,
  'UTF-16': utf16,
  'big-endian UTF-16': (xml) => utf16(xml).swap16(),
  'Latin-1': (xml) => Buffer.from(xml.replace('UTF-8', 'ISO-8859-1'), 'latin1'),
  'spaces before the declaration': (xml) => `   \n  ${xml}`,
  'no declaration': (xml) => xml.replace(/<\?.*\?>/, ''),
  'a comment and a doctype first': (xml) => xml.replace('?>', '?><!-- <html> --><!DOCTYPE track>'),
  'Windows line ends': (xml) => xml.replaceAll('\n', '\r\n'),
  'no line ends': (xml) => xml.replaceAll('\n', ' '),
  'spaces around values': (xml) => xml.replaceAll(/>(\d[^<]*)</g, '>\n\t $1 \n<'),
  'values in CDATA': (xml) => xml.replaceAll(/>(\d[^<]*)</g, '><![CDATA[$1]]><'),
  'single quotes': (xml) => xml.replaceAll('"', "'"),
  'another prefix on extensions': (xml) => xml.replaceAll(/\bx\b/g, 'ns3'),
  'a prefix on every element': (xml) => xml.replaceAll(/<(\/?)(\w+[\s>])/g, '<$1g:$2'),
  'decimal commas': (xml) => xml.replaceAll(/([">]\d+)\.(\d+["<])/g, '$1,$2'),
  'times with +02:00': (xml) => xml.replaceAll(/T09(.*?)Z/g, 'T11$1+02:00'),
  'times with -0330': (xml) => xml.replaceAll(/T09:00(.*?)Z/g, 'T05:30$1-0330'),
  'times with +0000': (xml) => xml.replaceAll('Z<', '+0000<'),
  'times without a zone': (xml) => xml.replaceAll('.000Z<', '<'),
};

for (const [format, xml] of Object.entries(CLEAN)) {
  test(`${format} gives positions, speed and heart rate`, async () => {
    const { recording, notices } = await importOne(xml);
    assert.deepEqual(notices, []);
    assert.deepEqual(recording, {
      sessionId: recording.sessionId,
      startedAt: isoAt(0),
      endedAt: isoAt(2),
      points: seconds(3).map((s) => ({ t: s * 1000, lat: latAt(s), lon: 9, speedMs: 4, hAccM: null })),
      hr: seconds(3).map((s) => ({ t: s * 1000, bpm: 120 })),
      pauses: [],
      accel: [],
    });
  });

  test(`${format} gives the same session however it was saved`, async () => {
    for (const [way, save] of Object.entries(SAVED_AS)) {
      assert.notEqual(save(xml), xml, way);
      assert.deepEqual(await importAll(save(xml)), await importAll(xml), way);
    }
  });

  test(`${format} that is cut off keeps its whole points, and says so`, async () => {
    const { recording, notices } = await importOne(xml.slice(0, xml.lastIndexOf('4.0')));
    assert.equal(recording.points.length, 2);
    assert.deepEqual(notices, ['cut_off']);
    assert.deepEqual(await outcomesOf(xml.slice(0, xml.indexOf('4.0'))), ['file_damaged']);
  });

  test(`${format} without times is refused`, async () => {
    assert.deepEqual(await outcomesOf(xml.replaceAll(/<time>.*<\/time>/gi, '')), ['file_no_times']);
  });
}

test('empty elements, a speed of -1 and a heart rate of 0 are unknown, and the position is kept', async () => {
  const extras = [
    '<ele/><speed/><hr></hr><extensions/>',
    '<speed>-1</speed><hr>0</hr>',
    '<speed>Infinity</speed><hr>NaN</hr>',
  ];
  const { recording } = await importOne(gpxOf([extras.map((extra, s) => gpxPoint(s, { extra })), []]));
  assert.deepEqual(
    recording.points.map(({ speedMs }) => speedMs),
    [null, null, null],
  );
  assert.deepEqual(recording.hr, []);
});

test("Apple Health's speed and accuracy are read", async () => {
  const extra = '<extensions><speed>3.5</speed><course>206</course><hAcc>8.25</hAcc><vAcc>6</vAcc></extensions>';
  const { recording } = await importOne(gpxOf([[gpxPoint(0, { extra })]]));
  assert.deepEqual(recording.points, [{ t: 0, lat: 47, lon: 9, speedMs: 3.5, hAccM: 8.25 }]);
});

test('fractions of a second are kept to the millisecond', async () => {
  const times = ['00.25Z', '00.7504999Z', '01.9996Z'].map((end) => `2026-06-01T09:00:${end}`);
  assert.deepEqual(await timesOf(gpxOf([times.map((time, s) => gpxPoint(s, { time }))])), [0, 500, 1750]);
});

test('equal and backward times give one point a moment, in order', async () => {
  assert.deepEqual(await timesOf(gpxAt([1, 0, 2, 2, 4, 3, 2])), [0, 1000, 2000, 3000, 4000]);
});

test('points with an unreadable time, an unset clock or no position are left out, with a notice', async () => {
  const faulty = [
    gpxPoint(1, { time: 'soon' }),
    gpxPoint(1, { time: '2026-13-01T09:00:01Z' }),
    gpxPoint(1, { time: '1970-01-01T00:00:00Z' }),
    gpxPoint(1).replace('lat="47', 'lat="147'),
    gpxPoint(1).replace(/lat=.*">/, 'lat="0" lon="0">'),
    gpxPoint(1).replace('lon="9.0"', 'lon=""'),
  ];
  for (const point of faulty) {
    const file = gpxOf([[gpxPoint(0), point, gpxPoint(2)]]);
    assert.deepEqual(await timesOf(file), [0, 2000], point);
    assert.deepEqual((await importOne(file)).notices, ['points_skipped'], point);
  }
});

test('a stray point dated days off is left out, where two points a day apart are refused', async () => {
  for (const [index, second] of [
    [0, -300_000],
    [20, -300_000],
    [20, 300_000],
  ]) {
    const { recording, notices } = await importOne(gpxAt(seconds(40).with(index, second)));
    assert.deepEqual([recording.points.length, recording.endedAt, notices], [39, isoAt(39), ['points_skipped']]);
  }
  assert.deepEqual(await outcomesOf(gpxAt([0, 90_000])), ['file_too_long']);
});

test('no distance is measured across the pause between two segments', async () => {
  const { recording } = await importOne(gpxAt(seconds(31), seconds(31, 40)));
  assert.deepEqual(recording.pauses, [{ startT: 30_000, endT: 40_000 }]);
  const { rawDistanceM, analysis } = analyse(recording);
  assert.ok(Math.abs(rawDistanceM - 240) < 10, `${rawDistanceM} m`);
  assert.equal(analysis.runs.length, 2);
});

test('a segment or lap that follows without a gap is no pause', async () => {
  const files = [gpxAt([0, 1], [2, 3]), tcxOf([[tcxLap([0, 1]), tcxLap([8, 9])]])];
  for (const file of files) assert.deepEqual((await importOne(file)).recording.pauses, []);
});

test('in TCX, a second track in a lap and a long gap between laps are pauses', async () => {
  const { recording } = await importOne(tcxOf([[tcxLap([0, 1], [10, 11]), tcxLap([100, 101])]]));
  assert.deepEqual(recording.pauses, [
    { startT: 1000, endT: 10_000 },
    { startT: 11_000, endT: 100_000 },
  ]);
});

test('points 2 to 10 s apart, without speeds, make one run', async () => {
  for (const step of [2, 5, 10]) {
    const points = seconds(120 / step + 1, 0, step).map((s) => gpxPoint(s, { extra: '' }));
    const { rawDistanceM, analysis } = analyse((await importOne(gpxOf([points]))).recording);
    assert.ok(Math.abs(rawDistanceM - 480) < 15, `${rawDistanceM} m at ${step} s`);
    assert.equal(analysis.runs.length, 1, `at ${step} s`);
  }
});

test('first fixes thousands of kilometres off add no distance', async () => {
  const points = seconds(61).map((s) => (s < 3 ? gpxPoint(s).replace('lon="9.0"', 'lon="-94.8"') : gpxPoint(s)));
  const { rawDistanceM } = analyse((await importOne(gpxOf([points]))).recording);
  assert.ok(rawDistanceM > 215 && rawDistanceM < 250, `${rawDistanceM} m`);
});

test('each activity of a TCX file is a session', async () => {
  const results = await importAll(tcxOf([[tcxLap([0, 1])], [tcxLap([600, 601])]]));
  assert.deepEqual(
    results.map(({ recording }) => recording.startedAt),
    [isoAt(0), isoAt(600)],
  );
});

test("the declared sport gets FIT's name, unless the title speaks of foiling", async () => {
  const sports = {
    '<type>road_biking</type>': 'cycling',
    '<type>9</type>': 'running',
    '<type> Trail Run </type>': 'running',
    '<type>Stand Up Paddling</type>': 'stand_up_paddling',
    '<type>other</type>': undefined,
    '<name>Pump track</name><type>Ride</type>': 'cycling',
    '<name>Sun & Pumpfoil</name><type>running</type>': 'foiling',
  };
  for (const [about, sport] of Object.entries(sports)) {
    assert.equal((await importOne(gpxOf([[gpxPoint(0)]], about))).recording.sport, sport, about);
  }
  assert.equal((await importOne(tcxOf([[tcxLap([0])]], 'Biking'))).recording.sport, 'cycling');
});

test('XML without a recorded track is refused for what it is', async () => {
  const refusals = {
    '<gpx><rte><rtept lat="47" lon="9"/></rte></gpx>': 'file_no_times',
    '<gpx><wpt lat="47" lon="9"><time>2026-06-01T09:00:00Z</time></wpt></gpx>': 'file_no_activity',
    '<gpx/>': 'file_no_activity',
    [CLEAN.TCX.replaceAll(/<Position>.*/g, '')]: 'file_no_positions',
    [CLEAN.TCX.replaceAll('Activity', 'Course')]: 'file_no_activity',
    '<!DOCTYPE html><html><body>Sign in to download</body></html>': 'file_unknown_format',
    [`<gpx>${'<a>'.repeat(1000)}`]: 'file_damaged',
    [CLEAN.GPX.replace(
      '<trk>',
      `<trk ${seconds(20_000)
        .map((i) => `a${i}=""`)
        .join(' ')}>`,
    )]: 'file_damaged',
  };
  for (const [xml, code] of Object.entries(refusals)) assert.deepEqual(await outcomesOf(xml), [code], xml.slice(0, 99));
});

test("a document's own entities are not expanded", async () => {
  const doctype = '<!DOCTYPE gpx [<!ENTITY a "foil"><!ENTITY b "&a;&a;">]>';
  const xml = gpxOf([[gpxPoint(0)]], '<name>&b;</name>').replace('?>', `?>${doctype}`);
  assert.equal((await importOne(xml)).recording.sport, undefined);
});
