import { randomUUID } from 'node:crypto';

import { apiUrl, CDG_AIRPORT, createTagCode, expect, getTagUrl, recordScan } from '../e2e/support';
import { defineScenario } from './support/scenario';

const UNKNOWN_CODE_LIMIT = 20;
const PAGE_LOAD_LIMIT = 120;
const SEND_BUTTON = '#message-form [type=submit]';

defineScenario('tag page', async ({ createOwner, openFinderPage, capture }) => {
  const owner = await createOwner();
  const item = await owner.createTaggedItem({ type: 'bike', colour: 'green' });
  const finderPage = await openFinderPage(getTagUrl(item.tagCode));
  await capture('tag-without-contacts', finderPage);

  await finderPage.locator('#location button').click();
  const locationStatus = finderPage.locator('#location [role=status]');
  await expect(locationStatus).toHaveText((await locationStatus.getAttribute('data-denied'))!);
  await capture('location-denied', finderPage);

  await finderPage.locator('#message').fill('Terminal 2F. '.repeat(40));
  await finderPage.locator(SEND_BUTTON).click();
  await capture('message-too-long', finderPage);
});

defineScenario('lost item', async ({ createOwner, openFinderPage, capture }) => {
  const owner = await createOwner({ sharePhone: true, shareEmail: true });
  const item = await owner.createTaggedItem({ isLost: true });
  const geolocation = { latitude: CDG_AIRPORT.lat, longitude: CDG_AIRPORT.lng, accuracy: 25 };
  const finderPage = await openFinderPage(getTagUrl(item.tagCode), { geolocation });
  await capture('tag-lost', finderPage);

  await finderPage.locator('#location button').click();
  await expect.poll(async () => (await owner.listScans())[0]?.lat).toBe(CDG_AIRPORT.lat);
  await capture('location-shared', finderPage);

  await finderPage.locator('label:has([value=at_baggage_office])').click();
  await finderPage.locator(SEND_BUTTON).click();
  await finderPage.waitForURL('**/s/**');
  await capture('confirmation', finderPage);
});

defineScenario('conversation', async ({ createOwner, openFinderPage, capture }) => {
  const owner = await createOwner();
  const item = await owner.createTaggedItem();
  const conversationUrl = await recordScan(item.tagCode, { message: 'Terminal 2F, belt 28.' });
  const scanPath = `/scans/${(await owner.listScans())[0]!.id}`;
  await owner.sendRequest('POST', `${scanPath}/messages`, {
    id: randomUUID(),
    preset: 'on_my_way',
  });
  const finderPage = await openFinderPage(conversationUrl);
  await capture('conversation', finderPage);

  await owner.sendRequest('POST', `${scanPath}/close`);
  await finderPage.reload();
  await capture('conversation-closed', finderPage);
});

defineScenario('other scripts', async ({ createOwner, openFinderPage, capture }) => {
  const owner = await createOwner({ sharePhone: true });
  const item = await owner.createTaggedItem({ isLost: true });
  await capture('tag-arabic', await openFinderPage(getTagUrl(item.tagCode), { locale: 'ar' }));
  await capture('tag-japanese', await openFinderPage(getTagUrl(item.tagCode), { locale: 'ja' }));
});

defineScenario('home page', async ({ openFinderPage, capture }) => {
  const finderPage = await openFinderPage(apiUrl);
  await capture('home', finderPage);

  await finderPage.locator('#code').fill('7');
  await finderPage.locator('#code').press('Enter');
  await expect(finderPage.getByRole('alert')).toBeVisible();
  await capture('home-invalid-code', finderPage);

  await finderPage.goto(`${apiUrl}/s/unknown`);
  await capture('unknown-link', finderPage);
});

defineScenario('limits', async ({ openFinderPage, capture }) => {
  const finderPage = await openFinderPage(getTagUrl(createTagCode()));
  await capture('unknown-tag', finderPage);

  async function loadUnknownTags(requestCount: number) {
    const urls = Array.from({ length: requestCount }, () => getTagUrl(createTagCode()));
    await Promise.all(urls.map((url) => finderPage.request.get(url)));
    expect((await finderPage.reload())?.status()).toBe(429);
  }
  await loadUnknownTags(UNKNOWN_CODE_LIMIT);
  await capture('too-many-codes', finderPage);
  await loadUnknownTags(2 * PAGE_LOAD_LIMIT);
  await capture('too-many-loads', finderPage);
});
