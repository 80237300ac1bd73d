import { createSecretKey } from 'node:crypto';
import type { SignedIn } from '@pumpfoil/core/api/auth';
import { and, eq, lt } from 'drizzle-orm';
import { jwtVerify, SignJWT } from 'jose';
import type { Db } from '../db/database.ts';
import { unauthorized } from '../http/errors.ts';
import { toUser } from './riders.ts';
import { type Rider, signIns, users } from './tables.ts';

const DAY_MS = 86_400_000;
/** Long enough to last a winter off the water. */
const LIFETIME_MS = 180 * DAY_MS;
const RENEW_AFTER_MS = DAY_MS;
const ALGORITHM = 'HS256';

export interface Caller {
  rider: Rider;
  signInId: string;
}

export type Tokens = ReturnType<typeof createTokens>;

export function createTokens(db: Db, secret: string) {
  const key = createSecretKey(secret, 'utf8');
  const nextExpiry = () => new Date(Date.now() + LIFETIME_MS);
  const sign = ({ rider, signInId }: Caller, expiresAt: Date) =>
    new SignJWT({ sid: signInId })
      .setProtectedHeader({ alg: ALGORITHM })
      .setSubject(rider.id)
      .setIssuedAt()
      .setExpirationTime(expiresAt)
      .sign(key);

  return {
    async signIn(rider: Rider): Promise<SignedIn> {
      const expiresAt = nextExpiry();
      await db.delete(signIns).where(and(eq(signIns.userId, rider.id), lt(signIns.expiresAt, new Date())));
      const [{ id }] = await db.insert(signIns).values({ userId: rider.id, expiresAt }).returning();
      return { token: await sign({ rider, signInId: id }, expiresAt), user: toUser(rider) };
    },

    /** Asks the database every time, so that a sign-out holds at once in every process. */
    async verify(token: string): Promise<Caller & { dueForRenewal: boolean }> {
      const { payload } = await jwtVerify<{ sid: string; iat: number }>(token, key, { algorithms: [ALGORITHM] }).catch(
        () => {
          throw unauthorized();
        },
      );
      const [found] = await db
        .select({ rider: users })
        .from(signIns)
        .innerJoin(users, eq(users.id, signIns.userId))
        .where(eq(signIns.id, payload.sid));
      if (!found) throw unauthorized();
      return { ...found, signInId: payload.sid, dueForRenewal: Date.now() - payload.iat * 1000 > RENEW_AFTER_MS };
    },

    /** The earlier token stays good, since the answer with the new one may get lost. */
    async renew(caller: Caller): Promise<string> {
      const expiresAt = nextExpiry();
      await db.update(signIns).set({ expiresAt }).where(eq(signIns.id, caller.signInId));
      return sign(caller, expiresAt);
    },
  };
}
