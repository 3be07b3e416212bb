import { parseISO } from 'date-fns/parseISO';
import type { TFunction } from 'i18next';

import type { Item } from '@/api/types';
import type { Reminder } from '@/services/reminders/reminderScheduler';
import { addCalendarDays, toCalendarDate } from '@/utils/calendarDate';

import { getClaimTimeline, type ClaimStep } from './claimTimeline';

const REMINDER_TIME = '09:00';

/** The days before each deadline on which to remind. 0 is the last day itself. */
const ADVANCE_DAY_COUNTS = { damageComplaint: [2, 0], delayComplaint: [5, 0], courtAction: [30] };

interface StepReminder {
  kind: ClaimStep['kind'];
  date: string;
  body: string;
}

/** The reminders of `item`'s claim that fall after `now`, at a morning hour in local time. */
export function buildClaimReminders(t: TFunction, item: Item, now: Date): Reminder[] {
  const { claim } = item;
  if (!claim) return [];
  return getClaimTimeline(claim, toCalendarDate(now))
    .flatMap((step) => getStepReminders(t, step, claim.arrivalDate))
    .map(({ kind, date, body }) => ({
      id: `claim-${item.id}-${kind}-${date}`,
      itemId: item.id,
      title: t('claim.reminders.title', { name: item.name }),
      body,
      at: parseISO(`${date}T${REMINDER_TIME}`),
    }))
    .filter(({ at }) => at > now);
}

function getStepReminders(
  t: TFunction,
  { kind, date }: ClaimStep,
  arrivalDate: string,
): StepReminder[] {
  if (kind === 'report') {
    return [{ kind, date: addCalendarDays(arrivalDate, 1), body: t('claim.reminders.report') }];
  }
  if (!date) return [];
  switch (kind) {
    case 'awaitLoss':
    case 'lost':
      return [{ kind, date, body: t('claim.reminders.lost') }];
    case 'damageComplaint':
    case 'delayComplaint':
    case 'courtAction':
      return ADVANCE_DAY_COUNTS[kind].map((dayCount) => ({
        kind,
        date: addCalendarDays(date, -dayCount),
        body: t(`claim.reminders.${kind}`, {
          timeLeft: dayCount
            ? t('claim.reminders.daysLeft', { count: dayCount })
            : t('claim.reminders.lastDay'),
        }),
      }));
    default:
      return [];
  }
}
