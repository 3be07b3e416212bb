import PenLine from 'lucide-react-native/icons/pen-line';
import { useTranslation } from 'react-i18next';

import type { TrackerAssignment } from '@/api/types';
import { Notice } from '@/components/ui';
import { useAppActions, useItem, usePreferences } from '@/store';

/** Find My keeps its own name for the tracker. This appears after each move, until dismissed. */
export function RenameReminder({ assignments }: { assignments: TrackerAssignment[] }) {
  const { t } = useTranslation();
  const { dismissReminder } = useAppActions();
  const { dismissedReminderIds } = usePreferences();
  const [current, previous] = assignments;
  const item = useItem(current?.itemId);
  const previousItem = useItem(previous?.itemId);

  const reminderId = `tracker-rename/${current?.id}`;
  if (!item || current?.to || dismissedReminderIds.includes(reminderId)) return null;

  const hasOtherName = previousItem && previousItem.name !== item.name;
  return (
    <Notice
      tone="warning"
      icon={PenLine}
      message={
        hasOtherName
          ? t('tracker.renameReminder', { name: previousItem.name })
          : t('tracker.nameReminder', { name: item.name })
      }
      onDismiss={() => dismissReminder(reminderId)}
    />
  );
}
