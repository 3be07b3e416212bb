import MailCheck from 'lucide-react-native/icons/mail-check';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { ResendCodeButton } from '@/components/shared/account/ResendCodeButton';
import { FormIntroduction } from '@/components/shared/forms/FormIntroduction';
import { inputProps } from '@/components/shared/forms/inputProps';
import { SubmitFooter } from '@/components/shared/forms/SubmitFooter';
import { Screen } from '@/components/shared/Screen';
import { StackHeader } from '@/components/shared/StackHeader';
import { showToast } from '@/components/shared/toasts';
import { FormTextField } from '@/components/ui';
import { useActionForm } from '@/hooks/useActionForm';
import type { RootScreenProps } from '@/navigation/routes';
import { useActions } from '@/store';
import { createFieldSchemas } from '@/utils/accountSchemas';

import { ConnectionRequiredNotice } from './ConnectionRequiredNotice';

export function AlertEmailCodeScreen({ navigation, route }: RootScreenProps<'AlertEmailCode'>) {
  const { email } = route.params;
  const { t } = useTranslation();
  const { requestAlertEmail, confirmAlertEmail } = useActions();
  const form = useActionForm({
    schema: z.object({ code: createFieldSchemas(t).code }),
    defaultValues: { code: '' },
    fieldsByErrorCode: { invalid_code: 'code' },
    async onSubmit({ code }) {
      await confirmAlertEmail(code);
      showToast('success', t('settings.emailAlerts.activeTitle'));
      navigation.popToTop();
    },
  });

  return (
    <Screen
      header={<StackHeader title={t('settings.emailAlerts.title')} />}
      footer={<SubmitFooter form={form} label={t('settings.emailAlerts.confirm')} />}
    >
      <ConnectionRequiredNotice />
      <FormIntroduction
        icon={MailCheck}
        title={t('auth.code.title')}
        message={t('settings.emailAlerts.codeMessage', { email })}
      />
      <FormTextField
        control={form.control}
        name="code"
        label={t('auth.fields.code')}
        {...inputProps.code}
        {...form.submitKeyProps}
      />
      <ResendCodeButton requestCode={() => requestAlertEmail(email)} />
    </Screen>
  );
}
