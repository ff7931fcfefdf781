import { accept, reject, type Parsed } from './input/parsed';

const twoDigits = (value: number): string => String(value).padStart(2, '0');

/** The device's calendar date at an instant, as YYYY-MM-DD. */
export function calendarDateOf(instant: Date): string {
  return `${instant.getFullYear()}-${twoDigits(instant.getMonth() + 1)}-${twoDigits(instant.getDate())}`;
}

/** The device's wall-clock time at an instant, as HH:MM. */
export function clockTimeOf(instant: Date): string {
  return `${twoDigits(instant.getHours())}:${twoDigits(instant.getMinutes())}`;
}

/** The instant at which the device's calendar and clock show these values. */
export function instantAt(date: string, time: string): Date {
  const [year = 0, month = 1, day = 1] = date.split('-').map(Number);
  const [hours = 0, minutes = 0] = time.split(':').map(Number);
  return new Date(year, month - 1, day, hours, minutes);
}

/** Local midnight, `daysAhead` days after the day of `instant`. */
export function startOfDay(instant: Date, daysAhead = 0): Date {
  return new Date(instant.getFullYear(), instant.getMonth(), instant.getDate() + daysAhead);
}

export function parseCalendarDate(typed: string): Parsed<string> {
  const real = /^(?:19|20)\d\d-\d\d-\d\d$/.test(typed) && calendarDateOf(instantAt(typed, '12:00')) === typed;
  return real ? accept(typed) : reject('dateFormat');
}

export function parseClockTime(typed: string): Parsed<string> {
  return /^(?:[01]\d|2[0-3]):[0-5]\d$/.test(typed) ? accept(typed) : reject('timeFormat');
}

const DAY: Intl.DateTimeFormatOptions = { year: 'numeric', month: 'short', day: 'numeric' };
const TIME: Intl.DateTimeFormatOptions = { hour: 'numeric', minute: '2-digit' };

// Building a formatter costs far more than using one, and lists format a date per row.
const formatters = new Map<string, Intl.DateTimeFormat>();

function format(instant: Date, options: Intl.DateTimeFormatOptions): string {
  // A formatter with no zone keeps the one the device had, so the offset is part of its key.
  const key = JSON.stringify(options) + new Date().getTimezoneOffset();
  const formatter = formatters.get(key) ?? new Intl.DateTimeFormat('en-US', options);
  formatters.set(key, formatter);
  return formatter.format(instant).replace(/\u202f/g, ' ');
}

/** "Mar 10, 2026", in `timeZone` or else the device's. */
export function formatDay(instant: string, timeZone?: string): string {
  return format(new Date(instant), { ...DAY, timeZone });
}

/** "9:00 AM", in `timeZone` or else the device's. */
export function formatTime(instant: string, timeZone?: string): string {
  return format(new Date(instant), { ...TIME, timeZone });
}

export function formatDayAndTime(instant: string, timeZone?: string): string {
  return `${formatDay(instant, timeZone)}, ${formatTime(instant, timeZone)}`;
}

/** A YYYY-MM-DD date, which reads the same in every time zone. */
export function formatCalendarDate(date: string): string {
  return formatDay(`${date}T12:00:00Z`, 'UTC');
}

export function isTimeZone(name: string): boolean {
  try {
    new Intl.DateTimeFormat('en-US', { timeZone: name });
    return true;
  } catch {
    return false;
  }
}
