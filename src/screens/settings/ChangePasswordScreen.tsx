import KeyRound from 'lucide-react-native/icons/key-round';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { FormIntroduction } from '@/components/shared/forms/FormIntroduction';
import { inputProps } from '@/components/shared/forms/inputProps';
import { SubmitFooter } from '@/components/shared/forms/SubmitFooter';
import { Screen } from '@/components/shared/Screen';
import { StackHeader } from '@/components/shared/StackHeader';
import { showToast } from '@/components/shared/toasts';
import { FormTextField } from '@/components/ui';
import { useActionForm } from '@/hooks/useActionForm';
import { useUnsavedChangesPrompt } from '@/hooks/useUnsavedChangesPrompt';
import type { RootScreenProps } from '@/navigation/routes';
import { useActions } from '@/store';
import { createFieldSchemas, PASSWORD_LENGTH } from '@/utils/accountSchemas';

import { ConnectionRequiredNotice } from './ConnectionRequiredNotice';

export function ChangePasswordScreen({ navigation }: RootScreenProps<'ChangePassword'>) {
  const { t } = useTranslation();
  const { changePassword } = useActions();
  const fields = createFieldSchemas(t);
  const form = useActionForm({
    schema: z.object({ currentPassword: fields.currentPassword, password: fields.newPassword }),
    defaultValues: { currentPassword: '', password: '' },
    fieldsByErrorCode: { wrong_password: 'currentPassword' },
    onSubmit: savePassword,
  });
  const disablePrompt = useUnsavedChangesPrompt(form.isDirty);

  async function savePassword(passwords: { currentPassword: string; password: string }) {
    await changePassword(passwords);
    showToast('success', t('auth.passwordChanged'));
    disablePrompt();
    navigation.goBack();
  }

  return (
    <Screen
      header={<StackHeader title={t('settings.password.title')} isModal />}
      footer={<SubmitFooter form={form} label={t('common.save')} />}
    >
      <ConnectionRequiredNotice />
      <FormIntroduction
        icon={KeyRound}
        title={t('settings.password.heading')}
        message={t('settings.password.message')}
      />
      <FormTextField
        control={form.control}
        name="currentPassword"
        label={t('auth.fields.currentPassword')}
        {...inputProps.currentPassword}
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
    </Screen>
  );
}
