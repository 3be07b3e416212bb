import { useNavigation } from '@react-navigation/native';
import MailCheck from 'lucide-react-native/icons/mail-check';
import MailX from 'lucide-react-native/icons/mail-x';
import { useTranslation } from 'react-i18next';

import { ScanNotificationsRow } from '@/components/shared/account/ScanNotificationsRow';
import { IconTile, Row, RowGroup, Section } from '@/components/ui';
import type { useNotificationPermission } from '@/hooks/useNotificationPermission';
import { useRunAction } from '@/hooks/useRunAction';
import { useAccount, useServiceInfo } from '@/store';

export function AlertsSection({
  permission,
  requestPermission,
}: ReturnType<typeof useNotificationPermission>) {
  const { t } = useTranslation();
  const runAction = useRunAction();
  return (
    <Section title={t('settings.alerts.title')}>
      <RowGroup>
        <ScanNotificationsRow
          permission={permission}
          onEnable={() => permission === 'undetermined' && runAction(requestPermission())}
        />
        <EmailAlertsRow />
      </RowGroup>
    </Section>
  );
}

function EmailAlertsRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { alertEmail } = useAccount();
  const serviceInfo = useServiceInfo();
  const title = t('settings.emailAlerts.title');

  if (serviceInfo?.hasMail === false) {
    return (
      <Row
        title={title}
        subtitle={t('settings.alerts.noMail')}
        leading={<IconTile icon={MailX} tone="neutral" />}
      />
    );
  }
  return (
    <Row
      title={title}
      value={t(alertEmail ? 'settings.alerts.on' : 'settings.alerts.off')}
      leading={<IconTile icon={MailCheck} />}
      onPress={() =>
        alertEmail
          ? navigation.navigate('EmailAlerts', { email: alertEmail })
          : navigation.navigate('AlertEmailForm')
      }
    />
  );
}
