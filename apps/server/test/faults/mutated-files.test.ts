import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { crc32 } from 'node:zlib';
import { listSessions } from '@pumpfoil/core/api/sessions';
import { encodeSessionFile } from '@pumpfoil/core/recording/session-file';
import * as fc from 'fast-check';
import { ride } from '../rides.ts';
import { startTestServer } from '../server.ts';

const RUNS = { seed: 8, numRuns: 60, endOnFailure: true };

const server = await startTestServer();
after(() => server.stop());
const rider = await server.signIn();
const original = ride().recording;

/** Under a new id, since the server would take a second file with the same one for a repeat. */
const freshRecording = () => ({ ...structuredClone(original), sessionId: randomUUID() });

/** The file is refused with its cause, or else analysed and readable through every route. */
async function assertHandled(bytes) {
  const { id, refusal } = await rider.upload(bytes).catch((refusal) => ({ refusal }));
  if (refusal) return assert.match(`${refusal.status} ${refusal.code}`, /^4\d\d file_/);
  assert.equal((await rider.analysed(id)).status, 'analyzed');
  assert.equal((await rider.wire(`/sessions/${id}/gpx`)).status, 200);
  await rider.call(listSessions);
}

test('a file with changed or missing bytes is analysed or refused, even if its checksum fits', async () => {
  const position = fc.noBias(fc.nat(encodeSessionFile(original).length - 1));
  const changes = fc.array(fc.tuple(fc.oneof(fc.nat(200), position), fc.nat(255)), { minLength: 1, maxLength: 4 });
  const property = fc.asyncProperty(changes, fc.option(position, { freq: 2 }), async (changes, cutAt) => {
    const whole = Buffer.from(encodeSessionFile(freshRecording()));
    for (const [at, byte] of changes) whole[at] = byte;
    const bytes = cutAt === null ? whole : whole.subarray(0, cutAt + 4);
    bytes.writeUInt32LE(crc32(bytes.subarray(0, -4)), bytes.length - 4);
    await assertHandled(bytes);
  });
  await fc.assert(property, RUNS);
});

const oddNumber = fc.constantFrom(0, -1, 1e-300, 0.5, 91, -181, 65_535, 2 ** 32 - 1, 1e15, 1e300, -1e300, 1.7e308);
const oddValue = fc.constantFrom(
  ...[null, '', '\0', '\ud800', 'x'.repeat(100), [], {}, [{ startT: 1e300, endT: -1e300 }], true],
  ...['0000-01-01T00:00:00Z', '9999-12-31T23:59:59-23:59', '2026-06-02T09:00:00Z', '2026-06-01T09:00:00Z'],
);

const changeHeader = fc
  .tuple(fc.constantFrom('startedAt', 'endedAt', 'points', 'hr', 'timeZone', 'pauses', 'sport', 'simulated'), oddValue)
  .map(([key, value]) => ({ key, value }));

/** Sets one field of a run of points, heartbeats or blocks. */
const changeItems = fc
  .record({
    field: fc.constantFrom(
      ...['t', 'lat', 'lon', 'speedMs', 'hAccM', 'hr'].map((key) => ['points', key]),
      ...[
        ['hr', 't'],
        ['hr', 'bpm'],
        ['accel', 'tStart'],
        ['accel', 'rateHz'],
      ],
    ),
    from: fc.oneof(fc.constant(0), fc.nat(original.points.length)),
    count: fc.constantFrom(1, 10, 1000),
    value: oddNumber,
  })
  .map(({ field: [list, key], ...change }) => ({ list, key, ...change }));

test('a well-formed file with absurd values is analysed or refused', async () => {
  const changes = fc.tuple(fc.array(changeItems, { maxLength: 3 }), fc.array(changeHeader, { maxLength: 1 }));
  const property = fc.asyncProperty(changes, async ([itemChanges, headerChanges]) => {
    const recording = freshRecording();
    for (const { list, key, from, count, value } of itemChanges) {
      for (const item of recording[list].slice(from, from + count)) item[key] = value;
    }
    for (const { key, value } of headerChanges) recording[key] = value;
    await assertHandled(encodeSessionFile(recording));
  });
  await fc.assert(property, RUNS);
});
