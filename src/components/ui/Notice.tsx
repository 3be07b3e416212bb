import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useErrorAnnouncement } from '@/hooks/useErrorAnnouncement';
import { radii, spacing, tones, useTheme, type Tone } from '@/theme';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface NoticeProps {
  tone?: Tone;
  icon?: LucideIcon;
  title?: string;
  message: string;
  actions?: { label: string; onPress: () => void }[];
  onDismiss?: () => void;
}

/** An inline message. The `danger` tone is announced as an alert. */
export function Notice({
  tone = 'info',
  icon = tone === 'danger' ? CircleAlert : Info,
  title,
  message,
  actions = [],
  onDismiss,
}: NoticeProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { foreground, background } = tones[tone];
  useErrorAnnouncement(tone === 'danger' ? [title, message].filter(Boolean).join('. ') : undefined);
  return (
    <View
      role={tone === 'danger' ? 'alert' : undefined}
      aria-live="polite"
      style={[
        styles.notice,
        actions.length > 0 && styles.noticeWithActions,
        { backgroundColor: colors[background] },
      ]}
    >
      <Icon icon={icon} color={foreground} />
      <View style={styles.texts}>
        {title && (
          <Text variant="label" color={tone === 'neutral' ? 'text' : foreground}>
            {title}
          </Text>
        )}
        <Text variant="small" color={foreground}>
          {message}
        </Text>
        <View style={styles.actions}>
          {actions.map((action) => (
            <Touchable key={action.label} onPress={action.onPress} style={styles.action}>
              <Text variant="section" color={foreground} style={styles.actionLabel}>
                {action.label}
              </Text>
            </Touchable>
          ))}
        </View>
      </View>
      {onDismiss && (
        <IconButton
          icon={X}
          label={t('common.dismiss')}
          color={foreground}
          onPress={onDismiss}
          style={styles.dismissButton}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.l,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.l,
    borderRadius: radii.card,
  },
  noticeWithActions: { alignItems: 'flex-start', paddingBottom: 0 },
  texts: { flex: 1 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xxl },
  action: { justifyContent: 'center', maxWidth: '100%' },
  actionLabel: { textDecorationLine: 'underline' },
  dismissButton: { margin: -spacing.l, marginStart: -spacing.m },
});
