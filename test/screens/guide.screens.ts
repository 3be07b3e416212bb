// The screenshots of the user guide. guide/chapters.ts places each captured state in a chapter.
import { randomUUID } from 'node:crypto';

import {
  CDG_AIRPORT,
  CENTRAL_PARIS,
  expect,
  getButton,
  getExactButton,
  getField,
  getHeading,
  getTagUrl,
  openTab,
  pressButton,
  recordScan,
  test,
} from '../e2e/support';
import { openSettings, overrideServiceInfo } from '../e2e/support/accountSteps';
import type { Fixtures } from '../e2e/support/fixtures';
import { openItem } from '../e2e/support/itemSteps';
import { defineScenario } from './support/scenario';

const DEVICE_OPTIONS = { deviceScaleFactor: 2 };

const SAMPLE_TEXTS = {
  en: {
    suitcase: 'Blue suitcase',
    backpack: 'Cabin backpack',
    bike: 'City bike',
    finderMessage: 'It’s at the baggage office, Terminal 2F.',
    reply: 'Thank you so much! Can I come now?',
  },
  fr: {
    suitcase: 'Valise bleue',
    backpack: 'Sac cabine',
    bike: 'Vélo de ville',
    finderMessage: 'Elle est au service bagages, terminal 2F.',
    reply: 'Merci beaucoup ! Je peux passer maintenant ?',
  },
};

test.use(DEVICE_OPTIONS);

/** An owner with three tagged items, two flights, a tracker and three scans. */
async function createTraveller(createOwner: Fixtures['createOwner'], language: 'en' | 'fr') {
  const texts = SAMPLE_TEXTS[language];
  const owner = await createOwner({ sharePhone: true, email: 'contact@example.com' });
  const suitcase = await owner.createTaggedItem({
    name: texts.suitcase,
    receiptNumber: 'AF482193',
    isLost: true,
  });
  const backpack = await owner.createTaggedItem({
    name: texts.backpack,
    type: 'backpack',
    colour: 'orange',
  });
  const bike = await owner.createTaggedItem({ name: texts.bike, type: 'bike', colour: 'green' });
  await owner.registerTracker('RV-4821-0937', suitcase.id);
  await owner.addFlight('AF1025', [suitcase.id]);
  await owner.addFlight('AF1234', [backpack.id]);
  await recordScan(backpack.tagCode);
  await recordScan(bike.tagCode, { preset: 'with_finder', ...CENTRAL_PARIS });
  await recordScan(suitcase.tagCode, { message: texts.finderMessage, ...CDG_AIRPORT });
  return { owner, suitcase, texts };
}

defineScenario('guide: account', async ({ page, phone, t, capture }) => {
  await phone.openApp(undefined, { notificationPermission: 'undetermined' });
  await pressButton(page, t('auth.signIn.createAccount'));
  await expect(page.getByText(t('auth.signUp.title'))).toBeVisible();
  await capture('sign-up');

  await pressButton(page, 'Apple');
  await getField(page, t('auth.fields.name')).fill('Camille Martin');
  await getField(page, t('auth.fields.phone')).fill('+33 6 39 98 12 34');
  await page.getByRole('switch', { name: t('auth.fields.sharePhone') }).click();
  await capture('onboarding');
});

defineScenario('guide: tags', async ({ page, phone, createOwner, language, t, capture }) => {
  await overrideServiceInfo(page, { publicUrl: 'https://example.com' });
  await phone.openApp(await createOwner());
  await pressButton(page, t('dashboard.addItem'));
  await getField(page, t('items.form.name')).fill(SAMPLE_TEXTS[language].suitcase);
  await page.getByRole('radio', { name: t('common.itemColours.blue') }).click();
  await capture('item-form');

  await pressButton(page, t('items.form.save'));
  await getButton(page, t('items.reportLost')).waitFor();
  await pressButton(page, t('tags.link.title'));
  await expect(getHeading(page, t('tags.link.ready'))).toBeVisible();
  await capture('link-tag');

  await pressButton(page, t('tags.link.makeTag'));
  await pressButton(page, t('tags.make.label'));
  await expect(getButton(page, t('tags.label.share'))).toBeVisible();
  await capture('label');
});

defineScenario('guide: tabs', async ({ page, phone, createOwner, language, t, capture }) => {
  const { owner, texts } = await createTraveller(createOwner, language);
  await phone.openApp(owner);
  await expect(page.getByText(texts.finderMessage)).toBeVisible();
  await capture('dashboard');

  await openTab(page, t('common.tabs.scans'));
  await page.getByTestId('map').getByRole('button', { name: texts.suitcase }).click();
  await capture('map');

  await openTab(page, t('common.tabs.flights'));
  await capture('flights');

  await openTab(page, t('common.tabs.tracker'));
  await capture('tracker');

  await openSettings(page, t);
  await capture('settings');
});

defineScenario('guide: lost bag', async (context) => {
  const { page, phone, createOwner, openFinderPage, language, t, capture } = context;
  const { owner, suitcase, texts } = await createTraveller(createOwner, language);
  const [scan] = await owner.listScans();
  const reply = { id: randomUUID(), text: texts.reply };
  await owner.sendRequest('POST', `/scans/${scan!.id}/messages`, reply);
  await phone.openApp(owner);
  await pressButton(page, texts.finderMessage);
  await expect(page.getByText(texts.reply)).toBeVisible();
  await capture('conversation');

  await getExactButton(page, t('common.back')).click();
  await openItem(page, suitcase);
  await capture('item-lost');

  await pressButton(page, t('items.actions.claim'));
  await capture('claim');

  await phone.restartApp();
  await openItem(page, suitcase);
  await phone.updateSettings({ network: 'offline' });
  await pressButton(page, t('items.markFound'));
  await getExactButton(page, t('common.back')).click();
  await expect(page.getByRole('status')).toBeHidden();
  await capture('offline');

  await capture('finder-page', await openFinderPage(getTagUrl(suitcase.tagCode), DEVICE_OPTIONS));
});
