import { View } from 'react-native';

import { createThemedStyles, radii, spacing } from '@/theme';

import { Text } from './Text';

/** Numbered instructions. */
export function StepList({ steps }: { steps: string[] }) {
  const styles = useStyles();
  return (
    <View role="list" style={styles.list}>
      {steps.map((step, index) => (
        <View key={step} role="listitem" style={styles.step}>
          <View style={styles.number}>
            <Text variant="chip" color="link">
              {index + 1}
            </Text>
          </View>
          <Text style={styles.text}>{step}</Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  list: { gap: spacing.l },
  step: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.l },
  number: {
    minWidth: 24,
    minHeight: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.tint,
  },
  text: { flex: 1, paddingTop: spacing.xxs },
}));
