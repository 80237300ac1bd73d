import { randomBytes } from 'node:crypto';
import { existsSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { z } from 'zod';
import { requireSetting, type Settings } from './settings.ts';

const secretsSchema = z.object({ tokenSecret: z.string(), staffSecret: z.string() });
type Secrets = z.infer<typeof secretsSchema>;

const secretsFile = (dataDir: string) => join(dataDir, 'secrets.json');

export const randomSecret = () => randomBytes(32).toString('base64url');

/** Gives a data folder its secrets, once. Call it while holding the folder's database. */
export function generateSecrets(dataDir: string): void {
  const file = secretsFile(dataDir);
  if (existsSync(file)) return;
  const secrets: Secrets = { tokenSecret: randomSecret(), staffSecret: randomSecret() };
  writeFileSync(`${file}.new`, JSON.stringify(secrets), { mode: 0o600, flush: true });
  renameSync(`${file}.new`, file);
}

/** Processes that share PostgreSQL share no folder, so their secrets come from the environment. */
export function readSecret(settings: Settings, name: keyof Secrets): string {
  const file = secretsFile(settings.dataDir);
  if (settings.databaseUrl || !existsSync(file)) {
    return requireSetting(settings, name, 'with DATABASE_URL: 32 or more random characters, the same in every process');
  }
  return settings[name] ?? secretsSchema.parse(JSON.parse(readFileSync(file, 'utf8')))[name];
}
