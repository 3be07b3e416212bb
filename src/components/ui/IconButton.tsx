import type { LucideIcon } from 'lucide-react-native';

import { createThemedStyles, iconSizes, radii, shadows, type ColorName } from '@/theme';

import { Icon } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: LucideIcon;
  /** The accessible name. */
  label: string;
  variant?: 'plain' | 'primary' | 'floating';
  color?: ColorName;
}

export function IconButton({
  icon,
  label,
  variant = 'plain',
  color = variant === 'primary' ? 'onPrimary' : 'text',
  style,
  ...props
}: IconButtonProps) {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} style={[styles.button, styles[variant], style]} {...props}>
      <Icon icon={icon} size={iconSizes.xxl} color={color} />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
  plain: {},
  primary: { backgroundColor: colors.primary },
  floating: { backgroundColor: colors.card, boxShadow: shadows.floating },
}));
