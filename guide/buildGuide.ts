// Prints assets/guide/<language>.pdf from the screenshots that test/screens/guide.screens.ts captured.
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { chromium, type Page } from '@playwright/test';

import type { Language } from '@/api/types';

import { chromiumLaunchOptions } from '../scripts/chromium';
import { PROJECT_DIRECTORY } from '../scripts/devServer';
import { CHAPTER_SCREENSHOTS } from './chapters';
import { renderGuide } from './renderGuide';

const LANGUAGES: Language[] = ['en', 'fr'];
/** Both PDFs ship in the app, so their screenshots are reduced to what a phone displays. */
const SCREENSHOT_ENCODING = { width: 390, quality: 0.58 };
const MAX_PDF_SIZE_BYTES = 700_000;

/** Chromium copies JPEG data into a PDF unchanged, and stores any other image losslessly. */
function encodeAsJpeg(page: Page, pngPath: string): Promise<string> {
  return page.evaluate(
    async ({ source, width, quality }) => {
      const blob = await (await fetch(source)).blob();
      const bitmap = await createImageBitmap(blob, { resizeWidth: width, resizeQuality: 'high' });
      const canvas = document.createElement('canvas');
      canvas.width = bitmap.width;
      canvas.height = bitmap.height;
      canvas.getContext('2d')?.drawImage(bitmap, 0, 0);
      return canvas.toDataURL('image/jpeg', quality);
    },
    { source: `data:image/png;base64,${readFileSync(pngPath, 'base64')}`, ...SCREENSHOT_ENCODING },
  );
}

async function loadScreenshots(page: Page, language: Language): Promise<Map<string, string>> {
  const screenshotUrls = new Map<string, string>();
  for (const name of Object.values(CHAPTER_SCREENSHOTS).flat()) {
    const fileName = `${name}.${language}-390-light.png`;
    const pngPath = path.join(PROJECT_DIRECTORY, 'screenshots/guide', fileName);
    screenshotUrls.set(name, await encodeAsJpeg(page, pngPath));
  }
  return screenshotUrls;
}

async function printGuide(page: Page, language: Language): Promise<void> {
  await page.setContent(renderGuide(language, await loadScreenshots(page, language)));
  const overflowingIds = await page.evaluate(async () => {
    await document.fonts.ready;
    return [...document.querySelectorAll('section[id]')]
      .filter((section) => section.scrollHeight > section.clientHeight)
      .map((section) => section.id);
  });
  if (overflowingIds.length > 0) {
    throw new Error(`guide/${language}.ts: chapters ${overflowingIds.join(', ')} exceed one page`);
  }

  const outputPath = path.join(PROJECT_DIRECTORY, `assets/guide/${language}.pdf`);
  await page.pdf({
    path: outputPath,
    preferCSSPageSize: true,
    printBackground: true,
    outline: true,
    tagged: true,
  });
  const { size } = statSync(outputPath);
  if (size > MAX_PDF_SIZE_BYTES) {
    throw new Error(`${outputPath} has ${size} bytes; the limit is ${MAX_PDF_SIZE_BYTES}`);
  }
  console.log(`${outputPath}: ${size} bytes`);
}

async function buildGuides(): Promise<void> {
  const browser = await chromium.launch(chromiumLaunchOptions);
  try {
    for (const language of LANGUAGES) await printGuide(await browser.newPage(), language);
  } finally {
    await browser.close();
  }
}

void buildGuides();
