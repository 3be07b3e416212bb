import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { useDialogs } from '@/components/shared/dialogs/DialogProvider';
import { PinDot } from '@/components/shared/ScanPin';
import { Chip, Icon } from '@/components/ui';
import { useItems } from '@/store';
import { iconSizes, sizes, spacing } from '@/theme';
import { playSelectionHaptic } from '@/utils/haptics';

const DOT_SIZE = 13;

export const FILTER_BAR_HEIGHT = sizes.touchTarget + spacing.xs + spacing.m;

const DAY_COUNTS = [7, 30, undefined];

interface Selection {
  itemId?: string;
  dayCount?: number;
}

interface ScanFilterBarProps extends Selection {
  onChange: (change: Selection) => void;
}

export function ScanFilterBar({ itemId, dayCount, onChange }: ScanFilterBarProps) {
  const { t } = useTranslation();
  const items = useItems();
  const [pressedItemId, setPressedItemId] = useState<string>();
  const [firstItemId, setFirstItemId] = useState<string>();

  // An item selected from another screen moves to the front, where its chip is visible.
  if (itemId && itemId !== pressedItemId && itemId !== firstItemId) setFirstItemId(itemId);
  const listedItems = [
    ...items.filter(({ id }) => id === firstItemId),
    ...items.filter(({ id, lastScanAt }) => id !== firstItemId && lastScanAt !== null),
  ];
  if (listedItems.length === 0) return null;

  function selectItem(newItemId?: string) {
    playSelectionHaptic();
    setPressedItemId(newItemId);
    onChange({ itemId: newItemId });
  }

  return (
    <View style={styles.bar}>
      <FlatList
        key={firstItemId}
        horizontal
        aria-label={t('scans.filters.label')}
        role="radiogroup"
        data={listedItems}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.chips}
        ListHeaderComponentStyle={styles.leadingChips}
        ListHeaderComponent={
          <>
            <PeriodChip dayCount={dayCount} onChange={onChange} />
            <Chip
              label={t('scans.filters.allItems')}
              isSelected={!itemId}
              onPress={() => selectItem()}
            />
          </>
        }
        renderItem={({ item }) => (
          <Chip
            label={item.name}
            leading={<PinDot item={item} size={DOT_SIZE} />}
            isSelected={item.id === itemId}
            onPress={() => selectItem(item.id)}
          />
        )}
      />
    </View>
  );
}

function PeriodChip({ dayCount, onChange }: ScanFilterBarProps) {
  const { t } = useTranslation();
  const { requestChoice } = useDialogs();
  const allTimeLabel = t('scans.filters.allTime');
  const label = dayCount ? t('scans.filters.dayCount', { count: dayCount }) : allTimeLabel;

  async function choosePeriod() {
    const change = await requestChoice({
      title: t('scans.filters.period'),
      options: DAY_COUNTS.map((count) => ({
        value: { dayCount: count },
        label: count ? t('scans.filters.lastDays', { count }) : allTimeLabel,
        isSelected: count === dayCount,
      })),
    });
    if (change) onChange(change);
  }

  return (
    <Chip
      label={label}
      aria-label={`${t('scans.filters.period')}, ${label}`}
      trailing={<Icon icon={ChevronDown} size={iconSizes.m} />}
      onPress={choosePeriod}
    />
  );
}

const styles = StyleSheet.create({
  // The map extends below the chips.
  bar: { zIndex: 1 },
  chips: {
    gap: spacing.m,
    paddingHorizontal: spacing.xl,
    paddingTop: spacing.xs,
    paddingBottom: spacing.m,
  },
  leadingChips: { flexDirection: 'row', gap: spacing.m },
});
