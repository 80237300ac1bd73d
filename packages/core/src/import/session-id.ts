import CRC32 from 'crc-32';
import { v5 as uuidFromName } from 'uuid';
import type { Recording } from '../recording/recording.ts';
import { decodeSessionFile, encodeSessionFile } from '../recording/session-file.ts';

/** Ids are stored on phones and servers: with another namespace or name, a repeated import would double a session. */
const NAMESPACE = '5c1f0e0a-7b5d-4a53-9d0e-6f3b8a2c41d7';

/** The same for the same measurements, however the file was named, packed or saved. */
export function importedSessionId(content: Omit<Recording, 'sessionId'>, accountId: string): string {
  const { startedAt, endedAt, points, hr, accel } = content;
  const track = new Float64Array(points.length * 4);
  for (const [i, { t, lat, lon, speedMs }] of points.entries()) track.set([t, lat, lon, speedMs ?? -1], i * 4);
  // A checksum stands for the track because SHA-1 over all of it would hold up a phone for seconds.
  const checksum = CRC32.buf(new Uint8Array(track.buffer));
  return uuidFromName([accountId, startedAt, endedAt, checksum, hr.length, accel.length].join(' '), NAMESPACE);
}

/** The id that a name, such as `demo` or another id, has within one account. */
export const namedSessionId = (accountId: string, name: string): string =>
  uuidFromName(`${accountId} ${name}`, NAMESPACE);

/** Gives a session file whose id belongs to another rider an id of this account's own, the same one every time. */
export function withDerivedId(
  original: Uint8Array,
  accountId: string,
): { sessionId: string; sessionFile: Uint8Array<ArrayBuffer> } {
  const recording = decodeSessionFile(original);
  const sessionId = namedSessionId(accountId, recording.sessionId);
  return { sessionId, sessionFile: encodeSessionFile({ ...recording, sessionId }) };
}
