import { hash, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { exportJWK, exportPKCS8, generateKeyPair, jwtVerify, SignJWT } from 'jose';

const ISSUER = 'https://appleid.apple.com';
const CLIENT_ID = 'org.example.pumpfoil';
const TEAM_ID = 'TEAM123456';
const KEY_ID = 'KEY1234567';
const SIGNING_KEY_ID = 'apple-1';

/** A stand-in for Apple's endpoints, built from Apple's documentation. Start the server with its `env`. */
export async function startApple() {
  const appleKeys = await generateKeyPair('RS256');
  const developerKeys = await generateKeyPair('ES256', { extractable: true });
  const publicKey = { ...(await exportJWK(appleKeys.publicKey)), kid: SIGNING_KEY_ID, alg: 'RS256', use: 'sig' };
  const subjectOfCode = new Map<string, string>();
  const state = { down: false, revoked: [] };

  function sign(claims: object, { key = appleKeys.privateKey, kid = SIGNING_KEY_ID } = {}) {
    const exp = Math.floor(Date.now() / 1000) + 600;
    return new SignJWT({ iss: ISSUER, aud: CLIENT_ID, exp, ...claims })
      .setProtectedHeader({ alg: 'RS256', kid })
      .sign(key);
  }

  async function isOurApp(form: URLSearchParams) {
    const rules = { issuer: TEAM_ID, subject: CLIENT_ID, audience: ISSUER, requiredClaims: ['iat', 'exp'] };
    const secret = await jwtVerify(form.get('client_secret') ?? '', developerKeys.publicKey, rules).catch(() => null);
    return secret?.protectedHeader.kid === KEY_ID && form.get('client_id') === CLIENT_ID;
  }

  async function answer(path: string | undefined, form: URLSearchParams): Promise<[number, object]> {
    if (state.down) return [503, {}];
    if (path === '/auth/keys') return [200, { keys: [publicKey] }];
    if (!(await isOurApp(form))) return [400, { error: 'invalid_client' }];
    if (path === '/auth/revoke' && form.get('token_type_hint') === 'refresh_token') {
      state.revoked.push(form.get('token'));
      return [200, {}];
    }
    if (path !== '/auth/token') return [404, {}];
    if (form.get('grant_type') !== 'authorization_code') return [400, { error: 'unsupported_grant_type' }];
    const code = form.get('code') ?? '';
    const sub = subjectOfCode.get(code);
    if (!subjectOfCode.delete(code)) return [400, { error: 'invalid_grant' }];
    return [200, { token_type: 'Bearer', refresh_token: `refresh-${code}`, id_token: await sign({ sub }) }];
  }

  const server = createServer(async (request, response) => {
    const [status, body] = await answer(request.url, new URLSearchParams(await text(request)));
    response.writeHead(status, { 'content-type': 'application/json' }).end(JSON.stringify(body));
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');

  return {
    env: {
      PUMPFOIL_APPLE_URL: `http://127.0.0.1:${server.address().port}`,
      PUMPFOIL_APPLE_CLIENT_ID: CLIENT_ID,
      PUMPFOIL_APPLE_TEAM_ID: TEAM_ID,
      PUMPFOIL_APPLE_KEY_ID: KEY_ID,
      PUMPFOIL_APPLE_PRIVATE_KEY: await exportPKCS8(developerKeys.privateKey),
    },
    state,
    sign,
    /** What the phone posts after Apple's sheet. `claims` and `signer` spoil the identity token. */
    async credential(sub: string = randomUUID(), claims = {}, signer = {}) {
      const nonce = randomUUID();
      const authorizationCode = randomUUID();
      subjectOfCode.set(authorizationCode, sub);
      const identityToken = await sign({ sub, nonce: hash('sha256', nonce), ...claims }, signer);
      return { identityToken, nonce, authorizationCode };
    },
    stop: () => server[Symbol.asyncDispose](),
  };
}
