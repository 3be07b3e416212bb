import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/shared/Screen';
import { SyncBadge } from '@/components/shared/SyncBadge';
import { SyncNotices } from '@/components/shared/SyncNotices';
import { TabHeader } from '@/components/shared/TabHeader';
import { useNotificationPermission } from '@/hooks/useNotificationPermission';

import { AccountSection } from './AccountSection';
import { AlertsSection } from './AlertsSection';
import { AppSection } from './AppSection';
import { PermissionNotice } from './PermissionNotice';
import { ProfileCard } from './ProfileCard';
import { SharingSection } from './SharingSection';

export function SettingsScreen() {
  const { t } = useTranslation();
  const notificationPermission = useNotificationPermission();
  return (
    <Screen
      header={
        <TabHeader
          title={t('common.tabs.settings')}
          trailing={<SyncBadge operationKey="account" />}
        />
      }
    >
      <SyncNotices operationKey="account" />
      <PermissionNotice {...notificationPermission} />
      <ProfileCard />
      <SharingSection />
      <AlertsSection {...notificationPermission} />
      <AppSection />
      <AccountSection />
    </Screen>
  );
}
