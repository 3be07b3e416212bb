import KeyRound from 'lucide-react-native/icons/key-round';
import MailX from 'lucide-react-native/icons/mail-x';
import { useTranslation } from 'react-i18next';

import { CodeRequestForm } from '@/components/shared/account/CodeRequestForm';
import { EmptyState } from '@/components/shared/EmptyState';
import { FormIntroduction } from '@/components/shared/forms/FormIntroduction';
import { Screen } from '@/components/shared/Screen';
import { StackHeader } from '@/components/shared/StackHeader';
import type { RootScreenProps } from '@/navigation/routes';
import { useAppActions, useServiceInfo } from '@/store';

export function ForgotPasswordScreen({ navigation, route }: RootScreenProps<'ForgotPassword'>) {
  const { t } = useTranslation();
  const { requestPasswordReset } = useAppActions();
  const serviceInfo = useServiceInfo();
  const header = <StackHeader title={t('auth.reset.title')} />;

  async function requestCode(email: string) {
    await requestPasswordReset(email);
    navigation.navigate('ResetPassword', { email });
  }

  if (serviceInfo?.hasMail === false) {
    return (
      <Screen header={header}>
        <EmptyState
          icon={MailX}
          title={t('auth.reset.unavailableTitle')}
          message={t('auth.reset.unavailableMessage')}
          action={{ label: t('auth.reset.backToSignIn'), onPress: () => navigation.goBack() }}
        />
      </Screen>
    );
  }

  return (
    <CodeRequestForm header={header} defaultEmail={route.params.email} requestCode={requestCode}>
      <FormIntroduction
        icon={KeyRound}
        title={t('auth.reset.requestTitle')}
        message={t('auth.reset.requestMessage')}
      />
    </CodeRequestForm>
  );
}
