import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import { MIGRATIONS_DIR } from '../../locations.ts';
import { OperatorError } from '../../operator-error.ts';
import { type Database, type Db, drizzleOptions, type ReportError } from '../database.ts';
import { listen } from './listen.ts';

export async function openPostgres(databaseUrl: string, onError: ReportError): Promise<Database> {
  const config: pg.ClientConfig = {
    connectionString: databaseUrl,
    application_name: 'pumpfoil',
    options: '-c timezone=UTC',
    connectionTimeoutMillis: 10_000,
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
    // A process that freezes inside a transaction must not keep its row locks from the others.
    idle_in_transaction_session_timeout: 20_000,
  };
  await migrateAlone(config, onError);

  const pool = new pg.Pool(config);
  // An 'error' event that nobody hears ends the process. A connection raises one whether it is idle or lent out;
  // the pool repeats those of idle connections.
  pool.on('connect', (client) => client.on('error', onError));
  pool.on('error', () => {});

  const stopListeners: (() => Promise<void>)[] = [];
  return {
    db: pooledDb(pool),
    kind: 'postgres',
    jobConnection: { executeSql: (text, values) => pool.query(text, values) },
    async listen(channel, onPayload, onReconnect) {
      stopListeners.push(await listen(config, { channel, onPayload, onReconnect, onError }));
    },
    async close() {
      await Promise.all(stopListeners.map((stop) => stop()));
      await pool.end();
    },
  };
}

/** Drizzle never returns a connection on which `begin` failed, so each restart of PostgreSQL could shrink the pool. */
function pooledDb(pool: pg.Pool): Db {
  const db = drizzle(pool, drizzleOptions);
  db.transaction = async (work, config) => {
    const client = await pool.connect();
    try {
      return await drizzle(client, drizzleOptions).transaction(work, config);
    } finally {
      client.release();
    }
  };
  return db;
}

/** Processes that start together take turns. The lock ends with the connection. */
async function migrateAlone(config: pg.ClientConfig, onError: ReportError): Promise<void> {
  const client = new pg.Client(config).on('error', onError);
  try {
    await client.connect().catch((cause: NodeJS.ErrnoException) => {
      throw new OperatorError(`Cannot connect to PostgreSQL: ${cause.message || cause.code}. Check DATABASE_URL.`);
    });
    await client.query(`select pg_advisory_lock(hashtext('pumpfoil migrations'))`);
    await migrate(drizzle(client), { migrationsFolder: MIGRATIONS_DIR });
  } finally {
    await client.end();
  }
}
