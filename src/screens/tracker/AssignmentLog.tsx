import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { TrackerAssignment } from '@/api/types';
import { Button, Section, Timeline, type TimelineEntry } from '@/components/ui';
import { useDateFormatter } from '@/i18n/DateFormatterProvider';
import { useItems } from '@/store';

const INITIAL_ENTRY_COUNT = 5;

export function AssignmentLog({ assignments }: { assignments: TrackerAssignment[] }) {
  const { t } = useTranslation();
  const { formatDate, formatTime } = useDateFormatter();
  const items = useItems();
  const [entryCount, setEntryCount] = useState(INITIAL_ENTRY_COUNT);

  function describePeriod({ from, to }: TrackerAssignment): string {
    const formatInstant = (instant: string) =>
      t('common.dates.dayAndTime', { day: formatDate(instant), time: formatTime(instant) });
    if (!to) return t('tracker.log.openPeriod', { start: formatInstant(from) });
    const endsOnSameDay = formatDate(from) === formatDate(to);
    return t('tracker.log.closedPeriod', {
      start: formatInstant(from),
      end: endsOnSameDay ? formatTime(to) : formatInstant(to),
    });
  }

  const entries = assignments.slice(0, entryCount).map((assignment): TimelineEntry => ({
    key: assignment.id,
    title: items.find(({ id }) => id === assignment.itemId)?.name ?? t('tracker.log.deletedItem'),
    date: describePeriod(assignment),
    state: assignment.to ? 'inactive' : 'current',
  }));

  return (
    <Section title={t('tracker.log.title')}>
      <Timeline entries={entries} />
      {assignments.length > entryCount && (
        <Button
          variant="ghost"
          shape="compact"
          label={t('common.showMore')}
          onPress={() => setEntryCount(entryCount * 4)}
        />
      )}
    </Section>
  );
}
