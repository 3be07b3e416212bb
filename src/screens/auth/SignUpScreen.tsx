import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { FailureNotice } from '@/components/shared/forms/FailureNotice';
import { inputProps } from '@/components/shared/forms/inputProps';
import { Button, FormTextField, Notice } from '@/components/ui';
import { useActionForm } from '@/hooks/useActionForm';
import { useLanguage } from '@/i18n/useLanguage';
import type { RootScreenProps } from '@/navigation/routes';
import { useAppActions } from '@/store';
import { createFieldSchemas, PASSWORD_LENGTH } from '@/utils/accountSchemas';

import { AppleSignInButton } from './AppleSignInButton';
import { AuthLayout } from './AuthLayout';

export function SignUpScreen({ navigation, route }: RootScreenProps<'SignUp'>) {
  const { t } = useTranslation();
  const { signUp } = useAppActions();
  const language = useLanguage();
  const fields = createFieldSchemas(t);
  const form = useActionForm({
    schema: z.object({ email: fields.email, password: fields.newPassword }),
    defaultValues: { email: route.params.email, password: '' },
    onSubmit: (credentials) => signUp(credentials, language),
  });

  const returnToSignIn = () => navigation.popTo('SignIn', { email: form.getValues('email') });

  return (
    <AuthLayout
      title={t('auth.signUp.title')}
      alternative={{
        question: t('auth.signUp.hasAccount'),
        label: t('auth.signIn.submit'),
        onPress: returnToSignIn,
      }}
    >
      <FormTextField
        control={form.control}
        name="email"
        label={t('auth.fields.email')}
        {...inputProps.signInEmail}
        {...form.getNextKeyProps('password')}
      />
      <FormTextField
        control={form.control}
        name="password"
        label={t('auth.fields.password')}
        hint={t('auth.fields.passwordHint', PASSWORD_LENGTH)}
        {...inputProps.newPassword}
        {...form.submitKeyProps}
      />
      {form.failureCode === 'account_exists' ? (
        <Notice
          tone="danger"
          message={t('errors.account_exists')}
          actions={[{ label: t('auth.signUp.signInInstead'), onPress: returnToSignIn }]}
        />
      ) : (
        <FailureNotice code={form.failureCode} />
      )}
      <Button
        label={t('auth.signUp.submit')}
        isLoading={form.isSubmitting}
        onPress={form.submitForm}
      />
      <AppleSignInButton />
    </AuthLayout>
  );
}
