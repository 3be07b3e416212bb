import { addDays } from 'date-fns/addDays';
import Plane from 'lucide-react-native/icons/plane';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DateField } from '@/components/shared/forms/DateField';
import { identifierInputProps } from '@/components/shared/forms/inputProps';
import { Chip, FormTextField } from '@/components/ui';
import { useDateFormatter } from '@/i18n/DateFormatterProvider';
import { spacing } from '@/theme';
import { toCalendarDate } from '@/utils/calendarDate';

import type { FlightSearch } from './flightSchemas';

// Yesterday is for a bag that did not arrive.
const SUGGESTED_DAY_OFFSETS = [-1, 0, 1];

interface FlightSearchFieldsProps {
  control: Control<FlightSearch>;
  /** Shows the hint and the suggested days, which are replaced by the flight's details. */
  showsGuidance: boolean;
  returnKeyType: 'next' | 'search';
  onChange: () => void;
  onSubmit: () => void;
}

export function FlightSearchFields({
  control,
  showsGuidance,
  returnKeyType,
  onChange,
  onSubmit,
}: FlightSearchFieldsProps) {
  const { t } = useTranslation();
  const { now, formatDay } = useDateFormatter();
  const { field: dateField } = useController({ control, name: 'date' });
  const suggestedDates = SUGGESTED_DAY_OFFSETS.map((offset) =>
    toCalendarDate(addDays(now, offset)),
  );

  function changeDate(date: string) {
    dateField.onChange(date);
    onChange();
  }

  return (
    <>
      <FormTextField
        control={control}
        name="flightIata"
        label={t('flights.form.number')}
        hint={showsGuidance ? t('flights.form.numberHint') : undefined}
        icon={Plane}
        placeholder="AF1234"
        autoFocus
        {...identifierInputProps}
        returnKeyType={returnKeyType}
        onChange={onChange}
        onSubmitEditing={onSubmit}
      />
      <DateField label={t('flights.form.date')} value={dateField.value} onChange={changeDate} />
      {showsGuidance && (
        <View role="radiogroup" aria-label={t('flights.form.date')} style={styles.suggestions}>
          {suggestedDates.map((date) => (
            <Chip
              key={date}
              label={formatDay(date)}
              isSelected={date === dateField.value}
              onPress={() => changeDate(date)}
            />
          ))}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  suggestions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.s },
});
