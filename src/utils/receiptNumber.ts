import { normalizeCode } from './normalizeCode';

/** Returns 4 to 20 letters and digits, or null. Leading zeros are part of the number. */
export function parseReceiptNumber(input: string): string | null {
  const receiptNumber = normalizeCode(input);
  return /^[A-Z0-9]{4,20}$/.test(receiptNumber) ? receiptNumber : null;
}
