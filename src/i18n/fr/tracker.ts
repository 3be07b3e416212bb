import type { tracker as english } from '../en/tracker';
import type { Translation } from '../translation';

export const tracker: Translation<typeof english> = {};
