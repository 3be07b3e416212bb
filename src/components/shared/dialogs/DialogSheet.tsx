import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button, Icon, IconTile, Row, RowGroup, Text } from '@/components/ui';
import { createThemedStyles, radii, shadows, sizes, spacing } from '@/theme';

export interface DialogOption {
  label: string;
  description?: string;
  icon?: LucideIcon;
  isSelected?: boolean;
  isDestructive?: boolean;
}

export interface DialogContent {
  title: string;
  message?: string;
  cancelLabel?: string;
  options: DialogOption[];
  layout: 'buttons' | 'rows';
}

interface DialogSheetProps {
  content: DialogContent;
  onClose: (optionIndex: number | null) => void;
}

export function DialogSheet({ content, onClose }: DialogSheetProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { title, message, cancelLabel, options, layout } = content;

  return (
    <View
      style={[styles.backdrop, { paddingTop: insets.top + spacing.xl }]}
      onAccessibilityEscape={() => onClose(null)}
    >
      <View
        style={StyleSheet.absoluteFill}
        onStartShouldSetResponder={() => true}
        onResponderRelease={() => onClose(null)}
      />
      <ScrollView
        bounces={false}
        style={styles.sheet}
        contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.xl }]}
      >
        <View style={styles.texts}>
          <Text role="heading" variant="heading">
            {title}
          </Text>
          {message && (
            <Text variant="body" color="secondaryText">
              {message}
            </Text>
          )}
        </View>
        {layout === 'rows' ? (
          <RowGroup leadingSize={options[0]?.icon ? sizes.smallTile : 0}>
            {options.map((option, index) => (
              <OptionRow key={index} option={option} onPress={() => onClose(index)} />
            ))}
          </RowGroup>
        ) : (
          options.map((option, index) => (
            <Button
              key={index}
              label={option.label}
              variant={option.isDestructive ? 'danger' : 'primary'}
              onPress={() => onClose(index)}
            />
          ))
        )}
        <Button
          label={cancelLabel ?? t('common.cancel')}
          variant="neutral"
          onPress={() => onClose(null)}
        />
      </ScrollView>
    </View>
  );
}

function OptionRow({ option, onPress }: { option: DialogOption; onPress: () => void }) {
  const { label, description, icon, isSelected, isDestructive } = option;
  return (
    <Row
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      title={label}
      titleColor={isDestructive ? 'dangerText' : 'text'}
      subtitle={description}
      leading={icon && <IconTile icon={icon} tone={isDestructive ? 'danger' : 'info'} />}
      trailing={isSelected ? <Icon icon={Check} color="accent" /> : null}
      onPress={onPress}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  backdrop: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.backdrop },
  sheet: {
    flexGrow: 0,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.card,
    boxShadow: shadows.sheet,
  },
  content: { gap: spacing.m, paddingHorizontal: spacing.xl, paddingTop: spacing.xxxl },
  texts: { gap: spacing.s, paddingHorizontal: spacing.xs, marginBottom: spacing.m },
}));
