import { expect, getButton, getHeading, getTagUrl, pressButton, test } from './support';

test('acceptance check 1: a new account sees the empty state and the Add item button', async ({
  page,
  phone,
  owner,
}) => {
  await phone.openApp(owner);

  await expect(getHeading(page, 'Add your first item')).toBeVisible();
  await expect(getButton(page, 'Add item')).toBeVisible();
});

test('a scan appears on the open Dashboard without a refresh or a push', async ({
  page,
  phone,
  owner,
  openFinderPage,
}) => {
  const item = await owner.createTaggedItem();
  await phone.openApp(owner, { notificationPermission: 'denied' });
  await expect(page.getByText('Not scanned yet')).toBeVisible();

  await openFinderPage(getTagUrl(item.tagCode));

  await expect(page.getByText('Scanned just now')).toBeVisible();
});

test('the Dashboard renders from the cache while the server does not respond', async ({
  page,
  phone,
  owner,
}) => {
  await owner.createItem({ name: 'Ski bag' });
  await phone.openApp(owner);
  await expect(page.getByText('Ski bag')).toBeVisible();

  await phone.updateSettings({ network: 'unresponsive' });
  await phone.restartApp();

  await expect(page.getByText('Ski bag')).toBeVisible();
});

test('the offline banner gives the time of the last sync', async ({ page, phone, owner }) => {
  await phone.openApp(owner);
  // The empty state appears only once the first sync is complete.
  await expect(page.getByText('Add your first item')).toBeVisible();

  await phone.updateSettings({ network: 'offline' });

  await expect(page.getByText(/^Last synced: \d\d:\d\d$/)).toBeVisible();
});

test('a lost item is listed first', async ({ page, phone, owner }) => {
  await owner.createItem({ name: 'Older bag' });
  await owner.createItem({ name: 'Newer bag', isLost: true });

  await phone.openApp(owner);

  await expect(page.getByText(/^\w+ bag$/)).toHaveText(['Newer bag', 'Older bag']);
});

test('an owner with no alert channel and no shared contact is warned', async ({
  page,
  phone,
  owner,
}) => {
  await phone.openApp(owner, { notificationPermission: 'denied' });

  await expect(page.getByText('A finder can’t reach you')).toBeVisible();
});

test('going offline during the first sync shows the banner above the items', async ({
  page,
  phone,
  owner,
}) => {
  await owner.createItem({ name: 'Ski bag' });
  await page.route('**/api/v1/tracker', (route) => route.abort());
  await phone.openApp(owner);
  await expect(page.getByText('Ski bag')).toBeVisible();

  await phone.updateSettings({ network: 'offline' });

  await expect(page.getByText('Not synced yet')).toBeVisible();
});

test('the Dashboard on a new phone asks for the notification permission', async ({
  page,
  phone,
  owner,
}) => {
  await phone.openApp(owner, { notificationPermission: 'undetermined' });

  await pressButton(page, 'Allow notifications');

  await expect.poll(() => owner.getAccount()).toMatchObject({ pushTokens: [owner.pushToken] });
});
