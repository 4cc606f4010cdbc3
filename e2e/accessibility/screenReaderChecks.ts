import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

const CONTROL_ROLES = [
  'button',
  'checkbox',
  'link',
  'radio',
  'searchbox',
  'switch',
  'tab',
  'textbox',
] as const;

/** Describes each violation of WCAG 2.2 A and AA that axe finds. */
export async function findAxeViolations(page: Page): Promise<string[]> {
  // Loading axe costs more than running it, so a page that has it gets an empty script instead.
  const axeSource = (await page.evaluate(() => 'axe' in window)) ? ';' : undefined;
  const { violations } = await new AxeBuilder({ page, axeSource })
    // The default mode opens a second page for each run, to merge the results of iframes.
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .withTags(WCAG_TAGS)
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => `${id}: ${html}\n${failureSummary}`),
  );
}

/** Returns the HTML of each control whose accessible name is blank. */
export function findUnnamedControls(page: Page): Promise<string[]> {
  return CONTROL_ROLES.map((role) => page.getByRole(role, { name: /^\s*$/ }))
    .reduce((controls, otherControls) => controls.or(otherControls))
    .evaluateAll((controls) => controls.map((control) => control.outerHTML));
}
