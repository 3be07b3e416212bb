import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

const MIN_TARGET_SIZE = 44;

/** Runs in the page. axe checks the controls' names; this checks their roles and sizes. */
function findControlDefects(minimumSize: number): string[] {
  const nativeControls = 'a[href], button, input:not([type=hidden]), select, textarea, summary';
  const controlRoles = ['button', 'link', 'checkbox', 'radio', 'switch', 'tab', 'menuitem'];
  const controls = [nativeControls, ...controlRoles.map((role) => `[role=${role}]`)].join();

  return [...document.querySelectorAll<HTMLElement>(`${controls}, [tabindex="0"]`)]
    .filter((element) => element.checkVisibility({ visibilityProperty: true }))
    .filter((element) => !element.closest('[aria-hidden=true], [inert]'))
    .flatMap((element) => {
      const name =
        (element.ariaLabel ?? element.innerText).slice(0, 60) || element.outerHTML.slice(0, 120);
      const { cursor, display } = getComputedStyle(element);
      if (!element.matches(controls))
        return cursor === 'pointer' && !element.role ? [`no role: ${name}`] : [];
      // WCAG exempts a link inside a sentence.
      if (display === 'inline' && element.parentElement?.innerText !== element.innerText) return [];

      // A label, or an enclosing control such as a switch's row, takes the tap as well.
      const labels = (element as HTMLInputElement).labels ?? [];
      const targets = [element, ...labels, element.parentElement?.closest<HTMLElement>(controls)];
      const isLargeEnough = targets.some(
        (target) => target && Math.min(target.offsetWidth, target.offsetHeight) >= minimumSize,
      );
      return isLargeEnough
        ? []
        : [`${element.offsetWidth}x${element.offsetHeight} target: ${name}`];
    });
}

/** axe's serious and critical violations, and controls without a role or a large enough target. */
export async function findAccessibilityDefects(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    // The browser's own PDF viewer, inside the preview's stand-in.
    .exclude('.preview-document')
    .options({ iframes: false, resultTypes: ['violations'] })
    .setLegacyMode()
    .analyze();
  const axeDefects = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) => `${id}: ${html.slice(0, 200)} ${failureSummary}`),
    );
  const controlDefects = await page.evaluate(findControlDefects, MIN_TARGET_SIZE);
  return [...axeDefects, ...controlDefects];
}
