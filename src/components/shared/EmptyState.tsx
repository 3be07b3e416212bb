import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, IconTile, Rings, Text } from '@/components/ui';
import { spacing, type Tone } from '@/theme';

const ICON_TILE_SIZE = 72;
const RINGS_SIZE = 168;

interface EmptyStateProps {
  icon?: LucideIcon;
  tone?: Tone;
  /** Replaces the icon in its rings. */
  illustration?: ReactNode;
  title: string;
  message: string;
  action?: { label: string; icon?: LucideIcon; onPress: () => void };
  children?: ReactNode;
}

/** Centres an illustration, an explanation and the next step in the available height. */
export function EmptyState({
  icon,
  tone = 'primary',
  illustration,
  title,
  message,
  action,
  children,
}: EmptyStateProps) {
  return (
    <View style={styles.container}>
      <View style={styles.explanation}>
        {illustration}
        {icon && (
          <Rings size={RINGS_SIZE} color={tone === 'lost' ? 'lost' : 'primary'}>
            <IconTile icon={icon} tone={tone} size={ICON_TILE_SIZE} isRound />
          </Rings>
        )}
        <Text role="heading" variant="heading" align="center" style={styles.title}>
          {title}
        </Text>
        <Text variant="body" color="secondaryText" align="center">
          {message}
        </Text>
      </View>
      {children}
      {action && <Button {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center', gap: spacing.xxl },
  explanation: { alignItems: 'center', gap: spacing.m, paddingHorizontal: spacing.xl },
  title: { marginTop: spacing.m },
});
