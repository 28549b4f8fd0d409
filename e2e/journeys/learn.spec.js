import { expect, test } from '@playwright/test';
import { getRecord } from '../../src/data/content';
import { createI18n } from '../../src/i18n/createI18n';
import { enterQuery, openSearch, openSection, openWeek } from '../screens/learnScreens';
import { openApp } from '../support/previewApp';

const CENTERING_TOLERANCE_PX = 2;

async function getCenterX(locator) {
  const { x, width } = await locator.boundingBox();
  return x + width / 2;
}

test('acceptance check 11: Arabic mirrors the layout, and the glossary pairs German with Arabic', async ({
  page,
}) => {
  const app = await openApp(page, { scenario: 'typical' });
  const { t } = createI18n('ar');
  await app.openTab('Me');
  await app.press('Settings');
  await app.press('Language');
  await app.press('العربية', 'radio');
  await expect(page.locator('html')).toHaveAttribute('dir', 'rtl');

  await app.press(t('common.tabs.Learn'), 'tab');
  await app.press(t('learn.sections.glossary.subtitle'));

  const explanation = app.getText(getRecord('glossary', 'hebamme', 'ar').explanation);
  await expect(app.getControl('heading', 'die Hebamme')).toBeVisible();
  await expect(explanation).toHaveCSS('direction', 'rtl');
  expect(await getCenterX(app.getControl('button', t('common.back')))).toBeGreaterThan(
    await getCenterX(explanation),
  );
});

test('acceptance check 12: offline, an official link shows the message and the app stays usable', async ({
  page,
  context,
}) => {
  const app = await openApp(page, { scenario: 'typical', fault: 'offline' });
  await openSection('resources')(app);

  await app.press(app.getRecord('resources', 'prenatal-care-en').title, 'link');

  await expect(app.getText('No connection; link will open when online')).toBeVisible();
  expect(context.pages()).toHaveLength(1);
  await app.press('Back');
  await app.press('German terms');
  await expect(app.getControl('heading', 'die Hebamme')).toBeVisible();
});

test('a term found while typing can be bookmarked and is listed in Me', async ({ page }) => {
  const app = await openApp(page, { scenario: 'typical' });
  await openSearch(app);
  await page.getByRole('searchbox').pressSequentially('ueberw');
  await app.press('die Überweisung');
  await app.press('Add bookmark');
  await app.press('Close');
  await app.press('Back');

  await app.openTab('Me');
  await app.press('Bookmarks');

  await expect(app.getControl('button', 'Remove bookmark: die Überweisung')).toBeVisible();
});

test('a new query scrolls the glossary back to its best match', async ({ page }) => {
  const app = await openApp(page, { scenario: 'typical' });
  await openSection('glossary')(app);
  await app.getControl('heading', 'die Hebamme').hover();
  await page.mouse.wheel(0, 3000);
  await expect(app.getControl('heading', 'die Hebamme')).not.toBeInViewport();

  await enterQuery('Geburt')(app);

  await expect(page.getByRole('heading', { name: 'der Geburtsvorbereitungskurs' })).toBeInViewport();
});

for (const [language, nextWeekSign] of [
  ['en', 1],
  ['ar', -1],
]) {
  test(`the week picker centres the selected week and runs with the text in ${language}`, async ({
    page,
  }) => {
    const app = await openApp(page, { scenario: 'week12', language });
    const selectedOption = page.getByRole('radio', { checked: true });
    const measureCenterDistance = async () =>
      Math.abs((await getCenterX(selectedOption)) - (await getCenterX(page.getByRole('radiogroup'))));
    await openWeek(app);
    await expect.poll(measureCenterDistance).toBeLessThan(CENTERING_TOLERANCE_PX);

    await app.press(app.t('learn.week.next'));

    await expect(selectedOption).toContainText('13');
    await expect.poll(measureCenterDistance).toBeLessThan(CENTERING_TOLERANCE_PX);
    const nextOption = page.getByRole('radio').filter({ hasText: '14' });
    expect(Math.sign((await getCenterX(nextOption)) - (await getCenterX(selectedOption)))).toBe(nextWeekSign);
  });
}
