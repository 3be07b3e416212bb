import BellOff from 'lucide-react-native/icons/bell-off';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui';
import type { useNotificationPermission } from '@/hooks/useNotificationPermission';
import { useRunAction } from '@/hooks/useRunAction';
import { useAdapters } from '@/services/AdaptersContext';
import { useServiceInfo } from '@/store';

export function PermissionNotice({
  permission,
  requestPermission,
}: ReturnType<typeof useNotificationPermission>) {
  const { t } = useTranslation();
  const { systemLinks } = useAdapters();
  const serviceInfo = useServiceInfo();
  const runAction = useRunAction();
  if (permission === null || permission === 'granted' || serviceInfo?.hasPush === false)
    return null;

  // After a refusal, only the system settings can grant the permission.
  const action =
    permission === 'denied'
      ? { label: t('common.openSettings'), onPress: () => runAction(systemLinks.openAppSettings()) }
      : { label: t('settings.permission.allow'), onPress: () => runAction(requestPermission()) };
  return (
    <Notice
      tone="warning"
      icon={BellOff}
      title={t('settings.permission.title')}
      message={t('settings.permission.message')}
      actions={[action]}
    />
  );
}
