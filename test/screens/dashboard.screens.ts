import { CDG_AIRPORT, CENTRAL_PARIS, expect, recordScan, respondUnavailable } from '../e2e/support';
import { defineScenario, LONG_NAME } from './support/scenario';

defineScenario('dashboard with items', async ({ page, phone, createOwner, t, capture }) => {
  const owner = await createOwner();
  const suitcase = await owner.createTaggedItem({ isLost: true });
  const backpack = await owner.createTaggedItem({
    name: 'Cabin backpack',
    type: 'backpack',
    colour: 'orange',
  });
  const bike = await owner.createTaggedItem({ name: 'City bike', type: 'bike', colour: 'green' });
  await owner.createItem({ name: 'Film camera', type: 'camera', colour: 'purple' });
  await owner.sendRequest('PUT', `/items/${bike.id}/status`, { status: 'found' });
  await owner.registerTracker('RV-4821-0937', suitcase.id);
  await owner.addFlight('AF1234', [backpack.id]);
  await recordScan(bike.tagCode, CENTRAL_PARIS);
  await recordScan(suitcase.tagCode, { preset: 'at_baggage_office', ...CDG_AIRPORT });

  await phone.openApp(owner);
  await expect(page.getByText(t('dashboard.finderMessage', { count: 1 }))).toBeVisible();
  await capture('filled');

  await phone.updateSettings({ network: 'offline' });
  await expect(page.getByText(t('sync.offline'))).toBeVisible();
  await capture('offline');
});

defineScenario('dashboard with long names', async ({ page, phone, createOwner, t, capture }) => {
  const owner = await createOwner({ displayName: LONG_NAME });
  const item = await owner.createTaggedItem({ name: LONG_NAME, isLost: true });
  await owner.registerTracker('RV-4821-0937', item.id);
  await recordScan(item.tagCode, { message: LONG_NAME.repeat(4) });

  await phone.openApp(owner, { notificationPermission: 'denied' });
  await expect(page.getByText(t('dashboard.finderMessage', { count: 1 }))).toBeVisible();
  await capture('long-names-unreachable');
});

defineScenario(
  'dashboard before the first item',
  async ({ page, phone, createOwner, t, capture }) => {
    await page.route('**/api/v1/items', () => {});
    await phone.openApp(await createOwner());
    await expect(page.getByRole('progressbar')).toBeVisible();
    await capture('loading');

    await page.route('**/api/v1/items', respondUnavailable);
    await phone.restartApp();
    await expect(page.getByText(t('common.loadFailed'))).toBeVisible();
    await capture('error');

    await page.unroute('**/api/v1/items');
    await phone.restartApp();
    await expect(page.getByText(t('dashboard.empty.title'))).toBeVisible();
    await capture('empty');
  },
);

defineScenario('dashboard on a new phone', async ({ page, phone, createOwner, t, capture }) => {
  const owner = await createOwner();
  const item = await owner.createTaggedItem();

  await phone.openApp(owner, { notificationPermission: 'undetermined' });
  await expect(page.getByText(t('dashboard.permission.title'))).toBeVisible();
  await expect(page.getByText(item.name)).toBeVisible();
  await capture('permission-undetermined');
});
