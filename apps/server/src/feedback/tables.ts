import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { ownerColumn } from '../auth/tables.ts';
import { instant } from '../db/columns.ts';

export const feedback = pgTable(
  'feedback',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: ownerColumn(),
    text: text().notNull(),
    createdAt: instant().notNull().defaultNow(),
  },
  (table) => [
    index('feedback_newest').on(table.createdAt, table.id),
    index('feedback_user').on(table.userId, table.createdAt, table.id),
  ],
);
