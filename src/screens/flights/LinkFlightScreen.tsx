import Plane from 'lucide-react-native/icons/plane';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';

import type { Flight } from '@/api/types';
import { EmptyState } from '@/components/shared/EmptyState';
import { ItemTile } from '@/components/shared/ItemTile';
import { PagedRowGroup } from '@/components/shared/PagedRowGroup';
import { Screen } from '@/components/shared/Screen';
import { StackHeader } from '@/components/shared/StackHeader';
import { SyncGate } from '@/components/shared/SyncGate';
import { SyncNotices } from '@/components/shared/SyncNotices';
import { Button, Row, Section } from '@/components/ui';
import { useDateFormatter } from '@/i18n/DateFormatterProvider';
import type { RootScreenProps } from '@/navigation/routes';
import { useFlights, useItem } from '@/store';
import { sizes } from '@/theme';
import { groupFlights } from '@/utils/flightSchedule';

import { FlightChoiceRow } from './FlightChoiceRow';
import { useSetFlightLink } from './useSetFlightLink';

const ITEM_TILE_SIZE = 56;

/** Which of the account's flights one item travels on. Each tap is saved at once. */
export function LinkFlightScreen({ navigation, route }: RootScreenProps<'LinkFlight'>) {
  const { itemId } = route.params;
  const { t } = useTranslation();
  const item = useItem(itemId);
  const flights = useFlights();
  const { current, past } = groupFlights(flights, useDateFormatter().now);
  const setFlightLink = useSetFlightLink();
  const header = <StackHeader title={t('flights.link.title')} isModal />;
  const addAction = {
    label: t('flights.add'),
    icon: Plus,
    onPress: () => navigation.replace('AddFlight', { itemId }),
  };

  if (flights.length === 0) {
    return (
      <Screen header={header}>
        <SyncGate>
          <EmptyState
            icon={Plane}
            title={t('flights.empty.title')}
            message={t('flights.empty.message')}
            action={addAction}
          />
        </SyncGate>
      </Screen>
    );
  }

  function renderFlight(flight: Flight) {
    const isLinked = flight.itemIds.includes(itemId);
    return (
      <FlightChoiceRow
        key={flight.id}
        role="checkbox"
        flight={flight}
        isSelected={isLinked}
        onPress={() => setFlightLink(flight.id, itemId, !isLinked)}
      />
    );
  }

  return (
    <Screen
      header={header}
      footer={<Button label={t('common.done')} onPress={navigation.goBack} />}
    >
      <SyncNotices operationKey="flights" />
      {item && (
        <Row
          title={item.name}
          subtitle={t('flights.link.instruction')}
          leading={<ItemTile item={item} size={ITEM_TILE_SIZE} />}
        />
      )}
      {current.length > 0 && (
        <PagedRowGroup values={current} renderRow={renderFlight} leadingSize={sizes.rowTile} />
      )}
      <Button variant="tinted" {...addAction} />
      {past.length > 0 && (
        <Section title={t('flights.earlier')}>
          <PagedRowGroup values={past} renderRow={renderFlight} leadingSize={sizes.rowTile} />
        </Section>
      )}
    </Screen>
  );
}
