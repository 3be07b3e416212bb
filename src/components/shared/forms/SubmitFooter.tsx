import type { ComponentProps } from 'react';

import type { AppErrorCode } from '@/api/appError';
import { Button } from '@/components/ui';

import { FailureNotice } from './FailureNotice';

interface SubmitFooterProps extends ComponentProps<typeof Button> {
  form: { failureCode: AppErrorCode | null; isSubmitting: boolean; submitForm: () => void };
}

/** The submit button of a `useActionForm` form, below the failure of its latest attempt. */
export function SubmitFooter({ form, ...buttonProps }: SubmitFooterProps) {
  return (
    <>
      <FailureNotice code={form.failureCode} />
      <Button isLoading={form.isSubmitting} onPress={form.submitForm} {...buttonProps} />
    </>
  );
}
