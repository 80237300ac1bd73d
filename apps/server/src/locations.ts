import { homedir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

// Every place on disk that the server knows of. A bundle, whose layout differs, has only this module to replace.
const fromHere = (path: string) => fileURLToPath(new URL(path, import.meta.url));

export const WEB_DIR = fromHere('../../phone/dist/web');
export const MIGRATIONS_DIR = fromHere('../migrations');
export const RECORDING_WORKER = fromHere('./sessions/recording-worker.ts');

function userDataDir(): string {
  if (process.platform === 'darwin') return join(homedir(), 'Library', 'Application Support');
  if (process.platform === 'win32') return process.env.LOCALAPPDATA ?? homedir();
  return process.env.XDG_DATA_HOME || join(homedir(), '.local', 'share');
}

/** Outside the package, so that an upgrade leaves it alone. */
export const DEFAULT_DATA_DIR = join(userDataDir(), 'pumpfoil');
