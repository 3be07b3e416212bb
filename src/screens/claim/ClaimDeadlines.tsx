import Bell from 'lucide-react-native/icons/bell';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Item } from '@/api/types';
import { NotificationPermissionNotice } from '@/components/shared/NotificationPermissionNotice';
import { Notice, Section, Text, Timeline, type TimelineEntry } from '@/components/ui';
import { useNotificationPermission } from '@/hooks/useNotificationPermission';
import { useDateFormatter } from '@/i18n/DateFormatterProvider';
import { spacing } from '@/theme';
import { toCalendarDate } from '@/utils/calendarDate';

import { buildClaimReminders } from './claimReminders';
import { getClaimTimeline, type ClaimStep } from './claimTimeline';

/** Without a claim the steps have no dates, since the owner has not confirmed `arrivalDate`. */
export function ClaimDeadlines({ item, arrivalDate }: { item: Item; arrivalDate: string }) {
  const { t } = useTranslation();
  const { now, formatDate } = useDateFormatter();
  const today = toCalendarDate(now);
  const steps = item.claim
    ? getClaimTimeline(item.claim, today)
    : getClaimTimeline(
        { arrivalDate, fileReference: null, reportedOn: null, returnedOn: null },
        arrivalDate,
      );

  const toEntry = ({ kind, date, state }: ClaimStep): TimelineEntry => ({
    key: kind,
    title: t(`claim.steps.${kind}.title`),
    description: t(state === 'expired' ? 'claim.deadlines.expired' : `claim.steps.${kind}.advice`),
    date: item.claim && date ? formatDate(date) : undefined,
    state: state === 'done' || state === 'current' ? state : 'inactive',
  });

  return (
    <Section title={t('claim.deadlines.title')} note={t('claim.deadlines.source')}>
      <Timeline entries={steps.map(toEntry)} />
      {item.claim ? (
        <ReminderNotice item={item} />
      ) : (
        <Notice icon={Bell} message={t('claim.deadlines.noClaim')} />
      )}
      <Text variant="small" color="mutedText" style={styles.guidance}>
        {t('claim.deadlines.guidance')}
      </Text>
    </Section>
  );
}

function ReminderNotice({ item }: { item: Item }) {
  const { t } = useTranslation();
  const { now, formatDayAndTime } = useDateFormatter();
  const { permission, requestPermission } = useNotificationPermission();
  const times = buildClaimReminders(t, item, now).map(({ at }) => at.getTime());
  if (permission === null || times.length === 0) return null;

  if (permission === 'granted') {
    const dayAndTime = formatDayAndTime(new Date(Math.min(...times)));
    return <Notice icon={Bell} message={t('claim.reminders.next', { dayAndTime })} />;
  }
  return (
    <NotificationPermissionNotice
      title={t('claim.reminders.offTitle')}
      message={t('claim.reminders.offMessage')}
      permission={permission}
      requestPermission={requestPermission}
    />
  );
}

const styles = StyleSheet.create({
  guidance: { paddingHorizontal: spacing.xs },
});
