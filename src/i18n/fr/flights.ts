import type { flights as english } from '../en/flights';
import type { Translation } from '../translation';

export const flights: Translation<typeof english> = {};
