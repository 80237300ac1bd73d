import { customType, timestamp } from 'drizzle-orm/pg-core';

export const bytea = customType<{ data: Uint8Array }>({ dataType: () => 'bytea' });

/** A moment at the precision of `Date`, so that a value read from a row compares equal to that row. */
export const instant = () => timestamp({ withTimezone: true, precision: 3 });
