import { expect, getButton, getHeading, openTab, pressButton } from '../e2e/support';
import { defineScenario, LONG_NAME } from './support/scenario';

defineScenario('assigned tracker', async ({ page, phone, createOwner, t, capture }) => {
  const owner = await createOwner();
  const suitcase = await owner.createItem();
  await owner.createItem({ name: 'Cabin backpack', type: 'backpack', colour: 'orange' });
  const bike = await owner.createItem({ name: 'City bike', type: 'bike', colour: 'green' });
  await owner.createItem({ name: 'Film camera', type: 'camera', colour: 'purple' });
  await owner.registerTracker('RV-4821-0937');
  for (const [item, dayCount] of [
    [bike, 8],
    [suitcase, 1],
  ]) {
    const from = new Date(Date.now() - dayCount * 86_400_000);
    await owner.sendRequest('POST', '/tracker/assignments', {
      id: crypto.randomUUID(),
      itemId: item.id,
      from,
    });
  }
  await phone.openApp(owner);

  await openTab(page, t('common.tabs.tracker'));
  await expect(getHeading(page, suitcase.name)).toBeVisible();
  await capture('assigned');

  await getButton(page, t('tracker.remove')).scrollIntoViewIfNeeded();
  await capture('log-and-options');

  await pressButton(page, t('tracker.remove'));
  await capture('remove');
});

defineScenario('tracker without Find My', async ({ page, phone, createOwner, t, capture }) => {
  const owner = await createOwner();
  await owner.createItem({ name: LONG_NAME });
  await owner.registerTracker('C7GH2K9LP0Q3R5S8T1U4V6W9X2Y5Z8A1B4D7E0F3');
  await phone.openApp(owner, { hasFindMy: false });

  await openTab(page, t('common.tabs.tracker'));
  await expect(getHeading(page, t('tracker.unassigned'))).toBeVisible();
  await capture('unassigned-no-find-my');

  await phone.updateSettings({ network: 'offline' });
  await pressButton(page, LONG_NAME);
  await expect(page.getByRole('status')).toBeVisible();
  await expect(page.getByRole('status')).toBeHidden();
  await capture('offline-pending-long-name');
});

defineScenario('tracker before registration', async ({ page, phone, createOwner, t, capture }) => {
  await phone.openApp(await createOwner());

  await openTab(page, t('common.tabs.tracker'));
  await expect(getHeading(page, t('tracker.empty.title'))).toBeVisible();
  await capture('empty');

  await pressButton(page, t('tracker.register'));
  await capture('register');

  await pressButton(page, t('common.save'));
  await expect(page.getByRole('alert')).toBeVisible();
  await capture('register-error');
});
