import { spawn } from 'node:child_process';
import module from 'node:module';
import { constants } from 'node:os';
import { delimiter, dirname } from 'node:path';
import { cachedNode, isRecentNode } from './node.js';
import { SetupError } from './step.js';

const RELAUNCHED = 'PUMPFOIL_RELAUNCHED';

/**
 * Runs a program under a Node that is recent enough: this one, or else the cached one.
 * @param {() => URL} prepare Sets up what the program needs and names its entry module.
 */
export function launch(prepare) {
  try {
    if (!isRecentNode()) return relaunch(cachedNode());
    if (process.env[RELAUNCHED]) dieWithLauncher();
    module.enableCompileCache();
    import(prepare().href);
  } catch (error) {
    if (!(error instanceof SetupError)) throw error;
    console.error(`pumpfoil: ${error.message}`);
    process.exitCode = 1;
  }
}

/** @param {string} node */
function relaunch(node) {
  const env = { ...process.env, PATH: `${dirname(node)}${delimiter}${process.env.PATH}`, [RELAUNCHED]: '1' };
  const child = spawn(node, process.argv.slice(1), { env, stdio: ['inherit', 'inherit', 'inherit', 'ipc'] });
  for (const signal of /** @type {const} */ (['SIGINT', 'SIGTERM', 'SIGHUP'])) {
    process.on(signal, () => child.kill(signal));
  }
  child.on('exit', (code, signal) => process.exit(signal ? 128 + constants.signals[signal] : code));
}

/** SIGKILL cannot be passed on, and a server left behind would keep its port and its data folder locked. */
function dieWithLauncher() {
  delete process.env[RELAUNCHED];
  process.on('disconnect', () => process.kill(process.pid, 'SIGKILL'));
  process.channel?.unref();
}
