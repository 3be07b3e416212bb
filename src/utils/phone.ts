import { isSupportedCountry, parsePhoneNumberFromString } from 'libphonenumber-js/min';

/**
 * Returns the number in E.164, or null. `regionCode`, the device's ISO 3166 region, is needed only
 * for a number typed without its country code.
 */
export function parsePhone(input: string, regionCode: string | null | undefined): string | null {
  const defaultCountry = regionCode && isSupportedCountry(regionCode) ? regionCode : undefined;
  // Contact apps wrap copied numbers in invisible direction marks.
  const text = input
    .normalize('NFKC')
    .replace(/[\u200e\u200f\u202a-\u202e]/g, '')
    .trim();
  // Travellers type 00 even where the device's region uses another international prefix.
  const phone = [text, text.replace(/^00/, '+')]
    .map((candidate) => parsePhoneNumberFromString(candidate, { defaultCountry, extract: false }))
    .find((candidate) => candidate?.isValid());
  return phone?.number ?? null;
}

export function formatPhone(phone: string): string {
  return parsePhoneNumberFromString(phone)?.formatInternational() ?? phone;
}
