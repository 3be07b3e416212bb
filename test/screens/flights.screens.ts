import {
  expect,
  getButton,
  getCalendarDate,
  getField,
  getHeading,
  openTab,
  pressButton,
} from '../e2e/support';
import { defineScenario, LONG_NAME } from './support/scenario';

defineScenario('flight list', async ({ page, phone, createOwner, t, capture }) => {
  const owner = await createOwner();
  const suitcase = await owner.createItem({ isLost: true });
  const backpack = await owner.createItem({
    name: 'Cabin backpack',
    type: 'backpack',
    colour: 'orange',
  });
  const camera = await owner.createItem({ name: 'Film camera', type: 'camera', colour: 'purple' });
  await owner.addFlight('AF1234', [backpack.id, camera.id]);
  await owner.addFlight('AF1025', [suitcase.id], getCalendarDate(-2));
  await phone.openApp(owner);

  await openTab(page, t('common.tabs.flights'));
  await expect(getHeading(page, t('flights.earlier'))).toBeVisible();
  await capture('list');

  await phone.updateSettings({ network: 'offline' });
  await pressButton(page, /^AF 1234/);
  await page.getByRole('checkbox', { name: suitcase.name }).click();
  await capture('detail-offline-pending');

  await pressButton(page, t('flights.remove'));
  await capture('remove');
});

defineScenario('unusual flights', async ({ page, phone, createOwner, t, capture }) => {
  const owner = await createOwner();
  const item = await owner.createItem({ name: LONG_NAME, isLost: true });
  await owner.addFlight('KL1405', [item.id], getCalendarDate(1));
  await owner.addFlight('UA130', [], getCalendarDate(9));
  await phone.openApp(owner);

  await openTab(page, t('common.tabs.flights'));
  await expect(getButton(page, /^UA 130/)).toBeVisible();
  await capture('list-cancelled-long-name');

  await openTab(page, t('common.tabs.home'));
  await pressButton(page, LONG_NAME);
  await pressButton(page, t('items.actions.linkFlight'));
  await expect(page.getByRole('checkbox', { name: 'KL 1405' })).toBeChecked();
  await capture('link');
});

defineScenario('flights before the first one', async ({ page, phone, createOwner, t, capture }) => {
  await page.route('**/api/v1/flights', () => {});
  await phone.openApp(await createOwner());
  await openTab(page, t('common.tabs.flights'));
  await expect(page.getByRole('progressbar')).toBeVisible();
  await capture('loading');

  await phone.updateSettings({ network: 'offline' });
  await phone.restartApp();
  await openTab(page, t('common.tabs.flights'));
  await expect(getHeading(page, t('common.loadFailed'))).toBeVisible();
  await capture('error');

  await page.unroute('**/api/v1/flights');
  await phone.updateSettings({ network: 'online' });
  await expect(getHeading(page, t('flights.empty.title'))).toBeVisible();
  await capture('empty');
});

defineScenario('adding a flight', async ({ page, phone, createOwner, t, capture }) => {
  const owner = await createOwner();
  await owner.createItem();
  await phone.openApp(owner);
  await openTab(page, t('common.tabs.flights'));
  await pressButton(page, t('flights.add'));
  await capture('add');

  async function findFlight(flightNumber) {
    await page.getByRole('textbox', { name: t('flights.form.number') }).fill(flightNumber);
    await pressButton(page, t('flights.form.find'));
  }

  await findFlight('AF1234');
  await page.getByRole('checkbox').click();
  await capture('add-found');

  await findFlight('SQ26');
  await expect(page.getByRole('radio')).toHaveCount(2);
  await capture('add-legs');

  await findFlight('ZZ999');
  await expect(page.getByRole('alert')).toBeVisible();
  await capture('add-not-found');

  await pressButton(page, t('flights.form.enterManually'));
  await getField(page, t('flights.form.depIata')).fill('NCE');
  await pressButton(page, t('flights.form.save'));
  await expect(page.getByRole('alert')).toHaveCount(3);
  await capture('add-manual-errors');

  await getField(page, t('flights.form.arrIata')).fill('SIN');
  for (const [field, value] of [
    ['depTime', '22:10'],
    ['arrTime', '17:45'],
    ['arrDate', getCalendarDate(1)],
  ]) {
    await pressButton(page, new RegExp(`^${t(`flights.form.${field}`)},`));
    await phone.chooseDateOrTime(value);
  }
  await phone.updateSettings({ network: 'offline' });
  await pressButton(page, t('flights.form.save'));
  await expect(page.getByText(t('flights.noLiveStatus'))).toBeVisible();
  await expect(page.getByText(t('flights.form.added'))).toBeHidden();
  await capture('list-manual-offline-pending');
});
