import { isolateDigitGroups } from '../../src/i18n/bidi';
import { createI18n } from '../../src/i18n/createI18n';
import { selectDeviceLanguage } from '../../src/i18n/deviceLanguage';
import { createFormats } from '../../src/i18n/formats';

test.each([
  ['en', '30 May 2027'],
  ['de', '30.\u00a0Mai 2027'],
  ['zh-Hans', '2027年5月30日'],
  ['fr', '30 mai 2027'],
  ['ja', '2027年5月30日'],
  ['ar', '30 مايو 2027'],
])('a date in %s is Gregorian with Latin digits', (language, expectedText) => {
  expect(createFormats(language).formatDate('2027-05-30', 'fullDate')).toBe(expectedText);
});

test.each([
  ['en', 175000, undefined, '175,000'],
  ['de', 68.4, 1, '68,4'],
  ['fr', 68, 1, '68,0'],
  ['ar', 0.2, undefined, '0.2'],
])('in %s, %d with %s decimals reads %s', (language, value, fractionDigitCount, expectedText) => {
  expect(createFormats(language).formatNumber(value, fractionDigitCount)).toBe(expectedText);
});

test('French writes the first day of a month as an ordinal', () => {
  expect(createFormats('fr').formatDate('2027-03-01', 'fullDate')).toBe('1er mars 2027');
});

test.each([
  ['en', '€1,800'],
  ['de', '1.800\u00a0€'],
  ['ar', '1,800\u00a0يورو'],
])('an amount in %s reads %s', (language, expectedText) => {
  expect(createFormats(language).formatEuros(1800)).toBe(expectedText);
});

test.each(['20+3', 'SSW 20+3', '21. SSW', '116 117', '482 913'])(
  '%s stays left to right in Arabic text',
  (digits) => {
    expect(isolateDigitGroups(`رقم ${digits} هنا`)).toBe(
      `رقم \u2066${digits.replace(' ', '\u00a0')}\u2069 هنا`,
    );
  },
);

test.each([
  [['zh-Hant-TW'], 'zh-Hans'],
  [['fa-IR', 'de-DE'], 'de'],
  [['ur-PK'], 'en'],
])('the phone languages %j preselect %s', (languageTags, expectedLanguage) => {
  expect(selectDeviceLanguage(languageTags)).toBe(expectedLanguage);
});

test("a user's text stays text inside a translation", () => {
  const title = "'); DROP TABLE <b>{{x}} {{date}} $t(common.back)";

  expect(createI18n('en').t('home.nothingDue.next', { date: '1 May', title })).toBe(
    `Next, from 1 May: ${title}`,
  );
});

test('"SSW" stays before its week in Arabic text when a no-break space joins them', () => {
  expect(isolateDigitGroups('اليوم SSW\u00a020+3')).toBe('اليوم \u2066SSW\u00a020+3\u2069');
});
