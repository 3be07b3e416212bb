import { useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import IdCard from 'lucide-react-native/icons/id-card';
import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { ItemTile } from '@/components/shared/ItemTile';
import { TagCodeBadge } from '@/components/shared/TagCodeBadge';
import { Button, Card, Gradient, Icon, IconButton, Perforation, Text } from '@/components/ui';
import { useDateFormatter } from '@/i18n/DateFormatterProvider';
import { createThemedStyles, gradients, iconSizes, spacing } from '@/theme';

import { getClaimFacts, type ClaimSubject } from './claimFacts';

/** An agent needs to recognise a photo, so it is larger than a drawing. */
const PHOTO_SIZE = 104;
const ILLUSTRATION_SIZE = 72;
const MIN_FACT_WIDTH = 120;

/** What to show at the baggage desk. It reads only the cache, so it works offline. */
export function DeskCard({ subject }: { subject: ClaimSubject }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const facts = getClaimFacts(t, useDateFormatter(), subject);
  const minWidth = MIN_FACT_WIDTH * useWindowDimensions().fontScale;
  const { item } = subject;
  const editDescription = () => navigation.navigate('ClaimDescription', { itemId: item.id });

  return (
    <Card style={styles.card}>
      <View style={styles.banner}>
        <Gradient colors={gradients.pass} direction="horizontal" />
        <View>
          <Icon icon={IdCard} color="onPrimary" />
        </View>
        <Text role="heading" variant="section" color="onPrimary" style={styles.flexible}>
          {t('claim.card.title')}
        </Text>
        <IconButton
          icon={Pencil}
          label={t('claim.description.title')}
          color="onPrimary"
          onPress={editDescription}
        />
      </View>
      <View style={styles.body}>
        <View style={styles.identity}>
          <ItemTile item={item} size={item.photoId ? PHOTO_SIZE : ILLUSTRATION_SIZE} />
          <View style={styles.flexible}>
            <Text variant="cardTitle">{item.name}</Text>
            <Text variant="caption" color="mutedText" style={styles.receiptLabel}>
              {t('claim.facts.receiptNumber')}
            </Text>
            {item.receiptNumber ? (
              <Text variant="heading" selectable>
                {item.receiptNumber}
              </Text>
            ) : (
              <Text color="secondaryText">{t('claim.card.noReceipt')}</Text>
            )}
          </View>
        </View>
        <View style={styles.facts}>
          {facts.map(({ label, value, isWide }) => (
            <View
              key={label}
              accessible
              style={isWide ? styles.wideFact : [styles.fact, { minWidth }]}
            >
              <Text variant="caption" color="mutedText">
                {label}
              </Text>
              <Text variant="label">{value}</Text>
            </View>
          ))}
        </View>
        {!item.brand && !item.contents && (
          <Button
            label={t('claim.card.addDescription')}
            variant="tinted"
            shape="compact"
            onPress={editDescription}
          />
        )}
      </View>
      <Perforation />
      <View style={styles.stub}>
        {item.idTagCode && <TagCodeBadge tagCode={item.idTagCode} />}
        <View style={styles.availability}>
          <Icon icon={CircleCheck} size={iconSizes.s} color="successText" />
          <Text variant="caption" color="successText">
            {t('claim.card.availableOffline')}
          </Text>
        </View>
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { borderColor: colors.strongBorder },
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.m,
    paddingVertical: spacing.xxs,
    paddingStart: spacing.xl,
    paddingEnd: spacing.xs,
    backgroundColor: gradients.pass[0],
  },
  flexible: { flex: 1 },
  body: { gap: spacing.l, paddingHorizontal: spacing.xl, paddingTop: spacing.l },
  identity: { flexDirection: 'row', alignItems: 'center', gap: spacing.l },
  receiptLabel: { marginTop: spacing.xs },
  facts: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.m },
  fact: { width: '50%', paddingEnd: spacing.xs },
  wideFact: { width: '100%' },
  stub: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.m,
    paddingHorizontal: spacing.xl,
    paddingBottom: spacing.l,
  },
  availability: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
}));
