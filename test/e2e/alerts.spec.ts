import {
  expect,
  getExactButton,
  getField,
  pressDialogButton,
  recordScan,
  test,
  waitForMail,
  waitForMailedCode,
} from './support';
import { openSettings } from './support/accountSteps';

test('a confirmed address receives an email for a scan', async ({ page, phone, owner, t }) => {
  const { tagCode } = await owner.createTaggedItem({ name: 'Cello case' });
  await phone.openApp(owner);
  await openSettings(page, t, t('settings.emailAlerts.title'));

  await getExactButton(page, t('auth.code.send')).click();
  await getField(page, t('auth.fields.code')).fill(await waitForMailedCode(owner.email));
  await getExactButton(page, t('settings.emailAlerts.confirm')).click();
  await expect(page.getByText(t('settings.emailAlerts.activeTitle'))).toBeVisible();
  await recordScan(tagCode);

  expect((await waitForMail(owner.email, 2)).subject).toContain('Cello case');
});

test('email alerts can be turned off', async ({ page, phone, owner, t }) => {
  await owner.sendRequest('POST', '/account/alert-email', { email: owner.email });
  const code = await waitForMailedCode(owner.email);
  owner.session.user = await owner.sendRequest('POST', '/account/alert-email/confirm', { code });
  await phone.openApp(owner);
  await openSettings(page, t, t('settings.emailAlerts.title'));

  const name = t('settings.emailAlerts.turnOff');
  await getExactButton(page, name).click();
  await pressDialogButton(page, name);

  await expect.poll(() => owner.getAccount()).toMatchObject({ alertEmail: null });
});

test('the notification toggle is saved to the account', async ({ page, phone, owner, t }) => {
  await phone.openApp(owner);
  await openSettings(page, t);

  await page.getByRole('switch', { name: t('settings.alerts.notifications') }).click();

  await expect.poll(() => owner.getAccount()).toMatchObject({ notificationsEnabled: false });
});

test('a denied permission shows a banner that opens the system settings', async ({
  page,
  phone,
  owner,
  t,
}) => {
  await phone.openApp(owner, { notificationPermission: 'denied' });
  await openSettings(page, t);

  await expect(page.getByText(t('settings.permission.message'))).toBeVisible();
  await getExactButton(page, t('common.openSettings')).click();

  expect((await phone.getState()).systemEvents).toEqual([{ type: 'openAppSettings' }]);
});

test('allowing notifications on a new phone registers its push token', async ({
  page,
  phone,
  owner,
  t,
}) => {
  await phone.openApp(owner, { notificationPermission: 'undetermined' });
  await openSettings(page, t, t('settings.permission.allow'));

  await expect.poll(() => owner.getAccount()).toMatchObject({ pushTokens: [owner.pushToken] });
});
