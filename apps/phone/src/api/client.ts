import { RENEWED_TOKEN_HEADER } from '@pumpfoil/core/api/auth';
import { type Endpoint, errorSchema } from '@pumpfoil/core/api/endpoint';
import type { z } from 'zod';
import { ApiError } from './api-error.ts';

export const REQUEST_TIMEOUT_MS = 15_000;

interface Credentials {
  /** Null once the rider is signed out. */
  token(): string | null;
  renew(token: string): void;
  /** The server no longer accepts the token. */
  expire(): void;
}

interface ClientOptions {
  baseUrl: string;
  /** Without them, only public routes can be called. */
  credentials?: Credentials;
  connectivity?: { isOnline(): boolean; check(): void };
}

interface Answer {
  status: number;
  header(name: string): string | null | undefined;
  text: string;
}

type Target<E> = (E extends { params: z.ZodType } ? { params: z.input<E['params']> } : unknown) &
  (E extends { query: z.ZodType } ? { query?: z.input<E['query']> } : unknown);
type Input<E> = Target<E> &
  (E extends { body: z.ZodType } ? { body: z.input<E['body']> } : unknown) & { signal?: AbortSignal };
/** An argument that may be left out when all its fields may. */
type Argument<T> = Record<never, never> extends T ? [input?: T] : [input: T];
export type Output<E> = E extends { response: z.ZodType } ? z.output<E['response']> : undefined;

interface AnyTarget {
  params?: Record<string, unknown>;
  query?: Record<string, unknown>;
}
interface AnyInput extends AnyTarget {
  body?: unknown;
  signal?: AbortSignal;
}

/** Calls the routes that core declares, with their types. */
export function createApiClient({ baseUrl, credentials, connectivity }: ClientOptions) {
  /** The request for a route. With `settle`, it serves callers that bring their own transport. */
  function prepare<E extends Endpoint>(endpoint: E, ...[target]: Argument<Target<E> & AnyTarget>) {
    return requestFor(endpoint, target ?? {});
  }

  function requestFor(endpoint: Endpoint, target: AnyTarget) {
    const headers: Record<string, string> = {};
    if (!endpoint.public) {
      const token = credentials?.token();
      if (!token) throw new ApiError('unauthorized', 401);
      headers.authorization = `Bearer ${token}`;
    }
    return { url: baseUrl + pathOf(endpoint, target), method: endpoint.method, headers };
  }

  /** The route's response from the server's answer, or an `ApiError`. */
  function settle<E extends Endpoint>(endpoint: E, answer: Answer): Output<E>;
  function settle(endpoint: Endpoint, answer: Answer): unknown {
    const renewed = answer.header(RENEWED_TOKEN_HEADER);
    if (renewed) credentials?.renew(renewed);
    if (answer.status === 401 && !endpoint.public) credentials?.expire();
    if (answer.status >= 300) throw refusalOf(answer);
    const parsed = endpoint.response?.safeParse(jsonOf(answer));
    if (parsed?.error) throw new ApiError('unreadable_answer', answer.status, { message: parsed.error.message });
    return parsed?.data;
  }

  function call<E extends Endpoint>(endpoint: E, ...input: Argument<Input<E>>): Promise<Output<E>>;
  async function call(endpoint: Endpoint, input: AnyInput = {}): Promise<unknown> {
    if (connectivity?.isOnline() === false) {
      connectivity.check();
      throw new ApiError('offline');
    }
    const { url, method, headers } = requestFor(endpoint, input);
    const body = JSON.stringify(input.body);
    if (body) headers['content-type'] = 'application/json';
    const answer = await exchange(url, { method, headers, body }, input.signal).catch((error: unknown) => {
      if (error instanceof ApiError) connectivity?.check();
      throw error;
    });
    return settle(endpoint, answer);
  }

  return { call, prepare, settle };
}

export type ApiClient = ReturnType<typeof createApiClient>;

function pathOf({ path }: Endpoint, { params = {}, query = {} }: AnyTarget): string {
  const encode = (value: unknown) => encodeURIComponent(String(value));
  const search = Object.entries(query).flatMap(([name, value]) => (value == null ? [] : `${name}=${encode(value)}`));
  return path.replace(/:(\w+)/g, (_, name) => encode(params[name])) + (search.length ? `?${search.join('&')}` : '');
}

async function exchange(url: string, request: RequestInit, cancel?: AbortSignal): Promise<Answer> {
  const controller = new AbortController();
  const abort = () => controller.abort();
  const timer = setTimeout(abort, REQUEST_TIMEOUT_MS);
  cancel?.addEventListener('abort', abort);
  if (cancel?.aborted) abort();
  try {
    const response = await fetch(url, { ...request, signal: controller.signal });
    return { status: response.status, header: (name) => response.headers.get(name), text: await response.text() };
  } catch (error) {
    if (cancel?.aborted) throw error;
    throw new ApiError(controller.signal.aborted ? 'timeout' : 'unreachable');
  } finally {
    clearTimeout(timer);
    cancel?.removeEventListener('abort', abort);
  }
}

/** A proxy or a captive portal may answer with anything. */
function jsonOf({ text }: Answer): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

function refusalOf(answer: Answer): ApiError {
  const refusal = errorSchema.safeParse(jsonOf(answer)).data?.error;
  const retryAfterMs = Number(answer.header('retry-after')) * 1000 || undefined;
  return new ApiError(refusal?.code ?? `http_${answer.status}`, answer.status, {
    message: refusal?.message,
    retryAfterMs,
  });
}
