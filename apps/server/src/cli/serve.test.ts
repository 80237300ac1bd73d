import assert from 'node:assert/strict';
import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { stat } from 'node:fs/promises';
import { request } from 'node:http';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { json, text } from 'node:stream/consumers';
import { test } from 'node:test';
import { promisify } from 'node:util';
import { signInWithLink } from '@pumpfoil/core/api/auth';
import { createClient, fileForm } from '../../test/client.ts';
import { createEmbeddedDatabase } from '../../test/database.ts';
import { eventually } from '../../test/eventually.ts';
import { ride } from '../../test/rides.ts';

const MAIN = join(import.meta.dirname, 'main.ts');
const env = { PUMPFOIL_LOG_LEVEL: 'debug' };
const pumpfoil = (...args) => promisify(execFile)(process.execPath, [MAIN, ...args], { env });

function redeem(link) {
  const [, origin, code] = /^(http:\/\/127\.0\.0\.1:\d+)\/app\/#link=([\w-]+)\n?$/.exec(link);
  return createClient(origin).call(signInWithLink, { body: { code } });
}

test('serve prints a link, link finds the server, and SIGTERM lets an upload finish', async (t) => {
  const { dataDir, remove } = await createEmbeddedDatabase();
  const server = spawn(process.execPath, [MAIN, 'serve', '--port', '0', '--data', dataDir], { env });
  const exited = once(server, 'exit');
  t.after(async () => {
    server.kill('SIGKILL');
    await exited.then(remove);
  });
  const log = text(server.stderr);
  const [link] = await once(createInterface(server.stdout), 'line');
  const { origin } = new URL(link);
  const { token, user } = await redeem(link);
  assert.equal((await stat(join(dataDir, 'secrets.json'))).mode & 0o777, 0o600);
  const second = await redeem((await pumpfoil('link', 'second', '--data', dataDir)).stdout);
  assert.notEqual(second.user.id, user.id);

  const { id, bytes } = ride();
  const form = new Response(fileForm(bytes));
  const headers = { ...Object.fromEntries(form.headers), authorization: `Bearer ${token}`, expect: '100-continue' };
  const upload = request(`${origin}/sessions`, { method: 'POST', headers });
  await once(upload, 'continue');
  server.kill('SIGTERM');
  await eventually(() => assert.rejects(fetch(`${origin}/health`)));
  server.kill('SIGTERM');
  const [response] = await once(upload.end(await form.bytes()), 'response');
  assert.deepEqual(await json(response), { id, status: 'analyzing' });
  assert.deepEqual(await exited, [0, null]);

  assert.match(await log, /"route":"\/sessions"/);
  for (const secret of [token, link.split('=')[1]]) assert.ok(!(await log).includes(secret));
  await assert.rejects(pumpfoil('link', 'second', '--data', dataDir), { code: 1, stderr: /no server is running/ });
});

test('a bad option stops the start with its name and no stack', async () => {
  await assert.rejects(pumpfoil('serve', '--role', 'both'), { code: 1, stderr: /^pumpfoil: .*\n {2}--role: .*\n$/ });
});
