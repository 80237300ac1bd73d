import { FileError } from '@pumpfoil/core/recording/file-error';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

/** A refusal. The app translates `code`; `message` names the cause for whoever reads the answer itself. */
export class HttpError extends Error {
  readonly status: number;
  readonly code: string;
  readonly headers: Record<string, string>;

  constructor(
    status: number,
    code: string,
    message: string,
    options?: ErrorOptions & { headers?: Record<string, string> },
  ) {
    super(message, options);
    this.status = status;
    this.code = code;
    this.headers = options?.headers ?? {};
  }
}

/** Also the answer for what belongs to another rider, so that nobody learns what exists. */
export const notFound = (thing: string) => new HttpError(404, 'not_found', `There is no such ${thing}.`);

export const unauthorized = () => new HttpError(401, 'unauthorized', 'Sign in to continue.');

export const invalidRequest = (message: string) => new HttpError(400, 'invalid_request', message);

function asHttpError(error: FastifyError): HttpError {
  if (error instanceof HttpError) return error;
  if (error instanceof FileError)
    return new HttpError(error.code === 'file_too_large' ? 413 : 400, error.code, error.message);
  if (error.validationContext === 'params') return notFound('id');
  if (error.validation) {
    const [{ instancePath, message }] = error.validation;
    return invalidRequest(`${instancePath.slice(1).replaceAll('/', '.') || error.validationContext}: ${message}`);
  }
  if (error.statusCode && error.statusCode < 500)
    return new HttpError(error.statusCode, 'invalid_request', error.message);
  return new HttpError(500, 'internal', 'The server failed. Try again in a moment.');
}

/** Every error leaves through here, as `{error: {code, message}}`. */
export function sendError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const { status, code, message, headers } = asHttpError(error);
  if (status >= 500) request.log.error({ err: error, route: request.routeOptions.url }, 'request failed');
  if (status === 401) reply.header('www-authenticate', 'Bearer');
  reply.code(status).headers(headers).type('application/json').send({ error: { code, message } });
}
