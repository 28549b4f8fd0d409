import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { LANGUAGE_CODES } from '../../src/constants/languages';
import { STRING_LOADERS } from '../../src/i18n/stringLoaders';
import { listLeaves, listPlaceholders, ROOT_DIRECTORY } from '../content/contentFiles';

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;

const loadStrings = (language) => new Map(listLeaves(STRING_LOADERS[language]()));
const englishStrings = loadStrings('en');

/** Returns the English keys, each plural key once per plural category of `language`. */
function listExpectedKeys(language) {
  const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
  const keys = [...englishStrings.keys()].flatMap((key) =>
    PLURAL_SUFFIX.test(key)
      ? pluralCategories.map((category) => key.replace(PLURAL_SUFFIX, `_${category}`))
      : [key],
  );
  return [...new Set(keys)].sort();
}

/** The forms for exactly zero, one or two may spell out their count. */
function describePlaceholders(key, text) {
  const isCountOptional = /_(zero|one|two)$/.test(key);
  return listPlaceholders(text)
    .filter((name) => !(isCountOptional && name === 'count'))
    .join();
}

describe.each(LANGUAGE_CODES)('language %s', (language) => {
  const strings = [...loadStrings(language)];
  const getEnglishText = (key) => englishStrings.get(key.replace(PLURAL_SUFFIX, '_other')) ?? '';

  test('has every string and plural form', () => {
    expect(strings.map(([key]) => key).sort()).toEqual(listExpectedKeys(language));
  });

  test('has no empty string', () => {
    expect(strings.filter(([, text]) => text === '')).toEqual([]);
  });

  test('has the placeholders of the English strings', () => {
    const mismatches = strings.filter(
      ([key, text]) => describePlaceholders(key, text) !== describePlaceholders(key, getEnglishText(key)),
    );

    expect(mismatches).toEqual([]);
  });

  test('has only Latin digits', () => {
    expect(strings.filter(([, text]) => /[٠-٩۰-۹０-９]/.test(text))).toEqual([]);
  });
});

test('every literal key in the source exists', () => {
  const sourceDirectory = path.join(ROOT_DIRECTORY, 'src');
  const usedKeys = readdirSync(sourceDirectory, { recursive: true })
    .filter((fileName) => fileName.endsWith('.js'))
    .flatMap((fileName) => [
      ...readFileSync(path.join(sourceDirectory, fileName), 'utf8').matchAll(/\bt\('([\w.-]+)'/g),
    ])
    .map((match) => match[1]);

  expect(usedKeys.filter((key) => !englishStrings.has(key) && !englishStrings.has(`${key}_other`))).toEqual(
    [],
  );
});
