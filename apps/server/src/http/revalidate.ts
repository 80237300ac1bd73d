import { hash } from 'node:crypto';
import { RENEWED_TOKEN_HEADER } from '@pumpfoil/core/api/auth';
import type { FastifyReply } from 'fastify';
import manifest from '../../../../package.json' with { type: 'json' };

/**
 * Lets the client keep this answer and ask again before each use. `state` is something small that changes whenever
 * the answer does. True if the client's copy is current, so that 304 will do.
 */
export function clientHasCurrent(reply: FastifyReply, state: unknown): boolean {
  const tag = `"${hash('sha256', JSON.stringify([manifest.version, state]), 'base64url')}"`;
  reply.headers({ etag: `W/${tag}`, 'cache-control': 'private, no-cache' });
  // A cache would hand this token out again, long after its sign-out.
  reply.removeHeader(RENEWED_TOKEN_HEADER);
  return reply.request.headers['if-none-match']?.includes(tag) ?? false;
}
