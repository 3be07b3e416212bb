import { test as base, type BrowserContextOptions, type Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import type { components } from '@/api/schema';
import { createI18n } from '@/i18n/createI18n';

import { PHONE_VIEWPORT } from './environment';
import { Owner } from './owner';
import { Phone } from './phone';
import { createClientHeaders } from './randomValues';

export interface TestOptions {
  /** The language of the device, of new accounts and of `t`. */
  language: 'en' | 'fr';
}

export interface Fixtures {
  t: TFunction;
  phone: Phone;
  owner: Owner;
  createOwner(account?: components['schemas']['AccountPatch']): Promise<Owner>;
  /** Opens `url` in a separate browser context, with its own cookies and client address. */
  openFinderPage(url: string, options?: BrowserContextOptions): Promise<Page>;
}

const LOCALES = { en: 'en-GB', fr: 'fr-FR' };

export const test = base.extend<TestOptions & Fixtures>({
  language: ['en', { option: true }],
  locale: ({ language }, provide) => provide(LOCALES[language]),
  extraHTTPHeaders: ({}, provide) => provide(createClientHeaders()),
  t: ({ language }, provide) => provide(createI18n(language).t),

  phone: async ({ page }, provide) => {
    const uncaughtErrors: Error[] = [];
    page.on('pageerror', (error) => uncaughtErrors.push(error));
    await provide(new Phone(page));
    base.expect(uncaughtErrors, 'uncaught errors in the app').toEqual([]);
  },

  createOwner: ({ language }, provide) =>
    provide((account) => Owner.create({ language, ...account })),
  owner: async ({ createOwner }, provide) => provide(await createOwner()),

  openFinderPage: async ({ browser, locale }, provide) => {
    const pages: Page[] = [];
    await provide(async (url, options) => {
      const context = await browser.newContext({
        viewport: PHONE_VIEWPORT,
        locale,
        extraHTTPHeaders: createClientHeaders(),
        permissions: options?.geolocation ? ['geolocation'] : [],
        ...options,
      });
      const page = await context.newPage();
      pages.push(page);
      await page.goto(url);
      return page;
    });
    await Promise.all(pages.map((page) => page.context().close()));
  },
});
