import {
  createRemoteJWKSet,
  errors,
  importPKCS8,
  type JWTPayload,
  type JWTVerifyGetKey,
  jwtVerify,
  SignJWT,
} from 'jose';
import { z } from 'zod';
import { HttpError } from '../http/errors.ts';
import { OperatorError } from '../operator-error.ts';
import { requireSetting, type Settings, variableOf } from '../settings.ts';

const ISSUER = 'https://appleid.apple.com';
/** Two calls in a row still fit into the 15 s that the app waits. */
const TIMEOUT_MS = 6000;
const CLOCK_TOLERANCE_S = 30;

const grantSchema = z.object({ refresh_token: z.string(), id_token: z.string() });
const refusalSchema = z.object({ error: z.string() });

export const appleRejected = (why: string) =>
  new HttpError(401, 'apple_rejected', `Apple's sign-in was refused: ${why}.`);
const unavailable = (cause: unknown) =>
  new HttpError(503, 'apple_unavailable', 'Sign-in unavailable, try again.', { cause });

/** Apple's side of Sign in with Apple. */
export interface Apple {
  /** The claims of a token that Apple signed for this app and that has not expired. */
  verify(token: string): Promise<JWTPayload>;
  /** Trades a sign-in's single-use code for the refresh token that deleting the account must revoke. */
  exchange(authorizationCode: string): Promise<{ sub: string | undefined; refreshToken: string }>;
  /** Ends the link between the rider's Apple Account and this app. */
  revoke(refreshToken: string): Promise<void>;
}

export function requireApple(apple: Apple | undefined): Apple {
  if (!apple) throw new HttpError(503, 'apple_unavailable', 'This server is not set up for Sign in with Apple.');
  return apple;
}

/** Undefined where the operator has not set Apple up. */
export async function connectApple(settings: Settings): Promise<Apple | undefined> {
  const { appleClientId, appleTeamId, appleKeyId, applePrivateKey, appleUrl } = settings;
  if (!(appleClientId ?? appleTeamId ?? appleKeyId ?? applePrivateKey)) return undefined;
  const required = (name: keyof Settings) => requireSetting(settings, name, 'for Sign in with Apple');
  const clientId = required('appleClientId');
  const teamId = required('appleTeamId');
  const keyId = required('appleKeyId');
  const privateKey = await importPKCS8(required('applePrivateKey'), 'ES256').catch(() => {
    throw new OperatorError(`${variableOf('applePrivateKey')} must hold the text of Apple's .p8 key file.`);
  });

  const keySet = createRemoteJWKSet(new URL('/auth/keys', appleUrl), { timeoutDuration: TIMEOUT_MS });
  const findKey: JWTVerifyGetKey = (header, token) =>
    keySet(header, token).catch((error: unknown) => {
      const tokenAtFault =
        error instanceof errors.JWKSNoMatchingKey || error instanceof errors.JWKSMultipleMatchingKeys;
      throw tokenAtFault ? error : unavailable(error);
    });

  async function verify(token: string): Promise<JWTPayload> {
    const rules = { algorithms: ['RS256'], issuer: ISSUER, audience: clientId, clockTolerance: CLOCK_TOLERANCE_S };
    const { payload } = await jwtVerify(token, findKey, rules).catch((error: Error) => {
      throw error instanceof HttpError ? error : appleRejected(error.message);
    });
    return payload;
  }

  async function post(path: string, fields: Record<string, string>): Promise<Response> {
    const clientSecret = await new SignJWT()
      .setProtectedHeader({ alg: 'ES256', kid: keyId })
      .setIssuer(teamId)
      .setSubject(clientId)
      .setAudience(ISSUER)
      .setIssuedAt()
      .setExpirationTime('5m')
      .sign(privateKey);
    const body = new URLSearchParams({ client_id: clientId, client_secret: clientSecret, ...fields });
    return fetch(new URL(path, appleUrl), { method: 'POST', body, signal: AbortSignal.timeout(TIMEOUT_MS) });
  }

  return {
    verify,
    async exchange(code) {
      const answer = await post('/auth/token', { grant_type: 'authorization_code', code })
        .then((response) => response.json())
        .catch((error: unknown) => {
          throw unavailable(error);
        });
      const { data: grant } = grantSchema.safeParse(answer);
      if (grant) return { sub: (await verify(grant.id_token)).sub, refreshToken: grant.refresh_token };
      const refusal = refusalSchema.safeParse(answer).data?.error;
      if (refusal === 'invalid_grant') throw appleRejected('its code is used or has expired');
      throw unavailable(`Apple answered ${refusal ?? 'with no token'}`);
    },
    async revoke(token) {
      const response = await post('/auth/revoke', { token, token_type_hint: 'refresh_token' });
      if (!response.ok) throw new Error(`Apple answered ${response.status} ${await response.text()}`);
    },
  };
}
