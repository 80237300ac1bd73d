import { boolean, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { users } from '../auth/tables.ts';
import { instant } from '../db/columns.ts';

export const foils = pgTable(
  'foils',
  {
    id: uuid().primaryKey().defaultRandom(),
    /** A foil goes with its owner's account, unless `releaseSharedFoils` has left it to the catalogue. */
    ownerId: uuid().references(() => users.id, { onDelete: 'cascade' }),
    name: text().notNull(),
    wingAreaCm2: integer().notNull(),
    spanMm: integer().notNull(),
    mastCm: integer().notNull(),
    shared: boolean().notNull().default(false),
    /** A maker's wing or a shared foil. The foil is a copy, and stays as it is when that one changes or goes. */
    catalogueId: text(),
    createdAt: instant().notNull().defaultNow(),
  },
  (table) => [index('foils_owner').on(table.ownerId), index('foils_shared').on(table.shared, table.name)],
);
export type FoilRow = typeof foils.$inferSelect;
