import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { runStep } from './step.js';

const root = fileURLToPath(new URL('../..', import.meta.url));

/** What the web app is built from. */
const WEB_SOURCES = ['package-lock.json', 'packages/core/src', 'apps/phone'];
const NOT_WEB_SOURCE = /^(\..*|node_modules|dist|ios|android|targets|watch-tests|test|.*\.test\.tsx?)$/;

/** False in the installed package, which comes built. */
export const isCheckout = () => existsSync(join(root, 'apps/server/src'));

/**
 * @param {string} lockFile
 * @returns {Record<string, { version?: string, optional?: boolean }>}
 */
const packagesOf = (lockFile) => (existsSync(lockFile) ? JSON.parse(readFileSync(lockFile, 'utf8')).packages : {});

/** Installs the packages unless npm's own record shows each one at its locked version. */
export function installPackages() {
  const installed = packagesOf(join(root, 'node_modules/.package-lock.json'));
  const stale = Object.entries(packagesOf(join(root, 'package-lock.json'))).some(
    ([path, { version, optional }]) => path !== '' && !optional && installed[path]?.version !== version,
  );
  // The flags undo what a calling npm may have put into the environment.
  const args = ['ci', '--ignore-scripts', '--include=dev', '--global=false', '--dry-run=false', '--loglevel=error'];
  if (stale) runStep('Installing packages', 'npm', args, root);
}

/**
 * @param {string} path
 * @returns {string[]}
 */
function sourceFiles(path) {
  if (!statSync(join(root, path)).isDirectory()) return [path];
  const names = readdirSync(join(root, path)).filter((name) => !NOT_WEB_SOURCE.test(name));
  return names.sort().flatMap((name) => sourceFiles(join(path, name)));
}

/** Builds the web app unless it was built from today's sources. */
export function buildWebApp() {
  const hash = createHash('sha256');
  for (const file of WEB_SOURCES.flatMap(sourceFiles)) hash.update(file).update(readFileSync(join(root, file)));
  const fingerprint = hash.digest('hex');
  const stamp = join(root, 'apps/phone/dist/web.sha256');
  const built = existsSync(stamp) && existsSync(join(root, 'apps/phone/dist/web/index.html'));
  if (built && readFileSync(stamp, 'utf8') === fingerprint) return;
  runStep('Building the app', process.execPath, ['apps/phone/scripts/build-web.ts'], root);
  writeFileSync(stamp, fingerprint);
}
