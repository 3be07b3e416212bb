import { expect, getButton, getHeading, openTab, pressButton, test } from './support';

const SERIAL = 'RV-4821-0937';

test('a tracker is registered by its serial number', async ({ page, phone, owner }) => {
  await phone.openApp(owner);
  await openTab(page, 'Tracker');

  await pressButton(page, 'Register tracker');
  await page.getByRole('textbox', { name: 'Serial number' }).fill(` ${SERIAL} `);
  await pressButton(page, 'Save');

  await expect(page.getByText(`Serial ${SERIAL}`)).toBeVisible();
  await expect.poll(() => owner.getTrackerState()).toMatchObject({ tracker: { serial: SERIAL } });
});

test('a serial number over 40 characters is rejected with the limit', async ({
  page,
  phone,
  owner,
}) => {
  await phone.openApp(owner);
  await openTab(page, 'Tracker');

  await pressButton(page, 'Register tracker');
  await page.getByRole('textbox', { name: 'Serial number' }).fill('7'.repeat(41));
  await pressButton(page, 'Save');

  await expect(page.getByRole('alert')).toContainText('40 characters at most');
});

test("registering from an item's screen also assigns the tracker to it", async ({
  page,
  phone,
  owner,
}) => {
  const item = await owner.createItem();
  await phone.openApp(owner);
  await pressButton(page, item.name);

  await pressButton(page, 'Assign tracker here');
  await page.getByRole('textbox', { name: 'Serial number' }).fill(SERIAL);
  await pressButton(page, 'Save');

  await expect
    .poll(() => owner.getTrackerState())
    .toMatchObject({ tracker: { serial: SERIAL, currentItemId: item.id } });
});

test.describe('with the tracker on Suitcase', () => {
  let bike;

  test.beforeEach(async ({ page, phone, owner }) => {
    const suitcase = await owner.createItem({ name: 'Suitcase' });
    bike = await owner.createItem({ name: 'Bike', type: 'bike' });
    await owner.registerTracker(SERIAL, suitcase.id);
    await phone.openApp(owner);
    await openTab(page, 'Tracker');
    await expect(getHeading(page, 'Suitcase')).toBeVisible();
  });

  test('acceptance check 8: after a move to Bike the screen shows Bike and the log has the closed Suitcase entry', async ({
    page,
    owner,
  }) => {
    await pressButton(page, 'Move here: Bike');

    await expect(getHeading(page, 'Bike')).toBeVisible();
    await expect(page.getByRole('listitem')).toHaveText([
      /^Bike.* to now$/,
      /^Suitcase.* to .*\d\d:\d\d$/,
    ]);
    await expect
      .poll(() => owner.getTrackerState())
      .toMatchObject({ assignments: [{ itemId: bike.id, to: null }, { to: expect.any(String) }] });
  });

  test('a move takes one tap', async ({ page, phone }) => {
    const tapCount = await phone.countTaps(async () => {
      await pressButton(page, 'Move here: Bike');
      await expect(getHeading(page, 'Bike')).toBeVisible();
    });

    expect(tapCount).toBe(1);
  });

  test('a move made offline is pending until the connection returns', async ({
    page,
    phone,
    owner,
  }) => {
    await phone.updateSettings({ network: 'offline' });
    await pressButton(page, 'Move here: Bike');
    await expect(page.getByText('Pending', { exact: true }).last()).toBeVisible();

    await phone.updateSettings({ network: 'online' });

    await expect
      .poll(() => owner.getTrackerState())
      .toMatchObject({ tracker: { currentItemId: bike.id } });
  });

  test('a move reminds the user to rename the tracker in Find My, until dismissed', async ({
    page,
    phone,
  }) => {
    const reminder = page.getByText('Find My may still call it “Suitcase”');
    await pressButton(page, 'Move here: Bike');
    await expect(reminder).toBeVisible();

    await pressButton(page, 'Dismiss');
    await phone.restartApp();
    await openTab(page, 'Tracker');

    await expect(getHeading(page, 'Bike')).toBeVisible();
    await expect(reminder).toBeHidden();
  });

  for (const buttonName of ['Show live location', 'Set up in Find My']) {
    test(`"${buttonName}" opens Find My`, async ({ page, phone }) => {
      await pressButton(page, buttonName);

      await expect
        .poll(() => phone.getState())
        .toMatchObject({ systemEvents: [{ type: 'openFindMy' }] });
    });
  }

  test('without Find My its buttons are replaced by an explanation', async ({ page, phone }) => {
    await phone.updateSettings({ hasFindMy: false });
    await phone.restartApp();
    await openTab(page, 'Tracker');

    await expect(page.getByText('Find My isn’t on this phone')).toBeVisible();
    await expect(getButton(page, /Show live location|Set up in Find My/)).toHaveCount(0);
  });

  test('correcting the serial number keeps the assignment', async ({ page, owner }) => {
    await pressButton(page, 'Edit serial number');
    await page.getByRole('textbox', { name: 'Serial number' }).fill('RV-0001');
    await pressButton(page, 'Save');

    await expect
      .poll(() => owner.getTrackerState())
      .toMatchObject({ tracker: { serial: 'RV-0001' }, assignments: [{ to: null }] });
  });

  test('the tracker is removed after a confirmation', async ({ page, owner }) => {
    await pressButton(page, 'Remove tracker');
    await pressButton(page, /^Remove$/);

    await expect(getHeading(page, 'Add your tracker')).toBeVisible();
    await expect.poll(() => owner.getTrackerState()).toEqual({ tracker: null, assignments: [] });
  });
});
