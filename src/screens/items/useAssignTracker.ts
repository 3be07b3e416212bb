import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { Item } from '@/api/types';
import { useRunAction } from '@/hooks/useRunAction';
import { useActions, useTracker } from '@/store';

/** Returns the one-tap action for an item's own screen. */
export function useAssignTracker() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const runAction = useRunAction();
  const { assignTracker } = useActions();
  const { tracker } = useTracker();

  return async function assignTrackerTo({ id, name }: Pick<Item, 'id' | 'name'>): Promise<void> {
    if (!tracker) navigation.navigate('TrackerForm', { itemId: id });
    else if (tracker.currentItemId === id)
      navigation.navigate('Tabs', { screen: 'Tracker' }, { pop: true });
    else await runAction(assignTracker(id), t('tracker.moved', { name }));
  };
}
