import { and, eq } from 'drizzle-orm';
import { withRiderLock } from '../auth/riders.ts';
import { users } from '../auth/tables.ts';
import type { Db } from '../db/database.ts';
import { invalidRequest } from '../http/errors.ts';
import { newestFirst, type PageRequest } from '../http/pages.ts';
import { publicRiderColumns } from '../sharing/read.ts';
import { holdRider } from './hold-rider.ts';
import { blocks } from './tables.ts';

export async function addBlock(db: Db, userId: string, blockedId: string): Promise<void> {
  if (blockedId === userId) throw invalidRequest('id: you cannot block yourself');
  await withRiderLock(db, userId, async (tx) => {
    await holdRider(tx, blockedId);
    await tx.insert(blocks).values({ userId, blockedId }).onConflictDoNothing();
  });
}

export async function removeBlock(db: Db, userId: string, blockedId: string): Promise<void> {
  await db.delete(blocks).where(and(eq(blocks.userId, userId), eq(blocks.blockedId, blockedId)));
}

export async function readBlocks(db: Db, userId: string, request: PageRequest) {
  const page = newestFirst(blocks.createdAt, blocks.blockedId, request);
  const rows = await db
    .select({ ...publicRiderColumns, blockedAt: blocks.createdAt })
    .from(blocks)
    .innerJoin(users, eq(users.id, blocks.blockedId))
    .where(and(eq(blocks.userId, userId), page.where))
    .orderBy(...page.orderBy)
    .limit(page.limit);
  const items = rows.map((row) => ({ ...row, blockedAt: row.blockedAt.toISOString() }));
  return page.of(items, (rider) => rider.blockedAt);
}
