import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { FORMAT_RULES } from './formatRules';

const THOUSANDS_BOUNDARY = /\B(?=(\d{3})+$)/g;

/** Returns "SSW 20+3", the notation of German medical records, which is the same in every language. */
export function formatGestationalAge({ week, day }) {
  return `SSW ${week}+${day}`;
}

/** Returns "21. SSW" for 20+3: the German ordinal names the week in progress. */
export function formatOrdinalWeek({ week }) {
  return `${week + 1}. SSW`;
}

/** Joins the parts of a caption and omits the empty ones. */
export function joinLabels(...labels) {
  return labels.filter(Boolean).join('\u00a0• ');
}

/** Returns the date and number formatters of `language`. */
export function createFormats(language) {
  const { loadDateLocale, patterns, hasOrdinalFirstDay, separators, euroPattern } = FORMAT_RULES[language];
  const locale = loadDateLocale();

  /** Formats a date string or an ISO instant with the pattern named `patternName` in formatRules.js. */
  function formatDate(date, patternName) {
    const localDate = parseISO(date);
    const isOrdinal = hasOrdinalFirstDay && localDate.getDate() === 1;
    return format(localDate, isOrdinal ? patterns[patternName].replace('d', 'do') : patterns[patternName], {
      locale,
    });
  }

  /** Formats with exactly `fractionDigitCount` decimals, or with as many as `value` has. `Intl` would slow the start. */
  function formatNumber(value, fractionDigitCount) {
    const digits = fractionDigitCount === undefined ? String(value) : value.toFixed(fractionDigitCount);
    const [integerDigits, ...fractionDigits] = digits.split('.');
    return [integerDigits.replace(THOUSANDS_BOUNDARY, separators.group), ...fractionDigits].join(
      separators.decimal,
    );
  }

  function formatEuros(value) {
    return euroPattern.replace('#', formatNumber(value));
  }

  return { formatDate, formatNumber, formatEuros };
}
