import { randomUUID } from 'node:crypto';
import { signInWithLink } from '@pumpfoil/core/api/auth';
import { createSignInLink } from '@pumpfoil/core/api/staff';
import { readSecret } from '../src/secrets.ts';
import { startServer } from '../src/server.ts';
import { readSettings } from '../src/settings.ts';
import { createClient } from './client.ts';
import { createTestDatabase, type TestDatabase } from './database.ts';

/** The variables of a server on a test database that reaches nothing beyond loopback. */
export function testEnvironment({ dataDir, databaseUrl }: TestDatabase) {
  return {
    PUMPFOIL_DATA: dataDir,
    PUMPFOIL_PORT: '0',
    PUMPFOIL_MAP_STYLE_URL: 'off',
    PUMPFOIL_LOG_LEVEL: 'error',
    ...(databaseUrl && {
      DATABASE_URL: databaseUrl,
      PUMPFOIL_TOKEN_SECRET: randomUUID(),
      PUMPFOIL_STAFF_SECRET: randomUUID(),
    }),
  };
}

/**
 * A real, listening server on a database of its own; `env` holds further settings. Share one among the tests of a
 * file, and give each test new riders.
 */
export async function startTestServer({ env = {} } = {}) {
  const database = await createTestDatabase();
  const environment = { ...testEnvironment(database), ...env };
  let running = await startServer(readSettings({}, environment));
  const { url = '', settings } = running;
  const anonymous = createClient(url);
  const staff = createClient(url, readSecret(settings, 'staffSecret'));
  const link = (handle: string = randomUUID()) => staff.call(createSignInLink, { body: { handle } });

  return {
    url,
    settings,
    environment,
    anonymous,
    staff,
    link,
    get db() {
      return running.db;
    },
    /** A client for the rider with this handle, or for a new one. */
    async signIn(handle?: string) {
      const { code } = await link(handle);
      const { token, user } = await anonymous.call(signInWithLink, { body: { code } });
      return { ...createClient(url, token), token, user };
    },
    /** Stops and starts on the same port and data. `changes` hold until the next restart. */
    async restart(changes = {}) {
      await running.stop();
      running = await startServer(readSettings({ port: new URL(url).port }, { ...environment, ...changes }));
    },
    async stop() {
      await running.stop();
      await database.remove();
    },
  };
}
