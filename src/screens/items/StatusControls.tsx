import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import type { Item, ItemStatus } from '@/api/types';
import { Button, Notice } from '@/components/ui';
import { useIsNoticeablyPending } from '@/hooks/useIsNoticeablyPending';
import { useRunAction } from '@/hooks/useRunAction';
import { useActions } from '@/store';
import { playOutcomeHaptic } from '@/utils/haptics';

const BUTTONS = {
  lost: { labelKey: 'items.reportLost', icon: TriangleAlert, variant: 'dangerTinted' },
  found: { labelKey: 'items.markFound', icon: CircleCheck, variant: 'primary' },
  normal: { labelKey: 'items.backToNormal', icon: Undo2, variant: 'primary' },
} as const;

const NEXT_STATUSES: Record<ItemStatus, ItemStatus[]> = {
  normal: ['lost'],
  lost: ['found'],
  found: ['normal', 'lost'],
};

/** One button for each status that the item can take next. None asks for confirmation. */
export function StatusControls({ item }: { item: Item }) {
  const { t } = useTranslation();
  const { setItemStatus } = useActions();
  const runAction = useRunAction();
  const isPending = useIsNoticeablyPending(`items/${item.id}/status`);
  const pendingChange = item.status === 'lost' ? 'lost' : 'cleared';

  async function changeStatus(status: ItemStatus) {
    const isStored = await runAction(setItemStatus(item.id, status));
    if (!isStored) return;
    playOutcomeHaptic(status === 'lost' ? 'warning' : 'success');
    // The pressed button is replaced, so a screen reader would otherwise report no result.
    AccessibilityInfo.announceForAccessibility(t(`common.itemStatuses.${status}`));
  }

  return (
    <>
      {NEXT_STATUSES[item.status].map((status) => {
        const { labelKey, ...props } = BUTTONS[status];
        return (
          <Button
            key={status}
            label={t(labelKey)}
            onPress={() => changeStatus(status)}
            {...props}
          />
        );
      })}
      {isPending && (
        <Notice
          tone="warning"
          icon={Clock}
          title={t(`items.pendingStatus.${pendingChange}Title`)}
          message={t(`items.pendingStatus.${pendingChange}Message`)}
        />
      )}
    </>
  );
}
