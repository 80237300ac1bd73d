import { eq } from 'drizzle-orm';
import { z } from 'zod';
import type { Apple } from '../auth/apple.ts';
import { endAllSignIns } from '../auth/sign-ins.ts';
import { users } from '../auth/tables.ts';
import { invalidRequest } from '../http/errors.ts';
import type { Services } from '../services.ts';
import { eraseAccount } from './erase.ts';

/** Versions of Apple's documentation differ on the name. */
const ACCOUNT_DELETED = ['account-delete', 'account-deleted'];

const eventSchema = z.object({ type: z.string(), sub: z.string() });

/** `events` holds one event, as an object or as JSON text. */
function readEvent(events: unknown) {
  try {
    return eventSchema.parse(typeof events === 'string' ? JSON.parse(events) : events);
  } catch {
    throw invalidRequest('payload: expected an event with a type and a sub');
  }
}

/** An unknown rider or event is no error: Apple may repeat itself, and also tells of mail forwarding. */
export async function actOnNotification(
  services: Services<'db' | 'jobs'>,
  apple: Apple,
  payload: string,
): Promise<void> {
  const { type, sub } = readEvent((await apple.verify(payload)).events);
  const [rider] = await services.db.select({ id: users.id }).from(users).where(eq(users.appleSub, sub));
  if (!rider) return;
  if (type === 'consent-revoked') await endAllSignIns(services.db, rider.id);
  if (ACCOUNT_DELETED.includes(type)) await eraseAccount(services, rider.id);
}
