import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { ScreenFrame } from '@/components/shared/Screen';
import { TabHeader } from '@/components/shared/TabHeader';
import { SegmentedControl } from '@/components/ui';
import { useDateFormatter } from '@/i18n/DateFormatterProvider';
import type { TabParamList } from '@/navigation/routes';
import { useItem } from '@/store';
import { toCalendarDate } from '@/utils/calendarDate';

import { ScanMapView } from './map/ScanMapView';
import { ScanFilterBar } from './ScanFilterBar';
import { ScanHistory } from './ScanHistory';
import { getPeriodStart } from './scanPeriods';

const VIEWS = ['map', 'history'] as const;

/** The route's params are its whole state, so another screen can open any view, filter or pin. */
export function ScansScreen({ navigation, route }: BottomTabScreenProps<TabParamList, 'Scans'>) {
  const { t } = useTranslation();
  const { view = 'map', dayCount, scanId } = route.params ?? {};
  // Deleting the filtered item removes the filter.
  const itemId = useItem(route.params?.itemId)?.id;
  const today = toCalendarDate(useDateFormatter().now);
  const filter = useMemo(
    () => ({ itemId, createdAfter: dayCount ? getPeriodStart(today, dayCount) : undefined }),
    [itemId, dayCount, today],
  );

  const showView = (newView: typeof view) =>
    navigation.setParams({ view: newView, scanId: undefined });
  const selectPin = (newScanId?: string) =>
    navigation.setParams({ view: 'map', scanId: newScanId });
  const clearFilters = () => navigation.setParams({ itemId: undefined, dayCount: undefined });

  return (
    <ScreenFrame
      header={
        <TabHeader
          title={t('scans.title')}
          trailing={
            <SegmentedControl
              label={t('scans.views.label')}
              options={VIEWS.map((value) => ({ value, label: t(`scans.views.${value}`) }))}
              value={view}
              onChange={showView}
            />
          }
        />
      }
    >
      <ScanFilterBar
        itemId={itemId}
        dayCount={dayCount}
        onChange={(change) => navigation.setParams({ ...change, scanId: undefined })}
      />
      {view === 'map' ? (
        <ScanMapView
          filter={filter}
          selectedScanId={scanId}
          onSelect={selectPin}
          onClearFilters={clearFilters}
          onShowHistory={() => showView('history')}
        />
      ) : (
        <ScanHistory filter={filter} onShowPin={selectPin} onClearFilters={clearFilters} />
      )}
    </ScreenFrame>
  );
}
