import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';

import { Text } from './Text';
import { Touchable } from './Touchable';

interface SectionProps {
  title: string;
  /** Muted text at the end of the title row. */
  note?: string;
  action?: { label: string; onPress: () => void };
  children?: ReactNode;
}

export function Section({ title, note, action, children }: SectionProps) {
  return (
    <View style={styles.section}>
      <View style={styles.header}>
        <Text role="heading" variant="section" color="secondaryText" style={styles.title}>
          {title}
        </Text>
        {note && (
          <Text variant="small" color="mutedText" align="right" style={styles.note}>
            {note}
          </Text>
        )}
        {action && (
          <Touchable onPress={action.onPress} style={styles.action}>
            <Text variant="label" color="link">
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.m, marginTop: spacing.xs },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.m,
    paddingHorizontal: spacing.xs,
  },
  title: { flex: 1 },
  note: { maxWidth: '60%' },
  // The negative margin keeps the 44-point target from making the title row taller.
  action: { justifyContent: 'center', alignItems: 'flex-end', marginVertical: -spacing.l },
});
