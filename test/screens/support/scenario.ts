import path from 'node:path';

import { expect, type Page } from '@playwright/test';

import { PROJECT_DIRECTORY } from '../../../scripts/devServer';
import { PHONE_VIEWPORT, SMALL_PHONE_VIEWPORT } from '../../e2e/support/environment';
import { test, type Fixtures, type TestOptions } from '../../e2e/support/fixtures';
import { findAccessibilityDefects } from './accessibility';

/** The longest item or display name that the server accepts. */
export const LONG_NAME = 'Grandmother’s oversized aluminium suitcase with brass straps';

const VARIANTS = [
  { name: '390-light', viewport: PHONE_VIEWPORT, colorScheme: 'light', isAudited: true },
  { name: '390-dark', viewport: PHONE_VIEWPORT, colorScheme: 'dark', isAudited: false },
  { name: '320-dark', viewport: SMALL_PHONE_VIEWPORT, colorScheme: 'dark', isAudited: true },
  { name: '320-light', viewport: SMALL_PHONE_VIEWPORT, colorScheme: 'light', isAudited: false },
] as const;

type Variant = (typeof VARIANTS)[number];

const SETTLE_DELAY_MS = 400;
const MAX_ANIMATION_FRAME_COUNT = 120;

/** Waits for fonts, and for layout and transitions to stop changing the document. */
async function waitUntilSettled(page: Page): Promise<void> {
  await page.waitForTimeout(SETTLE_DELAY_MS);
  await page.evaluate(async (maximumFrameCount) => {
    await document.fonts.ready;
    let stableFrameCount = 0;
    const observer = new MutationObserver(() => (stableFrameCount = 0));
    observer.observe(document, { attributes: true, childList: true, subtree: true });
    for (let frame = 0; frame < maximumFrameCount && stableFrameCount < 6; frame += 1) {
      await new Promise(requestAnimationFrame);
      stableFrameCount += 1;
    }
    observer.disconnect();
  }, MAX_ANIMATION_FRAME_COUNT);
}

async function applyVariant(page: Page, { viewport, colorScheme }: Variant): Promise<void> {
  await page.setViewportSize(viewport);
  await page.emulateMedia({ colorScheme });
  await waitUntilSettled(page);
}

interface ScenarioContext extends Omit<Fixtures, 'owner'>, TestOptions {
  page: Page;
  /**
   * Records the current state of the app, or of `targetPage`, in every variant. The scenario then
   * continues at 390x844 in the light scheme.
   */
  capture(stateName: string, targetPage?: Page): Promise<void>;
}

/**
 * Steps that reach one or more screen states. `npm run screenshots` saves screenshots of the captured
 * states under screenshots/<file name>/, and `npm test` audits their accessibility.
 */
export function defineScenario(
  title: string,
  runSteps: (context: ScenarioContext) => Promise<void>,
) {
  test(title, async ({ page, t, phone, createOwner, openFinderPage, language }, testInfo) => {
    const isAudit = testInfo.project.name === 'accessibility';
    const area = path.basename(testInfo.titlePath[0]!, '.screens.ts');
    const variantFilter = new RegExp(process.env.SCREENSHOT_VARIANT ?? '');
    const variants = VARIANTS.filter((variant) =>
      isAudit ? variant.isAudited : variantFilter.test(variant.name),
    );

    async function capture(stateName: string, targetPage = page) {
      testInfo.setTimeout(testInfo.timeout + 60_000);
      // A toast covers part of the state, and would expire between two variants.
      await expect(page.getByTestId('toast-pressable')).toHaveCount(0);
      // The pointer would otherwise leave a hover state on the last control.
      await targetPage.mouse.move(0, 0);
      for (const variant of variants) {
        await applyVariant(targetPage, variant);
        const name = `${stateName}.${language}-${variant.name}`;
        if (isAudit) {
          const defects = await findAccessibilityDefects(targetPage);
          expect.soft(defects, `accessibility of ${area}/${name}`).toEqual([]);
        } else {
          const outputPath = path.join(PROJECT_DIRECTORY, 'screenshots', area, `${name}.png`);
          await targetPage.screenshot({ path: outputPath, fullPage: targetPage !== page });
        }
      }
      if (variants.at(-1) !== VARIANTS[0]) await applyVariant(targetPage, VARIANTS[0]);
    }

    await runSteps({ page, t, phone, createOwner, openFinderPage, language, capture });
  });
}
