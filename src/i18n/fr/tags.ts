import type { tags as english } from '../en/tags';
import type { Translation } from '../translation';

export const tags: Translation<typeof english> = {};
