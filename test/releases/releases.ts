import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { brotliDecompressSync } from 'node:zlib';
import type { Recording } from '@pumpfoil/core/recording/recording';
import * as tar from 'tar';
import { createTemporaryDir } from '../../apps/server/test/database.ts';

const FIXTURES_DIR = join(import.meta.dirname, '../../fixtures');

/** The sessions of every release's set. All but `others` are the first rider's. */
export const SESSION_IDS = {
  shared: '00000000-0000-4000-8000-000000000001',
  overruled: '00000000-0000-4000-8000-000000000002',
  deleted: '00000000-0000-4000-8000-000000000003',
  /** On the server, but not analysed yet. */
  waiting: '00000000-0000-4000-8000-000000000004',
  /** Only in the phone's queue. */
  queued: '00000000-0000-4000-8000-000000000005',
  others: '00000000-0000-4000-8000-000000000006',
};
export type SessionName = keyof typeof SESSION_IDS;

/** Stands in the phone's storage for the token, which would run out and which no fixture should hold. */
export const TOKEN_PLACEHOLDER = '<token>';

/** Where the files that one release wrote are kept. */
export function fixturesOf(version: string) {
  const dir = join(FIXTURES_DIR, version);
  const sessionFile = (name: SessionName) => join(dir, 'sessions', `${name}.pfs`);
  return {
    version,
    dir,
    dataFolder: join(dir, 'data-folder.tar.br'),
    phoneStorage: join(dir, 'phone-storage.json'),
    recorded: join(dir, 'recorded.json'),
    watchFolder: join(dir, 'watch'),
    sessionFile,
    readSessionFile: (name: SessionName) => readFileSync(sessionFile(name)),
  };
}
export type Fixtures = ReturnType<typeof fixturesOf>;

export const listReleases = () =>
  readdirSync(FIXTURES_DIR, { withFileTypes: true })
    .filter((entry) => entry.isDirectory())
    .map(({ name }) => fixturesOf(name));

/** A temporary copy of the release's data folder, which the caller removes. */
export async function unpackDataFolder({ dataFolder }: Fixtures): Promise<string> {
  const dataDir = await createTemporaryDir();
  await tar.extract({ input: brotliDecompressSync(readFileSync(dataFolder)), cwd: dataDir, strict: true });
  return dataDir;
}

/** Values from both ends of each sensor's data, as plain JSON. */
export function excerptOf({ sessionId, startedAt, endedAt, timeZone, points, hr, accel }: Recording) {
  const excerpt = <T>(items: T[]) => ({ count: items.length, first: items.at(0), last: items.at(-1) });
  const samples = accel.flatMap(({ samplesMg }) => [...samplesMg]);
  return {
    sessionId,
    startedAt,
    endedAt,
    timeZone,
    points: excerpt(points.map(({ t, lat, lon, speedMs, hAccM }) => ({ t, lat, lon, speedMs, hAccM }))),
    hr: excerpt(hr),
    accelMg: excerpt(samples),
  };
}
