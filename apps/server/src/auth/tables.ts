import { isNotNull } from 'drizzle-orm';
import { doublePrecision, index, pgTable, smallint, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../db/columns.ts';

export const users = pgTable(
  'users',
  {
    id: uuid().primaryKey().defaultRandom(),
    appleSub: text().unique(),
    /** Kept only to revoke it when the account is deleted. */
    appleRefreshToken: text(),
    /** The fixed name that staff make sign-in links for. Riders cannot change it. */
    handle: text().unique(),
    displayName: text().notNull(),
    units: text({ enum: ['kmh', 'kn'] })
      .notNull()
      .default('kmh'),
    riderWeightKg: doublePrecision(),
    badgeLevel: smallint().notNull().default(0),
    rulesAcceptedAt: instant(),
    /** While set, the community is closed to the rider and their content is hidden. */
    bannedAt: instant(),
    createdAt: instant().notNull().defaultNow(),
  },
  (table) => [index('users_banned').on(table.id).where(isNotNull(table.bannedAt))],
);
export type Rider = typeof users.$inferSelect;

/** The column of a row that belongs to a rider and goes with the account. */
export const ownerColumn = () =>
  uuid()
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' });

/** One row per signed-in device. A token and all its renewals hold only while their row exists. */
export const signIns = pgTable(
  'sign_ins',
  { id: uuid().primaryKey().defaultRandom(), userId: ownerColumn(), expiresAt: instant().notNull() },
  (table) => [index('sign_ins_user').on(table.userId)],
);

export const signInLinks = pgTable('sign_in_links', {
  codeHash: text().primaryKey(),
  userId: ownerColumn(),
  expiresAt: instant().notNull(),
});

/** The nonces of Apple's identity tokens that have signed someone in, so that none does so twice. */
export const usedNonces = pgTable('used_nonces', { nonce: text().primaryKey(), expiresAt: instant().notNull() });
