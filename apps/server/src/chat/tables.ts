import { boolean, index, integer, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { users } from '../auth/tables.ts';
import { instant } from '../db/columns.ts';
import { spots } from '../spots/tables.ts';

/**
 * Counts a room's changes. A writer holds the row until it commits, so changes become visible in the order of their
 * numbers. A sequence or a clock would let a reader see 8 before 7 has committed, and never look back.
 */
export const chatRooms = pgTable('chat_rooms', {
  spotId: uuid()
    .primaryKey()
    .references(() => spots.id, { onDelete: 'cascade' }),
  revision: integer().notNull(),
});

export const messages = pgTable(
  'messages',
  {
    id: uuid().primaryKey().defaultRandom(),
    spotId: uuid()
      .notNull()
      .references(() => chatRooms.spotId, { onDelete: 'cascade' }),
    userId: uuid().references(() => users.id, { onDelete: 'set null' }),
    text: text().notNull(),
    sentAt: instant().notNull(),
    position: integer().notNull(),
    revision: integer().notNull(),
    /** The row stays, without its text, so that a phone that was away learns of the deletion. */
    removed: boolean().notNull().default(false),
  },
  (table) => [
    uniqueIndex('messages_position').on(table.spotId, table.position),
    uniqueIndex('messages_revision').on(table.spotId, table.revision),
    index('messages_user').on(table.userId),
  ],
);
