// The inline markup of content text: docs/content.md, "Inline markup".
const TOKEN_PATTERN = /(\[\[[^\]]+\]\]|\*\*[^*]+\*\*)/;
const AMOUNT_PATTERN = /\{\{(\w+)\}\}/g;

function parseToken(token) {
  if (token.startsWith('[[')) {
    const [termId, text] = token.slice(2, -2).split('|');
    return { type: 'term', termId, text };
  }
  if (token.startsWith('**')) return { type: 'bold', text: token.slice(2, -2) };
  return { type: 'text', text: token };
}

/**
 * Splits `markup` into 'text', 'bold' and 'term' spans. A term span has `text` only for an inflected form.
 * `formatAmount(amountId)` supplies the text of each amount placeholder.
 */
export function parseInlineMarkup(markup, formatAmount) {
  return markup
    .replace(AMOUNT_PATTERN, (_, amountId) => formatAmount(amountId))
    .split(TOKEN_PATTERN)
    .filter(Boolean)
    .map(parseToken);
}
