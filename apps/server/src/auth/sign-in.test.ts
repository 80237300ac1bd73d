import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { RENEWED_TOKEN_HEADER, signInWithApple, signInWithLink, signOut } from '@pumpfoil/core/api/auth';
import { createSignInLink } from '@pumpfoil/core/api/staff';
import { getMe, patchMe } from '@pumpfoil/core/api/user';
import { decodeJwt, SignJWT, UnsecuredJWT } from 'jose';
import { createClient } from '../../test/client.ts';
import { ride } from '../../test/rides.ts';
import { startTestServer } from '../../test/server.ts';
import { readSecret } from '../secrets.ts';
import { signInLinks } from './tables.ts';

const server = await startTestServer({
  env: { PUMPFOIL_FAILED_SIGN_INS_PER_MINUTE: '8', PUMPFOIL_TRUST_PROXY: 'loopback', PUMPFOIL_LOG_LEVEL: 'silent' },
});
after(() => server.stop());

const DAY_S = 86_400;
const UNAUTHORIZED = { status: 401, code: 'unauthorized' };
const redeem = (code) => server.anonymous.call(signInWithLink, { body: { code } });

/** The same token, as if it had been issued earlier. */
function aged(token, days, secret = readSecret(server.settings, 'tokenSecret')) {
  const { iat, exp, ...claims } = decodeJwt(token);
  return new SignJWT({ ...claims, iat: iat - days * DAY_S, exp: exp - days * DAY_S })
    .setProtectedHeader({ alg: 'HS256' })
    .sign(Buffer.from(secret));
}

test('a link signs in once, even when opened twice at the same moment, and its code is not stored', async () => {
  const { url, code } = await server.link('first');
  assert.equal(url, `${server.url}/app/#link=${code}`);
  assert.ok(!JSON.stringify(await server.db.select().from(signInLinks)).includes(code));
  const outcomes = await Promise.allSettled([redeem(` ${code}\n`), redeem(code)]);
  assert.deepEqual(outcomes.map(({ reason }) => reason?.code).sort(), ['link_invalid', undefined]);
});

test('an expired link is refused', async () => {
  const { code } = await server.link();
  await server.db.update(signInLinks).set({ expiresAt: new Date(Date.now() - 1000) });
  await assert.rejects(redeem(code), { status: 401, code: 'link_invalid' });
});

test('a handle names one account, however it is typed', async () => {
  const rider = await server.signIn('Second');
  assert.equal(rider.user.displayName, 'Second');
  assert.deepEqual(await (await server.signIn(' second ')).call(getMe), rider.user);
  assert.notEqual((await server.signIn('third')).user.id, rider.user.id);
});

test('a rider changes name and units, but never the handle or the badge', async () => {
  const rider = await server.signIn('fourth');
  const changed = await rider.call(patchMe, { body: { displayName: ' fifth ', units: 'kn' } });
  assert.deepEqual(changed, { ...rider.user, displayName: 'fifth', units: 'kn' });
  for (const body of [{ displayName: ' ' }, { handle: 'fifth' }, { badgeLevel: 3 }]) {
    await assert.rejects(rider.call(patchMe, { body }), { status: 400 });
  }
  assert.deepEqual((await server.signIn('fourth')).user, changed);
  assert.notEqual((await server.signIn('fifth')).user.id, changed.id);
});

test("only the staff secret makes links, and it is no rider's token", async () => {
  const body = { handle: 'first' };
  await assert.rejects(server.anonymous.call(createSignInLink, { body }), UNAUTHORIZED);
  await assert.rejects((await server.signIn()).call(createSignInLink, { body }), UNAUTHORIZED);
  await assert.rejects(server.staff.call(getMe), UNAUTHORIZED);
});

test('a missing, unsigned, foreign or expired token is refused', async () => {
  const { token } = await server.signIn();
  const unsigned = new UnsecuredJWT(decodeJwt(token)).encode();
  for (const bad of [undefined, 'hello', unsigned, await aged(token, 0, 'x'.repeat(43)), await aged(token, 181)]) {
    await assert.rejects(createClient(server.url, bad).call(getMe), UNAUTHORIZED);
  }
});

test('a token renews in use, and signing out ends it with its renewals but not other devices', async () => {
  const phone = await server.signIn('traveller');
  const laptop = await server.signIn('traveller');
  assert.equal((await phone.fetch('/me')).headers.get(RENEWED_TOKEN_HEADER), null);

  const old = createClient(server.url, await aged(phone.token, 100));
  const renewal = (await old.fetch('/me')).headers.get(RENEWED_TOKEN_HEADER);
  assert.ok(decodeJwt(renewal).exp > Date.now() / 1000 + 179 * DAY_S);
  const { id } = await phone.upload(ride().bytes);
  assert.equal((await old.fetch(`/sessions/${id}`)).headers.get(RENEWED_TOKEN_HEADER), null, 'never into a cache');

  const renewed = createClient(server.url, renewal);
  await renewed.call(signOut);
  for (const client of [phone, old, renewed]) await assert.rejects(client.call(getMe), UNAUTHORIZED);
  assert.deepEqual(await laptop.call(getMe), laptop.user);
});

test('without its settings, Sign in with Apple says so', async () => {
  const body = { identityToken: 'a', nonce: 'b' };
  await assert.rejects(server.anonymous.call(signInWithApple, { body }), { status: 503, code: 'apple_unavailable' });
});

test('failed sign-ins are limited per address, which only a trusted proxy can report', async () => {
  const attempt = (forwardedFor, code = 'wrong') =>
    server.anonymous.fetch('/auth/link', {
      method: 'POST',
      headers: { 'content-type': 'application/json', 'x-forwarded-for': forwardedFor },
      body: JSON.stringify({ code }),
    });
  for (let count = 0; count < 10; count++)
    assert.equal((await attempt('192.0.2.1', (await server.link()).code)).status, 200);
  for (let count = 0; count < 8; count++) assert.equal((await attempt('192.0.2.1')).status, 401);
  const refused = await attempt('192.0.2.99, 192.0.2.1');
  assert.equal((await refused.json()).error.code, 'rate_limited');
  assert.ok(Number(refused.headers.get('retry-after')) > 0);
  assert.equal((await attempt('192.0.2.1', (await server.link()).code)).status, 429, 'a right guess gains nothing');
  assert.equal((await attempt('192.0.2.2')).status, 401);

  await server.restart({ PUMPFOIL_TRUST_PROXY: '', PUMPFOIL_FAILED_SIGN_INS_PER_MINUTE: '1' });
  await attempt('192.0.2.3');
  assert.equal((await attempt('192.0.2.4')).status, 429);
});
