import { sql } from 'drizzle-orm';
import type { Database, ReportError, Tx } from '../db/database.ts';
import { requireDatabase } from '../db/embedded/data-folder.ts';
import { openEmbedded } from '../db/embedded/open-embedded.ts';
import { openPostgres } from '../db/postgres/open-postgres.ts';
import { startJobs } from '../jobs/jobs.ts';
import { OperatorError } from '../operator-error.ts';
import { copyTable } from './copy-table.ts';

/** With these, analyses that were waiting or running carry on after the move. */
const JOB_TABLES = ['pgboss.queue', 'pgboss.job'];

/**
 * Copies everything in the embedded database to an empty PostgreSQL database, all or nothing, and gives the number
 * of rows. The embedded database stays as it is.
 */
export async function moveToPostgres(dataDir: string, databaseUrl: string, onError: ReportError): Promise<number> {
  requireDatabase(dataDir);
  const source = await openEmbedded(dataDir, onError);
  let target: Database | undefined;
  try {
    target = await openPostgres(databaseUrl, onError);
    // Starting the jobs creates their tables, or brings them to this release's version.
    for (const database of [source, target]) await (await startJobs(database, [], onError)).stop();
    return await target.db.transaction((to) => source.db.transaction((from) => copyEverything(from, to)));
  } finally {
    await target?.close();
    await source.close();
  }
}

async function copyEverything(source: Tx, target: Tx): Promise<number> {
  // The target waits while a large table is measured.
  await target.execute(sql`set local idle_in_transaction_session_timeout = 0`);
  const { rows } = await source.execute<{ name: string }>(
    sql`select quote_ident(tablename) as name from pg_tables where schemaname = 'public'`,
  );
  const tables = [...rows.map(({ name }) => name), ...JOB_TABLES];
  for (const table of tables) await requireEmpty(target, table);

  const restoreForeignKeys = await dropForeignKeys(target, tables);
  let copied = 0;
  for (const table of tables) copied += await copyTable(source, target, table);
  await restoreForeignKeys();
  await copySequences(source, target);
  await target.execute(sql.raw(`analyze ${tables.join()}`));
  return copied;
}

async function requireEmpty(target: Tx, table: string): Promise<void> {
  const { rows } = await target.execute(sql.raw(`select 1 from ${table} limit 1`));
  if (rows.length > 0) {
    throw new OperatorError(
      `The database at DATABASE_URL is in use: ${table} has rows. Move into a new database, before a server starts on it.`,
    );
  }
}

/** Tables may refer to each other in a circle, so no order of copying would satisfy the keys. Restoring checks them. */
async function dropForeignKeys(target: Tx, tables: string[]): Promise<() => Promise<void>> {
  const { rows: keys } = await target.execute<{ table: string; name: string; definition: string }>(sql`
    select conrelid::regclass::text as table, quote_ident(conname) as name, pg_get_constraintdef(oid) as definition
    from pg_constraint where contype = 'f' and conparentid = 0 and conrelid::regclass::text in ${tables}`);
  for (const { table, name } of keys) await target.execute(sql.raw(`alter table ${table} drop constraint ${name}`));
  return async () => {
    for (const { table, name, definition } of keys) {
      await target.execute(sql.raw(`alter table ${table} add constraint ${name} ${definition}`));
    }
  };
}

async function copySequences(source: Tx, target: Tx): Promise<void> {
  const { rows } = await source.execute<{ name: string; value: string }>(sql`
    select quote_ident(sequencename) as name, last_value::text as value from pg_sequences
    where schemaname = 'public' and last_value is not null`);
  for (const { name, value } of rows) await target.execute(sql`select setval(${name}, ${value})`);
}
