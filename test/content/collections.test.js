import { LANGUAGE_CODES } from '../../src/constants/languages';
import { listLeaves, listPlaceholders, readIds, readIndex, readTexts } from './contentFiles';
import { COLLECTIONS } from './contentSchemas';

const TRANSLATED_LANGUAGES = LANGUAGE_CODES.filter((language) => language !== 'en');
const UNTRANSLATED_PATH = /\.(type|tone|german|checklistId|diagramId)$/;
const SEARCH_KEYWORDS_PATH = /\.keywords$/;

function listIssues(schema, value) {
  return (schema.safeParse(value).error?.issues ?? []).map(
    (issue) => `${issue.path.join('.')}: ${issue.message}`,
  );
}

/** Returns one line per text, with what a translation must keep: its path and placeholders or its value. */
function describeStructure(texts) {
  return listLeaves(texts)
    .filter(([path]) => !SEARCH_KEYWORDS_PATH.test(path))
    .map(([path, text]) => `${path} ${UNTRANSLATED_PATH.test(path) ? text : listPlaceholders(text)}`)
    .sort();
}

describe.each(Object.entries(COLLECTIONS))('%s', (collection, { minimumCount, indexSchema, textsSchema }) => {
  test('the index is valid and has no dangling id', () => {
    expect(listIssues(indexSchema, readIndex(collection))).toEqual([]);
  });

  test(`the index has at least ${minimumCount} records`, () => {
    expect(readIds(collection).length).toBeGreaterThanOrEqual(minimumCount);
  });

  test('each record has exactly one English text', () => {
    expect(Object.keys(readTexts(collection, 'en')).sort()).toEqual(readIds(collection).sort());
  });

  test.each(LANGUAGE_CODES)('language %s: the text is valid and has no dangling id', (language) => {
    expect(listIssues(textsSchema, readTexts(collection, language))).toEqual([]);
  });

  test.each(TRANSLATED_LANGUAGES)('language %s: keys and placeholders match English', (language) => {
    expect(describeStructure(readTexts(collection, language))).toEqual(
      describeStructure(readTexts(collection, 'en')),
    );
  });

  test.each(TRANSLATED_LANGUAGES)('language %s: no sentence is left in English', (language) => {
    const englishTexts = new Map(listLeaves(readTexts(collection, 'en')));

    const copiedPaths = listLeaves(readTexts(collection, language))
      .filter(([path, text]) => !UNTRANSLATED_PATH.test(path) && text === englishTexts.get(path))
      .filter(([, text]) => /\b(the|and|your|with|of)\b/.test(text))
      .map(([path]) => path);

    expect(copiedPaths).toEqual([]);
  });
});
