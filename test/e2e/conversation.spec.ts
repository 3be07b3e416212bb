import {
  CDG_AIRPORT,
  expect,
  getButton,
  getExactButton,
  getHeading,
  getTagUrl,
  postFinderForm,
  pressButton,
  recordScan,
  test,
} from './support';
import { openLatestScan, sendReply } from './support/scanSteps';

test.describe('a notification tap', () => {
  test('opens a scan that has no location', async ({ page, phone, owner }) => {
    const { tagCode } = await owner.createTaggedItem();
    await phone.openApp(owner);
    await recordScan(tagCode);

    await phone.tapNotification(await phone.waitForPush());

    await expect(page.getByRole('log')).toContainText(/Tag scanned.*No location shared/s);
  });

  test('opens a located scan, which leads to its pin', async ({ page, phone, owner }) => {
    const { tagCode } = await owner.createTaggedItem();
    await phone.openApp(owner);
    await recordScan(tagCode, CDG_AIRPORT);

    await phone.tapNotification(await phone.waitForPush());
    await page.getByRole('log').getByRole('button', { name: 'Location shared' }).click();

    await expect(getHeading(page, 'Blue suitcase')).toBeVisible();
    await expect(page.getByTestId('map-accuracy-circle')).toBeVisible();
  });

  test('on a cold start opens a scan that is not cached yet', async ({ page, phone, owner }) => {
    const { tagCode } = await owner.createTaggedItem();
    await phone.openApp(owner);
    await expect(page.getByText('Not scanned yet')).toBeVisible();
    await page.route('**/api/v1/scans*', (route) => route.abort());
    await recordScan(tagCode, { message: 'It is at belt 4' });
    const push = await phone.waitForPush();
    await page.unroute('**/api/v1/scans*');

    await phone.restartApp(push);

    await expect(page.getByRole('log')).toContainText('It is at belt 4');
  });

  test('for the scan of a deleted item says so', async ({ page, phone, owner }) => {
    const { id, tagCode } = await owner.createTaggedItem();
    await phone.openApp(owner);
    await recordScan(tagCode);
    const push = await phone.waitForPush();
    await owner.sendRequest('DELETE', `/items/${id}`);

    await phone.tapNotification(push);

    await expect(page.getByText('This scan no longer exists')).toBeVisible();
  });
});

test.describe('for an owner who reads French', () => {
  test.use({ language: 'fr' });

  test('a Japanese finder’s preset arrives in French', async ({
    page,
    phone,
    owner,
    openFinderPage,
  }) => {
    const { tagCode } = await owner.createTaggedItem();
    await phone.openApp(owner);
    const finderPage = await openFinderPage(getTagUrl(tagCode), { locale: 'ja-JP' });
    await expect(finderPage.locator('html')).toHaveAttribute('lang', 'ja');

    await finderPage.locator('label:has(input[value=at_baggage_office])').click();
    await finderPage.locator('form button[type=submit]').click();
    await phone.tapNotification(await phone.waitForPush());

    await expect(page.getByRole('log')).toContainText('Au service bagages');
  });

  test('a preset reply reaches the finder in the finder’s language', async ({
    page,
    phone,
    owner,
    openFinderPage,
  }) => {
    const { tagCode } = await owner.createTaggedItem();
    const finderPage = await openFinderPage(getTagUrl(tagCode), { locale: 'en-GB' });
    await phone.openApp(owner);
    await openLatestScan(phone, owner);

    await pressButton(page, 'Gardez-le en lieu sûr');

    await expect(finderPage.getByRole('log')).toContainText('Please keep it safe');
  });
});

test('an unread message marks the Dashboard and the tab until it is read', async ({
  page,
  phone,
  owner,
}) => {
  const { tagCode } = await owner.createTaggedItem();
  await phone.openApp(owner);
  await recordScan(tagCode, { message: 'It is at belt 4' });
  await expect(page.getByRole('tab', { name: 'Scans, 1 unread message' })).toBeVisible();

  await pressButton(page, 'Message from the finder');
  await expect.poll(() => owner.listScans()).toMatchObject([{ unreadCount: 0 }]);
  await pressButton(page, 'Back');

  await expect(page.getByRole('tab', { name: 'Scans', exact: true })).toBeVisible();
  await expect(page.getByText('Message from the finder')).toBeHidden();
});

test.describe('in an open conversation', () => {
  let conversationUrl: string;
  let scanId: string;

  test.beforeEach(async ({ page, phone, owner }) => {
    const { tagCode } = await owner.createTaggedItem({ isLost: true });
    conversationUrl = await recordScan(tagCode, { message: 'It is at belt 4' });
    await phone.openApp(owner);
    scanId = (await openLatestScan(phone, owner)).id;
    await expect(page.getByRole('log')).toContainText('It is at belt 4');
  });

  test('the owner’s reply appears on the finder’s open page', async ({
    page,
    t,
    openFinderPage,
  }) => {
    const finderPage = await openFinderPage(conversationUrl);

    await sendReply(page, t, 'Ten minutes <b>away</b>');

    await expect(finderPage.getByRole('log')).toContainText('Ten minutes <b>away</b>');
  });

  test('the finder’s next message appears without a refresh', async ({ page }) => {
    await postFinderForm(conversationUrl, { message: 'Bring your receipt' });

    await expect(page.getByRole('log')).toContainText('Bring your receipt');
  });

  test('"Call me" is offered only while the phone number is shared', async ({ page, owner }) => {
    await expect(getButton(page, 'Thank you')).toBeVisible();
    await expect(getButton(page, 'Call me')).toBeHidden();

    await owner.updateAccount({ sharePhone: true });

    await expect(getButton(page, 'Call me')).toBeVisible();
  });

  test('a reply written offline waits, and is sent once online', async ({ page, phone, t }) => {
    await phone.updateSettings({ network: 'offline' });
    await sendReply(page, t, 'On my way');
    await expect(page.getByText('Waiting to send')).toBeVisible();

    await phone.updateSettings({ network: 'online' });

    await expect(page.getByText('· Sent')).toBeVisible();
  });

  test('a rejected reply stays on screen with its reason', async ({ page, phone, owner, t }) => {
    await phone.updateSettings({ network: 'offline' });
    await sendReply(page, t, 'On my way');
    await owner.sendRequest('POST', `/scans/${scanId}/close`);

    await phone.updateSettings({ network: 'online' });

    await expect(page.getByRole('log')).toContainText(
      /On my way.*Not sent · This conversation is closed/s,
    );
  });

  test('the limit is 500 characters, with an emoji as one', async ({ page }) => {
    const composer = page.getByRole('textbox', { name: 'Write a reply' });
    const sendButton = getExactButton(page, 'Send');
    await composer.fill('🧳'.repeat(500));
    await expect(sendButton).toBeEnabled();

    await composer.fill('🧳'.repeat(501));

    await expect(page.getByText('Too long to send: 501 of 500 characters')).toBeVisible();
    await expect(sendButton).toBeDisabled();
  });

  test('going back asks before it discards a draft', async ({ page }) => {
    const composer = page.getByRole('textbox', { name: 'Write a reply' });
    await composer.fill('Is it still');

    await pressButton(page, 'Back');
    await pressButton(page, 'Keep editing');

    await expect(composer).toHaveValue('Is it still');
  });

  test('a draft does not move to the scan of another notification', async ({
    page,
    phone,
    owner,
  }) => {
    await page.getByRole('textbox', { name: 'Write a reply' }).fill('My address is');
    await recordScan((await owner.createTaggedItem()).tagCode, { message: 'Another finder' });

    await openLatestScan(phone, owner);

    await expect(page.getByRole('log')).toContainText('Another finder');
    await expect(page.getByRole('textbox', { name: 'Write a reply' })).toHaveValue('');
  });

  test('"Mark found" sets the item’s status', async ({ page, owner }) => {
    await pressButton(page, 'Mark found');

    await expect.poll(() => owner.listItems()).toMatchObject([{ status: 'found' }]);
  });

  test('closing removes the message form on both sides', async ({
    page,
    owner,
    openFinderPage,
  }) => {
    await pressButton(page, 'More actions');
    await pressButton(page, 'Close conversation');
    await expect(page.getByText('Close this conversation?')).toBeVisible();
    await pressButton(page, 'Close conversation');

    await expect(page.getByText('Conversation closed')).toBeVisible();
    await expect(page.getByRole('textbox')).toBeHidden();
    await expect.poll(() => owner.listScans()).toMatchObject([{ isClosed: true }]);
    const finderPage = await openFinderPage(conversationUrl);
    await expect(finderPage.getByRole('log')).toContainText('It is at belt 4');
    await expect(finderPage.getByRole('textbox')).toBeHidden();
  });
});
