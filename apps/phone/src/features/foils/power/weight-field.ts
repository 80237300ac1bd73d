import { formatNumber } from '../../../i18n/intl.ts';
import { t } from './strings.ts';

export const weightText = (weightKg: number | null): string =>
  weightKg === null ? '' : formatNumber(weightKg, Number.isInteger(weightKg) ? 0 : 1);

/** For a `TextField`. */
export const weightField = () =>
  ({ label: t('weight'), hint: t('weightHint'), unit: 'kg', inputMode: 'decimal' }) as const;
