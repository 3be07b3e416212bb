import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { z } from 'zod';

import { inputProps } from '@/components/shared/forms/inputProps';
import { SubmitFooter } from '@/components/shared/forms/SubmitFooter';
import { FormTextField, Text, Touchable } from '@/components/ui';
import { useActionForm } from '@/hooks/useActionForm';
import type { RootScreenProps } from '@/navigation/routes';
import { useAppActions, useSignOutReason } from '@/store';
import { spacing } from '@/theme';
import { createFieldSchemas } from '@/utils/accountSchemas';

import { AppleSignInButton } from './AppleSignInButton';
import { AuthLayout } from './AuthLayout';
import { SignOutNotice } from './SignOutNotice';

export function SignInScreen({ navigation, route }: RootScreenProps<'SignIn'>) {
  const { t } = useTranslation();
  const { signIn } = useAppActions();
  const signOutReason = useSignOutReason();
  const fields = createFieldSchemas(t);
  const form = useActionForm({
    schema: z.object({ email: fields.email, password: fields.currentPassword }),
    values: { email: route.params?.email ?? '', password: '' },
    onSubmit: signIn,
  });

  return (
    <AuthLayout
      title={t(signOutReason === 'account_deleted' ? 'auth.signIn.submit' : 'auth.signIn.title')}
      alternative={{
        question: t('auth.signIn.noAccount'),
        label: t('auth.signIn.createAccount'),
        onPress: () => navigation.navigate('SignUp', { email: form.getValues('email') }),
      }}
    >
      {signOutReason && <SignOutNotice reason={signOutReason} />}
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
        {...inputProps.currentPassword}
        {...form.submitKeyProps}
      />
      <Touchable
        onPress={() => navigation.navigate('ForgotPassword', { email: form.getValues('email') })}
        style={styles.forgotPassword}
      >
        <Text variant="label" color="link">
          {t('auth.signIn.forgotPassword')}
        </Text>
      </Touchable>
      <SubmitFooter form={form} label={t('auth.signIn.submit')} />
      <AppleSignInButton />
    </AuthLayout>
  );
}

const styles = StyleSheet.create({
  // The target fills the gaps around the link without overlapping its neighbours.
  forgotPassword: { alignSelf: 'flex-end', justifyContent: 'center', marginVertical: -spacing.l },
});
