import { expect, getExactButton, getField } from '../e2e/support';
import { defineScenario, LONG_NAME } from './support/scenario';

defineScenario('onboarding', async ({ page, phone, createOwner, t, capture }) => {
  const newAccount = { onboardingCompleted: false, displayName: '', phone: null, email: null };
  await phone.openApp(await createOwner(newAccount), {
    notificationPermission: 'undetermined',
    notificationPromptAnswer: 'denied',
  });
  await expect(page.getByText(t('onboarding.title'))).toBeVisible();
  await capture('empty');

  await getField(page, t('auth.fields.phone')).fill('0639');
  await getExactButton(page, t('onboarding.continue')).click();
  await expect(page.getByText(t('auth.validation.phoneInvalid'))).toBeVisible();
  await capture('invalid');

  await getField(page, t('auth.fields.name')).fill(LONG_NAME);
  await getField(page, t('auth.fields.phone')).fill('+33 6 39 98 12 34');
  await getExactButton(page, t('onboarding.continue')).click();
  await expect(page.getByText(t('dashboard.unreachable.title'))).toBeInViewport();
  await capture('unreachable');
});
