import {
  CDG_AIRPORT,
  expect,
  getHeading,
  postFinderForm,
  pressButton,
  recordScan,
} from '../e2e/support';
import { openLatestScan, sendReply } from '../e2e/support/scanSteps';
import { defineScenario, LONG_NAME } from './support/scenario';

defineScenario('conversation with a finder', async ({ page, phone, createOwner, t, capture }) => {
  const owner = await createOwner({ sharePhone: true });
  const { tagCode } = await owner.createTaggedItem({ isLost: true });
  const url = await recordScan(tagCode, CDG_AIRPORT);
  await postFinderForm(url, { message: 'It’s at the baggage office, Terminal 2F.' });
  await phone.openApp(owner);
  const scan = await openLatestScan(phone, owner);
  await sendReply(page, t, 'Thank you so much! I’m in the terminal. Can I come now?');
  await expect(page.getByText(`· ${t('conversation.delivery.sent')}`)).toBeVisible();
  await postFinderForm(url, {
    message: 'Yes, we’re next to belt 28. Bring your ID and bag receipt.',
  });
  await expect(page.getByRole('log')).toContainText('belt 28');
  await capture('filled');

  await phone.updateSettings({ network: 'offline' });
  await sendReply(page, t, 'On my way, ten minutes.');
  await capture('pending');

  await owner.sendRequest('POST', `/scans/${scan.id}/close`);
  await phone.updateSettings({ network: 'online' });
  await expect(page.getByText(t('conversation.closed.title'))).toBeVisible();
  await expect(page.getByText(t('conversation.delivery.rejected'))).toBeVisible();
  await capture('closed-rejected');
});

defineScenario(
  'conversation without messages',
  async ({ page, phone, createOwner, t, capture }) => {
    const owner = await createOwner();
    await recordScan((await owner.createTaggedItem({ name: LONG_NAME, isLost: true })).tagCode);
    await phone.openApp(owner);
    await openLatestScan(phone, owner);
    await expect(page.getByText(t('conversation.empty.title'))).toBeVisible();
    await capture('empty');

    await page.getByRole('textbox').fill(LONG_NAME.repeat(9));
    await capture('too-long');

    await pressButton(page, t('conversation.menu'));
    await capture('menu');
  },
);

defineScenario(
  'conversation that cannot be shown',
  async ({ page, phone, createOwner, t, capture }) => {
    const notification = { title: '', body: null, itemId: '', scanId: crypto.randomUUID() };
    await page.route('**/api/v1/scans*', () => {});
    await phone.openApp(await createOwner());
    await phone.tapNotification(notification);
    await expect(getHeading(page, t('conversation.title'))).toBeVisible();
    await capture('loading');

    await page.route('**/api/v1/scans*', (route) => route.abort());
    await phone.restartApp(notification);
    await expect(getHeading(page, t('common.loadFailed'))).toBeVisible();
    await capture('error');

    await page.unroute('**/api/v1/scans*');
    await pressButton(page, t('common.retry'));
    await expect(page.getByText(t('conversation.deleted.title'))).toBeVisible();
    await capture('deleted');
  },
);
