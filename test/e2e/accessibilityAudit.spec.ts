import { findAccessibilityDefects } from '../screens/support/accessibility';
import { expect, test } from './support';

const DEFECTS = {
  '43x44 target': '<button style="width: 43px; height: 44px">Add</button>',
  'no role': '<div tabindex="0" style="cursor: pointer; height: 44px">Add</div>',
  'button-name': '<button style="width: 44px; height: 44px"></button>',
  'color-contrast': '<p style="color: #ccc">Lost since Monday</p>',
};

for (const [defect, html] of Object.entries(DEFECTS)) {
  test(`the accessibility audit reports "${defect}"`, async ({ page }) => {
    await page.setContent(`<html lang="en"><title>Audit</title>${html}</html>`);

    expect(await findAccessibilityDefects(page)).toEqual([expect.stringContaining(defect)]);
  });
}
