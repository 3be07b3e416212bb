import { useRef, useState } from 'react';

import { getErrorCode, type AppErrorCode } from '@/api/appError';
import type { FlightLeg, FlightLookup } from '@/api/types';
import { useActions } from '@/store';

import type { FlightSearch } from './flightSchemas';

export interface FoundFlight extends FlightSearch, FlightLookup {
  status: 'found';
  /** Null until the user has chosen among several legs. */
  selectedLeg: FlightLeg | null;
}

type LookupState =
  { status: 'idle' | 'loading' } | { status: 'failed'; code: AppErrorCode } | FoundFlight;

export function useFlightLookup() {
  const { lookUpFlight } = useActions();
  const [lookup, setLookup] = useState<LookupState>({ status: 'idle' });
  const activeSearch = useRef<FlightSearch>(null);

  async function startLookup(search: FlightSearch) {
    activeSearch.current = search;
    setLookup({ status: 'loading' });
    const result = await lookUpFlight(search.flightIata, search.date).then(
      ({ legs, fetchedAt }): LookupState => ({
        ...search,
        status: 'found',
        legs,
        fetchedAt,
        selectedLeg: legs.length === 1 ? (legs[0] ?? null) : null,
      }),
      (error: unknown): LookupState => ({ status: 'failed', code: getErrorCode(error) }),
    );
    if (activeSearch.current === search) setLookup(result);
  }

  /** Also discards the response to a lookup in flight. */
  function clearLookup() {
    activeSearch.current = null;
    setLookup({ status: 'idle' });
  }

  function selectLeg(selectedLeg: FlightLeg) {
    setLookup((current) => (current.status === 'found' ? { ...current, selectedLeg } : current));
  }

  return { lookup, startLookup, clearLookup, selectLeg };
}
