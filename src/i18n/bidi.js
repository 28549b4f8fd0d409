const NO_BREAK_SPACE = '\u00a0';
const LEFT_TO_RIGHT_ISOLATE = '\u2066';
const POP_DIRECTIONAL_ISOLATE = '\u2069';

/** Digit groups that read left to right as one unit: "SSW 20+3", "21. SSW", "116 117", "0800 40 40 020". */
const DIGIT_GROUPS = /(?:SSW\s)?\d+(?:[+ ]\d+)+|(?:\d+\.–)?\d+\. SSW/g;

/** Returns whether `text` has Latin letters and no Arabic ones, as a note or title that the user typed may. */
export function isLatinText(text) {
  return /[a-z]/i.test(text) && !/[\u0600-\u06ff]/.test(text);
}

export function isolateLeftToRight(text) {
  return `${LEFT_TO_RIGHT_ISOLATE}${text}${POP_DIRECTIONAL_ISOLATE}`;
}

/** Keeps digit groups in their printed order, and on one line, inside right-to-left text. */
export function isolateDigitGroups(text) {
  return text.replace(DIGIT_GROUPS, (group) => isolateLeftToRight(group.replaceAll(' ', NO_BREAK_SPACE)));
}

/** An invisible Arabic letter. A text that holds it reads from right to left, whatever else it holds. */
export const ARABIC_LETTER_MARK = '\u061c';

/** Android takes a paragraph's direction from its first letter, so each paragraph starts with a right-to-left mark. */
export const RIGHT_TO_LEFT_PARAGRAPH_START = '\u200f';
