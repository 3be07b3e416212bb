import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { Controller, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { identifierInputProps } from '@/components/shared/forms/inputProps';
import { ItemGate } from '@/components/shared/ItemGate';
import { Screen } from '@/components/shared/Screen';
import { StackHeader } from '@/components/shared/StackHeader';
import { SyncNotices } from '@/components/shared/SyncNotices';
import { Button, FormTextField, Notice } from '@/components/ui';
import type { RootScreenProps } from '@/navigation/routes';
import { spacing } from '@/theme';

import { ColourPicker } from './ColourPicker';
import { PhotoField } from './PhotoField';
import { TagField } from './TagField';
import { TypePicker } from './TypePicker';
import { useItemForm } from './useItemForm';

export function ItemFormScreen(props: RootScreenProps<'ItemForm'>) {
  const itemId = props.route.params?.itemId;
  if (!itemId) return <ItemForm {...props} />;
  return <ItemGate itemId={itemId}>{() => <ItemForm key={itemId} {...props} />}</ItemGate>;
}

function ItemForm(props: RootScreenProps<'ItemForm'>) {
  const { t } = useTranslation();
  const form = useItemForm(props);
  const { control, item, tagChoice, tagError } = form;
  const colour = useWatch({ control, name: 'colour' });
  const title = t(props.route.params?.itemId ? 'items.form.editTitle' : 'items.form.addTitle');

  return (
    <Screen
      header={<StackHeader title={title} isModal />}
      contentStyle={[styles.content, form.isSubmitting && styles.lockedContent]}
      footer={
        <>
          {/* Beside the button, because the tag's row may be scrolled out of view. */}
          {tagError && (
            <Notice
              tone="danger"
              title={tagError}
              message={t('items.tagField.savedWithoutTag')}
              actions={[
                { label: t('items.tagField.tryAnother'), onPress: form.openTagScreen },
                { label: t('items.tagField.skip'), onPress: form.clearTagChoice },
              ]}
            />
          )}
          <Button
            label={t(tagChoice === 'makeOwnTag' ? 'items.form.saveAndMakeTag' : 'items.form.save')}
            isLoading={form.isSubmitting}
            onPress={form.submitForm}
          />
        </>
      }
    >
      <SyncNotices operationKey={item && `items/${item.id}`} />
      <Controller
        control={control}
        name="type"
        render={({ field }) => (
          <TypePicker value={field.value} colour={colour} onChange={field.onChange} />
        )}
      />
      <FormTextField
        control={control}
        name="name"
        label={t('items.form.name')}
        placeholder={t('items.form.namePlaceholder')}
        autoCapitalize="sentences"
        autoComplete="off"
        returnKeyType="done"
      />
      <Controller
        control={control}
        name="colour"
        render={({ field }) => <ColourPicker value={field.value} onChange={field.onChange} />}
      />
      <Controller
        control={control}
        name="photo"
        render={({ field }) => (
          <PhotoField item={item} value={field.value} onChange={field.onChange}>
            <FormTextField
              control={control}
              name="receiptNumber"
              label={t('items.form.receiptNumber')}
              placeholder={t('common.optional')}
              icon={ReceiptText}
              {...identifierInputProps}
              keyboardType="ascii-capable"
              returnKeyType="done"
            />
          </PhotoField>
        )}
      />
      <TagField
        linkedTagCode={item?.idTagCode}
        tagChoice={tagChoice}
        isRejected={tagError !== undefined}
        onPress={form.openTagScreen}
        onClear={form.clearTagChoice}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xl },
  // An edit made while the server checks the tag would miss the save.
  lockedContent: { pointerEvents: 'none' },
});
