import type { TFunction } from 'i18next';

import type { Flight, Item, User } from '@/api/types';
import type { DateFormatter } from '@/i18n/dateFormatter';
import { formatFlightNumber } from '@/utils/flightNumber';
import { formatPhone } from '@/utils/phone';

export interface ClaimSubject {
  item: Item;
  account: User;
  flight?: Flight;
  arrivalDate: string;
}

export interface ClaimFact {
  label: string;
  value: string;
  /** The value can be too long for half of a row. */
  isWide: boolean;
}

/** "AF 1025, LIS to CDG" */
export function formatFlight(t: TFunction, { flightIata, depIata, arrIata }: Flight): string {
  const route = t('flights.route', { departure: depIata, arrival: arrIata });
  return `${formatFlightNumber(flightIata)}, ${route}`;
}

/**
 * What an airline's agent asks for, without the empty fields. The share toggles do not apply: they
 * govern what finders see.
 */
export function getClaimFacts(
  t: TFunction,
  { formatFullDate }: DateFormatter,
  { item, account, flight, arrivalDate }: ClaimSubject,
): ClaimFact[] {
  const values = [
    ['flight', flight && formatFlight(t, flight)],
    ['arrivalDate', formatFullDate(arrivalDate)],
    ['passenger', account.displayName],
    ['phone', account.phone && formatPhone(account.phone)],
    ['type', t(`common.itemTypes.${item.type}`)],
    ['colour', item.colour && t(`common.itemColours.${item.colour}`)],
    ['brand', item.brand],
    ['email', account.email],
    ['contents', item.contents],
  ] as const;
  return values.flatMap(([key, value]) =>
    value
      ? [{ label: t(`claim.facts.${key}`), value, isWide: key === 'email' || key === 'contents' }]
      : [],
  );
}
