import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { syncBuiltinESMExports } from 'node:module';
import { join } from 'node:path';
import zlib from 'node:zlib';

// Loaded into a server with --import by sabotage.ts. Unpacking the recording is the first step of an analysis, so a
// fault placed there strikes in the analysing thread while its job is active.

const ordersDir = process.env.SABOTAGE_DIR;

const faults = {
  throw() {
    throw new Error('sabotaged');
  },
  hang(order) {
    while (existsSync(order)) Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0, 20);
  },
  endThread: () => process.exit(1),
  killProcess: () => process.kill(process.pid, 'SIGKILL'),
};

const { gunzipSync } = zlib;
zlib.gunzipSync = (...args) => {
  const bytes = gunzipSync(...args);
  const sessionId = readdirSync(ordersDir).find((name) => bytes.includes(name));
  if (sessionId) {
    const order = join(ordersDir, sessionId);
    const fault = faults[readFileSync(order, 'utf8')];
    writeFileSync(`${order}.struck`, '');
    fault(order);
  }
  return bytes;
};
syncBuiltinESMExports();
