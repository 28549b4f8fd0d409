// Hermes has no Intl.PluralRules, so it is removed before the app's i18n module loads.
delete Intl.PluralRules;
const { createI18n } = require('../../src/i18n/createI18n');

const CATEGORIES = ['zero', 'one', 'two', 'few', 'many', 'other'];

test.each([
  [0, 'zero'],
  [1, 'one'],
  [2, 'two'],
  [3, 'few'],
  [11, 'many'],
  [100, 'other'],
])('the Arabic count %i selects the form "%s"', (count, expectedCategory) => {
  const i18n = createI18n('ar');
  for (const category of CATEGORIES) i18n.addResource('ar', 'translation', `probe_${category}`, category);

  expect(i18n.t('probe', { count })).toBe(expectedCategory);
});
