import assert from 'node:assert/strict';
import { test } from 'node:test';
import { crc32, gzipSync } from 'node:zlib';
import * as fc from 'fast-check';
import { strToU8, zipSync } from 'fflate';
import { analyse } from '../analysis/analyse.ts';
import { FileError } from '../recording/file-error.ts';
import { encodeSessionFile } from '../recording/session-file.ts';
import { simulateRide } from '../simulator/simulate-ride.ts';
import { writeFit } from './testing/fit-writer.ts';
import { fitRecord, fitTimestamp, gpxAt, importAll, isoAt, seconds, tcxLap, tcxOf } from './testing/sample-files.ts';

/** MUTATION_RUNS=100000 searches for longer. */
const numRuns = Number(process.env.MUTATION_RUNS ?? 250);

const FIT = writeFit([
  {
    type: 12,
    fields: [
      [0, 'enum', 38],
      [3, 'string', 'Surf'],
    ],
  },
  ...['accel_xyz', 'sample_count'].map((name, field) => ({
    type: 206,
    fields: [
      [0, 'uint8', 0],
      [1, 'uint8', field],
      [3, 'string', name],
    ],
  })),
  ...seconds(8).map((s) => ({
    ...fitRecord(s),
    developerFields: [
      [0, 'sint8', Array(18).fill(9)],
      [1, 'uint8', 6],
    ],
  })),
  { type: 21, fields: [fitTimestamp(7), [0, 'enum', 0], [1, 'enum', 4]] },
  {
    type: 165,
    fields: [fitTimestamp(20), [1, 'uint16', [0, 40, 80]], ...[5, 6, 7].map((field) => [field, 'float32', [1, 0, 1]])],
  },
  fitRecord(21),
]);
const GPX = strToU8(gpxAt(seconds(5), seconds(5, 20)));

const FILES = {
  'session file': encodeSessionFile(
    simulateRide({ seed: 1, startedAt: isoAt(0), durationS: 30, accelRateHz: 10 }).recording,
  ),
  FIT,
  GPX,
  TCX: strToU8(tcxOf([[tcxLap(seconds(4), seconds(4, 20))]])),
  gzip: gzipSync(FIT),
  zip: zipSync(
    {
      'a.gpx': GPX,
      'b.fit.gz': gzipSync(FIT),
      'c.zip': [zipSync({ 'd.fit': FIT }, { mtime: isoAt(0) }), { level: 0 }],
    },
    { mtime: isoAt(0) },
  ),
};

/** Overwrites, inserts, deletes or cuts off. Digits and extremes are likelier to get past the framing than noise. */
const edit = fc.record({
  share: fc.noBias(fc.nat(9999)).map((n) => n / 10_000),
  removed: fc.constantFrom(0, 1, 1, 1, 2, 4, 40, Number.POSITIVE_INFINITY),
  added: fc.array(fc.oneof(fc.nat(255), fc.constantFrom(0, 0x7f, 0xff, ...strToU8('0189-.e<>/"&'))), { maxLength: 4 }),
  keepsLength: fc.boolean(),
});

function applyEdit(bytes, { share, removed, added, keepsLength }) {
  const at = Math.floor(share * bytes.length);
  return Buffer.concat([
    bytes.subarray(0, at),
    Buffer.from(added),
    bytes.subarray(at + (keepsLength ? added.length : removed)),
  ]);
}

/** Otherwise the checksum would stop every mutation of a session file. */
function withChecksum(bytes) {
  if (bytes.length >= 4) bytes.writeUInt32LE(crc32(bytes.subarray(0, -4)), bytes.length - 4);
  return bytes;
}

const refuseNonFinite = (key, value) => {
  assert.ok(typeof value !== 'number' || Number.isFinite(value), `${key} is ${value}`);
  return value;
};

for (const [format, file] of Object.entries(FILES)) {
  test(`a mutated ${format} gives sessions that can be analysed, or a refusal`, async () => {
    const property = fc.asyncProperty(fc.array(edit, { minLength: 1, maxLength: 3 }), async (edits) => {
      const mutated = edits.reduce(applyEdit, file);
      const results = await importAll(format === 'session file' ? withChecksum(mutated) : mutated);
      assert.ok(results.length > 0);
      for (const { error, recording } of results) {
        if (error) assert.ok(error instanceof FileError);
        else JSON.stringify(analyse(recording), refuseNonFinite);
      }
    });
    await fc.assert(property, { seed: 1, numRuns });
  });
}
