import { normalizeCode } from './normalizeCode';
import { countCharacters } from './countCharacters';

export const MAX_FILE_REFERENCE_LENGTH = 30;

// Airport, airline and five digits.
const WORLD_TRACER_REFERENCE = /^[A-Z]{3}[A-Z0-9]{2}\d{5}$/;

/**
 * Returns an airline's file reference, or null when it is empty or too long. The common format is
 * normalised; other tracing systems differ, so other forms stay as typed.
 */
export function parseFileReference(input: string): string | null {
  const code = normalizeCode(input);
  if (WORLD_TRACER_REFERENCE.test(code)) return code;
  const reference = input.trim().replace(/\s+/g, ' ');
  return reference && countCharacters(reference) <= MAX_FILE_REFERENCE_LENGTH ? reference : null;
}
