import {
  createEmailAddress,
  expect,
  getButton,
  getExactButton,
  getField,
  getHeading,
  pressButton,
  test,
  waitForMailedCode,
} from './support';
import { overrideServiceInfo, submitSignIn, submitSignUp } from './support/accountSteps';

test('an email typed with capitals and spaces signs in', async ({ page, phone, owner, t }) => {
  await phone.openApp();

  await submitSignIn(page, t, { ...owner, email: ` ${owner.email.toUpperCase()} ` });

  await expect(page.getByText(t('dashboard.greeting', { name: 'Camille' }))).toBeVisible();
});

test('a wrong password is rejected and the email is kept', async ({ page, phone, owner, t }) => {
  await phone.openApp();

  await submitSignIn(page, t, { email: owner.email, password: 'incorrect password' });

  await expect(page.getByRole('alert')).toHaveText(t('errors.invalid_credentials'));
  await expect(getField(page, t('auth.fields.email'))).toHaveValue(owner.email);
});

test('signing in without a network says so', async ({ page, phone, owner, t }) => {
  await phone.openApp(undefined, { network: 'offline' });

  await submitSignIn(page, t, owner);

  await expect(page.getByRole('alert')).toHaveText(t('errors.network'));
});

test('signing up with an existing email offers sign-in', async ({ page, phone, owner, t }) => {
  await phone.openApp();

  await submitSignUp(page, t, owner);

  await expect(page.getByRole('alert')).toContainText(t('errors.account_exists'));
  await getExactButton(page, t('auth.signUp.signInInstead')).click();
  await expect(getHeading(page, t('auth.signIn.title'))).toBeVisible();
  await expect(getField(page, t('auth.fields.email'))).toHaveValue(owner.email);
});

test('a first Apple sign-in opens onboarding with the name', async ({ page, phone, t }) => {
  await phone.openApp();

  await pressButton(page, 'Apple');

  await expect(getField(page, t('auth.fields.name'))).toHaveValue('Alex Moreau');
});

test('the Apple button is hidden when the service lacks Apple sign-in', async ({
  page,
  phone,
  t,
}) => {
  const appleButton = getButton(page, 'Apple');
  await phone.openApp();
  await expect(appleButton).toBeVisible();

  await overrideServiceInfo(page, { hasAppleSignIn: false });
  const serviceResponse = page.waitForResponse('**/api/v1/service');
  await phone.restartApp();
  await serviceResponse;

  await expect(getExactButton(page, t('auth.signIn.submit'))).toBeVisible();
  await expect(appleButton).toBeHidden();
});

test('a mailed code resets the password and signs in', async ({ page, phone, owner, t }) => {
  const password = 'a new password';
  await phone.openApp();

  await getField(page, t('auth.fields.email')).fill(owner.email);
  await getExactButton(page, t('auth.signIn.forgotPassword')).click();
  await getExactButton(page, t('auth.code.send')).click();
  await getField(page, t('auth.fields.code')).fill(await waitForMailedCode(owner.email));
  await getField(page, t('auth.fields.newPassword')).fill(password);
  await getExactButton(page, t('auth.reset.submit')).click();

  await expect(page.getByText(t('dashboard.empty.title'))).toBeVisible();
  const signIn = owner.sendRequest('POST', '/auth/sign-in', { email: owner.email, password });
  await expect(signIn).resolves.toHaveProperty('token');
});

test('the language chosen before sign-up carries into onboarding', async ({ page, phone }) => {
  await phone.openApp();

  await getExactButton(page, 'Français').click();
  await pressButton(page, 'Créer un compte');
  await getExactButton(page, 'Créer mon compte').waitFor();
  await getField(page, 'E-mail').fill(createEmailAddress());
  await page.keyboard.press('Enter');
  await page.keyboard.type('correct horse battery\n');

  await expect(page.getByRole('radio', { name: 'Français' })).toBeChecked();
});
