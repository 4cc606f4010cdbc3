// Writes screenshots/<variant>/<state>.png. To select some:
//   VARIANTS=dark,small npm run screenshots -- --grep 'schedule|list-empty'
import path from 'node:path';

import { reachState, screenStates } from '../states/catalog';
import { test } from '../states/fixtures';
import { setColorScheme, setPhone, waitForInsets, waitUntilStable } from '../support/display';
import { enlargeText } from './enlargeText';
import { selectVariants } from './variants';

const outputDirectory = path.join(__dirname, '../../screenshots');
const variants = selectVariants(process.env.VARIANTS);

/** Scrolls no further than it takes to show `element` above the home indicator. */
function scrollIntoSafeArea(element: HTMLElement | SVGElement): void {
  element.style.scrollMarginBottom = '48px';
  element.scrollIntoView({ block: 'nearest' });
}

for (const locale of new Set(variants.map((variant) => variant.locale))) {
  test.describe(locale, () => {
    test.use({ locale });

    for (const [stateName, state] of Object.entries(screenStates)) {
      test(stateName, async ({ app, page }) => {
        const subject = await reachState(app, state);

        for (const variant of variants.filter((variant) => variant.locale === locale)) {
          await setPhone(app, variant.phone);
          await waitForInsets(page, variant.phone);
          await setColorScheme(page, variant.colorScheme);
          if (variant.fontScale) await enlargeText(page, variant.fontScale);
          await subject.evaluate(scrollIntoSafeArea);
          await waitUntilStable(page);
          await page.screenshot({
            path: path.join(outputDirectory, variant.name, `${stateName}.png`),
            animations: 'disabled',
          });
        }
      });
    }
  });
}
