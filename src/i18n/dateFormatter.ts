import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';
import { enGB } from 'date-fns/locale/en-GB';
import { enUS } from 'date-fns/locale/en-US';
import { fr } from 'date-fns/locale/fr';
import { parseISO } from 'date-fns/parseISO';
import type { TFunction } from 'i18next';

/** An RFC 3339 instant, or a `YYYY-MM-DD` calendar date, which is read in the local time zone. */
type DateInput = string | Date;

interface DateFormatterOptions {
  t: TFunction;
  language: string;
  /** The device's region, which decides between the two English conventions. */
  regionCode: string | null;
  now: Date;
}

export type DateFormatter = ReturnType<typeof createDateFormatter>;

export function createDateFormatter({ t, language, regionCode, now }: DateFormatterOptions) {
  const englishLocale = regionCode === 'US' ? enUS : enGB;
  const locale = language === 'fr' ? fr : englishLocale;
  const patterns =
    locale === enUS
      ? { short: 'MMM d', full: 'MMM d, yyyy', weekday: 'EEE,' }
      : { short: 'd MMM', full: 'd MMM yyyy', weekday: 'EEE' };

  const toDate = (input: DateInput) => (typeof input === 'string' ? parseISO(input) : input);
  const formatPattern = (input: DateInput, pattern: string) =>
    format(toDate(input), pattern, { locale });
  const getDayOffset = (input: DateInput) => differenceInCalendarDays(toDate(input), now);

  /** "14:21" */
  const formatTime = (input: DateInput) => formatPattern(input, 'p');

  /** "10 Jan 2027" */
  const formatFullDate = (input: DateInput) => formatPattern(input, patterns.full);

  /** "10 Jan", with the year when it is not the current one. */
  const formatDate = (input: DateInput) =>
    formatPattern(input, isSameYear(toDate(input), now) ? patterns.short : patterns.full);

  /** "Sun 10 Jan" */
  const formatWeekdayDate = (input: DateInput) =>
    `${formatPattern(input, patterns.weekday)} ${formatDate(input)}`;

  /** "Today", "Yesterday", "Tomorrow" or "10 Jan". */
  function formatDay(input: DateInput): string {
    const dayOffset = getDayOffset(input);
    if (dayOffset === 0) return t('common.dates.today');
    if (dayOffset === -1) return t('common.dates.yesterday');
    if (dayOffset === 1) return t('common.dates.tomorrow');
    return formatDate(input);
  }

  /** "Today, 14:21" or "10 Jan, 14:21". */
  const formatDayAndTime = (input: DateInput) =>
    t('common.dates.dayAndTime', { day: formatDay(input), time: formatTime(input) });

  /** "14:32" today and "10 Jan, 14:32" on another day, for "as of" timestamps. */
  const formatTimestamp = (input: DateInput) =>
    getDayOffset(input) === 0
      ? formatTime(input)
      : t('common.dates.dayAndTime', { day: formatDate(input), time: formatTime(input) });

  /** "just now", "14 min ago", "3 h ago", "yesterday" or "on 2 Jan", to end a sentence. */
  function formatAge(input: DateInput): string {
    const minuteCount = differenceInMinutes(now, toDate(input));
    if (minuteCount < 1) return t('common.dates.justNow');
    if (minuteCount < 60) return t('common.dates.minutesAgo', { count: minuteCount });
    const dayOffset = getDayOffset(input);
    if (dayOffset === 0) return t('common.dates.hoursAgo', { count: Math.floor(minuteCount / 60) });
    if (dayOffset === -1) return t('common.dates.ageYesterday');
    return t('common.dates.ageOnDate', { date: formatDate(input) });
  }

  return {
    now,
    /** A BCP 47 language tag. */
    localeCode: locale.code,
    formatTime,
    formatFullDate,
    formatDate,
    formatWeekdayDate,
    formatDay,
    formatDayAndTime,
    formatTimestamp,
    formatAge,
  };
}
