import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState } from 'react';
import { useForm, type FieldPath, type FieldValues, type UseFormProps } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';

import { getErrorCode, type AppErrorCode } from '@/api/appError';
import { playOutcomeHaptic } from '@/utils/haptics';

interface ActionFormOptions<Input extends FieldValues, Output> extends Pick<
  UseFormProps<Input>,
  'defaultValues' | 'values' | 'resetOptions'
> {
  schema: z.ZodType<Output, Input>;
  onSubmit: (values: Output) => Promise<unknown>;
  /** The failures of `onSubmit` to show below a field. Any other one becomes `failureCode`. */
  fieldsByErrorCode?: Partial<Record<AppErrorCode, FieldPath<Input>>>;
}

/** A validated form that runs one action, and keeps its values when the action fails. */
export function useActionForm<Input extends FieldValues, Output extends FieldValues>({
  schema,
  onSubmit,
  fieldsByErrorCode,
  ...formOptions
}: ActionFormOptions<Input, Output>) {
  const { t } = useTranslation();
  const form = useForm<Input, unknown, Output>({ resolver: zodResolver(schema), ...formOptions });
  const [failureCode, setFailureCode] = useState<AppErrorCode | null>(null);
  const { control, clearErrors, setFocus } = form;
  const { isSubmitting, isDirty } = form.formState;

  // Field errors hold translated text, which a change of language makes stale.
  useEffect(() => clearErrors(), [t, clearErrors]);

  async function runAction(values: Output) {
    try {
      await onSubmit(values);
    } catch (error) {
      playOutcomeHaptic('error');
      const code = getErrorCode(error);
      const field = fieldsByErrorCode?.[code];
      if (field) form.setError(field, { message: t(`errors.${code}`) }, { shouldFocus: true });
      else setFailureCode(code);
    }
  }

  function submitForm() {
    // The return key stays active while the button is disabled.
    if (isSubmitting) return;
    setFailureCode(null);
    void form.handleSubmit(runAction, () => playOutcomeHaptic('error'))();
  }

  return {
    control,
    getValues: form.getValues,
    setValue: form.setValue,
    setFocus,
    isSubmitting,
    isDirty,
    failureCode,
    submitForm,
    /** Makes a field's return key move to the field `name` without closing the keyboard. */
    getNextKeyProps: (name: FieldPath<Input>) =>
      ({
        returnKeyType: 'next',
        submitBehavior: 'submit',
        onSubmitEditing: () => setFocus(name),
      }) as const,
    submitKeyProps: { returnKeyType: 'go', onSubmitEditing: submitForm } as const,
  };
}
