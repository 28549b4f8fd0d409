const COMBINING_MARKS = /[\u0300-\u036f\u064b-\u065f\u0670\u0640]/g;
const INVISIBLE_MARKS = /[\u200b-\u200f\u2066-\u2069]/g;

/**
 * Returns `text` without the differences that keyboards and habits cause: letter case, character width,
 * accents, Arabic vowel marks and hamza, direction marks and extra spaces.
 */
export function foldText(text) {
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
