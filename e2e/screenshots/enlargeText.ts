import type { Page } from '@playwright/test';

interface Fiber {
  return: Fiber | null;
  memoizedProps: { maxFontSizeMultiplier?: number } | null;
}

/**
 * Emulates the system's text size: multiplies the font size and line height of every text and
 * input, present and future, by `fontScale` or by its `maxFontSizeMultiplier` if that is lower.
 * `useWindowDimensions().fontScale` stays 1.
 */
export async function enlargeText(page: Page, fontScale: number): Promise<void> {
  await page.evaluate((systemScale) => {
    // react-native-web gives every Text and TextInput a `dir`, except a Text inside another.
    const TEXT_SELECTOR = '[dir], [dir] span, input, textarea';
    const scaledElements = new WeakSet<Element>();

    // react-native-web drops the prop, so it is read from the nearest component that received it.
    function getMaxScale(element: Element): number {
      const fiberEntry = Object.entries(element).find(([key]) => key.startsWith('__reactFiber$'));
      for (let fiber: Fiber | null = fiberEntry?.[1]; fiber; fiber = fiber.return) {
        const maxScale = fiber.memoizedProps?.maxFontSizeMultiplier;
        // As on a phone, 0 means no maximum.
        if (maxScale !== undefined) return maxScale || Infinity;
      }
      return Infinity;
    }

    function scaleNewElements() {
      // All sizes are read before any is written, so an inherited size is scaled only once.
      const measurements = [...document.body.querySelectorAll<HTMLElement>(TEXT_SELECTOR)]
        .filter((element) => !scaledElements.has(element))
        .map((element) => {
          const { fontSize, lineHeight } = getComputedStyle(element);
          return { element, fontSize, lineHeight };
        });

      for (const { element, fontSize, lineHeight } of measurements) {
        const scale = Math.min(systemScale, getMaxScale(element));
        element.style.fontSize = `calc(${fontSize} * ${scale})`;
        if (lineHeight !== 'normal') element.style.lineHeight = `calc(${lineHeight} * ${scale})`;
        scaledElements.add(element);
      }
    }

    scaleNewElements();
    new MutationObserver(scaleNewElements).observe(document.body, {
      subtree: true,
      childList: true,
    });
  }, fontScale);
}
