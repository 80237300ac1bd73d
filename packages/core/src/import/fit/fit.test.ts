import assert from 'node:assert/strict';
import { test } from 'node:test';
import FitParser from 'fit-file-parser';
import { writeFit } from '../testing/fit-writer.ts';
import {
  fitPosition,
  fitRecord,
  fitRecords,
  fitSecondsAt,
  fitTimestamp,
  importAll,
  importOne,
  isoAt,
  latAt,
  outcomesOf,
  seconds,
} from '../testing/sample-files.ts';

const DAY_S = 86_400;
const CLEAN = writeFit(fitRecords(seconds(5)));
const recordingOf = async (messages) => (await importOne(writeFit(messages))).recording;
const timer = (second, type) => ({
  type: 21,
  fields: [fitTimestamp(second), [0, 'enum', 0], [1, 'enum', { start: 0, stop: 4 }[type]]],
});
const sport = (id, name) => ({
  type: 12,
  fields: [
    [0, 'enum', id],
    [3, 'string', name],
  ],
});
const shapeOf = ({ accel }) => accel.map(({ tStart, rateHz, samplesMg }) => [tStart, rateHz, samplesMg.length / 3]);

test('records give positions, speed and heart rate, as another decoder reads them', async () => {
  const { recording, notices } = await importOne(CLEAN);
  const { records } = await new FitParser({ force: false }).parseAsync(CLEAN);
  assert.deepEqual([notices, recording.startedAt, recording.endedAt], [[], isoAt(0), isoAt(4)]);
  assert.equal(recording.points.length, 5);
  recording.points.forEach(({ t, lat, lon, speedMs }, i) => {
    assert.equal(t, records[i].timestamp - records[0].timestamp);
    assert.ok(Math.abs(lat - records[i].position_lat) + Math.abs(lon - records[i].position_long) < 2e-8);
    assert.ok(Math.abs(lat - latAt(i)) < 1e-7);
    assert.deepEqual([speedMs, recording.hr[i].bpm], [records[i].speed, records[i].heart_rate]);
  });
});

test('enhanced_speed outranks speed, and values marked invalid are unknown', async () => {
  const { points, hr } = await recordingOf([
    fitRecord(0, [
      [73, 'uint32', 4250],
      [31, 'uint8', 3],
    ]),
    fitRecord(1, [
      [6, 'uint16', 1000],
      [73, 'uint32', 4500],
    ]),
    fitRecord(2, [
      [6, 'uint16', 4750],
      [73, 'uint32', 0xffffffff],
    ]),
    fitRecord(3, [
      [6, 'uint16', 0xffff],
      [3, 'uint8', 0xff],
      [31, 'uint8', 0xff],
    ]),
  ]);
  assert.deepEqual(
    points.map(({ speedMs }) => speedMs),
    [4.25, 4.5, 4.75, null],
  );
  assert.deepEqual(
    points.map(({ hAccM }) => hAccM),
    [3, null, null, null],
  );
  assert.deepEqual(hr, []);
});

test('heart rate is kept while there is no fix', async () => {
  const noFix = {
    type: 20,
    fields: [fitTimestamp(0), [0, 'sint32', 0x7fffffff], [1, 'sint32', 0x7fffffff], [3, 'uint8', 90]],
  };
  const { points, hr } = await recordingOf([noFix, fitRecord(1)]);
  assert.deepEqual(
    points.map(({ t }) => t),
    [1000],
  );
  assert.deepEqual(
    hr.map(({ bpm }) => bpm),
    [90, 120],
  );
});

test('fields of odd size, big-endian messages and compressed timestamps give the same session', async () => {
  const across = seconds(40);
  const variants = {
    'odd size': across.map((s) =>
      fitRecord(s, [
        [73, 'uint32', 1, 1],
        [6, 'uint16', 4000, 3],
        [3, 'uint8', 120],
      ]),
    ),
    'big-endian': across.map((s) => ({ ...fitRecord(s), bigEndian: true })),
    compressed: across.map((s) => {
      const record = fitRecord(s);
      return s === 0 ? record : { ...record, fields: record.fields.slice(1), compressedSeconds: fitSecondsAt(s) };
    }),
  };
  const clean = await importAll(writeFit(fitRecords(across)));
  for (const [name, messages] of Object.entries(variants))
    assert.deepEqual(await importAll(writeFit(messages)), clean, name);
});

test('a faulty file keeps what is there, and says so', async () => {
  const lastRecord = CLEAN.length - 2 - 16;
  const faults = [
    ['cut off within a record', CLEAN.slice(0, -8), 4, 'cut_off'],
    ['without its checksum', CLEAN.slice(0, -2), 5, 'cut_off'],
    ['zero length in the header', CLEAN.slice(0, -2).fill(0, 4, 8), 5, 'cut_off'],
    ['a record of an undefined type', CLEAN.with(lastRecord, 7), 4, 'cut_off'],
    ['an altered value', CLEAN.with(-3, 1), 5, 'bad_checksum'],
  ];
  for (const [name, bytes, count, notice] of faults) {
    const { recording, notices } = await importOne(bytes);
    assert.deepEqual([recording.points.length, notices], [count, [notice]], name);
  }
});

test('a file without a recorded track is refused for what it is', async () => {
  const fileOfType = (type) => ({ type: 0, fields: [[0, 'enum', type]] });
  const refusals = [
    [writeFit([fileOfType(2)]), 'file_no_activity'],
    [writeFit([fileOfType(6), fitRecord(0)]), 'file_no_activity'],
    [writeFit([{ type: 20, fields: [fitTimestamp(0), [3, 'uint8', 90]] }]), 'file_no_positions'],
    [writeFit([{ type: 20, fields: fitPosition(0) }]), 'file_no_times'],
    [CLEAN.slice(0, 20), 'file_damaged'],
    [Buffer.concat(Array(1001).fill(CLEAN)), 'file_too_large'],
  ];
  for (const [bytes, code] of refusals) assert.deepEqual(await outcomesOf(bytes), [code]);
});

test('a stopped timer is a pause, also with a last record after the stop; a lost fix is none', async () => {
  const { pauses } = await recordingOf([
    ...[timer(0, 'start'), ...fitRecords([0, 5]), timer(5, 'stop')],
    ...[timer(60, 'start'), ...fitRecords([60, 65, 100]), timer(100, 'stop'), fitRecord(101)],
    ...[timer(200, 'start'), ...fitRecords([200, 205]), timer(205, 'stop')],
  ]);
  assert.deepEqual(pauses, [
    { startT: 5000, endT: 60_000 },
    { startT: 101_000, endT: 200_000 },
  ]);
});

test('a timer that is resumed days later gives two sessions, and one that ran for over a day none', async () => {
  const resumedAt = (s) =>
    writeFit([...fitRecords([0, 1]), timer(1, 'stop'), timer(s, 'start'), ...fitRecords([s, s + 1])]);
  const results = await importAll(resumedAt(10 * DAY_S));
  assert.deepEqual(
    results.map(({ recording, notices }) => [recording.startedAt, recording.endedAt, notices]),
    [
      [isoAt(0), isoAt(1), ['split']],
      [isoAt(10 * DAY_S), isoAt(10 * DAY_S + 1), ['split']],
    ],
  );
  assert.deepEqual(await outcomesOf(resumedAt(DAY_S / 2)), ['imported']);
  assert.deepEqual(await outcomesOf(writeFit(fitRecords([0, DAY_S]))), ['imported']);
  assert.deepEqual(await outcomesOf(writeFit(fitRecords([0, DAY_S + 1]))), ['file_too_long']);
});

test('chained files are sessions of their own', async () => {
  const chained = Buffer.concat([CLEAN, writeFit([sport(0, 'Other')]), writeFit(fitRecords([600, 601]))]);
  assert.deepEqual(
    (await importAll(chained)).map(({ recording }) => recording.startedAt),
    [isoAt(0), isoAt(600)],
  );
});

test('the declared sport is kept, unless the profile is generic, renamed for foiling, or one of several', async () => {
  const sportOf = async (...messages) => (await recordingOf([...messages, fitRecord(0)])).sport;
  assert.equal(await sportOf(sport(2, 'Bike')), 'cycling');
  assert.equal(await sportOf({ type: 18, fields: [[5, 'enum', 1]] }), 'running');
  assert.equal(await sportOf(sport(0, 'Other')), undefined);
  assert.equal(await sportOf(sport(1, 'Dockstart')), 'foiling');
  assert.equal(await sportOf(sport(2, 'Bike'), sport(38, 'Surf')), undefined);
});

test('accelerometer messages give milli-g, whether written in g, in milli-g or compressed', async () => {
  for (const [xField, type, perG] of [
    [5, 'float32', 1],
    [5, 'float32', 1000],
    [8, 'sint16', 1000],
  ]) {
    const message = (second) => ({
      type: 165,
      fields: [
        fitTimestamp(second),
        [0, 'uint16', 120],
        [1, 'uint16', seconds(25, 0, 40)],
        ...[0.25, -0.5, 1].map((g, axis) => [xField + axis, type, Array(25).fill(g * perG)]),
      ],
    });
    const recording = await recordingOf([fitRecord(0), ...[0, 1, 2, 7].map(message), fitRecord(10)]);
    assert.deepEqual(shapeOf(recording), [
      [120, 25, 50],
      [2120, 25, 25],
      [7120, 25, 25],
    ]);
    assert.deepEqual([...recording.accel[2].samplesMg.slice(-3)], [250, -500, 1000]);
  }
});

test("FoilMotion's developer field gives the second before each record, at the rate of its count", async () => {
  const describe = (field, name) => ({
    type: 206,
    fields: [
      [0, 'uint8', 0],
      [1, 'uint8', field],
      [3, 'string', name],
    ],
  });
  const record = (second, count) => ({
    ...fitRecord(second),
    developerFields: [
      [90, 'sint8', Array(count).fill([-2, 0, 16]).flat(), 75],
      [99, 'uint8', count],
    ],
  });
  const recording = await recordingOf([
    ...[describe(90, 'accel_xyz'), describe(99, 'sample_count')],
    ...[fitRecord(0), record(1, 10), record(2, 25), record(3, 25), record(9, 25)],
  ]);
  assert.deepEqual(shapeOf(recording), [
    [0, 10, 11],
    [1040, 25, 49],
    [8000, 25, 25],
  ]);
  assert.deepEqual([...recording.accel[0].samplesMg.slice(-3)], [-128, 0, 1024]);
});
