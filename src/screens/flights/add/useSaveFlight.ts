import { useTranslation } from 'react-i18next';

import type { NewFlight } from '@/api/types';
import { useRunAction } from '@/hooks/useRunAction';
import { useActions, useFlights } from '@/store';
import { findSameFlight } from '@/utils/flightSchedule';

/** Returns a function that adds a flight, or only links the items when it is already listed. */
export function useSaveFlight() {
  const { t } = useTranslation();
  const { createFlight, linkFlightItem } = useActions();
  const runAction = useRunAction();
  const flights = useFlights();

  return function saveFlight(flight: Omit<NewFlight, 'id'>): Promise<boolean> {
    // A manual flight does not count as a duplicate of one from the flight source.
    const candidates = flights.filter(({ isManual }) => flight.isManual || !isManual);
    const existing = findSameFlight(candidates, { ...flight, ...flight.leg });
    if (!existing) return runAction(createFlight(flight), t('flights.form.added'));
    const links = flight.itemIds.map((itemId) => linkFlightItem(existing.id, itemId));
    return runAction(Promise.all(links), t('flights.form.alreadyAdded'));
  };
}
