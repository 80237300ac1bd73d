import type { z } from 'zod';
import { formatNumber } from '../i18n/intl.ts';
import { t } from './strings.ts';

/** The form's own sentences, by the `params.code` of a custom issue. */
export type IssueMessages = Record<string, string>;

const limitText = (limit: number | bigint) => formatNumber(Number(limit), Number.isInteger(Number(limit)) ? 0 : 1);

/** What a schema found wrong with a field, as a sentence in the rider's language. Parse with `reportInput`. */
export function issueText(issue: z.core.$ZodIssue, messages: IssueMessages = {}): string {
  if (issue.code === 'custom') return messages[issue.params?.code] ?? t('invalid');
  if (issue.input == null || issue.input === '') return t('required');
  switch (issue.code) {
    case 'too_small':
      if (issue.origin === 'string') return t('tooShort', { limit: limitText(issue.minimum) });
      return t(issue.inclusive ? 'tooSmall' : 'notAbove', { limit: limitText(issue.minimum) });
    case 'too_big':
      return t(issue.origin === 'string' ? 'tooLong' : 'tooBig', { limit: limitText(issue.maximum) });
    case 'invalid_type':
      if (issue.expected === 'int') return t('notWhole');
      return t(issue.expected === 'number' ? 'notNumber' : 'invalid');
    default:
      return t('invalid');
  }
}
