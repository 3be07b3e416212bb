import { useNavigation } from '@react-navigation/native';
import BellOff from 'lucide-react-native/icons/bell-off';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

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
      <UnreachableNotice />
      {hasItems && <TrackerBanner />}
    </View>
  );
}

function UnreachableNotice() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const account = useAccount();
  const serviceInfo = useServiceInfo();
  const { permission } = useNotificationPermission();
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
