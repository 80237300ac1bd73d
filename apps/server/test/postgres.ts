import { execFile, execFileSync } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { chown, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';

/** PostgreSQL refuses to run as root. */
function clusterOwner() {
  if (process.getuid?.() !== 0) return undefined;
  const id = (flag) => Number(execFileSync('id', [flag, 'postgres'], { encoding: 'utf8' }));
  return { uid: id('-u'), gid: id('-g') };
}

async function freePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address();
  await once(server.close(), 'close');
  return port;
}

/** Starts a throwaway cluster on loopback, with the programs in PG_BIN or else on the PATH. */
export async function startPostgres() {
  const owner = clusterOwner();
  const folder = await mkdtemp(join(tmpdir(), 'pumpfoil-postgres-'));
  if (owner) await chown(folder, owner.uid, owner.gid);
  const run = (program, ...args) =>
    promisify(execFile)(join(process.env.PG_BIN ?? '', program), ['-D', 'cluster', ...args], { ...owner, cwd: folder });

  const password = randomBytes(16).toString('hex');
  await writeFile(join(folder, 'password'), password);
  await run('initdb', '-U', 'postgres', '--pwfile=password', '--auth=password', '--locale=C.UTF-8', '--no-sync');

  const port = await freePort();
  // Without fsync the cluster still survives its own crash, though not the machine's.
  const settings = `-p ${port} -h 127.0.0.1 -k '' -c fsync=off -c max_connections=200`;
  const start = () => run('pg_ctl', 'start', '--wait', '--log=log', '-o', settings);
  const crash = () => run('pg_ctl', 'stop', '--wait', '--mode=immediate');
  await start();

  return {
    url: `postgres://postgres:${password}@127.0.0.1:${port}/postgres`,
    /** Stops without warning, as in a crash, runs `whileDown`, and starts again on the same port. */
    async restart(whileDown = async () => {}) {
      await crash();
      try {
        await whileDown();
      } finally {
        await start();
      }
    },
    async stop() {
      await crash();
      await rm(folder, { recursive: true });
    },
  };
}
