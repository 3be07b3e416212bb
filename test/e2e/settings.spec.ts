import {
  expect,
  getExactButton,
  getField,
  getHeading,
  openTab,
  pressDialogButton,
  test,
} from './support';
import { openSettings, submitSignIn } from './support/accountSteps';

test('acceptance check 11: French stays after the app is reopened', async ({
  page,
  phone,
  owner,
  t,
}) => {
  await phone.openApp(owner);
  await openSettings(page, t, t('settings.language'));
  await page.getByRole('radio', { name: 'Français' }).click();
  await expect(getHeading(page, 'Réglages')).toBeVisible();

  await phone.restartApp();

  await expect(page.getByRole('heading', { name: 'Bonjour, Camille' })).toBeVisible();
  await expect(page.getByRole('tab')).toHaveText([
    'Accueil',
    'Scans',
    'Vols',
    'Traceur',
    'Réglages',
  ]);
  await openTab(page, 'Réglages');
  await expect(getExactButton(page, 'Supprimer toutes mes données')).toBeVisible();
});

test('acceptance check 12: deleting all data signs out and releases the tag', async ({
  page,
  phone,
  owner,
  createOwner,
  t,
}) => {
  const { tagCode } = await owner.createTaggedItem();
  await phone.openApp(owner);
  await openSettings(page, t, t('settings.deletion.title'));

  await expect(getExactButton(page, t('settings.deletion.submit'))).toBeDisabled();
  await page.getByRole('textbox', { name: 'DELETE' }).fill('DELETE');
  await getExactButton(page, t('settings.deletion.submit')).click();

  await expect(page.getByText(t('auth.signOutReasons.account_deleted.title'))).toBeVisible();
  await submitSignIn(page, t, owner);
  await expect(page.getByRole('alert')).toHaveText(t('errors.invalid_credentials'));
  const otherOwner = await createOwner();
  expect((await otherOwner.createItem({ tagCode })).idTagCode).toBe(tagCode);
});

test('a changed password signs in', async ({ page, phone, owner, t }) => {
  const password = 'a new password';
  await phone.openApp(owner);
  await openSettings(page, t, t('settings.password.title'));

  await getField(page, t('auth.fields.currentPassword')).fill(owner.password);
  await getField(page, t('auth.fields.newPassword')).fill(password);
  await getExactButton(page, t('common.save')).click();

  await expect(page.getByText(t('auth.passwordChanged'))).toBeVisible();
  const signIn = owner.sendRequest('POST', '/auth/sign-in', { email: owner.email, password });
  await expect(signIn).resolves.toHaveProperty('token');
});

test('the user guide is saved in the app and opened', async ({ page, phone, owner, t }) => {
  await phone.openApp(owner);

  await openSettings(page, t, t('settings.guide.title'));

  await expect(page.getByText(/^Page 1 of \d\d$/)).toBeVisible();
  expect((await phone.waitForDocument()).fileName).toBe('revoir-user-guide.pdf');
});

test('exporting shares a JSON file of the account', async ({ page, phone, owner, t }) => {
  const item = await owner.createTaggedItem();
  await phone.openApp(owner);

  await openSettings(page, t, t('settings.export.title'));

  const { fileName, content } = await phone.waitForDocument();
  expect(JSON.parse(content!)).toMatchObject({ items: [{ id: item.id }] });
  expect((await phone.getState()).systemEvents).toEqual([{ type: 'share', detail: fileName }]);
});

test('signing out with a pending change warns first', async ({ page, phone, owner, t }) => {
  await phone.openApp(owner);
  await openSettings(page, t);
  await phone.updateSettings({ network: 'offline' });
  await page.getByRole('switch', { name: t('auth.fields.sharePhone') }).click();

  await getExactButton(page, t('settings.signOut.action')).click();

  await expect(page.getByText(t('settings.signOut.unsentTitle', { count: 1 }))).toBeVisible();
});

test('an offline sign-out revokes the session once online', async ({ page, phone, owner, t }) => {
  const name = t('settings.signOut.action');
  await phone.openApp(owner);
  await openSettings(page, t);
  await phone.updateSettings({ network: 'offline' });

  await getExactButton(page, name).click();
  await pressDialogButton(page, name);
  await expect(page.getByText(t('auth.signIn.title'))).toBeVisible();
  await phone.updateSettings({ network: 'online' });

  await expect(() => expect(owner.listItems()).rejects.toThrow('401')).toPass({ timeout: 20_000 });
});
