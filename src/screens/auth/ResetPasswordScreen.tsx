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
import { useAppActions } from '@/store';
import { createFieldSchemas, PASSWORD_LENGTH } from '@/utils/accountSchemas';

export function ResetPasswordScreen({ route }: RootScreenProps<'ResetPassword'>) {
  const { email } = route.params;
  const { t } = useTranslation();
  const { requestPasswordReset, confirmPasswordReset } = useAppActions();
  const fields = createFieldSchemas(t);
  const form = useActionForm({
    schema: z.object({ code: fields.code, password: fields.newPassword }),
    defaultValues: { code: '', password: '' },
    fieldsByErrorCode: { invalid_code: 'code' },
    async onSubmit(values) {
      await confirmPasswordReset({ email, ...values });
      showToast('success', t('auth.passwordChanged'));
    },
  });

  return (
    <Screen
      header={<StackHeader title={t('auth.reset.title')} />}
      footer={<SubmitFooter form={form} label={t('auth.reset.submit')} />}
    >
      <FormIntroduction
        icon={MailCheck}
        title={t('auth.code.title')}
        message={t('auth.reset.codeMessage', { email })}
      />
      <FormTextField
        control={form.control}
        name="code"
        label={t('auth.fields.code')}
        {...inputProps.code}
        {...form.getNextKeyProps('password')}
      />
      <FormTextField
        control={form.control}
        name="password"
        label={t('auth.fields.newPassword')}
        hint={t('auth.fields.passwordHint', PASSWORD_LENGTH)}
        {...inputProps.newPassword}
        {...form.submitKeyProps}
      />
      <ResendCodeButton requestCode={() => requestPasswordReset(email)} />
    </Screen>
  );
}
