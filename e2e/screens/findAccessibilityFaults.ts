import type { Page } from '@playwright/test';
import axe from 'axe-core';

import { MIN_TOUCH_SIZE } from '@/infrastructure/theme/metrics';

/** The axe rules that also hold for VoiceOver: labels, roles and contrast. */
const AXE_RULES = [
  'aria-command-name',
  'aria-input-field-name',
  'aria-progressbar-name',
  'aria-roles',
  'aria-toggle-field-name',
  'button-name',
  'color-contrast',
  'label',
  'nested-interactive',
  'role-img-alt',
];

const CONTROL_SELECTOR = 'button, [role=button], [role=tab], [role=radio], [role=checkbox]';

/** Lists the visible screen's axe violations and its controls that are too small for a thumb. */
export async function findAccessibilityFaults(page: Page): Promise<string[]> {
  if (await page.evaluate(() => !('axe' in window))) await page.evaluate(axe.source);
  return page.evaluate(
    async ({ rules, selector, minSize }) => {
      const pageAxe = (window as unknown as { axe: typeof axe }).axe;
      const { violations } = await pageAxe.run({ runOnly: rules, resultTypes: ['violations'] });
      const violationTexts = violations.flatMap(({ id, nodes }) =>
        nodes.map((node) => `${id}: ${node.failureSummary} ${node.html.slice(0, 300)}`),
      );
      const smallControls = [...document.querySelectorAll<HTMLElement>(selector)]
        .filter((control) => control.offsetParent !== null)
        // On iOS the header's back button is the system's own.
        .filter((control) => !control.ariaLabel?.endsWith('back'))
        .filter((control) => Math.min(control.offsetWidth, control.offsetHeight) < minSize)
        .map((control) => `touch-size: ${control.ariaLabel ?? control.textContent}`);
      return [...violationTexts, ...smallControls];
    },
    { rules: AXE_RULES, selector: CONTROL_SELECTOR, minSize: MIN_TOUCH_SIZE },
  );
}
