import {
  createEmailAddress,
  createTagCode,
  expect,
  getHeading,
  getTagUrl,
  getVisibleText,
  pressButton,
  pressDialogButton,
  test,
} from './support';
import { expectItemDetail, openItem, startNewItem, typeTagCode } from './support/itemSteps';

test('acceptance check 2: a typed code is saved in its canonical form', async ({
  page,
  phone,
  owner,
  t,
}) => {
  await phone.openApp(owner);
  await startNewItem(page, t, 'Cabin bag');
  await pressButton(page, 'Link ID tag');
  await typeTagCode(page, t, 'aaa-7k2q');
  await pressButton(page, 'Save item');

  await expectItemDetail(page, 'Cabin bag');
  await expect(getVisibleText(page, 'AAA-7K2Q')).toBeVisible();
  expect(await owner.listItems()).toMatchObject([{ name: 'Cabin bag', idTagCode: 'AAA-7K2Q' }]);

  // Releases the fixed code, for the next run on the same database.
  const [item] = await owner.listItems();
  await owner.sendRequest('DELETE', `/items/${item.id}/tag`);
});

test('acceptance check 10: a name edited offline is pending, then syncs', async ({
  page,
  phone,
  owner,
}) => {
  const item = await owner.createItem();
  await phone.openApp(owner);
  await openItem(page, item);
  await phone.updateSettings({ network: 'offline' });

  await pressButton(page, 'Edit');
  await page.getByRole('textbox', { name: 'Name' }).fill('Navy suitcase');
  await pressButton(page, 'Save item');

  await expectItemDetail(page, 'Navy suitcase');
  await expect(getVisibleText(page, /^Pending$/)).toBeVisible();
  expect(await owner.listItems()).toMatchObject([{ name: 'Blue suitcase' }]);

  await phone.updateSettings({ network: 'online' });

  await expect(getVisibleText(page, /^Pending$/)).toBeHidden();
  expect(await owner.listItems()).toMatchObject([{ name: 'Navy suitcase' }]);
});

test('a new item is stored with its type, colour and receipt number', async ({
  page,
  phone,
  owner,
  t,
}) => {
  await phone.openApp(owner);
  await startNewItem(page, t, ' Gym bag ');
  await page.getByRole('radio', { name: 'Backpack' }).click();
  await page.getByRole('radio', { name: 'Orange' }).click();
  await page.getByRole('textbox', { name: 'Receipt number' }).fill('0 057 123456');
  await pressButton(page, 'Save item');

  await expect(getVisibleText(page, 'Backpack · Orange · Receipt 0057123456')).toBeVisible();
  await expect
    .poll(() => owner.listItems())
    .toMatchObject([
      { name: 'Gym bag', type: 'backpack', colour: 'orange', receiptNumber: '0057123456' },
    ]);
});

test('saving again after a claimed tag keeps the form and makes one item', async ({
  page,
  phone,
  owner,
  createOwner,
  t,
}) => {
  const claimedItem = await (await createOwner()).createTaggedItem();
  const freeCode = createTagCode();
  await phone.openApp(owner);
  await startNewItem(page, t, 'Cabin bag');
  await pressButton(page, 'Link ID tag');
  await phone.presentTag({ url: getTagUrl(claimedItem.tagCode) });
  await pressButton(page, 'Save item');

  await expect(page.getByRole('alert')).toContainText('This tag belongs to another account.');
  await expect(page.getByRole('textbox', { name: 'Name' })).toHaveValue('Cabin bag');

  await page.getByRole('alert').getByRole('button', { name: 'Try another tag' }).click();
  await phone.presentTag({ url: getTagUrl(freeCode) });
  await pressButton(page, 'Save item');

  await expectItemDetail(page, 'Cabin bag');
  expect(await owner.listItems()).toMatchObject([{ name: 'Cabin bag', idTagCode: freeCode }]);
});

test('closing the form asks before it discards what was typed', async ({
  page,
  phone,
  owner,
  t,
}) => {
  await phone.openApp(owner);
  await startNewItem(page, t, 'Cabin bag');

  await pressButton(page, 'Close');
  await pressDialogButton(page, 'Keep editing');
  await expect(page.getByRole('textbox', { name: 'Name' })).toHaveValue('Cabin bag');

  await pressButton(page, 'Close');
  await pressDialogButton(page, 'Discard');
  await expect(getHeading(page, 'Add your first item')).toBeVisible();
});

test('saving keeps a field that another phone changed meanwhile', async ({
  page,
  phone,
  owner,
}) => {
  const item = await owner.createItem();
  await phone.openApp(owner);
  await openItem(page, item);
  await pressButton(page, 'Edit');
  await page.getByRole('radio', { name: 'Green' }).click();

  await owner.sendRequest('PATCH', `/items/${item.id}`, { name: 'Ski bag' });
  await expect(page.getByText('Ski bag').first()).toBeAttached();
  await pressButton(page, 'Save item');

  await expect.poll(() => owner.listItems()).toMatchObject([{ name: 'Ski bag', colour: 'green' }]);
});

test('a new account links its first tag in at most 10 taps, even without NFC', async ({
  page,
  phone,
  t,
}) => {
  const tagCode = createTagCode();
  await phone.openApp(undefined, { nfc: 'unsupported' });

  const tapCount = await phone.countTaps(async () => {
    await pressButton(page, 'Create an account');
    await page.getByRole('textbox', { name: 'Email' }).fill(createEmailAddress());
    await page.getByRole('textbox', { name: 'Password' }).fill('correct horse battery');
    await pressButton(page, 'Create account');
    await page.getByRole('textbox', { name: 'Your name' }).fill('Camille');
    await pressButton(page, 'Continue');
    await startNewItem(page, t, 'Cabin bag');
    await pressButton(page, 'Link ID tag');
    await typeTagCode(page, t, tagCode);
    await pressButton(page, 'Save item');
    await expectItemDetail(page, 'Cabin bag');
  });

  expect((await fetch(getTagUrl(tagCode))).status).toBe(200);
  expect(tapCount).toBeLessThanOrEqual(10);
});
