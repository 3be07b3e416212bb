import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { FormTextField } from '@/components/ui';
import { useActionForm } from '@/hooks/useActionForm';
import { createFieldSchemas } from '@/utils/accountSchemas';

import { inputProps } from '../forms/inputProps';
import { SubmitFooter } from '../forms/SubmitFooter';
import { Screen } from '../Screen';

interface CodeRequestFormProps {
  header: ReactNode;
  defaultEmail: string;
  requestCode: (email: string) => Promise<void>;
  /** Shown above the field. */
  children: ReactNode;
}

/** A screen that takes an email address and has a verification code sent to it. */
export function CodeRequestForm({
  header,
  defaultEmail,
  requestCode,
  children,
}: CodeRequestFormProps) {
  const { t } = useTranslation();
  const form = useActionForm({
    schema: z.object({ email: createFieldSchemas(t).email }),
    defaultValues: { email: defaultEmail },
    onSubmit: ({ email }) => requestCode(email),
  });

  return (
    <Screen header={header} footer={<SubmitFooter form={form} label={t('auth.code.send')} />}>
      {children}
      <FormTextField
        control={form.control}
        name="email"
        label={t('auth.fields.email')}
        {...inputProps.email}
        {...form.submitKeyProps}
      />
    </Screen>
  );
}
