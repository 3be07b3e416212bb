import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import { useTranslation } from 'react-i18next';

import { IconTile, Row, SwitchRow } from '@/components/ui';
import { useRunAction } from '@/hooks/useRunAction';
import type { NotificationPermission } from '@/services/push/pushDevice';
import { useAccount, useActions, useServiceInfo } from '@/store';

interface ScanNotificationsRowProps {
  permission: NotificationPermission | null;
  /** Replaced by the reason when the system blocks notifications. */
  subtitle?: string;
  onEnable?: () => void;
}

/** The account's notification toggle, or the reason why the service has none. */
export function ScanNotificationsRow({
  permission,
  subtitle,
  onEnable,
}: ScanNotificationsRowProps) {
  const { t } = useTranslation();
  const { notificationsEnabled } = useAccount();
  const { updateAccount } = useActions();
  const serviceInfo = useServiceInfo();
  const runAction = useRunAction();
  const title = t('settings.alerts.notifications');

  function setNotificationsEnabled(isEnabled: boolean) {
    void runAction(updateAccount({ notificationsEnabled: isEnabled }));
    if (isEnabled) onEnable?.();
  }

  if (serviceInfo?.hasPush === false) {
    return (
      <Row
        title={title}
        subtitle={t('settings.alerts.noPush')}
        leading={<IconTile icon={BellOff} tone="neutral" />}
      />
    );
  }

  const isBlocked = permission === 'denied';
  return (
    <SwitchRow
      title={title}
      subtitle={isBlocked ? t('settings.alerts.blocked') : subtitle}
      leading={<IconTile icon={isBlocked ? BellOff : Bell} tone="warning" />}
      isOn={notificationsEnabled}
      onChange={setNotificationsEnabled}
    />
  );
}
