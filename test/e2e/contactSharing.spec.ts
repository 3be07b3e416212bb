import { expect, getExactButton, getField, getTagUrl, test } from './support';
import { openSettings } from './support/accountSteps';

const PHONE_NUMBER = '+33639981234';
const CONTACT_EMAIL = 'camille.martin@example.com';

test('acceptance check 4: with only the phone shared, a finder sees no email', async ({
  page,
  phone,
  owner,
  t,
  openFinderPage,
}) => {
  const { tagCode } = await owner.createTaggedItem();
  await phone.openApp(owner);
  await openSettings(page, t);

  await page.getByRole('switch', { name: t('auth.fields.sharePhone') }).click();
  await expect.poll(() => owner.getAccount()).toMatchObject({ sharePhone: true });
  const finderPage = await openFinderPage(getTagUrl(tagCode));

  await expect(finderPage.getByText(PHONE_NUMBER)).toBeVisible();
  expect(await finderPage.content()).not.toContain(CONTACT_EMAIL);
});

test('the preview shows only shared contacts and records no scan', async ({
  page,
  phone,
  createOwner,
  t,
}) => {
  const owner = await createOwner({ shareEmail: true });
  await owner.createTaggedItem();
  await phone.openApp(owner);

  await openSettings(page, t, t('settings.sharing.preview'));

  const preview = page.getByRole('region', { name: t('settings.preview.caption') });
  await expect(preview).toContainText(CONTACT_EMAIL);
  await expect(preview).not.toContainText(PHONE_NUMBER);
  expect(await owner.listScans()).toEqual([]);
});

test('hiding a contact offline warns that finders still see it', async ({
  page,
  phone,
  createOwner,
  t,
}) => {
  await phone.openApp(await createOwner({ sharePhone: true }));
  await openSettings(page, t);
  await phone.updateSettings({ network: 'offline' });

  await page.getByRole('switch', { name: t('auth.fields.sharePhone') }).click();

  await expect(page.getByText(t('settings.sharing.unsent'))).toBeVisible();
});

test('saving details keeps a change made on another phone', async ({
  page,
  phone,
  createOwner,
  t,
}) => {
  const owner = await createOwner({ sharePhone: true });
  await phone.openApp(owner);
  await openSettings(page, t, 'Camille Martin');
  await getField(page, t('auth.fields.name')).fill('Camille Durand');

  await owner.updateAccount({ sharePhone: false });
  await expect(page.getByRole('switch', { name: t('auth.fields.sharePhone') })).not.toBeChecked();
  await getExactButton(page, t('common.save')).click();

  await expect
    .poll(() => owner.getAccount())
    .toMatchObject({ displayName: 'Camille Durand', sharePhone: false });
});

test('closing edited details asks before discarding them', async ({ page, phone, owner, t }) => {
  await phone.openApp(owner);
  await openSettings(page, t, 'Camille Martin');

  await getField(page, t('auth.fields.name')).fill('Camille Durand');
  await getExactButton(page, t('common.close')).click();
  await getExactButton(page, t('common.unsavedChanges.keepEditing')).click();

  await expect(getField(page, t('auth.fields.name'))).toHaveValue('Camille Durand');
});
