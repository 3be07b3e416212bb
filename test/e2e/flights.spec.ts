import {
  expect,
  getButton,
  getField,
  getHeading,
  openTab,
  pressButton,
  respondUnavailable,
  test,
} from './support';

// The fake flight source has AF1234 leave Paris at 15:50, 25 minutes late, on any date.
const DATE = '2030-08-27';
const MORNING = new Date(`${DATE}T09:00:00+02:00`);

const getFlightCard = (page, flightNumber) => getButton(page, new RegExp(`^${flightNumber}`));

async function findFlight(page, flightNumber) {
  await openTab(page, 'Flights');
  await pressButton(page, 'Add flight');
  await page.getByRole('textbox', { name: 'Flight number' }).fill(flightNumber);
  await pressButton(page, 'Find flight');
}

async function enterManualLeg(page, phone) {
  await page.getByRole('textbox', { name: 'From' }).fill('hnd');
  await getField(page, 'To').fill('ewr');
  await pressButton(page, 'Departs');
  await phone.chooseDateOrTime('19:53');
  await pressButton(page, 'Arrives');
  await phone.chooseDateOrTime('18:59');
}

test('acceptance check 9: a flight added for today shows its airports and times, also offline with a timestamp', async ({
  page,
  phone,
  owner,
}) => {
  await phone.openApp(owner);
  await findFlight(page, 'AF1234');
  await pressButton(page, 'Save flight');
  const schedule = /CDG.*BER.*15:50.*17:35/;
  await expect(getFlightCard(page, 'AF 1234')).toContainText(schedule);

  await phone.updateSettings({ network: 'offline' });
  await phone.restartApp();
  await openTab(page, 'Flights');

  await expect(getFlightCard(page, 'AF 1234')).toContainText(schedule);
  await expect(getFlightCard(page, 'AF 1234')).toContainText(/as of \d\d:\d\d/);
});

test('an unknown flight shows "Flight not found" and keeps the number', async ({
  page,
  phone,
  owner,
}) => {
  await phone.openApp(owner);

  await findFlight(page, 'ZZ999');

  await expect(page.getByRole('alert')).toContainText('Flight not found');
  await expect(page.getByRole('textbox', { name: 'Flight number' })).toHaveValue('ZZ999');
});

test('a malformed flight number names the expected format', async ({ page, phone, owner }) => {
  await phone.openApp(owner);

  await findFlight(page, '<b>1234');

  await expect(page.getByRole('alert')).toContainText('such as AF1234');
});

test('the user chooses when one number has two legs', async ({ page, phone, owner }) => {
  await phone.openApp(owner);
  await findFlight(page, 'sq 0026');
  await expect(getButton(page, 'Save flight')).toBeDisabled();

  await page.getByRole('radio', { name: 'FRA to JFK' }).click();
  await pressButton(page, 'Save flight');

  await expect
    .poll(() => owner.listFlights())
    .toMatchObject([{ flightIata: 'SQ26', depIata: 'FRA' }]);
});

test('times are local to each airport, so a flight can arrive before it departs', async ({
  page,
  phone,
  owner,
}) => {
  await owner.addFlight('UA130', [], '2024-11-09');
  await phone.openApp(owner);

  await openTab(page, 'Flights');

  await expect(getFlightCard(page, 'UA 130')).toContainText(/13 h 06.*19:53.*18:59/);
});

test('a date chosen just after midnight stays that date', async ({ page, phone, owner }) => {
  await page.clock.install({ time: new Date(`${DATE}T00:15:00+02:00`) });
  await phone.openApp(owner);

  await findFlight(page, 'AF1234');
  await pressButton(page, 'Save flight');

  await expect.poll(() => owner.listFlights()).toMatchObject([{ date: DATE }]);
});

test('the timestamp of data from another day includes the date', async ({ page, phone, owner }) => {
  await owner.addFlight('AF1234', [], DATE);
  await page.clock.install({ time: MORNING });
  await phone.openApp(owner);

  await openTab(page, 'Flights');

  await expect(getFlightCard(page, 'AF 1234')).toContainText(/as of \d+ \w+ \d{4}, \d\d:\d\d/);
});

test('a flight entered manually while offline is labelled and reaches the server later', async ({
  page,
  phone,
  owner,
}) => {
  await phone.openApp(owner);
  await expect(page.getByText('Add your first item')).toBeVisible();
  await phone.updateSettings({ network: 'offline' });
  await findFlight(page, 'UA130');
  await pressButton(page, 'Enter it yourself');
  await enterManualLeg(page, phone);
  await pressButton(page, 'Save flight');
  await expect(getFlightCard(page, 'UA 130')).toContainText(
    /Entered by you.*HND.*EWR.*19:53.*18:59.*Pending/,
  );

  await phone.updateSettings({ network: 'online' });

  await expect.poll(() => owner.listFlights()).toMatchObject([{ isManual: true, depIata: 'HND' }]);
});

test('adding a listed flight again links the items without a duplicate', async ({
  page,
  phone,
  owner,
}) => {
  const item = await owner.createItem();
  await owner.addFlight('AF1234');
  await phone.openApp(owner);

  await findFlight(page, 'AF1234');
  await page.getByRole('checkbox', { name: item.name }).click();
  await pressButton(page, 'Save flight');

  await expect.poll(() => owner.listFlights()).toMatchObject([{ itemIds: [item.id] }]);
});

test("a linked flight's status appears on the item's Dashboard card", async ({
  page,
  phone,
  owner,
}) => {
  const item = await owner.createItem();
  await owner.addFlight('AF1234', [], DATE);
  await phone.openApp(owner);
  await openTab(page, 'Flights');

  await getFlightCard(page, 'AF 1234').click();
  await page.getByRole('checkbox', { name: item.name }).click();
  await pressButton(page, /^Back$/);
  await openTab(page, 'Home');

  await expect(getButton(page, item.name)).toContainText('AF 1234 · Delayed 25 min');
});

test('a flight is linked from the item', async ({ page, phone, owner }) => {
  const item = await owner.createItem();
  await owner.addFlight('AF1234');
  await phone.openApp(owner);

  await pressButton(page, item.name);
  await pressButton(page, 'Link flight');
  await page.getByRole('checkbox', { name: 'AF 1234' }).click();

  await expect.poll(() => owner.listFlights()).toMatchObject([{ itemIds: [item.id] }]);
});

test('a flight is removed after a confirmation', async ({ page, phone, owner }) => {
  await owner.addFlight('AF1234');
  await phone.openApp(owner);
  await openTab(page, 'Flights');

  await getFlightCard(page, 'AF 1234').click();
  await pressButton(page, 'Remove flight');
  await pressButton(page, /^Remove$/);

  await expect(getHeading(page, 'No flights yet')).toBeVisible();
  await expect.poll(() => owner.listFlights()).toEqual([]);
});

test('the last data stays on screen when a refresh fails', async ({ page, phone, owner }) => {
  await owner.addFlight('AF1234');
  await page.route('**/flights/refresh', respondUnavailable);
  await phone.openApp(owner);

  await Promise.all([page.waitForResponse('**/flights/refresh'), openTab(page, 'Flights')]);

  await expect(getFlightCard(page, 'AF 1234')).toContainText(/CDG.*BER.*as of/);
});
