import {
  CDG_AIRPORT,
  createTagCode,
  expect,
  getButton,
  getField,
  getHeading,
  getTagUrl,
  pressButton,
  pressDialogButton,
  recordScan,
} from '../e2e/support';
import { createPhoto, expectItemDetail, openItem } from '../e2e/support/itemSteps';
import { defineScenario, LONG_NAME } from './support/scenario';

defineScenario('item form', async ({ page, phone, createOwner, t, capture }) => {
  const claimedItem = await (await createOwner()).createTaggedItem();
  const nameField = getField(page, t('items.form.name'));
  const receiptField = page.getByRole('textbox', { name: t('items.form.receiptNumber') });
  await phone.openApp(await createOwner(), { deniedPhotoSource: 'camera' });
  await pressButton(page, t('dashboard.addItem'));
  await expect(nameField).toBeVisible();
  await capture('form-empty');

  await receiptField.fill('A1');
  await pressButton(page, t('items.form.save'));
  await expect(page.getByText(t('items.form.nameRequired'))).toBeVisible();
  await capture('form-invalid');

  await nameField.fill('Red suitcase');
  await receiptField.fill('AF 482193');
  await page.getByRole('radio', { name: t('common.itemColours.red') }).click();
  await pressButton(page, t('items.photo.add'));
  await expect(page.getByRole('dialog')).toBeVisible();
  await capture('form-photo-source');

  await pressDialogButton(page, t('items.photo.camera'));
  await getButton(page, t('common.openSettings')).scrollIntoViewIfNeeded();
  await capture('form-camera-denied');

  await pressButton(page, t('items.photo.add'));
  await phone.choosePhoto(
    () => pressDialogButton(page, t('items.photo.library')),
    Buffer.from('%PDF'),
  );
  await page.getByText(t('errors.invalid_image')).scrollIntoViewIfNeeded();
  await capture('form-not-an-image');

  const photo = await createPhoto(page);
  await pressButton(page, t('items.photo.add'));
  await phone.choosePhoto(() => pressDialogButton(page, t('items.photo.library')), photo);
  await expect(getButton(page, t('items.photo.change'))).toBeVisible();
  await pressButton(page, t('tags.link.title'));
  await phone.presentTag({ url: getTagUrl(claimedItem.tagCode) });
  await getButton(page, claimedItem.tagCode).scrollIntoViewIfNeeded();
  await capture('form-filled');

  await pressButton(page, t('items.form.save'));
  await expect(page.getByRole('alert')).toBeVisible();
  await capture('form-tag-claimed');

  await pressButton(page, t('items.tagField.skip'));
  await pressButton(page, t('items.form.save'));
  await expectItemDetail(page, 'Red suitcase');
  await capture('detail-photo-no-tag');
});

defineScenario('item detail', async ({ page, phone, createOwner, t, capture }) => {
  const owner = await createOwner();
  const item = await owner.createTaggedItem({ receiptNumber: 'AF482193' });
  await owner.registerTracker('RV-4821-0937', item.id);
  await owner.addFlight('AF1025', [item.id]);
  await phone.openApp(owner);
  await openItem(page, item);
  await capture('detail-normal');

  await pressButton(page, t('items.reportLost'));
  await expect.poll(() => owner.listItems()).toMatchObject([{ status: 'lost' }]);
  await capture('detail-lost');

  await pressButton(page, t('items.loss.addDetails'));
  await page.getByRole('textbox', { name: t('items.loss.lastKnownLocation') }).fill('Lisbon, T1');
  await page.getByRole('textbox', { name: t('items.loss.note') }).fill('Checked in at 14:10.');
  await capture('loss-details');

  await pressButton(page, t('common.save'));
  await recordScan(item.tagCode);
  await recordScan(item.tagCode, { preset: 'at_baggage_office', ...CDG_AIRPORT });
  await expect(getButton(page, t('scans.map.open'))).toBeVisible();
  await getHeading(page, item.name).scrollIntoViewIfNeeded();
  await capture('detail-lost-scanned');

  await getButton(page, t('tags.unlink.action')).scrollIntoViewIfNeeded();
  await capture('detail-scrolled');

  await pressButton(page, t('common.delete'));
  await expect(page.getByRole('dialog')).toBeVisible();
  await capture('detail-delete');

  await pressDialogButton(page, t('common.cancel'));
  await owner.sendRequest('DELETE', `/items/${item.id}`);
  await expect(page.getByText(t('items.missing.title'))).toBeVisible();
  await capture('detail-deleted');
});

defineScenario('item detail offline', async ({ page, phone, createOwner, t, capture }) => {
  const owner = await createOwner();
  const item = await owner.createItem({ name: LONG_NAME, type: 'bag', colour: 'black' });
  const tagCode = createTagCode();
  await phone.openApp(owner);
  await openItem(page, item);
  await phone.updateSettings({ network: 'offline' });
  await pressButton(page, t('tags.link.title'));
  await phone.presentTag({ url: getTagUrl(tagCode) });
  await pressButton(page, t('items.reportLost'));
  await expect(page.getByText(t('items.pendingStatus.lostTitle'))).toBeVisible();
  await expect(page.getByText(t('tags.link.queued'))).toBeHidden();
  await capture('detail-pending');

  await pressButton(page, t('common.edit'));
  await page.getByRole('radio', { name: t('common.itemTypes.bike') }).click();
  await capture('form-edit-offline');

  await pressButton(page, t('common.close'));
  await expect(page.getByRole('dialog')).toBeVisible();
  await capture('form-unsaved-changes');

  await pressDialogButton(page, t('common.unsavedChanges.discard'));
  await pressButton(page, t('items.markFound'));
  await (await createOwner()).createTaggedItem({ tagCode });
  await phone.updateSettings({ network: 'online' });
  await expect(page.getByRole('alert')).toBeVisible();
  await expect(page.getByText(t('items.pendingStatus.clearedTitle'))).toBeHidden();
  await capture('detail-found-rejected');
});
