import { toast, Toasts } from '@backpackapp-io/react-native-toast';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { View } from 'react-native';

import { Icon, Text } from '@/components/ui';
import { createThemedStyles, radii, shadows, sizes, spacing } from '@/theme';
import { playOutcomeHaptic } from '@/utils/haptics';

const OUTCOMES = {
  success: { icon: CircleCheck, color: 'successText', durationMs: 3000 },
  error: { icon: CircleAlert, color: 'dangerText', durationMs: 5000 },
} as const;

type Outcome = keyof typeof OUTCOMES;

/** Shows `message` and plays the outcome's haptic. */
export function showToast(outcome: Outcome, message: string): void {
  playOutcomeHaptic(outcome);
  // `globalLimit` only hides an earlier toast, which would return after this one.
  toast.remove();
  toast(message, {
    duration: OUTCOMES[outcome].durationMs,
    accessabilityMessage: message,
    disableShadow: true,
    customToast: ({ width }) => <ToastContent outcome={outcome} message={message} width={width} />,
  });
}

/** Toasts appear below the header, so that they never cover its buttons. */
export function ToastHost() {
  return (
    <Toasts
      preventScreenReaderFromHiding
      globalLimit={1}
      globalAnimationType="fade"
      extraInsets={{ top: sizes.touchTarget }}
      defaultStyle={{ pressable: { pointerEvents: 'none' } }}
    />
  );
}

interface ToastContentProps {
  outcome: Outcome;
  message: string;
  width?: number;
}

function ToastContent({ outcome, message, width }: ToastContentProps) {
  const styles = useStyles();
  const { icon, color } = OUTCOMES[outcome];
  return (
    <View role="status" style={[styles.toast, { width }]}>
      <Icon icon={icon} color={color} />
      <Text variant="label" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.l,
    minHeight: sizes.button,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.l,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.strongBorder,
    backgroundColor: colors.card,
    boxShadow: shadows.floating,
  },
  message: { flex: 1 },
}));
