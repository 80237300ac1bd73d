import type { Entry, Failure } from './queued-file.ts';

const MINUTE_MS = 60_000;
export const FIRST_DELAY_MS = MINUTE_MS;
export const LONGEST_DELAY_MS = 60 * MINUTE_MS;
const EARLY_DELAYS_MS = [FIRST_DELAY_MS, 5 * MINUTE_MS, 30 * MINUTE_MS];
const MAX_ATTEMPTS = 10;

/** What a failed attempt makes of an entry: 1, 5 and 30 minutes of waiting, then hours, and failure after the tenth. */
export function afterFailedAttempt({ attempts }: Entry, failure: Failure, now: number): Partial<Entry> {
  return {
    status: attempts + 1 >= MAX_ATTEMPTS ? 'failed' : 'recorded',
    attempts: attempts + 1,
    nextTryAt: now + (EARLY_DELAYS_MS[attempts] ?? LONGEST_DELAY_MS),
    failure,
  };
}
