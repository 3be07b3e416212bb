import type { Item } from '@/api/types';
import { useDateFormatter } from '@/i18n/DateFormatterProvider';
import { useAccount, useFlights } from '@/store';

import { suggestClaim } from './claimDefaults';
import type { ClaimSubject } from './claimFacts';

/** The subject of `item`'s open claim, or the likely one while it has none. */
export function useClaimSubject(item: Item): ClaimSubject {
  const account = useAccount();
  const flights = useFlights();
  const { now } = useDateFormatter();
  const { flightId, arrivalDate } = item.claim ?? suggestClaim(item, flights, now);
  return { item, account, arrivalDate, flight: flights.find(({ id }) => id === flightId) };
}
