import { LANGUAGE_CODES, LANGUAGES } from '../../src/constants/languages';
import { getRecords } from '../../src/data/content';
import { getReadingMinutes, removeMarkup } from '../../src/domain/contentText';

test('plain text keeps German terms and drops the markup', () => {
  const markup = '**Ask** a [[hebamme]] or [[hebamme|Hebammen]].';

  expect(removeMarkup(markup, () => 'Hebamme')).toBe('Ask a Hebamme or Hebammen.');
});

test.each(LANGUAGE_CODES)('every article in %s takes two to five minutes', (language) => {
  const minutes = getRecords('articles', language).map((article) =>
    getReadingMinutes(article, LANGUAGES[language].script),
  );

  expect(Math.min(...minutes)).toBeGreaterThanOrEqual(2);
  expect(Math.max(...minutes)).toBeLessThanOrEqual(5);
});
