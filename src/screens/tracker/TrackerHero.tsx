import Navigation from 'lucide-react-native/icons/navigation';
import Radar from 'lucide-react-native/icons/radar';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import type { Item, TrackerAssignment } from '@/api/types';
import { ItemTile } from '@/components/shared/ItemTile';
import { SyncBadge } from '@/components/shared/SyncBadge';
import { Button, Card, IconTile, Rings, Text } from '@/components/ui';
import type { FindMy } from '@/hooks/useFindMy';
import { useDateFormatter } from '@/i18n/DateFormatterProvider';
import { createThemedStyles, spacing } from '@/theme';

const MAX_RINGS_SIZE = 112;
const MAX_LARGE_NAME_LENGTH = 20;

interface TrackerHeroProps {
  item?: Item;
  assignment?: TrackerAssignment;
  findMy: FindMy;
}

/** Where the tracker is, and the way to its live location. */
export function TrackerHero({ item, assignment, findMy }: TrackerHeroProps) {
  const { t } = useTranslation();
  const { formatWeekdayDate, formatTime } = useDateFormatter();
  const styles = useStyles();
  const ringsSize = Math.min(MAX_RINGS_SIZE, useWindowDimensions().width * 0.29);
  const title = item?.name ?? t('tracker.unassigned');

  return (
    <Card>
      <View style={styles.summary}>
        <Rings size={ringsSize} isPulsing={Boolean(item)}>
          {item ? (
            <ItemTile item={item} size={ringsSize * 0.6} isRound />
          ) : (
            <IconTile icon={Radar} tone="primary" size={ringsSize / 2} isRound />
          )}
        </Rings>
        <View aria-live="polite" style={styles.texts}>
          {item && <Text color="secondaryText">{t('tracker.assignedTo')}</Text>}
          <Text
            role="heading"
            variant={title.length > MAX_LARGE_NAME_LENGTH ? 'cardTitle' : 'heading'}
            style={styles.title}
          >
            {title}
          </Text>
          <Text variant="small" color="secondaryText">
            {assignment
              ? t('tracker.since', {
                  day: formatWeekdayDate(assignment.from),
                  time: formatTime(assignment.from),
                })
              : t('tracker.chooseItem')}
          </Text>
          <SyncBadge operationKey="tracker" />
        </View>
      </View>
      {findMy.hasFindMy && (
        <View style={styles.actions}>
          <Button icon={Navigation} label={t('tracker.showLocation')} onPress={findMy.openFindMy} />
          <Text variant="small" color="secondaryText" align="center">
            {item ? t('tracker.pickNamed', { name: item.name }) : t('tracker.pickUnnamed')}
          </Text>
        </View>
      )}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xl,
    padding: spacing.l,
    backgroundColor: colors.tint,
  },
  texts: { flex: 1, alignItems: 'flex-start', gap: spacing.xxs },
  title: { maxWidth: '100%' },
  actions: { gap: spacing.m, padding: spacing.l },
}));
