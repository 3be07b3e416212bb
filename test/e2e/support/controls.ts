import type { Page } from '@playwright/test';

export const getButton = (page: Page, name: string | RegExp) => page.getByRole('button', { name });

export const getExactButton = (page: Page, name: string) =>
  page.getByRole('button', { name, exact: true });

export const getField = (page: Page, label: string) =>
  page.getByRole('textbox', { name: label, exact: true });

export const getHeading = (page: Page, name: string) => page.getByRole('heading', { name });

/** Excludes the screens that stay mounted below the current one. */
export const getVisibleText = (page: Page, text: string | RegExp) =>
  page.getByText(text).filter({ visible: true });

export const pressButton = (page: Page, name: string | RegExp) => getButton(page, name).click();

export const pressDialogButton = (page: Page, name: string) =>
  page.getByRole('dialog').getByRole('button', { name }).click();

export const openTab = (page: Page, name: string) => page.getByRole('tab', { name }).click();
