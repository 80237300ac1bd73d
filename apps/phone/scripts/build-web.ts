// Builds the app for browsers, as the server serves it under /app/: node apps/phone/scripts/build-web.ts [outDir]
import { execFileSync } from 'node:child_process';
import { copyFile, cp, mkdir, mkdtemp, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { basename, join, relative, resolve } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import { buildServiceWorker } from './build-service-worker.ts';

const APP_DIR = join(import.meta.dirname, '..');
const BASE_URL = '/app';
/** Loaded by address rather than imported, so the bundler does not see them. */
const VENDOR_FILES = [
  'canvaskit-wasm/bin/full/canvaskit.wasm',
  'maplibre-gl/dist/maplibre-gl-worker.mjs',
  'maplibre-gl/dist/maplibre-gl-shared.mjs',
];
const COMPRESSIBLE = /\.(css|html|js|mjs|ttf|wasm)$/;
/** Within a few percent of the best at a twentieth of its time. */
const BROTLI_QUALITY = 6;

const require = createRequire(import.meta.url);

function exportBundle(dir: string): void {
  execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'export', '--platform', 'web', '--output-dir', dir],
    {
      cwd: APP_DIR,
      env: { ...process.env, PUMPFOIL_WEB_BASE_URL: BASE_URL, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', CI: '1' },
      // Progress goes to stderr, since the launcher's stdout is for the sign-in link.
      stdio: ['ignore', process.stderr, process.stderr],
    },
  );
}

async function filesIn(dir: string): Promise<string[]> {
  return (await readdir(dir, { recursive: true, withFileTypes: true }))
    .filter((entry) => entry.isFile())
    .map((file) => relative(dir, join(file.parentPath, file.name)).replaceAll('\\', '/'));
}

/** Has the fonts load beside the script instead of after it. */
async function preloadFonts(dir: string): Promise<void> {
  const links = (await filesIn(dir))
    .filter((path) => path.endsWith('.ttf'))
    .map((path) => `<link rel="preload" as="font" crossorigin href="${BASE_URL}/${path}" />`);
  const page = join(dir, 'index.html');
  await writeFile(page, (await readFile(page, 'utf8')).replace('</head>', `${links.join('')}</head>`));
}

async function compress(file: string): Promise<void> {
  const bytes = await readFile(file);
  const brotli = { params: { [constants.BROTLI_PARAM_QUALITY]: BROTLI_QUALITY } };
  await writeFile(`${file}.br`, await promisify(brotliCompress)(bytes, brotli));
  await writeFile(`${file}.gz`, await promisify(gzip)(bytes));
}

/** The old build is replaced whole, so a folder that holds anything else is refused. */
async function assertReplaceable(dir: string): Promise<void> {
  const names = await readdir(dir).catch((): string[] => []);
  if (names.length > 0 && !names.includes('_expo')) throw new Error(`${dir} is neither empty nor an earlier build.`);
}

const outDir = resolve(process.argv[2] ?? join(APP_DIR, 'dist/web'));
await assertReplaceable(outDir);
// Expo exports only into its project. A running server keeps the old build until the new one is whole.
await mkdir(join(APP_DIR, 'dist'), { recursive: true });
const stage = await mkdtemp(join(APP_DIR, 'dist/.web-'));
try {
  exportBundle(stage);
  for (const file of VENDOR_FILES) await copyFile(require.resolve(file), join(stage, basename(file)));
  await preloadFonts(stage);
  await buildServiceWorker(stage, await filesIn(stage));
  const compressible = (await filesIn(stage)).filter((path) => COMPRESSIBLE.test(path));
  await Promise.all(compressible.map((path) => compress(join(stage, path))));
  await rm(outDir, { recursive: true, force: true });
  await cp(stage, outDir, { recursive: true });
} finally {
  await rm(stage, { recursive: true, force: true });
}
