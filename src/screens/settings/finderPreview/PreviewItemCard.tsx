import Mail from 'lucide-react-native/icons/mail';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Phone from 'lucide-react-native/icons/phone';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ItemTile } from '@/components/shared/ItemTile';
import { Card, Icon, Text } from '@/components/ui';
import { useAccount } from '@/store';
import { createThemedStyles, iconSizes, spacing } from '@/theme';

import { PreviewButton } from './PreviewButton';

const ITEM_TILE_SIZE = 72;
const EXAMPLE_ITEM = { type: 'suitcase', colour: 'blue', photoId: null } as const;

export function PreviewItemCard({ isLost }: { isLost: boolean }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const account = useAccount();
  const phone = account.sharePhone ? account.phone : null;
  const email = account.shareEmail ? account.email : null;

  return (
    <Card>
      {isLost && (
        <View style={styles.lostBanner}>
          <Icon icon={TriangleAlert} size={iconSizes.l} color="onPrimary" />
          <Text variant="label" color="onPrimary" style={styles.flexible}>
            {t('settings.preview.page.lost-banner')}
          </Text>
        </View>
      )}
      <View style={styles.item}>
        <ItemTile item={EXAMPLE_ITEM} size={ITEM_TILE_SIZE} />
        <View style={styles.flexible}>
          <Text variant="heading">{t('settings.preview.itemTitle')}</Text>
          <Text variant="small" color="secondaryText">
            {t('settings.preview.page.item-thanks')}
          </Text>
        </View>
      </View>
      {(phone || email) && (
        <View style={styles.contacts}>
          <View style={styles.buttons}>
            {phone && (
              <>
                <PreviewButton
                  variant="tinted"
                  icon={Phone}
                  label={t('settings.preview.page.contact-call')}
                />
                <PreviewButton
                  variant="tinted"
                  icon={MessageSquare}
                  label={t('settings.preview.page.contact-text')}
                />
              </>
            )}
            {email && (
              <PreviewButton
                variant="tinted"
                icon={Mail}
                label={t('settings.preview.page.contact-email')}
              />
            )}
          </View>
          <Text variant="small" color="secondaryText" align="center">
            {[phone, email].filter(Boolean).join(' · ')}
          </Text>
        </View>
      )}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  lostBanner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.m,
    paddingHorizontal: spacing.l,
    paddingVertical: spacing.m,
    backgroundColor: colors.lost,
  },
  item: { flexDirection: 'row', alignItems: 'center', gap: spacing.l, padding: spacing.l },
  flexible: { flex: 1 },
  contacts: { gap: spacing.m, paddingHorizontal: spacing.l, paddingBottom: spacing.l },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.s },
}));
