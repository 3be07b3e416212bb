/** Renders the app, notification and splash icons in assets/icons from the logo. */
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { chromium } from '@playwright/test';

import { chromiumLaunchOptions } from './chromium';
import { PROJECT_DIRECTORY } from './devServer';

const BRAND_GRADIENT = 'linear-gradient(150deg, #3b82f6, #1d4ed8)';

function readIllustration(name: string): string {
  return readFileSync(path.join(PROJECT_DIRECTORY, 'assets/illustrations', `${name}.svg`), 'utf8');
}

const logo = readIllustration('logo');
const inverseLogo = readIllustration('logo-inverse');
// Android keeps only the alpha channel of these icons, so the blue details become holes.
const maskContent = inverseLogo.replaceAll('#2563eb', '#000').replaceAll('#93c5fd', '#fff');
const silhouette = `<svg viewBox="0 0 96 96"><mask id="logo">${maskContent}</mask>
  <rect width="96" height="96" fill="#fff" mask="url(#logo)"/></svg>`;

// Android's launchers and splash screen crop an icon to about the middle two thirds.
const ICONS = [
  { name: 'icon', size: 1024, svg: inverseLogo, scale: 0.74, background: BRAND_GRADIENT },
  { name: 'adaptive-background', size: 432, svg: '', scale: 1, background: BRAND_GRADIENT },
  { name: 'adaptive-foreground', size: 432, svg: inverseLogo, scale: 0.52, background: 'none' },
  { name: 'adaptive-monochrome', size: 432, svg: silhouette, scale: 0.52, background: 'none' },
  { name: 'notification', size: 96, svg: silhouette, scale: 1, background: 'none' },
  { name: 'splash', size: 1024, svg: logo, scale: 1, background: 'none' },
];

async function generateIcons(): Promise<void> {
  const browser = await chromium.launch(chromiumLaunchOptions);
  const page = await browser.newPage();
  for (const { name, size, svg, scale, background } of ICONS) {
    await page.setViewportSize({ width: size, height: size });
    await page.setContent(
      `<body style="margin: 0; height: 100vh; display: grid; place-items: center; background: ${background}">
        <div style="display: grid; width: ${scale * size}px">${svg}</div>`,
    );
    const outputPath = path.join(PROJECT_DIRECTORY, 'assets/icons', `${name}.png`);
    await page.screenshot({ path: outputPath, omitBackground: true });
  }
  await browser.close();
}

void generateIcons();
