/** Code points of zero in the Arabic-Indic, Persian and full-width digits. */
const ZERO_CODE_POINTS = [0x0660, 0x06f0, 0xff10];
const NON_LATIN_DIGITS = /[٠-٩۰-۹０-９]/g;
/** What the comma and full stop keys produce on Latin, Arabic, Chinese and Japanese keyboards. */
const DECIMAL_SEPARATORS = /[,٫،．，。、]/g;
const DIRECTION_MARKS = /[\u061c\u200e\u200f\u202a-\u202e\u2066-\u2069]/g;
const DECIMAL_NUMBER = /^[+-]?(\d+(\.\d+)?|\.\d+)$/;

function toLatinDigit(digit) {
  const offsets = ZERO_CODE_POINTS.map((zeroCodePoint) => digit.codePointAt(0) - zeroCodePoint);
  return offsets.find((offset) => offset >= 0 && offset <= 9);
}

/** Returns the number in `text`, or null if `text` is not exactly one decimal number without grouping. */
export function parseDecimalInput(text) {
  const latinText = text
    .replace(DIRECTION_MARKS, '')
    .replace(NON_LATIN_DIGITS, toLatinDigit)
    .replace(DECIMAL_SEPARATORS, '.')
    .trim();
  return DECIMAL_NUMBER.test(latinText) ? Number(latinText) : null;
}
