import { getRecord } from '../../src/data/content';
import { createI18n } from '../../src/i18n/createI18n';
import { createFormats } from '../../src/i18n/formats';

const DEFAULT_NOW = '2027-01-10T09:00';
const SETTLING_TIME_MS = 400;
const INVISIBLE_MARKS = '[\\u00ad\\u200f\\u2066-\\u2069]*';

/** Returns a pattern for `text` that ignores soft hyphens, the direction marks of Arabic and the kind of space. */
export function createTextPattern(text) {
  const escapeCharacter = (character) =>
    /\s/.test(character) ? '\\s' : character.replace(/[.*+?^${}()|[\]\\/]/, '\\$&');
  return new RegExp([...text].map(escapeCharacter).join(INVISIBLE_MARKS));
}

/** Opens the preview and returns helpers that find controls by their visible text in `language`. */
export async function openApp(page, { language = 'en', now = DEFAULT_NOW, ...options } = {}) {
  // Against `npm run dev`, a hot reload would interrupt the test.
  if (process.env.PREVIEW_URL) await page.routeWebSocket(/.*/, () => {});
  await page.goto(`/?${new URLSearchParams({ language, now, ...options })}`);
  await page.getByRole('heading').first().waitFor();

  const { t } = createI18n(language);
  const { formatDate } = createFormats(language);
  // A dialog comes last in the document, so the last match is the topmost control.
  const getControl = (role, name) => page.getByRole(role, { name: createTextPattern(name) }).last();
  const press = (name, role = 'button') => getControl(role, name).click();

  return {
    page,
    language,
    t,
    getRecord: (collection, id) => getRecord(collection, id, language),
    getControl,
    getText: (text) => page.getByText(createTextPattern(text)).filter({ visible: true }).last(),
    press,
    /** Waits for images, list measurement and a dialog's fade, none of which the page signals. */
    waitUntilSettled: () => page.waitForTimeout(SETTLING_TIME_MS),
    openTab: (tabName) => press(t(`common.tabs.${tabName}`), 'tab'),
    fill: (label, text) => getControl('textbox', label).fill(text),
    pressDate: (date) => press(formatDate(date, 'fullWeekdayDate')),

    /** Opens the date field `label`, pages by `monthOffset` months and picks `date`. */
    async pickDate(label, date, monthOffset = 0) {
      await press(`${label}:`);
      for (let step = 0; step < Math.abs(monthOffset); step += 1) {
        await press(t(monthOffset > 0 ? 'common.nextMonth' : 'common.previousMonth'));
      }
      await press(formatDate(date, 'fullWeekdayDate'));
    },
  };
}
