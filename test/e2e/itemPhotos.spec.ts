import type { Page } from '@playwright/test';

import {
  expect,
  getButton,
  pressButton,
  pressDialogButton,
  test,
  type Owner,
  type Phone,
} from './support';
import { createPhoto, expectItemDetail, openItem, startNewItem } from './support/itemSteps';

async function pickFile(page: Page, phone: Phone, file: Buffer) {
  await pressButton(page, 'Add photo');
  await phone.choosePhoto(() => pressDialogButton(page, 'Choose from library'), file);
}

async function createItemWithPhoto(page: Page, owner: Owner) {
  const item = await owner.createItem();
  const form = new FormData();
  form.set('photoId', crypto.randomUUID());
  form.set('file', new Blob([new Uint8Array(await createPhoto(page))]), 'photo.png');
  await owner.sendRequest('PUT', `/items/${item.id}/photo`, form);
  return item;
}

async function expectPhotoShown(page: Page) {
  await expect(page.locator('img').filter({ visible: true })).toHaveJSProperty('naturalWidth', 400);
}

test('a photo added offline is shown after a restart and uploaded once online', async ({
  page,
  phone,
  owner,
  t,
}) => {
  await phone.openApp(owner);
  await startNewItem(page, t, 'Red suitcase');
  await phone.updateSettings({ network: 'offline' });
  await pickFile(page, phone, await createPhoto(page));
  await expect(getButton(page, 'Change photo')).toBeVisible();
  await pressButton(page, 'Save item');
  await expectItemDetail(page, 'Red suitcase');

  await phone.restartApp();
  await openItem(page, { name: 'Red suitcase' });
  await expectPhotoShown(page);

  await phone.updateSettings({ network: 'online' });
  await expect.poll(() => owner.listItems()).toMatchObject([{ photoUrl: expect.any(String) }]);
});

test('a photo added on another phone stays visible offline', async ({ page, phone, owner }) => {
  const item = await createItemWithPhoto(page, owner);
  await phone.openApp(owner);
  await expectPhotoShown(page);

  await phone.updateSettings({ network: 'offline' });
  await phone.restartApp();
  await openItem(page, item);

  await expectPhotoShown(page);
});

test('a removed photo is deleted from the server', async ({ page, phone, owner }) => {
  const item = await createItemWithPhoto(page, owner);
  await phone.openApp(owner);
  await openItem(page, item);

  await pressButton(page, 'Edit');
  await pressButton(page, 'Change photo');
  await pressDialogButton(page, 'Remove photo');
  await expect(getButton(page, 'Add photo')).toBeVisible();
  await pressButton(page, 'Save item');

  await expect.poll(() => owner.listItems()).toMatchObject([{ photoId: null }]);
});

test('a file that is not an image is rejected', async ({ page, phone, owner, t }) => {
  await phone.openApp(owner);
  await startNewItem(page, t, 'Red suitcase');

  await pickFile(page, phone, Buffer.from('%PDF-1.7'));

  await expect(page.getByRole('alert')).toContainText('This file isn’t a photo');
  await expect(getButton(page, 'Add photo')).toBeVisible();
});

test('a denied camera permission leads to the system settings', async ({
  page,
  phone,
  owner,
  t,
}) => {
  await phone.openApp(owner, { deniedPhotoSource: 'camera' });
  await startNewItem(page, t, 'Red suitcase');

  await pressButton(page, 'Add photo');
  await pressDialogButton(page, 'Take a photo');
  await pressButton(page, 'Open phone settings');

  expect((await phone.getState()).systemEvents).toEqual([{ type: 'openAppSettings' }]);
});
