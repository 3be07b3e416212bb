import type { Page } from '@playwright/test';

import {
  createTagCode,
  expect,
  getExactButton,
  getHeading,
  getTagUrl,
  pressButton,
  pressDialogButton,
  test,
  type Owner,
  type Phone,
} from './support';
import { openItem, startNewItem } from './support/itemSteps';
import { decodePrintedLabel } from './support/printedLabel';

async function openMakeTag(page: Page, phone: Phone, owner: Owner) {
  const item = await owner.createItem();
  await phone.openApp(owner);
  await openItem(page, item);
  await pressButton(page, 'Link ID tag');
  await pressButton(page, 'No tag? Make your own');
}

async function startWritingNewSticker(page: Page, phone: Phone, owner: Owner) {
  await openMakeTag(page, phone, owner);
  await pressButton(page, 'Write an NFC sticker');
  await pressButton(page, 'Start writing');
}

test('the QR code on a printed label for a new item opens its finder page', async ({
  page,
  context,
  phone,
  owner,
  t,
  openFinderPage,
}) => {
  await phone.openApp(owner);
  await startNewItem(page, t, 'Cabin bag');
  await page.getByRole('radio', { name: 'Green' }).click();
  await pressButton(page, 'Link ID tag');
  await pressButton(page, 'No tag? Make your own');
  await pressButton(page, 'Save and make the tag');
  await pressButton(page, 'Print a QR label');
  await getExactButton(page, 'Print').click();

  const { content } = await phone.waitForDocument();
  const decodedUrl = await decodePrintedLabel(context, content!);

  const [{ idTagCode }] = await owner.listItems();
  expect(idTagCode).toMatch(/^AAA-[A-Z0-9]{8}$/);
  expect(decodedUrl).toBe(getTagUrl(idTagCode!));
  const finderPage = await openFinderPage(decodedUrl!);
  await expect(getHeading(finderPage, 'Green suitcase')).toBeVisible();
});

test('a code is linked once it is written to a blank sticker', async ({ page, phone, owner }) => {
  await startWritingNewSticker(page, phone, owner);
  expect(await owner.listItems()).toMatchObject([{ idTagCode: null }]);

  await phone.presentTag({ url: null });

  await expect(getHeading(page, 'Your sticker is ready')).toBeVisible();
  const [{ idTagCode }] = await owner.listItems();
  expect((await phone.getState()).lastTag).toEqual({ url: getTagUrl(idTagCode!) });
});

test('a failed write names its cause and links nothing', async ({ page, phone, owner }) => {
  await startWritingNewSticker(page, phone, owner);

  for (const [sticker, expectedTitle] of [
    [{ url: null, isReadOnly: true }, 'This sticker is locked'],
    [{ url: null, defect: 'tooSmall' }, 'This sticker is too small'],
    [{ url: null, defect: 'notFormattable' }, 'This sticker can’t be formatted'],
    [{ url: null, defect: 'readBackMismatch' }, 'The sticker didn’t pass the check'],
  ] as const) {
    await phone.presentTag(sticker);
    await expect(getHeading(page, expectedTitle)).toBeVisible();
    await pressButton(page, 'Try again');
  }

  expect(await owner.listItems()).toMatchObject([{ idTagCode: null }]);
});

test('a sticker that holds another URL is overwritten only after a confirmation', async ({
  page,
  phone,
  owner,
}) => {
  const usedSticker = { url: 'https://example.com/menu' };
  await startWritingNewSticker(page, phone, owner);

  await phone.presentTag(usedSticker);
  await expect(page.getByRole('dialog')).toContainText('It opens example.com/menu');
  expect((await phone.getState()).lastTag).toEqual(usedSticker);

  await pressDialogButton(page, 'Overwrite');
  await phone.presentTag(usedSticker);
  await expect(getHeading(page, 'Your sticker is ready')).toBeVisible();
});

test('a second sticker for a linked code is locked after a warning', async ({
  page,
  phone,
  owner,
}) => {
  const item = await owner.createTaggedItem();
  const url = getTagUrl(item.tagCode);
  await phone.openApp(owner);
  await openItem(page, item);
  await pressButton(page, 'Write another sticker');
  await pressButton(page, 'Start writing');
  await phone.presentTag({ url: null });

  await pressButton(page, 'Lock the sticker');
  await expect(page.getByRole('dialog')).toContainText('This can’t be undone');
  await pressDialogButton(page, 'Lock permanently');
  await phone.presentTag({ url });

  await expect(page.getByText('Sticker locked')).toBeVisible();
  expect((await phone.getState()).lastTag).toEqual({ url, isReadOnly: true });
});

test('a new code needs a connection, and the screen says so', async ({ page, phone, owner }) => {
  await openMakeTag(page, phone, owner);

  await phone.updateSettings({ network: 'offline' });

  await expect(page.getByText('You need a connection to get a new code.')).toBeVisible();
  await pressButton(page, 'Print a QR label');
  await expect(page.getByRole('alert')).toContainText('No connection');
});

test('a label is withheld until the server confirms the link', async ({ page, phone, owner }) => {
  const item = await owner.createItem();
  const tagCode = createTagCode();
  await phone.openApp(owner);
  await openItem(page, item);
  await phone.updateSettings({ network: 'offline' });
  await pressButton(page, 'Link ID tag');
  await phone.presentTag({ url: getTagUrl(tagCode) });

  await pressButton(page, 'Print a QR label');
  await expect(getHeading(page, 'Waiting for a connection')).toBeVisible();

  await phone.updateSettings({ network: 'online' });
  await expect(page.getByRole('img', { name: tagCode })).toBeVisible();
});
