import { CONTENT_KINDS, REPORT_REASONS } from '@pumpfoil/core/api/moderation';
import { index, pgTable, primaryKey, text, unique, uuid } from 'drizzle-orm/pg-core';
import { ownerColumn, users } from '../auth/tables.ts';
import { instant } from '../db/columns.ts';

export const blocks = pgTable(
  'blocks',
  { userId: ownerColumn(), blockedId: ownerColumn(), createdAt: instant().notNull().defaultNow() },
  (table) => [primaryKey({ columns: [table.userId, table.blockedId] }), index('blocks_blocked').on(table.blockedId)],
);

/** Open reports. Each holds a copy of what was reported, and so goes with the account of its reporter or its author. */
export const reports = pgTable(
  'reports',
  {
    id: uuid().primaryKey().defaultRandom(),
    reporterId: ownerColumn(),
    reason: text({ enum: REPORT_REASONS }).notNull(),
    kind: text({ enum: CONTENT_KINDS }).notNull(),
    contentId: uuid().notNull(),
    authorId: uuid().references(() => users.id, { onDelete: 'cascade' }),
    authorName: text(),
    text: text().notNull(),
    createdAt: instant().notNull().defaultNow(),
  },
  (table) => [
    unique('reports_once').on(table.contentId, table.kind, table.reporterId),
    index('reports_order').on(table.createdAt, table.id),
    index('reports_reporter').on(table.reporterId),
    index('reports_author').on(table.authorId),
  ],
);

/** Sessions and foils that staff took out of the community. Their riders keep them, and cannot share them again. */
export const removals = pgTable('removals', { userId: ownerColumn(), contentId: uuid().notNull() }, (table) => [
  primaryKey({ columns: [table.userId, table.contentId] }),
]);
