import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { signInWithApple } from '@pumpfoil/core/api/auth';
import { listSessions } from '@pumpfoil/core/api/sessions';
import { eq } from 'drizzle-orm';
import { generateKeyPair, UnsecuredJWT } from 'jose';
import { startApple } from '../../test/apple.ts';
import { createClient } from '../../test/client.ts';
import { startTestServer } from '../../test/server.ts';
import { users } from './tables.ts';

const apple = await startApple();
const server = await startTestServer({ env: { ...apple.env, PUMPFOIL_LOG_LEVEL: 'silent' } });
after(() => Promise.all([server.stop(), apple.stop()]));

const signIn = (body) => server.anonymous.call(signInWithApple, { body });
const REJECTED = { status: 401, code: 'apple_rejected' };

test('while Apple is down, sign-in is unavailable rather than refused, and works again afterwards', async () => {
  for (const lacking of ['its keys', 'the code exchange']) {
    const credential = await apple.credential();
    apple.state.down = true;
    await assert.rejects(signIn(credential), { status: 503, code: 'apple_unavailable' }, lacking);
    apple.state.down = false;
    assert.ok((await signIn(credential)).token);
  }
});

test('acceptance 1: the first sign-in with Apple creates an account with an empty history', async () => {
  const first = await signIn({ ...(await apple.credential('first')), name: ' Rider A ' });
  assert.equal(first.user.displayName, 'Rider A');
  assert.deepEqual(await createClient(server.url, first.token).call(listSessions), { items: [], nextCursor: null });

  const credential = await apple.credential('first');
  assert.deepEqual((await signIn(credential)).user, first.user, 'Apple sends the name only once');
  await signIn({ ...(await apple.credential('first')), authorizationCode: null });
  const [account] = await server.db.select().from(users).where(eq(users.id, first.user.id));
  assert.equal(account.appleRefreshToken, `refresh-${credential.authorizationCode}`);

  const second = await signIn(await apple.credential('second'));
  assert.notEqual(second.user.id, first.user.id);
  assert.equal(second.user.displayName, 'Rider');
});

test('an abusive name gives way to the default, and does not stop the sign-in', async () => {
  const { user } = await signIn({ ...(await apple.credential()), name: 'Fuck You' });
  assert.equal(user.displayName, 'Rider');
});

test('a long name is shortened between characters', async () => {
  const { user } = await signIn({ ...(await apple.credential()), name: `a${'🌊'.repeat(50)}` });
  assert.equal(user.displayName, `a${'🌊'.repeat(19)}`);
});

test('a token that Apple did not make for this sign-in is refused and creates no account', async () => {
  const { privateKey } = await generateKeyPair('RS256');
  const spoilt = {
    'another key': await apple.credential('x', {}, { key: privateKey }),
    'unknown key id': await apple.credential('x', {}, { kid: 'other' }),
    'another issuer': await apple.credential('x', { iss: 'https://example.org' }),
    'another app': await apple.credential('x', { aud: 'org.example.other' }),
    expired: await apple.credential('x', { exp: Math.floor(Date.now() / 1000) - 120 }),
    'no expiry': await apple.credential('x', { exp: undefined }),
    'no nonce': await apple.credential('x', { nonce: undefined }),
    'another nonce': { ...(await apple.credential('x')), nonce: 'other' },
    unsigned: { ...(await apple.credential('x')), identityToken: new UnsecuredJWT({ sub: 'x' }).encode() },
    'not a token': { ...(await apple.credential('x')), identityToken: 'hello' },
    'unknown code': { ...(await apple.credential('x')), authorizationCode: 'other' },
    "another's code": {
      ...(await apple.credential('x')),
      authorizationCode: (await apple.credential('y')).authorizationCode,
    },
  };
  for (const [fault, credential] of Object.entries(spoilt)) await assert.rejects(signIn(credential), REJECTED, fault);
  assert.equal(await server.db.$count(users, eq(users.appleSub, 'x')), 0);
});

test('an identity token signs in only once, with or without its code', async () => {
  const credential = await apple.credential();
  await signIn(credential);
  await assert.rejects(signIn(credential), REJECTED);
  await assert.rejects(signIn({ ...credential, authorizationCode: null }), REJECTED);
});
