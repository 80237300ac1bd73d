import assert from 'node:assert/strict';
import { test } from 'node:test';
import { gzipSync } from 'node:zlib';
import { strToU8, Zip, ZipDeflate, zipSync } from 'fflate';
import { MAX_RECORDING_BYTES } from '../recording/recording.ts';
import { decodeSessionFile, encodeSessionFile } from '../recording/session-file.ts';
import { readActivities } from './read-activities.ts';
import { withDerivedId } from './session-id.ts';
import { bytesSource } from './source.ts';
import { writeFit } from './testing/fit-writer.ts';
import { fitRecords, gpxAt, importAll, importOne, isoAt, outcomesOf, seconds } from './testing/sample-files.ts';

const GPX = strToU8(gpxAt(seconds(20)));
const FIT = writeFit(fitRecords(seconds(20, 600)));
const PFS = encodeSessionFile({
  sessionId: '0b0c7a52-3f0e-4c59-8d55-0d6f1f3c9a11',
  ...{ startedAt: isoAt(0), endedAt: isoAt(1), points: [], hr: [], accel: [], unknownKey: true },
});
const photo = (size) => new Uint8Array(size).fill(0xff);
const stored = (bytes) => [bytes, { level: 0 }];
const listed = async (file) => (await importAll(file)).map(({ name, error }) => [name, error?.code]);

/** Changes a field of the first entry in the zip's directory. */
function withDirectoryField(zip, offset, value) {
  const changed = Buffer.from(zip);
  changed.writeUInt16LE(value, changed.indexOf('PK\x01\x02') + offset);
  return changed;
}

/** Reads a source to its end, and tells how much of it that took. */
async function watchReading(source, options) {
  const seen = { outcomes: [], bytes: 0 };
  const read = (offset, length) => {
    assert.ok(offset + length <= source.size);
    seen.bytes += length;
    return source.read(offset, length);
  };
  for await (const { error } of readActivities({ ...source, read }, { accountId: 'first', ...options })) {
    seen.outcomes.push(error?.code ?? 'imported');
  }
  return seen;
}

test('a session file keeps its id and its bytes, also out of an archive', async () => {
  for (const file of [PFS, gzipSync(PFS), zipSync({ 'ride.pfs': PFS })]) {
    assert.deepEqual((await importOne(file)).sessionFile, PFS);
  }
});

test("a converted file's id follows from the account and the measurements, and never changes", async () => {
  const idOf = async (file, account) => (await importOne(file, account)).recording.sessionId;
  const id = await idOf(GPX);
  assert.equal(id, '7b1d1a1c-58e7-58a4-9680-b04cbeffca46');
  assert.equal(await idOf(zipSync({ renamed: gzipSync(GPX) })), id);
  assert.notEqual(await idOf(GPX, 'second'), id);
  assert.notEqual(await idOf(gpxAt(seconds(20)).replace('lon="9.0"', 'lon="9.00001"')), id);
});

test("a session file with another rider's id gets the same new one every time", () => {
  const { sessionId, sessionFile } = withDerivedId(PFS, 'first');
  assert.deepEqual(decodeSessionFile(sessionFile), { ...decodeSessionFile(PFS), sessionId });
  assert.equal(withDerivedId(PFS, 'first').sessionId, sessionId);
  assert.equal(new Set([sessionId, withDerivedId(PFS, 'second').sessionId, decodeSessionFile(PFS).sessionId]).size, 3);
});

test('a bulk export gives its activities and its broken recordings, and keeps quiet about the rest', async () => {
  const archive = zipSync({
    activities: { '1.fit.gz': gzipSync(FIT), 'Zürich.gpx': stored(GPX), '3.fit': new Uint8Array(), misnamed: FIT },
    'activities.csv': strToU8('id,name\n1,Morning'),
    'messages.json.gz': gzipSync('{}'),
    'settings.fit': writeFit([{ type: 0, fields: [[0, 'enum', 2]] }]),
    'media/1.jpg': photo(100),
    '__MACOSX/activities/._1.fit.gz': photo(100),
    'older.zip': zipSync({ '4.gpx': GPX, '5.tcx': strToU8('Not found') }),
    'stored.zip': stored(zipSync({ '6.gpx': GPX })),
    'photos.zip': zipSync({ '2.jpg': photo(100) }),
  });
  assert.deepEqual(await listed(archive), [
    ['file/activities/1.fit.gz', undefined],
    ['file/activities/Zürich.gpx', undefined],
    ['file/activities/3.fit', 'file_empty'],
    ['file/activities/misnamed', undefined],
    ['file/older.zip/4.gpx', undefined],
    ['file/older.zip/5.tcx', 'file_unknown_format'],
    ['file/stored.zip/6.gpx', undefined],
  ]);
});

test('a zip that was written as a stream, with sizes after the data, is read', async () => {
  const parts = [];
  const zip = new Zip((_, part) => parts.push(part));
  const entry = new ZipDeflate('ride.gpx');
  zip.add(entry);
  entry.push(GPX, true);
  zip.end();
  assert.deepEqual(await outcomesOf(Buffer.concat(parts)), ['imported']);
});

test('a gzip of several members is read as one file', async () => {
  const members = [GPX.subarray(0, 500), GPX.subarray(500)].map((part) => gzipSync(part));
  assert.deepEqual(await importAll(Buffer.concat(members)), await importAll(GPX));
});

test('a Zip64 archive of 5 GB is read without touching what is not needed', async () => {
  const skipped = 5 * 2 ** 30;
  const wide = (value) => new Uint8Array(BigUint64Array.of(BigInt(value)).buffer);
  const zip = Buffer.from(zipSync({ 'ride.gpx': [GPX, { extra: { 9: wide(skipped) } }] }));
  const [directory, end] = [zip.indexOf('PK\x01\x02'), zip.length - 22];
  zip.writeUInt32LE(0xffffffff, directory + 42);
  zip.writeUInt16LE(1, directory + 46 + 'ride.gpx'.length);
  const tail = Buffer.concat([
    zip.subarray(0, end),
    ...[Buffer.from('PK\x06\x06'.padEnd(40, '\0')), wide(end - directory), wide(skipped + directory)],
    ...[Buffer.from('PK\x06\x07\0\0\0\0'), wide(skipped + end), Buffer.alloc(4)],
    zip.subarray(end),
  ]);
  async function read(offset, length) {
    const bytes = Buffer.alloc(length);
    if (offset === 0) zip.copy(bytes, 0, 0, 4);
    else tail.copy(bytes, Math.max(0, skipped - offset), Math.max(0, offset - skipped));
    return bytes;
  }
  const { outcomes, bytes } = await watchReading({ name: 'export.zip', size: skipped + tail.length, read });
  assert.deepEqual(outcomes, ['imported']);
  assert.ok(bytes < 100_000, `${bytes} bytes read`);
});

test('photos in an archive are not read to their end', async () => {
  const { outcomes, bytes } = await watchReading(
    bytesSource('export.zip', zipSync({ '1.jpg': stored(photo(2e6)), '1.fit': FIT })),
  );
  assert.deepEqual(outcomes, ['imported']);
  assert.ok(bytes < 200_000, `${bytes} bytes read`);
});

test('empty, foreign and damaged files are refused for what they are', async () => {
  const zip = zipSync({ 'ride.gpx': GPX });
  const gzip = gzipSync(GPX);
  const refusals = [
    ['empty', new Uint8Array(), 'file_empty'],
    ['a photo', photo(100), 'file_unknown_format'],
    ['a packed table', gzipSync('id,name'), 'file_unknown_format'],
    ['an empty zip', zipSync({}), 'file_no_activity'],
    ['a zip of photos', zipSync({ '1.jpg': photo(100) }), 'file_no_activity'],
    ['a cut-off session file', PFS.slice(0, -1), 'file_damaged'],
    ['a cut-off zip', zip.slice(0, -30), 'file_damaged'],
    ['a cut-off gzip', gzip.subarray(0, -30), 'file_damaged'],
    ['a gzip with a wrong checksum', gzip.with(-5, ~gzip.at(-5)), 'file_damaged'],
    ['a zip with a wrong checksum', withDirectoryField(zip, 16, 0), 'file_damaged'],
    ['a zip that understates a size', withDirectoryField(zip, 24, 10), 'file_damaged'],
    ['a zip with a password', withDirectoryField(zip, 8, 1), 'file_encrypted'],
    ['a zip packed with bzip2', withDirectoryField(zip, 10, 12), 'file_unknown_format'],
    ['ten layers of gzip', seconds(10).reduce((bytes) => gzipSync(bytes), GPX), 'file_damaged'],
  ];
  for (const [name, file, code] of refusals) assert.deepEqual(await outcomesOf(file), [code], name);
});

test('a file past the size limit is refused unread', async () => {
  const read = async (_, length) => Buffer.concat([GPX], length);
  const { outcomes, bytes } = await watchReading({ name: 'ride.gpx', size: MAX_RECORDING_BYTES + 1, read });
  assert.deepEqual(outcomes, ['file_too_large']);
  assert.ok(bytes < 100_000, `${bytes} bytes read`);
});

test('what unpacks past the size limit is refused without unpacking the rest, and the next entry is read', async () => {
  const member = gzipSync(Buffer.alloc(2 ** 20, ' '));
  const tenGigabytes = Buffer.concat(Array(10_000).fill(member));
  const { outcomes, bytes } = await watchReading(bytesSource('ride.gpx.gz', tenGigabytes));
  assert.deepEqual(outcomes, ['file_too_large']);
  assert.ok(bytes < tenGigabytes.length / 20, `${bytes} bytes read`);
  const honest = await watchReading(
    bytesSource('ride.gpx.gz', gzipSync(Buffer.alloc(MAX_RECORDING_BYTES + 1), { level: 1 })),
  );
  assert.deepEqual(honest.outcomes, ['file_too_large']);
  assert.ok(honest.bytes < 100_000, `${honest.bytes} bytes read`);
  const declaresFourGigabytes = withDirectoryField(zipSync({ '1.gpx': GPX, '2.gpx': GPX }), 26, 0xfff0);
  assert.deepEqual(await outcomesOf(declaresFourGigabytes), ['file_too_large', 'imported']);
});

test('an archive that multiplies small entries without end is given up', async () => {
  const copies = (bytes, type) => zipSync(Object.fromEntries(seconds(30).map((i) => [`${i}.${type}`, bytes])));
  const archive = copies(copies(copies(gzipSync(Buffer.alloc(2 ** 20)), 'gz'), 'zip'), 'zip');
  assert.deepEqual(await listed(archive), [['file', 'file_too_large']]);
});

test('a recording past 24 hours is refused without reading on', async () => {
  const shares = [];
  const source = bytesSource('week.gpx', strToU8(gpxAt(seconds(2000, 0, 300))));
  const { outcomes } = await watchReading(source, { onProgress: (share) => shares.push(share) });
  assert.deepEqual(outcomes, ['file_too_long']);
  assert.ok(shares.at(-2) < 0.2, `read ${shares.at(-2)} of it`);
});

test('within one large file, progress rises in small steps with a pause after each', async () => {
  const [gpx, fit] = [strToU8(gpxAt(seconds(5000))), writeFit(fitRecords(seconds(15_000)))];
  for (const bytes of [gpx, fit, zipSync({ gpx, fit })]) {
    const sharesAtPauses = [0];
    let share = 0;
    await watchReading(bytesSource('large', bytes), {
      onProgress: (done) => {
        share = done;
      },
      pause: async () => void sharesAtPauses.push(share),
    });
    const steps = sharesAtPauses.slice(1).map((done, i) => done - sharesAtPauses[i]);
    assert.ok(Math.min(...steps) >= 0 && Math.max(...steps) < 0.1, steps.join());
    assert.equal(share, 1);
  }
});

test('a source that fails is not taken for a damaged file', async () => {
  const zip = bytesSource('export.zip', zipSync({ 'ride.gpx': GPX }));
  const read = (offset, length) => (offset === 38 ? Promise.reject(new Error('Unplugged')) : zip.read(offset, length));
  await assert.rejects(watchReading({ ...zip, read }), /Unplugged/);
});
