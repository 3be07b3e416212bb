import BellOff from 'lucide-react-native/icons/bell-off';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui';
import { useRunAction } from '@/hooks/useRunAction';
import { useAdapters } from '@/services/AdaptersContext';
import type { NotificationPermission } from '@/services/push/pushDevice';

interface NotificationPermissionNoticeProps {
  title: string;
  message: string;
  permission: Exclude<NotificationPermission, 'granted'>;
  requestPermission: () => Promise<unknown>;
}

/** A warning whose action leads to the missing permission. */
export function NotificationPermissionNotice({
  permission,
  requestPermission,
  ...texts
}: NotificationPermissionNoticeProps) {
  const { t } = useTranslation();
  const { systemLinks } = useAdapters();
  const runAction = useRunAction();

  // After a denial, only the system settings can grant the permission.
  const action =
    permission === 'denied'
      ? { label: t('common.openSettings'), onPress: () => runAction(systemLinks.openAppSettings()) }
      : { label: t('settings.permission.allow'), onPress: () => runAction(requestPermission()) };

  return <Notice tone="warning" icon={BellOff} actions={[action]} {...texts} />;
}
