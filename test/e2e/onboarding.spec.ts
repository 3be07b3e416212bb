import { createEmailAddress, expect, getExactButton, getField, test } from './support';
import { submitSignUp } from './support/accountSteps';

const NEW_ACCOUNT = { onboardingCompleted: false, phone: null, email: null };
const DENYING_DEVICE = {
  notificationPermission: 'undetermined',
  notificationPromptAnswer: 'denied',
} as const;

test('sign-up and onboarding take at most 4 taps', async ({ page, phone, t }) => {
  // The preview answers the system's permission prompt without a tap.
  const permissionPromptTapCount = 1;
  await phone.openApp(undefined, { notificationPermission: 'undetermined' });

  const tapCount = await phone.countTaps(async () => {
    await submitSignUp(page, t, { email: createEmailAddress(), password: 'correct horse battery' });
    await getField(page, t('auth.fields.name')).fill('Ana Costa');
    await getExactButton(page, t('onboarding.continue')).click();
    await expect(page.getByText(t('dashboard.greeting', { name: 'Ana' }))).toBeVisible();
  });

  expect((await phone.getState()).notificationPermission).toBe('granted');
  expect(tapCount + permissionPromptTapCount).toBeLessThanOrEqual(4);
});

test.describe('on a French phone', () => {
  test.use({ language: 'fr' });

  test('contacts are normalised and start unshared', async ({ page, phone, createOwner, t }) => {
    const owner = await createOwner(NEW_ACCOUNT);
    await phone.openApp(owner);

    await getField(page, t('auth.fields.phone')).fill('06 39 98 12 34');
    await getField(page, t('auth.fields.contactEmail')).fill(' Ana@Example.com ');
    await getExactButton(page, t('onboarding.continue')).click();

    await expect
      .poll(() => owner.getAccount())
      .toMatchObject({
        phone: '+33639981234',
        email: 'ana@example.com',
        sharePhone: false,
        shareEmail: false,
      });
  });
});

test('an unreachable owner is warned and can share a contact', async ({
  page,
  phone,
  createOwner,
  t,
}) => {
  const owner = await createOwner({ ...NEW_ACCOUNT, phone: '+33639981234' });
  await phone.openApp(owner, DENYING_DEVICE);

  await getExactButton(page, t('onboarding.continue')).click();
  await expect(page.getByText(t('dashboard.unreachable.title'))).toBeVisible();
  await getExactButton(page, t('dashboard.unreachable.shareContact')).click();
  await getExactButton(page, t('onboarding.continue')).click();

  await expect
    .poll(() => owner.getAccount())
    .toMatchObject({ sharePhone: true, onboardingCompleted: true });
});

test('an unreachable owner can continue anyway', async ({ page, phone, createOwner, t }) => {
  await phone.openApp(await createOwner(NEW_ACCOUNT), DENYING_DEVICE);

  await getExactButton(page, t('onboarding.continue')).click();
  await getExactButton(page, t('onboarding.continueAnyway')).click();

  await expect(page.getByText(t('dashboard.empty.title'))).toBeVisible();
});

test('typed values survive a change of language', async ({ page, phone, createOwner, t }) => {
  await phone.openApp(await createOwner(NEW_ACCOUNT));

  await getField(page, t('auth.fields.name')).fill('Ana Costa');
  await page.getByRole('radio', { name: 'Français' }).click();

  await expect(getField(page, 'Votre nom')).toHaveValue('Ana Costa');
});
