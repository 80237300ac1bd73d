import type { Units } from '@pumpfoil/core/api/user';
import { speedIn } from '@pumpfoil/core/units';
import { formatDate, formatNumber } from './intl.ts';
import { common } from './strings.ts';

/** A figure ready to show. The unit is apart, because it is set smaller. */
export interface Quantity {
  value: string;
  unit: string;
}

type Measured = number | null | undefined;

/** What was not measured stays null, and shows as "no data". */
function measure(toQuantity: (amount: number) => Quantity) {
  function format(amount: number): Quantity;
  function format(amount: Measured): Quantity | null;
  function format(amount: Measured) {
    return amount == null ? null : toQuantity(amount);
  }
  return format;
}

const quantity = (amount: number, digits: number, unit: string): Quantity => ({
  value: formatNumber(amount, digits),
  unit,
});

const sexagesimal = (amount: number) => `${Math.floor(amount / 60)}:${String(amount % 60).padStart(2, '0')}`;

/** `1:05`, and from an hour on `1:01:05`. */
function clock(seconds: number): string {
  const whole = Math.round(seconds);
  if (whole < 3600) return sexagesimal(whole);
  return `${Math.floor(whole / 3600)}:${sexagesimal(whole % 3600).padStart(5, '0')}`;
}

function duration(seconds: number): Quantity {
  const whole = Math.round(seconds);
  if (whole < 60) return quantity(whole, 0, 's');
  if (whole < 3600) return { value: sexagesimal(whole), unit: 'min' };
  return { value: sexagesimal(Math.round(whole / 60)), unit: 'h' };
}

function distance(metres: number): Quantity {
  if (Math.round(metres) < 1000) return quantity(metres, 0, 'm');
  return quantity(metres / 1000, metres < 100_000 ? 2 : 0, 'km');
}

const DAY = { weekday: 'short', day: 'numeric', month: 'short' } as const;

/** With its year, unless that is this one. */
function date(iso: string, timeZone?: string | null): string {
  const yearOf = (instant: Date) => formatDate(instant, { year: 'numeric' }, timeZone);
  const instant = new Date(iso);
  const year = yearOf(instant) === yearOf(new Date()) ? undefined : 'numeric';
  return formatDate(instant, { ...DAY, year }, timeZone);
}

const time = (iso: string, timeZone?: string | null) => formatDate(new Date(iso), { timeStyle: 'short' }, timeZone);

/** Turns SI values into what the rider reads, in their units and locale. */
export function createFormat(units: Units) {
  const speedUnit = units === 'kmh' ? 'km/h' : common('knots');
  return {
    units,
    speedUnit,
    speed: measure((speedMs) => quantity(speedIn(units, speedMs), 1, speedUnit)),
    distance: measure(distance),
    duration: measure(duration),
    cadence: measure((hz) => quantity(hz * 60, 0, '/min')),
    heartRate: measure((bpm) => quantity(bpm, 0, 'bpm')),
    power: measure((watts) => quantity(watts, 0, 'W')),
    percent: measure((share) => quantity(share * 100, 0, '%')),
    count: measure((count) => quantity(count, 0, '')),
    metres: measure((metres) => quantity(metres, 1, 'm')),
    seconds: measure((seconds) => quantity(seconds, 1, 's')),
    text: (shown: Quantity | null) => (shown ? `${shown.value} ${shown.unit}`.trim() : common('noData')),
    number: formatNumber,
    clock,
    date,
    time,
    day: (iso: string, timeZone?: string | null) => formatDate(new Date(iso), DAY, timeZone),
    month: (iso: string, timeZone?: string | null) =>
      formatDate(new Date(iso), { month: 'long', year: 'numeric' }, timeZone),
    dateTime: (iso: string, timeZone?: string | null) => `${date(iso, timeZone)}, ${time(iso, timeZone)}`,
  };
}

export type Format = ReturnType<typeof createFormat>;
