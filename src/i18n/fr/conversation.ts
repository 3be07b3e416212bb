import type { conversation as english } from '../en/conversation';
import type { Translation } from '../translation';

export const conversation: Translation<typeof english> = {};
