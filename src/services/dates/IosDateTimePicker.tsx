import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Modal, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button, Text } from '@/components/ui';
import { createThemedStyles, radii, spacing, useTheme } from '@/theme';

import type { DateTimePickerProps } from './dateTimePicker';
import { formatPickerValue, toPickerOptions } from './pickerValues';

/** The iOS picker is an inline control, so the app supplies its sheet and buttons. */
export function IosDateTimePicker(props: DateTimePickerProps) {
  const { mode, labels, locale, onConfirm, onCancel } = props;
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  const insets = useSafeAreaInsets();
  const options = toPickerOptions(props);
  const [date, setDate] = useState(options.value);

  return (
    <Modal transparent animationType="fade" onRequestClose={onCancel}>
      <View style={[styles.backdrop, { paddingTop: insets.top }]} onAccessibilityEscape={onCancel}>
        <ScrollView
          bounces={false}
          style={styles.sheet}
          contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.xl }]}
        >
          <Text role="heading" variant="heading">
            {labels.title}
          </Text>
          <DateTimePicker
            {...options}
            value={date}
            display={mode === 'date' ? 'inline' : 'spinner'}
            locale={locale}
            accentColor={colors.accent}
            themeVariant={isDark ? 'dark' : 'light'}
            style={styles.picker}
            onValueChange={(_event, pickedDate) => setDate(pickedDate)}
          />
          <Button label={labels.confirm} onPress={() => onConfirm(formatPickerValue(date, mode))} />
          <Button label={labels.cancel} variant="neutral" onPress={onCancel} />
        </ScrollView>
      </View>
    </Modal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  backdrop: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.backdrop },
  sheet: {
    flexGrow: 0,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.card,
  },
  content: { gap: spacing.m, padding: spacing.xl },
  picker: { alignSelf: 'center' },
}));
