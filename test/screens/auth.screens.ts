import {
  createEmailAddress,
  expect,
  getButton,
  getExactButton,
  getField,
  pressButton,
} from '../e2e/support';
import { overrideServiceInfo, submitSignIn, submitSignUp } from '../e2e/support/accountSteps';
import { defineScenario } from './support/scenario';

defineScenario('sign-in', async ({ page, phone, createOwner, t, capture }) => {
  const { email } = await createOwner();
  await phone.openApp();
  await expect(getButton(page, 'Apple')).toBeVisible();
  await capture('sign-in');

  await submitSignIn(page, t, { email: 'camille@', password: '' });
  await expect(page.getByText(t('auth.validation.emailInvalid'))).toBeVisible();
  await capture('sign-in-invalid');

  await submitSignIn(page, t, { email, password: 'incorrect password' });
  await expect(page.getByText(t('errors.invalid_credentials'))).toBeVisible();
  await capture('sign-in-rejected');

  await phone.updateSettings({ network: 'unresponsive' });
  await getExactButton(page, t('auth.signIn.submit')).click();
  await capture('sign-in-submitting');
});

defineScenario(
  'sign-in after an ended session',
  async ({ page, phone, createOwner, t, capture }) => {
    const owner = await createOwner();
    await phone.openApp(owner);
    await expect(page.getByText(t('dashboard.empty.title'))).toBeVisible();
    await owner.sendRequest('POST', '/auth/sign-out');
    await phone.restartApp();
    await expect(page.getByText(t('auth.signOutReasons.session_expired.title'))).toBeVisible();
    await capture('session-expired');
  },
);

defineScenario('sign-up', async ({ page, phone, createOwner, t, capture }) => {
  await phone.openApp();
  await pressButton(page, t('auth.signIn.createAccount'));
  await capture('sign-up');

  await pressButton(page, t('auth.signUp.hasAccount'));
  await submitSignUp(page, t, await createOwner());
  await expect(page.getByText(t('errors.account_exists'))).toBeVisible();
  await capture('sign-up-account-exists');
});

defineScenario('password reset', async ({ page, phone, t, capture }) => {
  await phone.openApp();
  await getExactButton(page, t('auth.signIn.forgotPassword')).click();
  await expect(page.getByText(t('auth.reset.requestMessage'))).toBeVisible();
  await capture('reset-request');

  await getField(page, t('auth.fields.email')).fill(createEmailAddress());
  await getExactButton(page, t('auth.code.send')).click();
  await getField(page, t('auth.fields.code')).fill('000000');
  await getField(page, t('auth.fields.newPassword')).fill('a new password');
  await getExactButton(page, t('auth.reset.submit')).click();
  await expect(page.getByText(t('errors.invalid_code'))).toBeVisible();
  await capture('reset-wrong-code');

  await overrideServiceInfo(page, { hasMail: false });
  await phone.restartApp();
  await getExactButton(page, t('auth.signIn.forgotPassword')).click();
  await expect(page.getByText(t('auth.reset.unavailableTitle'))).toBeVisible();
  await capture('reset-unavailable');
});
