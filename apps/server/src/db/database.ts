import { sql } from 'drizzle-orm';
import type { PgDatabase, PgQueryResultHKT } from 'drizzle-orm/pg-core';
import type { Db as JobConnection } from 'pg-boss';

/** The part of a raw result that both drivers agree on. */
interface RowsResult extends PgQueryResultHKT {
  type: Record<'rows', this['row'][]>;
}

/**
 * Drizzle on either database. Inside a transaction use only its `tx`: the embedded database has one connection,
 * so a query on the outer `db` would wait for ever.
 */
export type Db = PgDatabase<RowsResult>;
export type Tx = Parameters<Parameters<Db['transaction']>[0]>[0];

/** Receives failures that belong to no request, such as a dropped connection. */
export type ReportError = (error: unknown) => void;

export interface Database {
  db: Db;
  kind: 'embedded' | 'postgres';
  jobConnection: JobConnection;
  /** Listens until `close`. What is sent while the connection is down is lost, so catch up in `onReconnect`. */
  listen(channel: string, onPayload: (payload: string) => void, onReconnect: () => void): Promise<void>;
  close(): Promise<void>;
}

export const drizzleOptions = { casing: 'snake_case' } as const;

/** Reaches the listeners of every process; inside a transaction, only once it commits. Payloads end at 8 kB. */
export async function notify(db: Db, channel: string, payload: string): Promise<void> {
  await db.execute(sql`select pg_notify(${channel}, ${payload})`);
}
