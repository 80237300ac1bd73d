import assert from 'node:assert/strict';
import { mkdir, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { after, test } from 'node:test';
import { brotliCompressSync } from 'node:zlib';
import { DEFAULT_CONFIG, getConfig, getHealth } from '@pumpfoil/core/api/config';
import { createTemporaryDir } from '../../test/database.ts';
import { startTestServer } from '../../test/server.ts';

const PAGE = '<!doctype html><title>Pumpfoil</title>';
const SCRIPT = 'start();';
const folder = await createTemporaryDir();
const files = {
  'outside.txt': 'not for the web',
  'web/index.html': PAGE,
  'web/_expo/app-1a2b.js': SCRIPT,
  'web/_expo/app-1a2b.js.br': brotliCompressSync(SCRIPT),
};
for (const [path, content] of Object.entries(files)) {
  await mkdir(dirname(join(folder, path)), { recursive: true });
  await writeFile(join(folder, path), content);
}

const server = await startTestServer({
  env: {
    PUMPFOIL_WEB_DIR: join(folder, 'web'),
    PUMPFOIL_MAP_STYLE_URL: 'http://127.0.0.1:9/style.json',
    PUMPFOIL_CONTACT_EMAIL: 'staff@example.org',
    PUMPFOIL_FOIL_LIMITS: '{"spanMm": {"min": 300, "max": 2400}}',
  },
});
after(() => Promise.all([server.stop(), rm(folder, { recursive: true })]));
const { anonymous } = server;

test('health and config need no token, and config follows the settings', async () => {
  assert.deepEqual(await anonymous.call(getHealth), { status: 'ok' });
  assert.deepEqual(await anonymous.call(getConfig), {
    ...DEFAULT_CONFIG,
    contactEmail: 'staff@example.org',
    mapStyleUrl: 'http://127.0.0.1:9/style.json',
    mapStyleUrlDark: 'http://127.0.0.1:9/style.json',
    foilLimits: { ...DEFAULT_CONFIG.foilLimits, spanMm: { min: 300, max: 2400 } },
  });
});

test('the OpenAPI document describes uploads and answers', async () => {
  const { paths } = await (await anonymous.fetch('/openapi.json')).json();
  assert.ok(paths['/sessions'].post.requestBody.content['multipart/form-data']);
  assert.ok(paths['/sessions/{id}'].patch.responses[200].content['application/json'].schema.properties.analysis);
});

test('every kind of refusal has the one shape', async () => {
  const rider = await server.signIn();
  const post = (body, type = 'application/json') => ({ method: 'POST', body, headers: { 'content-type': type } });
  const refusals = [
    ['/nowhere', {}, 404, 'not_found'],
    ['/sessions/not-an-id', {}, 404, 'not_found'],
    ['/sessions/%zz', {}, 400, 'invalid_request'],
    ['/sessions?limit=0', {}, 400, 'invalid_request'],
    ['/auth/link', post(''), 400, 'invalid_request'],
    ['/auth/link', post('{'), 400, 'invalid_request'],
    ['/auth/link', post('<a/>', 'application/xml'), 415, 'invalid_request'],
    ['/auth/link', post(JSON.stringify({ code: 'x'.repeat(2 ** 20) })), 413, 'invalid_request'],
  ];
  for (const [path, init, status, code] of refusals) {
    const response = await rider.fetch(path, init);
    const { error } = await response.json();
    assert.deepEqual([response.status, error.code, typeof error.message], [status, code, 'string'], path);
  }
});

test("the web app's page answers for every screen, under a policy that admits only the map's host", async () => {
  for (const path of ['/', '/app', '/app/', '/app/sessions/1']) {
    const response = await anonymous.fetch(path);
    assert.equal(await response.text(), PAGE);
    assert.match(response.headers.get('cache-control'), /max-age=0/);
  }
  const { headers } = await anonymous.fetch('/app/');
  assert.match(headers.get('content-security-policy'), /connect-src 'self' data: blob: http:\/\/127\.0\.0\.1:9;/);
  assert.doesNotMatch(headers.get('content-security-policy'), /upgrade-insecure-requests|'unsafe-eval'/);
  assert.equal(headers.get('x-content-type-options'), 'nosniff');
});

test('hashed files come precompressed and are cached for good; missing or outside ones do not come', async () => {
  const { headers, body } = await anonymous.wire('/app/_expo/app-1a2b.js', { 'accept-encoding': 'gzip, br' });
  assert.deepEqual(body, files['web/_expo/app-1a2b.js.br']);
  assert.match(headers['content-type'], /javascript/);
  assert.match(headers['cache-control'], /immutable/);
  assert.equal(String((await anonymous.wire('/app/_expo/app-1a2b.js')).body), SCRIPT);

  for (const path of ['/app/_expo/gone.js', '/app/_expo/', '/app/../outside.txt', '/app/..%2Foutside.txt']) {
    const { status } = await anonymous.wire(path);
    assert.ok(status >= 400 && status < 500, `${path} gave ${status}`);
  }
});
