import { parseISO } from 'date-fns/parseISO';
import { subDays } from 'date-fns/subDays';

import type { Scan } from '@/api/types';
import { toCalendarDate } from '@/utils/calendarDate';

/** Local midnight `dayCount` days before `today`, so the period holds at least that many days. */
export function getPeriodStart(today: string, dayCount: number): string {
  return subDays(parseISO(today), dayCount).toISOString();
}

export interface ScanDay {
  /** The local `YYYY-MM-DD` date. */
  key: string;
  data: Scan[];
}

/** Splits `scans`, which are sorted by time, into the sections of a `SectionList`. */
export function groupScansByDay(scans: Scan[]): ScanDay[] {
  const days: ScanDay[] = [];
  for (const scan of scans) {
    const key = toCalendarDate(new Date(scan.at));
    const lastDay = days.at(-1);
    if (lastDay?.key === key) lastDay.data.push(scan);
    else days.push({ key, data: [scan] });
  }
  return days;
}
