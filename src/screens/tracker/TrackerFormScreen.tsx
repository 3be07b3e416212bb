import { zodResolver } from '@hookform/resolvers/zod';
import type { TFunction } from 'i18next';
import Hash from 'lucide-react-native/icons/hash';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { ItemTile } from '@/components/shared/ItemTile';
import { Screen } from '@/components/shared/Screen';
import { StackHeader } from '@/components/shared/StackHeader';
import { Button, FormTextField, Notice, Row, RowGroup } from '@/components/ui';
import { useRunAction } from '@/hooks/useRunAction';
import { useUnsavedChangesPrompt } from '@/hooks/useUnsavedChangesPrompt';
import type { RootScreenProps } from '@/navigation/routes';
import { useActions, useItem, useTracker } from '@/store';
import { countCharacters } from '@/utils/countCharacters';

const MAX_SERIAL_LENGTH = 40;

function createTrackerSchema(t: TFunction) {
  return z.object({
    serial: z
      .string()
      .trim()
      .min(1, t('tracker.form.missingSerial'))
      .refine(
        (serial) => countCharacters(serial) <= MAX_SERIAL_LENGTH,
        t('tracker.form.longSerial', { limit: MAX_SERIAL_LENGTH }),
      ),
  });
}

/** Registers the tracker or corrects its serial. With `itemId` it also assigns it to that item. */
export function TrackerFormScreen({ navigation, route }: RootScreenProps<'TrackerForm'>) {
  const { t } = useTranslation();
  const { saveTracker, assignTracker } = useActions();
  const runAction = useRunAction();
  const item = useItem(route.params?.itemId);
  const [initialSerial] = useState(useTracker().tracker?.serial);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(createTrackerSchema(t)),
    defaultValues: { serial: initialSerial ?? '' },
  });
  const disablePrompt = useUnsavedChangesPrompt(formState.isDirty);

  async function saveAndAssign(serial: string) {
    await saveTracker(serial);
    if (item) await assignTracker(item.id);
  }

  const submitForm = handleSubmit(async ({ serial }) => {
    if (!(await runAction(saveAndAssign(serial), t('tracker.form.saved')))) return;
    disablePrompt();
    navigation.goBack();
  });

  return (
    <Screen
      header={
        <StackHeader title={t(initialSerial ? 'tracker.editSerial' : 'tracker.register')} isModal />
      }
      footer={
        <Button
          label={t('common.save')}
          isLoading={formState.isSubmitting}
          onPress={() => submitForm()}
        />
      }
    >
      <FormTextField
        control={control}
        name="serial"
        label={t('tracker.form.serial')}
        hint={t('tracker.form.serialHint')}
        icon={Hash}
        autoFocus
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
        onSubmitEditing={() => submitForm()}
      />
      {item && (
        <RowGroup>
          <Row
            title={item.name}
            subtitle={t('tracker.form.willAssign')}
            leading={<ItemTile item={item} size={40} />}
          />
        </RowGroup>
      )}
      <Notice tone="success" icon={ShieldCheck} message={t('tracker.form.privacy')} />
    </Screen>
  );
}
