import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, RowGroup } from '@/components/ui';

const PAGE_SIZE = 12;

interface PagedRowGroupProps<Value> {
  values: readonly Value[];
  /** Returns a row with a `key`. */
  renderRow: (value: Value) => ReactElement;
  leadingSize: number;
}

/** Rows that grow by a page on request, for a list that has other content below it. */
export function PagedRowGroup<Value>({
  values,
  renderRow,
  leadingSize,
}: PagedRowGroupProps<Value>) {
  const { t } = useTranslation();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  return (
    <RowGroup leadingSize={leadingSize}>
      {values.slice(0, visibleCount).map(renderRow)}
      {values.length > visibleCount && (
        <Button
          variant="ghost"
          shape="compact"
          label={t('common.showMore')}
          onPress={() => setVisibleCount(visibleCount * 2)}
        />
      )}
    </RowGroup>
  );
}
