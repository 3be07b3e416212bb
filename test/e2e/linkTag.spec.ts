import type { Page } from '@playwright/test';

import {
  createTagCode,
  expect,
  getButton,
  getHeading,
  getTagUrl,
  getVisibleText,
  pressButton,
  pressDialogButton,
  test,
  type Owner,
  type Phone,
} from './support';
import { expectItemDetail, openItem, typeTagCode } from './support/itemSteps';

type DeviceSettings = Parameters<Phone['openApp']>[1];

async function openLinkTag(page: Page, phone: Phone, owner: Owner, settings?: DeviceSettings) {
  const item = await owner.createItem();
  await phone.openApp(owner, settings);
  await openItem(page, item);
  await pressButton(page, 'Link ID tag');
  return item;
}

test('acceptance check 3: a tag of another account is rejected', async ({
  page,
  phone,
  owner,
  createOwner,
  t,
}) => {
  const otherOwner = await createOwner();
  const { tagCode } = await otherOwner.createTaggedItem();
  await openLinkTag(page, phone, owner);

  await typeTagCode(page, t, tagCode);

  await expect(page.getByRole('alert')).toHaveText('This tag belongs to another account.');
  expect(await owner.listItems()).toMatchObject([{ idTagCode: null }]);
  expect(await otherOwner.listItems()).toMatchObject([{ idTagCode: tagCode }]);
});

test('a tag is read from a lower-case URL with a trailing slash and a query', async ({
  page,
  phone,
  owner,
}) => {
  const tagCode = createTagCode();
  const item = await openLinkTag(page, phone, owner);

  await phone.presentTag({ url: `${getTagUrl(tagCode).toLowerCase()}/?source=nfc` });

  await expectItemDetail(page, item.name);
  expect(await owner.listItems()).toMatchObject([{ idTagCode: tagCode }]);
});

test('a failed read names its cause and offers retry and typing', async ({
  page,
  phone,
  owner,
}) => {
  await openLinkTag(page, phone, owner);

  for (const [tag, expectedTitle] of [
    [{ url: null }, 'Nothing to read on this tag'],
    [{ url: 'https://example.com/menu' }, 'This isn’t an ID tag'],
    [{ outcome: 'timeout' }, 'No tag detected'],
    [{ outcome: 'connectionFailed' }, 'The tag moved away'],
  ] as const) {
    await phone.presentTag(tag);
    await expect(getHeading(page, expectedTitle)).toBeVisible();
    await expect(getButton(page, 'Type the code instead')).toBeVisible();
    await pressButton(page, 'Scan again');
  }
});

test('a scan succeeds straight after a dismissed one', async ({ page, phone, owner }) => {
  const tagCode = createTagCode();
  await openLinkTag(page, phone, owner);

  await phone.presentTag({ outcome: 'cancelled' });
  await pressButton(page, 'Scan again');
  await phone.presentTag({ url: getTagUrl(tagCode) });

  await expect.poll(() => owner.listItems()).toMatchObject([{ idTagCode: tagCode }]);
});

test('closing the screen ends the NFC session', async ({ page, phone, owner }) => {
  const isSessionOpen = async () => (await phone.getState()).isNfcSessionOpen;
  await openLinkTag(page, phone, owner);
  await expect.poll(isSessionOpen).toBe(true);

  await pressButton(page, 'Close');

  await expect.poll(isSessionOpen).toBe(false);
});

test('with NFC off, the screen says so and leads to the system switch', async ({
  page,
  phone,
  owner,
}) => {
  await openLinkTag(page, phone, owner, { nfc: 'disabled' });

  await expect(getHeading(page, 'NFC is turned off')).toBeVisible();
  await pressButton(page, 'Open NFC settings');

  expect((await phone.getState()).systemEvents).toEqual([{ type: 'openNfcSettings' }]);
});

test('a malformed code is rejected and stays in the field', async ({ page, phone, owner, t }) => {
  await openLinkTag(page, phone, owner);

  await typeTagCode(page, t, 'ABC-12');

  await expect(page.getByRole('alert')).toContainText('AAA- followed by 4 to 8 letters or digits');
  await expect(page.getByRole('textbox', { name: 'Tag code' })).toHaveValue('ABC-12');
});

test('a tag of another origin is linked with a warning, and can be rewritten', async ({
  page,
  phone,
  owner,
}) => {
  const tagCode = createTagCode();
  const foreignTag = { url: `https://tags.example.com/t/${tagCode}` };
  await openLinkTag(page, phone, owner);

  await phone.presentTag(foreignTag);
  await expect(page.getByRole('dialog')).toContainText('It opens tags.example.com');
  await pressDialogButton(page, 'Rewrite the tag');
  await pressButton(page, 'Start writing');
  await phone.presentTag(foreignTag);

  await expect(getHeading(page, 'Your sticker is ready')).toBeVisible();
  expect((await phone.getState()).lastTag).toEqual({ url: getTagUrl(tagCode) });
  expect(await owner.listItems()).toMatchObject([{ idTagCode: tagCode }]);
});

test('a locked tag of another origin gets a QR label instead of a rewrite', async ({
  page,
  phone,
  owner,
}) => {
  const tagCode = createTagCode();
  await openLinkTag(page, phone, owner);

  await phone.presentTag({ url: `https://tags.example.com/t/${tagCode}`, isReadOnly: true });
  await pressDialogButton(page, 'Print a QR label');

  await expect(page.getByRole('img', { name: tagCode })).toBeVisible();
});

test('a tag is moved from another item after a confirmation', async ({ page, phone, owner }) => {
  const bike = await owner.createTaggedItem({ name: 'City bike', type: 'bike' });
  await openLinkTag(page, phone, owner);

  await phone.presentTag({ url: getTagUrl(bike.tagCode) });
  await expect(page.getByRole('dialog')).toContainText('is on “City bike”');
  await pressDialogButton(page, 'Move tag');

  await expect
    .poll(() => owner.listItems())
    .toMatchObject([{ idTagCode: null }, { idTagCode: bike.tagCode }]);
});

test('replacing a tag first says that the current one is released', async ({
  page,
  phone,
  owner,
}) => {
  const item = await owner.createTaggedItem();
  const newCode = createTagCode();
  await phone.openApp(owner);
  await openItem(page, item);

  await pressButton(page, 'Replace tag');
  await phone.presentTag({ url: getTagUrl(newCode) });
  await expect(page.getByRole('dialog')).toContainText(`Tag ${item.tagCode} will be released`);
  await pressDialogButton(page, 'Replace tag');

  await expect.poll(() => owner.listItems()).toMatchObject([{ idTagCode: newCode }]);
});

test('unlinking a tag first says that it is released', async ({ page, phone, owner }) => {
  const item = await owner.createTaggedItem();
  await phone.openApp(owner);
  await openItem(page, item);

  await pressButton(page, 'Unlink tag');
  await expect(page.getByRole('dialog')).toContainText(`Tag ${item.tagCode} will be released`);
  await pressDialogButton(page, 'Unlink tag');

  await expect.poll(() => owner.listItems()).toMatchObject([{ idTagCode: null }]);
});

test('a claimed tag that was linked offline is reported once online', async ({
  page,
  phone,
  owner,
  createOwner,
}) => {
  const { tagCode } = await (await createOwner()).createTaggedItem();
  await openLinkTag(page, phone, owner);
  await phone.updateSettings({ network: 'offline' });
  await phone.presentTag({ url: getTagUrl(tagCode) });
  await expect(getVisibleText(page, /^Pending$/)).toBeVisible();

  await phone.updateSettings({ network: 'online' });

  await expect(page.getByRole('alert')).toContainText('This tag belongs to another account.');
  await expect(getButton(page, 'Link ID tag')).toBeVisible();
});
