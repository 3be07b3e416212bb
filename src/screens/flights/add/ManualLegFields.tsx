import { Controller, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DateField } from '@/components/shared/forms/DateField';
import { identifierInputProps } from '@/components/shared/forms/inputProps';
import { FormTextField } from '@/components/ui';
import { spacing } from '@/theme';

import type { ManualLegValues } from './flightSchemas';

export function ManualLegFields({ form }: { form: UseFormReturn<ManualLegValues> }) {
  const { t } = useTranslation();
  const { control, setFocus } = form;

  function renderPicker(name: 'depTime' | 'arrTime' | 'arrDate') {
    const isDate = name === 'arrDate';
    return (
      <Controller
        control={control}
        name={name}
        render={({ field, fieldState }) => (
          <DateField
            mode={isDate ? 'date' : 'time'}
            label={t(`flights.form.${name}`)}
            placeholder={t(isDate ? 'flights.form.sameDay' : 'flights.form.localTime')}
            value={field.value || null}
            error={fieldState.error?.message}
            onChange={field.onChange}
          />
        )}
      />
    );
  }

  return (
    <>
      <View style={styles.row}>
        <View style={styles.column}>
          <FormTextField
            {...identifierInputProps}
            control={control}
            name="depIata"
            label={t('flights.form.depIata')}
            placeholder="CDG"
            returnKeyType="next"
            submitBehavior="submit"
            onSubmitEditing={() => setFocus('arrIata')}
          />
        </View>
        <View style={styles.column}>
          <FormTextField
            {...identifierInputProps}
            control={control}
            name="arrIata"
            label={t('flights.form.arrIata')}
            placeholder="BER"
            returnKeyType="done"
          />
        </View>
      </View>
      <View style={styles.row}>
        <View style={styles.column}>{renderPicker('depTime')}</View>
        <View style={styles.column}>{renderPicker('arrTime')}</View>
      </View>
      {renderPicker('arrDate')}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.l },
  column: { flex: 1 },
});
