import type { Period, ProgressQuery } from '@pumpfoil/core/api/progress';
import { DateTime, IANAZone } from 'luxon';
import { invalidRequest } from '../http/errors.ts';

/** How many periods one answer holds. It bounds the sessions that are read. */
const WINDOW: Record<Period, number> = { week: 12, month: 12, year: 5 };
/** No recording is older than GPS, and the last window's end must still have a year of four digits. */
const YEARS = { first: 1980, last: 9998 };

export interface CalendarPeriod {
  start: Date;
  /** The start of the next one. */
  end: Date;
  firstDay: string;
  lastDay: string;
}

const dayOf = (moment: DateTime) => moment.toFormat('yyyy-MM-dd');

export const localDayOf = (instant: Date, timeZone: string): string =>
  dayOf(DateTime.fromJSDate(instant, { zone: timeZone }));

/** The periods of one answer, oldest first, without a gap between them. */
export function periodsOf({ period, timeZone, cursor }: ProgressQuery): CalendarPeriod[] {
  if (!IANAZone.isValidZone(timeZone)) throw invalidRequest('timeZone must be an IANA name, such as Europe/Zurich.');
  const lastDay = DateTime.fromISO(cursor ?? localDayOf(new Date(), timeZone), { zone: 'utc' });
  if (lastDay.year < YEARS.first || lastDay.year > YEARS.last) {
    throw invalidRequest(`cursor must be a day of the years ${YEARS.first} to ${YEARS.last}.`);
  }
  // Days are counted in UTC, where all are equally long. Only then is each midnight moved to the rider's zone.
  const count = WINDOW[period];
  const days = Array.from({ length: count + 1 }, (_, i) => lastDay.startOf(period).plus({ [period]: i + 1 - count }));
  const midnights = days.map((day) => day.setZone(timeZone, { keepLocalTime: true }).toJSDate());
  return days.slice(1).map((next, i) => ({
    start: midnights[i],
    end: midnights[i + 1],
    firstDay: dayOf(days[i]),
    lastDay: dayOf(next.minus({ days: 1 })),
  }));
}
