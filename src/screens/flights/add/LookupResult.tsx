import { useTranslation } from 'react-i18next';

import type { FlightLeg } from '@/api/types';
import { RowGroup, Section } from '@/components/ui';
import { sizes } from '@/theme';

import { FlightChoiceRow } from '../FlightChoiceRow';
import { FlightPass } from '../FlightPass';
import type { FoundFlight } from './useFlightLookup';

interface LookupResultProps {
  result: FoundFlight;
  onSelectLeg: (leg: FlightLeg) => void;
}

export function LookupResult({ result, onSelectLeg }: LookupResultProps) {
  const { t } = useTranslation();
  const { legs, selectedLeg, flightIata, date, fetchedAt } = result;
  const toFlight = (leg: FlightLeg) => ({ ...leg, flightIata, date, fetchedAt, isManual: false });

  return (
    <>
      {legs.length > 1 && (
        <Section title={t('flights.form.chooseLeg')}>
          <RowGroup
            role="radiogroup"
            aria-label={t('flights.form.chooseLeg')}
            leadingSize={sizes.rowTile}
          >
            {legs.map((leg) => (
              <FlightChoiceRow
                key={`${leg.depIata} ${leg.depScheduled}`}
                role="radio"
                flight={toFlight(leg)}
                isSelected={leg === selectedLeg}
                onPress={() => onSelectLeg(leg)}
              />
            ))}
          </RowGroup>
        </Section>
      )}
      {selectedLeg && <FlightPass flight={toFlight(selectedLeg)} />}
    </>
  );
}
