import { type SQL, sql } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { users } from '../auth/tables.ts';
import { blocks } from './tables.ts';

const bannedRiders = sql`(select ${users.id} from ${users} where ${users.bannedAt} is not null)`;

/** A block works both ways: a shared track tells where and when someone rides. */
const blockedWith = (riderId: string | PgColumn) => sql`(
  select ${blocks.blockedId} from ${blocks} where ${blocks.userId} = ${riderId}
  union all select ${blocks.userId} from ${blocks} where ${blocks.blockedId} = ${riderId})`;

/** The condition for content whose author is not banned. Content without an author meets it. */
export const notBanned = (author: PgColumn): SQL => sql`(${author} is null or ${author} not in ${bannedRiders})`;

/** The condition for content whose author is neither banned nor parted from the viewer by a block. */
export const visibleTo = (viewerId: string, author: PgColumn): SQL =>
  sql`(${notBanned(author)} and (${author} is null or ${author} not in ${blockedWith(viewerId)}))`;

/** A column of the riders who must not be sent what this author posts. */
export const ridersBlockedWith = (author: PgColumn) => sql<string[]>`array${blockedWith(author)}`;
