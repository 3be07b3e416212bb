import {
  createEmailAddress,
  expect,
  getExactButton,
  getField,
  pressButton,
  waitForMailedCode,
} from '../e2e/support';
import { openSettings, overrideServiceInfo } from '../e2e/support/accountSteps';
import { defineScenario, LONG_NAME } from './support/scenario';

/** Chromium's PDF plugin paints after the frame has loaded, and signals nothing to the page. */
const PDF_RENDER_DELAY_MS = 5000;

defineScenario('settings', async ({ page, phone, createOwner, t, capture }) => {
  await phone.openApp(await createOwner({ sharePhone: true, shareEmail: true }));
  await openSettings(page, t);
  await capture('filled');

  await pressButton(page, t('settings.appearance.title'));
  await capture('appearance');
  await getExactButton(page, t('common.cancel')).click();

  await getExactButton(page, t('settings.deletion.title')).scrollIntoViewIfNeeded();
  await capture('filled-end');

  await phone.updateSettings({ network: 'offline' });
  await page.getByRole('switch', { name: t('auth.fields.sharePhone') }).click();
  await page.getByText(t('sync.offline')).filter({ visible: true }).last().scrollIntoViewIfNeeded();
  await expect(page.getByText(t('settings.sharing.unsent'))).toBeVisible();
  await capture('offline-pending');

  await getExactButton(page, t('settings.signOut.action')).click();
  await capture('sign-out-pending');
});

defineScenario(
  'settings with few options configured',
  async ({ page, phone, createOwner, t, capture }) => {
    const owner = await createOwner({
      displayName: LONG_NAME,
      phone: null,
      email: 'camille.martin.de.la.tour.d.auvergne@bagages.example.com',
    });
    await phone.openApp(owner, { notificationPermission: 'denied' });
    await openSettings(page, t);
    await expect(page.getByText(t('settings.permission.title'))).toBeVisible();
    await capture('permission-denied-long-names');

    await overrideServiceInfo(page, { hasPush: false, hasMail: false });
    await phone.restartApp();
    await openSettings(page, t);
    await page.getByText(t('settings.alerts.noMail')).scrollIntoViewIfNeeded();
    await capture('no-push-or-mail');
  },
);

defineScenario('contact details and preview', async ({ page, phone, createOwner, t, capture }) => {
  await phone.openApp(await createOwner());
  await openSettings(page, t, t('settings.sharing.preview'));
  await capture('preview-nothing-shared');

  await page.getByRole('switch', { name: t('auth.fields.sharePhone') }).click();
  await page.getByRole('switch', { name: t('auth.fields.shareEmail') }).click();
  await page.getByRole('radio', { name: t('common.itemStatuses.lost') }).click();
  await capture('preview-lost');

  await getExactButton(page, t('common.back')).click();
  await pressButton(page, 'Camille Martin');
  await capture('contact-details');
});

defineScenario('email alerts', async ({ page, phone, createOwner, t, capture }) => {
  const email = createEmailAddress();
  await phone.openApp(await createOwner());
  await openSettings(page, t, t('settings.emailAlerts.title'));
  await getField(page, t('auth.fields.email')).fill(email);
  await capture('email-alerts-request');

  await getExactButton(page, t('auth.code.send')).click();
  await getField(page, t('auth.fields.code')).fill(await waitForMailedCode(email));
  await capture('email-alerts-code');

  await getExactButton(page, t('settings.emailAlerts.confirm')).click();
  await expect(page.getByText(t('settings.emailAlerts.activeTitle'))).toBeVisible();
  await phone.restartApp();
  await openSettings(page, t, t('settings.emailAlerts.title'));
  await expect(getExactButton(page, t('settings.emailAlerts.change'))).toBeVisible();
  await capture('email-alerts-on');
});

defineScenario('change password', async ({ page, phone, createOwner, t, capture }) => {
  await phone.openApp(await createOwner());
  await openSettings(page, t, t('settings.password.title'));
  await getField(page, t('auth.fields.currentPassword')).fill('incorrect password');
  await getField(page, t('auth.fields.newPassword')).fill('a new password');
  await getExactButton(page, t('common.save')).click();
  await expect(page.getByText(t('errors.wrong_password'))).toBeVisible();
  await capture('password-rejected');

  await phone.updateSettings({ network: 'offline' });
  await expect(page.getByText(t('settings.connectionRequired'))).toBeVisible();
  await capture('password-offline');
});

defineScenario('user guide viewer', async ({ page, phone, createOwner, t, capture }) => {
  await phone.openApp(await createOwner());
  await page.route('**/*.pdf*', (route) => route.abort());
  await openSettings(page, t, t('settings.guide.title'));
  await expect(page.getByText(t('settings.guide.failure'))).toBeVisible();
  await capture('guide-error');

  await page.unroute('**/*.pdf*');
  await getExactButton(page, t('common.retry')).click();
  await expect(page.getByText(t('settings.guide.saved'))).toBeVisible();
  await page.waitForTimeout(PDF_RENDER_DELAY_MS);
  await capture('guide');
});

defineScenario('account deletion', async ({ page, phone, createOwner, t, capture }) => {
  await phone.openApp(await createOwner());
  await openSettings(page, t, t('settings.deletion.title'));
  await capture('delete');

  await page.getByRole('textbox', { name: 'DELETE' }).fill('DELETE');
  await getExactButton(page, t('settings.deletion.submit')).click();
  await expect(page.getByText(t('auth.signOutReasons.account_deleted.title'))).toBeVisible();
  await capture('deleted');
});
