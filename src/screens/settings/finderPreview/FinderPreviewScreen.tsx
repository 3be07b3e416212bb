import Languages from 'lucide-react-native/icons/languages';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Screen } from '@/components/shared/Screen';
import { StackHeader } from '@/components/shared/StackHeader';
import { Icon, Illustration, RowGroup, SegmentedControl, Text } from '@/components/ui';
import { LANGUAGE_NAMES } from '@/hooks/useLanguageChoice';
import { useLanguage } from '@/i18n/useLanguage';
import { createThemedStyles, iconSizes, radii, shadows, spacing } from '@/theme';

import { ContactShareRow } from '../ContactShareRow';
import { UnsentSharingNotice } from '../UnsentSharingNotice';
import { PreviewItemCard } from './PreviewItemCard';
import { PreviewMessageForm } from './PreviewMessageForm';

const LOGO_SIZE = 24;
const STATUSES = ['normal', 'lost'] as const;

/** Draws the finder page from local state: loading the real page would record a scan. */
export function FinderPreviewScreen() {
  const { t } = useTranslation();
  const styles = useStyles();
  const language = useLanguage();
  const [status, setStatus] = useState<(typeof STATUSES)[number]>('normal');

  return (
    <Screen header={<StackHeader title={t('settings.preview.title')} />}>
      <RowGroup>
        <ContactShareRow contact="phone" />
        <ContactShareRow contact="email" />
      </RowGroup>
      <UnsentSharingNotice />
      <SegmentedControl
        label={t('settings.preview.status')}
        options={STATUSES.map((value) => ({ value, label: t(`common.itemStatuses.${value}`) }))}
        value={status}
        isFullWidth
        onChange={setStatus}
      />
      <View role="region" aria-label={t('settings.preview.caption')} style={styles.window}>
        <Text variant="caption" color="secondaryText" align="center" style={styles.caption}>
          {t('settings.preview.caption')}
        </Text>
        <View style={styles.page}>
          <View aria-hidden style={styles.pageHeader}>
            <Illustration name="logo" size={LOGO_SIZE} />
            <Text variant="cardTitle" style={styles.brand}>
              Revoir
            </Text>
            <Icon icon={Languages} size={iconSizes.m} color="link" />
            <Text color="link">{LANGUAGE_NAMES[language]}</Text>
          </View>
          <PreviewItemCard isLost={status === 'lost'} />
          <PreviewMessageForm />
        </View>
      </View>
      <Text variant="small" color="secondaryText" align="center">
        {t('settings.preview.footnote')}
      </Text>
    </Screen>
  );
}

const useStyles = createThemedStyles((colors) => ({
  window: {
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: colors.strongBorder,
    backgroundColor: colors.page,
    boxShadow: shadows.floating,
    overflow: 'hidden',
  },
  caption: { padding: spacing.m, backgroundColor: colors.fill },
  page: { gap: spacing.l, padding: spacing.l },
  pageHeader: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  brand: { flex: 1 },
}));
