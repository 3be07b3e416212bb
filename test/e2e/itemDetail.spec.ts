import {
  expect,
  getButton,
  getHeading,
  getTagUrl,
  getVisibleText,
  pressButton,
  pressDialogButton,
  test,
} from './support';
import { openItem } from './support/itemSteps';

const LOST_BANNER = 'This item has been reported lost';

test('acceptance check 7: one tap reports an item lost, and the finder page says so', async ({
  page,
  phone,
  owner,
  openFinderPage,
}) => {
  const item = await owner.createTaggedItem();
  await phone.openApp(owner);
  await openItem(page, item);

  const tapCount = await phone.countTaps(async () => {
    await pressButton(page, 'Report lost');
    await expect.poll(() => owner.listItems()).toMatchObject([{ status: 'lost' }]);
  });

  expect(tapCount).toBe(1);
  await expect(getVisibleText(page, /^Lost since/)).toBeVisible();
  const finderPage = await openFinderPage(getTagUrl(item.tagCode));
  await expect(finderPage.getByText(LOST_BANNER)).toBeVisible();
});

test('a loss report made offline says that finders cannot see it', async ({
  page,
  phone,
  owner,
}) => {
  const item = await owner.createTaggedItem();
  await phone.openApp(owner);
  await openItem(page, item);
  await phone.updateSettings({ network: 'offline' });

  await pressButton(page, 'Report lost');
  await expect(page.getByText('Finders can’t see this yet')).toBeVisible();

  await phone.updateSettings({ network: 'online' });
  await expect(page.getByText('Finders can’t see this yet')).toBeHidden();
  expect(await owner.listItems()).toMatchObject([{ status: 'lost' }]);
});

test('a loss report stays pending while the server does not respond', async ({
  page,
  phone,
  owner,
}) => {
  const item = await owner.createTaggedItem();
  await phone.openApp(owner);
  await openItem(page, item);
  await phone.updateSettings({ network: 'unresponsive' });

  await pressButton(page, 'Report lost');

  await expect(page.getByText('Finders can’t see this yet')).toBeVisible();
  await expect(getVisibleText(page, /^Pending$/)).toBeVisible();
});

test('a lost item is marked found, then returned to normal', async ({ page, phone, owner }) => {
  const item = await owner.createTaggedItem({ isLost: true });
  await phone.openApp(owner);
  await openItem(page, item);

  await pressButton(page, 'Mark found');
  await expect.poll(() => owner.listItems()).toMatchObject([{ status: 'found' }]);

  await pressButton(page, 'Back to normal');
  await expect.poll(() => owner.listItems()).toMatchObject([{ status: 'normal' }]);
});

test('a note and a last known location are added after the report', async ({
  page,
  phone,
  owner,
}) => {
  const item = await owner.createTaggedItem({ isLost: true });
  await phone.openApp(owner);
  await openItem(page, item);

  await pressButton(page, 'Add a note');
  await page.getByRole('textbox', { name: 'Last known place' }).fill('Lisbon, belt 7');
  await page.getByRole('textbox', { name: 'Note' }).fill('<b>Red</b> strap');
  await pressButton(page, 'Save');

  await expect(getButton(page, 'Note <b>Red</b> strap')).toBeVisible();
  await expect
    .poll(() => owner.listItems())
    .toMatchObject([{ lastKnownLocation: 'Lisbon, belt 7', lostNote: '<b>Red</b> strap' }]);
});

test('an open airline claim stays reachable after Mark found', async ({ page, phone, owner }) => {
  const item = await owner.createTaggedItem({ isLost: true });
  await owner.sendRequest('PUT', `/items/${item.id}/claim`, { arrivalDate: '2027-01-10' });
  await phone.openApp(owner);
  await openItem(page, item);

  await pressButton(page, 'Mark found');
  await expect(getButton(page, 'Back to normal')).toBeVisible();
  await pressButton(page, 'Airline claim open');

  await expect(getHeading(page, 'Lost-bag help')).toBeVisible();
});

test('one tap on Item detail assigns the tracker', async ({ page, phone, owner }) => {
  const suitcase = await owner.createItem();
  const bike = await owner.createItem({ name: 'City bike', type: 'bike' });
  await owner.registerTracker('RV-4821', suitcase.id);
  await phone.openApp(owner);
  await openItem(page, bike);

  await pressButton(page, 'Assign tracker here');

  await expect
    .poll(() => owner.getTrackerState())
    .toMatchObject({ tracker: { currentItemId: bike.id } });
});

test('deleting an item first says that its tag is released', async ({ page, phone, owner }) => {
  const item = await owner.createTaggedItem();
  await phone.openApp(owner);
  await openItem(page, item);

  await pressButton(page, 'Delete');
  await expect(page.getByRole('dialog')).toContainText(`Tag ${item.tagCode} will be released`);
  await pressDialogButton(page, 'Delete item');

  await expect(getHeading(page, 'Add your first item')).toBeVisible();
  await expect.poll(() => owner.listItems()).toEqual([]);
});

test('an item that is deleted on another phone says so', async ({ page, phone, owner }) => {
  const item = await owner.createItem();
  await phone.openApp(owner);
  await openItem(page, item);

  await owner.sendRequest('DELETE', `/items/${item.id}`);

  await expect(getHeading(page, 'This item was deleted')).toBeVisible();
});
