import Check from 'lucide-react-native/icons/check';
import Nfc from 'lucide-react-native/icons/nfc';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, useWindowDimensions, View } from 'react-native';

import { Gradient, IconTile, Illustration, Rings, Text } from '@/components/ui';
import { gradients, radii, shadows, spacing } from '@/theme';

const MAX_RINGS_SIZE = 328;
const MIN_RINGS_SIZE = 120;
/** The window height that the header, the texts and the actions need. */
const RESERVED_HEIGHT = 516;
const DISC_SCALE = 0.43;

const RESULT_STYLES = {
  idle: { icon: Nfc, tone: 'neutral', ringColor: 'mutedText' },
  failed: { icon: TriangleAlert, tone: 'lost', ringColor: 'lost' },
  succeeded: { icon: Check, tone: 'confirmed', ringColor: 'confirmed' },
} as const;

export interface NfcStatusProps {
  state: 'waiting' | keyof typeof RESULT_STYLES;
  title: string;
  message: string;
  children?: ReactNode;
}

/** The state of an NFC session, centred in the available height. */
export function NfcStatus({ state, title, message, children }: NfcStatusProps) {
  const { height } = useWindowDimensions();
  const ringsSize = Math.max(MIN_RINGS_SIZE, Math.min(MAX_RINGS_SIZE, height - RESERVED_HEIGHT));

  // The status changes without a touch on the screen, so no focus change would announce it.
  useEffect(() => AccessibilityInfo.announceForAccessibility(title), [title]);

  return (
    <View style={styles.container}>
      {state === 'waiting' ? (
        <Rings size={ringsSize} isPulsing>
          <LogoDisc size={Math.round(ringsSize * DISC_SCALE)} />
        </Rings>
      ) : (
        <ResultRings state={state} size={Math.max(MIN_RINGS_SIZE, ringsSize * 0.7)} />
      )}
      <View style={styles.texts}>
        <Text role="heading" variant="heading" align="center">
          {title}
        </Text>
        <Text variant="body" color="secondaryText" align="center">
          {message}
        </Text>
      </View>
      {children}
    </View>
  );
}

function LogoDisc({ size }: { size: number }) {
  return (
    <View style={[styles.disc, { width: size, height: size }]}>
      <Gradient colors={gradients.brand} />
      <Illustration name="logo-inverse" size={size * 0.68} />
    </View>
  );
}

function ResultRings({ state, size }: { state: keyof typeof RESULT_STYLES; size: number }) {
  const { icon, tone, ringColor } = RESULT_STYLES[state];
  return (
    <Rings size={size} color={ringColor}>
      <IconTile icon={icon} tone={tone} size={size * DISC_SCALE} isRound />
    </Rings>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
    paddingBottom: spacing.m,
  },
  texts: { alignSelf: 'stretch', gap: spacing.m, paddingHorizontal: spacing.l },
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    boxShadow: shadows.floating,
    overflow: 'hidden',
  },
});
