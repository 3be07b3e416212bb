import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import { Icon, Text } from '@/components/ui';
import { createThemedStyles, iconSizes, radii, sizes, spacing } from '@/theme';

const LABEL_COLORS = { primary: 'onPrimary', tinted: 'link', outline: 'link' } as const;

interface PreviewButtonProps {
  label: string;
  icon?: LucideIcon;
  variant: keyof typeof LABEL_COLORS;
}

/** The appearance of a finder page button. It is not a control. */
export function PreviewButton({ label, icon, variant }: PreviewButtonProps) {
  const styles = useStyles();
  const color = LABEL_COLORS[variant];
  return (
    <View style={[styles.button, styles[variant]]}>
      {icon && <Icon icon={icon} size={iconSizes.m} color={color} />}
      <Text variant="label" color={color} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.s,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.m,
    borderRadius: radii.control,
  },
  primary: { backgroundColor: colors.primary },
  tinted: { backgroundColor: colors.tint },
  outline: { borderWidth: 1, borderColor: colors.strongBorder, backgroundColor: colors.card },
  label: { flexShrink: 1 },
}));
