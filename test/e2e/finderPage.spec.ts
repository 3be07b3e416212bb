import type { Page } from '@playwright/test';

import {
  apiUrl,
  CDG_AIRPORT,
  expect,
  getButton,
  getHeading,
  getTagUrl,
  pressButton,
  test,
} from './support';

const CONFIRMATION = 'Thank you. The owner can see it in their app.';
const GEOLOCATION = { latitude: CDG_AIRPORT.lat, longitude: CDG_AIRPORT.lng, accuracy: 25 };

const getMessageField = (page: Page) => page.getByRole('textbox', { name: 'Message' });

test('the page loads without a subresource or a policy violation', async ({ page, owner }) => {
  const { tagCode } = await owner.createTaggedItem();
  const resourceTypes: string[] = [];
  const consoleMessages: string[] = [];
  page.on('request', (request) => resourceTypes.push(request.resourceType()));
  page.on('console', (message) => consoleMessages.push(message.text()));

  await page.goto(getTagUrl(tagCode));

  await expect.poll(() => resourceTypes).toEqual(['document', 'eventsource']);
  expect(consoleMessages).toEqual([]);
});

test('a typed code opens the page of its tag', async ({ owner, openFinderPage }) => {
  const { tagCode } = await owner.createTaggedItem();
  const page = await openFinderPage(apiUrl, { javaScriptEnabled: false });

  await page
    .getByRole('textbox', { name: 'Tag code' })
    .fill(tagCode.toLowerCase().replace('-', ' '));
  await pressButton(page, 'Continue');

  await expect(getHeading(page, 'Blue suitcase')).toBeVisible();
});

test('a conversation works without JavaScript', async ({ owner, openFinderPage }) => {
  const { tagCode } = await owner.createTaggedItem();
  const page = await openFinderPage(getTagUrl(tagCode), { javaScriptEnabled: false });
  await expect(getButton(page, 'Share my location')).toBeHidden();

  await page.getByRole('radio', { name: 'With the police' }).check();
  await getMessageField(page).fill('Terminal 2');
  await pressButton(page, 'Send');
  await expect(page.getByText(CONFIRMATION)).toBeVisible();
  await owner.replyToLatestScan({ text: 'Ten minutes' });
  await page.reload();

  await expect(page.getByRole('log')).toContainText(/With the police.*Terminal 2.*Ten minutes/s);
});

test('a reply appears on the open page of the tag', async ({ owner, openFinderPage }) => {
  const { tagCode } = await owner.createTaggedItem();
  const page = await openFinderPage(getTagUrl(tagCode));

  await owner.replyToLatestScan({ preset: 'keep_it_safe' });

  await expect(page.getByRole('log')).toContainText('Please keep it safe');
});

test('a reply is added once and leaves the draft in place', async ({ owner, openFinderPage }) => {
  const { tagCode } = await owner.createTaggedItem();
  const page = await openFinderPage(getTagUrl(tagCode));
  await getMessageField(page).fill('Belt 28');
  await pressButton(page, 'Send');
  await expect(page.getByText(CONFIRMATION)).toBeVisible();
  await getMessageField(page).fill('One more thing');

  await owner.replyToLatestScan({ text: 'Ten minutes' });

  await expect(page.getByRole('log').getByRole('paragraph')).toHaveText(['Belt 28', 'Ten minutes']);
  await expect(getMessageField(page)).toHaveValue('One more thing');
});

test('closing the conversation removes the form from the open page', async ({
  owner,
  openFinderPage,
}) => {
  const { tagCode } = await owner.createTaggedItem();
  const page = await openFinderPage(getTagUrl(tagCode));

  await owner.closeLatestScan();

  await expect(page.getByText('This conversation is closed')).toBeVisible();
  await expect(getButton(page, 'Send')).toBeHidden();
});

test('a granted position is sent without leaving the page', async ({ owner, openFinderPage }) => {
  const { tagCode } = await owner.createTaggedItem();
  const page = await openFinderPage(getTagUrl(tagCode), { geolocation: GEOLOCATION });

  await pressButton(page, 'Share my location');

  await expect(page.getByText('Location shared')).toBeVisible();
  expect(page.url()).toBe(getTagUrl(tagCode));
  expect(await owner.listScans()).toMatchObject([CDG_AIRPORT]);
});

test('Send carries a position whose own request failed', async ({ owner, openFinderPage }) => {
  const { tagCode } = await owner.createTaggedItem();
  const page = await openFinderPage(getTagUrl(tagCode), { geolocation: GEOLOCATION });
  await page.route('**/s/*', (route) => route.abort(), { times: 1 });
  await pressButton(page, 'Share my location');
  await expect(page.getByText('Your location has not been sent yet')).toBeVisible();

  await pressButton(page, 'Send');

  await expect(page.getByText(CONFIRMATION)).toBeVisible();
  expect(await owner.listScans()).toMatchObject([CDG_AIRPORT]);
});

test('a denied location prompt is explained', async ({ owner, openFinderPage }) => {
  const { tagCode } = await owner.createTaggedItem();
  const page = await openFinderPage(getTagUrl(tagCode));

  await pressButton(page, 'Share my location');

  await expect(page.getByText('Your browser did not allow it')).toBeVisible();
});

test('geolocation that never responds times out, and Send still works', async ({ page, owner }) => {
  const { tagCode } = await owner.createTaggedItem();
  await page.clock.install();
  await page.addInitScript('navigator.geolocation.getCurrentPosition = () => {}');
  await page.goto(getTagUrl(tagCode));

  await pressButton(page, 'Share my location');
  await page.clock.fastForward(15_000);
  await expect(page.getByText('We could not find your location')).toBeVisible();
  await pressButton(page, 'Send');

  await expect(page.getByText(CONFIRMATION)).toBeVisible();
});

test('a second tap deselects a preset', async ({ owner, openFinderPage }) => {
  const { tagCode } = await owner.createTaggedItem();
  const page = await openFinderPage(getTagUrl(tagCode));
  const preset = page.getByRole('radio', { name: 'At baggage office' });
  await preset.check();

  await preset.click();

  await expect(preset).not.toBeChecked();
});

test('an overlong message is counted and not sent', async ({ owner, openFinderPage }) => {
  const { tagCode } = await owner.createTaggedItem();
  const page = await openFinderPage(getTagUrl(tagCode));

  await getMessageField(page).fill('🧳'.repeat(501));

  await expect(page.getByText('501/500')).toBeVisible();
  await expect(getMessageField(page)).toHaveJSProperty(
    'validationMessage',
    'Your message is over 500 characters. Please shorten it.',
  );
});

test('switching language keeps the scan and the draft', async ({ owner, openFinderPage }) => {
  const { tagCode } = await owner.createTaggedItem();
  const page = await openFinderPage(getTagUrl(tagCode));
  await getMessageField(page).fill('Belt 28');

  await page.getByText('Language English').click();
  await page.getByRole('link', { name: 'Deutsch' }).click();

  await expect(page.getByRole('textbox', { name: 'Nachricht' })).toHaveValue('Belt 28');
  expect(await owner.listScans()).toHaveLength(1);
});
