import Tag from 'lucide-react-native/icons/tag';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';

import { identifierInputProps } from '@/components/shared/forms/inputProps';
import { SubmitFooter } from '@/components/shared/forms/SubmitFooter';
import { Screen } from '@/components/shared/Screen';
import { StackHeader } from '@/components/shared/StackHeader';
import { FormTextField } from '@/components/ui';
import { useActionForm } from '@/hooks/useActionForm';
import { spacing } from '@/theme';
import type { IdentifiedTag, ItemSummary } from '@/utils/tagChoice';
import { parseTagCode } from '@/utils/tagCode';
import { createParsedSchema } from '@/utils/textSchema';

import { ItemPill } from './ItemPill';

interface TagCodeFormProps {
  item: ItemSummary;
  onSubmit: (tag: IdentifiedTag) => Promise<void>;
  /** The other ways to get a tag. */
  children: ReactNode;
}

export function TagCodeForm({ item, onSubmit, children }: TagCodeFormProps) {
  const { t } = useTranslation();
  const schema = z.object({
    tagCode: createParsedSchema(parseTagCode, t('tags.code.invalid')),
  });
  const form = useActionForm({
    schema,
    defaultValues: { tagCode: '' },
    fieldsByErrorCode: { tag_claimed: 'tagCode' },
    onSubmit,
  });

  return (
    <Screen
      header={<StackHeader title={t('tags.link.title')} isModal />}
      footer={<SubmitFooter form={form} label={t('tags.code.submit')} />}
    >
      <ItemPill item={item} />
      <View style={styles.field}>
        <FormTextField
          control={form.control}
          name="tagCode"
          label={t('tags.code.label')}
          hint={t('tags.code.hint')}
          icon={Tag}
          placeholder="AAA-XXXX"
          autoFocus
          {...identifierInputProps}
          keyboardType="ascii-capable"
          {...form.submitKeyProps}
        />
      </View>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  field: { marginVertical: spacing.m },
});
