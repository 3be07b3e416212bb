import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useErrorAnnouncement } from '@/hooks/useErrorAnnouncement';
import { createThemedStyles, iconSizes, radii, sizes, spacing } from '@/theme';

import { Icon } from './Icon';
import { Text } from './Text';

export interface FieldProps {
  label: string;
  /** Muted text after the label, such as the selected value or "optional". */
  labelNote?: string;
  hint?: string;
  error?: string;
}

/** The label above a control, and its hint or error below. */
export function Field({
  label,
  labelNote,
  hint,
  error,
  children,
}: FieldProps & { children: ReactNode }) {
  useErrorAnnouncement(error);
  return (
    <View style={styles.field}>
      <Text variant="label">
        {label}
        {labelNote && <Text color="secondaryText"> · {labelNote}</Text>}
      </Text>
      {children}
      {error && (
        <View role="alert" aria-live="polite" style={styles.error}>
          <Icon icon={CircleAlert} size={iconSizes.m} color="dangerText" />
          <Text variant="small" color="dangerText" style={styles.errorText}>
            {error}
          </Text>
        </View>
      )}
      {hint && !error && (
        <Text variant="small" color="secondaryText">
          {hint}
        </Text>
      )}
    </View>
  );
}

/** The outline shared by text inputs and by controls that look like one. */
export const useInputFrameStyles = createThemedStyles((colors) => ({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.m + spacing.xxs,
    minHeight: sizes.input,
    paddingStart: spacing.l,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.accent, boxShadow: `0 0 0 1px ${colors.accent}` },
  invalid: { borderColor: colors.dangerText },
  invalidFocused: { boxShadow: `0 0 0 1px ${colors.dangerText}` },
}));

const styles = StyleSheet.create({
  field: { gap: spacing.s },
  error: { flexDirection: 'row', alignItems: 'center', gap: spacing.s },
  errorText: { flex: 1 },
});
