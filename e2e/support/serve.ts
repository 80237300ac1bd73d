import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { signInWithLink } from '@pumpfoil/core/api/auth';
import { createSignInLink } from '@pumpfoil/core/api/staff';
import { createClient } from '../../apps/server/test/client.ts';
import { createEmbeddedDatabase } from '../../apps/server/test/database.ts';
import { testEnvironment } from '../../apps/server/test/server.ts';

const MAIN = join(import.meta.dirname, '../../apps/server/src/cli/main.ts');

async function launch(env: Record<string, string>) {
  const child = spawn(process.execPath, [MAIN, 'serve'], {
    env: { ...process.env, ...env },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(child, 'exit');
  const [link] = await Promise.race([
    once(createInterface(child.stdout), 'line'),
    exited.then(([code]) => Promise.reject(new Error(`The server exited with ${code} before it printed a link.`))),
  ]);
  async function stop() {
    child.kill();
    await exited;
  }
  return { url: new URL(link).origin, stop };
}

/** `pumpfoil serve` in a process of its own, on a new embedded database and without map tiles. */
export async function serve(settings: Record<string, string> = {}) {
  const database = await createEmbeddedDatabase();
  const staffSecret = randomUUID();
  const env = { ...testEnvironment(database), PUMPFOIL_STAFF_SECRET: staffSecret, ...settings };
  let running = await launch(env);
  const { url } = running;
  const staff = createClient(url, staffSecret);
  const link = (handle: string = randomUUID()) => staff.call(createSignInLink, { body: { handle } });

  return {
    url,
    staff,
    link,
    /** A rider with an HTTP client of their own. A new handle makes a new account. */
    async signIn(handle: string = randomUUID()) {
      const { code } = await link(handle);
      const { token, user } = await createClient(url).call(signInWithLink, { body: { code } });
      return { ...createClient(url, token), handle, token, user };
    },
    /** Stops, runs `whileDown`, and starts again on the same port and data. */
    async restart(whileDown?: () => Promise<void>) {
      await running.stop();
      try {
        await whileDown?.();
      } finally {
        running = await launch({ ...env, PUMPFOIL_PORT: new URL(url).port });
      }
    },
    async stop() {
      await running.stop();
      await database.remove();
    },
  };
}

export type Server = Awaited<ReturnType<typeof serve>>;
export type Rider = Awaited<ReturnType<Server['signIn']>>;
