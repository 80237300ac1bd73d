import { idSchema, type pageQuery } from '@pumpfoil/core/api/endpoint';
import { desc, sql } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { z } from 'zod';
import { invalidRequest } from './errors.ts';

export type PageRequest = z.output<typeof pageQuery>;

const cursorSchema = z.tuple([z.iso.datetime().refine((time) => Date.parse(time) >= 0), idSchema]);

function readCursor(cursor: string) {
  const { data } = cursorSchema.safeParse(cursor.split('_'));
  if (!data) throw invalidRequest('cursor: expected the nextCursor of an earlier page');
  return data;
}

/**
 * Pages a list by time and id, newest first. With an index that ends in these two columns every page costs the same,
 * and rows that come or go meanwhile shift nothing.
 */
export function newestFirst(time: PgColumn, id: PgColumn, { cursor, limit }: PageRequest) {
  const after = cursor ? readCursor(cursor) : undefined;
  return {
    where: after && sql`(${time}, ${id}) < (${after[0]}::timestamptz, ${after[1]}::uuid)`,
    orderBy: [desc(time), desc(id)],
    /** One more than asked for, to learn whether a page follows. */
    limit: limit + 1,
    of<Item extends { id: string }>(rows: Item[], timeOf: (item: Item) => string) {
      const last = rows[limit - 1];
      return { items: rows.slice(0, limit), nextCursor: rows.length > limit ? `${timeOf(last)}_${last.id}` : null };
    },
  };
}
