// Dates are Gregorian, times have 24 hours and digits are Latin in every language, as on German paperwork.

const POINT_SEPARATORS = { decimal: '.', group: ',' };

const DAY_FIRST_PATTERNS = {
  shortDate: 'd\u00a0MMM',
  chartDate: 'd\u00a0MMM',
  dayAndMonth: 'd\u00a0MMMM',
  fullDate: 'd MMMM yyyy',
  rangeStart: 'd\u00a0MMMM',
  rangeEnd: 'd\u00a0MMMM\u00a0yyyy',
  sameMonthRangeStart: 'd',
  crossYearRangeDate: 'd\u00a0MMM\u00a0yyyy',
  shortWeekdayDate: 'EEE d MMM',
  weekdayDate: 'EEEE d MMMM',
  fullWeekdayDate: 'EEEE d MMMM yyyy',
  monthAndYear: 'LLLL yyyy',
  shortMonth: 'LLL',
  shortWeekday: 'EEE',
};

const YEAR_FIRST_PATTERNS = {
  shortDate: 'M月d日',
  chartDate: 'M/d',
  dayAndMonth: 'M月d日',
  fullDate: 'yyyy年M月d日',
  rangeStart: 'yyyy年M月d日',
  rangeEnd: 'M月d日',
  sameMonthRangeStart: 'yyyy年M月d日',
  crossYearRangeDate: 'yyyy年M月d日',
  monthAndYear: 'yyyy年M月',
  shortMonth: 'M月',
  shortWeekday: 'EEE',
};

/**
 * Per language: the date-fns locale and patterns, the number separators, and how euros are written.
 * `hasOrdinalFirstDay` writes "1er mai" but "2 mai".
 */
export const FORMAT_RULES = {
  en: {
    loadDateLocale: () => require('date-fns/locale/en-US').enUS,
    patterns: { ...DAY_FIRST_PATTERNS, weekdayDate: 'EEEE, d MMMM', fullWeekdayDate: 'EEEE, d MMMM yyyy' },
    separators: POINT_SEPARATORS,
    euroPattern: '€#',
  },
  de: {
    loadDateLocale: () => require('date-fns/locale/de').de,
    patterns: {
      ...DAY_FIRST_PATTERNS,
      shortDate: 'd.\u00a0MMM',
      chartDate: 'd.\u00a0MMM',
      dayAndMonth: 'd.\u00a0MMMM',
      fullDate: 'd.\u00a0MMMM yyyy',
      rangeStart: 'd.\u00a0MMM',
      rangeEnd: 'd.\u00a0MMM yyyy',
      sameMonthRangeStart: 'd.',
      crossYearRangeDate: 'd.\u00a0MMM\u00a0yyyy',
      shortWeekdayDate: 'EEE, d.\u00a0MMM',
      weekdayDate: 'EEEE, d.\u00a0MMMM',
      fullWeekdayDate: 'EEEE, d.\u00a0MMMM yyyy',
      shortWeekday: 'EEEEEE',
    },
    separators: { decimal: ',', group: '.' },
    euroPattern: '#\u00a0€',
  },
  'zh-Hans': {
    loadDateLocale: () => require('date-fns/locale/zh-CN').zhCN,
    patterns: {
      ...YEAR_FIRST_PATTERNS,
      shortWeekdayDate: 'M月d日 EEE',
      weekdayDate: 'M月d日 EEEE',
      fullWeekdayDate: 'yyyy年M月d日 EEEE',
    },
    separators: POINT_SEPARATORS,
    euroPattern: '#欧元',
  },
  fr: {
    loadDateLocale: () => require('date-fns/locale/fr').fr,
    patterns: DAY_FIRST_PATTERNS,
    hasOrdinalFirstDay: true,
    separators: { decimal: ',', group: '\u00a0' },
    euroPattern: '#\u00a0€',
  },
  ja: {
    loadDateLocale: () => require('date-fns/locale/ja').ja,
    patterns: {
      ...YEAR_FIRST_PATTERNS,
      shortWeekdayDate: 'M月d日（EEE）',
      weekdayDate: 'M月d日（EEE）',
      fullWeekdayDate: 'yyyy年M月d日（EEE）',
    },
    separators: POINT_SEPARATORS,
    euroPattern: '#ユーロ',
  },
  ar: {
    loadDateLocale: () => require('date-fns/locale/ar').ar,
    patterns: {
      ...DAY_FIRST_PATTERNS,
      // On Android react-native-svg draws text glyph by glyph, which does not join Arabic letters.
      chartDate: 'd/M',
      shortWeekdayDate: 'EEEE d MMM',
      weekdayDate: 'EEEE، d MMMM',
      fullWeekdayDate: 'EEEE، d MMMM yyyy',
    },
    separators: POINT_SEPARATORS,
    euroPattern: '#\u00a0يورو',
  },
};
