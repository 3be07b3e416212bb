import { lightFormat } from 'date-fns/lightFormat';

import { DATE_WITHOUT_CLOCK_CHANGE, toCalendarDate } from '@/utils/calendarDate';

import type { DateTimePickerProps } from './dateTimePicker';

/** `Date` reads a date with a time as local time, but a date alone as UTC. */
const toLocalDate = (date: string, time: string) => new Date(`${date}T${time}`);

function clampDate(date: string, minimumDate = date, maximumDate?: string): string {
  if (date < minimumDate) return minimumDate;
  return maximumDate && date > maximumDate ? maximumDate : date;
}

export function toPickerOptions({ mode, value, minimumDate, maximumDate }: DateTimePickerProps) {
  if (mode === 'time') return { mode, value: toLocalDate(DATE_WITHOUT_CLOCK_CHANGE, value) };
  return {
    mode,
    // iOS shows an out-of-range date as the nearest limit, but reports no change.
    value: toLocalDate(clampDate(value, minimumDate, maximumDate), '12:00'),
    minimumDate: minimumDate ? toLocalDate(minimumDate, '00:00') : undefined,
    maximumDate: maximumDate ? toLocalDate(maximumDate, '23:59') : undefined,
  };
}

export function formatPickerValue(date: Date, mode: DateTimePickerProps['mode']): string {
  return mode === 'date' ? toCalendarDate(date) : lightFormat(date, 'HH:mm');
}
