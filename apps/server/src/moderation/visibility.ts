import { eq, isNotNull, type SQL, sql } from 'drizzle-orm';
import { type PgColumn, QueryBuilder, unionAll } from 'drizzle-orm/pg-core';
import { users } from '../auth/tables.ts';
import { blocks } from './tables.ts';

const query = new QueryBuilder({ casing: 'snake_case' });

const bannedRiders = query.select({ id: users.id }).from(users).where(isNotNull(users.bannedAt));

/** A block works both ways: a shared track tells where and when someone rides. */
const blockedWith = (riderId: string | PgColumn) =>
  unionAll(
    query.select({ id: blocks.blockedId }).from(blocks).where(eq(blocks.userId, riderId)),
    query.select({ id: blocks.userId }).from(blocks).where(eq(blocks.blockedId, riderId)),
  );

/** The condition for content whose author is not banned. Content without an author meets it. */
export const notBanned = (author: PgColumn): SQL => sql`(${author} is null or ${author} not in ${bannedRiders})`;

/** The condition for content whose author is neither banned nor parted from the viewer by a block. */
export const visibleTo = (viewerId: string, author: PgColumn): SQL =>
  sql`(${notBanned(author)} and (${author} is null or ${author} not in ${blockedWith(viewerId)}))`;

/** A column of the riders who must not be sent what this author posts. */
export const ridersBlockedWith = (author: PgColumn) => sql<string[]>`array(${blockedWith(author)})`;
