export { expect } from '@playwright/test';

export { getCalendarDate } from './calendar';
export * from './controls';
export { apiUrl } from './environment';
export { CDG_AIRPORT, CENTRAL_PARIS, getTagUrl, postFinderForm, recordScan } from './finder';
export { test } from './fixtures';
export { waitForMail, waitForMailedCode } from './mail';
export type { Owner } from './owner';
export type { Phone } from './phone';
export { createEmailAddress, createTagCode } from './randomValues';
export { respondUnavailable } from './routeHandlers';
