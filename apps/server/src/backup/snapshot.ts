import { constants, copyFile, mkdir, readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { checkpointLockPath, databaseDir } from '../db/embedded/data-folder.ts';
import { tryLock } from '../db/embedded/file-lock.ts';
import { OperatorError } from '../operator-error.ts';

const LOG_FOLDER = 'pg_wal';
const CONTROL_FILE = 'global/pg_control';
const LOCK_WAIT_MS = 60_000;

/**
 * Copies the embedded database to `target`, also while a server writes to it. This is PostgreSQL's way to take a
 * base backup: as long as no checkpoint happens and the write-ahead log is copied last, that log covers every page
 * that changed meanwhile, and opening the copy replays it as after a crash.
 */
export async function copyLiveDatabase(dataDir: string, target: string): Promise<void> {
  const source = databaseDir(dataDir);
  const lock = tryLock(checkpointLockPath(dataDir), LOCK_WAIT_MS);
  if (!lock) throw new OperatorError(`Another backup of ${dataDir} is running. Wait for it to finish.`);
  try {
    const checkpoint = await readFile(join(source, CONTROL_FILE));
    await copyFolder(source, target);
    // Starting and stopping make checkpoints too, and take no notice of the lock.
    if (!checkpoint.equals(await readFile(join(source, CONTROL_FILE)))) {
      throw new OperatorError('The server started or stopped during the backup. Run the backup again.');
    }
  } finally {
    lock.release();
  }
}

async function copyFolder(from: string, to: string): Promise<void> {
  await mkdir(to, { mode: 0o700 });
  const entries = await readdir(from, { withFileTypes: true });
  entries.sort((a, b) => Number(a.name === LOG_FOLDER) - Number(b.name === LOG_FOLDER));
  for (const entry of entries) {
    const paths = [join(from, entry.name), join(to, entry.name)] as const;
    const copy = entry.isDirectory() ? copyFolder(...paths) : copyFile(...paths, constants.COPYFILE_FICLONE);
    await copy.catch(ignoreVanished);
  }
}

/** The server may delete a temporary file between our listing and our copy. */
function ignoreVanished(error: NodeJS.ErrnoException): void {
  if (error.code !== 'ENOENT') throw error;
}
