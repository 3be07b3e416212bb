import {
  CDG_AIRPORT,
  CENTRAL_PARIS,
  expect,
  getButton,
  getHeading,
  postFinderForm,
  pressButton,
  recordScan,
  respondUnavailable,
} from '../e2e/support';
import { insertScans } from '../e2e/support/scanHistory';
import { choosePeriod, getMarkers, openScansTab } from '../e2e/support/scanSteps';
import { defineScenario, LONG_NAME } from './support/scenario';

defineScenario('scans on the map', async ({ page, phone, createOwner, t, capture }) => {
  const owner = await createOwner();
  const suitcase = await owner.createTaggedItem({ isLost: true });
  const backpack = await owner.createItem({
    name: 'Cabin backpack',
    type: 'backpack',
    colour: 'orange',
  });
  const bike = await owner.createItem({ name: 'City bike', type: 'bike', colour: 'green' });
  const camera = await owner.createItem({ name: 'Film camera', type: 'camera', colour: 'purple' });
  await insertScans(backpack, { ageDays: 9, position: { lat: 48.9, lng: 2.25 } });
  await insertScans(bike, { count: 3, ageDays: 1, position: CENTRAL_PARIS });
  await insertScans(camera, { ageDays: 14, position: { lat: 48.78, lng: 2.27 } });
  await insertScans(suitcase, { ageDays: 2, position: { lat: 49.0097, lng: 2.5479 } });
  await recordScan(suitcase.tagCode);
  const message = 'It’s at the baggage office, Terminal 2F.';
  await recordScan(suitcase.tagCode, { message, ...CDG_AIRPORT });

  await phone.openApp(owner);
  await pressButton(page, suitcase.name);
  await page.getByText(t('scans.noLocation')).scrollIntoViewIfNeeded();
  await capture('item-section');

  await pressButton(page, t('common.back'));
  await openScansTab(page, t);
  await expect(getMarkers(page)).toHaveCount(4);
  await capture('map');

  await pressButton(page, t('scans.map.pinCount', { count: 7 }));
  await capture('pin-list');

  await pressButton(page, message);
  await expect(getButton(page, t('scans.pin.reply'))).toBeInViewport();
  await capture('pin');

  await openScansTab(page, t, 'history');
  await capture('history');

  await page.getByRole('radio', { name: camera.name }).click();
  await choosePeriod(page, t, 7);
  await expect(page.getByText(t('scans.filters.noMatchTitle'))).toBeVisible();
  await capture('no-match');
});

defineScenario('scans with long names', async ({ page, phone, createOwner, t, capture }) => {
  const owner = await createOwner();
  const item = await owner.createTaggedItem({ name: LONG_NAME, colour: 'black', isLost: true });
  const otherItem = await owner.createItem({ name: 'White suitcase', colour: 'white' });
  await insertScans(otherItem, {
    ageDays: 1,
    count: 600,
    position: CENTRAL_PARIS,
    spreadDegrees: 0.03,
  });
  const url = await recordScan(item.tagCode, { message: LONG_NAME.repeat(4), ...CDG_AIRPORT });
  await postFinderForm(url, { preset: 'with_police' });

  await phone.openApp(owner);
  await openScansTab(page, t);
  await expect(page.getByText(t('scans.map.pinCount', { count: 601 }))).toBeVisible();
  await capture('clusters');

  await getMarkers(page).and(page.getByLabel(LONG_NAME)).click();
  await capture('pin-long-names');

  await phone.updateSettings({ network: 'offline' });
  await openScansTab(page, t, 'history');
  await capture('history-offline');

  await openScansTab(page, t);
  await capture('map-offline');

  await phone.updateSettings({ hasMapTiles: false });
  await expect(page.getByText(t('scans.map.unavailable'))).toBeVisible();
  await capture('tiles-failed');
});

defineScenario('scans before the first one', async ({ page, phone, createOwner, t, capture }) => {
  await page.route('**/api/v1/scans*', () => {});
  await phone.openApp(await createOwner());
  await openScansTab(page, t);
  await expect(page.getByRole('progressbar')).toBeVisible();
  await capture('loading');

  await page.route('**/api/v1/scans*', respondUnavailable);
  await phone.restartApp();
  await openScansTab(page, t);
  await expect(getHeading(page, t('common.loadFailed'))).toBeVisible();
  await capture('error');

  await page.unroute('**/api/v1/scans*');
  await pressButton(page, t('common.retry'));
  await expect(page.getByText(t('scans.map.emptyTitle'))).toBeVisible();
  await capture('map-empty');

  await openScansTab(page, t, 'history');
  await capture('history-empty');
});
