import { countDaysBetween } from './calendarDate';
import { getGestationalAgeOnDate, PREGNANCY_DAY_COUNT } from './gestationalAge';

/** The last week that is labelled as a pregnancy week while no birth is recorded. */
const LAST_LABELLED_WEEK = 43;

/** Returns 'ended', 'noDate', 'born', 'dateTooFar', 'pregnant', 'dueToday' or 'pastDue'. */
export function getPregnancyStage({ dueDate, birthDate, hasPregnancyEnded }, today) {
  if (hasPregnancyEnded) return 'ended';
  if (!dueDate) return 'noDate';
  if (birthDate) return 'born';

  const remainingDayCount = countDaysBetween(today, dueDate);
  if (remainingDayCount > PREGNANCY_DAY_COUNT) return 'dateTooFar';
  if (remainingDayCount > 0) return 'pregnant';
  return remainingDayCount === 0 ? 'dueToday' : 'pastDue';
}

/** Returns whether the after-birth tasks come first in `stage`. */
export function isAfterBirthStage(stage) {
  return stage === 'pastDue' || stage === 'born';
}

/** Returns the gestational age to show beside `date`, or null if `date` is outside the pregnancy. */
export function getVisibleGestationalAge({ dueDate, birthDate, hasPregnancyEnded }, date) {
  if (!dueDate || hasPregnancyEnded || (birthDate && date > birthDate)) return null;
  const age = getGestationalAgeOnDate(dueDate, date);
  return age.week >= 0 && age.week <= LAST_LABELLED_WEEK ? age : null;
}
