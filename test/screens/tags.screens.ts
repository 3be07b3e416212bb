import { createTagCode, expect, getTagUrl } from '../e2e/support';
import { getButton, openItem, pressDialogButton, typeTagCode } from '../e2e/support/itemSteps';
import { defineScenario, LONG_NAME } from './support/scenario';

defineScenario('link a tag', async ({ page, phone, createOwner, t, capture }) => {
  async function captureHeading(stateName: string, name: string) {
    await expect(page.getByRole('heading', { name })).toBeVisible();
    await capture(stateName);
  }
  const scanAgain = () => getButton(page, t('tags.link.scanAgain')).click();
  const owner = await createOwner();
  const item = await owner.createItem();
  const otherItem = await owner.createTaggedItem({ name: LONG_NAME });
  const claimedItem = await (await createOwner()).createTaggedItem();
  await phone.openApp(owner);
  await openItem(page, item);
  await getButton(page, t('tags.link.title')).click();
  await captureHeading('link-ready', t('tags.link.ready'));

  await phone.presentTag({ url: 'https://example.com/menu' });
  await captureHeading('link-no-code', t('tags.nfc.noCode.title'));

  await scanAgain();
  await phone.presentTag({ url: getTagUrl(claimedItem.tagCode) });
  await captureHeading('link-claimed', t('tags.link.refused'));

  await scanAgain();
  await phone.presentTag({ url: getTagUrl(otherItem.tagCode) });
  await captureHeading('link-move', t('tags.move.title'));

  await pressDialogButton(page, t('common.cancel'));
  await phone.updateSettings({ nfc: 'disabled' });
  await scanAgain();
  await captureHeading('link-nfc-off', t('tags.nfc.disabled.title'));

  await phone.updateSettings({ nfc: 'unsupported' });
  await captureHeading('link-nfc-unsupported', t('tags.nfc.unsupported.title'));

  await typeTagCode(page, t, claimedItem.tagCode);
  await expect(page.getByRole('alert')).toBeVisible();
  await capture('link-typed-claimed');

  await phone.updateSettings({ nfc: 'available' });
  await getButton(page, t('tags.link.scanTag')).click();
  await phone.presentTag({ url: `https://tags.example.com/t/${createTagCode()}` });
  await captureHeading('link-foreign', t('tags.foreign.title'));
});

defineScenario('make a tag', async ({ page, phone, createOwner, t, capture }) => {
  async function captureHeading(stateName: string, name: string) {
    await expect(page.getByRole('heading', { name })).toBeVisible();
    await capture(stateName);
  }
  const owner = await createOwner();
  const item = await owner.createItem({ name: LONG_NAME, colour: 'yellow' });
  await phone.openApp(owner);
  await openItem(page, item);
  await getButton(page, t('tags.link.title')).click();
  await getButton(page, t('tags.link.makeTag')).click();
  await captureHeading('make', t('tags.make.heading'));

  await phone.updateSettings({ network: 'offline' });
  await expect(page.getByText(t('tags.make.offline'))).toBeVisible();
  await capture('make-offline');

  await phone.updateSettings({ network: 'online' });
  await getButton(page, t('tags.make.sticker')).click();
  await captureHeading('sticker-instructions', t('tags.sticker.address'));

  await getButton(page, t('tags.sticker.start')).click();
  await captureHeading('sticker-waiting', t('tags.sticker.ready'));

  await phone.presentTag({ url: null, defect: 'tooSmall' });
  await captureHeading('sticker-failed', t('tags.nfc.tooSmall.title'));

  await getButton(page, t('common.retry')).click();
  await phone.presentTag({ url: 'https://example.com/menu' });
  await captureHeading('sticker-overwrite', t('tags.sticker.overwriteTitle'));

  await pressDialogButton(page, t('tags.sticker.overwrite'));
  await phone.presentTag({ url: null });
  await captureHeading('sticker-written', t('tags.sticker.writtenTitle'));

  await getButton(page, t('tags.lock.action')).click();
  await captureHeading('sticker-lock', t('tags.lock.title'));

  await pressDialogButton(page, t('common.cancel'));
  await getButton(page, t('tags.sticker.printLabel')).click();
  await captureHeading('label', t('tags.label.title'));
});

defineScenario('label of a pending tag', async ({ page, phone, createOwner, t, capture }) => {
  const owner = await createOwner();
  const item = await owner.createItem();
  await phone.openApp(owner);
  await openItem(page, item);
  await phone.updateSettings({ network: 'offline' });
  await getButton(page, t('tags.link.title')).click();
  await phone.presentTag({ url: getTagUrl(createTagCode()) });
  await getButton(page, t('tags.make.label')).click();
  await expect(page.getByText(t('tags.unconfirmed.title'))).toBeVisible();
  await expect(page.getByText(t('tags.link.queued'))).toBeHidden();
  await capture('label-unconfirmed');
});
