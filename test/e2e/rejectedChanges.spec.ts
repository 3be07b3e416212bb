import {
  createTagCode,
  expect,
  getHeading,
  getVisibleText,
  pressButton,
  pressDialogButton,
  test,
} from './support';
import { typeTagCode } from './support/itemSteps';
import { reviewRejectedLink } from './support/rejectedLink';

test.beforeEach(({ page, phone, createOwner, t }) =>
  reviewRejectedLink({ page, phone, createOwner, t }, 'Ski bag'),
);

test('a rejected change and its reason survive a restart', async ({ page, phone }) => {
  await phone.restartApp();

  await expect(getVisibleText(page, 'This tag belongs to another account.')).toBeVisible();
});

test('discarding a rejected change removes it', async ({ page }) => {
  await pressButton(page, 'Discard');
  await pressDialogButton(page, 'Discard');

  await expect(getHeading(page, 'Nothing left to review')).toBeVisible();
});

test('correcting a rejected change replaces it', async ({ page, t }) => {
  await pressButton(page, 'Correct');
  await typeTagCode(page, t, createTagCode());

  await expect(getHeading(page, 'Nothing left to review')).toBeVisible();
});
