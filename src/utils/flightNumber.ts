import { normalizeCode } from './normalizeCode';

// An airline code has two characters, of which at least one is a letter.
const FLIGHT_DESIGNATOR = /^([A-Z][A-Z0-9]|[0-9][A-Z])(\d{1,4})([A-Z]?)$/;

/** Returns the canonical IATA form (`AF6` for `af 0006`), or null. */
export function parseFlightNumber(input: string): string | null {
  const [, airline, digits, suffix] = FLIGHT_DESIGNATOR.exec(normalizeCode(input)) ?? [];
  const number = Number(digits);
  return number > 0 ? `${airline}${number}${suffix}` : null;
}

/** Separates the airline from the number, since `B6123` is otherwise ambiguous to read. */
export function formatFlightNumber(flightIata: string): string {
  return `${flightIata.slice(0, 2)} ${flightIata.slice(2)}`;
}
