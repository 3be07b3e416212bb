import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton, MAX_TITLE_SCALE, Text } from '@/components/ui';
import { sizes, spacing } from '@/theme';

interface StackHeaderProps {
  title: string;
  /** Shows a close button in place of the back button. */
  isModal?: boolean;
  trailing?: ReactNode;
}

export function StackHeader({ title, isModal = false, trailing }: StackHeaderProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <IconButton
        icon={isModal ? X : ChevronLeft}
        label={t(isModal ? 'common.close' : 'common.back')}
        onPress={() => navigation.goBack()}
      />
      <Text
        role="heading"
        variant="cardTitle"
        align="center"
        numberOfLines={2}
        maxFontSizeMultiplier={MAX_TITLE_SCALE}
        style={styles.title}
      >
        {title}
      </Text>
      <View style={styles.trailing}>{trailing}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.header,
    paddingHorizontal: spacing.m,
  },
  title: { flex: 1 },
  trailing: { minWidth: sizes.touchTarget },
});
