import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';

import {
  Field,
  Icon,
  Text,
  Touchable,
  useInputFrameStyles,
  type FieldProps,
} from '@/components/ui';
import { useDateFormatter } from '@/i18n/DateFormatterProvider';
import { useAdapters } from '@/services/AdaptersContext';
import { toCalendarDate } from '@/utils/calendarDate';

const DEFAULT_TIME = '12:00';

interface DateFieldProps extends FieldProps {
  mode?: 'date' | 'time';
  /** `YYYY-MM-DD` in `date` mode, `HH:mm` in `time` mode. */
  value: string | null;
  placeholder?: string;
  minimumDate?: string;
  maximumDate?: string;
  onChange: (value: string) => void;
}

/** A field that opens the system's date or time picker. */
export function DateField({
  mode = 'date',
  value,
  placeholder = '',
  minimumDate,
  maximumDate,
  onChange,
  ...fieldProps
}: DateFieldProps) {
  const { t } = useTranslation();
  const { DateTimePicker } = useAdapters();
  const { now, localeCode, formatWeekdayDate, formatTime } = useDateFormatter();
  const frameStyles = useInputFrameStyles();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  const today = toCalendarDate(now);
  const isDateMode = mode === 'date';
  const formatValue = (wallClockValue: string) =>
    isDateMode ? formatWeekdayDate(wallClockValue) : formatTime(`${today}T${wallClockValue}`);
  const displayedValue = value ? formatValue(value) : placeholder;

  return (
    <Field {...fieldProps}>
      <Touchable
        aria-label={`${fieldProps.label}, ${displayedValue}`}
        onPress={() => {
          Keyboard.dismiss();
          setIsPickerOpen(true);
        }}
        style={[frameStyles.frame, Boolean(fieldProps.error) && frameStyles.invalid]}
      >
        <Icon icon={isDateMode ? Calendar : Clock} color="mutedText" />
        <Text variant="body" color={value ? 'text' : 'mutedText'} style={styles.value}>
          {displayedValue}
        </Text>
      </Touchable>
      {isPickerOpen && (
        <DateTimePicker
          mode={mode}
          value={value ?? (isDateMode ? today : DEFAULT_TIME)}
          minimumDate={minimumDate}
          maximumDate={maximumDate}
          locale={localeCode}
          labels={{
            title: fieldProps.label,
            confirm: t('common.done'),
            cancel: t('common.cancel'),
          }}
          onConfirm={(pickedValue) => {
            setIsPickerOpen(false);
            onChange(pickedValue);
          }}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  value: { flex: 1 },
});
