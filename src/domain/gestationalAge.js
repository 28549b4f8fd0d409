import { addDaysToDate, countDaysBetween, DAYS_PER_WEEK, toDateString } from './calendarDate';

export const PREGNANCY_DAY_COUNT = 280;
export const FIRST_TERM_WEEK = 37;
export const DUE_WEEK = 40;
export const FIRST_ILLUSTRATED_WEEK = 4;
export const LAST_ILLUSTRATED_WEEK = 42;

/** Returns completed weeks and days on `date`. `week` is negative more than 280 days before `dueDate`. */
export function getGestationalAgeOnDate(dueDate, date) {
  const remainingDayCount = countDaysBetween(date, dueDate);
  const elapsedDayCount = PREGNANCY_DAY_COUNT - remainingDayCount;
  const week = Math.floor(elapsedDayCount / DAYS_PER_WEEK);
  return { week, day: elapsedDayCount - week * DAYS_PER_WEEK, elapsedDayCount, remainingDayCount };
}

export function getGestationalAge({ dueDate, now }) {
  return getGestationalAgeOnDate(dueDate, toDateString(now));
}

/** Returns the due date that follows from the first day of the last menstrual period. */
export function getDueDateFromLmp(lmpDate) {
  return addDaysToDate(lmpDate, PREGNANCY_DAY_COUNT);
}

/** Returns the first day of `week` on the scale whose week 40 starts on `anchorDate`. */
export function getWeekStartDate(anchorDate, week) {
  return addDaysToDate(anchorDate, (week - DUE_WEEK) * DAYS_PER_WEEK);
}

export function isIllustratedWeek(week) {
  return week >= FIRST_ILLUSTRATED_WEEK && week <= LAST_ILLUSTRATED_WEEK;
}
