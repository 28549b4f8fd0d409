const COMBINING_MARKS = /[\u0300-\u036f\u064b-\u065f\u0670\u0640]/g;
const INVISIBLE_MARKS = /[\u200b-\u200f\u2066-\u2069]/g;
const KATAKANA = /[\u30a1-\u30f6]/g;
const KATAKANA_TO_HIRAGANA_OFFSET = 0x60;
const ARABIC_DIGITS = /[\u0660-\u0669\u06f0-\u06f9]/g;
const ARABIC_ARTICLE_PREFIXES = /(^| )[\u0648\u0641]?(?:[\u0628\u0643]?\u0627|\u0644)\u0644(?=\S{2})/g;
const WORD_SEPARATORS = /[\s!-/:-@[-`{-~«»\u060c\u061b\u061f\u2010-\u2027\u3001-\u3002\u3008-\u3011\u30fb]+/g;

/** Letters without a Unicode decomposition that people type in another form. */
const LETTER_REPLACEMENTS = {
  ß: 'ss',
  œ: 'oe',
  æ: 'ae',
  '\u0629': '\u0647', // teh marbuta: heh
  '\u0649': '\u064a', // alef maksura: yeh
  '\u0671': '\u0627', // alef wasla: alef
  '\u06a9': '\u0643', // Persian keheh: kaf
  '\u06cc': '\u064a', // Persian yeh: yeh
};
const REPLACED_LETTERS = new RegExp(`[${Object.keys(LETTER_REPLACEMENTS).join('')}]`, 'g');

/**
 * Returns `text` without the differences that keyboards and habits cause: letter case, character width,
 * accents, Arabic vowel marks and hamza, direction marks and extra spaces.
 */
function foldText(text) {
  return text
    .normalize('NFKD')
    .replace(COMBINING_MARKS, '')
    .replace(INVISIBLE_MARKS, '')
    .toLowerCase()
    .replace(/\s+/g, ' ')
    .trim();
}

/** Returns `foldText(text)` with German umlaut spellings unified, so that "ü", "ue" and "u" are equal. */
export function foldSpelling(text) {
  return foldText(text)
    .replace(/ß/g, 'ss')
    .replace(/([aou])e/g, '$1');
}

/**
 * Returns `foldText(text)` as words separated by single spaces, with letter variants, kana and digits unified.
 * Full stops are dropped, so "o.B." equals "ob". Unlike `foldSpelling` it keeps "ue": "due" must not match "during".
 */
export function foldSearchText(text) {
  return foldText(text)
    .replace(REPLACED_LETTERS, (letter) => LETTER_REPLACEMENTS[letter])
    .replace(KATAKANA, (kana) => String.fromCharCode(kana.charCodeAt(0) - KATAKANA_TO_HIRAGANA_OFFSET))
    .replace(ARABIC_DIGITS, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(/\./g, '')
    .replace(WORD_SEPARATORS, ' ')
    .trim();
}

/** Returns `text` with each umlaut written as two letters: "Überweisung" becomes "Ueberweisung". */
export function expandUmlauts(text) {
  return text.replace(/[äöü]/gi, (umlaut) => `${umlaut.normalize('NFD')[0]}e`);
}

/** Removes the Arabic definite article from each word of `foldedText` that has at least three more letters. */
export function removeArabicArticles(foldedText) {
  return foldedText.replace(/(^| )\u0627\u0644(?=\S{3})/g, '$1');
}

/**
 * Removes the Arabic definite article and the clitics before it (wa, fa, bi, ka, li) from each word of `foldedText`
 * that has at least two more letters. After li, the article is written without its alef.
 */
export function removeArabicPrefixes(foldedText) {
  return foldedText.replace(ARABIC_ARTICLE_PREFIXES, '$1');
}
