import {
  CDG_AIRPORT,
  CENTRAL_PARIS,
  expect,
  getButton,
  getHeading,
  getTagUrl,
  pressButton,
  recordScan,
  test,
} from './support';
import { insertScans } from './support/scanHistory';
import { choosePeriod, getMarkers, openScansTab } from './support/scanSteps';

const BIKE = { name: 'City bike', type: 'bike', colour: 'green' } as const;

test('acceptance check 5: Send without a location notifies without "with location" and adds no pin', async ({
  page,
  phone,
  owner,
  t,
  openFinderPage,
}) => {
  const { tagCode } = await owner.createTaggedItem();
  await phone.openApp(owner);

  const finderPage = await openFinderPage(getTagUrl(tagCode));
  await finderPage.getByRole('textbox', { name: 'Message' }).fill('It is at belt 4');
  await finderPage.getByRole('button', { name: 'Send' }).click();

  await expect
    .poll(async () => (await phone.getState()).deliveredPushes.at(-1))
    .toMatchObject({ title: 'Your Blue suitcase tag was scanned', body: 'It is at belt 4' });
  await openScansTab(page, t, 'history');
  await expect(getButton(page, /Blue suitcase.*No location shared.*It is at belt 4/)).toBeVisible();
  await page.getByRole('radio', { name: 'Map' }).click();
  await expect(page.getByText('No located scans yet')).toBeVisible();
});

test('acceptance check 6: a shared location shows as a pin at that position, with the message', async ({
  page,
  phone,
  owner,
  t,
  openFinderPage,
}) => {
  const { tagCode } = await owner.createTaggedItem();
  await phone.openApp(owner);
  await openScansTab(page, t);

  const geolocation = { latitude: 49.0047, longitude: 2.571, accuracy: 25 };
  const finderPage = await openFinderPage(getTagUrl(tagCode), { geolocation });
  await finderPage.getByRole('button', { name: 'Share my location' }).click();
  await expect(finderPage.getByText('Location shared')).toBeVisible();
  await finderPage.getByRole('textbox', { name: 'Message' }).fill('It is at belt 4');
  await finderPage.getByRole('button', { name: 'Send' }).click();

  const pin = getMarkers(page);
  await expect(pin).toHaveAttribute('data-latitude', '49.0047');
  await expect(pin).toHaveAttribute('data-longitude', '2.571');
  await pin.click();
  await expect(getHeading(page, 'Blue suitcase')).toBeVisible();
  await expect(page.getByText(/Located .* · Accurate to 25 m/)).toBeVisible();
  await expect(page.getByText('It is at belt 4').filter({ visible: true }).last()).toBeInViewport();
});

test('a located history row opens its pin', async ({ page, phone, owner, t }) => {
  await recordScan((await owner.createTaggedItem(BIKE)).tagCode, CENTRAL_PARIS);
  await recordScan((await owner.createTaggedItem()).tagCode, CDG_AIRPORT);
  await phone.openApp(owner);
  await openScansTab(page, t, 'history');

  await pressButton(page, /City bike.*Location shared/);

  await expect(getHeading(page, 'City bike')).toBeVisible();
  await expect(getMarkers(page).and(page.getByLabel('City bike'))).toBeInViewport();
});

test('"See all" on an item opens the history of that item alone', async ({
  page,
  phone,
  owner,
}) => {
  await recordScan((await owner.createTaggedItem()).tagCode);
  await recordScan((await owner.createTaggedItem(BIKE)).tagCode);
  await phone.openApp(owner);

  await pressButton(page, 'City bike');
  await pressButton(page, 'See all');

  await expect(page.getByRole('radio', { name: 'City bike' })).toBeChecked();
  await expect(getButton(page, 'No location shared')).toHaveText([/City bike/]);
});

test('the filters reach scans that are older than the cached 500', async ({
  page,
  phone,
  owner,
  t,
}) => {
  const bike = await owner.createItem(BIKE);
  await insertScans(await owner.createItem(), { count: 600, position: CDG_AIRPORT });
  await insertScans(bike, { count: 2, ageDays: 20, position: CENTRAL_PARIS });
  await insertScans(bike, { count: 3, ageDays: 40, position: CENTRAL_PARIS });
  await phone.openApp(owner);
  await openScansTab(page, t);

  await page.getByRole('radio', { name: 'City bike' }).click();
  await expect(getMarkers(page)).toHaveAccessibleName('City bike, 5 scans');
  await choosePeriod(page, t, 30);
  await expect(getMarkers(page)).toHaveAccessibleName('City bike, 2 scans');
  await choosePeriod(page, t, 7);
  await expect(page.getByText('No matching scans')).toBeVisible();
});

test('offline, a filter says that older scans need a connection', async ({
  page,
  phone,
  owner,
  t,
}) => {
  await insertScans(await owner.createItem(), { count: 500 });
  await insertScans(await owner.createItem(BIKE), { ageDays: 20 });
  await phone.openApp(owner);
  await openScansTab(page, t, 'history');
  await expect(page.getByText('No location shared').first()).toBeVisible();

  await phone.updateSettings({ network: 'offline' });
  await page.getByRole('radio', { name: 'City bike' }).click();

  await expect(page.getByText('Older scans need a connection.')).toBeVisible();
});

test('a tap on a cluster zooms in until its pins separate', async ({ page, phone, owner, t }) => {
  const suitcase = await owner.createItem();
  await insertScans(suitcase, { count: 2, position: CDG_AIRPORT, spreadDegrees: 0.002 });
  await insertScans(await owner.createItem(BIKE), { position: CENTRAL_PARIS });
  await phone.openApp(owner);
  await openScansTab(page, t);

  await page.getByRole('button', { name: 'Blue suitcase, 2 scans' }).click();

  await expect(getMarkers(page).and(page.getByLabel(/^Blue suitcase, .*\d:\d/))).toHaveCount(2);
});

test('pins at one position open as a list', async ({ page, phone, owner, t }) => {
  await recordScan((await owner.createTaggedItem(BIKE)).tagCode, CDG_AIRPORT);
  await recordScan((await owner.createTaggedItem()).tagCode, CDG_AIRPORT);
  await phone.openApp(owner);
  await openScansTab(page, t);

  await pressButton(page, '2 scans');
  await pressButton(page, /City bike.*Accurate to/);

  await expect(getHeading(page, 'City bike')).toBeVisible();
});

test('closing a pin’s sheet returns to the map', async ({ page, phone, owner, t }) => {
  await recordScan((await owner.createTaggedItem()).tagCode, CDG_AIRPORT);
  await phone.openApp(owner);
  await openScansTab(page, t);
  await getMarkers(page).click();

  await pressButton(page, 'Close');

  await expect(getHeading(page, 'Blue suitcase')).toBeHidden();
  await expect(getButton(page, 'Show all pins')).toBeVisible();
});

test('when the tiles fail, a list opens the pins', async ({ page, phone, owner, t }) => {
  await recordScan((await owner.createTaggedItem()).tagCode, CDG_AIRPORT);
  await phone.openApp(owner, { hasMapTiles: false });
  await openScansTab(page, t);

  await expect(page.getByText('Map unavailable')).toBeVisible();
  await pressButton(page, /Blue suitcase.*Accurate to 25 m/);

  await expect(getButton(page, 'Write to the finder')).toBeInViewport();
});

test.describe('with 5,000 scans', () => {
  test.beforeEach(async ({ phone, owner }) => {
    const history = { count: 5000, position: CENTRAL_PARIS, spreadDegrees: 0.2 };
    await insertScans(await owner.createItem(), history);
    await phone.openApp(owner);
  });

  test('the map clusters them into fewer than 100 markers', async ({ page, t }) => {
    await openScansTab(page, t);

    await expect(page.getByText('5,000 pins')).toBeVisible();
    expect(await getMarkers(page).count()).toBeGreaterThan(1);
    expect(await getMarkers(page).count()).toBeLessThan(100);
  });

  test('the history mounts fewer than 200 rows, also past its first page', async ({ page, t }) => {
    await openScansTab(page, t, 'history');
    const rows = getButton(page, /Blue suitcase \d+:\d+ Location shared/);
    await rows.first().hover();
    let hasRequestedOlderPage = false;
    page.on('response', (response) => {
      const { searchParams } = new URL(response.url());
      hasRequestedOlderPage ||= searchParams.has('cursor') && !searchParams.has('hasLocation');
    });

    await expect(async () => {
      await page.mouse.wheel(0, 10_000);
      expect(hasRequestedOlderPage).toBe(true);
    }).toPass({ intervals: [100] });

    await expect.poll(() => rows.count()).toBeLessThan(200);
  });
});
