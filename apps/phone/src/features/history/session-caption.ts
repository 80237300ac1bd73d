import type { SessionSummary } from '@pumpfoil/core/api/sessions';
import type { Format } from '../../i18n/format.ts';
import { t } from './strings.ts';

/** The line under a session's date: when it began, and where. */
export const sessionCaption = (format: Format, { startedAt, timeZone, spotName, simulated }: SessionSummary): string =>
  [format.time(startedAt, timeZone), simulated ? t('simulated') : spotName].filter(Boolean).join(' · ');
