// These rules apply when the user enters a date, never on load or sync. Each returns an error key or null.
import { countDaysBetween } from './calendarDate';
import { getDueDateFromLmp, PREGNANCY_DAY_COUNT } from './gestationalAge';

const MAX_DAYS_SINCE_DUE_DATE = 30;
const MAX_DAYS_UNTIL_DUE_DATE = 300;
const MAX_DAYS_BORN_EARLY = PREGNANCY_DAY_COUNT / 2;
const MAX_DAYS_BORN_LATE = 35;

export function getDueDateError(dueDate, today) {
  if (!dueDate) return 'dateRequired';
  const remainingDayCount = countDaysBetween(today, dueDate);
  if (remainingDayCount < -MAX_DAYS_SINCE_DUE_DATE) return 'dueDateTooEarly';
  if (remainingDayCount > MAX_DAYS_UNTIL_DUE_DATE) return 'dueDateTooLate';
  return null;
}

export function getLmpDateError(lmpDate, today) {
  if (!lmpDate) return 'dateRequired';
  if (lmpDate > today) return 'lmpDateInFuture';
  return getDueDateError(getDueDateFromLmp(lmpDate), today) && 'lmpDateTooEarly';
}

export function getBirthDateError(birthDate, { dueDate, today }) {
  if (!birthDate) return 'dateRequired';
  if (birthDate > today) return 'birthDateInFuture';
  const daysAfterDueDate = countDaysBetween(dueDate, birthDate);
  const isPlausible = daysAfterDueDate >= -MAX_DAYS_BORN_EARLY && daysAfterDueDate <= MAX_DAYS_BORN_LATE;
  return isPlausible ? null : 'birthDateImplausible';
}
