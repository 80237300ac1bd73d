import { hash, timingSafeEqual } from 'node:crypto';
import { RENEWED_TOKEN_HEADER } from '@pumpfoil/core/api/auth';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { HttpError } from '../http/errors.ts';
import type { Caller, Tokens } from './tokens.ts';

/** Each throws unless the request may pass. */
export interface Guards {
  rider(request: FastifyRequest, reply: FastifyReply): Promise<Caller>;
  staff(request: FastifyRequest): void;
}

const bearerOf = ({ headers }: FastifyRequest) => /^Bearer +(.+)$/i.exec(headers.authorization ?? '')?.[1] ?? '';
const digest = (text: string) => hash('sha256', text, 'buffer');

export const createGuards = (tokens: Tokens, staffSecret: string): Guards => ({
  async rider(request, reply) {
    const { dueForRenewal, ...caller } = await tokens.verify(bearerOf(request));
    if (dueForRenewal) reply.header(RENEWED_TOKEN_HEADER, await tokens.renew(caller));
    return caller;
  },

  staff(request) {
    if (!timingSafeEqual(digest(bearerOf(request)), digest(staffSecret))) {
      throw new HttpError(401, 'unauthorized', 'This needs the staff secret of this server.');
    }
  },
});
