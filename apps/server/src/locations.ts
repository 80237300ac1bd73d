import { homedir } from 'node:os';
import { join } from 'node:path';

const isBundled = import.meta.filename.endsWith('.js');
const locate = (paths: { source: string; bundled: string }) =>
  join(import.meta.dirname, isBundled ? paths.bundled : paths.source);

export const WEB_DIR = locate({ source: '../../phone/dist/web', bundled: '../web' });
export const MIGRATIONS_DIR = locate({ source: '../migrations', bundled: '../migrations' });
export const RECORDING_WORKER = locate({ source: 'sessions/recording-worker.ts', bundled: 'recording-worker.js' });
export const DATABASE_WORKER = locate({ source: 'db/embedded/database-worker.ts', bundled: 'database-worker.js' });

function userDataDir(): string {
  if (process.platform === 'darwin') return join(homedir(), 'Library', 'Application Support');
  if (process.platform === 'win32') return process.env.LOCALAPPDATA ?? homedir();
  return process.env.XDG_DATA_HOME || join(homedir(), '.local', 'share');
}

/** Outside the package, so that an upgrade leaves it alone. */
export const DEFAULT_DATA_DIR = join(userDataDir(), 'pumpfoil');
