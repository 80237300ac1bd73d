import { boolean, doublePrecision, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { users } from '../auth/tables.ts';
import { instant } from '../db/columns.ts';

export const spots = pgTable(
  'spots',
  {
    id: uuid().primaryKey().defaultRandom(),
    /** A spot outlives its creator's account. */
    creatorId: uuid().references(() => users.id, { onDelete: 'set null' }),
    name: text().notNull(),
    /** The name as `foldName` gives it. */
    foldedName: text().notNull(),
    lat: doublePrecision().notNull(),
    lon: doublePrecision().notNull(),
    createdAt: instant().notNull().defaultNow(),
    /** Deleted by its creator, and kept for the other riders who have sessions or messages there. */
    retired: boolean().notNull().default(false),
  },
  (table) => [
    index('spots_position').on(table.lat, table.lon),
    index('spots_name').on(table.foldedName, table.id),
    index('spots_creator').on(table.creatorId),
  ],
);
export type SpotRow = typeof spots.$inferSelect;
