// Writes screenshots/<language>-<viewport>/<name>.png, and <name>.full.png for a screen that scrolls.
// LANGUAGES=de,ar, VIEWPORT=320x568 and TEXT_SCALE=2 narrow or change the run.
import { expect, test } from '@playwright/test';
import { LANGUAGE_CODES } from '../src/constants/languages';
import { SCREENS } from './screens';
import { collectErrors } from './support/collectErrors';
import { openApp } from './support/previewApp';
import { applyTextScale } from './support/textScale';

const MAX_FULL_HEIGHT = 3600;

const languages = process.env.LANGUAGES?.split(',') ?? LANGUAGE_CODES;
const viewportName = process.env.VIEWPORT ?? '390x844';
const textScale = Number(process.env.TEXT_SCALE ?? 1);
const scaleSuffix = textScale === 1 ? '' : `-text${textScale * 100}`;
const [width, height] = viewportName.split('x').map(Number);

function measureHiddenHeight() {
  const scrollViews = [...document.querySelectorAll('div')].filter(
    (element) =>
      /auto|scroll/.test(getComputedStyle(element).overflowY) && !element.closest('[aria-hidden=true]'),
  );
  const topmostView = scrollViews.at(-1);
  return topmostView ? topmostView.scrollHeight - topmostView.clientHeight : 0;
}

test.use({ viewport: { width, height } });

for (const language of languages) {
  for (const { name, options, open } of SCREENS) {
    test(`${name} ${language}`, async ({ page, baseURL }) => {
      const errors = collectErrors(page, baseURL);
      const basePath = `screenshots/${language}-${viewportName}${scaleSuffix}/${name}`;
      if (textScale !== 1) await page.addInitScript(applyTextScale, textScale);
      const app = await openApp(page, { ...options, language, fontScale: textScale });
      await open?.(app);
      await app.waitUntilSettled();
      await page.screenshot({ path: `${basePath}.png` });

      const hiddenHeight = await page.evaluate(measureHiddenHeight);
      if (hiddenHeight > 0) {
        await page.setViewportSize({ width, height: Math.min(height + hiddenHeight, MAX_FULL_HEIGHT) });
        await app.waitUntilSettled();
        await page.screenshot({ path: `${basePath}.full.png` });
      }
      expect(errors).toEqual([]);
    });
  }
}
