import MailCheck from 'lucide-react-native/icons/mail-check';
import { useTranslation } from 'react-i18next';

import { useDialogs } from '@/components/shared/dialogs/DialogProvider';
import { EmptyState } from '@/components/shared/EmptyState';
import { Screen } from '@/components/shared/Screen';
import { StackHeader } from '@/components/shared/StackHeader';
import { SyncNotices } from '@/components/shared/SyncNotices';
import { Button } from '@/components/ui';
import { useRunAction } from '@/hooks/useRunAction';
import type { RootScreenProps } from '@/navigation/routes';
import { useActions } from '@/store';

/** Shows the confirmed alert address, to change or remove it. */
export function EmailAlertsScreen({ navigation, route }: RootScreenProps<'EmailAlerts'>) {
  const { t } = useTranslation();
  const { removeAlertEmail } = useActions();
  const { requestConfirmation } = useDialogs();
  const runAction = useRunAction();

  async function turnOffAlerts() {
    const isConfirmed = await requestConfirmation({
      title: t('settings.emailAlerts.turnOffTitle'),
      message: t('settings.emailAlerts.turnOffMessage'),
      confirmLabel: t('settings.emailAlerts.turnOff'),
      isDestructive: true,
    });
    if (isConfirmed && (await runAction(removeAlertEmail()))) navigation.goBack();
  }

  return (
    <Screen
      header={<StackHeader title={t('settings.emailAlerts.title')} />}
      footer={
        <>
          <Button
            label={t('settings.emailAlerts.change')}
            variant="outline"
            onPress={() => navigation.navigate('AlertEmailForm')}
          />
          <Button
            label={t('settings.emailAlerts.turnOff')}
            variant="dangerTinted"
            onPress={turnOffAlerts}
          />
        </>
      }
    >
      <SyncNotices operationKey="account/alertEmail" />
      <EmptyState
        icon={MailCheck}
        title={t('settings.emailAlerts.activeTitle')}
        message={t('settings.emailAlerts.activeMessage', { email: route.params.email })}
      />
    </Screen>
  );
}
