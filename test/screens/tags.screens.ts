import type { Page } from '@playwright/test';

import {
  createTagCode,
  expect,
  getHeading,
  getTagUrl,
  pressButton,
  pressDialogButton,
} from '../e2e/support';
import { openItem, typeTagCode } from '../e2e/support/itemSteps';
import { defineScenario, LONG_NAME } from './support/scenario';

/** Returns a function that captures a state once its heading is visible. */
function createHeadingCapture(page: Page, capture: (stateName: string) => Promise<void>) {
  return async function captureHeading(stateName: string, heading: string) {
    await expect(getHeading(page, heading)).toBeVisible();
    await capture(stateName);
  };
}

defineScenario('link a tag', async ({ page, phone, createOwner, t, capture }) => {
  const captureHeading = createHeadingCapture(page, capture);
  const pressScanAgain = () => pressButton(page, t('tags.link.scanAgain'));
  const owner = await createOwner();
  const item = await owner.createItem();
  const otherItem = await owner.createTaggedItem({ name: LONG_NAME });
  const claimedItem = await (await createOwner()).createTaggedItem();
  await phone.openApp(owner);
  await openItem(page, item);
  await pressButton(page, t('tags.link.title'));
  await captureHeading('link-ready', t('tags.link.ready'));

  await phone.presentTag({ url: 'https://example.com/menu' });
  await captureHeading('link-no-code', t('tags.nfc.noCode.title'));

  await pressScanAgain();
  await phone.presentTag({ url: getTagUrl(claimedItem.tagCode) });
  await captureHeading('link-claimed', t('tags.link.rejected'));

  await pressScanAgain();
  await phone.presentTag({ url: getTagUrl(otherItem.tagCode) });
  await captureHeading('link-move', t('tags.move.title'));

  await pressDialogButton(page, t('common.cancel'));
  await phone.updateSettings({ nfc: 'disabled' });
  await pressScanAgain();
  await captureHeading('link-nfc-off', t('tags.nfc.disabled.title'));

  await phone.updateSettings({ nfc: 'unsupported' });
  await captureHeading('link-nfc-unsupported', t('tags.nfc.unsupported.title'));

  await typeTagCode(page, t, claimedItem.tagCode);
  await expect(page.getByRole('alert')).toBeVisible();
  await capture('link-typed-claimed');

  await phone.updateSettings({ nfc: 'available' });
  await pressButton(page, t('tags.link.scanTag'));
  await phone.presentTag({ url: `https://tags.example.com/t/${createTagCode()}` });
  await captureHeading('link-foreign', t('tags.foreign.title'));
});

defineScenario('make a tag', async ({ page, phone, createOwner, t, capture }) => {
  const captureHeading = createHeadingCapture(page, capture);
  const owner = await createOwner();
  const item = await owner.createItem({ name: LONG_NAME, colour: 'yellow' });
  await phone.openApp(owner);
  await openItem(page, item);
  await pressButton(page, t('tags.link.title'));
  await pressButton(page, t('tags.link.makeTag'));
  await captureHeading('make', t('tags.make.heading'));

  await phone.updateSettings({ network: 'offline' });
  await expect(page.getByText(t('tags.make.offline'))).toBeVisible();
  await capture('make-offline');

  await phone.updateSettings({ network: 'online' });
  await pressButton(page, t('tags.make.sticker'));
  await captureHeading('sticker-instructions', t('tags.sticker.address'));

  await pressButton(page, t('tags.sticker.start'));
  await captureHeading('sticker-waiting', t('tags.sticker.ready'));

  await phone.presentTag({ url: null, defect: 'tooSmall' });
  await captureHeading('sticker-failed', t('tags.nfc.tooSmall.title'));

  await pressButton(page, t('common.retry'));
  await phone.presentTag({ url: 'https://example.com/menu' });
  await captureHeading('sticker-overwrite', t('tags.sticker.overwriteTitle'));

  await pressDialogButton(page, t('tags.sticker.overwrite'));
  await phone.presentTag({ url: null });
  await captureHeading('sticker-written', t('tags.sticker.writtenTitle'));

  await pressButton(page, t('tags.lock.action'));
  await captureHeading('sticker-lock', t('tags.lock.title'));

  await pressDialogButton(page, t('common.cancel'));
  await pressButton(page, t('tags.sticker.printLabel'));
  await captureHeading('label', t('tags.label.title'));
});

defineScenario('label of a pending tag', async ({ page, phone, createOwner, t, capture }) => {
  const owner = await createOwner();
  const item = await owner.createItem();
  await phone.openApp(owner);
  await openItem(page, item);
  await phone.updateSettings({ network: 'offline' });
  await pressButton(page, t('tags.link.title'));
  await phone.presentTag({ url: getTagUrl(createTagCode()) });
  await pressButton(page, t('tags.make.label'));
  await expect(page.getByText(t('tags.unconfirmed.title'))).toBeVisible();
  await expect(page.getByText(t('tags.link.queued'))).toBeHidden();
  await capture('label-unconfirmed');
});
