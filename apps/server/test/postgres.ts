import { execFile, execFileSync, type SpawnOptions, spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { chown, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { type AddressInfo, createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';

const program = (name: string) => join(process.env.PG_BIN ?? '', name);

/** PostgreSQL refuses to run as root. */
function clusterOwner() {
  if (process.getuid?.() !== 0) return undefined;
  const id = (flag: string) => Number(execFileSync('id', [flag, 'postgres'], { encoding: 'utf8' }));
  return { uid: id('-u'), gid: id('-g') };
}

async function freePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

/**
 * Starts a throwaway cluster on loopback, with the programs in PG_BIN or else on the PATH. Without `fsync` it still
 * survives its own crash, though not the machine's.
 */
export async function startPostgres({ fsync = false } = {}) {
  const owner = clusterOwner();
  const folder = await mkdtemp(join(tmpdir(), 'pumpfoil-postgres-'));
  if (owner) await chown(folder, owner.uid, owner.gid);
  const options = { ...owner, cwd: folder };

  const password = randomBytes(16).toString('hex');
  await writeFile(join(folder, 'password'), password);
  const setUp = ['-D', 'cluster', '-U', 'postgres', '--pwfile=password', '-A', 'password', '--locale=C.UTF-8', '-N'];
  await promisify(execFile)(program('initdb'), setUp, options);

  const port = await freePort();
  let crash = await runCluster(port, fsync, options);
  return {
    url: `postgres://postgres:${password}@127.0.0.1:${port}/postgres`,
    /** Stops without warning, as in a crash, runs `whileDown`, and starts again on the same port. */
    async restart(whileDown = async () => {}) {
      await crash();
      try {
        await whileDown();
      } finally {
        crash = await runCluster(port, fsync, options);
      }
    },
    async stop() {
      await crash();
      await rm(folder, { recursive: true });
    },
  };
}

/** Runs the cluster as our child, so that it ends with an interrupted test run. Gives a function that crashes it. */
async function runCluster(port: number, fsync: boolean, options: SpawnOptions) {
  const args = ['-D', 'cluster', '-h', '127.0.0.1', '-p', `${port}`, '-k', '', '-c', `fsync=${fsync}`, '-N', '200'];
  const child = spawn(program('postgres'), args, { ...options, stdio: ['ignore', 'ignore', 'pipe'] });
  const exited = once(child, 'exit');
  const ready = Promise.withResolvers<void>();
  let log = '';
  child.stderr.on('data', (text) => {
    log = log.slice(-2000) + text;
    if (log.includes('ready to accept connections')) ready.resolve();
  });
  await Promise.race([ready.promise, exited.then(() => Promise.reject(new Error(`PostgreSQL ended:\n${log}`)))]);
  return async () => {
    child.kill('SIGQUIT');
    await exited;
  };
}
