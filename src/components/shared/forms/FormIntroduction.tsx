import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { IconTile, Rings, Text } from '@/components/ui';
import { spacing, type Tone } from '@/theme';

const ICON_TILE_SIZE = 54;
const RINGS_SIZE = 124;
/** Below this window height the icon would push the first field under the keyboard. */
const MIN_HEIGHT_FOR_ICON = 640;

interface FormIntroductionProps {
  icon: LucideIcon;
  tone?: Extract<Tone, 'primary' | 'lost'>;
  title: string;
  message: string;
}

export function FormIntroduction({
  icon,
  tone = 'primary',
  title,
  message,
}: FormIntroductionProps) {
  const { height } = useWindowDimensions();
  return (
    <View style={styles.introduction}>
      {height >= MIN_HEIGHT_FOR_ICON && (
        <View style={styles.icon}>
          <Rings size={RINGS_SIZE} color={tone}>
            <IconTile icon={icon} tone={tone} size={ICON_TILE_SIZE} isRound />
          </Rings>
        </View>
      )}
      <Text role="heading" variant="heading" align="center">
        {title}
      </Text>
      <Text variant="body" color="secondaryText" align="center">
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: spacing.s, paddingHorizontal: spacing.m, marginBottom: spacing.m },
  icon: { alignItems: 'center', marginBottom: spacing.m },
});
