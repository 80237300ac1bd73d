import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { test } from 'node:test';
import { RENEWED_TOKEN_HEADER } from '@pumpfoil/core/api/auth';
import { endpoint } from '@pumpfoil/core/api/endpoint';
import { z } from 'zod';
import { createApiClient, REQUEST_TIMEOUT_MS } from './client.ts';

const route = endpoint({ method: 'POST', path: '/things/:id', summary: '', response: z.looseObject({}) });
const thing = { params: { id: 'one' } };

/** A client, and a server that answers it through `handle`. */
async function connect(t, handle, connectivity) {
  const server = createServer(handle).listen(0, '127.0.0.1');
  await once(server, 'listening');
  t.after(() => server.close().closeAllConnections());
  const held = { token: 'first' };
  const credentials = {
    token: () => held.token,
    renew: (token) => Object.assign(held, { token }),
    expire: () => Object.assign(held, { token: null }),
  };
  return {
    server,
    held,
    api: createApiClient({ baseUrl: `http://127.0.0.1:${server.address().port}`, credentials, connectivity }),
  };
}

test('a call carries its parts as text, and the next one the renewed token', async (t) => {
  const { api } = await connect(t, async (request, response) => {
    const echo = { url: request.url, authorization: request.headers.authorization, body: await text(request) };
    response.setHeader(RENEWED_TOKEN_HEADER, 'second').end(JSON.stringify(echo));
  });
  assert.deepEqual(
    await api.call(route, { params: { id: 'a/b?' }, query: { q: 'x&y', cursor: undefined }, body: { n: 1 } }),
    {
      url: '/things/a%2Fb%3F?q=x%26y',
      authorization: 'Bearer first',
      body: '{"n":1}',
    },
  );
  assert.equal((await api.call(route, thing)).authorization, 'Bearer second');
});

test("a refusal has the server's code, and any other answer still gives an ApiError", async (t) => {
  const answers = [
    [429, { 'retry-after': '7' }, '{"error":{"code":"rate_limited","message":"Slow down."}}'],
    [502, {}, '<h1>Bad gateway</h1>'],
    [200, {}, '<h1>Log in to this Wi-Fi</h1>'],
  ];
  const { api } = await connect(t, (_, response) => {
    const [status, headers, body] = answers.shift();
    response.writeHead(status, headers).end(body);
  });
  await assert.rejects(api.call(route, thing), { code: 'rate_limited', status: 429, retryAfterMs: 7000 });
  await assert.rejects(api.call(route, thing), { code: 'http_502', status: 502 });
  await assert.rejects(api.call(route, thing), { code: 'unreadable_answer' });
});

test('a 401 ends the sign-in, unless the route is public, and nothing more is sent', async (t) => {
  const handle = t.mock.fn((_, response) => response.writeHead(401).end());
  const { api, held } = await connect(t, handle);
  await assert.rejects(api.call({ ...route, public: true }, thing), { status: 401 });
  assert.equal(held.token, 'first');
  await assert.rejects(api.call(route, thing), { status: 401 });
  await assert.rejects(api.call(route, thing), { code: 'unauthorized' });
  assert.equal(handle.mock.callCount(), 2);
});

test('offline, a call is refused unsent; a broken connection has the server checked', async (t) => {
  const handle = t.mock.fn((request) => request.socket.destroy());
  let online = true;
  const check = () => {
    online = false;
  };
  const { api } = await connect(t, handle, { isOnline: () => online, check });
  await assert.rejects(api.call(route, thing), { code: 'unreachable', status: 0 });
  await assert.rejects(api.call(route, thing), { code: 'offline', status: 0 });
  assert.equal(handle.mock.callCount(), 1);
});

test('a server that falls silent is a timeout, and a cancelled call is none', async (t) => {
  const { api, server } = await connect(t, () => {});
  await assert.rejects(api.call(route, { ...thing, signal: AbortSignal.abort() }), { name: 'AbortError' });
  t.mock.timers.enable({ apis: ['setTimeout'] });
  server.on('request', () => t.mock.timers.tick(REQUEST_TIMEOUT_MS));
  await assert.rejects(api.call(route, thing), { code: 'timeout' });
});
