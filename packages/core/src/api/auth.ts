import { z } from 'zod';
import { endpoint } from './endpoint.ts';
import { typedText } from './text.ts';
import { userSchema } from './user.ts';

/** Any response may carry a fresh token in this header. The client keeps it in place of the one it sent. */
export const RENEWED_TOKEN_HEADER = 'x-renewed-token';

const signedInSchema = z.object({ token: z.string(), user: userSchema });
export type SignedIn = z.infer<typeof signedInSchema>;

export const signInWithApple = endpoint({
  method: 'POST',
  path: '/auth/apple',
  summary: 'Sign in with Apple; the first sign-in creates the account',
  public: true,
  body: z.object({
    identityToken: z.string().min(1).max(8192),
    /** The random value whose SHA-256, in hex, the app gave to Apple. */
    nonce: z.string().min(1).max(256),
    authorizationCode: z.string().max(2048).nullish(),
    name: typedText().max(200).nullish(),
  }),
  response: signedInSchema,
});

export const signInWithLink = endpoint({
  method: 'POST',
  path: '/auth/link',
  summary: 'Sign in with the single-use code of a sign-in link',
  public: true,
  body: z.object({ code: typedText().min(1).max(256) }),
  response: signedInSchema,
});

export const signOut = endpoint({ method: 'POST', path: '/auth/sign-out', summary: 'End this token and its renewals' });
