import { getRecords } from '../../src/data/content';
import { getMinHyphenatedLength, insertSoftHyphens } from '../../src/i18n/hyphenation';

const MAX_TERM_PART_LENGTH = 15;

const showSoftHyphens = (text) => insertSoftHyphens(text).replaceAll('\u00ad', '|');

test.each([
  'Mutter|schafts|geld',
  'Schwanger|schafts|beratungs|stelle',
  'Vater|schafts|anerkennung',
  'Apply at the Ausländer|behörde.',
  'Hebamme und Elternzeit',
  'international organisations',
  'Téléconsultation au laboratoire',
  'Schleimpfropf',
])('the soft hyphens are at the bars of "%s"', (expectedText) => {
  expect(showSoftHyphens(expectedText.replaceAll('|', ''))).toBe(expectedText);
});

test(`no glossary term has more than ${MAX_TERM_PART_LENGTH} letters without a break`, () => {
  const parts = getRecords('glossary', 'de').flatMap(({ germanTerm }) =>
    showSoftHyphens(germanTerm).split(/[| -]/),
  );

  expect(parts.filter((part) => part.length > MAX_TERM_PART_LENGTH)).toEqual([]);
});

test('in Arabic at a regular text size, only a word that may exceed a line is hyphenated', () => {
  const minWordLength = getMinHyphenatedLength({
    hasShortLines: true,
    hasLargeText: false,
    isRightToLeft: true,
  });

  const text = insertSoftHyphens('Mutterschutz Schwangerschaftsberatungsstelle', minWordLength);

  expect(text.replaceAll('\u00ad', '|')).toBe('Mutterschutz Schwanger|schafts|beratungs|stelle');
});
