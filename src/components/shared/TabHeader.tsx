import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Button, IconButton, Text } from '@/components/ui';
import { spacing } from '@/theme';

/** Estimated glyph widths, to decide before the first layout what fits on the title's line. */
const TITLE_GLYPH_WIDTH = 15;
const LABEL_GLYPH_WIDTH = 7.5;
const FIXED_WIDTH = 104;

interface TabHeaderProps {
  title: string;
  subtitle?: string;
  /** An add button, reduced to its icon when the title needs the width. */
  addAction?: { label: string; onPress: () => void };
  trailing?: ReactNode;
}

export function TabHeader({ title, subtitle, addAction, trailing }: TabHeaderProps) {
  const { width, fontScale } = useWindowDimensions();
  const availableWidth = (width - FIXED_WIDTH) / fontScale;
  const titleWidth = title.length * TITLE_GLYPH_WIDTH;
  const labelWidth = (addAction?.label.length ?? 0) * LABEL_GLYPH_WIDTH;
  const hasWidthForLabel = titleWidth + labelWidth <= availableWidth;

  return (
    <View style={styles.header}>
      <View style={styles.texts}>
        <Text
          role="heading"
          variant={titleWidth <= availableWidth ? 'pageTitle' : 'heading'}
          numberOfLines={1}
          adjustsFontSizeToFit
          minimumFontScale={0.7}
        >
          {title}
        </Text>
        {subtitle && (
          <Text color="secondaryText" numberOfLines={2}>
            {subtitle}
          </Text>
        )}
      </View>
      {addAction &&
        (hasWidthForLabel ? (
          <Button icon={Plus} shape="pill" {...addAction} />
        ) : (
          <IconButton icon={Plus} variant="primary" {...addAction} />
        ))}
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.l,
    paddingStart: spacing.xxl,
    paddingEnd: spacing.xl,
    paddingVertical: spacing.m,
  },
  texts: { flex: 1 },
});
