import { expect, type Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import type { Owner } from './owner';
import type { Phone } from './phone';

export async function openScansTab(page: Page, t: TFunction, view: 'map' | 'history' = 'map') {
  await page.getByRole('tab', { name: t('common.tabs.scans') }).click();
  await page.getByRole('radio', { name: t(`scans.views.${view}`) }).click();
}

export async function choosePeriod(page: Page, t: TFunction, dayCount: number) {
  await page.getByRole('button', { name: t('scans.filters.period') }).click();
  await page.getByRole('radio', { name: t('scans.filters.lastDays', { count: dayCount }) }).click();
}

export const getMarkers = (page: Page) => page.getByTestId('map').getByRole('button');

/** Opens the owner's latest scan as a notification tap does, and returns that scan. */
export async function openLatestScan(phone: Phone, owner: Owner) {
  const [scan] = await owner.listScans();
  if (!scan) throw new Error('openLatestScan requires a recorded scan');
  await phone.tapNotification({ title: '', body: null, itemId: scan.itemId, scanId: scan.id });
  return scan;
}

export async function sendReply(page: Page, t: TFunction, text: string) {
  const composer = page.getByRole('textbox', { name: t('conversation.composer.label') });
  await composer.fill(text);
  await page.getByRole('button', { name: t('conversation.composer.send'), exact: true }).click();
  await expect(composer).toHaveValue('');
}

export async function openClaimScreen(page: Page, t: TFunction, itemName: string) {
  await page.getByRole('button', { name: new RegExp(`^${itemName}`) }).click();
  await page
    .getByRole('button', { name: t('items.actions.claim') })
    .first()
    .click();
  await expect(page.getByRole('heading', { name: t('claim.card.title') })).toBeVisible();
}

/** The `YYYY-MM-DD` date `dayOffset` days from today, in the simulated phone's time zone. */
export function getCalendarDate(dayOffset: number): string {
  const today = new Date().toLocaleDateString('en-CA', { timeZone: 'Europe/Paris' });
  return new Date(Date.parse(today) + dayOffset * 86_400_000).toISOString().slice(0, 10);
}
