import type { z } from 'zod';
import { invalidRequest } from './errors.ts';

/** For a rule that depends on the server's settings, and so cannot be part of an endpoint's own schema. */
export function requireValid(schema: z.ZodType, input: unknown): void {
  const [issue] = schema.safeParse(input).error?.issues ?? [];
  if (issue) throw invalidRequest(`${issue.path.join('.')}: ${issue.message}`);
}
