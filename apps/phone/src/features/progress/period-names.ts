import type { Period, PeriodTotals } from '@pumpfoil/core/api/progress';
import { formatDate } from '../../i18n/intl.ts';

type Days = Pick<PeriodTotals, 'firstDay' | 'lastDay'>;

/** A day without a time parses as midnight in UTC, so it is written there too. */
const write = (day: string, options: Intl.DateTimeFormatOptions) => formatDate(new Date(day), options, 'UTC');

/** A narrow screen may break the line between two days, but not within one. */
const dayName = (day: string) => write(day, { day: 'numeric', month: 'short' }).replaceAll(' ', '\u00A0');

/** One week, month or year. */
export function periodName(period: Period, days: Days): string {
  if (period === 'week') return `${dayName(days.firstDay)} – ${dayName(days.lastDay)}`;
  return write(days.firstDay, { year: 'numeric', month: period === 'month' ? 'long' : undefined });
}

/** All periods of a chart. */
export function rangeName(period: Period, periods: Days[]): string {
  const options = { year: 'numeric', month: period === 'year' ? undefined : 'short' } as const;
  return `${write(periods[0].firstDay, options)} – ${write(periods[periods.length - 1].lastDay, options)}`;
}

/** What fits under a bar. Of weeks, only the first of each month is named. */
export function tickName(period: Period, { firstDay }: Days): string {
  if (period === 'year') return write(firstDay, { year: 'numeric' });
  if (period === 'month') return write(firstDay, { month: 'narrow' });
  return new Date(firstDay).getUTCDate() <= 7 ? write(firstDay, { month: 'short' }) : '';
}
