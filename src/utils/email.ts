import { z } from 'zod';

const emailSchema = z.email({ pattern: z.regexes.html5Email }).max(254);

/** Returns the address trimmed and in lower case, or null. */
export function parseEmail(input: string): string | null {
  const email = input.normalize('NFKC').trim().toLowerCase();
  const hasTopLevelDomain = /@.+\./.test(email.slice(-254));
  return hasTopLevelDomain && emailSchema.safeParse(email).success ? email : null;
}
