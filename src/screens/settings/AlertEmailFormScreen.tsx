import MailPlus from 'lucide-react-native/icons/mail-plus';
import { useTranslation } from 'react-i18next';

import { CodeRequestForm } from '@/components/shared/account/CodeRequestForm';
import { FormIntroduction } from '@/components/shared/forms/FormIntroduction';
import { StackHeader } from '@/components/shared/StackHeader';
import type { RootScreenProps } from '@/navigation/routes';
import { useAccount, useActions } from '@/store';

import { ConnectionRequiredNotice } from './ConnectionRequiredNotice';

export function AlertEmailFormScreen({ navigation }: RootScreenProps<'AlertEmailForm'>) {
  const { t } = useTranslation();
  const { alertEmail, signInEmail, email: contactEmail } = useAccount();
  const { requestAlertEmail } = useActions();

  async function requestCode(email: string) {
    await requestAlertEmail(email);
    navigation.navigate('AlertEmailCode', { email });
  }

  return (
    <CodeRequestForm
      header={<StackHeader title={t('settings.emailAlerts.title')} />}
      defaultEmail={alertEmail ?? signInEmail ?? contactEmail ?? ''}
      requestCode={requestCode}
    >
      <ConnectionRequiredNotice />
      <FormIntroduction
        icon={MailPlus}
        title={t('settings.emailAlerts.requestTitle')}
        message={t('settings.emailAlerts.requestMessage')}
      />
    </CodeRequestForm>
  );
}
