import type { Page } from '@playwright/test';

const MIN_TARGET_SIZE = 44;

const CONTROL_SELECTOR = [
  'button',
  'input',
  'textarea',
  'a[href]',
  ...['button', 'checkbox', 'link', 'radio', 'switch', 'tab'].map((role) => `[role="${role}"]`),
].join(', ');

/** Describes each control that a user can reach and that is under 44 points wide or high. */
export function findSmallTargets(page: Page): Promise<string[]> {
  return page.locator(CONTROL_SELECTOR).evaluateAll(
    (controls, minSize) =>
      controls
        .filter((control) => control.checkVisibility() && !control.closest('[aria-hidden="true"]'))
        .flatMap((control) => {
          const { width, height } = control.getBoundingClientRect();
          const name = control.ariaLabel ?? control.textContent;
          return Math.min(width, height) < minSize ? [`"${name}" is ${width}x${height}`] : [];
        }),
    MIN_TARGET_SIZE,
  );
}

/** Describes each element that reaches past the screen, or past the sides of its control. */
export function findHorizontalOverflows(page: Page): Promise<string[]> {
  return page.locator('main *, [role="dialog"] *, [role="status"] *').evaluateAll(
    (elements, controlSelector) =>
      elements
        // The row of filter chips scrolls sideways, and a span is cut by its line's ellipsis.
        .filter(
          (element) =>
            element.checkVisibility() &&
            !element.matches('[aria-label="Filter"], [aria-label="Filter"] > *, span'),
        )
        .filter((element) => !element.querySelector('[aria-label="Filter"]'))
        .flatMap((element) => {
          const container = element.parentElement?.closest(controlSelector) ?? document.body;
          const bounds = container.getBoundingClientRect();
          const { left, right } = element.getBoundingClientRect();
          const excessWidth = Math.round(Math.max(bounds.left - left, right - bounds.right));
          const text = element.textContent.slice(0, 40);
          return excessWidth > 0 ? [`<${element.localName}> "${text}" by ${excessWidth} px`] : [];
        }),
    CONTROL_SELECTOR,
  );
}
