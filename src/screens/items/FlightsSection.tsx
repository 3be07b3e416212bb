import { useTranslation } from 'react-i18next';

import { RowGroup, Section } from '@/components/ui';
import { useItemFlights } from '@/store';
import { sizes } from '@/theme';

import { LinkedFlightRow } from './LinkedFlightRow';

export function FlightsSection({ itemId }: { itemId: string }) {
  const { t } = useTranslation();
  const flights = useItemFlights(itemId);
  if (flights.length === 0) return null;
  return (
    <Section title={t('common.tabs.flights')}>
      <RowGroup leadingSize={sizes.rowTile}>
        {flights.map((flight) => (
          <LinkedFlightRow key={flight.id} flight={flight} />
        ))}
      </RowGroup>
    </Section>
  );
}
