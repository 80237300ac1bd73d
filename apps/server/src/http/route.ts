import type { Readable } from 'node:stream';
import { type Endpoint, errorSchema } from '@pumpfoil/core/api/endpoint';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';
import type { Guards } from '../auth/guards.ts';
import type { Caller } from '../auth/tokens.ts';
import { requireUnbanned } from '../moderation/access.ts';
import type { Settings } from '../settings.ts';
import { requireCommunity } from './community.ts';

type Parsed<Schema> = Schema extends z.ZodType ? z.output<Schema> : unknown;

/** What a handler gets: the checked input and, unless the endpoint is public or for staff, who is calling. */
type Call<E extends Endpoint> = {
  params: Parsed<E['params']>;
  query: Parsed<E['query']>;
  body: Parsed<E['body']>;
  request: FastifyRequest;
  reply: FastifyReply;
} & (E extends { public: true } | { staff: true } ? unknown : Caller);

export interface Download {
  /** Made by the server, never from a rider's text: it goes into a header. */
  fileName: string;
  content: Readable | Buffer;
}

/** What a handler returns. One that has answered by itself returns its `reply`. */
type Answer<E extends Endpoint> = E extends { response: z.ZodType }
  ? z.output<E['response']> | FastifyReply
  : E extends { download: string }
    ? Download
    : unknown;

/** Serves an endpoint of core: access, validation, the shape of the answer and OpenAPI all follow from it. */
export type Route = <E extends Endpoint>(endpoint: E, handler: (call: Call<E>) => Promise<Answer<E>>) => void;

const fileSchema = z.string().meta({ format: 'binary' });

function responseSchemas({ response, download }: Endpoint) {
  if (response) return { 200: response, default: errorSchema };
  if (download) return { 200: { content: { [download]: { schema: fileSchema } } }, default: errorSchema };
  return { 204: z.undefined().describe('Done'), default: errorSchema };
}

function schemaOf(endpoint: Endpoint) {
  const { summary, params, query, body } = endpoint;
  return {
    summary,
    security: endpoint.public ? [] : [{ [endpoint.staff ? 'staff' : 'rider']: [] }],
    ...(params && { params }),
    ...(query && { querystring: query }),
    ...(body && { body }),
    response: responseSchemas(endpoint),
  };
}

export function createRoute(app: FastifyInstance, guards: Guards, settings: Settings): Route {
  const callers = new WeakMap<FastifyRequest, Caller>();

  function route<E extends Endpoint>(endpoint: E, handler: (call: Call<E>) => Promise<Answer<E>>): void;
  function route(endpoint: Endpoint, handler: (call: Call<Endpoint & { public: true }>) => Promise<Download>): void {
    app.route({
      method: endpoint.method,
      url: endpoint.path,
      schema: schemaOf(endpoint),
      config: { endpoint },
      // Before the body is read, so that a stranger's upload costs nothing.
      onRequest: async (request, reply) => {
        reply.header('cache-control', 'no-store');
        if (endpoint.staff) guards.staff(request);
        if (endpoint.staff || endpoint.public) return;
        const caller = await guards.rider(request, reply);
        callers.set(request, caller);
        if (!endpoint.community) return;
        requireCommunity(settings);
        requireUnbanned(caller.rider);
      },
      handler: async (request, reply) => {
        const { params, query, body } = request;
        const answer = await handler({ params, query, body, request, reply, ...callers.get(request) });
        if (endpoint.response) return answer;
        if (!endpoint.download) return reply.code(204).send();
        reply.header('content-disposition', `attachment; filename="${answer.fileName}"`);
        return reply.type(endpoint.download).send(answer.content);
      },
    });
  }
  return route;
}

declare module 'fastify' {
  interface FastifyContextConfig {
    endpoint?: Endpoint;
  }
}
