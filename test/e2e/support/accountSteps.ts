import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import type { Credentials } from '@/api/auth';
import type { ServiceInfo } from '@/api/types';

import { getExactButton, getField, openTab, pressButton } from './controls';

async function fillCredentials(page: Page, t: TFunction, { email, password }: Credentials) {
  await getField(page, t('auth.fields.email')).fill(email);
  await getField(page, t('auth.fields.password')).fill(password);
}

export async function submitSignIn(page: Page, t: TFunction, credentials: Credentials) {
  await fillCredentials(page, t, credentials);
  await getExactButton(page, t('auth.signIn.submit')).click();
}

export async function submitSignUp(page: Page, t: TFunction, credentials: Credentials) {
  await pressButton(page, t('auth.signIn.createAccount'));
  await getExactButton(page, t('auth.signUp.submit')).waitFor();
  await fillCredentials(page, t, credentials);
  await getExactButton(page, t('auth.signUp.submit')).click();
}

/** Opens the Settings tab and, when `rowTitle` is given, taps that row. */
export async function openSettings(page: Page, t: TFunction, rowTitle?: string) {
  await openTab(page, t('common.tabs.settings'));
  if (rowTitle) await pressButton(page, rowTitle);
}

/** Changes what the app reads from GET /service; the server itself keeps its configuration. */
export async function overrideServiceInfo(page: Page, overrides: Partial<ServiceInfo>) {
  await page.route('**/api/v1/service', async (route) => {
    const serviceInfo = await (await route.fetch()).json();
    await route.fulfill({ json: { ...serviceInfo, ...overrides } });
  });
}
