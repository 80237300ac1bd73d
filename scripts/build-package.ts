// Builds dist/, the content of the npm package. Node does not run TypeScript inside node_modules, so the server is bundled.
import { cp, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { build } from 'esbuild';
import { buildWebApp } from '../bin/launcher/checkout.js';
import manifest from '../package.json' with { type: 'json' };

const at = (path: string) => join(import.meta.dirname, '..', path);

buildWebApp();
await rm(at('dist'), { recursive: true, force: true });
await cp(at('apps/phone/dist/web'), at('dist/web'), { recursive: true });
await cp(at('apps/server/migrations'), at('dist/migrations'), { recursive: true });
await build({
  entryPoints: ['cli/main.ts', 'sessions/recording-worker.ts', 'db/embedded/database-worker.ts'].map((file) =>
    at(`apps/server/src/${file}`),
  ),
  entryNames: '[name]',
  outdir: at('dist/server'),
  bundle: true,
  splitting: true,
  format: 'esm',
  platform: 'node',
  target: 'node22',
  // The package's own dependencies are those that load files beside themselves, and so cannot be bundled.
  external: Object.keys(manifest.dependencies),
  // Bundled CommonJS libraries still call require for Node's built-ins.
  banner: { js: "const require = process.getBuiltinModule('node:module').createRequire(import.meta.url);" },
  logLevel: 'warning',
});
