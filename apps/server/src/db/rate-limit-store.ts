import { createHash } from 'node:crypto';
import type { FastifyRateLimitStore, FastifyRateLimitStoreCtor } from '@fastify/rate-limit';
import { inArray, lte, sql } from 'drizzle-orm';
import type { Db } from './database.ts';
import { rateLimits } from './tables.ts';

interface Window {
  /** Hits so far, this one included. */
  current: number;
  /** Milliseconds until the count starts again. */
  ttl: number;
}

const hasEnded = lte(rateLimits.resetsAt, sql`now()`);

/** Counts a hit on `key` in a fixed window that all processes share. */
export async function countHit(db: Db, key: string, windowMs: number): Promise<Window> {
  const resetsAt = sql`now() + make_interval(secs => ${windowMs / 1000})`;
  const [{ current, ttl }] = await db
    .insert(rateLimits)
    // Keys come from requests. Hashed, they have a fixed size and keep addresses out of sight.
    .values({ key: createHash('sha256').update(key).digest('base64url'), hits: 1, resetsAt })
    .onConflictDoUpdate({
      target: rateLimits.key,
      set: {
        hits: sql`case when ${hasEnded} then 1 else ${rateLimits.hits} + 1 end`,
        resetsAt: sql`case when ${hasEnded} then ${resetsAt} else ${rateLimits.resetsAt} end`,
      },
    })
    .returning({
      current: rateLimits.hits,
      ttl: sql`ceil(extract(epoch from ${rateLimits.resetsAt} - now()) * 1000)`.mapWith(Number),
      // A count is not worth waiting for the disk. The setting lasts for this statement only.
      unsynced: sql`set_config('synchronous_commit', 'off', true)`,
    });
  if (current === 1) await forgetEndedWindows(db);
  return { current, ttl };
}

async function forgetEndedWindows(db: Db): Promise<void> {
  const ended = db.select({ key: rateLimits.key }).from(rateLimits).where(hasEnded).for('update', { skipLocked: true });
  await db.delete(rateLimits).where(inArray(rateLimits.key, ended));
}

/** The plugin hands a child store the route's limit, with the route under `routeInfo`; its types say otherwise. */
type RouteLimit = Parameters<FastifyRateLimitStore['child']>[0] & { routeInfo?: { method?: string; url?: string } };

/** The `store` for @fastify/rate-limit. Each route with a limit of its own counts separately. */
export function rateLimitStore(db: Db): FastifyRateLimitStoreCtor {
  return class DatabaseStore implements FastifyRateLimitStore {
    #route = '';

    incr(key: string, done: (error: Error | null, window?: Window) => void, windowMs: number): void {
      countHit(db, `${this.#route} ${key}`, windowMs).then((window) => done(null, window), done);
    }

    child({ routeInfo }: RouteLimit): DatabaseStore {
      const store = new DatabaseStore();
      store.#route = `${routeInfo?.method} ${routeInfo?.url}`;
      return store;
    }
  };
}
