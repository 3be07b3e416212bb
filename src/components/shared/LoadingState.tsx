import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, Pulse } from '@/components/ui';
import { createThemedStyles, radii, spacing } from '@/theme';

interface LoadingStateProps {
  cardCount?: number;
  tileSize?: number;
}

/** Skeleton cards in the shape of the list that is loading. */
export function LoadingState({ cardCount = 3, tileSize = 56 }: LoadingStateProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View role="progressbar" accessible aria-label={t('common.loading')}>
      <Pulse minOpacity={0.5} style={styles.list}>
        {Array.from({ length: cardCount }, (_, index) => (
          <Card key={index} style={styles.card}>
            <View style={[styles.tile, { width: tileSize, height: tileSize }]} />
            <View style={styles.lines}>
              <View style={[styles.line, { width: '60%' }]} />
              <View style={[styles.line, { width: '85%' }]} />
            </View>
          </Card>
        ))}
      </Pulse>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  list: { gap: spacing.l },
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.l, padding: spacing.l },
  tile: { borderRadius: radii.itemTile, backgroundColor: colors.border },
  lines: { flex: 1, gap: spacing.l },
  line: { height: 12, borderRadius: radii.pill, backgroundColor: colors.border },
}));
