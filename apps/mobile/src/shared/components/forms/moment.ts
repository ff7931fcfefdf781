import { calendarDateOf, clockTimeOf, formatCalendarDate, formatTime, instantAt } from '@termite/domain';
import type { IconName } from '../Icon';

export interface MomentProps {
  mode: 'date' | 'time';
  label: string;
  /** YYYY-MM-DD or HH:MM. */
  value: string;
  onChange(value: string): void;
}

interface Mode {
  icon: IconName;
  toDate(value: string): Date;
  fromDate(date: Date): string;
  show(value: string): string;
}

// Midday, and a day with no clock change, so that neither conversion can slip.
const atTime = (time: string): Date => instantAt('2026-01-15', time);

/** How a field's text becomes the Date that the system pickers use, and back. */
export const MODES: Record<MomentProps['mode'], Mode> = {
  date: {
    icon: 'calendar',
    toDate: (date) => instantAt(date, '12:00'),
    fromDate: calendarDateOf,
    show: formatCalendarDate,
  },
  time: {
    icon: 'clock-outline',
    toDate: atTime,
    fromDate: clockTimeOf,
    show: (time) => formatTime(atTime(time).toISOString()),
  },
};
