import { countDaysBetween, DAYS_PER_WEEK } from './calendarDate';
import { getLifeMonthEndDate } from './planningDates';

const MIN_DAY_COUNT_FOR_WEEKS = 14;
const MIN_MONTH_COUNT_FOR_MONTHS = 3;

function countCompletedMonths(birthDate, today) {
  let monthCount = 0;
  while (getLifeMonthEndDate(birthDate, monthCount + 1) < today) monthCount += 1;
  return monthCount;
}

/** Returns the age as `count` completed 'days', 'weeks' or 'months'. The day of birth is `dayOfLife` 1. */
export function getBabyAge(birthDate, today) {
  const dayCount = Math.max(countDaysBetween(birthDate, today), 0);
  const monthCount = countCompletedMonths(birthDate, today);
  const dayOfLife = dayCount + 1;

  if (monthCount >= MIN_MONTH_COUNT_FOR_MONTHS) return { unit: 'months', count: monthCount, dayOfLife };
  if (dayCount < MIN_DAY_COUNT_FOR_WEEKS) return { unit: 'days', count: dayCount, dayOfLife };
  return { unit: 'weeks', count: Math.floor(dayCount / DAYS_PER_WEEK), dayOfLife };
}
