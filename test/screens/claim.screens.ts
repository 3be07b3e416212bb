import type { Locator } from '@playwright/test';

import {
  expect,
  getButton,
  getCalendarDate,
  getHeading,
  pressButton,
  recordScan,
} from '../e2e/support';
import { openClaimScreen } from '../e2e/support/scanSteps';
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

  await pressButton(page, t('claim.card.addDescription'));
  await page.getByRole('textbox', { name: t('claim.facts.brand') }).fill('Delsey');
  await page.getByRole('textbox', { name: t('claim.facts.contents') }).fill('Grey coat, ski boots');
  await capture('description-form');

  await pressButton(page, t('common.save'));
  await pressButton(page, t('claim.start'));
  await expect(page.getByText(t('claim.description.saved'))).toBeHidden();
  await page.getByRole('textbox', { name: t('claim.facts.fileReference') }).fill('CDGAF28417');
  await capture('form');

  await pressButton(page, t('claim.form.start'));
  await expect(page.getByText(t('claim.form.started'), { exact: true })).toBeVisible();
  await expect(page.getByText(t('claim.form.started'), { exact: true })).toBeHidden();
  await capture('open');

  await scrollToTop(getHeading(page, t('claim.file.title')));
  await capture('deadlines');

  await scrollToTop(getHeading(page, t('claim.return.title')));
  await capture('find-my');

  await pressButton(page, t('claim.savePdf'));
  await expect(getButton(page, t('claim.summary.share'))).toBeVisible();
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
  await pressButton(page, t('claim.return.label'));
  await phone.chooseDateOrTime(getCalendarDate(-10));
  await scrollToTop(getHeading(page, t('claim.deadlines.title')));
  await capture('returned-reminders-off');

  await scrollToTop(page.getByText(t('claim.status.open', { date: '' })));
  await capture('long-values-pending');

  await pressButton(page, t('claim.savePdf'));
  await expect(page.getByText(t('claim.summary.partialNotice'))).toBeVisible();
  await capture('summary-partial');

  await pressButton(page, t('common.back'));
  await pressButton(page, t('claim.file.addReference'));
  await page.getByRole('textbox', { name: t('claim.facts.fileReference') }).fill(LONG_NAME);
  await pressButton(page, t('claim.form.arrivalDate'));
  await phone.chooseDateOrTime(getCalendarDate(0));
  await pressButton(page, t('common.save'));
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
  await pressButton(page, t('claim.return.label'));
  await phone.chooseDateOrTime(getCalendarDate(0));
  await owner.sendRequest('DELETE', `/items/${item.id}/claim`);
  await phone.updateSettings({ network: 'online' });
  await scrollToTop(page.getByText(t('claim.status.none')));
  await expect(getButton(page, t('sync.review'))).toBeVisible();
  await capture('rejected');
});
