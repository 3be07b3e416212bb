import type { Page } from '@playwright/test';

export const pressButton = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name }).click();

export const openTab = (page: Page, name: string) => page.getByRole('tab', { name }).click();
