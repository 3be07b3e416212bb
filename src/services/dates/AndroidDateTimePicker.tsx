import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { getCalendars } from 'expo-localization';
import { useEffect, useEffectEvent } from 'react';

import type { DateTimePickerProps } from './dateTimePicker';
import { formatPickerValue, toPickerOptions } from './pickerValues';

/** Uses the imperative API: the library's component reopens its dialog on every render. */
export function AndroidDateTimePicker(props: DateTimePickerProps) {
  const { mode, labels } = props;
  const confirmDate = useEffectEvent((date: Date) =>
    props.onConfirm(formatPickerValue(date, mode)),
  );
  const cancelPicker = useEffectEvent(() => props.onCancel());
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      ...toPickerOptions(props),
      is24Hour: getCalendars()[0].uses24hourClock ?? true,
      positiveButton: { label: labels.confirm },
      negativeButton: { label: labels.cancel },
      onValueChange: (_event, date) => confirmDate(date),
      onDismiss: () => cancelPicker(),
    }),
  );

  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);

  return null;
}
