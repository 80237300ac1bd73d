import { hash } from 'node:crypto';
import type { signInWithApple } from '@pumpfoil/core/api/auth';
import { lt } from 'drizzle-orm';
import { z } from 'zod';
import type { Db } from '../db/database.ts';
import { isAbusive } from '../moderation/filter.ts';
import { type Apple, appleRejected } from './apple.ts';
import { DEFAULT_DISPLAY_NAME, fitDisplayName } from './riders.ts';
import { type Rider, usedNonces, users } from './tables.ts';

/** Beyond a token's expiry, for clocks that differ. */
const NONCE_MARGIN_MS = 3_600_000;

const identitySchema = z.object({ sub: z.string().min(1), exp: z.number(), nonce: z.string() });

/** The rider whom Apple vouches for. The first sign-in creates the account. */
export async function findAppleRider(
  db: Db,
  apple: Apple,
  { identityToken, nonce, authorizationCode, name }: z.output<typeof signInWithApple.body>,
): Promise<Rider> {
  const { data: identity } = identitySchema.safeParse(await apple.verify(identityToken));
  if (!identity) throw appleRejected('its token lacks a subject, an expiry or a nonce');
  if (identity.nonce !== hash('sha256', nonce)) throw appleRejected('its nonce does not match');
  const grant = authorizationCode ? await apple.exchange(authorizationCode) : undefined;
  if (grant && grant.sub !== identity.sub) throw appleRejected('its code belongs to someone else');

  await db.delete(usedNonces).where(lt(usedNonces.expiresAt, new Date()));
  return db.transaction(async (tx) => {
    const expiresAt = new Date(identity.exp * 1000 + NONCE_MARGIN_MS);
    const [unused] = await tx
      .insert(usedNonces)
      .values({ nonce: identity.nonce, expiresAt })
      .onConflictDoNothing()
      .returning();
    if (!unused) throw appleRejected('its token has been used');
    const account = { appleSub: identity.sub, appleRefreshToken: grant?.refreshToken };
    const [rider] = await tx
      .insert(users)
      .values({ ...account, displayName: name && !isAbusive(name) ? fitDisplayName(name) : DEFAULT_DISPLAY_NAME })
      .onConflictDoUpdate({ target: users.appleSub, set: account })
      .returning();
    return rider;
  });
}
