import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DateField } from '@/components/shared/forms/DateField';
import { Button } from '@/components/ui';
import { spacing } from '@/theme';

interface OptionalDateFieldProps extends Omit<ComponentProps<typeof DateField>, 'onChange'> {
  onChange: (date: string | null) => void;
}

/** The system's picker cannot clear a date, so a button below the field does. */
export function OptionalDateField(props: OptionalDateFieldProps) {
  const { t } = useTranslation();
  return (
    <View>
      <DateField {...props} />
      {props.value && (
        <Button
          label={t('claim.form.clearDate')}
          variant="ghost"
          shape="compact"
          style={styles.clearButton}
          onPress={() => props.onChange(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  clearButton: { alignSelf: 'flex-start', paddingHorizontal: 0, marginBottom: -spacing.m },
});
