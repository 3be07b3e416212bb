// NFKC leaves the Unicode dashes, the minus sign and the Japanese long vowel mark unchanged.
const SEPARATORS = /[\s\-\u2010-\u2015\u2212\u30fc]/g;

/** Upper case without separators, with full-width characters converted to ASCII. */
export function normalizeCode(input: string): string {
  return input.normalize('NFKC').replace(SEPARATORS, '').toUpperCase();
}
