import { isIPv6 } from 'node:net';
import type { FastifyInstance } from 'fastify';
import { OperatorError } from '../operator-error.ts';
import type { Settings } from '../settings.ts';

/** Well inside the 30 s after which Kubernetes kills. A phone sends a cut-off upload again. */
const DRAIN_LIMIT_MS = 10_000;
const IDLE_SWEEP_MS = 50;

/** The address at which this machine reaches the listening app. */
export function localUrl(app: FastifyInstance): string {
  const [bound] = app.addresses();
  if (typeof bound === 'string') return bound;
  const { address, port } = bound;
  if (address === '0.0.0.0' || address === '::') return `http://127.0.0.1:${port}`;
  return `http://${isIPv6(address) ? `[${address}]` : address}:${port}`;
}

export async function listen(app: FastifyInstance, { host, port }: Settings): Promise<string> {
  await app.ready();
  await app.listen({ host, port, listenTextResolver: (url) => `listening at ${url}` }).catch((error: Error) => {
    throw new OperatorError(`cannot listen on ${host}:${port} (${error.message}). Choose another --port or --host.`);
  });
  return localUrl(app);
}

/** Stops listening and answers the requests in hand. */
export async function drain(app: FastifyInstance): Promise<void> {
  // Node closes only the connections that are idle now. The others would be kept alive after their answer.
  const sweep = setInterval(() => app.server.closeIdleConnections(), IDLE_SWEEP_MS);
  const limit = setTimeout(() => app.server.closeAllConnections(), DRAIN_LIMIT_MS);
  await app.close();
  clearInterval(sweep);
  clearTimeout(limit);
}
