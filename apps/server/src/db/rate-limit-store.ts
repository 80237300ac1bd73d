import { hash } from 'node:crypto';
import { and, eq, inArray, lte, not, sql } from 'drizzle-orm';
import type { Db } from './database.ts';
import { rateLimits } from './tables.ts';

/** Which limit is counted, and for whom: a rider's id or an address. */
interface Counter {
  name: string;
  subject: string;
}

interface Window {
  /** Hits so far. */
  current: number;
  /** Milliseconds until the count starts again. */
  ttl: number;
}

const hasEnded = lte(rateLimits.resetsAt, sql`now()`);
const windowColumns = {
  current: rateLimits.hits,
  // Not now(), which for a hit that had to wait for another lies before the window's start.
  ttl: sql`greatest(1, floor(extract(epoch from ${rateLimits.resetsAt} - clock_timestamp()) * 1000))`.mapWith(Number),
};

/** Subjects come from requests. Hashed, they have a fixed size and keep addresses out of sight. */
const stored = (text: string) => hash('sha256', text, 'base64url');
const keyOf = ({ name, subject }: Counter) => stored(`${name} ${subject}`);

/** Counts a hit in a fixed window that all processes share. */
export async function countHit(db: Db, counter: Counter, windowMs: number): Promise<Window> {
  const resetsAt = sql`now() + make_interval(secs => ${windowMs / 1000})`;
  const [{ current, ttl }] = await db
    .insert(rateLimits)
    .values({ key: keyOf(counter), subject: stored(counter.subject), hits: 1, resetsAt })
    .onConflictDoUpdate({
      target: rateLimits.key,
      set: {
        hits: sql`case when ${hasEnded} then 1 else ${rateLimits.hits} + 1 end`,
        resetsAt: sql`case when ${hasEnded} then ${resetsAt} else ${rateLimits.resetsAt} end`,
      },
    })
    // A count is not worth waiting for the disk. The setting ends with the transaction, so call this outside one.
    .returning({ ...windowColumns, unsynced: sql`set_config('synchronous_commit', 'off', true)` });
  if (current === 1) await forgetEndedWindows(db);
  return { current, ttl };
}

export async function readHits(db: Db, counter: Counter): Promise<Window> {
  const [window] = await db
    .select(windowColumns)
    .from(rateLimits)
    .where(and(eq(rateLimits.key, keyOf(counter)), not(hasEnded)));
  return window ?? { current: 0, ttl: 0 };
}

export async function forgetHitsOf(db: Db, subject: string): Promise<void> {
  await db.delete(rateLimits).where(eq(rateLimits.subject, stored(subject)));
}

async function forgetEndedWindows(db: Db): Promise<void> {
  const ended = db.select({ key: rateLimits.key }).from(rateLimits).where(hasEnded).for('update', { skipLocked: true });
  await db.delete(rateLimits).where(inArray(rateLimits.key, ended));
}
