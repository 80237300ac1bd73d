import { eq } from 'drizzle-orm';
import type { Rider } from '../auth/tables.ts';
import type { Db } from '../db/database.ts';
import { blocks, reports } from './tables.ts';

/** What the rider did. Who blocked or reported them, and the copies of others' words, are not theirs to have. */
export async function exportModeration(db: Db, { id }: Rider) {
  return {
    blocks: await db
      .select({ riderId: blocks.blockedId, createdAt: blocks.createdAt })
      .from(blocks)
      .where(eq(blocks.userId, id)),
    reports: await db
      .select({ kind: reports.kind, id: reports.contentId, reason: reports.reason, createdAt: reports.createdAt })
      .from(reports)
      .where(eq(reports.reporterId, id)),
  };
}
