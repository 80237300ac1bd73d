import { ApiError } from '../../api/api-error.ts';
import { errorText } from '../../i18n/errors.ts';
import { t } from './strings.ts';

/** A refusal that the rider can act on says why. Any other failure, Apple's or ours, is the same to them. */
export function signInFailureText(failure: unknown): string {
  const refused = failure instanceof ApiError && failure.status >= 400 && failure.status < 500;
  return refused && failure.code !== 'apple_rejected' ? errorText(failure) : t('unavailable');
}
