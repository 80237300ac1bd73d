import { type Endpoint, errorSchema } from '@pumpfoil/core/api/endpoint';
import type { z } from 'zod';
import { HttpError } from './errors.ts';

type Given<Schema> = Schema extends z.ZodType ? z.input<Schema> : never;
export type Input<E extends Endpoint> = {
  params?: Given<E['params']>;
  query?: Given<E['query']>;
  body?: Given<E['body']>;
};
export type Output<E extends Endpoint> = E extends { response: z.ZodType } ? z.output<E['response']> : undefined;

/** The parsed answer of an endpoint. A refusal is thrown as the `HttpError` that it was on the server. */
export async function readAnswer<E extends Endpoint>(endpoint: E, response: Response): Promise<Output<E>>;
export async function readAnswer(endpoint: Endpoint, response: Response): Promise<unknown> {
  if (response.ok) return endpoint.response?.parse(await response.json());
  const { code, message } = errorSchema.parse(await response.json()).error;
  throw new HttpError(response.status, code, message);
}

/** Calls an endpoint of a running server. */
export async function callEndpoint<E extends Endpoint>(
  server: { url: string; bearer?: string },
  endpoint: E,
  { params, query, body }: Input<E> = {},
): Promise<Output<E>> {
  const path = Object.entries(params ?? {}).reduce(
    (filled, [name, value]) => filled.replace(`:${name}`, encodeURIComponent(String(value))),
    endpoint.path,
  );
  const url = new URL(path, server.url);
  for (const [name, value] of Object.entries(query ?? {})) {
    if (value !== undefined) url.searchParams.set(name, String(value));
  }
  const headers = {
    'content-type': 'application/json',
    ...(server.bearer && { authorization: `Bearer ${server.bearer}` }),
  };
  return readAnswer(endpoint, await fetch(url, { method: endpoint.method, headers, body: JSON.stringify(body) }));
}
