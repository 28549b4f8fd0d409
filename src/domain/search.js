import { expandUmlauts, foldSearchText, removeArabicArticles } from './textFolding';

/** A shorter Latin word matches only the start of a word: "geld" finds "Elterngeld", "ham" not "champagne". */
const MIN_INFIX_LENGTH = 4;
const LATIN_WORD = /^[a-z0-9]+$/;
const UNSPACED_IDEOGRAPHS = /^[\u4e00-\u9fff]{4,}$/;

/** The kinds of match, best first. */
const MATCH_RULES = [
  {
    isNameMatch: true,
    matchesEntry: ({ names }, { phrase, unspacedPhrase }) =>
      names.includes(phrase) || names.includes(unspacedPhrase),
  },
  {
    isNameMatch: true,
    matchesEntry: ({ names }, { phrase }) => names.some((name) => name.startsWith(phrase)),
  },
  {
    isNameMatch: true,
    matchesEntry: ({ nameText }, { wordStarts }) => includesAll(nameText, wordStarts.map(appendWordBoundary)),
  },
  { isNameMatch: true, matchesEntry: ({ nameText }, { wordStarts }) => includesAll(nameText, wordStarts) },
  { isNameMatch: true, matchesEntry: ({ keywordText }, { infixes }) => includesAll(keywordText, infixes) },
  { isNameMatch: false, matchesEntry: ({ fullText }, { wordStarts }) => includesAll(fullText, wordStarts) },
];

function includesAll(text, parts) {
  return parts.every((part) => text.includes(part));
}

function appendWordBoundary(word) {
  return `${word} `;
}

/** Returns the folded forms under which `text` is found. Only indexed text has several, so no prefix is lost. */
function getSpellings(text) {
  const spellings = [...new Set([text, expandUmlauts(text)])].map(foldSearchText);
  return [...new Set([...spellings, removeArabicArticles(spellings[0])])];
}

/** Joins `spellings` so that every word has a space on both sides. */
function joinWords(spellings) {
  return ` ${spellings.join(' ')} `;
}

function parseQuery(query) {
  const phrase = foldSearchText(query);
  const words = removeArabicArticles(phrase).split(' ');
  // Chinese and Japanese have no spaces and Arabic attaches prefixes, so their words match anywhere.
  const prependWordBoundary = (word) => (LATIN_WORD.test(word) ? ` ${word}` : word);
  return {
    phrase,
    unspacedPhrase: phrase.replace(/ /g, ''),
    wordStarts: words.map(prependWordBoundary),
    infixes: words.map((word) => (word.length < MIN_INFIX_LENGTH ? prependWordBoundary(word) : word)),
  };
}

function rankEntries(index, parsedQuery) {
  const resultsByRule = MATCH_RULES.map(() => []);
  for (const entry of index) {
    const ruleIndex = MATCH_RULES.findIndex(({ matchesEntry }) => matchesEntry(entry, parsedQuery));
    if (ruleIndex >= 0) {
      resultsByRule[ruleIndex].push({ ...entry.result, isNameMatch: MATCH_RULES[ruleIndex].isNameMatch });
    }
  }
  return resultsByRule.flat();
}

/**
 * Returns the index of `documents`: `{ type, record, names, keywords?, texts? }`, the last three being lists of
 * plain strings in which undefined is ignored. The order of `documents` decides between equally good matches.
 */
export function createSearchIndex(documents) {
  return documents.map(({ type, record, names, keywords = [], texts = [] }) => {
    const nameSpellings = names.filter(Boolean).flatMap(getSpellings);
    const nameText = joinWords(nameSpellings);
    const keywordText = nameText + joinWords(getSpellings(keywords.join(' ')));
    return {
      result: { id: `${type}/${record.id}`, type, record },
      names: nameSpellings,
      nameText,
      keywordText,
      fullText: keywordText + joinWords(getSpellings(texts.join(' '))),
    };
  });
}

/** Returns `{ id, type, record, isNameMatch }` for each document with all words of `query`, best match first. */
export function searchIndex(index, query) {
  const parsedQuery = parseQuery(query);
  if (parsedQuery.phrase === '') return [];

  const results = rankEntries(index, parsedQuery);
  if (results.length > 0 || !UNSPACED_IDEOGRAPHS.test(parsedQuery.phrase)) return results;
  // The query may be several words. Hermes has no word segmenter, so each ideograph counts as one.
  return rankEntries(index, parseQuery([...parsedQuery.phrase].join(' ')));
}
