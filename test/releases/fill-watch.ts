import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { DEFAULT_WATCH_CONFIG } from '@pumpfoil/core/watch/config';
import { event, rideSwiftWatch } from '../../apps/phone/watch-tests/scripted-watch.ts';
import type { Fixtures } from './releases.ts';

/** Saves the watch's folder in the middle of a ride, as a dead battery leaves it. ReleaseTests.swift reads it back. */
export async function fillWatch({ watchFolder }: Fixtures): Promise<void> {
  const seconds = Array.from({ length: 10 }, (_, index) => index + 1);
  const events = [
    ...seconds.map((second) => event('fix', second * 1000, 47.3535 + second * 0.00004, 8.5378, 4.45, 3.5)),
    event('heartRate', 2000, 141),
    ...Array.from({ length: 100 }, (_, index) => event('accel', 1000 + index * 20, 0.125, -0.25, 1)),
    event('pause', 11_000),
    event('resume', 13_000),
    event('tick', 20_000),
  ];
  const config = { ...DEFAULT_WATCH_CONFIG, version: 7, pages: [['speed', 'hr'], ['clock']], alertHighMs: 6.5 };
  const { filesBeforeStop } = await rideSwiftWatch('2026-06-07T09:00:00.000Z', events, JSON.stringify(config));
  const { reserve: _megabytesOfZeros, ...files } = filesBeforeStop;
  await mkdir(watchFolder);
  for (const [name, base64] of Object.entries<string>(files)) {
    await writeFile(join(watchFolder, name), base64, 'base64');
  }
}
