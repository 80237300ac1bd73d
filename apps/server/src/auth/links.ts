import { hash } from 'node:crypto';
import { and, eq, gt, lt } from 'drizzle-orm';
import type { Db } from '../db/database.ts';
import { HttpError } from '../http/errors.ts';
import { randomSecret } from '../secrets.ts';
import { WEB_APP_PATH } from '../web/web-app.ts';
import { fitDisplayName } from './riders.ts';
import { type Rider, signInLinks, users } from './tables.ts';

const LINK_LIFETIME_MS = 30 * 60_000;

const hashOf = (code: string) => hash('sha256', code);

/** Handles ignore letter case. A new one creates an account. */
export async function createLink(
  db: Db,
  origin: string,
  name: string,
  displayName = name,
): Promise<{ url: string; code: string }> {
  const handle = name.toLowerCase();
  const [rider] = await db
    .insert(users)
    .values({ handle, displayName: fitDisplayName(displayName) })
    .onConflictDoUpdate({ target: users.handle, set: { handle } })
    .returning();
  const code = randomSecret();
  const expiresAt = new Date(Date.now() + LINK_LIFETIME_MS);
  await db.delete(signInLinks).where(lt(signInLinks.expiresAt, new Date()));
  await db.insert(signInLinks).values({ codeHash: hashOf(code), userId: rider.id, expiresAt });
  // In the fragment, which browsers send to no server and so to no log.
  return { url: `${origin}${WEB_APP_PATH}#link=${code}`, code };
}

export async function redeemLink(db: Db, code: string): Promise<Rider> {
  const [link] = await db
    .delete(signInLinks)
    .where(and(eq(signInLinks.codeHash, hashOf(code)), gt(signInLinks.expiresAt, new Date())))
    .returning();
  const [rider] = link ? await db.select().from(users).where(eq(users.id, link.userId)) : [];
  if (!rider)
    throw new HttpError(401, 'link_invalid', 'This sign-in link has been used or has expired. Get a new one.');
  return rider;
}
