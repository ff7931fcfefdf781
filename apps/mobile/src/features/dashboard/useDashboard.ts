import { useRecords } from '@shared/hooks/useRecords';
import { onForeground } from '@shared/platform/network';
import { loadDashboard, type DashboardRow, type Group } from '@shared/services/dashboard';
import { calendarDateOf } from '@termite/domain';
import { useEffect, useMemo, useState } from 'react';

const FIRST_ROWS: Record<Group, number> = { today: 12, upcoming: 6, inProgress: 6, submitted: 6 };
const MORE_ROWS = 30;
const CLOCK_CHECK_MS = 10_000;

export type DashboardItem =
  | { id: string; kind: 'heading' | 'more'; group: Group }
  | { id: string; kind: 'inspection'; row: DashboardRow };

/** The device's date and hour. It checks often, since the clock or the time zone can jump. */
function useClock(): { today: string; hour: number } {
  const read = (): string => `${calendarDateOf(new Date())} ${new Date().getHours()}`;
  const [reading, setReading] = useState(read);
  useEffect(() => {
    const check = (): void => setReading(read());
    const timer = setInterval(check, CLOCK_CHECK_MS);
    const stopListening = onForeground(check);
    return () => {
      clearInterval(timer);
      stopListening();
    };
  }, []);
  const [today = '', hour] = reading.split(' ');
  return { today, hour: Number(hour) };
}

interface Dashboard extends ReturnType<typeof useClock> {
  items: DashboardItem[] | undefined;
  showMore(group: Group): void;
}

export function useDashboard(query: string): Dashboard {
  const clock = useClock();
  const [shown, setShown] = useState(FIRST_ROWS);
  // The date is in the query's name, so that the groups roll over at midnight.
  const groups = useRecords(`dashboard ${clock.today}`, loadDashboard, query, shown);
  const items = useMemo(
    () =>
      groups?.flatMap(({ group, rows, hasMore }): DashboardItem[] => [
        { id: group, kind: 'heading', group },
        ...rows.map((row) => ({ id: row.id, kind: 'inspection' as const, row })),
        ...(hasMore ? [{ id: `more ${group}`, kind: 'more' as const, group }] : []),
      ]),
    [groups],
  );
  return { ...clock, items, showMore: (group) => setShown({ ...shown, [group]: shown[group] + MORE_ROWS }) };
}
