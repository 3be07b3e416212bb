import { expect, type Page } from '@playwright/test';
import type { TFunction } from 'i18next';

export const getButton = (page: Page, name: string) => page.getByRole('button', { name });

/** Leaves out the screens that stay mounted below the current one. */
export const getVisibleText = (page: Page, text: string | RegExp) =>
  page.getByText(text).filter({ visible: true });

export async function pressDialogButton(page: Page, name: string): Promise<void> {
  await page.getByRole('dialog').getByRole('button', { name }).click();
}

export async function expectItemDetail(page: Page, itemName: string): Promise<void> {
  await expect(page.getByRole('heading', { name: itemName })).toBeVisible();
}

/** From the Dashboard to Item detail. */
export async function openItem(page: Page, { name }: { name: string }): Promise<void> {
  await getButton(page, name).last().click();
  await expectItemDetail(page, name);
}

/** From the Dashboard to an Add item form whose name is filled in. */
export async function startNewItem(page: Page, t: TFunction, name: string): Promise<void> {
  await getButton(page, t('dashboard.addItem')).click();
  await page.getByRole('textbox', { name: t('items.form.name'), exact: true }).fill(name);
}

/** On the Link ID tag screen, types and submits `input`. */
export async function typeTagCode(page: Page, t: TFunction, input: string): Promise<void> {
  await getButton(page, t('tags.link.typeCode')).click();
  await page.getByRole('textbox', { name: t('tags.code.label') }).fill(input);
  await getButton(page, t('tags.code.submit')).click();
}

/** A 400x300 PNG of a red suitcase, drawn by the browser. */
export async function createPhoto(page: Page): Promise<Buffer> {
  const dataUrl = await page.evaluate(() => {
    const canvas = Object.assign(document.createElement('canvas'), { width: 400, height: 300 });
    const context = canvas.getContext('2d')!;
    for (const [color, ...rectangle] of [
      ['lightsteelblue', 0, 0, 400, 200],
      ['tan', 0, 200, 400, 100],
      ['dimgray', 180, 50, 40, 40],
      ['firebrick', 140, 80, 120, 170],
    ] as const) {
      context.fillStyle = color;
      context.fillRect(...rectangle);
    }
    return canvas.toDataURL();
  });
  return Buffer.from(dataUrl.split(',')[1]!, 'base64');
}
