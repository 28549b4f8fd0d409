// Opens every screen and state and checks what must hold on all of them.
import { AxeBuilder } from '@axe-core/playwright';
import { expect, test } from '@playwright/test';
import { SCREENS } from './screens';
import { collectErrors } from './support/collectErrors';
import { findLayoutProblems, findRawKeys, findSmallTargets } from './support/pageChecks';
import { openApp } from './support/previewApp';

const REGULAR_VIEWPORT = { width: 390, height: 844 };
const SMALL_VIEWPORT = { width: 320, height: 568 };
const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

const SETUPS = [
  { language: 'en', viewport: REGULAR_VIEWPORT, isAudited: true },
  { language: 'de', viewport: SMALL_VIEWPORT },
  { language: 'fr', viewport: SMALL_VIEWPORT },
  { language: 'ar', viewport: SMALL_VIEWPORT },
  { language: 'zh-Hans', viewport: REGULAR_VIEWPORT },
  { language: 'ja', viewport: REGULAR_VIEWPORT },
];

async function findAxeViolations(page) {
  const { violations } = await new AxeBuilder({ page }).withTags(WCAG_TAGS).analyze();
  return violations.flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html.slice(0, 200)}`));
}

for (const { language, viewport, isAudited } of SETUPS) {
  test.describe(`${language} at ${viewport.width}x${viewport.height}`, () => {
    test.use({ viewport });

    for (const { name, options, open } of SCREENS) {
      test(name, async ({ page, baseURL }) => {
        const errors = collectErrors(page, baseURL);
        const app = await openApp(page, { ...options, language });
        await open?.(app);
        await app.waitUntilSettled();

        expect.soft(await page.evaluate(findRawKeys), 'raw translation keys').toEqual([]);
        expect.soft(await page.evaluate(findLayoutProblems), 'horizontal overflow').toEqual([]);
        if (isAudited) {
          expect.soft(await findAxeViolations(page), 'axe violations').toEqual([]);
          expect.soft(await page.evaluate(findSmallTargets), 'touch targets under 44 points').toEqual([]);
        }
        expect.soft(errors, 'errors and foreign requests').toEqual([]);
      });
    }
  });
}
