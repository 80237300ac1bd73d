import { resolve } from 'node:path';
import { createLog } from '../log.ts';
import { OperatorError } from '../operator-error.ts';
import { type Flags, readSettings, requireSetting } from '../settings.ts';
import { createBackup, restoreBackup } from './archive.ts';
import { moveToPostgres } from './move-to-postgres.ts';

/** With DATABASE_URL set, a backup of the data folder would look like a safety net and hold nothing recent. */
function embeddedDataDir(flags: Flags): string {
  const { dataDir, databaseUrl } = readSettings(flags);
  if (databaseUrl) {
    throw new OperatorError(
      'DATABASE_URL is set, and this command is for the embedded database. Use pg_dump and pg_restore for PostgreSQL.',
    );
  }
  return dataDir;
}

export async function backup(file: string, flags: Flags): Promise<void> {
  await createBackup(embeddedDataDir(flags), resolve(file));
  console.log(`Wrote ${file}. It holds every rider's tracks and heart rate, so keep it private.`);
}

export async function restore(file: string, flags: Flags & { replace: boolean }): Promise<void> {
  const dataDir = embeddedDataDir(flags);
  const keptAt = await restoreBackup(dataDir, resolve(file), flags.replace);
  console.log(`Restored ${file} into ${dataDir}.`);
  if (keptAt) console.log(`The database that it replaces is kept in ${keptAt}.`);
}

export async function move(flags: Flags): Promise<void> {
  const settings = readSettings(flags);
  const databaseUrl = requireSetting(settings, 'databaseUrl', 'to the new PostgreSQL database');
  const log = createLog(settings.logLevel);
  const rows = await moveToPostgres(settings.dataDir, databaseUrl, (err) => log.error({ err }, 'database error'));
  console.log(`Copied ${rows} rows to PostgreSQL. The embedded database in ${settings.dataDir} is kept.`);
  console.log("Riders stay signed in if PUMPFOIL_TOKEN_SECRET is the tokenSecret of that folder's secrets.json.");
}
