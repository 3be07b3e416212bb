import { useNavigation } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import Plane from 'lucide-react-native/icons/plane';
import Radar from 'lucide-react-native/icons/radar';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View, type DimensionValue } from 'react-native';

import type { Item } from '@/api/types';
import { useDialogs } from '@/components/shared/dialogs/DialogProvider';
import { Icon, Text, Touchable, type TouchableProps } from '@/components/ui';
import { useRunAction } from '@/hooks/useRunAction';
import { useActions, useTracker } from '@/store';
import { createThemedStyles, radii, shadows, spacing } from '@/theme';

import { useAssignTracker } from './useAssignTracker';

/** The share of the window's width that a tile needs at the default text size. */
const MIN_WIDTH_PER_TILE = 93;

/** One row where the labels fit, else two columns. Four labels fit only at their own widths. */
function getTileBasis(tileCount: 3 | 4, scaledWidth: number): DimensionValue {
  if (scaledWidth < tileCount * MIN_WIDTH_PER_TILE) return '45%';
  return tileCount === 4 ? 'auto' : '30%';
}

export function ItemActions({ item }: { item: Item }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const { requestConfirmation } = useDialogs();
  const { deleteItem } = useActions();
  const assignTracker = useAssignTracker();
  const hasTracker = useTracker().tracker?.currentItemId === item.id;
  const runAction = useRunAction();
  const { id: itemId, name, idTagCode: tagCode } = item;
  const { width, fontScale } = useWindowDimensions();
  const hasClaimTile = item.status === 'lost' || item.claim !== null;
  const tileStyle = { flexBasis: getTileBasis(hasClaimTile ? 4 : 3, width / fontScale) };

  async function confirmDeletion() {
    const sentences = [
      t('items.deletion.message', { name }),
      tagCode && t('tags.released', { tagCode }),
    ];
    const isConfirmed = await requestConfirmation({
      title: t('items.deletion.title'),
      message: sentences.filter(Boolean).join('\n\n'),
      confirmLabel: t('items.deletion.confirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    navigation.goBack();
    await runAction(deleteItem(itemId), t('items.deletion.done'));
  }

  return (
    <View style={styles.tiles}>
      {hasClaimTile && (
        <ActionTile
          style={tileStyle}
          icon={LifeBuoy}
          label={t('items.actions.claim')}
          onPress={() => navigation.navigate('Claim', { itemId })}
        />
      )}
      <ActionTile
        style={tileStyle}
        icon={Plane}
        label={t('items.actions.linkFlight')}
        onPress={() => navigation.navigate('LinkFlight', { itemId })}
      />
      <ActionTile
        style={tileStyle}
        icon={Radar}
        label={t(hasTracker ? 'items.actions.hasTracker' : 'items.actions.tracker')}
        aria-label={hasTracker ? undefined : t('items.actions.assignTracker')}
        isActive={hasTracker}
        onPress={() => assignTracker(item)}
      />
      <ActionTile
        style={tileStyle}
        icon={Trash2}
        label={t('common.delete')}
        isDestructive
        onPress={confirmDeletion}
      />
    </View>
  );
}

interface ActionTileProps extends Omit<TouchableProps, 'children'> {
  icon: LucideIcon;
  label: string;
  isActive?: boolean;
  isDestructive?: boolean;
}

function ActionTile({ icon, label, isActive, isDestructive, style, ...props }: ActionTileProps) {
  const styles = useStyles();
  return (
    <Touchable style={[styles.tile, isActive && styles.activeTile, style]} {...props}>
      <Icon icon={icon} color={isDestructive ? 'dangerText' : 'accent'} />
      <Text
        variant="caption"
        weight="semibold"
        color={isDestructive ? 'dangerText' : 'text'}
        align="center"
      >
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.m },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.s,
    paddingVertical: spacing.m + spacing.xxs,
    borderRadius: radii.itemTile,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
  activeTile: { borderColor: colors.accent, backgroundColor: colors.tint },
}));
