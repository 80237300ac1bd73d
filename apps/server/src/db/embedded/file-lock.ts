import { DatabaseSync } from 'node:sqlite';

const SQLITE_BUSY = 5;

/** The garbage collector would close a lock that nothing refers to. */
const held = new Set<DatabaseSync>();

export interface FileLock {
  release(): void;
}

/**
 * Takes an exclusive lock on `path`, or gives null if it is still held after `waitMs`, for which the thread blocks.
 * SQLite is Node's only way to a lock of the operating system, which a killed process cannot leave behind.
 */
export function tryLock(path: string, waitMs = 0): FileLock | null {
  const file = new DatabaseSync(path, { timeout: waitMs });
  try {
    file.exec('pragma journal_mode = memory; begin exclusive');
  } catch (error) {
    file.close();
    if (error instanceof Error && 'errcode' in error && error.errcode === SQLITE_BUSY) return null;
    throw error;
  }
  held.add(file);
  return {
    release() {
      held.delete(file);
      file.close();
    },
  };
}
