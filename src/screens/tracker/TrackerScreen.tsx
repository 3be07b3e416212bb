import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/shared/Screen';
import { SyncGate } from '@/components/shared/SyncGate';
import { SyncNotices } from '@/components/shared/SyncNotices';
import { SyncRefreshControl } from '@/components/shared/SyncRefreshControl';
import { TabHeader } from '@/components/shared/TabHeader';
import { useFindMy } from '@/hooks/useFindMy';
import { useItem, useTracker } from '@/store';

import { AssignmentLog } from './AssignmentLog';
import { NoFindMyNotice } from './NoFindMyNotice';
import { ReassignmentList } from './ReassignmentList';
import { RenameReminder } from './RenameReminder';
import { TrackerHero } from './TrackerHero';
import { TrackerIntroduction } from './TrackerIntroduction';
import { TrackerOptions } from './TrackerOptions';

export function TrackerScreen() {
  const { t } = useTranslation();
  const { tracker, assignments } = useTracker();
  const item = useItem(tracker?.currentItemId);
  const findMy = useFindMy();
  const subtitle = tracker ? t('tracker.serial', { serial: tracker.serial }) : undefined;

  return (
    <Screen
      header={<TabHeader title={t('common.tabs.tracker')} subtitle={subtitle} />}
      refreshControl={<SyncRefreshControl />}
    >
      <SyncNotices operationKey="tracker" />
      {tracker ? (
        <>
          <TrackerHero
            item={item}
            assignment={assignments.find(({ to }) => to === null)}
            findMy={findMy}
          />
          {findMy.hasFindMy === false && <NoFindMyNotice />}
          <RenameReminder assignments={assignments} />
          <ReassignmentList currentItemId={tracker.currentItemId} />
          {assignments.length > 0 && <AssignmentLog assignments={assignments} />}
          <TrackerOptions findMy={findMy} />
        </>
      ) : (
        <SyncGate>
          <TrackerIntroduction findMy={findMy} />
        </SyncGate>
      )}
    </Screen>
  );
}
