import { createHash } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { build } from 'esbuild';

/** In these folders a file's path holds its hash. */
const HASHED = /^(_expo|assets)\//;

/** Adds to the build in `dir` the service worker that keeps `files`, given as paths within it. */
export async function buildServiceWorker(dir: string, files: string[]): Promise<void> {
  const revisionOf = async (file: string) =>
    createHash('sha256')
      .update(await readFile(join(dir, file)))
      .digest('hex');
  const entries = await Promise.all(
    files.toSorted().map(async (url) => ({ url, revision: HASHED.test(url) ? null : await revisionOf(url) })),
  );
  await build({
    entryPoints: [join(import.meta.dirname, '../src/platform/service-worker.ts')],
    outdir: dir,
    bundle: true,
    minify: true,
    define: { BUILD_FILES: JSON.stringify(entries) },
  });
}
