import sampleAccount from '../../dev/sampleAccount.json';
import { expect, pressButton, recordScan, test } from './support';
import { apiUrl, appUrl } from './support/environment';

test.describe('on a wide window', () => {
  test.use({ viewport: { width: 1280, height: 900 } });

  test.beforeEach(async ({ page }) => {
    await page.goto(`${appUrl}/?apiUrl=${apiUrl}`);
    const app = page.frameLocator('iframe');
    await app.getByRole('textbox', { name: 'Email' }).fill(sampleAccount.email);
    await app.getByLabel('Password', { exact: true }).fill(sampleAccount.password);
    await app.getByLabel('Password', { exact: true }).press('Enter');
    await expect(app.getByRole('tab', { name: 'Home' })).toBeVisible();
  });

  test('the controls beside the phone take it offline', async ({ page, t }) => {
    await page.getByLabel('Network').selectOption('Airplane mode');

    await expect(
      page.frameLocator('iframe').getByText(t('sync.offline'), { exact: true }),
    ).toBeVisible();
  });
});

test('a push banner opens its scan', async ({ page, phone, owner, t }) => {
  const item = await owner.createTaggedItem();
  await phone.openApp(owner, { showsNotificationBanners: true });
  await expect(page.getByText(item.name)).toBeVisible();

  await recordScan(item.tagCode);
  await pressButton(page, 'Your Blue suitcase tag was scanned');

  await expect(page.getByText(t('conversation.empty.title'))).toBeVisible();
});
