import { View } from 'react-native';

import { Text } from '@/components/ui';
import { createThemedStyles, radii, spacing } from '@/theme';

/** A tag code in the outline of a luggage tag. */
export function TagCodeBadge({ tagCode }: { tagCode: string }) {
  const styles = useStyles();
  return (
    <View style={styles.badge}>
      <View style={styles.hole} />
      <Text variant="code" color="link">
        {tagCode}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.m,
    paddingStart: spacing.m + spacing.xxs,
    paddingEnd: spacing.l,
    paddingVertical: spacing.s,
    borderWidth: 1,
    borderColor: colors.strongTint,
    borderRadius: spacing.s,
    borderTopStartRadius: radii.card,
    borderBottomStartRadius: radii.card,
    backgroundColor: colors.tint,
  },
  hole: {
    width: 7,
    height: 7,
    borderRadius: radii.pill,
    borderWidth: 1.5,
    borderColor: colors.link,
  },
}));
