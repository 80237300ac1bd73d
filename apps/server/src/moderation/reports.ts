import type { Content, Report, ReportReason } from '@pumpfoil/core/api/moderation';
import { eq } from 'drizzle-orm';
import { withRiderLock } from '../auth/riders.ts';
import type { Db } from '../db/database.ts';
import { invalidRequest, notFound } from '../http/errors.ts';
import { newestFirst, type PageRequest } from '../http/pages.ts';
import { readEvidence } from './evidence.ts';
import { holdRider } from './hold-rider.ts';
import { reports } from './tables.ts';

/** A repeat leaves the first report, and its copy of the content, as it is. */
export async function addReport(db: Db, reporterId: string, content: Content, reason: ReportReason): Promise<void> {
  const { authorId, text } = await readEvidence(db, reporterId, content);
  if (authorId === reporterId) throw invalidRequest(`id: this ${content.kind} is your own`);
  await withRiderLock(db, reporterId, async (tx) => {
    const authorName = authorId && (await holdRider(tx, authorId));
    await tx
      .insert(reports)
      .values({ reporterId, reason, kind: content.kind, contentId: content.id, authorId, authorName, text })
      .onConflictDoNothing();
  });
}

export async function readReports(db: Db, request: PageRequest) {
  const page = newestFirst(reports.createdAt, reports.id, request);
  const rows = await db
    .select()
    .from(reports)
    .where(page.where)
    .orderBy(...page.orderBy)
    .limit(page.limit);
  const items = rows.map(
    ({ kind, contentId, createdAt, ...report }): Report => ({
      ...report,
      content: { kind, id: contentId },
      createdAt: createdAt.toISOString(),
    }),
  );
  return page.of(items, (report) => report.createdAt);
}

export async function closeReport(db: Db, id: string): Promise<void> {
  const [report] = await db.delete(reports).where(eq(reports.id, id)).returning({ id: reports.id });
  if (!report) throw notFound('report');
}
