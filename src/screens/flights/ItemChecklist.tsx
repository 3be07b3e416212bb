import { useTranslation } from 'react-i18next';

import { ItemTile } from '@/components/shared/ItemTile';
import { PagedRowGroup } from '@/components/shared/PagedRowGroup';
import { Notice, Row, Section } from '@/components/ui';
import { useItems } from '@/store';
import { sizes } from '@/theme';
import { playSelectionHaptic } from '@/utils/haptics';

import { SelectionMark } from './SelectionMark';

interface ItemChecklistProps {
  selectedIds: readonly string[];
  onChange: (itemId: string, isSelected: boolean) => void;
}

/** Which of the account's items travel on a flight. */
export function ItemChecklist({ selectedIds, onChange }: ItemChecklistProps) {
  const { t } = useTranslation();
  const items = useItems();

  return (
    <Section title={t('flights.itemsOnFlight')}>
      {items.length === 0 ? (
        <Notice tone="neutral" message={t('flights.noItems')} />
      ) : (
        <PagedRowGroup
          values={items}
          leadingSize={sizes.rowTile}
          renderRow={(item) => {
            const isSelected = selectedIds.includes(item.id);
            return (
              <Row
                key={item.id}
                role="checkbox"
                aria-checked={isSelected}
                title={item.name}
                leading={<ItemTile item={item} size={sizes.rowTile} />}
                trailing={<SelectionMark isSelected={isSelected} />}
                onPress={() => {
                  playSelectionHaptic();
                  onChange(item.id, !isSelected);
                }}
              />
            );
          }}
        />
      )}
    </Section>
  );
}
