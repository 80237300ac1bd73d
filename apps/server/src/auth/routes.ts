import { signInWithApple, signInWithLink, signOut } from '@pumpfoil/core/api/auth';
import { createSignInLink } from '@pumpfoil/core/api/staff';
import { localUrl } from '../http/listen.ts';
import { addressOf, createRateLimit } from '../http/rate-limit.ts';
import type { Route } from '../http/route.ts';
import type { Services } from '../services.ts';
import { type Apple, requireApple } from './apple.ts';
import { findAppleRider } from './apple-sign-in.ts';
import { createLink, redeemLink } from './links.ts';
import { endSignIn } from './sign-ins.ts';
import type { Tokens } from './tokens.ts';

export function authRoutes(
  route: Route,
  { db, settings }: Services<'db' | 'settings'>,
  tokens: Tokens,
  apple: Apple | undefined,
): void {
  // Only failures count, so that a whole club can sign in from one Wi-Fi.
  const limit = createRateLimit(db, { name: 'sign-in', max: settings.failedSignInsPerMinute, windowMs: 60_000 });

  route(signInWithApple, async ({ body, request }) => {
    return tokens.signIn(
      await limit.spendOnRefusal(addressOf(request), () => findAppleRider(db, requireApple(apple), body)),
    );
  });

  route(signInWithLink, async ({ body, request }) =>
    tokens.signIn(await limit.spendOnRefusal(addressOf(request), () => redeemLink(db, body.code))),
  );

  route(signOut, ({ signInId }) => endSignIn(db, signInId));

  route(createSignInLink, ({ body, request }) =>
    createLink(db, settings.publicUrl ?? localUrl(request.server), body.handle),
  );
}
