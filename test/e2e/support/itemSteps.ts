import { expect, type Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { getButton, getField, getHeading, pressButton } from './controls';

export async function expectItemDetail(page: Page, itemName: string): Promise<void> {
  await expect(getHeading(page, itemName)).toBeVisible();
}

/** From the Dashboard to Item detail. */
export async function openItem(page: Page, { name }: { name: string }): Promise<void> {
  await getButton(page, name).last().click();
  await expectItemDetail(page, name);
}

/** From the Dashboard to an Add item form whose name is filled in. */
export async function startNewItem(page: Page, t: TFunction, name: string): Promise<void> {
  await pressButton(page, t('dashboard.addItem'));
  await getField(page, t('items.form.name')).fill(name);
}

/** On the Link ID tag screen, types and submits `input`. */
export async function typeTagCode(page: Page, t: TFunction, input: string): Promise<void> {
  await pressButton(page, t('tags.link.typeCode'));
  await page.getByRole('textbox', { name: t('tags.code.label') }).fill(input);
  await pressButton(page, t('tags.code.submit'));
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
