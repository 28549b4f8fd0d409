import { parseInlineMarkup } from './inlineMarkup';

/** A calm reading speed for each script. */
const CHARACTERS_PER_MINUTE = { latin: 900, arabic: 750, japanese: 400, chinese: 330 };

/** Returns the strings of content `blocks`, still with their inline markup. */
export function getBlockTexts(blocks = []) {
  return blocks
    .flatMap(({ title, text, german, translation, items = [], columns = [], rows = [] }) => [
      title,
      text,
      german,
      translation,
      ...items,
      ...columns,
      ...rows.flat(),
    ])
    .filter(Boolean);
}

/** Returns `markup` as plain text without amounts. `getGermanTerm(termId)` supplies the word of each term. */
export function removeMarkup(markup, getGermanTerm) {
  return parseInlineMarkup(markup, () => '')
    .map(({ text, termId }) => text ?? getGermanTerm(termId))
    .join('');
}

export function getReadingMinutes({ summary, blocks }, script) {
  const characterCount = [summary, ...getBlockTexts(blocks)].join('').length;
  return Math.ceil(characterCount / CHARACTERS_PER_MINUTE[script]);
}

/** Returns the term with its grammatical article: "die Hebamme". */
export function getTermHeadword({ article, germanTerm }) {
  return article ? `${article} ${germanTerm}` : germanTerm;
}
