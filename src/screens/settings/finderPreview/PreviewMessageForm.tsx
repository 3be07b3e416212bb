import MapPin from 'lucide-react-native/icons/map-pin';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/ui';
import { createThemedStyles, radii, sizes, spacing } from '@/theme';

import { PreviewButton } from './PreviewButton';

const FINDER_PRESETS = [
  'at_baggage_office',
  'with_finder',
  'at_hotel_reception',
  'with_police',
] as const;

export function PreviewMessageForm() {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.form}>
      <Text variant="cardTitle">{t('settings.preview.page.form-heading')}</Text>
      <View style={styles.presets}>
        {FINDER_PRESETS.map((preset) => (
          <View key={preset} style={styles.preset}>
            <Text variant="small" weight="medium" align="center">
              {t(`common.messagePresets.${preset}`)}
            </Text>
          </View>
        ))}
      </View>
      <View style={styles.messageField}>
        <Text color="mutedText">{t('settings.preview.page.message-placeholder')}</Text>
      </View>
      <PreviewButton
        variant="outline"
        icon={MapPin}
        label={t('settings.preview.page.location-share')}
      />
      <Text variant="caption" color="secondaryText" align="center">
        {t('settings.preview.page.location-hint')}
      </Text>
      <PreviewButton variant="primary" label={t('settings.preview.page.send')} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  form: { gap: spacing.m },
  presets: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.m },
  preset: {
    flexGrow: 1,
    flexBasis: '40%',
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.m,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.strongBorder,
    backgroundColor: colors.card,
  },
  messageField: {
    minHeight: 72,
    padding: spacing.l,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.card,
  },
}));
