import { sql } from 'drizzle-orm';

/** Every row as JSON text, by table, for every table in the database's own catalogue. */
export async function readAllRows(db): Promise<Record<string, string[]>> {
  const { rows: tables } = await db.execute(sql`
    select pg_class.oid::regclass::text as name from pg_class join pg_namespace on pg_namespace.oid = relnamespace
    where relkind in ('r', 'p', 'm') and not relispartition and nspname !~ '^(pg_|information_schema$)'
    order by 1`);
  const all = {};
  for (const { name } of tables) {
    const { rows } = await db.execute(sql`select row_to_json(stored)::text as text from ${sql.raw(name)} stored`);
    all[name] = rows.map(({ text }) => text);
  }
  return all;
}

/** The rows of `these` that `those` lacks, parsed, by table. Tables without any are left out. */
export function rowsOnlyIn(these, those) {
  const entries = Object.entries(these).map(([table, rows]) => [
    table,
    rows.filter((row) => !those[table]?.includes(row)).map((row) => JSON.parse(row)),
  ]);
  return Object.fromEntries(entries.filter(([, rows]) => rows.length > 0));
}
