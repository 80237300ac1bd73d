import { z } from 'zod';
import { t } from './errors/strings.ts';

const CODE_BY_STATUS: Record<number, string> = {
  400: 'invalid_request',
  401: 'unauthorized',
  403: 'forbidden',
  404: 'not_found',
  413: 'file_too_large',
  429: 'rate_limited',
};

/** What `ApiError`, `FileError` and a stored failure have in common. */
const codedSchema = z.object({ code: z.string(), status: z.number().catch(0) });

/** Any error as a sentence in the rider's language: by its code, else by its HTTP status. */
export function errorText(error: unknown): string {
  if (error instanceof Error && error.name === 'QuotaExceededError') return t('storage_full');
  const { code, status } = codedSchema.safeParse(error).data ?? { code: 'unknown', status: 0 };
  if (t.has(code)) return t(code);
  const general = status >= 500 ? 'server_fault' : CODE_BY_STATUS[status];
  return t(t.has(general) ? general : 'unknown');
}
