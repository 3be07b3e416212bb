import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use, useState, type ReactElement, type ReactNode } from 'react';
import { View, type RefreshControlProps, type StyleProp, type ViewStyle } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles, spacing } from '@/theme';

interface ScreenFrameProps {
  header?: ReactNode;
  children: ReactNode;
}

/** The page background below the status bar, for a screen that has its own list or map. */
export function ScreenFrame({ header, children }: ScreenFrameProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.frame, { paddingTop: insets.top }]}>
      {header}
      {children}
    </View>
  );
}

/** The padding and gaps of scrolling content. It clears the home bar where no tab bar does. */
export function useContentStyle(): StyleProp<ViewStyle> {
  const styles = useStyles();
  const bottomInset = useBottomInset();
  return [styles.content, { paddingBottom: spacing.xl + bottomInset }];
}

function useBottomInset(): number {
  const insets = useSafeAreaInsets();
  const isInsideTabs = use(BottomTabBarHeightContext) !== undefined;
  return isInsideTabs ? 0 : insets.bottom;
}

interface ScreenProps extends ScreenFrameProps {
  /** The main action. It stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  refreshControl?: ReactElement<RefreshControlProps>;
  contentStyle?: StyleProp<ViewStyle>;
}

/** A scrolling screen that keeps the focused field and the footer clear of the keyboard. */
export function Screen({ header, footer, refreshControl, contentStyle, children }: ScreenProps) {
  const styles = useStyles();
  const defaultContentStyle = useContentStyle();
  const bottomInset = useBottomInset();
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <ScreenFrame header={header}>
      <KeyboardAwareScrollView
        // Leaves space for the footer and for the error text below the focused field.
        bottomOffset={footerHeight + 2 * spacing.xxl}
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
        contentContainerStyle={[
          defaultContentStyle,
          Boolean(footer) && styles.contentAboveFooter,
          contentStyle,
        ]}
      >
        {children}
      </KeyboardAwareScrollView>
      {footer && (
        <KeyboardStickyView
          offset={{ opened: bottomInset }}
          style={[styles.footerBackground, { paddingBottom: bottomInset }]}
        >
          <View
            style={styles.footer}
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      )}
    </ScreenFrame>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: { flex: 1, backgroundColor: colors.page },
  content: { flexGrow: 1, gap: spacing.l, paddingHorizontal: spacing.xl, paddingTop: spacing.xs },
  contentAboveFooter: { paddingBottom: spacing.xl },
  footerBackground: { backgroundColor: colors.page },
  footer: { gap: spacing.m, paddingHorizontal: spacing.xl, paddingVertical: spacing.m },
}));
