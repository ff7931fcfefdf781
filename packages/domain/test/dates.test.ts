import { afterEach, describe, expect, it, vi } from 'vitest';
import {
  calendarDateOf,
  clockTimeOf,
  formatCalendarDate,
  formatDayAndTime,
  instantAt,
  parseCalendarDate,
  parseClockTime,
  startOfDay,
} from '../src';
import { itAccepts, itRejects } from './support';

const HOUR = 3_600_000;
const TEN_TO_MIDNIGHT = '2026-01-01T07:50:00.000Z';

afterEach(() => vi.unstubAllEnvs());

describe('on a device in Los Angeles', () => {
  it('23:50 keeps its date although UTC has moved on', () => {
    const instant = new Date(TEN_TO_MIDNIGHT);
    expect([calendarDateOf(instant), clockTimeOf(instant)]).toEqual(['2025-12-31', '23:50']);
    expect(instantAt('2025-12-31', '23:50')).toEqual(instant);
  });

  it.each([
    ['2026-03-08', 23],
    ['2026-11-01', 25],
  ])('%s lasts %i hours from midnight to midnight', (date, hours) => {
    const noon = instantAt(date, '12:00');
    expect((startOfDay(noon, 1).getTime() - startOfDay(noon).getTime()) / HOUR).toBe(hours);
  });

  it('a time that daylight saving skips moves an hour on', () => {
    expect(clockTimeOf(instantAt('2026-03-08', '02:30'))).toBe('03:30');
  });
});

describe('a printed date', () => {
  it('follows the device when it changes time zone', () => {
    expect(formatDayAndTime(TEN_TO_MIDNIGHT)).toBe('Dec 31, 2025, 11:50 PM');
    vi.stubEnv('TZ', 'America/New_York');
    expect(formatDayAndTime(TEN_TO_MIDNIGHT)).toBe('Jan 1, 2026, 2:50 AM');
  });

  it('uses the zone that it is given over that of the machine', () => {
    expect(formatDayAndTime(TEN_TO_MIDNIGHT, 'Pacific/Honolulu')).toBe('Dec 31, 2025, 9:50 PM');
  });

  it.each(['Pacific/Kiritimati', 'Pacific/Pago_Pago'])('keeps a calendar date in %s', (zone) => {
    vi.stubEnv('TZ', zone);
    expect(formatCalendarDate('2025-12-31')).toBe('Dec 31, 2025');
  });
});

describe('a typed date or time', () => {
  itAccepts(parseCalendarDate, [['2028-02-29', '2028-02-29']]);
  itRejects(parseCalendarDate, { dateFormat: ['', '2026-02-29', '2026-13-01', '0026-03-10', '3/10/2026'] });
  itAccepts(parseClockTime, [['23:59', '23:59']]);
  itRejects(parseClockTime, { timeFormat: ['', '24:00', '09:60'] });
});
