import type { TFunction } from 'i18next';
import Hash from 'lucide-react-native/icons/hash';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { identifierInputProps } from '@/components/shared/forms/inputProps';
import { SubmitFooter } from '@/components/shared/forms/SubmitFooter';
import { ItemTile } from '@/components/shared/ItemTile';
import { Screen } from '@/components/shared/Screen';
import { StackHeader } from '@/components/shared/StackHeader';
import { showToast } from '@/components/shared/toasts';
import { FormTextField, Notice, Row, RowGroup } from '@/components/ui';
import { useActionForm } from '@/hooks/useActionForm';
import { useUnsavedChangesPrompt } from '@/hooks/useUnsavedChangesPrompt';
import type { RootScreenProps } from '@/navigation/routes';
import { useActions, useItem, useTracker } from '@/store';
import { sizes } from '@/theme';
import { createTextSchema } from '@/utils/textSchema';

const MAX_SERIAL_LENGTH = 40;

function createTrackerSchema(t: TFunction) {
  return z.object({
    serial: createTextSchema(t, MAX_SERIAL_LENGTH).min(1, t('tracker.form.missingSerial')),
  });
}

/** Registers the tracker or corrects its serial. With `itemId` it also assigns it to that item. */
export function TrackerFormScreen({ navigation, route }: RootScreenProps<'TrackerForm'>) {
  const { t } = useTranslation();
  const { saveTracker, assignTracker } = useActions();
  const item = useItem(route.params?.itemId);
  const [initialSerial] = useState(useTracker().tracker?.serial);
  const form = useActionForm({
    schema: createTrackerSchema(t),
    defaultValues: { serial: initialSerial ?? '' },
    async onSubmit({ serial }) {
      await saveTracker(serial);
      if (item) await assignTracker(item.id);
      showToast('success', t('tracker.form.saved'));
      disablePrompt();
      navigation.goBack();
    },
  });
  const disablePrompt = useUnsavedChangesPrompt(form.isDirty);

  return (
    <Screen
      header={
        <StackHeader title={t(initialSerial ? 'tracker.editSerial' : 'tracker.register')} isModal />
      }
      footer={<SubmitFooter form={form} label={t('common.save')} />}
    >
      <FormTextField
        control={form.control}
        name="serial"
        label={t('tracker.form.serial')}
        hint={t('tracker.form.serialHint')}
        icon={Hash}
        autoFocus
        {...identifierInputProps}
        returnKeyType="done"
        onSubmitEditing={form.submitForm}
      />
      {item && (
        <RowGroup>
          <Row
            title={item.name}
            subtitle={t('tracker.form.willAssign')}
            leading={<ItemTile item={item} size={sizes.rowTile} />}
          />
        </RowGroup>
      )}
      <Notice tone="success" icon={ShieldCheck} message={t('tracker.form.privacy')} />
    </Screen>
  );
}
