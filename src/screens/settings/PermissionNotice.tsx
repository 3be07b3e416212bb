import { useTranslation } from 'react-i18next';

import { NotificationPermissionNotice } from '@/components/shared/NotificationPermissionNotice';
import type { useNotificationPermission } from '@/hooks/useNotificationPermission';
import { useServiceInfo } from '@/store';

export function PermissionNotice({
  permission,
  requestPermission,
}: ReturnType<typeof useNotificationPermission>) {
  const { t } = useTranslation();
  const serviceInfo = useServiceInfo();
  if (permission === null || permission === 'granted' || serviceInfo?.hasPush === false)
    return null;

  return (
    <NotificationPermissionNotice
      title={t('settings.permission.title')}
      message={t('settings.permission.message')}
      permission={permission}
      requestPermission={requestPermission}
    />
  );
}
