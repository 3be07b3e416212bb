/** Every finder page in the right-to-left language. */

import { apiUrl, expect, getTagUrl } from '../e2e/support';
import { defineScenario } from './support/scenario';

const ARABIC = { locale: 'ar' };
const SEND_BUTTON = 'form button[type=submit]';
const UNKNOWN_TAG_URL = getTagUrl('AAA-0000');
const UNKNOWN_CODE_LIMIT = 20;

defineScenario('conversation', async ({ createOwner, openFinderPage, capture }) => {
  const owner = await createOwner({ sharePhone: true, shareEmail: true });
  const { tagCode } = await owner.createTaggedItem({ type: 'bike', colour: 'black' });
  const page = await openFinderPage(getTagUrl(tagCode), ARABIC);
  await page.getByRole('radio').first().check();
  await page.getByRole('textbox').fill('المبنى 2، بجوار الحزام 28.');
  await page.locator(SEND_BUTTON).click();
  await expect(page.getByRole('log')).toContainText('28');
  await capture('confirmation', page);

  await owner.replyToLatestScan({ preset: 'on_my_way', text: 'Ten minutes.' });
  await expect(page.getByRole('log')).toContainText('Ten minutes.');
  await page.getByRole('textbox').fill('رسالة طويلة. '.repeat(40));
  // Skips the browser's validation, as a browser without JavaScript does.
  await page.locator('form').evaluate((form: HTMLFormElement) => form.submit());
  await expect(page.getByRole('alert')).toBeVisible();
  await capture('message-too-long', page);

  await owner.closeLatestScan();
  await expect(page.locator(SEND_BUTTON)).toBeHidden();
  await capture('closed', page);
});

defineScenario('pages without an item', async ({ openFinderPage, capture }) => {
  const page = await openFinderPage(apiUrl, ARABIC);
  await page.locator('summary').click();
  await capture('language-menu', page);

  const urls = {
    'invalid-code': `${apiUrl}/t?code=7K`,
    'unknown-tag': UNKNOWN_TAG_URL,
    sent: `${apiUrl}/sent`,
  };
  for (const [stateName, url] of Object.entries(urls)) {
    await page.goto(url);
    await capture(stateName, page);
  }

  for (let count = 0; count < UNKNOWN_CODE_LIMIT; count += 1)
    await page.request.get(UNKNOWN_TAG_URL);
  expect((await page.goto(UNKNOWN_TAG_URL))?.status()).toBe(429);
  await capture('too-many-codes', page);

  // A prefetch gets the page of a database outage.
  const response = await page.request.get(`${UNKNOWN_TAG_URL}?lang=ar`, {
    headers: { 'Sec-Purpose': 'prefetch' },
  });
  await page.setContent(await response.text());
  await capture('unavailable', page);
});
