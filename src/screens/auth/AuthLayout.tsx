import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Text, Touchable } from '@/components/ui';
import { createThemedStyles, gradients, radii, sizes, spacing } from '@/theme';

import { AuthHero } from './AuthHero';

/** Keeps the submit button, which follows the last field and one line, above the keyboard. */
const KEYBOARD_CLEARANCE = sizes.touchTarget + sizes.button + 2 * spacing.xxxl;

interface AuthLayoutProps {
  title: string;
  /** The link between sign-in and sign-up. */
  alternative: { question: string; label: string; onPress: () => void };
  children: ReactNode;
}

export function AuthLayout({ title, alternative, children }: AuthLayoutProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();

  return (
    // The top inset does not scroll, so the light status bar always has blue behind it.
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      {isFocused && <StatusBar style="light" />}
      <KeyboardAwareScrollView
        bounces={false}
        bottomOffset={KEYBOARD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        style={styles.scrollView}
        contentContainerStyle={styles.content}
      >
        <AuthHero />
        <View style={[styles.sheet, { paddingBottom: insets.bottom + spacing.m }]}>
          <Text role="heading" variant="heading">
            {title}
          </Text>
          {children}
          <Touchable onPress={alternative.onPress} style={styles.alternative}>
            <Text color="secondaryText" align="center">
              {alternative.question}{' '}
              <Text variant="label" color="link">
                {alternative.label}
              </Text>
            </Text>
          </Touchable>
        </View>
      </KeyboardAwareScrollView>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: gradients.brand[0] },
  scrollView: { backgroundColor: colors.card },
  content: { flexGrow: 1 },
  sheet: {
    gap: spacing.l,
    marginTop: -radii.sheet,
    paddingTop: spacing.xxxl,
    paddingHorizontal: spacing.xxxl,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.card,
  },
  alternative: { justifyContent: 'center' },
}));
