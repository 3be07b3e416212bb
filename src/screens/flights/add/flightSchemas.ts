import type { TFunction } from 'i18next';
import { z } from 'zod';

import type { FlightLeg } from '@/api/types';
import { parseFlightNumber } from '@/utils/flightNumber';
import { normalizeCode } from '@/utils/normalizeCode';
import { createParsedSchema } from '@/utils/textSchema';

export function createFlightSearchSchema(t: TFunction) {
  return z.object({
    flightIata: createParsedSchema(parseFlightNumber, t('flights.form.invalidNumber')),
    date: z.string(),
  });
}

export function createManualLegSchema(t: TFunction) {
  const airport = z
    .string()
    .transform(normalizeCode)
    .pipe(z.string().regex(/^[A-Z]{3}$/, t('flights.form.invalidAirport')));
  const time = z.string().min(1, t('flights.form.missingTime'));
  // The times are not compared: across the date line a flight arrives before it departs.
  return z.object({
    depIata: airport,
    arrIata: airport,
    depTime: time,
    arrTime: time,
    /** Empty for the day of departure. */
    arrDate: z.string(),
  });
}

export type FlightSearch = z.output<ReturnType<typeof createFlightSearchSchema>>;
export type ManualLegValues = z.output<ReturnType<typeof createManualLegSchema>>;

/** The airports' zones are unknown, so the wall-clock times are stored as if they were UTC. */
export function buildManualLeg(date: string, values: ManualLegValues): FlightLeg {
  return {
    status: 'unknown',
    depIata: values.depIata,
    arrIata: values.arrIata,
    depCity: null,
    arrCity: null,
    depTimeZone: 'UTC',
    arrTimeZone: 'UTC',
    depScheduled: `${date}T${values.depTime}:00Z`,
    depEstimated: null,
    arrScheduled: `${values.arrDate || date}T${values.arrTime}:00Z`,
    arrEstimated: null,
    depGate: null,
    depTerminal: null,
  };
}
