import { getSearchIndex } from '../../src/data/searchIndexes';
import { CONTENT_TYPES } from '../../src/domain/contentTypes';
import { createSearchIndex, searchIndex } from '../../src/domain/search';
import { createI18n } from '../../src/i18n/createI18n';

function findIds(query, language = 'en') {
  const index = getSearchIndex(CONTENT_TYPES, language, createI18n(language).t);
  return searchIndex(index, query).map(({ id }) => id);
}

describe('the exact term comes first', () => {
  test.each([
    ['en', 'Überweisung', 'ueberweisung'],
    ['en', 'ueberweisung', 'ueberweisung'],
    ['en', 'UBERWEISUNG', 'ueberweisung'],
    ['en', 'U\u0308berweisung', 'ueberweisung'],
    ['en', 'kreisssaal', 'kreisssaal'],
    ['en', '  midwife ', 'hebamme'],
    ['en', 'die Hebamme', 'hebamme'],
    ['en', 'Vorsorgeuntersuchung', 'vorsorge'],
    ['en', 'ET', 'et'],
    ['en', 'o.B.', 'ob'],
    ['en', 'oB', 'ob'],
    ['en', 'o. B.', 'ob'],
    ['de', 'auslaenderbehoerde', 'auslaenderbehoerde'],
    ['fr', 'sage femme', 'hebamme'],
    ['fr', 'carnet de maternite', 'mutterpass'],
    ['fr', "lettre d'orientation", 'ueberweisung'],
    ['ar', 'القابلة', 'hebamme'],
    ['ar', 'الْقَابِلَة', 'hebamme'],
    ['ar', 'قابله', 'hebamme'],
    ['ar', 'احاله', 'ueberweisung'],
    ['ar', 'U٢', 'u2'],
    ['ar', 'Hebamme', 'hebamme'],
    ['ja', '助産師', 'hebamme'],
    ['ja', 'ＣＴＧ', 'ctg'],
    ['zh-Hans', '助产士', 'hebamme'],
  ])('%s: "%s" finds %s', (language, query, termId) => {
    expect(findIds(query, language)[0]).toBe(`term/${termId}`);
  });
});

test.each(['ueberweisung', 'überweisung', 'uberweisung'])('every prefix of "%s" finds the term', (word) => {
  const prefixes = [...word].map((_, index) => word.slice(0, index + 1));

  expect(prefixes.filter((prefix) => !findIds(prefix).includes('term/ueberweisung'))).toEqual([]);
});

test.each(['こーひー', 'ｺｰﾋｰ'])('"%s" finds what the katakana spelling finds', (query) => {
  const expectedIds = findIds('コーヒー', 'ja');

  expect(expectedIds).toContain('food/coffee');
  expect(findIds(query, 'ja')).toEqual(expectedIds);
});

describe('an Arabic word', () => {
  function findNames(query, names) {
    const index = createSearchIndex(names.map((id) => ({ type: 'term', record: { id }, names: [id] })));
    return searchIndex(index, query).map(({ record }) => record.id);
  }

  test.each([
    'الطبيب',
    'والطبيب',
    'بالطبيب',
    'فالطبيب',
    'كالطبيب',
    'للطبيب',
    'وطبيب',
    'بطبيب',
    'لطبيبك',
    'كطبيب',
  ])('is found after the clitics of "%s"', (name) => {
    expect(findNames('طبيب', [name])).toEqual([name]);
  });

  test('of two letters is found after the article and not inside other words', () => {
    expect(findNames('دم', ['قدم', 'عندما', 'خدمة', 'كدمة', 'الدم', 'بالدم'])).toEqual(['الدم', 'بالدم']);
  });

  test('of four letters is not found inside other words', () => {
    expect(findNames('قابلة', ['مقابلة', 'القابلة'])).toEqual(['القابلة']);
  });

  test('after a letter that may be a clitic comes last', () => {
    expect(findNames('داية', ['بداية', 'زيارة الداية'])).toEqual(['زيارة الداية', 'بداية']);
  });

  test('is not found in a word that takes the article itself', () => {
    expect(findIds('داية', 'ar')).toEqual(['term/hebamme']);
  });

  test('for pain is not taken for the article', () => {
    expect(findNames('ألم', ['المستشفى', 'والمولود', 'تخفيف الألم', 'ألم'])).toEqual(['ألم', 'تخفيف الألم']);
  });

  test('is found by every prefix of its spelling with the article', () => {
    const prefixes = [...'الطبيب'].map((_, index) => 'الطبيب'.slice(0, index + 1));

    expect(prefixes.filter((prefix) => findNames(prefix, ['الطبيب']).length === 0)).toEqual([]);
  });
});

test('a Japanese term is found by its hiragana reading', () => {
  expect(findIds('じょさんし', 'ja')[0]).toBe('term/hebamme');
});

test('a part of a Chinese word is found', () => {
  expect(findIds('产士', 'zh-Hans')).toContain('term/hebamme');
});

test('two Chinese words without a space are found apart', () => {
  expect(findIds('助产士医保', 'zh-Hans')).toContain('article/who-does-what');
});

test('a name that starts with the query comes before one that only contains it', () => {
  expect(findIds('mutter')[0]).toBe('term/mutterpass');
});

test('a part of a German compound is found', () => {
  expect(findIds('geld')).toEqual(expect.arrayContaining(['term/elterngeld', 'term/kindergeld']));
});

test('"ue" in an English word is not taken for an umlaut', () => {
  expect(findIds('duering')).toEqual([]);
});

test('an article is found by its German title', () => {
  expect(findIds('Kaiserschnitt', 'fr')).toContain('article/caesarean');
});

test('a week is found by its number', () => {
  expect(findIds('week 20')[0]).toBe('week/20');
});

test('one query covers all content types', () => {
  const types = new Set(
    findIds('milk')
      .concat(findIds('midwife'))
      .map((id) => id.split('/')[0]),
  );

  expect([...types].sort()).toEqual([...CONTENT_TYPES].sort());
});

test.each(['', '  ', '(.*', '[[', '\\', 'parentalAllowanceMinimum'])('"%s" finds nothing', (query) => {
  expect(findIds(query)).toEqual([]);
});
