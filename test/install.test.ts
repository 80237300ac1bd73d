import assert from 'node:assert/strict';
import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { after, before, test } from 'node:test';
import { analyse } from '@pumpfoil/core/analysis/analyse';
import { signInWithLink } from '@pumpfoil/core/api/auth';
import { createClient } from '../apps/server/test/client.ts';
import { ride } from '../apps/server/test/rides.ts';
import { ROOT } from './run-suite.ts';

const folder = mkdtempSync(join(tmpdir(), 'pumpfoil-install-'));
const pumpfoil = join(folder, 'node_modules/.bin/pumpfoil');
const run = (program, args, cwd = folder) => execFileSync(program, args, { cwd, encoding: 'utf8' });
const { bytes, recording } = ride({ durationS: 600 });
const { runs } = analyse(recording).analysis;

before(() => {
  run('npm', ['pack', '--loglevel=error', '--pack-destination', folder], ROOT);
  const [tarball] = readdirSync(folder);
  writeFileSync(join(folder, 'package.json'), '{}');
  run('npm', ['install', '--loglevel=error', '--prefer-offline', '--no-audit', `./${tarball}`]);
});
after(() => rmSync(folder, { recursive: true }));

test('the installed package analyses a file', () => {
  writeFileSync(join(folder, 'ride.pfs'), bytes);
  const { analysis } = JSON.parse(run(pumpfoil, ['analyze', '--json', 'ride.pfs']));
  assert.ok(runs.length > 0);
  assert.deepEqual(analysis.runs, runs);
});

test('the installed package serves the app and analyses an upload, with its data outside the package', async (t) => {
  const data = join(folder, 'data');
  const server = spawn(pumpfoil, ['serve', '--port', '0', '--data', data], { stdio: ['ignore', 'pipe', 'inherit'] });
  const exited = once(server, 'exit');
  t.after(() => server.kill('SIGKILL'));
  const [line] = await Promise.race([once(createInterface(server.stdout), 'line'), exited]);
  const link = new URL(line);

  const page = await (await fetch(link)).text();
  const script = await fetch(new URL(page.match(/<script src="([^"]+)"/)[1], link));
  assert.match(script.headers.get('content-type'), /javascript/);
  assert.ok((await script.text()).length > 0);

  const code = link.hash.replace('#link=', '');
  const { token } = await createClient(link.origin).call(signInWithLink, { body: { code } });
  const session = await createClient(link.origin, token).addSession(bytes);
  assert.deepEqual(session.analysis.runs, runs);
  assert.ok(existsSync(join(data, 'database')));

  server.kill('SIGTERM');
  assert.deepEqual(await exited, [0, null]);
});
