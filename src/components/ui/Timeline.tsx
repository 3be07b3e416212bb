import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';

import { createThemedStyles, iconSizes, radii, spacing } from '@/theme';

import { Card } from './Card';
import { Icon } from './Icon';
import { Text } from './Text';

export interface TimelineEntry {
  key: string;
  title: string;
  description?: string;
  date?: string;
  state: 'done' | 'current' | 'inactive';
}

export function Timeline({ entries }: { entries: TimelineEntry[] }) {
  const styles = useStyles();
  return (
    <Card role="list" style={styles.card}>
      {entries.map((entry, index) => (
        <View key={entry.key} role="listitem" style={styles.entry}>
          <View style={styles.rail}>
            <View style={[styles.marker, styles[entry.state]]}>
              {entry.state === 'done' && (
                <Icon icon={Check} size={iconSizes.xs} color="onPrimary" />
              )}
            </View>
            {index < entries.length - 1 && <View style={styles.connector} />}
          </View>
          <View style={styles.texts}>
            <View style={styles.titleRow}>
              <Text variant="label" style={styles.title}>
                {entry.title}
              </Text>
              {entry.date && (
                <Text variant="small" color={entry.state === 'current' ? 'link' : 'secondaryText'}>
                  {entry.date}
                </Text>
              )}
            </View>
            {entry.description && (
              <Text variant="small" color="secondaryText">
                {entry.description}
              </Text>
            )}
          </View>
        </View>
      ))}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { paddingHorizontal: spacing.xl, paddingTop: spacing.xl, paddingBottom: spacing.xxs },
  entry: { flexDirection: 'row', gap: spacing.l },
  rail: { alignItems: 'center' },
  marker: {
    width: 20,
    height: 20,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  done: { backgroundColor: colors.confirmed },
  current: { borderWidth: 6, borderColor: colors.primary, backgroundColor: colors.onPrimary },
  inactive: { borderWidth: 2, borderColor: colors.inputBorder },
  connector: { flex: 1, width: 2, marginVertical: spacing.xxs, backgroundColor: colors.border },
  texts: { flex: 1, paddingBottom: spacing.l + spacing.xxs },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.m,
  },
  title: { flexShrink: 1 },
}));
