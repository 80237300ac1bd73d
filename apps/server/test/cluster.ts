import { execFile, spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { promisify } from 'node:util';
import { signInWithLink } from '@pumpfoil/core/api/auth';
import { createSignInLink } from '@pumpfoil/core/api/staff';
import { readSecret } from '../src/secrets.ts';
import { readSettings } from '../src/settings.ts';
import { createClient } from './client.ts';
import type { TestDatabase } from './database.ts';
import { testEnvironment } from './server.ts';

const MAIN = join(import.meta.dirname, '../src/cli/main.ts');

/** A test, or a benchmark. */
interface Owner {
  after(cleanUp: () => Promise<void>): void;
  error?: unknown;
  diagnostic?(text: string): void;
}

/**
 * Real `pumpfoil serve` processes on one database from ./database.ts; `env` holds further settings. When the test `t`
 * ends they are killed and the database is removed.
 */
export function createCluster(t: Owner, database: TestDatabase, env: Record<string, string> = {}) {
  const environment = { ...testEnvironment(database), PUMPFOIL_LOG_LEVEL: 'info', ...env };
  const processes: ReturnType<typeof launchServer>[] = [];
  t.after(async () => {
    await Promise.all(processes.map((server) => server.end('SIGKILL')));
    if (t.error) for (const { log } of processes) t.diagnostic?.(log.slice(-10).join('\n'));
    await database.remove();
  });

  function launch(role = 'all') {
    const server = launchServer(role, environment);
    processes.push(server);
    return server;
  }

  const staffAt = ({ url }: { url: string }) =>
    createClient(url, readSecret(readSettings({}, environment), 'staffSecret'));

  return {
    environment,
    staffAt,
    /** A process that may still be starting. */
    launch,
    /** A process that is ready. Unless it is a worker, it has a `url`. */
    async start(role = 'all') {
      const server = launch(role);
      return { ...server, url: await server.ready() };
    },
    /** Runs another `pumpfoil` command with the cluster's settings. */
    run: (...args: string[]) => promisify(execFile)(process.execPath, [MAIN, ...args], { env: environment }),
    /** Signs a new rider in through one process. `at(server)` is that rider's client for any of them. */
    async signIn({ url }: { url: string }) {
      const handle = randomUUID();
      const { code } = await staffAt({ url }).call(createSignInLink, { body: { handle } });
      const { token, user } = await createClient(url).call(signInWithLink, { body: { code } });
      return { handle, token, user, at: (server: { url: string }) => createClient(server.url, token) };
    },
  };
}

function launchServer(role: string, env: NodeJS.ProcessEnv) {
  const child = spawn(process.execPath, [MAIN, 'serve', '--role', role], { env, stdio: ['ignore', 'ignore', 'pipe'] });
  const exited = once(child, 'close');
  const log: string[] = [];
  const started = Promise.withResolvers<string>();
  createInterface(child.stderr).on('line', (line) => {
    log.push(line);
    if (line.includes('"msg":"ready"')) started.resolve(/listening at (http[^"]+)/.exec(log.join())?.[1] ?? '');
  });
  return {
    log,
    pid: child.pid,
    /** Resolves to `[exit code, signal]`. */
    exited,
    ready: () =>
      Promise.race([started.promise, exited.then(() => Promise.reject(new Error(`It ended:\n${log.join('\n')}`)))]),
    signal: (name: NodeJS.Signals) => child.kill(name),
    end(signal: NodeJS.Signals) {
      child.kill(signal);
      return exited;
    },
  };
}
