import { useNavigation } from '@react-navigation/native';
import BellOff from 'lucide-react-native/icons/bell-off';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { NotificationPermissionNotice } from '@/components/shared/NotificationPermissionNotice';
import { SyncNotices } from '@/components/shared/SyncNotices';
import { Notice } from '@/components/ui';
import { useNotificationPermission } from '@/hooks/useNotificationPermission';
import { useAccount, useServiceInfo } from '@/store';
import { spacing } from '@/theme';
import { isOwnerReachable } from '@/utils/reachability';

import { TrackerBanner } from './TrackerBanner';

export function DashboardNotices({ hasItems }: { hasItems: boolean }) {
  return (
    <View style={styles.notices}>
      <SyncNotices />
      <AlertChannelNotice />
      {hasItems && <TrackerBanner />}
    </View>
  );
}

function AlertChannelNotice() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const account = useAccount();
  const serviceInfo = useServiceInfo();
  const { permission, requestPermission } = useNotificationPermission();

  // An owner who signs in on a new phone skips onboarding, and so its permission prompt.
  if (permission === 'undetermined' && account.notificationsEnabled && serviceInfo?.hasPush) {
    return (
      <NotificationPermissionNotice
        title={t('dashboard.permission.title')}
        message={t('dashboard.permission.message')}
        permission={permission}
        requestPermission={requestPermission}
      />
    );
  }
  if (permission === null || isOwnerReachable(account, permission, serviceInfo)) return null;

  return (
    <Notice
      tone="warning"
      icon={BellOff}
      title={t('dashboard.unreachable.title')}
      message={t('dashboard.unreachable.message')}
      actions={[
        {
          label: t('dashboard.unreachable.turnOnAlerts'),
          onPress: () => navigation.navigate('Tabs', { screen: 'Settings' }),
        },
        {
          label: t('dashboard.unreachable.shareContact'),
          onPress: () => navigation.navigate('ContactDetails'),
        },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  notices: { gap: spacing.l },
});
