import {
  CDG_AIRPORT,
  expect,
  getButton,
  getCalendarDate,
  pressButton,
  pressDialogButton,
  recordScan,
  test,
  type Owner,
  type Phone,
} from './support';
import { insertScans } from './support/scanHistory';
import { openClaimScreen } from './support/scanSteps';

const ITEM_NAME = 'Blue suitcase';

async function createClaimedItem(owner: Owner) {
  const item = await owner.createTaggedItem({ isLost: true, receiptNumber: 'AF482193' });
  await owner.sendRequest('PUT', `/items/${item.id}/claim`, { arrivalDate: getCalendarDate(-3) });
  return item;
}

async function getReminderDates(phone: Phone) {
  return (await phone.getState()).reminders.map(({ at }) => at.slice(0, 10));
}

test('the desk card shows offline, with unshared contacts, and opens no claim', async ({
  page,
  phone,
  owner,
  t,
}) => {
  const item = await owner.createTaggedItem({ isLost: true, receiptNumber: 'AF482193' });
  await owner.addFlight('AF1025', [item.id], getCalendarDate(-1));
  await phone.openApp(owner);
  await expect(page.getByText('AF 1025')).toBeVisible();
  await phone.updateSettings({ network: 'offline' });
  await phone.restartApp();

  await openClaimScreen(page, t, ITEM_NAME);

  for (const text of ['AF482193', 'AF 1025, LIS to CDG', '+33 6 39 98 12 34', 'No claim started']) {
    await expect(page.getByText(text, { exact: true })).toBeVisible();
  }
});

test('starting a claim saves its flight, date and file reference', async ({
  page,
  phone,
  owner,
  t,
}) => {
  const item = await owner.createTaggedItem({ isLost: true });
  const flight = await owner.addFlight('AF1025', [item.id], getCalendarDate(-1));
  await phone.openApp(owner);
  await openClaimScreen(page, t, ITEM_NAME);

  await pressButton(page, 'Start a claim');
  await page.getByRole('textbox', { name: 'Airline file reference' }).fill('cdg af 28417');
  await pressButton(page, 'Start claim');

  await expect(page.getByText('Claim open since')).toBeVisible();
  const claim = { flightId: flight.id, arrivalDate: flight.date, fileReference: 'CDGAF28417' };
  await expect.poll(() => owner.listItems()).toMatchObject([{ claim }]);
});

test('brand and contents are saved on the item', async ({ page, phone, owner, t }) => {
  await owner.createItem({ isLost: true });
  await phone.openApp(owner);
  await openClaimScreen(page, t, ITEM_NAME);

  await pressButton(page, 'Add brand and contents');
  await page.getByRole('textbox', { name: 'Brand' }).fill(' Delsey ');
  await page.getByRole('textbox', { name: 'Contents' }).fill('Ski boots');
  await pressButton(page, 'Save');

  await expect
    .poll(() => owner.listItems())
    .toMatchObject([{ brand: 'Delsey', contents: 'Ski boots', claim: null }]);
});

test('the return date replaces the loss reminder with the complaint reminders', async ({
  page,
  phone,
  owner,
  t,
}) => {
  await createClaimedItem(owner);
  await phone.openApp(owner);
  await expect
    .poll(() => getReminderDates(phone))
    .toEqual([getCalendarDate(18), expect.any(String)]);
  await openClaimScreen(page, t, ITEM_NAME);

  await pressButton(page, 'Day it came back');
  await phone.chooseDateOrTime(getCalendarDate(0));

  await expect
    .poll(() => getReminderDates(phone))
    .toEqual([...[5, 7, 16, 21].map(getCalendarDate), expect.any(String)]);
});

test('a reminder’s tap opens the claim', async ({ page, phone, owner }) => {
  await createClaimedItem(owner);
  await phone.openApp(owner);
  await expect.poll(() => getReminderDates(phone)).not.toEqual([]);

  await phone.restartApp((await phone.getState()).reminders[0]);

  await expect(page.getByText('Claim open since')).toBeVisible();
});

test('without the notification permission, the claim says that reminders are off', async ({
  page,
  phone,
  owner,
  t,
}) => {
  await createClaimedItem(owner);
  await phone.openApp(owner, { notificationPermission: 'denied' });

  await openClaimScreen(page, t, ITEM_NAME);

  await expect(page.getByText('Reminders are off')).toBeVisible();
});

test('the PDF lists every scan since the loss, without a finder’s position or message', async ({
  page,
  phone,
  owner,
  t,
}) => {
  const item = await createClaimedItem(owner);
  await insertScans(item, { count: 600, ageDays: 1 });
  await insertScans(item, { count: 5, ageDays: 30 });
  await recordScan(item.tagCode, { message: 'It is at belt 4', ...CDG_AIRPORT });
  await phone.openApp(owner);
  await openClaimScreen(page, t, ITEM_NAME);

  await pressButton(page, 'Save as PDF');
  await pressButton(page, 'Share PDF');

  const { fileName, content } = await phone.waitForDocument();
  expect(content?.match(/<li>/g)).toHaveLength(601);
  expect(content).not.toMatch(/belt 4|49\.004|2\.571|Partial list/);
  expect((await phone.getState()).systemEvents).toEqual([{ type: 'share', detail: fileName }]);
});

test('the PDF embeds the item’s photo', async ({ page, phone, owner, t }) => {
  const item = await createClaimedItem(owner);
  const form = new FormData();
  form.set('photoId', crypto.randomUUID());
  form.set('file', new Blob([await page.screenshot()], { type: 'image/png' }));
  await owner.sendRequest('PUT', `/items/${item.id}/photo`, form);
  await phone.openApp(owner);
  await expect(getButton(page, ITEM_NAME).locator('img')).toBeAttached();
  await openClaimScreen(page, t, ITEM_NAME);

  await pressButton(page, 'Save as PDF');

  expect((await phone.waitForDocument()).content).toContain('src="data:image/jpeg;base64,');
});

test('a PDF made offline says that its list of scans is partial', async ({
  page,
  phone,
  owner,
  t,
}) => {
  await createClaimedItem(owner);
  await phone.openApp(owner);
  await openClaimScreen(page, t, ITEM_NAME);
  await phone.updateSettings({ network: 'offline' });

  await pressButton(page, 'Save as PDF');

  expect((await phone.waitForDocument()).content).toContain('Partial list');
});

test('closing a claim cancels its reminders and keeps those of other claims', async ({
  page,
  phone,
  owner,
  t,
}) => {
  await createClaimedItem(owner);
  const otherItem = await createClaimedItem(owner);
  await owner.sendRequest('PATCH', `/items/${otherItem.id}`, { name: 'Ski bag' });
  await phone.openApp(owner);
  await openClaimScreen(page, t, ITEM_NAME);

  await pressButton(page, 'Close claim');
  await pressDialogButton(page, 'Close claim');

  await expect
    .poll(async () => (await phone.getState()).reminders.map(({ itemId }) => itemId))
    .toEqual([otherItem.id, otherItem.id]);
});
