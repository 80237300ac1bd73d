import { idSchema } from '@pumpfoil/core/api/endpoint';
import { awardBadge, listFeedback, sendFeedback } from '@pumpfoil/core/api/feedback';
import { eq, or } from 'drizzle-orm';
import { withRiderLock } from '../auth/riders.ts';
import { users } from '../auth/tables.ts';
import { notFound } from '../http/errors.ts';
import { newestFirst } from '../http/pages.ts';
import { createRateLimit } from '../http/rate-limit.ts';
import type { Route } from '../http/route.ts';
import type { Services } from '../services.ts';
import { publicRiderColumns } from '../sharing/read.ts';
import { feedback } from './tables.ts';

const FEEDBACK_PER_HOUR = 10;

const toFeedback = (row: typeof feedback.$inferSelect) => ({ ...row, createdAt: row.createdAt.toISOString() });

export function feedbackRoutes(route: Route, { db }: Services<'db'>): void {
  const limit = createRateLimit(db, { name: 'feedback', max: FEEDBACK_PER_HOUR, windowMs: 3_600_000 });

  route(sendFeedback, async ({ rider, body }) => {
    await limit.spend(rider.id);
    return withRiderLock(db, rider.id, async (tx) => {
      const [row] = await tx.insert(feedback).values({ userId: rider.id, text: body.text }).returning();
      return toFeedback(row);
    });
  });

  route(listFeedback, async ({ query }) => {
    const page = newestFirst(feedback.createdAt, feedback.id, query);
    const rows = await db
      .select({ row: feedback, rider: publicRiderColumns })
      .from(feedback)
      .innerJoin(users, eq(users.id, feedback.userId))
      .where(page.where)
      .orderBy(...page.orderBy)
      .limit(page.limit);
    const items = rows.map(({ row, rider }) => ({ ...toFeedback(row), rider }));
    return page.of(items, (item) => item.createdAt);
  });

  route(awardBadge, async ({ body }) => {
    const { data: id } = idSchema.safeParse(body.rider);
    const [rider] = await db
      .update(users)
      .set({ badgeLevel: body.level })
      .where(or(eq(users.handle, body.rider), id ? eq(users.id, id) : undefined))
      .returning(publicRiderColumns);
    if (!rider) throw notFound('rider');
    return rider;
  });
}
