import { useNavigation } from '@react-navigation/native';
import Hash from 'lucide-react-native/icons/hash';
import { useState } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Item } from '@/api/types';
import { DateField } from '@/components/shared/forms/DateField';
import { identifierInputProps } from '@/components/shared/forms/inputProps';
import { SubmitFooter } from '@/components/shared/forms/SubmitFooter';
import { ItemGate } from '@/components/shared/ItemGate';
import { Screen } from '@/components/shared/Screen';
import { StackHeader } from '@/components/shared/StackHeader';
import { showToast } from '@/components/shared/toasts';
import { FormTextField, Notice } from '@/components/ui';
import { useActionForm } from '@/hooks/useActionForm';
import { useUnsavedChangesPrompt } from '@/hooks/useUnsavedChangesPrompt';
import type { RootScreenProps } from '@/navigation/routes';
import { useActions } from '@/store';
import { getArrivalDate } from '@/utils/flightSchedule';

import { createClaimSchema } from './claimSchemas';
import { FlightField } from './FlightField';
import { OptionalDateField } from './OptionalDateField';
import { useClaimSubject } from './useClaimSubject';

/** Opens the item's claim, or edits the open one. */
export function ClaimFormScreen({ route }: RootScreenProps<'ClaimForm'>) {
  return <ItemGate itemId={route.params.itemId}>{(item) => <ClaimForm item={item} />}</ItemGate>;
}

function ClaimForm({ item }: { item: Item }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { openClaim, updateClaim } = useActions();
  const { flight, arrivalDate } = useClaimSubject(item);
  const [isNew] = useState(item.claim === null);
  const form = useActionForm({
    schema: createClaimSchema(t, item.claim?.returnedOn ?? null),
    defaultValues: {
      flightId: flight?.id ?? null,
      arrivalDate,
      fileReference: item.claim?.fileReference ?? '',
      reportedOn: item.claim?.reportedOn ?? null,
    },
    async onSubmit(values) {
      if (!item.claim) {
        await openClaim(item.id, { arrivalDate: values.arrivalDate, flightId: values.flightId });
      }
      await updateClaim(item.id, values);
      showToast('success', t(isNew ? 'claim.form.started' : 'claim.form.saved'));
      disablePrompt();
      navigation.goBack();
    },
  });
  const disablePrompt = useUnsavedChangesPrompt(form.isDirty);

  return (
    <Screen
      header={<StackHeader title={t(isNew ? 'claim.start' : 'claim.form.editTitle')} isModal />}
      footer={<SubmitFooter form={form} label={t(isNew ? 'claim.form.start' : 'common.save')} />}
    >
      {isNew && <Notice message={t('claim.form.introduction')} />}
      <Controller
        control={form.control}
        name="flightId"
        render={({ field }) => (
          <FlightField
            itemId={item.id}
            flightId={field.value}
            onChange={(newFlight) => {
              field.onChange(newFlight?.id ?? null);
              if (newFlight) form.setValue('arrivalDate', getArrivalDate(newFlight));
            }}
          />
        )}
      />
      <Controller
        control={form.control}
        name="arrivalDate"
        render={({ field, fieldState }) => (
          <DateField
            label={t('claim.form.arrivalDate')}
            hint={t('claim.form.arrivalDateHint')}
            error={fieldState.error?.message}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <FormTextField
        control={form.control}
        name="fileReference"
        label={t('claim.facts.fileReference')}
        labelNote={t('common.optional')}
        hint={t('claim.form.fileReferenceHint')}
        icon={Hash}
        {...identifierInputProps}
        returnKeyType="done"
      />
      <Controller
        control={form.control}
        name="reportedOn"
        render={({ field, fieldState }) => (
          <OptionalDateField
            label={t('claim.form.reportedOn')}
            labelNote={t('common.optional')}
            placeholder={t('claim.form.notReported')}
            error={fieldState.error?.message}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
    </Screen>
  );
}
