import { expect, type Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { getExactButton, getHeading, openTab, pressButton } from './controls';
import type { Owner } from './owner';
import type { Phone } from './phone';

export async function openScansTab(page: Page, t: TFunction, view: 'map' | 'history' = 'map') {
  await openTab(page, t('common.tabs.scans'));
  await page.getByRole('radio', { name: t(`scans.views.${view}`) }).click();
}

export async function choosePeriod(page: Page, t: TFunction, dayCount: number) {
  await pressButton(page, t('scans.filters.period'));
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
  await getExactButton(page, t('conversation.composer.send')).click();
  await expect(composer).toHaveValue('');
}

export async function openClaimScreen(page: Page, t: TFunction, itemName: string) {
  await pressButton(page, new RegExp(`^${itemName}`));
  await page
    .getByRole('button', { name: t('items.actions.claim') })
    .first()
    .click();
  await expect(getHeading(page, t('claim.card.title'))).toBeVisible();
}
