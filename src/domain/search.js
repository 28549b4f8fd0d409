import { expandUmlauts, foldSearchText, removeArabicArticles, removeArabicPrefixes } from './textFolding';

/** A shorter Latin word matches only the start of a word: "geld" finds "Elterngeld", "ham" not "champagne". */
const MIN_INFIX_LENGTH = 4;
const LATIN_WORD = /^[a-z0-9]+$/;
const ARABIC_WORD = /^[\u0600-\u06ff]+$/;
const UNSPACED_IDEOGRAPHS = /^[\u4e00-\u9fff]{4,}$/;

/** The one-letter words that Arabic writes onto the next word: wa, fa, bi, li and ka. */
const ARABIC_CLITICS = ['\u0648', '\u0641', '\u0628', '\u0644', '\u0643'];
const MIN_LENGTH_AFTER_CLITIC = 3;
const ARABIC_ARTICLE = '\u0627\u0644';
/** Without its hamza, "alam" is spelled like the article plus mim, so it matches only as a whole word. */
const ARABIC_WORD_FOR_PAIN = '\u0627\u0644\u0645';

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
  // Last, because the letter of a clitic may also be the first letter of an unrelated word.
  {
    isNameMatch: false,
    matchesEntry: ({ fullText }, { cliticVariants }) =>
      cliticVariants?.every((variants) => variants.some((variant) => fullText.includes(variant))),
  },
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
  return [...new Set([...spellings, removeArabicPrefixes(spellings[0])])];
}

/** Joins `spellings` so that every word has a space on both sides. */
function joinWords(spellings) {
  return ` ${spellings.join(' ')} `;
}

/** Returns the text that a match of `word` starts with. */
function getPrefix(word) {
  return word === ARABIC_WORD_FOR_PAIN ? appendWordBoundary(word) : word;
}

/** Chinese and Japanese have no spaces, so their words match anywhere. */
function getWordStart(word) {
  return LATIN_WORD.test(word) || ARABIC_WORD.test(word) ? ` ${getPrefix(word)}` : word;
}

function canFollowClitic(word) {
  return word.length >= MIN_LENGTH_AFTER_CLITIC && ARABIC_WORD.test(word);
}

/**
 * Returns the word starts of `word` with and without a clitic.
 * A form that takes the article in `index` is another word, so it is omitted.
 */
function getCliticVariants(word, index) {
  const takesArticle = (form) => index.some(({ fullText }) => fullText.includes(ARABIC_ARTICLE + form));
  const forms = canFollowClitic(word) ? ARABIC_CLITICS.map((clitic) => clitic + getPrefix(word)) : [];
  return [getWordStart(word), ...forms.filter((form) => !takesArticle(form)).map((form) => ` ${form}`)];
}

function parseQuery(query, index) {
  const phrase = foldSearchText(query);
  const words = removeArabicArticles(phrase).split(' ');
  const isInfix = (word) => word.length >= MIN_INFIX_LENGTH && LATIN_WORD.test(word);
  return {
    phrase: getPrefix(phrase),
    unspacedPhrase: phrase.replace(/ /g, ''),
    wordStarts: words.map(getWordStart),
    infixes: words.map((word) => (isInfix(word) ? word : getWordStart(word))),
    cliticVariants: words.some(canFollowClitic) ? words.map((word) => getCliticVariants(word, index)) : null,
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
  const parsedQuery = parseQuery(query, index);
  if (parsedQuery.phrase === '') return [];

  const results = rankEntries(index, parsedQuery);
  if (results.length > 0 || !UNSPACED_IDEOGRAPHS.test(parsedQuery.phrase)) return results;
  // The query may be several words. Hermes has no word segmenter, so each ideograph counts as one.
  return rankEntries(index, parseQuery([...parsedQuery.phrase].join(' '), index));
}
