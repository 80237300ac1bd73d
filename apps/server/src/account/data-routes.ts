import { deleteMe, exportMe, receiveAppleNotification } from '@pumpfoil/core/api/account';
import { type Apple, requireApple } from '../auth/apple.ts';
import { createRateLimit } from '../http/rate-limit.ts';
import type { Route } from '../http/route.ts';
import type { Services } from '../services.ts';
import { actOnNotification } from './apple-notifications.ts';
import { eraseAccount } from './erase.ts';
import { exportAccount } from './export.ts';

const EXPORTS_PER_HOUR = 20;

/** The routes by which a rider's data leaves: as a copy, or for good. */
export function accountDataRoutes(route: Route, services: Services, apple: Apple | undefined): void {
  const exportLimit = createRateLimit(services.db, { name: 'export', max: EXPORTS_PER_HOUR, windowMs: 3_600_000 });

  route(exportMe, async ({ rider }) => {
    await exportLimit.spend(rider.id);
    return exportAccount(services, rider);
  });

  route(deleteMe, async ({ rider, request }) => {
    const erased = await eraseAccount(services, rider.id);
    if (!erased?.appleRefreshToken) return;
    // The account goes whatever Apple says. The rider can still end the link in their Apple Account.
    await apple
      ?.revoke(erased.appleRefreshToken)
      .catch((err: unknown) => request.log.warn({ err }, "Apple's token of a deleted account was not revoked"));
  });

  route(receiveAppleNotification, async ({ body }) => {
    await actOnNotification(services, requireApple(apple), body.payload);
    return { status: 'ok' as const };
  });
}
