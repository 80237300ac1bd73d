// Writes fixtures/VERSION, once per release: node test/releases/write-fixtures.ts
// It needs Chromium and Swift. Later releases must open what it writes, so a committed set never changes.
import { createWriteStream, existsSync } from 'node:fs';
import { mkdir, readdir, rm, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { constants, createBrotliCompress } from 'node:zlib';
import * as tar from 'tar';
import { createTemporaryDir } from '../../apps/server/test/database.ts';
import { ride } from '../../apps/server/test/rides.ts';
import { startTestServer } from '../../apps/server/test/server.ts';
import { buildWebApp } from '../../bin/launcher/checkout.js';
import manifest from '../../package.json' with { type: 'json' };
import { fillPhone } from './fill-phone.ts';
import { fillServer } from './fill-server.ts';
import { fillWatch } from './fill-watch.ts';
import { excerptOf, type Fixtures, fixturesOf, SESSION_IDS } from './releases.ts';

/** The database's three catalogues are nearly the same, and a window of 16 MB finds the repeats. */
const BROTLI = { params: { [constants.BROTLI_PARAM_QUALITY]: 10, [constants.BROTLI_PARAM_LGWIN]: 24 } };

/** One ride a day, from 1 June 2026. */
async function writeSessionFiles(fixtures: Fixtures): Promise<void> {
  const recorded = {};
  for (const [index, [name, sessionId]] of Object.entries(SESSION_IDS).entries()) {
    const startedAt = `2026-06-0${index + 1}T09:00:00.000Z`;
    const { recording, bytes } = ride(
      { seed: index + 1, startedAt, durationS: 60, sessionId },
      { timeZone: 'Europe/Zurich' },
    );
    await mkdir(dirname(fixtures.sessionFile(name)), { recursive: true });
    await writeFile(fixtures.sessionFile(name), bytes);
    recorded[name] = excerptOf(recording);
  }
  await writeFile(fixtures.recorded, `${JSON.stringify(recorded, null, 2)}\n`);
}

async function writeServerAndPhone(fixtures: Fixtures, dataDir: string): Promise<void> {
  const server = await startTestServer({
    env: { PUMPFOIL_DATA: dataDir, PUMPFOIL_WEB_DIR: process.env.PUMPFOIL_WEB_DIR },
  });
  try {
    const { rider, spot } = await fillServer(server, fixtures);
    await fillPhone((await server.link('first')).url, spot.id, fixtures);
    await server.restart({ PUMPFOIL_ROLE: 'api' });
    await rider.upload(fixtures.readSessionFile('waiting'));
  } finally {
    await server.stop();
  }
  const withoutSecrets = (await readdir(dataDir)).filter((name) => name !== 'secrets.json');
  const archive = tar.create({ cwd: dataDir, portable: true, noMtime: true }, withoutSecrets);
  await pipeline(archive, createBrotliCompress(BROTLI), createWriteStream(fixtures.dataFolder));
}

const fixtures = fixturesOf(manifest.version);
if (existsSync(fixtures.dir)) throw new Error(`${fixtures.dir} exists. Raise the version in package.json first.`);
if (!process.env.PUMPFOIL_WEB_DIR) buildWebApp();
const dataDir = await createTemporaryDir();
try {
  await writeSessionFiles(fixtures);
  await writeServerAndPhone(fixtures, dataDir);
  await fillWatch(fixtures);
} catch (error) {
  await rm(fixtures.dir, { recursive: true, force: true });
  throw error;
} finally {
  await rm(dataDir, { recursive: true });
}
