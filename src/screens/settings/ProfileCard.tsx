import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, Icon, Text, Touchable } from '@/components/ui';
import { useAccount } from '@/store';
import { createThemedStyles, iconSizes, radii, sizes, spacing } from '@/theme';

import { getInitials } from './initials';

export function ProfileCard() {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { displayName, signInEmail } = useAccount();

  return (
    <Card>
      <Touchable
        accessibilityHint={t('settings.details.hint')}
        onPress={() => navigation.navigate('ContactDetails')}
        style={styles.row}
      >
        <View aria-hidden style={styles.avatar}>
          <Text variant="cardTitle" color="link" allowFontScaling={false}>
            {getInitials(displayName)}
          </Text>
        </View>
        <View style={styles.texts}>
          <Text variant="cardTitle" numberOfLines={2}>
            {displayName || t('settings.details.title')}
          </Text>
          <Text variant="small" color="secondaryText" numberOfLines={1}>
            {signInEmail ?? t('settings.appleAccount')}
          </Text>
        </View>
        <Icon icon={ChevronRight} size={iconSizes.l} color="mutedText" />
      </Touchable>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.l, padding: spacing.l },
  avatar: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.strongTint,
  },
  texts: { flex: 1 },
}));
