import type { Locator } from '@playwright/test';

import { expect, recordScan } from '../e2e/support';
import { getCalendarDate, openClaimScreen } from '../e2e/support/scanScreens';
import { defineScenario, LONG_NAME } from './support/scenario';

const scrollToTop = (locator: Locator) => locator.evaluate((element) => element.scrollIntoView());

defineScenario('claim from start to summary', async ({ page, phone, createOwner, t, capture }) => {
  const owner = await createOwner();
  const item = await owner.createTaggedItem({ isLost: true, receiptNumber: 'AF482193' });
  await owner.addFlight('AF1025', [item.id], getCalendarDate(-1));
  await owner.registerTracker('RV-4821-0937', item.id);
  await recordScan(item.tagCode);
  await phone.openApp(owner);
  await openClaimScreen(page, t, item.name);
  await capture('not-started');

  await page.getByRole('button', { name: t('claim.card.addDescription') }).click();
  await page.getByRole('textbox', { name: t('claim.facts.brand') }).fill('Delsey');
  await page.getByRole('textbox', { name: t('claim.facts.contents') }).fill('Grey coat, ski boots');
  await capture('description-form');

  await page.getByRole('button', { name: t('common.save') }).click();
  await page.getByRole('button', { name: t('claim.start') }).click();
  await expect(page.getByText(t('claim.description.saved'))).toBeHidden();
  await page.getByRole('textbox', { name: t('claim.facts.fileReference') }).fill('CDGAF28417');
  await capture('form');

  await page.getByRole('button', { name: t('claim.form.start') }).click();
  await expect(page.getByText(t('claim.form.started'), { exact: true })).toBeVisible();
  await expect(page.getByText(t('claim.form.started'), { exact: true })).toBeHidden();
  await capture('open');

  await scrollToTop(page.getByRole('heading', { name: t('claim.file.title') }));
  await capture('deadlines');

  await scrollToTop(page.getByRole('heading', { name: t('claim.return.title') }));
  await capture('find-my');

  await page.getByRole('button', { name: t('claim.savePdf') }).click();
  await expect(page.getByRole('button', { name: t('claim.summary.share') })).toBeVisible();
  await capture('summary');
});

defineScenario('claim with long values', async ({ page, phone, createOwner, t, capture }) => {
  const owner = await createOwner({ displayName: LONG_NAME });
  const item = await owner.createItem({
    name: LONG_NAME,
    brand: LONG_NAME,
    contents: LONG_NAME.repeat(3),
    receiptNumber: '00571234560057123456',
    isLost: true,
  });
  await owner.sendRequest('PUT', `/items/${item.id}/claim`, { arrivalDate: getCalendarDate(-30) });
  await phone.openApp(owner, { notificationPermission: 'denied', hasFindMy: false });
  await openClaimScreen(page, t, LONG_NAME);
  await phone.updateSettings({ network: 'offline' });
  await page.getByRole('button', { name: t('claim.return.label') }).click();
  await phone.chooseDateOrTime(getCalendarDate(-10));
  await scrollToTop(page.getByRole('heading', { name: t('claim.deadlines.title') }));
  await capture('returned-reminders-off');

  await scrollToTop(page.getByText(t('claim.status.open', { date: '' })));
  await capture('long-values-pending');

  await page.getByRole('button', { name: t('claim.savePdf') }).click();
  await expect(page.getByText(t('claim.summary.partialNotice'))).toBeVisible();
  await capture('summary-partial');

  await page.getByRole('button', { name: t('common.back') }).click();
  await page.getByRole('button', { name: t('claim.file.addReference') }).click();
  await page.getByRole('textbox', { name: t('claim.facts.fileReference') }).fill(LONG_NAME);
  await page.getByRole('button', { name: t('claim.form.arrivalDate') }).click();
  await phone.chooseDateOrTime(getCalendarDate(0));
  await page.getByRole('button', { name: t('common.save') }).click();
  await expect(page.getByText(t('claim.form.arrivalAfterReturn'))).toBeVisible();
  await capture('form-invalid');
});

defineScenario('claim with a rejected change', async ({ page, phone, createOwner, t, capture }) => {
  const owner = await createOwner();
  const item = await owner.createItem({ isLost: true });
  await owner.sendRequest('PUT', `/items/${item.id}/claim`, { arrivalDate: getCalendarDate(-2) });
  await phone.openApp(owner);
  await openClaimScreen(page, t, item.name);
  await phone.updateSettings({ network: 'offline' });
  await page.getByRole('button', { name: t('claim.return.label') }).click();
  await phone.chooseDateOrTime(getCalendarDate(0));
  await owner.sendRequest('DELETE', `/items/${item.id}/claim`);
  await phone.updateSettings({ network: 'online' });
  await scrollToTop(page.getByText(t('claim.status.none')));
  await expect(page.getByRole('button', { name: t('sync.review') })).toBeVisible();
  await capture('rejected');
});
