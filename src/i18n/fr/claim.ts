import type { claim as english } from '../en/claim';
import type { Translation } from '../translation';

export const claim: Translation<typeof english> = {};
