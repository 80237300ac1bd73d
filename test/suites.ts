import { spawnSync } from 'node:child_process';
import { existsSync, globSync } from 'node:fs';
import { join } from 'node:path';
import { buildWebApp } from '../bin/launcher/checkout.js';
import { chromiumPath } from '../e2e/support/chromium.ts';
import { ROOT, type Suite } from './run-suite.ts';

const isInstalled = (program: string) => spawnSync(program, ['--version']).status === 0;
const EXPO_ENV = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_PUBLIC_SERVER_URL: 'http://127.0.0.1:8470' };

/** A test that needs more than Node says so in its name: `x.postgres.test.ts`, `x.swift.test.ts`, `x.recordings.test.ts`. */
const NEEDS = /\.(postgres|swift|recordings)\.test\.ts$/;
const testFiles = (folder: string, need?: string) =>
  globSync(`${folder}/**/*.test.ts`, { cwd: ROOT, exclude: ['**/node_modules'] })
    .filter((file) => file.match(NEEDS)?.[1] === need)
    .sort();
const NODE_FLAGS = ['--test', '--test-reporter=spec', '--disable-warning=MODULE_TYPELESS_PACKAGE_JSON'];
const nodeTest = (files: string[]) => [process.execPath, ...NODE_FLAGS, ...files];
const SOURCES = '{apps,packages}';

/** The slowest come first, so that the quick ones fill in beside them. */
export const SUITES: Suite[] = [
  {
    name: 'browser',
    missing: () => (chromiumPath() ? undefined : 'Chromium on the PATH or in CHROMIUM_PATH'),
    async test(run) {
      buildWebApp();
      await run(['npx', 'playwright', 'test']);
    },
  },
  { name: 'server', test: (run) => run(nodeTest(testFiles('apps/server'))) },
  {
    name: 'postgres',
    missing: () =>
      isInstalled(join(process.env.PG_BIN ?? '', 'initdb'))
        ? undefined
        : "PostgreSQL's initdb on the PATH or in PG_BIN",
    async test(run) {
      const { startPostgres } = await import('../apps/server/test/postgres.ts');
      const { url, stop } = await startPostgres();
      const api = testFiles('apps/server/src').filter((file) => !/[\\/](embedded|backup|cli)[\\/]/.test(file));
      await run(nodeTest([...testFiles(SOURCES, 'postgres'), ...api]), { env: { TEST_DATABASE_URL: url } }).finally(
        stop,
      );
    },
  },
  {
    name: 'swift',
    missing: () =>
      isInstalled('swift') ||
      (process.getuid?.() === 0 && existsSync(process.env.SWIFT_ROOT ?? '/var/cache/swift-trixie-v1'))
        ? undefined
        : 'Swift 6, or one run of scripts/swift-env.sh',
    async test(run) {
      await run(['scripts/test-swift.sh']);
      await run(nodeTest(testFiles(SOURCES, 'swift')));
    },
  },
  {
    name: 'ios-bundle',
    test: (run) =>
      run(['npx', 'expo', 'export', '--platform', 'ios', '--output-dir', 'dist/ios'], {
        cwd: 'apps/phone',
        env: EXPO_ENV,
      }),
  },
  { name: 'components', test: (run) => run(['npx', 'jest', '--maxWorkers=2'], { cwd: 'apps/phone' }) },
  { name: 'phone', test: (run) => run(nodeTest(testFiles('apps/phone'))) },
  { name: 'core', test: (run) => run(nodeTest(testFiles('packages/core'))) },
  { name: 'install', test: (run) => run(nodeTest(testFiles('test'))) },
  ...(process.env.PUMPFOIL_RECORDINGS
    ? [{ name: 'recordings', test: (run) => run(nodeTest(testFiles(SOURCES, 'recordings'))) } satisfies Suite]
    : []),
];
