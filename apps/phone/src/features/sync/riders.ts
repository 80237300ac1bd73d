import { z } from 'zod';

/** Who had the phone from when on, oldest first. */
export const ridersSchema = z.array(
  z.object({
    since: z.number(),
    /** Null for an account that has been deleted. */
    accountId: z.string().nullable(),
    /** When it was deleted: what the watch records from then on is the next rider's. */
    erasedAt: z.number().optional(),
  }),
);
export type Riders = z.infer<typeof ridersSchema>;

export function afterSignIn(riders: Riders, accountId: string, now: number): Riders {
  const last = riders.at(-1);
  if (last?.accountId === accountId) return riders;
  return [...riders, { accountId, since: last ? (last.erasedAt ?? now) : 0 }];
}

export const afterErasing = (riders: Riders, accountId: string, now: number): Riders =>
  riders.map((rider) => (rider.accountId === accountId ? { ...rider, accountId: null, erasedAt: now } : rider));

/** The account that a watch recording from this time belongs to. */
export const riderAt = (riders: Riders, time: number): string | null =>
  (riders.findLast((rider) => rider.since <= time) ?? riders[0]).accountId;
