import { sql } from 'drizzle-orm';
import type { Tx } from '../db/database.ts';

const BATCH_BYTES = 8_000_000;
const MAX_BATCH_ROWS = 5000;

/**
 * Copies the rows of `table`, a quoted name, in batches of bounded size, and gives their number. Values travel in
 * PostgreSQL's text form, which is exact for every type and the same in every version.
 */
export async function copyTable(source: Tx, target: Tx, table: string): Promise<number> {
  const { rows: columns } = await source.execute<{ name: string; type: string }>(sql`
    select quote_ident(attname) as name, format_type(atttypid, atttypmod) as type from pg_attribute
    where attrelid = ${table}::text::regclass and attnum > 0 and not attisdropped and attgenerated = ''`);
  const from = sql.raw(table);
  const names = sql.raw(columns.map(({ name }) => name).join());
  const encoded = sql.raw(`to_json(array[${columns.map(({ name }) => `${name}::text`).join()}])::text`);
  const decoded = sql.raw(columns.map(({ type }, index) => `(value->>${index})::${type}`).join());

  const { rows: sizes } = await source.execute<{ widest: number }>(
    sql`select coalesce(max(octet_length(${encoded})), 1) as widest from ${from}`,
  );
  const batchRows = Math.min(Math.ceil(BATCH_BYTES / sizes[0].widest), MAX_BATCH_ROWS);

  await source.execute(sql`declare source_rows no scroll cursor for select ${encoded} as json from ${from}`);
  let copied = 0;
  for (;;) {
    const { rows } = await source.execute<{ json: string }>(sql.raw(`fetch ${batchRows} from source_rows`));
    if (rows.length === 0) break;
    const batch = `[${rows.map(({ json }) => json).join()}]`;
    await target.execute(sql`
      insert into ${from} (${names}) overriding system value
      select ${decoded} from jsonb_array_elements(${batch}::jsonb)`);
    copied += rows.length;
  }
  await source.execute(sql`close source_rows`);
  return copied;
}
