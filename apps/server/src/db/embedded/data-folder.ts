import { existsSync, mkdirSync } from 'node:fs';
import { join } from 'node:path';
import { OperatorError } from '../../operator-error.ts';
import { type FileLock, tryLock } from './file-lock.ts';

export const DATABASE_FOLDER = 'database';

export const databaseDir = (dataDir: string) => join(dataDir, DATABASE_FOLDER);

/** Whoever holds this lock decides whether a checkpoint happens: the upkeep makes one, a backup prevents it. */
export const checkpointLockPath = (dataDir: string) => join(dataDir, 'checkpoint.lock');

/** Two processes on one embedded database would silently overwrite each other's rows. */
export function lockDataFolder(dataDir: string): FileLock {
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  const lock = tryLock(join(dataDir, 'database.lock'));
  if (!lock) {
    throw new OperatorError(
      `Another process is using the database in ${dataDir}. Stop it first, or choose another folder with --data.`,
    );
  }
  return lock;
}

/** For commands that read a database, where opening a mistyped folder would quietly make an empty one. */
export function requireDatabase(dataDir: string): void {
  if (!existsSync(databaseDir(dataDir))) {
    throw new OperatorError(`There is no database in ${dataDir}. Name the server's data folder with --data.`);
  }
}
