import {
  acceptRules,
  banRider,
  blockRider,
  dismissReport,
  getRules,
  listBans,
  listBlocked,
  listReports,
  removeContent,
  reportContent,
  unbanRider,
  unblockRider,
} from '@pumpfoil/core/api/moderation';
import { eq } from 'drizzle-orm';
import { users } from '../auth/tables.ts';
import { createRateLimit } from '../http/rate-limit.ts';
import type { Route } from '../http/route.ts';
import type { Services } from '../services.ts';
import { ban, readBans, unban } from './bans.ts';
import { addBlock, readBlocks, removeBlock } from './blocks.ts';
import { addReport, closeReport, readReports } from './reports.ts';
import { takeDown } from './take-down.ts';

/** Enough for a flood of spam in one room, and too few to bury the staff. */
const REPORTS_PER_HOUR = 30;

export function moderationRoutes(route: Route, { db, log }: Services<'db' | 'log'>): void {
  const reportLimit = createRateLimit(db, { name: 'report', max: REPORTS_PER_HOUR, windowMs: 3_600_000 });

  route(getRules, async ({ rider }) => ({ acceptedAt: rider.rulesAcceptedAt?.toISOString() ?? null }));

  route(acceptRules, async ({ rider }) => {
    const rulesAcceptedAt = rider.rulesAcceptedAt ?? new Date();
    await db.update(users).set({ rulesAcceptedAt }).where(eq(users.id, rider.id));
    return { acceptedAt: rulesAcceptedAt.toISOString() };
  });

  route(listBlocked, ({ rider, query }) => readBlocks(db, rider.id, query));
  route(blockRider, ({ rider, params }) => addBlock(db, rider.id, params.id));
  route(unblockRider, ({ rider, params }) => removeBlock(db, rider.id, params.id));

  route(reportContent, async ({ rider, body: { reason, ...content } }) => {
    await reportLimit.spend(rider.id);
    await addReport(db, rider.id, content, reason);
    // Staff have a day to answer, so an operator may want an alert on this line.
    log.warn({ kind: content.kind, reason }, 'content reported');
  });

  route(listReports, ({ query }) => readReports(db, query));
  route(dismissReport, ({ params }) => closeReport(db, params.id));
  route(removeContent, ({ params }) => takeDown(db, params));

  route(listBans, async () => ({ items: await readBans(db) }));
  route(banRider, ({ params }) => ban(db, params.id));
  route(unbanRider, ({ params }) => unban(db, params.id));
}
