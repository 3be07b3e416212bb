import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import type { Item } from '@/api/types';
import { ItemTile } from '@/components/shared/ItemTile';
import { PagedRowGroup } from '@/components/shared/PagedRowGroup';
import { IconTile, Row, RowGroup, Section, Text } from '@/components/ui';
import { useRunAction } from '@/hooks/useRunAction';
import { useActions, useItems } from '@/store';
import { createThemedStyles, radii, sizes, spacing } from '@/theme';

/** The items that the tracker can move to. The whole row is the control. */
export function ReassignmentList({ currentItemId }: { currentItemId: string | null }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { assignTracker } = useActions();
  const runAction = useRunAction();
  const styles = useStyles();
  const { width } = useWindowDimensions();
  const otherItems = useItems().filter(({ id }) => id !== currentItemId);

  const renderItem = (item: Item) => (
    <Row
      key={item.id}
      title={item.name}
      aria-label={t('tracker.moveTo', { name: item.name })}
      leading={<ItemTile item={item} size={sizes.rowTile} />}
      trailing={
        <View style={[styles.pill, { maxWidth: width / 3 }]}>
          <Text variant="small" weight="semibold" color="link" align="center">
            {t('tracker.moveHere')}
          </Text>
        </View>
      }
      onPress={() => runAction(assignTracker(item.id), t('tracker.moved', { name: item.name }))}
    />
  );

  return (
    <Section title={t('tracker.moveTitle')}>
      {otherItems.length > 0 ? (
        <PagedRowGroup values={otherItems} renderRow={renderItem} leadingSize={sizes.rowTile} />
      ) : (
        <RowGroup>
          <Row
            title={t('tracker.addItem')}
            subtitle={t('tracker.addItemHint')}
            leading={<IconTile icon={Plus} size={sizes.rowTile} />}
            onPress={() => navigation.navigate('ItemForm')}
          />
        </RowGroup>
      )}
    </Section>
  );
}

const useStyles = createThemedStyles((colors) => ({
  pill: {
    paddingHorizontal: spacing.l,
    paddingVertical: spacing.m,
    borderRadius: radii.pill,
    backgroundColor: colors.tint,
  },
}));
