import { normalizeIP } from '@fastify/rate-limit';
import type { FastifyRequest } from 'fastify';
import type { Db } from '../db/database.ts';
import { countHit, readHits } from '../db/rate-limit-store.ts';
import { HttpError } from './errors.ts';

/** One household holds a whole IPv6 network of this size. */
const IPV6_PREFIX_BITS = 64;

/** The client's address; behind a trusted proxy, the one that the proxy reports. */
export const addressOf = (request: FastifyRequest): string => normalizeIP(request.ip, IPV6_PREFIX_BITS);

function tooMany(waitMs: number): HttpError {
  const waitS = Math.max(1, Math.ceil(waitMs / 1000));
  return new HttpError(429, 'rate_limited', `Too many requests. Try again in ${waitS} s.`, {
    headers: { 'retry-after': String(waitS) },
  });
}

/** A limit per subject (a rider's id, or an address) that holds across all processes. */
export function createRateLimit(db: Db, { name, max, windowMs }: { name: string; max: number; windowMs: number }) {
  return {
    /** Counts a use, and throws if it is one too many. */
    async spend(subject: string): Promise<void> {
      const { current, ttl } = await countHit(db, { name, subject }, windowMs);
      if (current > max) throw tooMany(ttl);
    },

    /** Runs `attempt` unless the limit is used up, and counts it only if it is refused with 401. */
    async spendOnRefusal<Result>(subject: string, attempt: () => Promise<Result>): Promise<Result> {
      const { current, ttl } = await readHits(db, { name, subject });
      if (current >= max) throw tooMany(ttl);
      return attempt().catch(async (error: unknown) => {
        if (error instanceof HttpError && error.status === 401) await countHit(db, { name, subject }, windowMs);
        throw error;
      });
    },
  };
}
