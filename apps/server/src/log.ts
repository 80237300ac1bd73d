import { DrizzleQueryError } from 'drizzle-orm';
import { type Logger, pino } from 'pino';
import type { Settings } from './settings.ts';

/** Only the stacks. A failed query quotes its parameters, and other errors carry rows: tokens and positions. */
function describeError(error: unknown): string {
  if (error instanceof DrizzleQueryError) return `${describeError(error.cause)}\nin query: ${error.query}`;
  if (!(error instanceof Error)) return String(error);
  return error.cause ? `${error.stack}\ncaused by: ${describeError(error.cause)}` : `${error.stack}`;
}

/** JSON lines on stderr. Log errors as `log.error({ err }, 'what failed')`. */
export const createLog = (level: Settings['logLevel']): Logger =>
  pino({ level, serializers: { err: describeError } }, process.stderr);
