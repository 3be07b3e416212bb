import type { scans as english } from '../en/scans';
import type { Translation } from '../translation';

export const scans: Translation<typeof english> = {};
